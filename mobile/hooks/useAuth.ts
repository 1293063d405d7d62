import type { Credentials, Me, PasswordChange, PasswordReset } from '@flower/domain/accounts';
import { authenticate } from '@/utils/api/auth';
import { api } from '@/utils/api/client';

const auth = {
  signIn: (credentials: Credentials): Promise<Me> => authenticate('login', credentials),
  createFirstOperator: (body: Credentials & { code: string }): Promise<Me> => authenticate('first-operator', body),
  requestResetCode: (email: string): Promise<void> => api.post('/auth/password-reset', { email }),
  resetPassword: (reset: PasswordReset): Promise<Me> => authenticate('password-reset/confirm', reset),
  changePassword: (change: PasswordChange): Promise<void> => api.post('/account/password', change),
};

/** The calls that open and protect a session. They bypass the mutation cache, which would keep passwords. */
export function useAuth(): typeof auth {
  return auth;
}
