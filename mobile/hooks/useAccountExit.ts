import { endSession, useSession } from '@/store/session';
import { signOut } from '@/utils/api/auth';
import { api } from '@/utils/api/client';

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
  await endSession();
}

export function useAccountExit(): AccountExit {
  return { queuedCount: 0, signOut, deleteAccount };
}
