import { discardQueue } from '@/store/captures/queue';
import { endSession, useSession } from '@/store/session';
import { signOut } from '@/utils/api/auth';
import { api } from '@/utils/api/client';
import { forgetPhotoDrafts } from '@/utils/leftovers';
import { useQueuedCount } from './useCaptureQueue';

interface AccountExit {
  /** Photos on this device that the server does not have yet. */
  queuedCount: number;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

async function deleteAccount(): Promise<void> {
  const { me } = useSession.getState();
  if (!me) return;
  await api.delete('/account');
  await Promise.all([endSession(), discardQueue(me.user.id), forgetPhotoDrafts()]);
}

export function useAccountExit(): AccountExit {
  return { queuedCount: useQueuedCount(), signOut, deleteAccount };
}
