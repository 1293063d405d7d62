import { invoiceFileName } from '@flower/domain/documents';
import { isOpen } from '@flower/domain/invoiceRules';
import { Refusal } from '@flower/domain/problems';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { invoiceEvents } from '../../db/schema/invoices';
import { loadInvoiceContent, type InvoiceContent } from '../../ledger/invoices/content';
import { takeForm } from '../../ledger/invoices/pdfs';
import { readInvoice } from '../../ledger/invoices/read';
import { MissingFile, type Store } from '../../storage/store';
import { drawInWorker } from './drawing';

export interface PdfFile {
  name: string;
  type: 'application/pdf';
  body: Buffer;
}

/** The PDF that was attached to this revision, or else one drawn now. */
export async function invoicePdf(store: Store, invoice: InvoiceContent): Promise<PdfFile> {
  return {
    name: invoiceFileName({ ...invoice, wholesalerName: invoice.supplier.name }),
    type: 'application/pdf',
    body: await (invoice.pdfKey ? store.get(invoice.pdfKey) : drawInWorker('drawInvoicePdf', invoice)),
  };
}

/** The revision as it was before an event took its file off. Only operators see that, since it may be another shop's. */
async function beforeEvent({ db }: Services, caller: Caller, id: string, eventId: number): Promise<InvoiceContent> {
  const [event] = await db
    .select()
    .from(invoiceEvents)
    .where(and(eq(invoiceEvents.id, eventId), eq(invoiceEvents.invoiceId, id)));
  const { revision, pdfKey } = found(caller.role === 'operator' ? event : undefined);
  return { ...found(await loadInvoiceContent(db, id, revision)), pdfKey: found(pdfKey) };
}

export async function downloadPdf(
  services: Services,
  caller: Caller,
  id: string,
  which: { revision?: number; event?: number },
): Promise<PdfFile> {
  const current = await readInvoice(services.db, caller, id);
  const { revision = current.revision, event } = which;
  const isForm = isOpen(current) && current.status === 'self_issue' && revision === current.revision;
  const load = () => (isForm ? takeForm(services, caller, id) : loadInvoiceContent(services.db, id, revision));
  const content = found(await (event ? beforeEvent(services, caller, id, event) : load()));
  const file = await invoicePdf(services.store, content).catch((err: unknown) => {
    if (!(err instanceof MissingFile)) throw err;
    services.log.error({ err, invoiceId: id }, 'an attached PDF is lost');
    throw new Refusal('file_lost');
  });
  if (caller.role === 'owner') return file;
  return { ...file, name: invoiceFileName({ ...content, wholesalerName: content.supplier.name }, content.buyer.name) };
}
