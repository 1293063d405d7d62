import { Refusal } from '@flower/domain/problems';
import { inArray, lt, sql } from 'drizzle-orm';
import { fromNow, NOW } from '../db/columns';
import type { Db } from '../db/database';
import { throttles } from '../db/schema/accounts';
import type { Job } from './jobs';
import { sha256 } from './secrets';

const WINDOW_MS = 15 * 60_000;

/** Counts an attempt before it is made, so that parallel ones cannot slip under the limit. */
export async function countAttempt(db: Db, key: string, limit: number): Promise<void> {
  const lapsed = lt(throttles.resetsAt, NOW);
  const [row] = await db
    .insert(throttles)
    .values({ key: sha256(key), attempts: 1, resetsAt: fromNow(WINDOW_MS) })
    .onConflictDoUpdate({
      target: throttles.key,
      set: {
        attempts: sql`case when ${lapsed} then 1 else ${throttles.attempts} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${throttles.resetsAt} end`,
      },
    })
    .returning({ attempts: throttles.attempts });
  if (row!.attempts > limit) throw new Refusal('too_often');
}

export async function clearAttempts(db: Db, ...keys: string[]): Promise<void> {
  await db.delete(throttles).where(inArray(throttles.key, keys.map(sha256)));
}

export const forgetOldAttempts: Job = {
  name: 'forget old attempts',
  everyMs: 3_600_000,
  run: async ({ db }) => void (await db.delete(throttles).where(lt(throttles.resetsAt, NOW))),
};
