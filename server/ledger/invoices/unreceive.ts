import { isOpen, isVoid, undoableRevision } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { billOf } from '@flower/domain/invoiceWord';
import { Refusal } from '@flower/domain/problems';
import { and, desc, eq, gt, isNotNull } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import { releasePhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import {
  invoiceEvents,
  invoiceHandouts,
  invoiceRevisions,
  invoices,
  type BeforeReceiving,
} from '../../db/schema/invoices';
import { invoiceAsks } from '../../db/schema/requests';
import { recordInvoiceEvents, withInvoice } from './change';
import { loadInvoiceContent, type InvoiceContent } from './content';
import { resumInvoices } from './filing';
import { OPEN_AGAIN } from './revise';

/** Where nothing was kept, the form is taken to have gone out as it was received. */
async function beforeReceiving(tx: Tx, received: InvoiceContent): Promise<BeforeReceiving> {
  const { id: invoiceId, revision, supplyAmount, vatAmount, totalAmount, receipts: receiptList } = received;
  const [event] = await tx
    .select({ before: invoiceEvents.before })
    .from(invoiceEvents)
    .where(
      and(
        eq(invoiceEvents.invoiceId, invoiceId),
        eq(invoiceEvents.revision, revision),
        isNotNull(invoiceEvents.before),
      ),
    )
    .orderBy(desc(invoiceEvents.id))
    .limit(1);
  if (event?.before) return event.before;
  const previous = await loadInvoiceContent(tx, invoiceId, revision - 1);
  return {
    asked: previous ? billOf(previous) : null,
    handouts: [{ invoiceId, supplyAmount, vatAmount, totalAmount, receiptList }],
  };
}

/** Takes back Received for one revision, with the correction that it opened. A repeat changes nothing. */
export function unreceiveInvoice(services: Services, caller: Caller, id: string, revision: number): Promise<Invoice> {
  return withInvoice(services, caller, id, async (tx, invoice) => {
    if (isOpen(invoice) && invoice.revision === revision) return;
    const received = undoableRevision(invoice) === revision ? await loadInvoiceContent(tx, id, revision) : undefined;
    const askedSince = and(eq(invoiceAsks.invoiceId, id), gt(invoiceAsks.revision, revision));
    if (received?.status !== 'self_issue' || (await tx.$count(invoiceAsks, askedSince)))
      throw new Refusal('invoice_not_undoable');
    const { asked, handouts } = await beforeReceiving(tx, received);
    // Undone, it would have no receipts and no record of having gone out, and so would vanish.
    if (isVoid(invoice) && !asked && handouts.length === 0) throw new Refusal('invoice_not_undoable');
    const { revisionReason, pdfKey, stampedPhotoUrl, totalAmount: amount } = received;

    await tx
      .delete(invoiceRevisions)
      .where(and(eq(invoiceRevisions.invoiceId, id), eq(invoiceRevisions.revision, revision)));
    await tx
      .update(invoices)
      .set({ ...OPEN_AGAIN, revision, revisionReason, asked })
      .where(eq(invoices.id, id));
    if (handouts.length > 0) {
      await tx
        .insert(invoiceHandouts)
        .values(handouts.map((handout) => ({ ...handout, invoiceId: id })))
        .onConflictDoNothing();
    }
    await resumInvoices(tx, [id]);
    if (stampedPhotoUrl) await releasePhoto(tx, stampedPhotoUrl);
    await recordInvoiceEvents(tx, [{ invoice: { id, revision }, action: 'receipt_undone', amount, pdfKey }]);
  });
}
