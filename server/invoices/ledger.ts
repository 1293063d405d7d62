import { Refusal } from '@flower/domain/problems';
import { and, eq, inArray, isNull, notExists, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { invoices } from '../db/schema/invoices';
import { receipts } from '../db/schema/receipts';

// Keeps each open invoice equal to the sum of its receipts. Callers hold the shop's lock.

export async function checkInvoiceOpen(tx: Db, invoiceId: string): Promise<void> {
  const open = await tx.$count(invoices, and(eq(invoices.id, invoiceId), isNull(invoices.closedAt)));
  if (!open) throw new Refusal('receipt_on_closed_invoice');
}

/** Sums the open invoices among these again, and removes any left empty that was never closed. */
export async function resumInvoices(tx: Db, which: SQL): Promise<void> {
  const open = and(which, isNull(invoices.closedAt));
  const itsReceipts = sql`from ${receipts} where ${receipts.invoiceId} = ${invoices.id}`;
  const total = (column: Column): SQL => sql`(select coalesce(sum(${column}), 0) ${itsReceipts})`;
  await tx.delete(invoices).where(and(open, eq(invoices.revision, 1), notExists(sql`(select ${itsReceipts})`)));
  await tx
    .update(invoices)
    .set({
      supplyAmount: total(receipts.supplyAmount),
      vatAmount: total(receipts.vatAmount),
      totalAmount: total(receipts.totalAmount),
    })
    .where(open);
}

/** After a correction took a receipt off an open invoice: puts it on the open invoice that now matches, if any. */
export async function refileReceipt(tx: Db, receiptId: string, formerInvoiceId: string): Promise<void> {
  const joined = await tx
    .update(receipts)
    .set({ status: 'invoiced', invoiceId: sql`${invoices.id}` })
    .from(invoices)
    .where(
      and(
        eq(receipts.id, receiptId),
        eq(receipts.status, 'entered'),
        eq(receipts.evidence, 'none'),
        isNull(invoices.closedAt),
        eq(invoices.shopId, receipts.shopId),
        eq(invoices.wholesalerId, receipts.wholesalerId),
        eq(invoices.taxType, receipts.taxType),
        eq(invoices.yearMonth, sql`to_char(${receipts.purchaseDate}, 'YYYY-MM')`),
      ),
    )
    .returning({ invoiceId: invoices.id });
  await resumInvoices(tx, inArray(invoices.id, [formerInvoiceId, ...joined.map(({ invoiceId }) => invoiceId)]));
}
