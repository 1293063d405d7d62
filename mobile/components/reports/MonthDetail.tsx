import { monthPeriod, thisMonth } from '@flower/domain/dates';
import type { MonthTotal } from '@flower/domain/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaxReport, useWholesalerReport } from '@/hooks/reports/useReports';
import { formatMonth } from '@/utils/format/format';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { EarlierRow } from './EarlierRow';
import { ProcessingRow } from './ProcessingRow';
import { WholesalerRanking } from './WholesalerRanking';
import { TaxRows } from './TaxRows';
import { TotalCard } from './TotalCard';

export function MonthDetail({ month, yearEarlier }: { month: MonthTotal; yearEarlier: MonthTotal }): ReactElement {
  const { t } = useTranslation('reports');
  const period = monthPeriod(month.yearMonth);
  const ranking = useWholesalerReport(period);
  const tax = useTaxReport(period);
  return (
    <>
      <TotalCard
        title={t('spentIn', { period: formatMonth(month.yearMonth) })}
        spend={month}
        filter={period}
        testID="month-total"
      >
        <ProcessingRow count={month.processingCount} period={period} />
        {yearEarlier.receiptCount > 0 && (
          <EarlierRow
            label={t(month.yearMonth === thisMonth() ? 'monthly.againstWholeMonth' : 'monthly.againstYear')}
            earlier={{ ...monthPeriod(yearEarlier.yearMonth), totalAmount: yearEarlier.totalAmount }}
            now={month.totalAmount}
          />
        )}
        {tax.data && <TaxRows report={tax.data} period={period} />}
      </TotalCard>
      {month.receiptCount === 0 ? (
        <Notice message={t('monthly.empty')} />
      ) : (
        <QueryState query={ranking} offlineTag={false}>
          {({ wholesalers, previous }) => (
            <WholesalerRanking
              wholesalers={wholesalers}
              period={period}
              subtitle={t('wholesalers.against', { period: formatPeriod(previous) })}
            />
          )}
        </QueryState>
      )}
      <Button
        variant="secondary"
        icon="swap-horizontal"
        label={t('compare.open')}
        onPress={() => router.push({ pathname: '/report/compare', params: { month: month.yearMonth } })}
      />
    </>
  );
}
