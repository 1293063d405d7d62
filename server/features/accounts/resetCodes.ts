import { RESET_CODE_DIGITS, RESET_CODE_MINUTES } from '@flower/domain/accounts';
import { LANGUAGES, Refusal, type Language } from '@flower/domain/problems';
import { and, eq, gt, lt } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { SYSTEM } from '../../core/actors';
import { change } from '../../core/change';
import { newSecret, sha256 } from '../../core/secrets';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import { countAttempt } from '../../core/throttle';
import { fromNow, NOW } from '../../db/columns';
import { resetCodes, users } from '../../db/schema/accounts';
import { resetLetter } from '../../templates/resetLetter';
import { defineLetter } from '../mail/letters';
import { enabledWith } from './passwords';

const CODES_PER_ACCOUNT = 5;
const LIFE_MS = RESET_CODE_MINUTES * 60_000;

/** Each try draws a new code, so that none is ever stored but as its hash. */
export const sendResetCodes = defineLetter({
  name: 'e-mail a reset code',
  payload: z.object({ userId: z.string().nullable(), language: z.enum(LANGUAGES) }),
  // In a row, so that the latest letter holds the code that counts.
  lanes: 1,
  compose: async ({ db }, { userId, language }, senderDomain) => {
    const [user] = userId ? await db.select({ email: users.email }).from(users).where(eq(users.id, userId)) : [];
    if (!user) return undefined;
    const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
    const [wanted] = await db
      .update(resetCodes)
      .set({ codeHash: sha256(code), expiresAt: fromNow(LIFE_MS) })
      .where(and(eq(resetCodes.emailHash, sha256(user.email)), gt(resetCodes.expiresAt, NOW)))
      .returning();
    // A mailbox would drop a later code that came under an earlier one's Message-ID.
    return wanted && { to: user.email, messageId: `<${randomUUID()}@${senderDomain}>`, ...resetLetter(code, language) };
  },
});

/** Voids her earlier code. It does the same work whether or not the address has an account. */
export async function requestResetCode(services: Services, email: string, language: Language): Promise<void> {
  if (!services.settings.SMTP_URL) throw new Refusal('reset_needs_mail');
  await countAttempt(services.db, `reset code ${email}`, CODES_PER_ACCOUNT);
  await services.db.delete(resetCodes).where(lt(resetCodes.expiresAt, NOW));
  await change(services, SYSTEM, [], async (tx) => {
    const latest = { codeHash: sha256(newSecret()), expiresAt: fromNow(LIFE_MS) };
    await tx
      .insert(resetCodes)
      .values({ emailHash: sha256(email), ...latest })
      .onConflictDoUpdate({ target: resetCodes.emailHash, set: latest });
    const [user] = await tx.select({ id: users.id }).from(users).where(enabledWith(email));
    await enqueue(tx, sendResetCodes, [{ userId: user?.id ?? null, language }]);
  });
}
