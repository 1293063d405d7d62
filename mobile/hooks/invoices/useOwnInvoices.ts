import type { Invoice } from '@flower/domain/invoices';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/store/live/queryClient';
import { getAllPages } from '@/utils/api/allPages';
import { monthsOfPeriod } from '@/utils/invoices/invoiceGroups';

/** Reads every page of a period, since the groups' totals and the zip need them all. */
function ownInvoices(period: string): UseQueryOptions<Invoice[]> {
  const params = monthsOfPeriod(period);
  return { queryKey: ['invoices', '/invoices', params, 'all'], queryFn: () => getAllPages('/invoices', { params }) };
}

export function useOwnInvoices(period: string): UseQueryResult<Invoice[]> {
  return useQuery(ownInvoices(period));
}

export function prefetchOwnInvoices(): Promise<void> {
  return queryClient.prefetchQuery(ownInvoices(''));
}
