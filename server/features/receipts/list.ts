import type { Page } from '@flower/domain/api';
import { monthPeriod } from '@flower/domain/dates';
import type { Receipt, ReceiptQuery } from '@flower/domain/receipts';
import { and, between, eq, gte, lte, type SQL } from 'drizzle-orm';
import { inScope } from '../../core/access';
import type { Caller } from '../../core/actors';
import { keyset, pageRows } from '../../core/http/paging';
import type { Db } from '../../db/database';
import { receipts } from '../../db/schema/receipts';
import { receiptFields } from '../../ledger/receipts/read';
import { isCountedReceipt } from '../../ledger/receipts/states';
import { ofWholesaler } from '../../ledger/wholesalers/directory';
import { hasCoverage } from '../reports/coverage';
import { isPricedLine, listsItem } from '../reports/lines';

const newestFirst = keyset('desc', {
  purchaseDate: receipts.purchaseDate,
  createdAt: receipts.createdAt,
  id: receipts.id,
});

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

export async function listReceipts(db: Db, caller: Caller, query: ReceiptQuery): Promise<Page<Receipt>> {
  const rows = await db
    .select(receiptFields)
    .from(receipts)
    .where(and(inScope(receipts.shopId, caller, query.shopId), ...filters(query), newestFirst.after(query.cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(pageRows(query));
  return newestFirst.page(rows, query);
}
