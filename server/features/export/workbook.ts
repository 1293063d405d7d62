import { isCounted, isUnreadable, isWaiting } from '@flower/domain/receipts';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { scopeOf, takeStep, type ExportJob } from './job';
import { readIssued, readReceipts, readShop, type Purchase } from './records';
import { addAbout, addInvoices, addProofs, addPurchases, addPurchaseSums, addSuppliers, startBook } from './sheets';
import { asFiled, startTotals } from './totals';
import { EXPORT_WORDING } from './wording';

/** Each receipt is read once, for every sheet, so that their sums agree. Yields after each short step. */
async function* writeInSteps(db: Db, job: ExportJob): AsyncGenerator<Buffer, Buffer> {
  const shop = await readShop(db, job.shopId);
  const book = startBook(EXPORT_WORDING[job.language]);
  const totals = startTotals();
  const uncounted = { processingCount: 0, unreadableCount: 0 };
  for await (const receipts of readReceipts(db, scopeOf(job))) {
    const purchases = receipts.filter((receipt): receipt is Purchase => isCounted(receipt));
    purchases.forEach(totals.addPurchase);
    addPurchases(book, purchases);
    uncounted.processingCount += receipts.filter(isWaiting).length;
    uncounted.unreadableCount += receipts.filter(isUnreadable).length;
    yield book.take();
  }
  const filed = [];
  for await (const revisions of readIssued(db, scopeOf(job))) {
    filed.push(...asFiled(revisions));
    yield book.take();
  }
  filed.forEach(totals.addInvoice);
  addInvoices(book, filed);
  const suppliers = totals.list();
  for (const addSums of [addPurchaseSums, addSuppliers, addProofs]) addSums(book, suppliers);
  const hasChanged = (await readShop(db, job.shopId)).stamp !== shop.stamp;
  addAbout(book, { shop, period: job.period, ...uncounted, hasChanged });
  return book.end();
}

/** The accountant's spreadsheet, as it is written. */
export async function* streamWorkbook(services: Services, job: ExportJob): AsyncGenerator<Buffer> {
  const steps = writeInSteps(services.db, job);
  for (;;) {
    const { value, done } = await takeStep(services, job, () => steps.next());
    if (value.length > 0) yield value;
    if (done) return;
  }
}
