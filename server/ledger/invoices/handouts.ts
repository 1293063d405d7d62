import { and, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { discardFiles } from '../../core/fileRemoval';
import { NOW } from '../../db/columns';
import { invoiceHandouts, invoices } from '../../db/schema/invoices';
import { invoicesNoted } from '../events';
import type { InvoiceContent } from './content';

/** Notes that these open invoices' figures, read within this change, go out: the wholesaler may issue them. */
export async function recordHandouts(tx: Tx, contents: InvoiceContent[]): Promise<void> {
  if (contents.length === 0) return;
  await tx
    .insert(invoiceHandouts)
    .values(
      contents.map(({ id, supplyAmount, vatAmount, totalAmount, receipts, supplier, buyer }) => ({
        invoiceId: id,
        supplyAmount,
        vatAmount,
        totalAmount,
        receiptList: receipts,
        supplier,
        buyer,
      })),
    )
    .onConflictDoUpdate({
      target: [invoiceHandouts.invoiceId, invoiceHandouts.totalAmount],
      set: {
        supplyAmount: sql`excluded.supply_amount`,
        vatAmount: sql`excluded.vat_amount`,
        receiptList: sql`excluded.receipt_list`,
        supplier: sql`excluded.supplier`,
        buyer: sql`excluded.buyer`,
        at: NOW,
      },
    });
  await tx.emit(invoicesNoted);
}

/** For a statement on `invoices`: the PDF that was attached while the open invoice had this total. */
export function pdfForTotal(total: SQLWrapper): SQL<string | null> {
  return sql`(select h.pdf_key from ${invoiceHandouts} h where h.invoice_id = ${invoices}.id and h.total_amount = ${total})`;
}

/** Forgets what went out for these invoices, and their PDFs. The one that each shows now stays, as do the spared. */
export async function dropHandouts(tx: Tx, invoiceIds: string[] | SQLWrapper, spared: SQL = sql`false`): Promise<void> {
  const shown = sql`(select i.pdf_key from ${invoices} i where i.id = ${invoiceHandouts}.invoice_id)`;
  const dropped = await tx
    .delete(invoiceHandouts)
    .where(and(inArray(invoiceHandouts.invoiceId, invoiceIds), sql`${spared} is not true`))
    .returning({ key: sql<string | null>`nullif(${invoiceHandouts}.pdf_key, ${shown})` });
  await discardFiles(
    tx,
    dropped.flatMap(({ key }) => key ?? []),
  );
}
