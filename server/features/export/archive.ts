import { monthOf } from '@flower/domain/dates';
import { distinctFileNames, fileNamePart, invoiceFileName } from '@flower/domain/documents';
import { lostFilesComment } from '@flower/domain/exports';
import { isCounted, sheetsOf } from '@flower/domain/receipts';
import type { Readable } from 'node:stream';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { loadInvoiceContent } from '../../ledger/invoices/content';
import { MissingFile } from '../../storage/store';
import { invoicePdf } from '../documents/pdfs';
import { uprightPhoto } from '../media/upright';
import { readIssued, readReceipts, type ExportedReceipt, type IssuedInvoice } from './records';
import { EXPORT_WORDING, receiptNumber, type ExportWording } from './wording';
import { scopeOf, type ExportJob } from './job';
import { streamWorkbook } from './workbook';
import { streamZip, type ZipEntry } from './zip';

type Attachment = { path: string } & ({ photoUrl: string } | Pick<IssuedInvoice, 'id' | 'revision'>);

function invoiceFiles({ folders }: ExportWording, invoice: IssuedInvoice): Attachment[] {
  const { id, revision, supplier, stampedPhotoUrl: photoUrl } = invoice;
  const name = invoiceFileName({ ...invoice, wholesalerName: supplier.name });
  const pdf = { path: `${folders.invoices}/${name}`, id, revision };
  return photoUrl ? [pdf, { path: `${folders.stamped}/${name.replace(/pdf$/, 'jpg')}`, photoUrl }] : [pdf];
}

/** Photos that no total counts go in a folder of their own. */
function receiptFiles({ folders }: ExportWording, receipt: ExportedReceipt): Attachment[] {
  const { purchaseDate, supplier } = receipt;
  const folder = isCounted(receipt) ? folders.photos : folders.uncounted;
  const name = [purchaseDate, supplier && fileNamePart(supplier.name), receiptNumber(receipt)]
    .filter(Boolean)
    .join('_');
  return sheetsOf(receipt).map((photoUrl, index, sheets) => ({
    path: `${folder}/${monthOf(purchaseDate)}/${name}${sheets.length > 1 ? `_${index + 1}` : ''}.jpg`,
    photoUrl,
  }));
}

function withDistinctPaths(files: Attachment[]): Attachment[] {
  return distinctFileNames(files.map(({ path }) => path)).map((path, index) => ({ ...files[index]!, path }));
}

async function* attachments({ db, giveWay }: Services, job: ExportJob): AsyncGenerator<Attachment> {
  const words = EXPORT_WORDING[job.language];
  const issued = [];
  for await (const revisions of readIssued(db, scopeOf(job))) {
    issued.push(...revisions);
    await giveWay();
  }
  yield* withDistinctPaths(issued.flatMap((invoice) => invoiceFiles(words, invoice)));
  for await (const receipts of readReceipts(db, scopeOf(job)))
    yield* withDistinctPaths(receipts.flatMap((receipt) => receiptFiles(words, receipt)));
}

async function readAttachment(services: Services, file: Attachment): Promise<Buffer> {
  const { db, store } = services;
  if ('photoUrl' in file) return uprightPhoto(services, file.photoUrl, 'photo');
  return (await invoicePdf(store, found(await loadInvoiceContent(db, file.id, file.revision)))).body;
}

/** The paths of the files that the store has lost go into `lost`. */
async function* archiveEntries(
  services: Services,
  job: ExportJob,
  workbookName: string,
  lost: string[],
): AsyncGenerator<ZipEntry> {
  yield { path: workbookName, content: streamWorkbook(services, job) };
  for await (const file of attachments(services, job)) {
    try {
      yield { path: file.path, content: await readAttachment(services, file) };
    } catch (err) {
      if (!(err instanceof MissingFile)) throw err;
      services.log.error({ err, shopId: job.shopId }, 'an export lacks a file');
      lost.push(file.path);
    }
  }
  const { name, message } = EXPORT_WORDING[job.language].lost;
  if (lost.length > 0) yield { path: name, content: Buffer.from([message, '', ...lost].join('\r\n')) };
}

/** The workbook, every closed revision's PDF and stamped form, every sheet, and a list of any that the store has lost. */
export function streamArchive(services: Services, job: ExportJob, workbookName: string): Readable {
  const lost: string[] = [];
  return streamZip(archiveEntries(services, job, workbookName, lost), () => lostFilesComment(lost.length));
}
