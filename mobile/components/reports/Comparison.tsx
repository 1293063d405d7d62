import { pairWholesalers } from '@flower/domain/comparisons';
import { monthPeriod } from '@flower/domain/dates';
import type { MonthChange } from '@flower/domain/prices';
import type { WholesalerReport } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QueryLike } from '@/hooks/api/useShowsOldData';
import { formatMonth } from '@/utils/format/format';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { MonthPair, type Months } from './MonthPair';
import { OtherAge } from './OtherAge';
import { ProcessingRow } from './ProcessingRow';
import { RowsCard } from './RowsCard';
import { WhyChanged } from './WhyChanged';

interface Props extends Record<keyof Months, WholesalerReport> {
  months: Months;
  change: QueryLike<MonthChange>;
}

export function Comparison({ months, first, second, change }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const pairs = pairWholesalers(first.wholesalers, second.wholesalers);
  const processing = (['first', 'second'] as const).map((side) => (
    <ProcessingRow
      key={side}
      count={{ first, second }[side].processingCount}
      period={monthPeriod(months[side])}
      note={t('compare.notCounted', { month: formatMonth(months[side]) })}
    />
  ));
  if (pairs.length === 0) {
    return (
      <>
        {processing}
        <EmptyState icon="swap-horizontal" message={t('compare.empty')} />
      </>
    );
  }
  const totals = { name: t('compare.total'), first: first.totalAmount, second: second.totalAmount };
  const largest = Math.max(...pairs.flatMap((pair) => [pair.first, pair.second]));
  return (
    <>
      <Card className="py-1">
        <View>
          <MonthPair months={months} pair={totals} largest={Math.max(totals.first, totals.second)} />
          {processing}
        </View>
      </Card>
      <QueryState query={change} offlineTag={false}>
        {(causes) => (
          <>
            {causes.difference !== totals.first - totals.second && (
              <OtherAge query={change} total={causes.difference} />
            )}
            <WhyChanged change={causes} />
          </>
        )}
      </QueryState>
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
