import { useMemo } from 'react';
import { useCaptureQueueStore } from '@/store/captures/queue';
import { isUnreachable } from '@/utils/api/errors';
import {
  isFiltering,
  matchesFilter,
  onceEach,
  uploadingReceipt,
  type ReceiptItem,
  type TabFilter,
} from '@/utils/receipts/receiptRows';
import { foundOnDevice } from '@/utils/receipts/search';
import { useArrivals } from './useArrivals';
import { useReceiptGroups, type GroupedList } from './useReceiptGroups';
import { useReceipts } from './useReceipts';

export interface ReceiptRows extends GroupedList {
  /** Why the rows are only those that the device had, if they are. */
  partial?: 'loading' | 'offline';
}

function whyUnanswered({ data, error, errorUpdateCount }: GroupedList['list']): ReceiptRows['partial'] {
  if (data || (error && !isUnreachable(error))) return undefined;
  // A query forgets its error while it tries again.
  return errorUpdateCount > 0 ? 'offline' : 'loading';
}

/** An owner's receipts with her queued captures. Until the server answers a filter, her latest ones are sifted here. */
export function useReceiptRows({ q, month, wholesalerId, status, coverage }: TabFilter = {}): ReceiptRows {
  const queueOnly = status === 'uploading';
  const asked = queueOnly ? {} : { q, month, wholesalerId, status, coverage };
  const { items: latest, dataUpdatedAt: latestAt } = useReceipts();
  const { list, groups: answered } = useReceiptGroups(asked);
  const partial = isFiltering(asked) ? whyUnanswered(list) : undefined;
  const captures = useCaptureQueueStore((queue) => queue.captures);
  const deleted = useCaptureQueueStore((queue) => queue.deleted);
  const { unlisted, backdated } = useArrivals(list.data ? list.dataUpdatedAt : latestAt);

  const groups = useMemo(() => {
    const found = foundOnDevice(q);
    const fits = (item: ReceiptItem): boolean =>
      matchesFilter(item, { month, wholesalerId, status, coverage }) && found(item);
    const withdrawn = captures.filter((capture) => capture.withdrawn).map(({ receiptId }) => receiptId);
    const unseen = onceEach([...deleted, ...withdrawn]);
    const added = [...captures.map(uploadingReceipt), ...backdated].filter(unseen).filter(fits);
    if (queueOnly) return { ...answered, added, dated: [], totals: undefined };
    const sifted = [...unlisted, ...(partial ? latest : [])].filter(unseen).filter(fits);
    return { ...answered, added, dated: [...sifted, ...answered.dated.filter(unseen)] };
  }, [
    captures,
    deleted,
    backdated,
    unlisted,
    latest,
    answered,
    partial,
    queueOnly,
    q,
    month,
    wholesalerId,
    status,
    coverage,
  ]);

  return { list: queueOnly ? { ...list, loadMore: () => undefined } : list, groups, partial };
}
