import type { QueuedBatch, QueuedReceipt, QueuedShop, QueueKind, QueueSummary } from '@flower/domain/queue';
import type { ReadingAccuracy } from '@flower/domain/reading/reading';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';
import { api } from '@/utils/api/client';
import { TAB } from '@/utils/device/tab';

export function useQueueSummary(): UseQueryResult<QueueSummary> {
  return useApiQuery('queue', '/queue');
}

export function useReadingAccuracy(enabled: boolean): ReadingAccuracy | undefined {
  // Under a topic it would be summed again for each photo that is read.
  return useQuery({
    queryKey: ['reading accuracy'],
    queryFn: () => api.get('/readings/accuracy'),
    enabled,
    staleTime: 0,
  }).data;
}

export function useQueued(kind: QueueKind, enabled: boolean): PagedResult<QueuedShop | QueuedBatch | QueuedReceipt> {
  return usePagedList('queue', `/queue/${kind}`, { enabled, params: { tab: TAB } });
}
