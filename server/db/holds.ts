import { sql } from 'drizzle-orm';
import { rawRows, type Db } from './database';

/** What a backup asks the servers to put off. Each is an advisory lock, so it ends with the session that took it. */
const HOLD_LOCKS = { fileRemoval: 101, checkpoints: 102 };
export type Hold = keyof typeof HOLD_LOCKS;

/** `session` must be a single connection. Resolves to the function that ends the hold. */
export async function takeHold(session: Db, hold: Hold): Promise<() => Promise<unknown>> {
  await session.execute(sql`select pg_advisory_lock_shared(${HOLD_LOCKS[hold]})`);
  return () => session.execute(sql`select pg_advisory_unlock_shared(${HOLD_LOCKS[hold]})`);
}

export async function isHeld(db: Db, hold: Hold): Promise<boolean> {
  const locks = await rawRows(
    db,
    sql`select from pg_locks
        where locktype = 'advisory' and classid = 0 and objid = ${HOLD_LOCKS[hold]} and objsubid = 1
          and database = (select oid from pg_database where datname = current_database())`,
  );
  return locks.length > 0;
}
