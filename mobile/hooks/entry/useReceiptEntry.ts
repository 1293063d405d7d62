import type { Lookalike, LookalikeQuery } from '@flower/domain/duplicates';
import type { Entry, Rejection } from '@flower/domain/entry';
import type { ReceiptChangeRecord } from '@flower/domain/history';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { ReceiptDetail } from '@flower/domain/receipts';
import { forgetEntry, keepUntilSent, type UnsavedEntry } from '@/store/unsavedEntries';
import { api } from '@/utils/api/client';
import { queryClient, refreshTopics } from '@/store/live/queryClient';
import { errorMessage } from '@/utils/api/errors';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { apiQuery, useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

const NONE: never[] = [];
const soldItemsPath = (wholesalerId?: string | null) => `/wholesalers/${wholesalerId}/sold-items` as const;

export function useSoldItems(wholesalerId: string | null | undefined): string[] {
  const options = { enabled: Boolean(wholesalerId) };
  return useApiQuery('wholesalers', soldItemsPath(wholesalerId), options).data?.names ?? NONE;
}

export function useLookalikes(receiptId: string, params: LookalikeQuery): Lookalike[] {
  return useApiQuery('receipts', `/receipts/${receiptId}/lookalikes`, { params }).data?.lookalikes ?? NONE;
}

export function useReceiptHistory(receiptId: string): PagedResult<ReceiptChangeRecord> {
  return usePagedList('receipts', `/receipts/${receiptId}/history`);
}

export function useRejection(receiptId: string): ApiMutation<Rejection, void> {
  return useApiMutation(async (rejection) => {
    await api.post(`/receipts/${receiptId}/reject`, rejection);
    forgetEntry(receiptId);
  }, RECEIPT_TOPICS);
}

/** Saves an entry, and resolves with the rest of the receipt if it was split. It outlives the form that began it. */
export async function sendEntry(typed: UnsavedEntry, entry: Entry): Promise<ReceiptDetail | undefined> {
  const path = `/receipts/${typed.receiptId}` as const;
  const body = { ...entry, version: typed.version };
  const send = async (): Promise<ReceiptDetail | undefined> => {
    if (typed.draft.split) return (await api.post(`${path}/split`, body)).rest;
    await api.put(`${path}/entry`, body);
  };
  try {
    return await keepUntilSent(typed, send, errorMessage);
  } finally {
    void refreshTopics(RECEIPT_TOPICS);
    const { queryKey } = apiQuery('wholesalers', soldItemsPath(entry.wholesalerId));
    void queryClient.invalidateQueries({ queryKey });
  }
}
