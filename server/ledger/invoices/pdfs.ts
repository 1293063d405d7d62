import { checkMove, isOpen } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { Refusal } from '@flower/domain/problems';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../../core/actors';
import type { Tx } from '../../core/change';
import { discardFiles } from '../../core/fileRemoval';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { invoiceHandouts, invoices } from '../../db/schema/invoices';
import { invoicesChanged } from '../events';
import { changeInvoices, recordInvoiceEvents } from './change';
import { loadInvoiceContent, type InvoiceContent } from './content';
import { fileReceipts, fromSources, resumInvoices } from './filing';
import { recordHandouts } from './handouts';

/**
 * Attaches a stored PDF, or with null goes back to the generated one. An open invoice takes one for any total that it
 * went out with, and the old file goes. A file that was an issued invoice's is kept, with the event that took it off.
 */
export async function setAttachedPdf(
  tx: Tx,
  invoice: Invoice,
  pdfKey: string | null,
  amount = invoice.totalAmount,
): Promise<void> {
  if (!pdfKey && !invoice.pdfAttached) return;
  checkMove(invoice, 'attach');
  const isToday = amount === invoice.totalAmount;
  if (!isToday && !invoice.seenAmounts.includes(amount)) throw new Refusal('request_row_overtaken');
  const content = found(await loadInvoiceContent(tx, invoice.id));
  let oldKey = content.pdfKey;
  if (isToday) await tx.update(invoices).set({ pdfKey }).where(eq(invoices.id, invoice.id));
  if (isOpen(invoice)) {
    // The wholesaler made this PDF, so it has seen this total.
    if (!invoice.seenAmounts.includes(amount)) await recordHandouts(tx, [content]);
    const itsHandout = and(eq(invoiceHandouts.invoiceId, invoice.id), eq(invoiceHandouts.totalAmount, amount));
    oldKey = found((await tx.select({ key: invoiceHandouts.pdfKey }).from(invoiceHandouts).where(itsHandout))[0]).key;
    await tx.update(invoiceHandouts).set({ pdfKey }).where(itsHandout);
    if (oldKey) await discardFiles(tx, [oldKey]);
  }
  const attached = oldKey ? 'pdf_replaced' : 'pdf_attached';
  await recordInvoiceEvents(tx, [
    { invoice, action: pdfKey ? attached : 'pdf_removed', amount, pdfKey: isOpen(invoice) ? null : oldKey },
  ]);
}

/** What an open self-issue form says as it is taken: it first gains the receipts that are entered and waiting. */
export function takeForm(services: Services, actor: Actor, id: string): Promise<InvoiceContent> {
  return changeInvoices(services, actor, [id], async (tx) => {
    const filled = await fileReceipts(
      tx,
      and(eq(invoices.id, id), eq(invoices.status, 'self_issue'), fromSources(false)),
    );
    await resumInvoices(tx, filled);
    if (filled.length > 0) await tx.emit(invoicesChanged);
    const content = found(await loadInvoiceContent(tx, id));
    if (isOpen(content) && content.status === 'self_issue') await recordHandouts(tx, [content]);
    return content;
  });
}
