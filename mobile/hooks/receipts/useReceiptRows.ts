import type { Receipt } from '@flower/domain/receipts';
import { useMemo } from 'react';
import { useCaptureQueueStore } from '@/store/captures/queue';
import { isUnreachable } from '@/utils/api/errors';
import { matchesFilter, mergeReceipts, type ReceiptItem, type TabFilter } from '@/utils/receipts/receiptRows';
import type { PagedResult } from '@/hooks/api/usePagedList';
import { useReceipts } from './useReceipts';

/** An owner's receipts together with her queued captures. */
export function useReceiptRows({ month, wholesalerId, status }: TabFilter = {}): {
  list: PagedResult<Receipt>;
  rows: ReceiptItem[];
} {
  const all = useReceipts();
  const filtered = useReceipts({ month, wholesalerId, status: status === 'uploading' ? undefined : status });
  // With no signal, a filter that was never fetched sifts the receipts that the device has.
  const list = filtered.data === undefined && isUnreachable(filtered.error ?? all.error) ? all : filtered;
  const captures = useCaptureQueueStore((queue) => queue.captures);
  const arrived = useCaptureQueueStore((queue) => queue.arrived);
  const { items, dataUpdatedAt } = list;
  const rows = useMemo(() => {
    const newer = arrived.filter(({ at }) => at > dataUpdatedAt).map(({ receipt }) => receipt);
    return mergeReceipts(captures, newer, items).filter((item) => matchesFilter(item, { month, wholesalerId, status }));
  }, [captures, arrived, items, dataUpdatedAt, month, wholesalerId, status]);
  // The server has no receipts that are uploading, so there are no more of those to load.
  return { list: status === 'uploading' ? { ...list, loadMore: () => undefined } : list, rows };
}
