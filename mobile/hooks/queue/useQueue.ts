import type { QueuedBatch, QueuedReceipt, QueuedShop, QueueKind, QueueSummary } from '@flower/domain/queue';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

interface Queued {
  shops: QueuedShop;
  batches: QueuedBatch;
  receipts: QueuedReceipt;
}

export function useQueueSummary(): UseQueryResult<QueueSummary> {
  return useApiQuery('queue', '/queue');
}

export function useQueued<Kind extends QueueKind>(kind: Kind, enabled: boolean): PagedResult<Queued[Kind]> {
  return usePagedList('queue', `/queue/${kind}`, { enabled });
}
