import { emailSchema } from '@flower/domain/text';
import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { storePassword } from '../features/accounts/passwords';
import { StartError } from '../settings';

/** Gives an account a random password, and signs it out everywhere. */
export async function issueNewPassword(db: Db, typedEmail: string): Promise<string> {
  const email = emailSchema.safeParse(typedEmail).data ?? '';
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user) throw new StartError(`No account has the e-mail address ${typedEmail}.`);
  if (user.disabledAt) throw new StartError(`${email} is disabled. Another operator must enable it first.`);
  const password = randomBytes(9).toString('hex');
  await storePassword(db, user, password);
  return password;
}
