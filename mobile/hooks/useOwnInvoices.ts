import { MAX_PAGE_SIZE } from '@flower/domain/api';
import type { Invoice } from '@flower/domain/invoices';
import { useEffect } from 'react';
import { monthsOfPeriod } from '@/utils/invoiceGroups';
import { useInvoiceList } from './useInvoices';
import type { PagedResult } from './usePagedList';

/** Reads every page of a period, since the groups' totals and the zip need them all. */
export function useOwnInvoices(period: string): PagedResult<Invoice> {
  const list = useInvoiceList({ ...monthsOfPeriod(period), limit: MAX_PAGE_SIZE });
  const { fetchNextPage } = list;
  const wantsMore = list.hasNextPage && !list.isFetching && !list.isError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, fetchNextPage, list.items]);
  return list;
}
