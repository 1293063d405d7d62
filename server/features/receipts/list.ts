import { monthPeriod } from '@flower/domain/dates';
import { sum } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import type { ReceiptPage, ReceiptQuery } from '@flower/domain/receipts';
import { and, between, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { inScope, scopedShopId } from '../../core/access';
import type { Caller } from '../../core/actors';
import { keyset, pageRows } from '../../core/http/paging';
import { countOf, sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { receipts } from '../../db/schema/receipts';
import { isCountedReceipt, isWaitingReceipt } from '../../ledger/receipts/states';
import { ofWholesaler } from '../../ledger/wholesalers/directory';
import { itemFilter } from '../items/receiptFilter';
import { hasCoverage } from '../reports/coverage';
import { readRows } from './rows';
import { foundBy, type Found } from './search';

const SORT_KEYS = { purchaseDate: receipts.purchaseDate, createdAt: receipts.createdAt, id: receipts.id };
const newestFirst = keyset('desc', SORT_KEYS);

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
  ];
}

/** One pass sums each day of the page and, as one more group, all the rest of the list if that is wanted. */
async function sumList(
  db: Db,
  listed: SQL | undefined,
  items: ReceiptPage['items'],
  withTotals: boolean,
): Promise<Pick<ReceiptPage, 'days' | 'totals'>> {
  const [newest, oldest] = [items[0], items.at(-1)];
  const onPage =
    newest && oldest ? between(receipts.purchaseDate, oldest.purchaseDate, newest.purchaseDate) : sql`false`;
  const groups = await db
    .select({
      purchaseDate: sql<string | null>`case when ${onPage} then ${receipts.purchaseDate}::text end`.as('day'),
      count: countOf(),
      totalAmount: sumOf(receipts.totalAmount, isCountedReceipt),
      receiptCount: countOf(isCountedReceipt),
      processingCount: countOf(isWaitingReceipt),
    })
    .from(receipts)
    .where(and(listed, withTotals ? undefined : onPage))
    .groupBy(({ purchaseDate }) => purchaseDate)
    .orderBy(({ purchaseDate }) => desc(purchaseDate));
  const days = groups.flatMap(({ purchaseDate, ...figures }) => (purchaseDate ? { purchaseDate, ...figures } : []));
  if (!withTotals) return { days };
  const all = (figure: keyof NonNullable<ReceiptPage['totals']>): number => sum(groups.map((group) => group[figure]));
  const totals = {
    count: all('count'),
    totalAmount: all('totalAmount'),
    receiptCount: all('receiptCount'),
    processingCount: all('processingCount'),
  };
  return { days, totals };
}

async function searched(db: Db, caller: Caller, { q, shopId: requested }: ReceiptQuery): Promise<Found | undefined> {
  if (!q) return undefined;
  const shopId = scopedShopId(caller, requested);
  if (!shopId) throw new Refusal('required', { field: 'shopId' });
  return foundBy(db, shopId, q);
}

export async function listReceipts(db: Db, caller: Caller, query: ReceiptQuery): Promise<ReceiptPage> {
  const found = await searched(db, caller, query);
  const listed = and(
    inScope(receipts.shopId, caller, query.shopId),
    ...filters(query),
    await itemFilter(db, scopedShopId(caller, query.shopId), query),
    found?.condition,
  );
  const keys = await db
    .select(SORT_KEYS)
    .from(receipts)
    .where(and(listed, newestFirst.after(query.cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(pageRows(query));
  const { items, nextCursor } = newestFirst.page(keys, query);
  const page = { items: await readRows(db, items, found?.spellings), nextCursor };
  return query.totals ? { ...page, ...(await sumList(db, listed, page.items, !query.cursor)) } : page;
}
