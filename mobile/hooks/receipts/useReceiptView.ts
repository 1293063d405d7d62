import type { Page } from '@flower/domain/api';
import type { Receipt, ReceiptLine } from '@flower/domain/receipts';
import type { InfiniteData } from '@tanstack/react-query';
import { useCaptureQueueStore } from '@/store/captures/queue';
import { queryClient } from '@/store/live/queryClient';
import { uploadingReceipt, type ReceiptItem } from '@/utils/receipts/receiptRows';
import { useQueuedCaptures } from '@/hooks/capture/useCaptureQueue';
import { useIsOperator } from '@/hooks/account/useMe';
import { useReceipt, useReceipts } from './useReceipts';
import type { QueryLike } from '@/hooks/api/useShowsOldData';

/** `lines` are missing while only a list's copy of the receipt is at hand. */
export type ReceiptView = QueryLike<ReceiptItem> & { lines?: ReceiptLine[] };

const newest = (copies: (Receipt | undefined)[]): Receipt | undefined =>
  copies.reduce((best, copy) => (copy && copy.version > (best?.version ?? -1) ? copy : best), undefined);

function listedCopies(id: string): Receipt[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Receipt>>>({ queryKey: ['receipts', '/receipts'] })
    .flatMap(([, list]) => list?.pages?.flatMap(({ items }) => items.filter((item) => item.id === id)) ?? []);
}

/** One receipt from wherever it is: the queue, the server, or a list that the device already has. */
export function useReceiptView(id: string): ReceiptView {
  const owner = !useIsOperator();
  const queueRead = useCaptureQueueStore(({ loaded }) => loaded) || !owner;
  const capture = useQueuedCaptures().find(({ receiptId }) => receiptId === id);
  const arrived = useCaptureQueueStore((queue) => queue.arrived.find(({ receipt }) => receipt.id === id));
  const latestList = useReceipts({}, owner);
  const { data, error, isFetching, dataUpdatedAt, refetch } = useReceipt(id, queueRead && !capture);
  if (capture) return { data: uploadingReceipt(capture), error: null, isFetching: false, dataUpdatedAt: 0, refetch };
  const receipt = newest([data, arrived?.receipt, ...listedCopies(id)]);
  const detailed = receipt === data;
  return {
    data: receipt,
    lines: detailed ? data?.lines : undefined,
    error,
    isFetching,
    dataUpdatedAt: detailed ? dataUpdatedAt : latestList.dataUpdatedAt,
    refetch,
  };
}
