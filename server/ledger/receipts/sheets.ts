import { eq } from 'drizzle-orm';
import { lockedShop, type Tx } from '../../core/change';
import { attachPhoto } from '../../core/photos';
import { receiptSheets } from '../../db/schema/receipts';

/** Checks that whoever acts may use these uploads, and makes them the shop's. */
export async function attachSheets(tx: Tx, shopId: string, sheets: string[]): Promise<void> {
  const { ownerId } = lockedShop(tx, shopId);
  for (const [index, url] of sheets.entries()) {
    await attachPhoto(tx, url, ownerId, index === 0 ? 'photoUrl' : `pageUrls.${index - 1}`);
  }
}

/** Stores all but the first of `sheets`, which the receipt's own row holds. */
export async function addLaterSheets(tx: Tx, receiptId: string, sheets: string[]): Promise<void> {
  const rows = sheets.map((photoUrl, position) => ({ receiptId, position, photoUrl })).slice(1);
  if (rows.length > 0) await tx.insert(receiptSheets).values(rows);
}

export async function replaceLaterSheets(tx: Tx, receiptId: string, sheets: string[]): Promise<void> {
  await tx.delete(receiptSheets).where(eq(receiptSheets.receiptId, receiptId));
  await addLaterSheets(tx, receiptId, sheets);
}
