import type { Me } from '@flower/domain/accounts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { updateMe, useSession } from '@/store/session';
import { watchNetwork } from '@/store/live/network';
import { openSocket } from '@/store/live/socket';
import { useApiQuery } from './useApiQuery';

export function useMeQuery(): UseQueryResult<Me> {
  return useApiQuery('me', '/me', { persist: false, enabled: useSession(({ token }) => token !== null) });
}

/** Keeps the account, its shop and every open query current while someone is signed in. */
export function useLiveSession(): void {
  const token = useSession((session) => session.token);
  const shopId = useSession(({ me }) => me?.shop?.id);
  const { data: me } = useMeQuery();

  useEffect(() => {
    if (me) void updateMe(me);
  }, [me]);

  // The server learns a socket's shop at the handshake, so a new shop needs a new one.
  useEffect(() => (token ? openSocket(token) : undefined), [token, shopId]);
  useEffect(watchNetwork, []);
}
