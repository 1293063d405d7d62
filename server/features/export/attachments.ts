import { monthOf } from '@flower/domain/dates';
import { distinctFileNames, fileNamePart, invoiceFileName } from '@flower/domain/documents';
import { isCounted, sheetsOf } from '@flower/domain/receipts';
import { photoKeys } from '../../core/photos';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { loadInvoiceContent } from '../../ledger/invoices/content';
import { invoicePdf } from '../documents/pdfs';
import type { ExportRecords } from './records';
import { receiptNumber, type ExportWording } from './wording';
import type { ZipEntry } from './zip';

/** Every issued revision's PDF, and every sheet. Photos that no total counts yet go in a folder of their own. */
export function attachmentsOf({ db, store }: Services, { folders }: ExportWording, records: ExportRecords): ZipEntry[] {
  const pdfs = records.issued.map((invoice) => ({
    path: `${folders.invoices}/${invoiceFileName({ ...invoice, wholesalerName: invoice.supplier.name })}`,
    read: async () => {
      const content = found(await loadInvoiceContent(db, invoice.id, invoice.revision));
      return (await invoicePdf(store, content)).body;
    },
  }));
  const photos = records.receipts.flatMap((receipt) => {
    const folder = isCounted(receipt) ? folders.photos : folders.uncounted;
    const name = [
      receipt.purchaseDate,
      receipt.wholesalerName && fileNamePart(receipt.wholesalerName),
      receiptNumber(receipt),
    ];
    const stem = `${folder}/${monthOf(receipt.purchaseDate)}/${name.filter(Boolean).join('_')}`;
    return sheetsOf(receipt).map((url, index, sheets) => ({
      path: `${stem}${sheets.length > 1 ? `_${index + 1}` : ''}.jpg`,
      read: () => store.get(photoKeys(url).photo),
    }));
  });
  const entries = [...pdfs, ...photos];
  return distinctFileNames(entries.map(({ path }) => path)).map((path, index) => ({ ...entries[index]!, path }));
}
