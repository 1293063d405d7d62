import type { Credentials, Me, OwnerSignUp, SignedIn } from '@flower/domain/accounts';
import { beginSession, endSession, updateMe, useSession } from './session';
import { hasCode } from '@/utils/api/errors';
import { api } from '@/utils/api/client';

/** The options of a call that signs someone in. */
export const ANONYMOUS = { token: null };

const dropToken = (token: string | null): void => void api.post('/auth/logout', {}, { token }).catch(() => undefined);

/** Begins the session of a call that answers with a token. */
export async function authenticate(call: Promise<SignedIn>): Promise<Me> {
  const { token } = await call;
  const me = await api.get('/me', { token });
  await beginSession(token, me);
  return me;
}

/** Signs in to an account that has no shop yet. Any other is refused as `taken`, so that her form stays. */
async function resumeAccount(credentials: Credentials, taken: unknown): Promise<Me> {
  const { token } = await api.post('/auth/login', credentials, ANONYMOUS).catch((error: unknown) => {
    throw hasCode(error, 'wrong_credentials') ? taken : error;
  });
  const me = await api.get('/me', { token });
  if (me.shop || me.user.role !== 'owner') {
    dropToken(token);
    throw taken;
  }
  await beginSession(token, me);
  return me;
}

/** An earlier try may have made the account and lost the reply; the same password then signs in to it. */
export function createAccount({ agreed, ...credentials }: OwnerSignUp): Promise<Me> {
  return authenticate(api.post('/auth/signup', { ...credentials, agreed }, ANONYMOUS)).catch((error: unknown) => {
    if (!hasCode(error, 'email_taken')) throw error;
    return resumeAccount(credentials, error);
  });
}

export async function agreeToPolicies(): Promise<Me> {
  const me = await api.post('/account/agreement');
  await updateMe(me);
  return me;
}

/** Works with no signal too: the device forgets the token, which then expires unused. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  await endSession();
  dropToken(token);
}
