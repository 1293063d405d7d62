import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { loadAsks } from '../../ledger/invoices/asks';
import { drawInWorker } from '../documents/drawing';
import { fileStem } from '../documents/hometaxFiles';
import type { PdfFile } from '../documents/pdfs';
import { rowsOf } from './read';

export async function statementPdf(services: Services, requestId: string): Promise<PdfFile> {
  const rows = await rowsOf(services, requestId, loadAsks);
  const { yearMonth, supplier } = found(rows[0]);
  return {
    name: `${fileStem(yearMonth, supplier)}_거래내역_${requestId.slice(0, 6)}.pdf`,
    type: 'application/pdf',
    body: await drawInWorker('drawStatement', rows),
  };
}
