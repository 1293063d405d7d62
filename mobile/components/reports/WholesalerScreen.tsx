import { monthOf, thisMonth, type Period } from '@flower/domain/dates';
import { presetPeriod } from '@flower/domain/periods';
import { periodSchema, type WholesalerSpend } from '@flower/domain/reports';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMainItems, useTwoYears, useWholesalerReport } from '@/hooks/reports/useReports';
import { formatMonth, formatWon } from '@/utils/format/format';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { MonthBars } from '../charts/MonthBars';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { EarlierRow } from './EarlierRow';
import { FigureRow } from './FigureRow';
import { RowsCard } from './RowsCard';
import { showReceipts } from './showReceipts';
import { TotalCard } from './TotalCard';

function WholesalerReport({
  wholesaler,
  period,
  previous,
}: {
  wholesaler: WholesalerSpend;
  period: Period;
  previous: Period;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { wholesalerId, name } = wholesaler;
  const last = monthOf(period.to) < thisMonth() ? monthOf(period.to) : thisMonth();
  const trend = useTwoYears({ wholesalerId, to: last });
  const mainItems = useMainItems(wholesalerId, period);
  const filter = { ...period, wholesalerId };
  return (
    <>
      <TotalCard
        icon="storefront-outline"
        title={`${name} · ${formatPeriod(period)}`}
        spend={wholesaler}
        filter={filter}
      >
        <FigureRow
          label={t('wholesalers.average')}
          value={formatWon(wholesaler.averageAmount)}
          onPress={() => showReceipts(name, filter)}
        />
        <EarlierRow
          label={t('periodBefore')}
          earlier={{ ...previous, totalAmount: wholesaler.previousAmount }}
          now={wholesaler.totalAmount}
          wholesalerId={wholesalerId}
        />
      </TotalCard>
      <Card icon="stats-chart-outline" title={t('wholesalers.trend')} subtitle={t('wholesalers.trendHint')}>
        <QueryState query={trend} offlineTag={false}>
          {({ months }) => (
            <MonthBars
              months={months}
              selected={last}
              onPress={(month) => showReceipts(`${name} · ${formatMonth(month)}`, { month, wholesalerId })}
            />
          )}
        </QueryState>
      </Card>
      <QueryState query={mainItems} offlineTag={false}>
        {({ items }) =>
          items.length > 0 && (
            <RowsCard icon="flower-outline" title={t('wholesalers.mainItems')} subtitle={t('withVat')}>
              {items.map(({ itemKey, itemName, totalAmount, purchaseCount }) => (
                <FigureRow
                  key={itemKey}
                  label={itemName}
                  hint={t('purchases', { count: purchaseCount })}
                  value={formatWon(totalAmount)}
                  onPress={() => showReceipts(`${name} · ${itemName}`, { ...filter, item: itemName })}
                />
              ))}
            </RowsCard>
          )
        }
      </QueryState>
    </>
  );
}

/** One wholesaler over a period: its total, its trend and what she bought there. */
export function WholesalerScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { id, ...params } = useLocalSearchParams();
  const period = periodSchema.safeParse(params).data ?? presetPeriod('thisMonth');
  const query = useWholesalerReport(period);
  const wholesaler = query.data?.wholesalers.find(({ wholesalerId }) => wholesalerId === id);
  return (
    <Screen title={wholesaler?.name ?? t('wholesalers.tab')}>
      <QueryState query={query}>
        {({ previous }) =>
          wholesaler ? (
            <WholesalerReport wholesaler={wholesaler} period={period} previous={previous} />
          ) : (
            <EmptyState icon="storefront-outline" message={t('wholesalers.nothingHere')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
