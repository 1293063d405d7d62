import { sum } from '@flower/domain/money';
import type { WholesalerSpend } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWholesalerReport } from '@/hooks/reports/useReports';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { Legend } from '../charts/Legend';
import { Ring } from '../charts/Ring';
import { NAMED_SERIES, useSeriesColors } from '../charts/useSeriesColors';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Text } from '../ui/Text';
import { wholesalerLabel } from '../wholesalers/wholesalerLabel';
import { EarlierRow } from './EarlierRow';
import { PeriodPicker, type PeriodProps } from './PeriodPicker';
import { ProcessingRow } from './ProcessingRow';
import { WholesalerRanking } from './WholesalerRanking';
import { TotalCard } from './TotalCard';

function ShareChart({ wholesalers }: { wholesalers: WholesalerSpend[] }): ReactElement {
  const { t } = useTranslation('reports');
  const colorAt = useSeriesColors();
  const named = wholesalers.slice(0, NAMED_SERIES).map((each) => ({ label: wholesalerLabel(each), value: each.share }));
  const others = {
    label: t('wholesalers.others'),
    value: sum(wholesalers.slice(NAMED_SERIES).map(({ share }) => share)),
  };
  const slices = [...named, others]
    .map((slice, index) => ({ ...slice, color: colorAt(index) }))
    .filter(({ value }) => value > 0);
  return (
    <Card>
      <Ring slices={slices}>
        <Text variant="display">{wholesalers.length}</Text>
        <Text variant="caption" className="text-center">
          {t('wholesalers.counted', { count: wholesalers.length })}
        </Text>
      </Ring>
      <Legend centered entries={slices} />
    </Card>
  );
}

export function WholesalersView({ period, onPeriod }: PeriodProps): ReactElement {
  const { t } = useTranslation('reports');
  const query = useWholesalerReport(period);
  return (
    <>
      <PeriodPicker period={period} onPeriod={onPeriod} />
      <QueryState query={query}>
        {(report) => (
          <>
            {report.receiptCount === 0 && <Notice message={t('emptyPeriod')} />}
            <WholesalerRanking
              wholesalers={report.wholesalers}
              period={period}
              subtitle={t('wholesalers.against', { period: formatPeriod(report.previous) })}
            />
            <TotalCard
              title={t('spentIn', { period: formatPeriod(period) })}
              spend={report}
              filter={period}
              testID="period-total"
            >
              <ProcessingRow count={report.processingCount} period={period} />
              {report.previous.totalAmount !== 0 && (
                <EarlierRow label={t('periodBefore')} earlier={report.previous} now={report.totalAmount} />
              )}
            </TotalCard>
            {report.receiptCount > 0 && <ShareChart wholesalers={report.wholesalers} />}
          </>
        )}
      </QueryState>
    </>
  );
}
