import { Refusal } from '@flower/domain/problems';
import { and, eq, inArray, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { NOW } from '../../db/columns';
import { perDatabase } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { pdfForTotal } from './handouts';
import { neverWentOut } from './standing';

// Keeps each open invoice equal to the sum of its receipts.

/** A receipt that needs an invoice and is on none. */
export const awaitsInvoice = sql`${receipts.status} = 'entered' and ${receipts.evidence} = 'none'`;

/** Picks the one invoice that a month's purchases of a shop, wholesaler and tax type go on. */
export function isInvoiceOf(bought: Record<'shopId' | 'wholesalerId' | 'taxType', Column>, month: SQL | string): SQL {
  return sql`${bought.shopId} = ${invoices.shopId} and ${bought.wholesalerId} = ${invoices.wholesalerId}
    and ${bought.taxType} = ${invoices.taxType} and ${month} = ${invoices.yearMonth}`;
}

/** Pairs a waiting receipt with the invoice that it may go on. */
export const belongsOnInvoice = sql`${awaitsInvoice}
  and ${isInvoiceOf(receipts, sql`to_char(${receipts.purchaseDate}::timestamp, 'YYYY-MM')`)}`;

export function fromSources(includeScanProxy: boolean | undefined): SQL | undefined {
  return includeScanProxy ? undefined : eq(receipts.source, 'camera');
}

export async function checkInvoiceOpen(tx: Tx, invoiceId: string): Promise<void> {
  const open = await tx.$count(invoices, and(eq(invoices.id, invoiceId), isNull(invoices.closedAt)));
  if (!open) throw new Refusal('receipt_on_closed_invoice');
}

/**
 * Sums the open invoices among these again, and removes any left empty that never went to the wholesaler.
 * A PDF that was attached for another total is set aside until that total is issued or comes back.
 */
export async function resumInvoices(tx: Tx, invoiceIds: string[]): Promise<void> {
  if (invoiceIds.length === 0) return;
  const sums = sql`(
    select i.id, r.* from ${invoices} i, lateral (
      select count(*) as receipts, coalesce(sum(supply_amount), 0) as supply, coalesce(sum(vat_amount), 0) as vat
      from ${receipts} where invoice_id = i.id) r
    where i.id = any(${sql.param(invoiceIds)}::uuid[]) and i.closed_at is null) sums`;
  const isSpent = sql<boolean>`(sums.receipts = 0 and ${neverWentOut})`;
  const summed = await tx
    .update(invoices)
    .set({
      supplyAmount: sql`sums.supply`,
      vatAmount: sql`sums.vat`,
      totalAmount: sql`sums.supply + sums.vat`,
      receiptCount: sql`sums.receipts`,
      pdfKey: sql`case when ${invoices.status} = 'requested' then ${pdfForTotal(sql`sums.supply + sums.vat`)} end`,
    })
    .from(sums)
    .where(eq(invoices.id, sql`sums.id`))
    .returning({ id: invoices.id, isSpent });
  const spent = summed.filter((row) => row.isSpent).map(({ id }) => id);
  if (spent.length > 0) await tx.delete(invoices).where(inArray(invoices.id, spent));
}

/** Puts the waiting receipts among these on their open invoices. Returns those invoices, which then need summing. */
export async function fileReceipts(tx: Tx, which: SQL | undefined): Promise<string[]> {
  const filed = tx.$with('filed').as(
    tx
      .update(receipts)
      .set({ status: 'invoiced', invoiceId: sql`${invoices.id}`, updatedAt: NOW })
      .from(invoices)
      .where(and(which, belongsOnInvoice, isNull(invoices.closedAt)))
      .returning({ invoiceId: receipts.invoiceId }),
  );
  const touched = await tx.with(filed).selectDistinct({ id: filed.invoiceId }).from(filed);
  return touched.flatMap(({ id }) => id ?? []);
}

const untakenForm = perDatabase((db) =>
  db
    .select({ id: invoices.id })
    .from(receipts)
    .innerJoin(
      invoices,
      and(belongsOnInvoice, eq(invoices.status, 'self_issue'), isNull(invoices.closedAt), neverWentOut),
    )
    .where(and(eq(receipts.id, sql.placeholder('receiptId')), fromSources(false)))
    .prepare('untaken_form'),
);

/**
 * After a receipt was entered or corrected. One that this took off an open invoice goes on the open one that now
 * matches, if any. Another joins only a self-issue form that nobody has taken.
 */
export async function refileReceipt(tx: Tx, receiptId: string, formerInvoiceId: string | null): Promise<void> {
  if (!formerInvoiceId && (await untakenForm(tx).execute({ receiptId })).length === 0) return;
  const joined = await fileReceipts(tx, eq(receipts.id, receiptId));
  await resumInvoices(tx, formerInvoiceId ? [formerInvoiceId, ...joined] : joined);
}
