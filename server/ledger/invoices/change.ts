import { checkMove } from '@flower/domain/invoiceRules';
import type { Invoice, InvoiceAction } from '@flower/domain/invoices';
import { and, eq, inArray } from 'drizzle-orm';
import type { Actor } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { discardFiles } from '../../core/fileRemoval';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { invoiceEvents, invoiceHandouts, invoices } from '../../db/schema/invoices';
import { invoicesChanged } from '../events';
import { loadInvoiceContent } from './content';
import { recordHandouts } from './handouts';
import { readInvoice } from './read';

/** Runs `work` as a change that holds the locks of these invoices' shops. Read the invoices only within it. */
export async function changeInvoices<Result>(
  services: Services,
  actor: Actor,
  ids: string[],
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const rows = await services.db
    .selectDistinct({ shopId: invoices.shopId })
    .from(invoices)
    .where(inArray(invoices.id, ids));
  const shopIds = rows.flatMap(({ shopId }) => shopId ?? []);
  return change(services, actor, shopIds, work);
}

/** Runs `work` as a change to one invoice, and returns the invoice as that leaves it. */
export function withInvoice(
  services: Services,
  actor: Actor,
  id: string,
  work: (tx: Tx, invoice: Invoice) => Promise<unknown>,
): Promise<Invoice> {
  return changeInvoices(services, actor, [id], async (tx) => {
    await work(tx, await readInvoice(tx, actor, id));
    return readInvoice(tx, actor, id);
  });
}

export async function recordInvoiceEvents(
  tx: Tx,
  action: InvoiceAction,
  subjects: { id: string; revision: number; note?: string | null }[],
): Promise<void> {
  const actorEmail = tx.actor.role === 'operator' ? tx.actor.email : null;
  await tx
    .insert(invoiceEvents)
    .values(subjects.map(({ id, revision, note }) => ({ invoiceId: id, revision, note, action, actorEmail })));
  await tx.emit(invoicesChanged);
}

/** Within `withInvoice`: attaches a stored PDF, or with null goes back to the generated one. The old file goes. */
export async function setAttachedPdf(tx: Tx, invoice: Invoice, pdfKey: string | null): Promise<void> {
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
  await recordInvoiceEvents(tx, pdfKey ? attached : 'pdf_removed', [invoice]);
}
