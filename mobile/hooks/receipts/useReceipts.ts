import type { ListedReceipt, ReceiptDetail, ReceiptPage, ReceiptQuery } from '@flower/domain/receipts';
import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/store/live/queryClient';
import { apiQuery, useApiQuery } from '@/hooks/api/useApiQuery';
import { pagedQuery, usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

export type ReceiptFilter = Omit<ReceiptQuery, 'limit' | 'cursor' | 'totals'>;

/** The server's receipts, newest purchase first, with their sums. */
export function useReceipts(filter: ReceiptFilter = {}, enabled = true): PagedResult<ListedReceipt> {
  return usePagedList('receipts', '/receipts', { params: { ...filter, totals: true }, enabled, persist: !filter.q });
}

export function prefetchReceipts(): Promise<void> {
  return queryClient.prefetchInfiniteQuery(pagedQuery('receipts', '/receipts', { totals: true }));
}

/** The rows of every list that has been read. A receipt may be among them more than once. */
export function listedReceipts(): ListedReceipt[] {
  return queryClient
    .getQueriesData<InfiniteData<ReceiptPage>>({ queryKey: ['receipts', '/receipts'] })
    .flatMap(([, list]) => list?.pages?.flatMap(({ items }) => items) ?? []);
}

export function useReceipt(id: string, enabled = true): UseQueryResult<ReceiptDetail> {
  return useApiQuery('receipts', `/receipts/${encodeURIComponent(id)}`, { enabled });
}

/** Shows a write's reply on the receipt's screen, as the signal may not last for another read. */
export function showSaved(receipt: ReceiptDetail): void {
  queryClient.setQueryData(apiQuery('receipts', `/receipts/${receipt.id}`).queryKey, receipt);
}
