import { monthOf, thisMonth, type Period } from '@flower/domain/dates';
import { presetPeriod } from '@flower/domain/periods';
import { periodSchema, type StallSpend } from '@flower/domain/reports';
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

function StallReport({
  stall,
  period,
  previous,
}: {
  stall: StallSpend;
  period: Period;
  previous: Period;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { wholesalerId, name } = stall;
  const last = monthOf(period.to) < thisMonth() ? monthOf(period.to) : thisMonth();
  const trend = useTwoYears({ wholesalerId, to: last });
  const mainItems = useMainItems(wholesalerId, period);
  const filter = { ...period, wholesalerId };
  return (
    <>
      <TotalCard icon="storefront-outline" title={`${name} · ${formatPeriod(period)}`} spend={stall} filter={filter}>
        <FigureRow
          label={t('stalls.average')}
          value={formatWon(stall.averageAmount)}
          onPress={() => showReceipts(name, filter)}
        />
        <EarlierRow
          label={t('periodBefore')}
          earlier={{ ...previous, totalAmount: stall.previousAmount }}
          now={stall.totalAmount}
          wholesalerId={wholesalerId}
        />
      </TotalCard>
      <Card icon="stats-chart-outline" title={t('stalls.trend')} subtitle={t('stalls.trendHint')}>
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
            <RowsCard icon="flower-outline" title={t('stalls.mainItems')} subtitle={t('withVat')}>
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
export function StallScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { id, ...params } = useLocalSearchParams();
  const period = periodSchema.safeParse(params).data ?? presetPeriod('thisMonth');
  const query = useWholesalerReport(period);
  const stall = query.data?.wholesalers.find(({ wholesalerId }) => wholesalerId === id);
  return (
    <Screen title={stall?.name ?? t('stalls.tab')}>
      <QueryState query={query}>
        {({ previous }) =>
          stall ? (
            <StallReport stall={stall} period={period} previous={previous} />
          ) : (
            <EmptyState icon="storefront-outline" message={t('stalls.nothingHere')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
