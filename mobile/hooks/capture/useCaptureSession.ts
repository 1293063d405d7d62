import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMe } from '@/hooks/account/useMe';
import { useCaptureQueueStore } from '@/store/captures/queue';
import { createRound, type Retaken, type Round } from '@/store/captures/round';
import type { Shot } from '@/utils/capture/shot';

const PHOTOS_A_SESSION = 10;

export interface CaptureSession extends Round {
  limit: number;
  kept: Shot[];
  /** The receipts that await Keep. */
  pending: Shot[];
}

/** One round of photos, for as long as its screen is mounted. */
export function useCaptureSession(retakeOf?: Retaken): CaptureSession {
  const userId = useMe()?.user.id ?? '';
  const [store] = useState(() => createRound(userId, retakeOf));
  useEffect(() => () => void store.getState().close(), [store]);
  const round = useStore(
    store,
    useShallow((state) => state),
  );
  const deleted = useCaptureQueueStore((queue) => queue.deleted);
  return {
    ...round,
    limit: retakeOf ? 1 : PHOTOS_A_SESSION,
    kept: round.shots.filter(({ receiptId }) => receiptId && !deleted.includes(receiptId)),
    pending: round.shots.filter(({ receiptId }) => !receiptId),
  };
}
