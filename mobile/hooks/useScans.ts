import type { Topic } from '@flower/domain/live';
import type { ScanApplication, ScanPatch, ScanRequest } from '@flower/domain/scans';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/utils/api/client';
import { refreshTopics } from '@/utils/api/queryClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedList, type PagedResult } from './usePagedList';

const TOPICS: Topic[] = ['scans', 'queue'];

export function useScanRequests(): PagedResult<ScanRequest> {
  return usePagedList<ScanRequest>('scans', '/scan-requests');
}

export function useScanRequest(id: string): UseQueryResult<ScanRequest> {
  return useApiQuery<ScanRequest>('scans', `/scan-requests/${encodeURIComponent(id)}`);
}

/** Stays busy until the list shows the new request, so that the form cannot be sent twice. */
export function useApplyForScan(): ApiMutation<ScanApplication> {
  return useApiMutation(async (application: ScanApplication) => {
    await api.post('/scan-requests', application);
    await refreshTopics(TOPICS);
  }, TOPICS);
}

export function useCancelScan(id: string): ApiMutation {
  return useApiMutation(() => api.post(`/scan-requests/${id}/cancel`), TOPICS);
}

export function useChangeScan(id: string): ApiMutation<ScanPatch, ScanRequest> {
  return useApiMutation((patch: ScanPatch) => api.patch<ScanRequest>(`/scan-requests/${id}`, patch), TOPICS);
}
