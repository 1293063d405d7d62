import { invoiceFileName } from '@flower/domain/documents';
import { checkMove } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { Refusal } from '@flower/domain/problems';
import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { setAttachedPdf, withInvoice } from '../../ledger/invoices/change';
import { loadInvoiceContent, type InvoiceContent } from '../../ledger/invoices/content';
import { noteHandedOut } from '../../ledger/invoices/handouts';
import { readInvoice } from '../../ledger/invoices/read';
import { packagePath } from '../../paths';
import type { Store } from '../../storage/store';
import type { InvoicePdfJob } from '../../templates/invoicePdf';

export interface PdfFile {
  name: string;
  type: 'application/pdf';
  body: Buffer;
}

/** Threads start on demand and leave a core to the requests. */
const drawing = new Piscina<InvoicePdfJob, Uint8Array>({
  filename: packagePath('dist/invoicePdf.worker.js'),
  minThreads: 0,
  maxThreads: Math.min(2, Math.max(1, availableParallelism() - 1)),
  idleTimeout: 10 * 60_000,
});

/** The PDF that an operator attached to this revision, or else one drawn now. */
export async function invoicePdf(store: Store, invoice: InvoiceContent, replaced = false): Promise<PdfFile> {
  return {
    name: invoiceFileName({ ...invoice, wholesalerName: invoice.supplier.name }),
    type: 'application/pdf',
    body: invoice.pdfKey ? await store.get(invoice.pdfKey) : Buffer.from(await drawing.run({ invoice, replaced })),
  };
}

export async function downloadPdf(services: Services, caller: Caller, id: string, revision?: number): Promise<PdfFile> {
  const current = await readInvoice(services.db, caller, id);
  const content = found(await loadInvoiceContent(services.db, id, revision));
  const file = await invoicePdf(services.store, content, content.revision < current.revision);
  if (content.status === 'self_issue') await noteHandedOut(services, [content]);
  return file;
}

/** Readers allow this much before the header and after the end mark. */
const PDF_SLACK = 1024;

/** Looks at both ends, so that a download that broke off is caught too. A PDF with a password passes. */
function isWholePdf(bytes: Buffer): boolean {
  let end = bytes.length;
  // Some report servers pad their output.
  while (bytes[end - 1] === 0) end--;
  return (
    /%PDF-\d\.\d/.test(bytes.toString('latin1', 0, PDF_SLACK)) &&
    /startxref\s+\d+\s+%%EOF/.test(bytes.toString('latin1', end - PDF_SLACK, end))
  );
}

/** Attaches or replaces the current revision's PDF. Without a file, the invoice goes back to the generated one. */
export async function attachPdf(services: Services, caller: Caller, id: string, bytes?: Buffer): Promise<Invoice> {
  const { db, store } = services;
  const key = bytes ? `invoices/${randomUUID()}.pdf` : null;
  if (bytes && key) {
    if (!isWholePdf(bytes)) throw new Refusal(bytes.length ? 'not_a_pdf' : 'file_required', { field: 'file' });
    checkMove(await readInvoice(db, caller, id), 'attach');
    await store.put(key, bytes);
  }
  try {
    return await withInvoice(services, caller, id, (tx, invoice) => setAttachedPdf(tx, invoice, key));
  } catch (error) {
    // After any other error the commit may have gone through.
    if (key && error instanceof Refusal) await store.delete(key);
    throw error;
  }
}
