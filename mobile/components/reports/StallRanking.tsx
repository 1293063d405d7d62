import type { Period } from '@flower/domain/dates';
import type { StallSpend } from '@flower/domain/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWon } from '@/utils/format/format';
import { Meter } from '../charts/Meter';
import { useSeriesColors } from '../charts/useSeriesColors';
import { Text } from '../ui/Text';
import { Change } from './Change';
import { FigureRow } from './FigureRow';
import { Rank } from './Rank';
import { RowsCard } from './RowsCard';

interface Props {
  stalls: StallSpend[];
  period: Period;
  subtitle: string;
}

export function StallRanking({ stalls, period, subtitle }: Props): ReactElement | null {
  const { t } = useTranslation('reports');
  const colorAt = useSeriesColors();
  if (stalls.length === 0) return null;
  return (
    <RowsCard icon="storefront-outline" title={t('stalls.ranking')} subtitle={subtitle}>
      {stalls.map((stall, index) => (
        <FigureRow
          key={stall.wholesalerId}
          testID="stall-row"
          lead={<Rank index={index} />}
          label={stall.name}
          value={formatWon(stall.totalAmount)}
          hint={t('stalls.countAndAverage', { count: stall.receiptCount, average: formatWon(stall.averageAmount) })}
          aside={<Change now={stall.totalAmount} before={stall.previousAmount} />}
          onPress={() => router.push({ pathname: '/report/stall/[id]', params: { id: stall.wholesalerId, ...period } })}
        >
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Meter value={stall.share} of={100} color={colorAt(index)} />
            </View>
            <Text variant="caption" bold tabular className="min-w-12 text-right">
              {stall.totalAmount > 0 ? `${stall.share.toFixed(1)}%` : '–'}
            </Text>
          </View>
        </FigureRow>
      ))}
    </RowsCard>
  );
}
