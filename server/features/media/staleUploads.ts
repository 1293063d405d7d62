import { and, asc, inArray, lt, sql } from 'drizzle-orm';
import { SYSTEM } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import type { Job } from '../../core/jobs';
import { dropUnusedPhotos } from '../../core/photos';
import { fromNow } from '../../db/columns';
import { photos, uploadSweep } from '../../db/schema/media';

const GRACE_MS = 7 * 86_400_000;
const PHOTOS_AT_ONCE = 100;

/**
 * Checks the next photos that have turned a week old, and says whether more may be left. Each is checked once: a
 * photo that is in use then is dropped by whatever later lets go of it.
 */
async function sweepNext(tx: Tx): Promise<boolean> {
  await tx.execute(sql`lock table ${uploadSweep} in exclusive mode`);
  const [swept] = await tx.select().from(uploadSweep);
  const unchecked = swept && sql`(${photos.createdAt}, ${photos.url}) > (${swept.createdAt}, ${swept.url})`;
  // The lock waits for a receipt that is taking one of these right now, so that the next statement sees it.
  const aged = await tx
    .select({ createdAt: photos.createdAt, url: photos.url })
    .from(photos)
    .where(and(lt(photos.createdAt, fromNow(-GRACE_MS)), unchecked))
    .orderBy(asc(photos.createdAt), asc(photos.url))
    .limit(PHOTOS_AT_ONCE)
    .for('update');
  const last = aged.at(-1);
  if (!last) return false;
  const urls = aged.map(({ url }) => url);
  await dropUnusedPhotos(tx, inArray(photos.url, urls));
  await tx.insert(uploadSweep).values(last).onConflictDoUpdate({ target: uploadSweep.only, set: last });
  return aged.length === PHOTOS_AT_ONCE;
}

export const dropStaleUploads: Job = {
  name: 'drop stale uploads',
  everyMs: 3_600_000,
  run: async (services, stopping) => {
    while (!stopping.aborted && (await change(services, SYSTEM, [], sweepNext))) await services.giveWay();
  },
};
