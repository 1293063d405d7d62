import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatDay, formatWon } from '@/utils/format/format';
import type { Heading } from '@/utils/receipts/headings';

/** A day, what she spent on it, and how many of its receipts are not in that sum yet. */
export function DayHeading({ heading: { day, undated, totals } }: { heading: Heading }): ReactElement {
  const { t } = useTranslation('receipts');
  return (
    <View testID="day-heading" className="flex-row flex-wrap items-baseline gap-x-2 px-1 pt-2">
      <Text role="heading" bold className="grow">
        {day ? formatDay(day) : t(undated ? 'list.undated' : 'list.added')}
      </Text>
      {totals && totals.receiptCount > 0 && (
        <>
          {totals.processingCount > 0 && (
            <Text variant="caption">{t('list.without', { number: totals.processingCount })}</Text>
          )}
          <Text bold tabular>
            {formatWon(totals.totalAmount)}
          </Text>
        </>
      )}
    </View>
  );
}
