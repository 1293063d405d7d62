import type { Credentials, Me, OwnerSignUp, Role, SignedIn } from '@flower/domain/accounts';
import { Refusal } from '@flower/domain/problems';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Services } from '../../core/services';
import { startSession } from '../../core/sessions';
import { clearAttempts, countAttempt } from '../../core/throttle';
import type { Db } from '../../db/database';
import { found, onViolation } from '../../db/results';
import { users } from '../../db/schema/accounts';
import { shops } from '../../db/schema/shops';
import { readAgreement, recordAgreement } from './agreements';

// The tighter limit is per address, so that a stranger's guesses do not lock the owner out.
const FAILURES_PER_ADDRESS = 10;
const FAILURES_PER_ACCOUNT = 50;

export async function createUser(
  db: Db,
  { email, password }: Credentials,
  role: Role,
): Promise<typeof users.$inferSelect> {
  const [user] = await db
    .insert(users)
    .values({ email, role, passwordHash: await hash(password) })
    .returning()
    .catch(onViolation('users_email', 'email_taken', 'email'));
  return user!;
}

/** If the agreement is not recorded after all, she is asked for it again. */
export async function signUp({ db, settings }: Services, { agreed, ...credentials }: OwnerSignUp): Promise<SignedIn> {
  const user = await createUser(db, credentials, 'owner');
  if (agreed) await recordAgreement(db, user.id, settings.POLICY_VERSION);
  return startSession(db, user);
}

/** The names under which failed sign-ins are counted: from one address, and from anywhere. */
export function signInKeys(email: string, address: string): [string, string] {
  return [`sign-in ${email} ${address}`, `sign-in ${email}`];
}

export async function signIn(db: Db, { email, password }: Credentials, address: string): Promise<SignedIn> {
  const [addressKey, accountKey] = signInKeys(email, address);
  await countAttempt(db, addressKey, FAILURES_PER_ADDRESS);
  await countAttempt(db, accountKey, FAILURES_PER_ACCOUNT);
  const [user] = await db.select().from(users).where(eq(users.email, email));
  // An unknown e-mail costs a hash too, so that the time taken does not give it away.
  const matches = user ? await verify(user.passwordHash, password) : await hash(password).then(() => false);
  if (!user || !matches || user.disabledAt) throw new Refusal('wrong_credentials');
  await clearAttempts(db, addressKey, accountKey);
  return startSession(db, user);
}

export async function readMe({ db, settings }: Services, userId: string): Promise<Me> {
  const [me] = await db
    .select({
      user: { id: users.id, authId: users.id, role: users.role, email: users.email, createdAt: users.createdAt },
      shop: shops,
    })
    .from(users)
    .leftJoin(shops, eq(shops.ownerId, users.id))
    .where(eq(users.id, userId));
  const { user, shop } = found(me);
  const agreement = await readAgreement(db, userId, settings.POLICY_VERSION);
  const needsAgreement = user.role === 'owner' && agreement?.version !== settings.POLICY_VERSION;
  return { user, shop, agreement, needsAgreement };
}
