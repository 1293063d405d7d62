import { Refusal } from '@flower/domain/problems';
import {
  ownerCanDelete,
  ownerCanEdit,
  ownerCanRetake,
  type ReceiptDetail,
  type ReceiptPatch,
} from '@flower/domain/receipts';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { lockedShop, type Tx } from '../../core/change';
import { attachPhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import { deletedReceipts, receipts } from '../../db/schema/receipts';
import { receiptDeleted } from '../events';
import { applyChange, withReceipt, type ReceiptChange } from './change';
import { endBrokenSplit } from './halves';
import { wholesalerFields } from './register';

/** Gives a rejected receipt a new photo, which puts it back in the queue. */
async function replacePhoto(
  tx: Tx,
  receipt: ReceiptDetail,
  fields: ReceiptChange['fields'] & { photoUrl: string },
): Promise<ReceiptDetail> {
  // It is sent again because its reply was lost.
  if (fields.photoUrl === receipt.photoUrl) return receipt;
  if (!ownerCanRetake(receipt)) throw new Refusal('receipt_not_rejected');
  await attachPhoto(tx, fields.photoUrl, lockedShop(tx, receipt.shopId).ownerId);
  await endBrokenSplit(tx, receipt);
  return applyChange(tx, receipt, {
    action: 'retaken',
    fields: { ...fields, status: 'uploaded', rejectReason: null, duplicate: false, queuedAt: NOW },
  });
}

/** An owner's edit of the date or wholesaler, or her retake of a rejected photo. */
export function amendReceipt(
  services: Services,
  caller: Caller,
  id: string,
  patch: ReceiptPatch,
): Promise<ReceiptDetail> {
  const { photoUrl, purchaseDate, wholesalerId } = patch;
  return withReceipt(services, caller, id, async (tx, receipt) => {
    const fields = { purchaseDate, ...(wholesalerId !== undefined && (await wholesalerFields(tx, wholesalerId))) };
    if (!photoUrl) {
      if (!ownerCanEdit(receipt)) throw new Refusal('receipt_not_editable');
      return applyChange(tx, receipt, { action: 'edited', fields });
    }
    return replacePhoto(tx, receipt, { ...fields, photoUrl });
  });
}

/** The team's new scan of mailed-in paper. */
export function rescanReceipt(
  services: Services,
  caller: Caller,
  id: string,
  photoUrl: string,
): Promise<ReceiptDetail> {
  return withReceipt(services, caller, id, async (tx, receipt) => {
    if (receipt.source !== 'scan_proxy') throw new Refusal('not_found');
    return replacePhoto(tx, receipt, { photoUrl });
  });
}

export async function deleteReceipt(services: Services, caller: Caller, id: string): Promise<void> {
  await withReceipt(services, caller, id, async (tx, receipt) => {
    if (!ownerCanDelete(receipt)) throw new Refusal('receipt_invoiced');
    await tx.delete(receipts).where(eq(receipts.id, id));
    await tx.insert(deletedReceipts).values({ id, shopId: receipt.shopId });
    await tx.emit(receiptDeleted, receipt);
  });
}
