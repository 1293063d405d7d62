import { seoulDate, shiftDate } from '@flower/domain/dates';
import { isWaiting, type Receipt } from '@flower/domain/receipts';
import { useMemo } from 'react';
import { useCaptureQueueStore } from '@/store/captures/queue';
import { useToday } from '@/store/captures/today';
import { useReceipts } from './useReceipts';

interface Arrivals {
  /** Those that a list which was read at `listedAt` cannot have. */
  unlisted: Receipt[];
  /** Those that their date would put far down the list, until the team has dealt with them. */
  backdated: Receipt[];
}

const isBackdated = (receipt: Receipt): boolean =>
  isWaiting(receipt) && receipt.purchaseDate < seoulDate(receipt.updatedAt);

/** The receipts that this device has sent since the app started. */
export function useArrivals(listedAt: number): Arrivals {
  const arrived = useCaptureQueueStore((queue) => queue.arrived);
  const { items: waiting, dataUpdatedAt: waitingAt } = useReceipts(
    { status: 'uploaded', source: 'camera', to: shiftDate(useToday(), -1) },
    arrived.some(({ receipt }) => isBackdated(receipt)),
  );
  return useMemo(() => {
    const since = (time: number): Receipt[] => arrived.filter(({ at }) => at > time).map(({ receipt }) => receipt);
    const stillWaiting = waiting.filter(({ id }) => arrived.some(({ receipt }) => receipt.id === id));
    return { unlisted: since(listedAt), backdated: [...since(waitingAt).filter(isBackdated), ...stillWaiting] };
  }, [arrived, waiting, waitingAt, listedAt]);
}
