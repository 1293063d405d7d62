import type { Credentials, Me, PasswordChange, PasswordReset } from '@flower/domain/accounts';
import type { ProblemCode } from '@flower/domain/problems';
import { ANONYMOUS, authenticate } from '@/store/auth';
import { api } from '@/utils/api/client';
import { hasCode, isUnreachable } from '@/utils/api/errors';

/**
 * A call that uses up its own proof: an old password, a code or a link. Once a try has gone unanswered, a refusal as
 * `spent` may mean that it went through, which `confirm` finds out with the new password.
 */
function spending<Input, Reply>(
  call: (input: Input) => Promise<Reply>,
  spent: ProblemCode,
  confirm: (input: Input) => Promise<Reply>,
): (input: Input) => Promise<Reply> {
  let unanswered = false;
  return async (input) => {
    const reply = await call(input).catch((error: unknown) => {
      unanswered ||= isUnreachable(error);
      if (!unanswered || !hasCode(error, spent)) throw error;
      return confirm(input).catch((failure: unknown) => Promise.reject(isUnreachable(failure) ? failure : error));
    });
    unanswered = false;
    return reply;
  };
}

const signIn = ({ email, password }: Credentials): Promise<Me> =>
  authenticate(api.post('/auth/login', { email, password }, ANONYMOUS));
const changePassword = (change: PasswordChange): Promise<unknown> => api.post('/account/password', change);

const auth = {
  signIn,
  createFirstOperator: spending(
    (body: Credentials & { code: string }) => authenticate(api.post('/auth/first-operator', body, ANONYMOUS)),
    'setup_link_spent',
    signIn,
  ),
  requestResetCode: (email: string): Promise<unknown> => api.post('/auth/password-reset', { email }),
  resetPassword: spending(
    (reset: PasswordReset) => authenticate(api.post('/auth/password-reset/confirm', reset, ANONYMOUS)),
    'wrong_reset_code',
    signIn,
  ),
  changePassword: spending(changePassword, 'wrong_password', ({ password }) =>
    changePassword({ currentPassword: password, password }),
  ),
};

/** The calls that open and protect a session. They bypass the mutation cache, which would keep passwords. */
export function useAuth(): typeof auth {
  return auth;
}
