import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { loadQueue, useCaptureQueueStore } from '@/store/captures/queue';
import { followServerDate } from '@/store/captures/today';
import { hurryUploads, startUploads } from '@/store/captures/uploader';
import { useSession } from '@/store/session';
import { onNetworkChange } from '@/store/live/network';
import { watchShelf } from '@/utils/device/captureShelf';
import { useSocketEvent } from '@/hooks/api/useSocket';
import type { QueuedCapture } from '@/utils/capture/record';

/** The signed-in account's photos that the server has not confirmed, newest first. */
export function useQueuedCaptures(): QueuedCapture[] {
  const captures = useCaptureQueueStore((queue) => queue.captures);
  return useMemo(() => captures.filter(({ withdrawn }) => !withdrawn), [captures]);
}

export function useQueuedCount(): number {
  return useQueuedCaptures().length + useCaptureQueueStore(({ unreadable }) => unreadable);
}

/** How many captures wait for a connection or another try. None while uploads go well. */
export function useHeldUpCount(): number {
  const waiting = useQueuedCaptures().filter(({ refusal }) => !refusal);
  const heldUp = useCaptureQueueStore(({ offline, setbacks }) => waiting.some(({ id }) => offline || id in setbacks));
  return heldUp ? waiting.length : 0;
}

/** How many rejected receipts she has retaken, unknown to the server. */
export function useQueuedRetakeCount(): number {
  return useQueuedCaptures().filter(({ retake, refusal }) => retake && !refusal).length;
}

/** Keeps an owner's queue uploading for as long as she is signed in. */
export function useUploads(): void {
  const token = useSession((session) => session.token);
  const ownerId = useSession(({ me }) => (me?.user.role === 'owner' ? me.user.id : undefined));
  useSocketEvent('connect', hurryUploads);

  useEffect(() => {
    if (!ownerId || !token) return;
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && hurryUploads());
    const stops = [
      startUploads(ownerId, token),
      followServerDate(),
      watchShelf(() => void loadQueue()),
      onNetworkChange(hurryUploads),
      () => foreground.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [ownerId, token]);
}
