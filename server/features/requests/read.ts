import type { Payment } from '@flower/domain/invoiceWord';
import { chunks } from '@flower/domain/lists';
import type { InvoiceRequest, RequestDetail, RequestScope } from '@flower/domain/requests';
import { and, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { isLinkLive, linkPath } from '../../core/links';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { invoices } from '../../db/schema/invoices';
import { hometaxFiles, invoiceAsks, invoiceRequests } from '../../db/schema/requests';
import { wholesalers } from '../../db/schema/wholesalers';
import { loadAskHeads, type AskHead } from '../../ledger/invoices/asks';
import { isRemindedByHand } from '../../ledger/invoices/reminding';
import { idsOf } from '../../ledger/invoices/words';
import { ofWholesaler } from '../../ledger/wholesalers/directory';
import { reminderMessage, requestMessage } from '../../templates/requestLetter';
import { byShop } from '../../templates/wording';
import {
  describeTaken,
  selectFiles,
  writeHometaxFile,
  type Download,
  type HometaxFile,
} from '../documents/hometaxFiles';

export type RequestRow = typeof invoiceRequests.$inferSelect;
export type LoadedRequest = RequestRow & InvoiceRequest;

const ROWS_AT_ONCE = 200;

export const unansweredCount = sql`(select count(*) from ${invoiceAsks} a join ${invoices} i on i.id = a.invoice_id
  where a.request_id = ${invoiceRequests}.id and a.is_current and a.answer is null and i.status = 'requested')`.mapWith(
  Number,
);

export async function readRequest({ db, publicUrl }: Services, id: string): Promise<LoadedRequest> {
  const [row] = await db
    .select({
      ...getTableColumns(invoiceRequests),
      wholesalerId: sql<string>`coalesce(${wholesalers.mergedInto}, ${wholesalers.id})`,
      wholesalerName: wholesalers.name,
      invoiceIds: sql<string[]>`(select coalesce(jsonb_agg(distinct a.invoice_id), '[]')
        from ${invoiceAsks} a where a.request_id = ${invoiceRequests.id})`,
      unansweredCount,
      needsReminder: sql<boolean>`${isRemindedByHand()} and ${unansweredCount} > 0`,
      isLinkLive,
    })
    .from(invoiceRequests)
    .innerJoin(wholesalers, eq(wholesalers.id, invoiceRequests.wholesalerId))
    .where(and(eq(invoiceRequests.id, id), ne(invoiceRequests.delivery, 'draft')));
  const request = { ...found(row), url: publicUrl() + linkPath(row!.token) };
  return { ...request, message: (request.needsReminder ? reminderMessage : requestMessage)(request) };
}

export async function readRequests(services: Services, ids: string[]): Promise<InvoiceRequest[]> {
  const items = [];
  for (const id of ids) {
    items.push(await readRequest(services, id));
    await services.giveWay();
  }
  return items;
}

export function inRequestScope({ yearMonth, wholesalerId }: RequestScope): SQL | undefined {
  return and(eq(invoiceRequests.yearMonth, yearMonth), ofWholesaler(invoiceRequests.wholesalerId, wholesalerId));
}

/** Oldest first. */
export async function listRequests(services: Services, scope: RequestScope): Promise<InvoiceRequest[]> {
  const { id, delivery, createdAt } = invoiceRequests;
  const rows = await services.db
    .select({ id })
    .from(invoiceRequests)
    .where(and(inRequestScope(scope), ne(delivery, 'draft')))
    .orderBy(createdAt, id);
  return readRequests(services, idsOf(rows));
}

/** A request's rows by shop name, each as `load` gives it. */
export async function rowsOf<Row extends AskHead>(
  { db, giveWay }: Services,
  requestId: string,
  load: (db: Db, which: SQL) => Promise<Row[]>,
): Promise<Row[]> {
  const ids = idsOf(
    await db.select({ id: invoiceAsks.id }).from(invoiceAsks).where(eq(invoiceAsks.requestId, requestId)),
  );
  const rows: Row[] = [];
  for (const step of chunks(ids, ROWS_AT_ONCE)) {
    rows.push(...(await load(db, inArray(invoiceAsks.id, step))));
    await giveWay();
  }
  return rows.sort(byShop);
}

export function filesOf(db: Db, requestId: string): Promise<HometaxFile[]> {
  return selectFiles(db, eq(hometaxFiles.requestId, requestId));
}

export async function writeRequestFile(
  db: Db,
  requestId: string,
  { taxType, part }: Pick<HometaxFile, 'taxType' | 'part'>,
  payment?: Payment,
): Promise<Download> {
  const file = (await filesOf(db, requestId)).find((each) => each.taxType === taxType && each.part === part);
  return writeHometaxFile(db, found(file), payment);
}

export async function readRequestDetail(services: Services, id: string): Promise<RequestDetail> {
  return {
    ...(await readRequest(services, id)),
    statementUrl: `/invoice-requests/${id}/statement`,
    files: await describeTaken(services.db, await filesOf(services.db, id)),
    rows: (await rowsOf(services, id, loadAskHeads)).map((row) => ({ ...row, shopName: row.buyer.name })),
  };
}
