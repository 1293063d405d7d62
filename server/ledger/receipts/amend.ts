import { Refusal } from '@flower/domain/problems';
import {
  ownerCanDelete,
  ownerCanEdit,
  ownerCanRetake,
  type ReceiptDetail,
  type ReceiptPatch,
} from '@flower/domain/receipts';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../core/sessions';
import { NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { lockShop } from '../../db/locks';
import { deletedReceipts, receipts } from '../../db/schema/receipts';
import { attachPhoto, releasePhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import { removeDiscardedFiles } from '../../core/discard';
import { applyChange, withReceipt, type ReceiptChange } from './change';
import { endBrokenSplit } from './halves';
import { wholesalerFields } from './register';

/** Gives a rejected receipt a new photo, which puts it back in the queue. */
async function replacePhoto(
  tx: Db,
  caller: Caller,
  receipt: ReceiptDetail,
  shopOwnerId: string,
  fields: ReceiptChange['fields'] & { photoUrl: string },
): Promise<ReceiptDetail> {
  // It is sent again because its reply was lost.
  if (fields.photoUrl === receipt.photoUrl) return receipt;
  if (!ownerCanRetake(receipt)) throw new Refusal('receipt_not_rejected');
  await attachPhoto(tx, caller, fields.photoUrl, shopOwnerId);
  await endBrokenSplit(tx, receipt);
  const retaken = await applyChange(tx, caller, receipt, {
    action: 'retaken',
    fields: { ...fields, status: 'uploaded', rejectReason: null, duplicate: false, queuedAt: NOW },
  });
  await releasePhoto(tx, receipt.photoUrl);
  return retaken;
}

/** An owner's edit of the date or wholesaler, or her retake of a rejected photo. */
export async function amendReceipt(
  services: Services,
  caller: Caller,
  id: string,
  patch: ReceiptPatch,
): Promise<ReceiptDetail> {
  const { photoUrl, purchaseDate, wholesalerId } = patch;
  const amended = await withReceipt(services, caller, id, async (tx, receipt) => {
    const fields = { purchaseDate, ...(wholesalerId !== undefined && (await wholesalerFields(tx, wholesalerId))) };
    if (!photoUrl) {
      if (!ownerCanEdit(receipt)) throw new Refusal('receipt_not_editable');
      return applyChange(tx, caller, receipt, { action: 'edited', fields });
    }
    return replacePhoto(tx, caller, receipt, caller.userId, { ...fields, photoUrl });
  });
  if (photoUrl) void services.jobs.wake(removeDiscardedFiles);
  return amended;
}

/** The team's new scan of mailed-in paper. */
export async function rescanReceipt(
  services: Services,
  caller: Caller,
  id: string,
  photoUrl: string,
): Promise<ReceiptDetail> {
  const rescanned = await withReceipt(services, caller, id, async (tx, receipt) => {
    if (receipt.source !== 'scan_proxy') throw new Refusal('not_found');
    return replacePhoto(tx, caller, receipt, (await lockShop(tx, receipt.shopId)).ownerId, { photoUrl });
  });
  void services.jobs.wake(removeDiscardedFiles);
  return rescanned;
}

export async function deleteReceipt(services: Services, caller: Caller, id: string): Promise<void> {
  await withReceipt(services, caller, id, async (tx, receipt) => {
    if (!ownerCanDelete(receipt)) throw new Refusal('receipt_invoiced');
    await tx.delete(receipts).where(eq(receipts.id, id));
    await tx.insert(deletedReceipts).values({ id, shopId: receipt.shopId });
    await releasePhoto(tx, receipt.photoUrl);
  });
  void services.jobs.wake(removeDiscardedFiles);
}
