import type { Role, SignedIn } from '@flower/domain/accounts';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { fromNow, NOW } from '../db/columns';
import { perDatabase, type Db } from '../db/database';
import { sessions, users } from '../db/schema/accounts';
import { shops } from '../db/schema/shops';
import type { Caller } from './actors';
import type { Job } from './jobs';
import { newSecret, sha256 } from './secrets';

const DAY_MS = 86_400_000;
/** A token expires after this long without use. */
const IDLE_LIFE_MS = 30 * DAY_MS;

export function bearerToken(header: string | undefined): string | undefined {
  return /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];
}

export async function startSession(db: Db, user: { id: string; role: Role }): Promise<SignedIn> {
  const token = newSecret();
  await db.insert(sessions).values({ tokenHash: sha256(token), userId: user.id, expiresAt: fromNow(IDLE_LIFE_MS) });
  return { token, role: user.role };
}

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

const callerQuery = perDatabase((db) =>
  db
    .select({
      userId: users.id,
      email: users.email,
      role: users.role,
      shopId: shops.id,
      shopStatus: shops.status,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(shops, eq(shops.ownerId, users.id))
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, NOW), isNull(users.disabledAt)),
    )
    .prepare('caller'),
);

export async function findCaller(db: Db, token: string | undefined): Promise<Caller | undefined> {
  if (!token) return undefined;
  const tokenHash = sha256(token);
  const [row] = await callerQuery(db).execute({ tokenHash });
  if (!row) return undefined;
  const { expiresAt, ...caller } = row;
  if (Date.parse(expiresAt) < Date.now() + IDLE_LIFE_MS - DAY_MS) {
    await db
      .update(sessions)
      .set({ expiresAt: fromNow(IDLE_LIFE_MS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { ...caller, tokenHash };
}

export const forgetExpiredSessions: Job = {
  name: 'forget expired sessions',
  everyMs: 3_600_000,
  run: async ({ db }) => void (await db.delete(sessions).where(lt(sessions.expiresAt, NOW))),
};
