import { type PasswordChange, type PasswordReset, type SignedIn } from '@flower/domain/accounts';
import { Refusal } from '@flower/domain/problems';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, isNull, ne, type SQL } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { sha256 } from '../../core/secrets';
import type { Services } from '../../core/services';
import { startSession } from '../../core/sessions';
import { clearAttempts, countAttempt } from '../../core/throttle';
import { NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { resetCodes, sessions, users } from '../../db/schema/accounts';
import { signInKeys } from './users';

const GUESSES_PER_ACCOUNT = 10;

export const enabledWith = (email: string): SQL | undefined => and(eq(users.email, email), isNull(users.disabledAt));

/** Ends and returns every session but `keptTokenHash`, and voids any code that was asked for under the old password. */
export async function storePassword(
  db: Db,
  user: { id: string; email: string },
  password: string,
  keptTokenHash = '',
): Promise<{ tokenHash: string }[]> {
  const passwordHash = await hash(password);
  return db.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await tx.delete(resetCodes).where(eq(resetCodes.emailHash, sha256(user.email)));
    return tx
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), ne(sessions.tokenHash, keptTokenHash)))
      .returning();
  });
}

async function setPassword(
  { db, live }: Services,
  user: { id: string; email: string },
  password: string,
  keptTokenHash?: string,
): Promise<void> {
  for (const { tokenHash } of await storePassword(db, user, password, keptTokenHash)) live.closeSession(tokenHash);
}

export async function changePassword(services: Services, caller: Caller, change: PasswordChange): Promise<void> {
  const { db } = services;
  const attempts = `change password ${caller.userId}`;
  await countAttempt(db, attempts, GUESSES_PER_ACCOUNT);
  const user = found((await db.select().from(users).where(eq(users.id, caller.userId)))[0]);
  if (!(await verify(user.passwordHash, change.currentPassword)))
    throw new Refusal('wrong_password', { field: 'currentPassword' });
  await setPassword(services, user, change.password, caller.tokenHash);
  await clearAttempts(db, attempts);
}

export async function resetPassword(
  services: Services,
  { email, code, password }: PasswordReset,
  address: string,
): Promise<SignedIn> {
  const { db } = services;
  const attempts = `reset guess ${email}`;
  await countAttempt(db, attempts, GUESSES_PER_ACCOUNT);
  const [spent] = await db
    .delete(resetCodes)
    .where(
      and(
        eq(resetCodes.emailHash, sha256(email)),
        eq(resetCodes.codeHash, sha256(code)),
        gt(resetCodes.expiresAt, NOW),
      ),
    )
    .returning();
  const [user] = await db.select().from(users).where(enabledWith(email));
  if (!spent || !user) throw new Refusal('wrong_reset_code', { field: 'code' });
  await setPassword(services, user, password);
  await clearAttempts(db, attempts, ...signInKeys(email, address));
  return startSession(db, user);
}
