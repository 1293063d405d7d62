import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { invoiceEvents, invoiceRevisions, invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { revisionOf } from './content';
import { dropHandouts } from './handouts';

/**
 * For account deletion, before the shop's row goes. Its receipts go. Closed invoices stay, with their history and
 * PDFs, and belong to no shop. An open revision falls back to the last closed one; an invoice never closed is removed.
 */
export async function orphanInvoices(tx: Tx, shopId: string): Promise<void> {
  const ofShop = eq(invoices.shopId, shopId);
  const open = and(ofShop, isNull(invoices.closedAt));
  const shopsInvoices = tx.select({ id: invoices.id }).from(invoices).where(ofShop);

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
  await tx.execute(
    sql`delete from ${invoiceEvents} using ${invoices} where ${and(
      ofShop,
      eq(invoiceEvents.invoiceId, invoices.id),
      gt(invoiceEvents.revision, invoices.revision),
    )}`,
  );

  await tx.update(invoices).set({ shopId: null }).where(ofShop);
  await tx.delete(receipts).where(eq(receipts.shopId, shopId));
}
