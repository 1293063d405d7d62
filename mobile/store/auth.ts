import type { Credentials, Me, SignedIn } from '@flower/domain/accounts';
import { beginSession, endSession, useSession } from './session';
import { hasCode } from '@/utils/api/errors';
import { api } from '@/utils/api/client';

/** Calls one of the routes that answer with a token, and begins that session. */
export async function authenticate(
  route: 'login' | 'signup' | 'first-operator' | 'password-reset/confirm',
  body: Credentials,
): Promise<Me> {
  const { token } = await api.post<SignedIn>(`/auth/${route}`, body, { token: null });
  const me = await api.get<Me>('/me', { token });
  await beginSession(token, me);
  return me;
}

/** An earlier try may have made the account and lost the reply; the same password then signs in to it. */
export async function createAccount(credentials: Credentials): Promise<Me> {
  try {
    return await authenticate('signup', credentials);
  } catch (taken) {
    if (!hasCode(taken, 'email_taken')) throw taken;
    return authenticate('login', credentials).catch((error: unknown) => {
      throw hasCode(error, 'wrong_credentials') ? taken : error;
    });
  }
}

/** Works with no signal too: the device forgets the token, which then expires unused. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  await endSession();
  api.post('/auth/logout', {}, { token }).catch(() => undefined);
}
