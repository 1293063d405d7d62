import { monthOf, thisMonth, type Period } from '@flower/domain/dates';
import type { WholesalerSpend } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMainItems, useTwoYears } from '@/hooks/reports/useReports';
import { formatMonth, formatWon } from '@/utils/format/format';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { MonthBars } from '../charts/MonthBars';
import { Card } from '../ui/Card';
import { QueryState } from '../ui/QueryState';
import { EarlierRow } from './EarlierRow';
import { FigureRow } from './FigureRow';
import { RowsCard } from './RowsCard';
import { showReceipts } from './showReceipts';
import { TotalCard } from './TotalCard';

interface Props {
  wholesaler: WholesalerSpend;
  period: Period;
  previous: Period;
}

export function WholesalerFigures({ wholesaler, period, previous }: Props): ReactElement {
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
