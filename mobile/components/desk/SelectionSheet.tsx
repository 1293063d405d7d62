import type { Desk } from '@flower/domain/desk';
import { earlierAmounts, hasReceiptUnderReview, vatDrift } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { sum } from '@flower/domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { KeyHint } from '@/components/ui/KeyHint';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useSelectionAction } from '@/hooks/desk/useDesk';
import type { DeskSelection } from '@/hooks/desk/useDeskSelection';
import { useKeys } from '@/hooks/ui/useKeys';
import { sortInvoices } from '@/utils/desk/deskView';
import { formatWon } from '@/utils/format/format';
import { fullestAction, isUnconfirmed, subjectsOf, type SelectionAction } from '@/utils/desk/selectionActions';
import { RunningMonthNotice } from './RunningMonthNotice';
import { SelectionResults } from './SelectionResults';

interface Props {
  /** By default, whichever takes the selection furthest. */
  action?: SelectionAction;
  yearMonth: string;
  selection: DeskSelection;
  counts: Desk['counts'];
  onClose: () => void;
}

/** Says what an action will do, then shows its progress and a result for each invoice. */
export function SelectionSheet({ action: chosen, yearMonth, selection, counts, onClose }: Props): ReactElement {
  const { t } = useTranslation('desk');
  const [selected] = useState(() => sortInvoices(selection.invoices, 'wholesaler'));
  const action = chosen ?? fullestAction(selected);
  const [stated, setStated] = useState(false);
  const candidates = subjectsOf(selected, action);
  const unconfirmed = candidates.filter(isUnconfirmed).length;
  const subjects = candidates.filter((invoice) => stated || !isUnconfirmed(invoice));
  const toIssue = subjectsOf(subjects, 'issue');
  const { run, done } = useSelectionAction(action);
  const title = t(`selection.${action}`);
  const start = (): void => run.mutate(subjects, { onSuccess: selection.clear });
  useKeys(
    { 'Ctrl+Enter': subjects.length > 0 ? start : undefined, X: () => setStated(!stated) },
    ({ inSheet }) => inSheet && run.isIdle,
  );

  if (run.data) {
    return (
      <Sheet visible scroll={false} title={title} onClose={onClose}>
        <SelectionResults results={run.data} counts={counts} />
      </Sheet>
    );
  }

  const countOf = (test: (invoice: Invoice) => boolean): number => toIssue.filter(test).length;
  const hasChanged = (invoice: Invoice): boolean => earlierAmounts(invoice).length > 0;
  const closing = countOf((invoice) => !hasChanged(invoice) && !hasReceiptUnderReview(invoice));
  const warnings = [
    ['selection.changed', countOf(hasChanged)],
    ['caution.leftOpen', countOf(hasReceiptUnderReview)],
    ['caution.drifting', countOf((invoice) => vatDrift(invoice) !== 0)],
    ['selection.waiting', countOf(({ waitingCount }) => waitingCount > 0)],
    ['caution.unprocessed', toIssue.length && counts.unprocessed],
    ['caution.locked', subjects.filter(({ pdfLocked }) => pdfLocked).length],
  ] as const;
  const skipped = selected.length - candidates.length;
  const progress = t('selection.progress', { done, count: subjects.length });

  return (
    <Sheet visible title={title} busy={run.isPending} onClose={onClose}>
      <ValueRow
        bold
        label={t('invoices', { count: subjects.length })}
        value={formatWon(sum(subjects.map(({ totalAmount }) => totalAmount)))}
      />
      {unconfirmed > 0 && (
        <Notice tone="warning" message={t('selection.unconfirmed', { count: unconfirmed })}>
          <Checkbox
            label={t('selection.statement')}
            hint={t('selection.statementHint')}
            value={stated}
            disabled={run.isPending}
            onChange={setStated}
          />
        </Notice>
      )}
      {toIssue.length > 0 && <RunningMonthNotice yearMonth={yearMonth} />}
      {closing > 0 && <Text>{t('selection.closes', { count: closing })}</Text>}
      {skipped > 0 && <Text>{t('selection.skipped', { count: skipped })}</Text>}
      {warnings.map(([name, count]) => count > 0 && <Notice key={name} tone="warning" message={t(name, { count })} />)}
      {run.isPending && (
        <>
          <ProgressBar value={done / subjects.length} label={progress} />
          <Text variant="caption">{progress}</Text>
        </>
      )}
      <Button label={title} busy={run.isPending} disabled={subjects.length === 0} onPress={start} />
      <KeyHint keys={t(unconfirmed > 0 ? 'selection.statementKeys' : 'selection.keys')} />
    </Sheet>
  );
}
