// An open invoice that a wholesaler was asked for outlives its shop, since it may have been issued.
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { NOW } from '../../db/columns';
import { invoiceHandouts, invoices } from '../../db/schema/invoices';
import { invoiceAsks } from '../../db/schema/requests';
import { recordInvoiceEvents } from './change';
import { liveContent } from './content';
import { isIssuedAsItStands } from './standing';

export const wasAskedFor = sql<boolean>`exists (
  select from ${invoiceAsks} a where a.invoice_id = ${invoices}.id and a.revision = ${invoices}.revision)`;

/** Before their shop and receipts go: gives these open invoices their own copy of what was last asked. */
export async function freezeAsAsked(tx: Tx, which: SQL | undefined): Promise<void> {
  const { invoiceId, supplyAmount, vatAmount, totalAmount, receiptList, supplier, buyer, pdfKey } = invoiceHandouts;
  await tx.update(invoices).set(liveContent).where(which);
  await tx
    .update(invoices)
    .set({
      ...{ supplyAmount, vatAmount, totalAmount, receiptList, pdfKey },
      receiptCount: sql`jsonb_array_length(${receiptList})`,
      supplier: sql`coalesce(${supplier}, ${invoices.supplier})`,
      buyer: sql`coalesce(${buyer}, ${invoices.buyer})`,
    })
    .from(invoiceHandouts)
    .where(and(which, eq(invoiceId, invoices.id), eq(totalAmount, sql`(${invoices.asked} ->> 'totalAmount')::bigint`)));
}

/** Closes those of these deleted shops' invoices that are now said to be issued as they stand. No operator can. */
export async function closeConfirmedOrphans(tx: Tx, heard: { id: string; orphaned: boolean }[]): Promise<void> {
  const ids = heard.filter(({ orphaned }) => orphaned).map(({ id }) => id);
  if (ids.length === 0) return;
  const { id, revision, word, closedAt } = invoices;
  const closed = await tx
    .update(invoices)
    .set({ status: 'issued', issuedAt: NOW, closedAt: NOW })
    .where(and(inArray(id, ids), isNull(closedAt), isIssuedAsItStands))
    .returning({ id, revision, word });
  await recordInvoiceEvents(
    tx,
    closed.map((invoice) => ({ invoice, action: 'issued', by: invoice.word!.by, amount: invoice.word!.amount })),
  );
}
