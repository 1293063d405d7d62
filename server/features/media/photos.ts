import { Refusal } from '@flower/domain/problems';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../../core/actors';
import { photoKeys, photoUrlOf } from '../../core/photos';
import { sha256 } from '../../core/secrets';
import type { Services } from '../../core/services';
import { placeholders } from '../../db/columns';
import { perDatabase } from '../../db/database';
import { onViolation } from '../../db/results';
import { photos } from '../../db/schema/media';
import { preparePhoto } from './images';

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
export async function storePhoto(services: Services, ownerId: string, bytes: Buffer): Promise<string> {
  const { db, store } = services;
  const url = photoUrlOf(randomUUID());
  const keys = photoKeys(url);
  const record = (): Promise<unknown> =>
    insertPhoto(db)
      .execute({ url, ownerId, sha256: sha256(bytes) })
      .catch(onViolation('photos_owner_id_users_id_fk', 'unauthorized'));
  const { photo, thumbnail } = await preparePhoto(services, ownerId, bytes, record);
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
