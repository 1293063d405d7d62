import { RECEIPT_TOPICS, type Topic } from '@flower/domain/live';
import type { ScanApplication, ScanPatch, ScanRequest } from '@flower/domain/scans';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { api, upload } from '@/utils/api/client';
import { refreshTopics } from '@/store/live/queryClient';
import { preparePicked } from '@/utils/capture/photos';
import { pickPhotos } from '@/utils/device/pickPhotos';
import type { PickSource } from '@/utils/device/pickReceiptFiles';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';
import { useReceipts } from '@/hooks/receipts/useReceipts';

const TOPICS: Topic[] = ['scans', 'queue'];

export function useScanRequests(shopId?: string): PagedResult<ScanRequest> {
  return usePagedList('scans', '/scan-requests', { params: { shopId } });
}

export function useScanRequest(id: string): UseQueryResult<ScanRequest> {
  return useApiQuery('scans', `/scan-requests/${encodeURIComponent(id)}`);
}

/** One form makes one request, however often it is sent. It stays busy until the list shows that request. */
export function useApplyForScan(): ApiMutation<ScanApplication> {
  const [id] = useState(() => uuid.v4());
  return useApiMutation(async (application: ScanApplication) => {
    await api.post('/scan-requests', { ...application, id });
    await refreshTopics(TOPICS);
  }, TOPICS);
}

export function useCancelScan(id: string): ApiMutation {
  return useApiMutation(() => api.post(`/scan-requests/${id}/cancel`), TOPICS);
}

export function useChangeScan(id: string): ApiMutation<ScanPatch, ScanRequest> {
  return useApiMutation((patch: ScanPatch) => api.patch(`/scan-requests/${id}`, patch), TOPICS);
}

/** Picks the unreadable scans that the team has not replaced. */
export const RESCANS = { status: 'rejected', duplicate: false } as const;

export function useHasRescans(scanRequestId: string): boolean {
  return useReceipts({ scanRequestId, ...RESCANS }).items.length > 0;
}

/** Asks for a new scan of a mailed-in receipt that was rejected. */
export function useRescan(receiptId: string): ApiMutation<PickSource> {
  return useApiMutation(async (source: PickSource) => {
    const [picked] = await pickPhotos(source);
    if (!picked) return;
    const { url, pageUrls } = await upload('/media', await preparePicked(picked, 'receipt'));
    await api.put(`/receipts/${receiptId}/scan`, { photoUrl: url, pageUrls });
  }, RECEIPT_TOPICS);
}
