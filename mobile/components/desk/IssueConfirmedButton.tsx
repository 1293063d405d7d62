import { isMonthRunning } from '@flower/domain/invoiceRules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useIssueConfirmed } from '@/hooks/desk/useDesk';
import { useMailStatus } from '@/hooks/mail/useMailStatus';
import { notTyping, useKeys } from '@/hooks/ui/useKeys';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';

/** It only records what the wholesalers have said, so it asks nothing first unless the month is still running. */
export function IssueConfirmedButton({ yearMonth, count }: { yearMonth: string; count: number }): ReactElement | null {
  const { t } = useTranslation('desk');
  const email = useMailStatus().data?.sending.state !== 'off';
  const issuing = useIssueConfirmed();
  const [asking, setAsking] = useState(false);
  const label = t(email ? 'confirmed.issueAndEmail' : 'confirmed.issue', { count });

  async function issue(): Promise<void> {
    const done = await issuing.mutateAsync({ yearMonth, email });
    showToast(done.issuedCount > 0 ? t('confirmed.done', done) : t('confirmed.noneLeft'), 'good');
  }

  function start(): void {
    if (isMonthRunning(yearMonth)) setAsking(true);
    else issue().catch(() => undefined);
  }
  useKeys({ I: count > 0 && !issuing.isPending ? start : undefined }, notTyping);

  const locked = issuing.data?.lockedCount;
  const warning = locked ? <Notice tone="warning" message={t('caution.locked', { count: locked })} /> : null;
  if (count === 0 && !issuing.isPending && !asking) return warning;
  return (
    <>
      {warning}
      <Notice tone="bad" message={issuing.error && errorMessage(issuing.error)} />
      <Button label={label} busy={issuing.isPending} onPress={start} />
      <ConfirmSheet
        visible={asking}
        title={t('confirmed.early')}
        message={t('caution.running')}
        confirmLabel={label}
        onConfirm={issue}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
