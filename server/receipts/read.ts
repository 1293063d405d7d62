import type { Page } from '@flower/domain/api';
import { monthPeriod } from '@flower/domain/dates';
import { COUNTED_STATUSES, type Receipt, type ReceiptDetail, type ReceiptQuery } from '@flower/domain/receipts';
import { and, between, eq, getTableColumns, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/sessions';
import type { Db } from '../db/database';
import { found } from '../db/results';
import { receiptLines, receipts } from '../db/schema/receipts';
import { wholesalers } from '../db/schema/wholesalers';
import { inScope } from '../http/access';
import { keyset } from '../http/paging';
import { ofWholesaler } from '../wholesalers/directory';
import { hasCoverage } from '../reports/coverage';
import { isPricedLine, listsItem } from '../reports/lines';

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
  >`(select stall.name from ${wholesalers} stall where stall.id = ${receipts}.wholesaler_id)`,
};

export const isCountedReceipt = inArray(receipts.status, [...COUNTED_STATUSES]);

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
    query.duplicate === undefined ? undefined : eq(receipts.duplicate, query.duplicate),
    query.coverage && and(isCountedReceipt, hasCoverage(query.coverage)),
    query.item ? listsItem(query.item) : undefined,
    query.pricedItem ? listsItem(query.pricedItem, isPricedLine) : undefined,
  ];
}

export async function listReceipts(db: Db, caller: Caller, query: ReceiptQuery): Promise<Page<Receipt>> {
  const rows = await db
    .select(receiptFields)
    .from(receipts)
    .where(and(inScope(receipts.shopId, caller, query.shopId), ...filters(query), newestFirst.after(query.cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(query.limit + 1);
  return newestFirst.page(rows, query);
}

export async function findReceipt(db: Db, caller: Caller, id: string): Promise<Receipt | undefined> {
  const [receipt] = await db
    .select(receiptFields)
    .from(receipts)
    .where(and(eq(receipts.id, id), inScope(receipts.shopId, caller)));
  return receipt;
}

export async function readReceipt(db: Db, caller: Caller, id: string): Promise<ReceiptDetail> {
  const receipt = found(await findReceipt(db, caller, id));
  const lines = await db
    .select()
    .from(receiptLines)
    .where(eq(receiptLines.receiptId, id))
    .orderBy(receiptLines.position);
  return { ...receipt, lines };
}
