import { and, asc, inArray, lt, sql } from 'drizzle-orm';
import { fromNow } from '../../db/columns';
import type { Db } from '../../db/database';
import { photos, uploadSweep } from '../../db/schema/media';
import type { Job } from '../../core/jobs';
import { removeDiscardedFiles } from '../../core/discard';
import { dropUnusedPhotos } from '../../core/photos';

const GRACE_MS = 7 * 86_400_000;
const BATCH = 100;

/**
 * Checks the next photos that have turned a week old, and says whether more may be left. Each is checked once: a
 * photo that is in use then is dropped by whatever later lets go of it.
 */
async function sweepBatch(tx: Db): Promise<boolean> {
  await tx.execute(sql`lock table ${uploadSweep} in exclusive mode`);
  const [swept] = await tx.select().from(uploadSweep);
  const unchecked = swept && sql`(${photos.createdAt}, ${photos.url}) > (${swept.createdAt}, ${swept.url})`;
  // The lock waits for a receipt that is taking one of these right now, so that the next statement sees it.
  const batch = await tx
    .select({ createdAt: photos.createdAt, url: photos.url })
    .from(photos)
    .where(and(lt(photos.createdAt, fromNow(-GRACE_MS)), unchecked))
    .orderBy(asc(photos.createdAt), asc(photos.url))
    .limit(BATCH)
    .for('update');
  const last = batch.at(-1);
  if (!last) return false;
  const urls = batch.map(({ url }) => url);
  await dropUnusedPhotos(tx, inArray(photos.url, urls));
  await tx.insert(uploadSweep).values(last).onConflictDoUpdate({ target: uploadSweep.only, set: last });
  return batch.length === BATCH;
}

export const dropStaleUploads: Job = {
  name: 'drop stale uploads',
  everyMs: 3_600_000,
  run: async ({ db, giveWay, jobs }, stopping) => {
    while (!stopping.aborted && (await db.transaction(sweepBatch))) await giveWay();
    await jobs.wake(removeDiscardedFiles);
  },
};
