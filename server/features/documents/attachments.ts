import { checkMove } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { Refusal } from '@flower/domain/problems';
import { Piscina } from 'piscina';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { withInvoice } from '../../ledger/invoices/change';
import { newPdfKey } from '../../ledger/invoices/pdfKeys';
import { setAttachedPdf } from '../../ledger/invoices/pdfs';
import { readInvoice } from '../../ledger/invoices/read';
import { packagePath } from '../../paths';
import type { PdfFacts } from './inspectPdf.worker';

const INSPECT_LIMIT_MS = 30_000;

const inspecting = new Piscina<Uint8Array, PdfFacts>({
  filename: packagePath('dist/inspectPdf.worker.js'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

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

/** Refuses what is no PDF. */
export async function inspectPdf(bytes: Buffer): Promise<PdfFacts> {
  if (!isWholePdf(bytes)) throw new Refusal(bytes.length ? 'not_a_pdf' : 'file_required', { field: 'file' });
  return inspecting.run(bytes, { signal: AbortSignal.timeout(INSPECT_LIMIT_MS) });
}

/** Stores the file for `attach` to put on an invoice, and removes it again if that is refused. */
export async function withStoredPdf<Result>(
  { store }: Services,
  bytes: Buffer,
  { isLocked }: PdfFacts,
  attach: (key: string) => Promise<Result>,
): Promise<Result> {
  const key = newPdfKey(isLocked);
  await store.put(key, bytes);
  try {
    return await attach(key);
  } catch (error) {
    // After any other error the commit may have gone through.
    if (error instanceof Refusal) await store.delete(key);
    throw error;
  }
}

/** Attaches or replaces the current revision's PDF. Without a file, the invoice goes back to the generated one. */
export async function attachPdf(services: Services, caller: Caller, id: string, bytes?: Buffer): Promise<Invoice> {
  const attach = (key: string | null) =>
    withInvoice(services, caller, id, (tx, invoice) => setAttachedPdf(tx, invoice, key));
  if (!bytes) return attach(null);
  const facts = await inspectPdf(bytes);
  checkMove(await readInvoice(services.db, caller, id), 'attach');
  return withStoredPdf(services, bytes, facts, attach);
}
