import { Refusal } from '@flower/domain/problems';
import { and, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import { placeholders } from '../db/columns';
import { perDatabase } from '../db/database';
import { messages } from '../db/schema/chat';
import { invoiceRevisions, invoices } from '../db/schema/invoices';
import { photos } from '../db/schema/media';
import { receipts, receiptSheets } from '../db/schema/receipts';
import { shops } from '../db/schema/shops';
import { isCaller } from './actors';
import type { Tx } from './change';
import { discardFiles } from './fileRemoval';

const URL_PREFIX = '/media/';
export const photoUrlOf = (id: string): string => URL_PREFIX + id;

/** The store's keys for a photo and its thumbnail. */
export function photoKeys(url: string): { photo: string; thumbnail: string } {
  const id = url.slice(URL_PREFIX.length);
  const stem = `photos/${id.slice(0, 2)}/${id}`;
  return { photo: `${stem}.jpg`, thumbnail: `${stem}.thumb.jpg` };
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

/** Checks that whoever acts may put this photo on a record of that owner's shop, and makes it that shop's. */
export async function attachPhoto(tx: Tx, url: string, shopOwnerId: string, field = 'photoUrl'): Promise<void> {
  const userId = isCaller(tx.actor) ? tx.actor.userId : shopOwnerId;
  const attached = await handOver(tx).execute({ url, userId, shopOwnerId });
  if (attached.length === 0) throw new Refusal('photo_missing', { field });
}

/** Removes those of the matching photos that no record uses. */
export async function dropUnusedPhotos(tx: Tx, which: SQL): Promise<void> {
  const unused = [
    receipts.photoUrl,
    receiptSheets.photoUrl,
    shops.certPhotoUrl,
    messages.attachmentUrl,
    invoices.stampedPhotoUrl,
    invoiceRevisions.stampedPhotoUrl,
  ].map((column) => notExists(sql`(select from ${column.table} where ${column} = ${photos.url})`));
  const dropped = await tx
    .delete(photos)
    .where(and(which, ...unused))
    .returning({ url: photos.url });
  await discardFiles(
    tx,
    dropped.flatMap(({ url }) => Object.values(photoKeys(url))),
  );
}

export function releasePhoto(tx: Tx, url: string): Promise<void> {
  return dropUnusedPhotos(tx, eq(photos.url, url));
}
