import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { Receipt, ReceiptDetail, ReceiptPatch, ReceiptQuery } from '@flower/domain/receipts';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/utils/api/client';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedList, type PagedResult } from './usePagedList';

export type ReceiptFilter = Omit<ReceiptQuery, 'limit' | 'cursor'>;

/** The server's receipts, newest purchase first. */
export function useReceipts(filter: ReceiptFilter = {}, enabled = true): PagedResult<Receipt> {
  return usePagedList<Receipt>('receipts', '/receipts', { params: filter, enabled });
}

export function useReceipt(id: string, enabled = true): UseQueryResult<ReceiptDetail> {
  return useApiQuery<ReceiptDetail>('receipts', `/receipts/${encodeURIComponent(id)}`, { enabled });
}

export function useEditReceipt(id: string): ApiMutation<ReceiptPatch, ReceiptDetail> {
  return useApiMutation((patch: ReceiptPatch) => api.patch<ReceiptDetail>(`/receipts/${id}`, patch), RECEIPT_TOPICS);
}

export function useDeleteReceipt(id: string): ApiMutation {
  return useApiMutation(() => api.delete(`/receipts/${id}`), RECEIPT_TOPICS);
}
