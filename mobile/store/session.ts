import type { Me } from '@flower/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { tokenVault } from '@/utils/device/tokenVault';
import { bearer } from '@/utils/api/bearer';

const ME_KEY = 'me';

export interface Session {
  token: string | null;
  me: Me | null;
  /** The server ended the last session, so Sign-in says why she is there. */
  expired: boolean;
}

export const useSession = create<Session>(() => ({ token: null, me: null, expired: false }));

/** Opens the last session from the device alone, so that the app starts with no signal. */
export async function restoreSession(): Promise<void> {
  const [token, me] = await Promise.all([tokenVault.read(), AsyncStorage.getItem(ME_KEY)]);
  if (token && me) useSession.setState({ token, me: JSON.parse(me) as Me });
}

export async function beginSession(token: string, me: Me): Promise<void> {
  await Promise.all([tokenVault.write(token), AsyncStorage.setItem(ME_KEY, JSON.stringify(me))]);
  useSession.setState({ token, me, expired: false });
}

/** Takes newer details of the signed-in account. A late reply about another account is ignored. */
export async function updateMe(me: Me): Promise<void> {
  if (useSession.getState().me?.user.id !== me.user.id) return;
  useSession.setState({ me });
  await AsyncStorage.setItem(ME_KEY, JSON.stringify(me));
}

export async function endSession({ expired = false } = {}): Promise<void> {
  useSession.setState({ token: null, me: null, expired });
  await Promise.all([tokenVault.clear(), AsyncStorage.removeItem(ME_KEY)]);
}

useSession.subscribe(({ token }) => (bearer.token = token));
bearer.onExpired = () => endSession({ expired: true });
