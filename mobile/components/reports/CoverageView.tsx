import { COVERAGES, coveredShare, PLAIN_RECEIPT_LIMIT, type CoverageFilter } from '@flower/domain/coverage';
import type { Period } from '@flower/domain/dates';
import type { TaxReport } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTaxReport } from '@/hooks/reports/useReports';
import { formatWon } from '@/utils/format/format';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { Ring } from '../charts/Ring';
import { Swatch } from '../charts/Swatch';
import { useSeriesColors } from '../charts/useSeriesColors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Text } from '../ui/Text';
import { FigureRow } from './FigureRow';
import { PeriodPicker, type PeriodProps } from './PeriodPicker';
import { ProcessingRow } from './ProcessingRow';
import { showReceipts } from './showReceipts';
import { TaxRows } from './TaxRows';
import { TotalCard } from './TotalCard';

/** Green, gold, blue and rose among the series colours. */
const SERIES = { invoiced: 2, waiting: 1, other: 4, none: 3 };

function Coverage({ report, period }: { report: TaxReport; period: Period }): ReactElement {
  const { t } = useTranslation('reports');
  const colorAt = useSeriesColors();
  const { coverage, beforeReturns } = report;
  const parts = COVERAGES.map((kind) => ({ kind, value: beforeReturns[kind], color: colorAt(SERIES[kind]) }));
  const hasReturns = COVERAGES.some((kind) => beforeReturns[kind] !== coverage[kind].totalAmount);
  const limit = formatWon(PLAIN_RECEIPT_LIMIT);
  const show = (kind: CoverageFilter): void =>
    showReceipts(t(`coverage.${kind}`, { limit }), { ...period, coverage: kind });
  return (
    <>
      <Card className="pb-1">
        <Ring slices={parts}>
          <Text variant="title" tabular>{`${coveredShare(beforeReturns).toFixed(1)}%`}</Text>
          <Text variant="caption">{t('coverage.covered')}</Text>
        </Ring>
        {hasReturns && (
          <Text variant="caption" className="text-center">
            {t('coverage.beforeReturns')}
          </Text>
        )}
        <View>
          {parts.map(({ kind, color }) => (
            <FigureRow
              key={kind}
              lead={<Swatch color={color} />}
              label={t(`coverage.${kind}`)}
              value={formatWon(coverage[kind].totalAmount)}
              hint={`${t('receipts', { count: coverage[kind].receiptCount })} · ${t(`coverage.hints.${kind}`)}`}
              onPress={() => show(kind)}
            />
          ))}
        </View>
      </Card>
      {coverage.atRisk.receiptCount > 0 && (
        <Notice
          tone="warning"
          message={t('coverage.risk', {
            count: coverage.atRisk.receiptCount,
            amount: formatWon(coverage.atRisk.totalAmount),
            limit,
          })}
        >
          <Text variant="caption">{t('coverage.spared')}</Text>
          <Button variant="secondary" label={t('coverage.seeRisk')} onPress={() => show('atRisk')} />
        </Notice>
      )}
      <TotalCard title={t('spentIn', { period: formatPeriod(period) })} spend={report} filter={period}>
        <TaxRows report={report} period={period} />
      </TotalCard>
    </>
  );
}

/** How much of her spending has tax evidence. */
export function CoverageView({ period, onPeriod }: PeriodProps): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <>
      <PeriodPicker period={period} onPeriod={onPeriod} />
      <QueryState query={useTaxReport(period)}>
        {(report) => (
          <>
            <ProcessingRow count={report.processingCount} period={period} />
            {report.receiptCount > 0 ? (
              <Coverage report={report} period={period} />
            ) : (
              <Notice message={t('emptyPeriod')} />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}
