import type { Services } from '../../core/services';
import { loadInvoiceContent } from '../../ledger/invoices/content';
import { invoiceEmail } from '../../templates/invoiceEmail';
import { invoicePdf } from '../documents/pdfs';
import type { Letter } from './mailer';

/** The e-mail of one revision with its PDF, or nothing unless that revision is closed. */
export async function invoiceLetter(
  { db, store }: Services,
  { invoiceId, revision }: { invoiceId: string; revision: number },
): Promise<Omit<Letter, 'to'> | undefined> {
  const invoice = await loadInvoiceContent(db, invoiceId, revision);
  if (!invoice?.closedAt) return undefined;
  const pdf = await invoicePdf(store, invoice);
  return { ...invoiceEmail(invoice), attachments: [{ filename: pdf.name, contentType: pdf.type, content: pdf.body }] };
}
