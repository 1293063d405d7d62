import type { Desk } from '@flower/domain/desk';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { formatWon } from '@/utils/format/format';
import type { SelectionResult } from '@/utils/desk/selectionActions';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { InvoiceSheet } from './InvoiceSheet';

const PADDING = { paddingHorizontal: 20, paddingBottom: 20 };

/** Failures come first, and each opens its invoice to be settled there. `counts` follows the mail as it goes out. */
export function SelectionResults({
  results,
  counts,
}: {
  results: SelectionResult[];
  counts: Desk['counts'];
}): ReactElement {
  const { t } = useTranslation('desk');
  const [openId, setOpenId] = useState<string>();
  const sorted = useMemo(() => [...results].sort((a, b) => Number(!a.problem) - Number(!b.problem)), [results]);
  const failed = results.filter(({ problem }) => problem).length;
  const mailed = results.some(({ queued }) => queued);

  const summary = (
    <View role="status" className="gap-2 pb-2">
      {failed < results.length && (
        <Notice tone="good" message={t('selection.done', { count: results.length - failed })} />
      )}
      {failed > 0 && <Notice tone="bad" message={t('selection.failed', { count: failed })} />}
      {mailed && counts.sending > 0 && (
        <Notice tone="info" message={t('selection.sending', { count: counts.sending })} />
      )}
      {mailed && counts.undelivered > 0 && (
        <Notice tone="warning" message={t('selection.undelivered', { count: counts.undelivered })} />
      )}
    </View>
  );

  return (
    <>
      <RecyclingList
        rows={sorted}
        keyExtractor={({ invoice }) => invoice.id}
        ListHeaderComponent={summary}
        contentContainerStyle={PADDING}
        renderRow={({ invoice, issued, queued, problem }) => (
          <OptionRow
            icon={problem ? 'alert-circle-outline' : 'checkmark-circle-outline'}
            danger={Boolean(problem)}
            label={`${invoice.shopName} · ${invoice.wholesalerName} · ${formatWon(invoice.totalAmount)}`}
            hint={[
              issued && t('selection.issued'),
              queued && t('selection.queued'),
              invoice.pdfLocked && t('selection.locked'),
              problem,
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => setOpenId(invoice.id)}
          />
        )}
      />
      {openId && <InvoiceSheet id={openId} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
