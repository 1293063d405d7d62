import { and, eq, gt, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { invoiceEvents, invoiceRevisions, invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { invoiceAsks } from '../../db/schema/requests';
import { closeConfirmed } from './close';
import { revisionOf } from './content';
import { dropHandouts } from './handouts';
import { selectInvoices } from './read';

/**
 * For account deletion, before the shop's row goes. Its receipts go. Closed invoices stay, with their history and
 * PDFs, and belong to no shop. An open revision falls back to the last closed one; an invoice never closed is removed.
 * One that the wholesaler has confirmed is closed first, since it was issued.
 */
export async function orphanInvoices(tx: Tx, shopId: string): Promise<void> {
  const ofShop = eq(invoices.shopId, shopId);
  const open = and(ofShop, isNull(invoices.closedAt));
  const shopsInvoices = tx.select({ id: invoices.id }).from(invoices).where(ofShop);

  await closeConfirmed(tx, await selectInvoices(tx, and(open, isNotNull(invoices.word))));
  await tx
    .update(receipts)
    .set({ status: 'entered', invoiceId: null })
    .where(and(eq(receipts.shopId, shopId), isNotNull(receipts.invoiceId)));
  await tx.update(invoices).set({ pdfKey: null }).where(open);
  await dropHandouts(tx, shopsInvoices);
  await tx.delete(invoices).where(and(open, eq(invoices.revision, 1)));

  await tx
    .update(invoices)
    .set(revisionOf(invoiceRevisions))
    .from(invoiceRevisions)
    .where(
      and(
        open,
        eq(invoiceRevisions.invoiceId, invoices.id),
        eq(invoiceRevisions.revision, sql`${invoices.revision} - 1`),
      ),
    );
  await tx.execute(
    sql`delete from ${invoiceRevisions} using ${invoices} where ${and(
      ofShop,
      eq(invoiceRevisions.invoiceId, invoices.id),
      eq(invoiceRevisions.revision, invoices.revision),
    )}`,
  );
  for (const table of [invoiceEvents, invoiceAsks]) {
    const ofDroppedRevision = and(ofShop, eq(table.invoiceId, invoices.id), gt(table.revision, invoices.revision));
    await tx.execute(sql`delete from ${table} using ${invoices} where ${ofDroppedRevision}`);
  }

  await tx
    .update(invoiceEvents)
    .set({ before: null })
    .where(and(inArray(invoiceEvents.invoiceId, shopsInvoices), isNotNull(invoiceEvents.before)));
  await tx
    .update(invoiceRevisions)
    .set({ stampedPhotoUrl: null })
    .where(inArray(invoiceRevisions.invoiceId, shopsInvoices));
  await tx.update(invoices).set({ shopId: null, stampedPhotoUrl: null }).where(ofShop);
  await tx.delete(receipts).where(eq(receipts.shopId, shopId));
}
