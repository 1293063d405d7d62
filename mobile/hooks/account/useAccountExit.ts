import { discardQueue } from '@/store/captures/queue';
import { emptyOutbox } from '@/store/chatOutbox';
import { endSession, useSession } from '@/store/session';
import { signOut } from '@/store/auth';
import { api } from '@/utils/api/client';
import { hasCode, isUnreachable } from '@/utils/api/errors';
import { forgetPhotoDrafts } from '@/utils/device/leftovers';
import { useQueuedCount } from '@/hooks/capture/useCaptureQueue';

interface AccountExit {
  /** Photos on this device that the server does not have yet. */
  queuedCount: number;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

const ASK_AGAIN_MS = 2000;
/** After this she may have gone on photographing, and her token may have ended for another reason. */
const SETTLE_WITHIN_MS = 120_000;

/** Her token may be refused before the deletion's reply comes, and an expired sign-in by itself keeps all of this. */
async function clearDevice(userId: string): Promise<void> {
  emptyOutbox(null);
  await Promise.all([discardQueue(userId), forgetPhotoDrafts()]);
}

/** A deletion that got no reply may have gone through. Once the server answers again, its token tells. */
async function settleDeletion(token: string, userId: string, deadline: number): Promise<void> {
  const error = await api.get('/me', { token }).then(
    () => undefined,
    (reason: unknown) => reason,
  );
  const session = useSession.getState();
  // Signing out also ends a token, and must keep her photos.
  if ((session.token !== token && !session.expired) || Date.now() > deadline) return;
  if (hasCode(error, 'unauthorized')) await clearDevice(userId);
  else if (isUnreachable(error)) setTimeout(() => void settleDeletion(token, userId, deadline), ASK_AGAIN_MS);
}

async function deleteAccount(): Promise<void> {
  const { token, me } = useSession.getState();
  if (!token || !me) return;
  await api.delete('/account').catch((error: unknown) => {
    if (isUnreachable(error)) void settleDeletion(token, me.user.id, Date.now() + SETTLE_WITHIN_MS);
    throw error;
  });
  await Promise.all([endSession(), clearDevice(me.user.id)]);
}

export function useAccountExit(): AccountExit {
  return { queuedCount: useQueuedCount(), signOut, deleteAccount };
}
