import { monthPeriod } from '@flower/domain/dates';
import { DESK_COUNTS, type Desk, type DeskCount, type DeskQuery, type DeskTally } from '@flower/domain/desk';
import { invoiceDueDate } from '@flower/domain/dueDate';
import { and, between, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { countOf, sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { awaitsInvoice, isInvoiceOf } from '../../ledger/invoices/filing';
import { matchesFilter, stage } from '../../ledger/invoices/stages';
import { isWaitingReceipt } from '../../ledger/receipts/states';
import { ofWholesaler } from '../../ledger/wholesalers/directory';

const byName = new Intl.Collator('ko', { numeric: true });

const emptyTally = (): DeskTally => ({
  invoiceCount: 0,
  totalAmount: 0,
  counts: Object.fromEntries(DESK_COUNTS.map((name) => [name, 0])) as DeskTally['counts'],
});

const narrowed = (table: typeof invoices | typeof receipts, { shopId, wholesalerId }: DeskQuery): SQL | undefined =>
  and(shopId ? eq(table.shopId, shopId) : undefined, ofWholesaler(table.wholesalerId, wholesalerId));

function countInvoices(db: Db, query: DeskQuery) {
  const { yearMonth, by } = query;
  return db
    .select({
      id: invoices[`${by}Id`],
      stage,
      count: countOf(),
      totalAmount: sumOf(invoices.totalAmount),
      overdue: countOf(matchesFilter('overdue')),
      late: countOf(matchesFilter('late')),
      changed: countOf(matchesFilter('changed')),
    })
    .from(invoices)
    .where(and(eq(invoices.yearMonth, yearMonth), narrowed(invoices, query)))
    .groupBy(sql`1, 2`);
}

async function countReceipts(db: Db, query: DeskQuery) {
  const { yearMonth, by } = query;
  const { from, to } = monthPeriod(yearMonth);
  const inMonth = and(between(receipts.purchaseDate, from, to), narrowed(receipts, query));
  const id = receipts[`${by}Id`];
  const unprocessed = await db
    .select({ id, unprocessed: countOf() })
    .from(receipts)
    .where(and(inMonth, isWaitingReceipt))
    .groupBy(id);
  // Counts first and joins after, so that each invoice is looked up once and not once for each of its receipts.
  const { shopId, wholesalerId, taxType, source } = receipts;
  const alike = db
    .select({ shopId, wholesalerId, taxType, source, receipts: sql`count(*)`.as('receipts') })
    .from(receipts)
    .where(and(inMonth, awaitsInvoice))
    .groupBy(shopId, wholesalerId, taxType, source)
    .as('alike');
  const waiting = await db
    .select({
      id: alike[`${by}Id`],
      ready: sumOf(alike.receipts, sql`${alike.source} = 'camera' and ${invoices.id} is null`),
      scanned: sumOf(alike.receipts, sql`${alike.source} = 'scan_proxy'`),
    })
    .from(alike)
    .leftJoin(invoices, and(isNotNull(invoices.closedAt), isInvoiceOf(alike, yearMonth)))
    .groupBy(alike[`${by}Id`]);
  return [...unprocessed, ...waiting];
}

function describeGroups(db: Db, by: DeskQuery['by'], ids: string[]) {
  const { id, name, marketName, isPartner } = wholesalers;
  return by === 'wholesaler'
    ? db.select({ id, name, detail: marketName, isPartner }).from(wholesalers).where(inArray(id, ids))
    : db
        .select({ id: shops.id, name: shops.name, detail: shops.representative, isPartner: sql<boolean>`false` })
        .from(shops)
        .where(inArray(shops.id, ids));
}

/** Counts only, so that it stays cheap to refresh while thousands of invoices go out. */
export async function readDesk(db: Db, query: DeskQuery): Promise<Desk> {
  const whole = emptyTally();
  const tallies = new Map<string | null, DeskTally>();
  function add(id: string | null, counts: Partial<Record<DeskCount, number>>, invoiceCount = 0, amount = 0): void {
    const own = tallies.get(id) ?? tallies.set(id, emptyTally()).get(id)!;
    for (const tally of [whole, own]) {
      tally.invoiceCount += invoiceCount;
      tally.totalAmount += amount;
      for (const name of DESK_COUNTS) tally.counts[name] += counts[name] ?? 0;
    }
  }
  for (const { id, stage, count, totalAmount, ...alerts } of await countInvoices(db, query)) {
    add(id, { ...alerts, [stage]: count }, count, totalAmount);
  }
  for (const { id, ...counts } of await countReceipts(db, query)) add(id, counts);

  const ids = [...tallies.keys()].filter((id) => id !== null);
  const named = (await describeGroups(db, query.by, ids)).sort(
    (a, b) => byName.compare(a.name, b.name) || a.id.localeCompare(b.id),
  );
  const unnamed = tallies.has(null) ? [{ id: null, name: null, detail: null, isPartner: false }] : [];
  const groups = [...named, ...unnamed].map((group) => ({ ...group, ...tallies.get(group.id)! }));
  return { ...whole, dueDate: invoiceDueDate(query.yearMonth), groups };
}
