import { monthPeriod } from '@flower/domain/dates';
import type { MonthTotal } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useShowsOldData } from '@/hooks/api/useShowsOldData';
import { useTaxReport } from '@/hooks/reports/useReports';
import { TaxRows } from './TaxRows';

/** A month's total by tax type, unless that is an old reply which no longer adds up to it. */
export function MonthTax({ month }: { month: MonthTotal }): ReactElement | null {
  const period = monthPeriod(month.yearMonth);
  const tax = useTaxReport(period);
  const isOld = useShowsOldData(tax) || tax.isError;
  if (!tax.data || (isOld && tax.data.totalAmount !== month.totalAmount)) return null;
  return <TaxRows report={tax.data} period={period} />;
}
