import { monthOf } from '@flower/domain/dates';
import { groupDigits } from '@flower/domain/money';
import type { BookEntry, PriceBook } from '@flower/domain/prices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay, formatShortMonth, formatWon } from '@/utils/format/format';
import { formatPerUnit } from '@/utils/reports/items';
import { showPricedReceipts } from '../reports/showReceipts';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { wholesalerLabel } from '../wholesalers/wholesalerLabel';

/** What she last paid, in large type, over the figures that say whether today's price is dear. */
export function PriceCard({ entry, book }: { entry: BookEntry; book: PriceBook }): ReactElement {
  const { t } = useTranslation('prices');
  const { itemName, unit, last, recent, lastYear } = entry;
  const range = ({ low, high }: { low: number; high: number }): string =>
    low === high ? formatWon(low) : t('book.range', { low: groupDigits(low), high: groupDigits(high) });
  return (
    <Card testID="price-card" className="py-2.5" onPress={() => showPricedReceipts(itemName, { itemName, unit })}>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="title" className="max-w-full">
            {itemName}
          </Text>
          <View className="ml-auto max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
            {unit !== null && <Text variant="caption">{formatPerUnit(unit)}</Text>}
            <Text variant="title" tabular>
              {formatWon(last.price)}
            </Text>
          </View>
        </View>
        <Text variant="caption" numberOfLines={2} className="pb-1">
          {t('book.last', { date: formatDay(last.date), where: wholesalerLabel(book.wholesalers[last.seller]!) })}
        </Text>
        <View className="gap-0.5 border-t border-ink/10 pt-1.5">
          <ValueRow bold={recent !== null} label={t('book.recent')} value={recent ? range(recent) : t('book.none')} />
          {lastYear !== null && (
            <ValueRow
              label={t('book.lastYear', { month: formatShortMonth(monthOf(book.date)) })}
              value={formatWon(lastYear)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
