import type { QueuedBatch, QueuedReceipt, QueuedShop, QueueKind, QueueSummary } from '@flower/domain/queue';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';
import { TAB } from '@/utils/device/tab';

export function useQueueSummary(): UseQueryResult<QueueSummary> {
  return useApiQuery('queue', '/queue');
}

export function useQueued(kind: QueueKind, enabled: boolean): PagedResult<QueuedShop | QueuedBatch | QueuedReceipt> {
  return usePagedList('queue', `/queue/${kind}`, { enabled, params: { tab: TAB } });
}
