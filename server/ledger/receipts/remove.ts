import { Refusal } from '@flower/domain/problems';
import { isCounted, ownerCanDelete, type DeletionScope, type ReceiptDetail } from '@flower/domain/receipts';
import { eq, inArray } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { deletedReceipts, receipts } from '../../db/schema/receipts';
import { receiptDeleted } from '../events';
import { checkInvoiceOpen, refileReceipt } from '../invoices/filing';
import { withReceipt } from './change';
import { promoteCopy } from './copies';
import { paperIds, readPaper, readReceipt } from './read';
import { dropSpentRechecks } from './rechecks';

/** The one way that a receipt goes. No duplicate may still name it. */
export async function removeReceipt(tx: Tx, receipt: ReceiptDetail): Promise<void> {
  const { id, shopId, invoiceId } = receipt;
  if (invoiceId) await checkInvoiceOpen(tx, invoiceId);
  await tx.delete(receipts).where(eq(receipts.id, id));
  await tx.insert(deletedReceipts).values({ id, shopId });
  if (invoiceId) await refileReceipt(tx, id, invoiceId);
  if (isCounted(receipt)) await dropSpentRechecks(tx, receipt);
  await tx.emit(receiptDeleted, receipt);
}

async function removeCopies(tx: Tx, originalIds: string[]): Promise<void> {
  const copies = await tx.select({ id: receipts.id }).from(receipts).where(inArray(receipts.duplicateOf, originalIds));
  for (const { id } of copies) await removeReceipt(tx, await readReceipt(tx, tx.actor, id));
}

/** An owner's deletion of a paper, with both its halves. */
export function deleteReceipt(services: Services, caller: Caller, id: string, scope: DeletionScope): Promise<void> {
  return withReceipt(services, caller, id, async (tx, named) => {
    const receipt =
      scope === 'purchase' && named.duplicateOf ? await readReceipt(tx, tx.actor, named.duplicateOf) : named;
    if (!ownerCanDelete(receipt)) throw new Refusal('receipt_invoiced');
    await (scope === 'purchase' ? removeCopies : promoteCopy)(tx, paperIds(receipt));
    for (const half of await readPaper(tx, tx.actor, receipt)) await removeReceipt(tx, half);
  });
}
