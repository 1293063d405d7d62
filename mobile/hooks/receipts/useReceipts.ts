import type { Receipt, ReceiptDetail, ReceiptQuery } from '@flower/domain/receipts';
import type { UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/store/live/queryClient';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { pagedQuery, usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

export type ReceiptFilter = Omit<ReceiptQuery, 'limit' | 'cursor'>;

/** The server's receipts, newest purchase first. */
export function useReceipts(filter: ReceiptFilter = {}, enabled = true): PagedResult<Receipt> {
  return usePagedList('receipts', '/receipts', { params: filter, enabled });
}

export function prefetchReceipts(): Promise<void> {
  return queryClient.prefetchInfiniteQuery(pagedQuery('receipts', '/receipts'));
}

export function useReceipt(id: string, enabled = true): UseQueryResult<ReceiptDetail> {
  return useApiQuery('receipts', `/receipts/${encodeURIComponent(id)}`, { enabled });
}
