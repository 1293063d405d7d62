// The PDFs that a wholesaler uploads on its page.
import { normalizeBizRegNo } from '@flower/domain/bizRegNo';
import { MAX_INVOICE_PDF_BYTES } from '@flower/domain/invoices';
import { groupDigits } from '@flower/domain/money';
import { describeProblem, Refusal } from '@flower/domain/problems';
import type { FastifyRequest } from 'fastify';
import type { LinkHolder } from '../../core/actors';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import type { AskHead } from '../../ledger/invoices/asks';
import { changeInSteps } from '../../ledger/invoices/change';
import { setAttachedPdf } from '../../ledger/invoices/pdfs';
import type { PdfOutcome } from '../../templates/requestPage/uploads';
import { inspectPdf, withStoredPdf } from '../documents/attachments';

const MAX_PDFS = 100;

/** Picks the row that a PDF is for, given the words in it and in its name. */
type FindRow = (words: string) => AskHead;

const namesBuyer = (words: string, { buyer }: AskHead): boolean =>
  words.replace(/[\s-]/g, '').includes(buyer.bizRegNo!);

/** By the buyer's registration number, and by the total where a shop has two rows. A PDF of several shops fits none. */
export function rowNamedIn(rows: AskHead[]): FindRow {
  return (words) => {
    const named = rows.filter((row) => namesBuyer(words, row));
    const figures: string[] = words.match(/-?[\d,]+/g) ?? [];
    const [row, other] =
      named.length > 1 ? named.filter(({ totalAmount }) => figures.includes(groupDigits(totalAmount))) : named;
    if (!row || other || named.some(({ buyer }) => buyer.bizRegNo !== row.buyer.bizRegNo))
      throw new Refusal('pdf_shop_unknown');
    return row;
  };
}

/** The row that she chose, unless the PDF names another of her shops, which must not be sent to this one. */
export function chosenRow(rows: AskHead[], chosen: AskHead): FindRow {
  return (words) => {
    if (rows.some((row) => row.buyer.bizRegNo !== chosen.buyer.bizRegNo && namesBuyer(words, row)))
      throw new Refusal('pdf_of_other_shop');
    return chosen;
  };
}

/** Whether a page is made out to somebody else, who may be in none of our requests. */
function isForAnother(page: string, row: AskHead): boolean {
  const numbers = (page.match(/(?<![\d-])\d{3}-\d{2}-\d{5}(?![\d-])/g) ?? []).map(normalizeBizRegNo);
  const own = [row.supplier.bizRegNo, row.before?.supplierNo, row.before?.buyerNo];
  return !namesBuyer(page, row) && numbers.some((number) => !own.includes(number));
}

async function attachOne(
  services: Services,
  holder: LinkHolder,
  name: string,
  bytes: Buffer,
  findRow: FindRow,
): Promise<AskHead> {
  const facts = await inspectPdf(bytes);
  const row = findRow([name, ...facts.pages].join(' / '));
  if (facts.pages.some((page) => isForAnother(page, row))) throw new Refusal('pdf_of_other_shop');
  await withStoredPdf(services, bytes, facts, (key) =>
    changeInSteps(services, holder, [row.invoiceId], async (tx, [current]) => {
      const invoice = found(current);
      if (!row.isCurrent && row.revision !== invoice.revision) throw new Refusal('request_row_overtaken');
      await setAttachedPdf(tx, invoice, key, row.totalAmount);
    }),
  );
  return row;
}

async function* uploadedFiles(request: FastifyRequest): AsyncGenerator<{ name: string; bytes?: Buffer }> {
  const limits = { fileSize: MAX_INVOICE_PDF_BYTES, files: MAX_PDFS, fields: 0 };
  try {
    for await (const part of request.files({ limits, throwFileSizeLimit: false })) {
      const bytes = await part.toBuffer();
      yield { name: (part.filename ?? '').normalize('NFC'), bytes: part.file.truncated ? undefined : bytes };
    }
  } catch (error) {
    const isTooMany = error instanceof request.server.multipartErrors.FilesLimitError;
    throw isTooMany ? new Refusal('too_many_pdfs', { params: { count: MAX_PDFS } }) : new Refusal('bad_request');
  }
}

/** Attaches each uploaded file as it arrives, and says what became of it. */
export async function attachIssuedPdfs(
  services: Services,
  request: FastifyRequest,
  findRow: FindRow,
): Promise<PdfOutcome[]> {
  const outcomes: PdfOutcome[] = [];
  for await (const { name, bytes } of uploadedFiles(request)) {
    try {
      if (!bytes) throw new Refusal('file_too_large', { params: { megabytes: MAX_INVOICE_PDF_BYTES / 2 ** 20 } });
      outcomes.push({
        name,
        shopName: (await attachOne(services, request.linkHolder, name, bytes, findRow)).buyer.name,
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push({ name, problem: describeProblem(error.code, 'ko', error.detail.params) });
    }
  }
  if (outcomes.length === 0) throw new Refusal('file_required');
  return outcomes;
}
