import { pairWholesalers } from '@flower/domain/comparisons';
import { monthPeriod, monthSchema, shiftMonth, thisMonth } from '@flower/domain/dates';
import type { WholesalerReport } from '@flower/domain/reports';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWholesalerReport } from '@/hooks/reports/useReports';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { MonthField } from './MonthField';
import { MonthPair, type Months } from './MonthPair';
import { RowsCard } from './RowsCard';

function Comparison({
  months,
  first,
  second,
}: {
  months: Months;
  first: WholesalerReport;
  second: WholesalerReport;
}): ReactElement {
  const { t } = useTranslation('reports');
  const pairs = pairWholesalers(first.wholesalers, second.wholesalers);
  if (pairs.length === 0) return <EmptyState icon="swap-horizontal" message={t('compare.empty')} />;
  const totals = { name: t('compare.total'), first: first.totalAmount, second: second.totalAmount };
  const largest = Math.max(...pairs.flatMap((pair) => [pair.first, pair.second]));
  return (
    <>
      <Card className="py-1">
        <MonthPair months={months} pair={totals} largest={Math.max(totals.first, totals.second)} />
      </Card>
      <RowsCard icon="storefront-outline" title={t('wholesalers.ranking')} subtitle={t('compare.order')}>
        {pairs.map((pair) => (
          <View key={pair.wholesalerId} className="border-t border-ink/10">
            <MonthPair months={months} pair={pair} largest={largest} />
          </View>
        ))}
      </RowsCard>
    </>
  );
}

/** Any two months, wholesaler by wholesaler. */
export function CompareScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const opened = monthSchema.safeParse(useLocalSearchParams().month).data ?? thisMonth();
  const [months, setMonths] = useState<Months>({ first: opened, second: shiftMonth(opened, -1) });
  const first = useWholesalerReport(monthPeriod(months.first));
  const second = useWholesalerReport(monthPeriod(months.second));
  return (
    <Screen title={t('compare.title')}>
      <View className="flex-row flex-wrap gap-3">
        {(['first', 'second'] as const).map((side) => (
          <MonthField
            key={side}
            label={t(`compare.${side}`)}
            value={months[side]}
            onChange={(month) => setMonths({ ...months, [side]: month })}
          />
        ))}
      </View>
      {Object.values(months).includes(thisMonth()) && <Text variant="caption">{t('compare.running')}</Text>}
      <QueryState query={first}>
        {(firstReport) => (
          <QueryState query={second} offlineTag={!first.error}>
            {(secondReport) => <Comparison months={months} first={firstReport} second={secondReport} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
