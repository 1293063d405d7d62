import { emailSchema } from '@flower/domain/text';
import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Db } from '../db/database';
import { sessions, users } from '../db/schema/accounts';
import { StartError } from '../settings';

/** Gives an account a random password, and signs it out everywhere. */
export async function issueNewPassword(db: Db, typedEmail: string): Promise<string> {
  const email = emailSchema.safeParse(typedEmail).data ?? '';
  const password = randomBytes(9).toString('hex');
  const passwordHash = await hash(password);
  await db.transaction(async (tx) => {
    const [user] = await tx.update(users).set({ passwordHash }).where(eq(users.email, email)).returning();
    if (!user) throw new StartError(`No account has the e-mail address ${typedEmail}.`);
    if (user.disabledAt) throw new StartError(`${email} is disabled. Another operator must enable it first.`);
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
  });
  return password;
}
