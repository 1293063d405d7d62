import { inArray, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { isHeld } from '../db/holds';
import { discardedFiles } from '../db/schema/media';
import type { Job } from './jobs';

const BATCH = 50;

/** Marks files for removal if, and only if, the transaction commits. Wake `removeDiscardedFiles` afterwards. */
export async function discardFiles(tx: Db, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await tx.execute(sql`insert into ${discardedFiles} select unnest(${sql.param(keys)}::text[]) on conflict do nothing`);
}

export const removeDiscardedFiles: Job = {
  name: 'remove discarded files',
  everyMs: 60_000,
  run: async ({ db, store }, stopping) => {
    while (!stopping.aborted) {
      const keys = (await db.select().from(discardedFiles).limit(BATCH)).map(({ key }) => key);
      // In this order: a backup that starts after the check no longer sees these files' records.
      if (keys.length === 0 || (await isHeld(db, 'fileRemoval'))) return;
      await Promise.all(keys.map((key) => store.delete(key)));
      await db.delete(discardedFiles).where(inArray(discardedFiles.key, keys));
    }
  },
};
