import type { HomeReport } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeReport } from '@/hooks/reports/useReports';
import { formatMonth } from '@/utils/format/format';
import { EarlierRow } from '../reports/EarlierRow';
import { ProcessingRow } from '../reports/ProcessingRow';
import { TotalCard } from '../reports/TotalCard';
import { QueryState } from '../ui/QueryState';

function Figures({ report }: { report: HomeReport }): ReactElement {
  const { t } = useTranslation(['home', 'reports']);
  const { yearMonth, totalAmount, sameDays, lastMonth } = report;
  const isShorter = sameDays.to < lastMonth.to;
  return (
    <TotalCard
      title={t('reports:spentIn', { period: formatMonth(yearMonth) })}
      spend={report}
      filter={{ month: yearMonth }}
      testID="home-total"
    >
      <ProcessingRow count={report.processingCount} />
      {sameDays.totalAmount !== 0 && isShorter && (
        <EarlierRow label={t('sameDays')} earlier={sameDays} now={totalAmount} />
      )}
      {lastMonth.totalAmount !== 0 && (
        <EarlierRow
          label={t(isShorter ? 'wholeLastMonth' : 'lastMonth')}
          earlier={lastMonth}
          now={isShorter ? undefined : totalAmount}
        />
      )}
    </TotalCard>
  );
}

export function MonthSoFar(): ReactElement {
  return <QueryState query={useHomeReport()}>{(report) => <Figures report={report} />}</QueryState>;
}
