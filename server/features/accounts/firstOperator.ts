import type { Credentials, SignedIn } from '@flower/domain/accounts';
import { Refusal } from '@flower/domain/problems';
import { eq, sql } from 'drizzle-orm';
import { newSecret, sha256 } from '../../core/secrets';
import type { Services } from '../../core/services';
import { startSession } from '../../core/sessions';
import type { Db } from '../../db/database';
import { setupCodes, users } from '../../db/schema/accounts';
import { createUser } from './users';

/** Runs `work` only if there is no operator, and keeps other servers from making one meanwhile. */
function whileNoOperator<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result | undefined> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${setupCodes}`);
    return (await tx.$count(users, eq(users.role, 'operator'))) > 0 ? undefined : work(tx);
  });
}

/** Creates the first operator from the settings, or else returns a code that lets someone do so. */
export function prepareFirstOperator({ db, settings }: Services): Promise<string | undefined> {
  const { OPERATOR_EMAIL: email, OPERATOR_PASSWORD: password } = settings;
  return whileNoOperator(db, async (tx) => {
    if (email && password) return void (await createUser(tx, { email, password }, 'operator'));
    const code = newSecret();
    await tx.insert(setupCodes).values({ codeHash: sha256(code) });
    return code;
  });
}

export async function createFirstOperator(
  db: Db,
  { code, ...credentials }: Credentials & { code: string },
): Promise<SignedIn> {
  const operator = await whileNoOperator(db, async (tx) => {
    if ((await tx.$count(setupCodes, eq(setupCodes.codeHash, sha256(code)))) === 0) return undefined;
    await tx.delete(setupCodes);
    return createUser(tx, credentials, 'operator');
  });
  if (!operator) throw new Refusal('setup_link_spent');
  return startSession(db, operator);
}
