import { thisMonth } from '@flower/domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMonth, formatWon } from '@/utils/format/format';
import { Meter } from '../charts/Meter';
import { useSeriesColors } from '../charts/useSeriesColors';
import { Text } from '../ui/Text';
import { Change } from './Change';
import { showReceipts } from './showReceipts';
import { Tappable } from '../ui/Tappable';

export interface Months {
  first: string;
  second: string;
}

interface Props {
  months: Months;
  /** With no `wholesalerId`, it is the whole of each month. */
  pair: { name: string; marketName?: string; wholesalerId?: string; first: number; second: number };
  /** The amount that fills a bar. */
  largest: number;
}

export function MonthPair({ months, pair, largest }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const colorAt = useSeriesColors();
  const { name, marketName, wholesalerId, first, second } = pair;
  return (
    <View className="pb-1 pt-3" testID="month-pair">
      <Text bold numberOfLines={2}>
        {name}
      </Text>
      {marketName ? <Text variant="caption">{marketName}</Text> : null}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" tabular>
          {first !== second &&
            t(first > second ? 'compare.more' : 'compare.less', { amount: formatWon(Math.abs(first - second)) })}
        </Text>
        {!Object.values(months).includes(thisMonth()) && <Change now={first} before={second} />}
      </View>
      {(['first', 'second'] as const).map((side) => (
        <Tappable
          key={side}
          role="button"
          aria-label={[name, marketName, formatMonth(months[side]), formatWon(pair[side])].filter(Boolean).join(', ')}
          onPress={() => showReceipts(`${name} · ${formatMonth(months[side])}`, { month: months[side], wholesalerId })}
          className="min-h-12 justify-center gap-1 active:opacity-60"
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="caption">{formatMonth(months[side])}</Text>
            <Text bold={side === 'first'} tabular>
              {formatWon(pair[side])}
            </Text>
          </View>
          <Meter value={pair[side]} of={largest} color={colorAt(side === 'first' ? 0 : -1)} />
        </Tappable>
      ))}
    </View>
  );
}
