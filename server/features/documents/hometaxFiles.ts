// The bulk-issue spreadsheets that have left. Each always holds the rows that it left with.
import {
  fileNamePart,
  FORM_TITLES,
  HOMETAX_ROWS_PER_FILE,
  type HometaxFileQuery,
  type HometaxPlan,
  type HometaxQuery,
} from '@flower/domain/documents';
import type { Party } from '@flower/domain/invoices';
import type { Payment } from '@flower/domain/invoiceWord';
import { chunks } from '@flower/domain/lists';
import { sum, TAX_TYPES, type TaxType } from '@flower/domain/money';
import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { XLSX_TYPE } from '../../core/http/files';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { invoices } from '../../db/schema/invoices';
import { hometaxFiles, invoiceAsks, invoiceRequests } from '../../db/schema/requests';
import { loadAskHeads, loadAsks } from '../../ledger/invoices/asks';
import { idsOf } from '../../ledger/invoices/words';
import { ofWholesaler } from '../../ledger/wholesalers/directory';
import { drawInWorker } from './drawing';

export type HometaxFile = typeof hometaxFiles.$inferSelect;
export type FileFacts = HometaxPlan['files'][number];
export type Download = { name: string; type: string; body: Buffer };
type Supplier = Pick<Party, 'name' | 'bizRegNo'>;

/** The start of the name of a wholesaler's file. The number tells namesakes apart. */
export function fileStem(yearMonth: string, { name, bizRegNo }: Supplier): string {
  return `${yearMonth}_${fileNamePart(name)}_${bizRegNo}`;
}

export function describeFile(
  file: HometaxFileQuery & { at?: string; requestId?: string | null },
  supplier: Supplier,
  rows: { totalAmount: number }[],
): FileFacts {
  const { yearMonth, wholesalerId, taxType, part, requestId } = file;
  return {
    name: `${fileStem(yearMonth, supplier)}_${FORM_TITLES[taxType]}_홈택스_${part}.xlsx`,
    url: requestId
      ? `/invoice-requests/${requestId}/files/${taxType}/${part}`
      : `/invoices/hometax/file?${new URLSearchParams({ yearMonth, wholesalerId, taxType, part: `${part}` })}`,
    taxType,
    part,
    rowCount: rows.length,
    totalAmount: sum(rows.map(({ totalAmount }) => totalAmount)),
    takenAt: file.at ?? null,
  };
}

/** Leaves out a file whose shops have all deleted their accounts. */
export async function describeTaken(db: Db, files: HometaxFile[]): Promise<FileFacts[]> {
  const described = [];
  for (const file of files) {
    const rows = await loadAskHeads(db, inArray(invoiceAsks.id, file.askIds));
    if (rows[0]) described.push(describeFile(file, rows[0].supplier, rows));
  }
  return described;
}

export function selectFiles(db: Db, which: SQL | undefined): Promise<HometaxFile[]> {
  return db.select().from(hometaxFiles).where(which).orderBy(hometaxFiles.taxType, hometaxFiles.part);
}

export function filesOfMonth(db: Db, { yearMonth, wholesalerId }: HometaxQuery): Promise<HometaxFile[]> {
  return selectFiles(
    db,
    and(eq(hometaxFiles.yearMonth, yearMonth), ofWholesaler(hometaxFiles.wholesalerId, wholesalerId)),
  );
}

/** The same, and until this change ends no other adds one. */
export async function lockFilesOfMonth(tx: Tx, month: HometaxQuery): Promise<HometaxFile[]> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('hometax files'), hashtext(${month.wholesalerId}))`);
  return filesOfMonth(tx, month);
}

/** The lowest part numbers that these files leave free. */
export function freeParts(taken: HometaxFile[], taxType: TaxType, count: number): number[] {
  const used = taken.filter((file) => file.taxType === taxType).map(({ part }) => part);
  const parts = Array.from({ length: used.length + count }, (_, index) => index + 1);
  return parts.filter((part) => !used.includes(part)).slice(0, count);
}

/** Hometax insists on one of the two. Until the wholesaler has said which, it is 청구, which claims no payment. */
export async function usualPayment(db: Db, wholesalerId: string): Promise<Payment> {
  const { payment, createdAt } = invoiceRequests;
  const [last] = await db
    .select({ payment })
    .from(invoiceRequests)
    .where(and(ofWholesaler(invoiceRequests.wholesalerId, wholesalerId), isNotNull(payment)))
    .orderBy(desc(createdAt))
    .limit(1);
  return last?.payment ?? 'owed';
}

/** Puts a request's new invoices into files. */
export async function fileRequest(
  tx: Tx,
  { id: requestId, yearMonth, wholesalerId }: HometaxQuery & { id: string },
): Promise<void> {
  const taken = await lockFilesOfMonth(tx, { yearMonth, wholesalerId });
  const payment = await usualPayment(tx, wholesalerId);
  const rows = await tx
    .select({ id: invoiceAsks.id, taxType: invoices.taxType })
    .from(invoiceAsks)
    .innerJoin(invoices, eq(invoices.id, invoiceAsks.invoiceId))
    .where(and(eq(invoiceAsks.requestId, requestId), eq(invoiceAsks.kind, 'new')))
    .orderBy(invoiceAsks.id);
  const files = TAX_TYPES.flatMap((taxType) => {
    const sheets = chunks(idsOf(rows.filter((row) => row.taxType === taxType)), HOMETAX_ROWS_PER_FILE);
    const parts = freeParts(taken, taxType, sheets.length);
    return sheets.map((askIds, index) => ({
      wholesalerId,
      yearMonth,
      taxType,
      part: parts[index]!,
      requestId,
      askIds,
      payment,
    }));
  });
  if (files.length > 0) await tx.insert(hometaxFiles).values(files);
}

export async function writeHometaxFile(db: Db, file: HometaxFile, payment = file.payment): Promise<Download> {
  const rows = await loadAsks(db, inArray(invoiceAsks.id, file.askIds));
  const { name } = describeFile(file, found(rows[0]).supplier, rows);
  return {
    name,
    type: XLSX_TYPE,
    body: await drawInWorker('hometaxSheet', { taxType: file.taxType, payment, invoices: rows }),
  };
}
