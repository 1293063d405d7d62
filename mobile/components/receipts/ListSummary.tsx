import { groupDigits } from '@flower/domain/money';
import type { ReceiptQuery } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatDate, formatMonth, formatWon } from '@/utils/format/format';
import { formatPeriod } from '@/utils/format/formatPeriod';
import type { ListTotals } from '@/utils/receipts/listFigures';

interface Props {
  filter: Pick<ReceiptQuery, 'month' | 'from' | 'to' | 'q' | 'item' | 'pricedItem'>;
  totals: ListTotals | undefined;
}

/** The period, count and total of a whole filtered list, however little of it is loaded. */
export function ListSummary({ filter, totals }: Props): ReactElement | null {
  const { t } = useTranslation('receipts');
  if (!totals?.count) return null;
  const { month, from, to, q, item, pricedItem } = filter;
  const { count, receiptCount, processingCount, totalAmount } = totals;
  const rejectedCount = count - receiptCount - processingCount;
  const leftOut = [
    processingCount > 0 && t('list.processing', { number: processingCount }),
    rejectedCount > 0 && t('list.rejected', { number: rejectedCount }),
  ].filter(Boolean);

  function period(): string {
    if (month) return formatMonth(month);
    if (from) return to ? formatPeriod({ from, to }) : t('list.from', { date: formatDate(from) });
    return to ? t('list.until', { date: formatDate(to) }) : t('filter.allMonths');
  }

  return (
    <View testID="list-summary" aria-live="polite" className="gap-0.5 rounded-xl border border-ink/20 px-3 py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="shrink">
          {period()} · {t('list.count', { count, number: groupDigits(count) })}
        </Text>
        {receiptCount > 0 && (
          <Text variant="heading" tabular>
            {formatWon(totalAmount)}
          </Text>
        )}
      </View>
      {receiptCount > 0 && leftOut.length > 0 && (
        <Text variant="caption">{t('list.leftOut', { which: leftOut.join(', ') })}</Text>
      )}
      {receiptCount > 0 && Boolean(q ?? item ?? pricedItem) && <Text variant="caption">{t('list.wholeReceipts')}</Text>}
    </View>
  );
}
