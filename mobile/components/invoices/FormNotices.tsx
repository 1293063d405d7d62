import { earlierAmounts, isVoid } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatWon } from '@/utils/format/format';

/** What sets an open form apart from a plain first request. */
export function FormNotices({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('collect', { keyPrefix: 'ask' });
  const { totalAmount, waitingCount, asked } = invoice;

  function caution(): string | undefined {
    if (isVoid(invoice)) return t('void');
    if (invoice.revision > 1) {
      return asked && asked.totalAmount !== totalAmount
        ? t('correction', { earlier: formatWon(asked.totalAmount), total: formatWon(totalAmount) })
        : t('details');
    }
    const earlier = earlierAmounts(invoice).at(-1);
    const hasNewForm = invoice.seenAmounts.at(-1) === totalAmount;
    if (earlier !== undefined) return t(hasNewForm ? 'replaced' : 'changed', { earlier: formatWon(earlier) });
    return invoice.renumbered ? t('renumbered') : undefined;
  }

  return (
    <>
      <Notice tone="warning" message={caution()} />
      {waitingCount > 0 && <Text variant="caption">{t('waiting', { count: waitingCount })}</Text>}
    </>
  );
}
