import type { Me } from '@flower/domain/accounts';
import { useEffect } from 'react';
import { updateMe, useSession } from '@/store/session';
import { watchNetwork } from '@/utils/api/network';
import { openSocket } from '@/utils/api/socket';
import { useApiQuery } from './useApiQuery';

/** Keeps the account, its shop and every open query current while someone is signed in. */
export function useLiveSession(): void {
  const token = useSession((session) => session.token);
  const shopId = useSession(({ me }) => me?.shop?.id);
  const { data: me } = useApiQuery<Me>('me', '/me', { persist: false });

  useEffect(() => {
    if (me) void updateMe(me);
  }, [me]);

  // The server picks a socket's rooms at the handshake, so a new shop needs a new one.
  useEffect(() => (token ? openSocket(token) : undefined), [token, shopId]);
  useEffect(watchNetwork, []);
}
