import { checkMove } from '@flower/domain/invoiceRules';
import type { Invoice, InvoiceAction } from '@flower/domain/invoices';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import { and, eq, inArray } from 'drizzle-orm';
import type { Caller } from '../../core/sessions';
import type { Db } from '../../db/database';
import { lockShops } from '../../db/locks';
import { found } from '../../db/results';
import { invoiceEvents, invoiceHandouts, invoices } from '../../db/schema/invoices';
import type { Services } from '../../core/services';
import { discardFiles } from '../../core/discard';
import { loadInvoiceContent } from './content';
import { recordHandouts } from './handouts';
import { readInvoice } from './read';

/** Takes the locks of these invoices' shops, and returns those shops. Read the invoices only afterwards. */
export async function lockInvoices(tx: Db, ids: string[]): Promise<string[]> {
  const rows = await tx.selectDistinct({ shopId: invoices.shopId }).from(invoices).where(inArray(invoices.id, ids));
  const shopIds = rows.flatMap(({ shopId }) => shopId ?? []);
  await lockShops(tx, shopIds);
  return shopIds;
}

/** Runs `work` in a transaction that holds the invoice's shop's lock, tells open screens, and returns the invoice. */
export async function withInvoice(
  { db, live }: Services,
  caller: Caller,
  id: string,
  work: (tx: Db, invoice: Invoice) => Promise<unknown>,
): Promise<Invoice> {
  const changed = await db.transaction(async (tx) => {
    await lockInvoices(tx, [id]);
    await work(tx, await readInvoice(tx, caller, id));
    return readInvoice(tx, caller, id);
  });
  live.changed(changed.shopId ?? [], RECEIPT_TOPICS);
  return changed;
}

export async function recordInvoiceEvents(
  tx: Db,
  caller: Caller,
  action: InvoiceAction,
  subjects: { id: string; revision: number; note?: string | null }[],
): Promise<void> {
  const actorEmail = caller.role === 'operator' ? caller.email : null;
  await tx
    .insert(invoiceEvents)
    .values(subjects.map(({ id, revision, note }) => ({ invoiceId: id, revision, note, action, actorEmail })));
}

/** Within `withInvoice`: attaches a stored PDF, or with null goes back to the generated one. The old file goes. */
export async function setAttachedPdf(tx: Db, caller: Caller, invoice: Invoice, pdfKey: string | null): Promise<void> {
  if (!pdfKey && !invoice.pdfAttached) return;
  checkMove(invoice, 'attach');
  const before = found(await loadInvoiceContent(tx, invoice.id));
  await tx.update(invoices).set({ pdfKey }).where(eq(invoices.id, invoice.id));
  if (before.pdfKey) await discardFiles(tx, [before.pdfKey]);
  // The wholesaler made this PDF, so it has seen this total.
  if (pdfKey) await recordHandouts(tx, [before]);
  await tx
    .update(invoiceHandouts)
    .set({ pdfKey })
    .where(and(eq(invoiceHandouts.invoiceId, invoice.id), eq(invoiceHandouts.totalAmount, invoice.totalAmount)));
  const attached = before.pdfKey ? 'pdf_replaced' : 'pdf_attached';
  await recordInvoiceEvents(tx, caller, pdfKey ? attached : 'pdf_removed', [invoice]);
}
