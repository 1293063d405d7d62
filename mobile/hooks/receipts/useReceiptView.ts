import type { Receipt, ReceiptDetail } from '@flower/domain/receipts';
import { useCaptureQueueStore } from '@/store/captures/queue';
import { uploadingReceipt, type ReceiptItem } from '@/utils/receipts/receiptRows';
import { useQueuedCaptures } from '@/hooks/capture/useCaptureQueue';
import { useIsOperator } from '@/hooks/account/useMe';
import { listedReceipts, useReceipt, useReceipts } from './useReceipts';
import type { QueryLike } from '@/hooks/api/useShowsOldData';

/** `detail` is missing, or older than `data`, while only a list's copy of the receipt is at hand. */
export type ReceiptView = QueryLike<ReceiptItem> & { detail?: ReceiptDetail };

const newest = (copies: (Receipt | undefined)[]): Receipt | undefined =>
  copies.reduce((best, copy) => (copy && copy.version > (best?.version ?? -1) ? copy : best), undefined);

/** One receipt from wherever it is: the queue, the server, or a list that the device already has. */
export function useReceiptView(id: string): ReceiptView {
  const owner = !useIsOperator();
  const queueRead = useCaptureQueueStore(({ loaded }) => loaded) || !owner;
  const capture = useQueuedCaptures().find(({ receiptId }) => receiptId === id);
  const arrived = useCaptureQueueStore((queue) => queue.arrived.find(({ receipt }) => receipt.id === id));
  const latestList = useReceipts({}, owner);
  const { data, error, isFetching, dataUpdatedAt, refetch } = useReceipt(id, queueRead && !capture);
  if (capture) return { data: uploadingReceipt(capture), error: null, isFetching: false, dataUpdatedAt: 0, refetch };
  const receipt = newest([data, arrived?.receipt, ...listedReceipts().filter((row) => row.id === id)]);
  const detailed = receipt === data;
  return {
    data: receipt,
    detail: data,
    error,
    isFetching,
    dataUpdatedAt: detailed ? dataUpdatedAt : latestList.dataUpdatedAt,
    refetch,
  };
}
