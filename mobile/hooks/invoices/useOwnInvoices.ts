import type { Invoice } from '@flower/domain/invoices';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getAllPages } from '@/utils/api/allPages';
import { monthsOfPeriod } from '@/utils/invoices/invoiceGroups';

/** Reads every page of a period, since the groups' totals and the zip need them all. */
export function useOwnInvoices(period: string): UseQueryResult<Invoice[]> {
  const params = monthsOfPeriod(period);
  return useQuery({
    queryKey: ['invoices', '/invoices', params, 'all'],
    queryFn: () => getAllPages('/invoices', { params }),
  });
}
