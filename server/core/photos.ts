import { Refusal } from '@flower/domain/problems';
import { and, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { sha256 } from './secrets';
import type { Caller } from './sessions';
import { placeholders } from '../db/columns';
import { perDatabase, type Db } from '../db/database';
import { onViolation } from '../db/results';
import { messages } from '../db/schema/chat';
import { photos } from '../db/schema/media';
import { receipts } from '../db/schema/receipts';
import { shops } from '../db/schema/shops';
import type { Services } from './services';
import { discardFiles } from './discard';
import { preparePhoto } from '../features/media/images';

const URL_PREFIX = '/media/';
export const photoUrlOf = (id: string): string => URL_PREFIX + id;

/** The store's keys for a photo and its thumbnail. */
export function photoKeys(url: string): { photo: string; thumbnail: string } {
  const id = url.slice(URL_PREFIX.length);
  const stem = `photos/${id.slice(0, 2)}/${id}`;
  return { photo: `${stem}.jpg`, thumbnail: `${stem}.thumb.jpg` };
}

const ownerQuery = perDatabase((db) =>
  db
    .select({ ownerId: photos.ownerId })
    .from(photos)
    .where(eq(photos.url, sql.placeholder('url')))
    .prepare('photo_owner'),
);

const insertPhoto = perDatabase((db) =>
  db
    .insert(photos)
    .values(placeholders('url', 'ownerId', 'sha256'))
    .prepare('add_photo'),
);

/** The record comes first, so a crash can leave only an unused record, which the clean-up finds with its files. */
export async function storePhoto({ db, store }: Services, ownerId: string, bytes: Buffer): Promise<string> {
  const url = photoUrlOf(randomUUID());
  const keys = photoKeys(url);
  const { photo, thumbnail } = await preparePhoto(bytes, () =>
    insertPhoto(db)
      .execute({ url, ownerId, sha256: sha256(bytes) })
      .catch(onViolation('photos_owner_id_users_id_fk', 'unauthorized')),
  );
  const writes = [store.put(keys.photo, photo), thumbnail.then((small) => store.put(keys.thumbnail, small))];
  const [proof] = await Promise.allSettled([thumbnail, ...writes]);
  if (proof.status === 'rejected') {
    await store.delete(keys.photo);
    await db.delete(photos).where(eq(photos.url, url));
    throw proof.reason;
  }
  // The account may have been deleted meanwhile, and its files removed before these were there.
  if ((await ownerQuery(db).execute({ url })).length === 0) {
    await Promise.all(Object.values(keys).map((key) => store.delete(key)));
    throw new Refusal('unauthorized');
  }
  await Promise.all(writes);
  return url;
}

export async function readPhoto(
  { db, store }: Services,
  caller: Caller,
  url: string,
  size: 'photo' | 'thumbnail',
): Promise<Buffer> {
  const [row] = await ownerQuery(db).execute({ url });
  if (!row || (caller.role !== 'operator' && row.ownerId !== caller.userId)) throw new Refusal('not_found');
  return store.get(photoKeys(url)[size]);
}

const handOver = perDatabase((tx) => {
  const { url, userId, shopOwnerId } = placeholders('url', 'userId', 'shopOwnerId');
  return tx
    .update(photos)
    .set({ ownerId: sql`${shopOwnerId}` })
    .where(and(eq(photos.url, url), inArray(photos.ownerId, [userId, shopOwnerId])))
    .returning({ url: photos.url })
    .prepare('attach_photo');
});

/** Checks that the caller may put this photo on a record of that owner's shop, and makes it that shop's. */
export async function attachPhoto(
  tx: Db,
  caller: Caller,
  url: string,
  shopOwnerId: string,
  field = 'photoUrl',
): Promise<void> {
  const attached = await handOver(tx).execute({ url, userId: caller.userId, shopOwnerId });
  if (attached.length === 0) throw new Refusal('photo_missing', { field });
}

/** Removes those of the matching photos that no record uses. Wake `removeDiscardedFiles` after the commit. */
export async function dropUnusedPhotos(tx: Db, which: SQL): Promise<void> {
  const unused = [receipts.photoUrl, shops.certPhotoUrl, messages.attachmentUrl].map((column) =>
    notExists(sql`(select from ${column.table} where ${column} = ${photos.url})`),
  );
  const dropped = await tx
    .delete(photos)
    .where(and(which, ...unused))
    .returning({ url: photos.url });
  await discardFiles(
    tx,
    dropped.flatMap(({ url }) => Object.values(photoKeys(url))),
  );
}

export function releasePhoto(tx: Db, url: string): Promise<void> {
  return dropUnusedPhotos(tx, eq(photos.url, url));
}
