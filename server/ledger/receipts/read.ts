import type { Page } from '@flower/domain/api';
import { monthPeriod } from '@flower/domain/dates';
import { COUNTED_STATUSES, type Receipt, type ReceiptDetail, type ReceiptQuery } from '@flower/domain/receipts';
import { and, between, eq, getTableColumns, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../../core/sessions';
import { perDatabase, type Db } from '../../db/database';
import { found } from '../../db/results';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { wholesalers } from '../../db/schema/wholesalers';
import { inScope, scopedShopId } from '../../core/access';
import { keyset, pageRows } from '../../core/http/paging';
import { ofWholesaler } from '../wholesalers/directory';
import { hasCoverage } from '../../features/reports/coverage';
import { isPricedLine, listsItem } from '../../features/reports/lines';

const newestFirst = keyset('desc', {
  purchaseDate: receipts.purchaseDate,
  createdAt: receipts.createdAt,
  id: receipts.id,
});

/** A receipt as the API returns it, for `select` or `returning`. */
export const receiptFields = {
  ...getTableColumns(receipts),
  wholesalerName: sql<
    string | null
  >`(select wholesaler.name from ${wholesalers} wholesaler where wholesaler.id = ${receipts}.wholesaler_id)`,
};

/** Written into the statement: a list of parameters is built anew for every row. */
export const isCountedReceipt = inArray(receipts.status, [...COUNTED_STATUSES]).inlineParams();

function filters(query: ReceiptQuery): (SQL | undefined)[] {
  const { month, from, to, wholesalerId, status, taxType, invoiceId, scanRequestId } = query;
  const period = month ? monthPeriod(month) : undefined;
  return [
    period && between(receipts.purchaseDate, period.from, period.to),
    from ? gte(receipts.purchaseDate, from) : undefined,
    to ? lte(receipts.purchaseDate, to) : undefined,
    ofWholesaler(receipts.wholesalerId, wholesalerId),
    status === 'counted' ? isCountedReceipt : status && eq(receipts.status, status),
    taxType && eq(receipts.taxType, taxType),
    invoiceId ? eq(receipts.invoiceId, invoiceId) : undefined,
    scanRequestId ? eq(receipts.scanRequestId, scanRequestId) : undefined,
    query.source && eq(receipts.source, query.source),
    query.duplicate === undefined ? undefined : eq(receipts.duplicate, query.duplicate),
    query.coverage && and(isCountedReceipt, hasCoverage(query.coverage)),
    query.item ? listsItem(query.item) : undefined,
    query.pricedItem ? listsItem(query.pricedItem, isPricedLine) : undefined,
  ];
}

function selectReceipts(db: Db, which: SQL | undefined) {
  return db.select(receiptFields).from(receipts).where(which);
}

function selectPage(db: Db, which: SQL | undefined, limit: number) {
  return selectReceipts(db, which)
    .orderBy(...newestFirst.orderBy)
    .limit(pageRows({ limit }));
}

/** A shop's newest receipts, which every owner asks for all day, prepared once for each page size. */
const firstPage = perDatabase((db) => {
  const prepare = (limit: number) =>
    selectPage(db, eq(receipts.shopId, sql.placeholder('shopId')), limit).prepare(`newest_${limit}_receipts`);
  const bySize: ReturnType<typeof prepare>[] = [];
  return (limit: number) => (bySize[limit] ??= prepare(limit));
});

export async function listReceipts(db: Db, caller: Caller, query: ReceiptQuery): Promise<Page<Receipt>> {
  const shopId = scopedShopId(caller, query.shopId);
  const narrowed = and(...filters(query), newestFirst.after(query.cursor));
  const rows = await (shopId && !narrowed
    ? firstPage(db)(query.limit).execute({ shopId })
    : selectPage(db, and(inScope(receipts.shopId, caller, shopId), narrowed), query.limit));
  return newestFirst.page(rows, query);
}

const ID = sql.placeholder('id');
const receiptById = perDatabase((db) => selectReceipts(db, eq(receipts.id, ID)).prepare('receipt'));
const linesOfReceipt = perDatabase((db) =>
  db
    .select()
    .from(receiptLines)
    .where(eq(receiptLines.receiptId, ID))
    .orderBy(receiptLines.position)
    .prepare('receipt_lines'),
);

export async function findReceipt(db: Db, caller: Caller, id: string): Promise<Receipt | undefined> {
  const shopId = scopedShopId(caller);
  const [receipt] = await receiptById(db).execute({ id });
  return !shopId || receipt?.shopId === shopId ? receipt : undefined;
}

export async function readReceipt(db: Db, caller: Caller, id: string): Promise<ReceiptDetail> {
  const receipt = found(await findReceipt(db, caller, id));
  return { ...receipt, lines: await linesOfReceipt(db).execute({ id }) };
}
