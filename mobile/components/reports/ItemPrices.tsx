import type { Period } from '@flower/domain/dates';
import type { PriceReport } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePriceReport } from '@/hooks/reports/useReports';
import { formatDay, formatWon } from '@/utils/format/format';
import { Meter } from '../charts/Meter';
import { PriceLines } from '../charts/PriceLines';
import { NAMED_SERIES, useSeriesColors } from '../charts/useSeriesColors';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { FigureRow } from './FigureRow';
import { Rank } from './Rank';
import { RowsCard } from './RowsCard';
import { showReceipts } from './showReceipts';

interface Props {
  itemName: string;
  period: Period;
}

function PriceComparison({ itemName, period, report }: Props & { report: PriceReport }): ReactElement {
  const { t } = useTranslation('reports');
  const colorAt = useSeriesColors();
  const wholesalers = report.wholesalers;
  const charted = [...wholesalers].sort((a, b) => b.purchaseCount - a.purchaseCount).slice(0, NAMED_SERIES);
  const [lowest, highest] = [wholesalers[0]!.unitPrice, wholesalers.at(-1)!.unitPrice];
  return (
    <>
      <Card
        icon="trending-up"
        title={t('prices.trend')}
        subtitle={
          charted.length < wholesalers.length ? t('prices.charted', { number: charted.length }) : t('prices.unit')
        }
      >
        <PriceLines wholesalers={charted} step={report.trendStep} />
      </Card>
      <RowsCard
        icon="pricetags-outline"
        title={t('prices.ranking')}
        subtitle={t('prices.restsOn', { count: report.purchaseCount })}
      >
        {wholesalers.map((wholesaler, index) => (
          <FigureRow
            key={wholesaler.wholesalerId}
            testID="price-row"
            lead={<Rank index={index} />}
            label={wholesaler.name}
            value={formatWon(wholesaler.unitPrice)}
            hint={t('purchases', { count: wholesaler.purchaseCount })}
            aside={
              wholesaler.unitPrice === lowest &&
              lowest < highest && <StatusTag tone="good" label={t('prices.cheapest')} />
            }
            onPress={() =>
              showReceipts(`${wholesaler.name} · ${itemName}`, {
                ...period,
                wholesalerId: wholesaler.wholesalerId,
                pricedItem: itemName,
              })
            }
          >
            <Meter value={wholesaler.unitPrice} of={highest} color={colorAt(charted.indexOf(wholesaler))} />
            <Text variant="caption" tabular>
              {t('prices.latest', { price: formatWon(wholesaler.latestPrice), date: formatDay(wholesaler.latestDate) })}
            </Text>
          </FigureRow>
        ))}
      </RowsCard>
    </>
  );
}

export function ItemPrices(props: Props): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <QueryState query={usePriceReport(props.itemName, props.period)}>
      {(report) => (
        <>
          {report.purchaseCount > 0 ? (
            <PriceComparison {...props} report={report} />
          ) : (
            <EmptyState icon="pricetags-outline" message={t('prices.empty')} />
          )}
          {report.leftOutCount > 0 && (
            <Text variant="caption">{t('prices.leftOut', { count: report.leftOutCount })}</Text>
          )}
          <Text variant="caption">{t('prices.method')}</Text>
        </>
      )}
    </QueryState>
  );
}
