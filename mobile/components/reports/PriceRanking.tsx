import type { PriceReport } from '@flower/domain/prices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatWon } from '@/utils/format/format';
import { formatPerUnit } from '@/utils/reports/items';
import { Meter } from '../charts/Meter';
import { PriceLines } from '../charts/PriceLines';
import { NAMED_SERIES, useSeriesColors } from '../charts/useSeriesColors';
import { Card } from '../ui/Card';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { FigureRow } from './FigureRow';
import { RowsCard } from './RowsCard';
import { showPricedReceipts, type ReceiptFilter } from './showReceipts';

interface Props {
  itemName: string;
  report: PriceReport;
  /** What else picks out the receipts behind the report. */
  filter: ReceiptFilter;
}

/** Averages follow the season, so they carry no rank. Only the like-for-like cheapest is set apart, at the top. */
export function PriceRanking({ itemName, report, filter }: Props): ReactElement {
  const { t } = useTranslation(['prices', 'reports']);
  const colorAt = useSeriesColors();
  const { wholesalers, cheapest, unit } = report;
  const per = formatPerUnit(unit);
  const isCheapest = ({ wholesalerId }: { wholesalerId: string }): boolean => wholesalerId === cheapest?.wholesalerId;
  const listed = [...wholesalers].sort((a, b) => Number(isCheapest(b)) - Number(isCheapest(a)));
  const charted = [...wholesalers].sort((a, b) => b.purchaseCount - a.purchaseCount).slice(0, NAMED_SERIES);
  return (
    <>
      <RowsCard
        icon="pricetags-outline"
        title={t('ranking', { per })}
        subtitle={t('restsOn', { count: report.purchaseCount })}
      >
        {listed.map((wholesaler) => (
          <FigureRow
            key={wholesaler.wholesalerId}
            testID="price-row"
            label={wholesaler.name}
            detail={wholesaler.marketName}
            value={formatWon(wholesaler.unitPrice)}
            hint={t('latest', { price: formatWon(wholesaler.latestPrice), date: formatDay(wholesaler.latestDate) })}
            aside={<Text variant="caption">{t('reports:purchases', { count: wholesaler.purchaseCount })}</Text>}
            onPress={() =>
              showPricedReceipts(
                `${wholesaler.name} · ${itemName}`,
                { itemName, unit },
                { ...filter, wholesalerId: wholesaler.wholesalerId },
              )
            }
          >
            <Meter
              value={wholesaler.unitPrice}
              of={wholesalers.at(-1)!.unitPrice}
              color={colorAt(charted.indexOf(wholesaler))}
            />
            {cheapest && isCheapest(wholesaler) && (
              <>
                <StatusTag tone="good" label={t('cheapest')} />
                <Text variant="caption">
                  {t('cheaper', {
                    count: cheapest.rivalCount,
                    percent: cheapest.percent,
                    purchases: cheapest.purchaseCount,
                  })}
                </Text>
              </>
            )}
          </FigureRow>
        ))}
      </RowsCard>
      <Card
        icon="trending-up"
        title={t('trend')}
        subtitle={
          charted.length < wholesalers.length ? t('charted', { number: charted.length }) : t('trendUnit', { per })
        }
      >
        <PriceLines wholesalers={charted} step={report.trendStep} />
      </Card>
    </>
  );
}
