import type { Lookalike, LookalikeQuery } from '@flower/domain/duplicates';
import type { Rejection } from '@flower/domain/entry';
import type { ReceiptChangeRecord } from '@flower/domain/history';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { ReceiptDetail } from '@flower/domain/receipts';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { api } from '@/utils/api/client';
import { queryClient } from '@/store/live/queryClient';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { apiQuery, useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

const NONE: never[] = [];
const soldItemsPath = (wholesalerId?: string | null) => `/wholesalers/${wholesalerId}/sold-items` as const;

export function useSoldItems(wholesalerId: string | null | undefined): string[] {
  const options = { enabled: Boolean(wholesalerId) };
  return useApiQuery('wholesalers', soldItemsPath(wholesalerId), options).data?.names ?? NONE;
}

export function refreshSoldItems(wholesalerId: string): void {
  void queryClient.invalidateQueries({ queryKey: apiQuery('wholesalers', soldItemsPath(wholesalerId)).queryKey });
}

export function useLookalikes(receiptId: string, params: LookalikeQuery): Lookalike[] {
  return useApiQuery('receipts', `/receipts/${receiptId}/lookalikes`, { params }).data?.lookalikes ?? NONE;
}

export function useTellingApart(receiptId: string): ApiMutation<string[]> {
  return useApiMutation(
    (distinctFrom) => api.post(`/receipts/${receiptId}/distinct`, { distinctFrom }),
    RECEIPT_TOPICS,
  );
}

export function useReceiptHistory(receiptId: string): PagedResult<ReceiptChangeRecord> {
  return usePagedList('receipts', `/receipts/${receiptId}/history`);
}

export function useRejection(receiptId: string): ApiMutation<Rejection, ReceiptDetail> {
  const [saveId] = useState(() => uuid.v4());
  return useApiMutation(
    (rejection) => api.post(`/receipts/${receiptId}/reject`, { ...rejection, saveId }),
    RECEIPT_TOPICS,
  );
}
