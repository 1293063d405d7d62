import { monthPeriod } from '@flower/domain/dates';
import type { Invoice, InvoiceScope } from '@flower/domain/invoices';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import { Refusal } from '@flower/domain/problems';
import { and, between, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { Readable } from 'node:stream';
import type { Db } from '../../db/database';
import { lockShops } from '../../db/locks';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import type { Services } from '../../core/services';
import { resolveWholesaler } from '../../features/wholesalers/wholesalers';
import { ofWholesaler } from '../wholesalers/directory';
import { awaitsInvoice, fileReceipts, fromSources, resumInvoices } from './filing';
import { selectInvoices } from './read';

/** The embedded database has one connection, so a month is many short transactions and not one long one. */
const SHOPS_AT_ONCE = 3;
/** On a PostgreSQL server. */
const BATCHES_AT_ONCE = 3;

async function* shopBatches(db: Db, which: SQL): AsyncIterable<string[]> {
  for (let last: string | undefined; ;) {
    const rows = await db
      .select({ id: shops.id })
      .from(shops)
      .where(and(which, last ? gt(shops.id, last) : undefined))
      .orderBy(shops.id)
      .limit(SHOPS_AT_ONCE);
    if (rows.length === 0) return;
    yield rows.map(({ id }) => id);
    last = rows.at(-1)!.id;
  }
}

async function createForShops(tx: Db, shopIds: string[], yearMonth: string, wanted: SQL | undefined): Promise<void> {
  await lockShops(tx, shopIds);
  const waiting = and(inArray(receipts.shopId, shopIds), wanted);
  await tx.execute(sql`
    insert into ${invoices} (shop_id, wholesaler_id, year_month, tax_type, status)
    select distinct ${receipts.shopId}, ${receipts.wholesalerId}, ${yearMonth}::text, ${receipts.taxType},
      case when ${wholesalers.isPartner} then 'requested' else 'self_issue' end
    from ${receipts} join ${wholesalers} on ${wholesalers.id} = ${receipts.wholesalerId}
    where ${and(waiting, awaitsInvoice)}
    on conflict do nothing`);
  const theirInvoices = and(inArray(invoices.shopId, shopIds), eq(invoices.yearMonth, yearMonth));
  await resumInvoices(tx, await fileReceipts(tx, and(waiting, theirInvoices)));
}

/** Puts a month's waiting receipts on invoices, making those that are missing. Returns every invoice in the scope. */
export async function createInvoices(
  { db, giveWay, live, settings }: Services,
  scope: InvoiceScope,
): Promise<Invoice[]> {
  const { yearMonth, shopId } = scope;
  const wholesalerId = scope.wholesalerId && (await resolveWholesaler(db, scope.wholesalerId)).id;
  const { from, to } = monthPeriod(yearMonth);
  const wanted = and(
    between(receipts.purchaseDate, from, to),
    ofWholesaler(receipts.wholesalerId, wholesalerId),
    fromSources(scope.includeScanProxy),
  );
  const inScope = and(eq(invoices.yearMonth, yearMonth), ofWholesaler(invoices.wholesalerId, wholesalerId));

  // `offset 0` keeps each test to one index look-up a shop, where the planner would read the whole month first.
  const hasWork = shopId
    ? eq(shops.id, shopId)
    : sql`(exists (select from ${receipts} where ${and(eq(receipts.shopId, shops.id), awaitsInvoice, wanted)} offset 0)
        or exists (select from ${invoices} where ${and(eq(invoices.shopId, shops.id), inScope)} offset 0))`;
  const createBatch = async (shopIds: string[]): Promise<Invoice[]> => {
    await db.transaction((tx) => createForShops(tx, shopIds, yearMonth, wanted));
    const made = await selectInvoices(db, and(inScope, inArray(invoices.shopId, shopIds)));
    await giveWay();
    return made;
  };

  if (shopId && !(await db.$count(shops, hasWork))) throw new Refusal('not_found');
  const concurrency = settings.DATABASE_URL ? BATCHES_AT_ONCE : 1;
  const items: Invoice[] = (
    await Readable.from(shopBatches(db, hasWork)).map(createBatch, { concurrency }).toArray()
  ).flat();
  live.changed([...new Set(items.flatMap((invoice) => invoice.shopId ?? []))], RECEIPT_TOPICS);
  return items;
}
