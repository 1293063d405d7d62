import { monthPeriod, thisMonth } from '@flower/domain/dates';
import type { MonthTotal } from '@flower/domain/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWholesalerReport } from '@/hooks/reports/useReports';
import { formatMonth } from '@/utils/format/format';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { EarlierRow } from './EarlierRow';
import { MonthTax } from './MonthTax';
import { OtherAge } from './OtherAge';
import { ProcessingRow } from './ProcessingRow';
import { WholesalerRanking } from './WholesalerRanking';
import { TotalCard } from './TotalCard';

export function MonthDetail({ month, yearEarlier }: { month: MonthTotal; yearEarlier: MonthTotal }): ReactElement {
  const { t } = useTranslation('reports');
  const period = monthPeriod(month.yearMonth);
  const isRunning = month.yearMonth === thisMonth();
  const ranking = useWholesalerReport(period);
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
            label={t(isRunning ? 'monthly.againstWholeMonth' : 'monthly.againstYear')}
            earlier={{ ...monthPeriod(yearEarlier.yearMonth), totalAmount: yearEarlier.totalAmount }}
            now={isRunning ? undefined : month.totalAmount}
          />
        )}
        <MonthTax month={month} />
      </TotalCard>
      {month.receiptCount === 0 ? (
        <Notice message={t('monthly.empty')} />
      ) : (
        <QueryState query={ranking} offlineTag={false}>
          {({ wholesalers, previous, totalAmount }) => (
            <>
              {totalAmount !== month.totalAmount && <OtherAge query={ranking} total={totalAmount} />}
              <WholesalerRanking
                wholesalers={wholesalers}
                period={period}
                subtitle={t('wholesalers.against', { period: formatPeriod(previous) })}
              />
            </>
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
