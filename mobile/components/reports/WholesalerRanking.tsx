import type { Period } from '@flower/domain/dates';
import type { WholesalerSpend } from '@flower/domain/reports';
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
  wholesalers: WholesalerSpend[];
  period: Period;
  subtitle: string;
}

export function WholesalerRanking({ wholesalers, period, subtitle }: Props): ReactElement | null {
  const { t } = useTranslation('reports');
  const colorAt = useSeriesColors();
  if (wholesalers.length === 0) return null;
  return (
    <RowsCard icon="storefront-outline" title={t('wholesalers.ranking')} subtitle={subtitle}>
      {wholesalers.map((wholesaler, index) => (
        <FigureRow
          key={wholesaler.wholesalerId}
          testID="wholesaler-row"
          lead={<Rank index={index} />}
          label={wholesaler.name}
          detail={wholesaler.marketName}
          value={formatWon(wholesaler.totalAmount)}
          hint={t('wholesalers.countAndAverage', {
            count: wholesaler.receiptCount,
            average: formatWon(wholesaler.averageAmount),
          })}
          aside={<Change now={wholesaler.totalAmount} before={wholesaler.previousAmount} />}
          onPress={() =>
            router.push({ pathname: '/report/wholesaler/[id]', params: { id: wholesaler.wholesalerId, ...period } })
          }
        >
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Meter value={wholesaler.share} of={100} color={colorAt(index)} />
            </View>
            <Text variant="caption" bold tabular className="min-w-12 text-right">
              {wholesaler.totalAmount > 0 ? `${wholesaler.share.toFixed(1)}%` : '–'}
            </Text>
          </View>
        </FigureRow>
      ))}
    </RowsCard>
  );
}
