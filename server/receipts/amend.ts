import { Refusal } from '@flower/domain/problems';
import {
  ownerCanDelete,
  ownerCanEdit,
  ownerCanRetake,
  type ReceiptDetail,
  type ReceiptPatch,
} from '@flower/domain/receipts';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/sessions';
import { NOW } from '../db/columns';
import { deletedReceipts, receipts } from '../db/schema/receipts';
import { attachPhoto, releasePhoto } from '../media/photos';
import type { Services } from '../services';
import { removeDiscardedFiles } from '../storage/discard';
import { applyChange, withReceipt } from './change';
import { endBrokenSplit } from './halves';
import { stallFields } from './register';

/** An owner's edit of the date or stall, or her retake of a rejected photo. */
export async function amendReceipt(
  services: Services,
  caller: Caller,
  id: string,
  patch: ReceiptPatch,
): Promise<ReceiptDetail> {
  const { photoUrl, purchaseDate, wholesalerId } = patch;
  const amended = await withReceipt(services, caller, id, async (tx, receipt) => {
    const fields = { purchaseDate, ...(wholesalerId !== undefined && (await stallFields(tx, wholesalerId))) };
    if (!photoUrl) {
      if (!ownerCanEdit(receipt)) throw new Refusal('receipt_not_editable');
      return applyChange(tx, caller, receipt, { action: 'edited', fields });
    }
    // A retake that is sent again because its reply was lost.
    if (photoUrl === receipt.photoUrl) return receipt;
    if (!ownerCanRetake(receipt)) throw new Refusal('receipt_not_rejected');
    await attachPhoto(tx, caller, photoUrl, caller.userId);
    await endBrokenSplit(tx, receipt);
    const retaken = await applyChange(tx, caller, receipt, {
      action: 'retaken',
      fields: { ...fields, photoUrl, status: 'uploaded', rejectReason: null, duplicate: false, queuedAt: NOW },
    });
    await releasePhoto(tx, receipt.photoUrl);
    return retaken;
  });
  if (photoUrl) void services.jobs.wake(removeDiscardedFiles);
  return amended;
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
