import { monthPeriod } from '@flower/domain/dates';
import type { InvoiceScope } from '@flower/domain/invoices';
import { chunks } from '@flower/domain/lists';
import { sum } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { Readable } from 'node:stream';
import type { Actor } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { invoicesChanged } from '../events';
import { ofWholesaler, resolveWholesaler } from '../wholesalers/directory';
import { awaitsInvoice, fileReceipts, fromSources, resumInvoices } from './filing';

/** The embedded database has one connection, so a month is many short transactions and not one long one. */
const SHOPS_AT_ONCE = 2;
/** On a PostgreSQL server. */
const STEPS_AT_ONCE = 3;

/** Resolves to the number of invoices that gained receipts. */
async function createForShops(
  tx: Tx,
  shopIds: string[],
  { yearMonth, status }: InvoiceScope,
  wanted: SQL | undefined,
): Promise<number> {
  const waiting = and(inArray(receipts.shopId, shopIds), wanted);
  const firstStatus = sql`case when ${wholesalers.isPartner} then 'requested' else 'self_issue' end`;
  await tx.execute(sql`
    insert into ${invoices} (shop_id, wholesaler_id, year_month, tax_type, status)
    select distinct ${receipts.shopId}, ${receipts.wholesalerId}, ${yearMonth}::text, ${receipts.taxType}, ${firstStatus}
    from ${receipts} join ${wholesalers} on ${wholesalers.id} = ${receipts.wholesalerId}
    where ${and(waiting, awaitsInvoice, status && eq(firstStatus, status))}
    on conflict do nothing`);
  const theirInvoices = and(
    inArray(invoices.shopId, shopIds),
    eq(invoices.yearMonth, yearMonth),
    status && eq(invoices.status, status),
  );
  const filled = await fileReceipts(tx, and(waiting, theirInvoices));
  await resumInvoices(tx, filled);
  if (filled.length > 0) await tx.emit(invoicesChanged);
  return filled.length;
}

/**
 * Puts a month's waiting receipts, or those of them that `only` picks, on invoices, making those that are missing.
 * Resolves to how many were made or grew.
 */
export async function createInvoices(
  services: Services,
  actor: Actor,
  scope: InvoiceScope,
  only?: SQL,
): Promise<number> {
  const { db, giveWay, settings } = services;
  const { yearMonth, shopId } = scope;
  const wholesalerId = scope.wholesalerId && (await resolveWholesaler(db, scope.wholesalerId)).id;
  const { from, to } = monthPeriod(yearMonth);
  const wanted = and(
    between(receipts.purchaseDate, from, to),
    ofWholesaler(receipts.wholesalerId, wholesalerId),
    fromSources(scope.includeScanProxy),
    only,
  );

  if (shopId && !(await db.$count(shops, eq(shops.id, shopId)))) throw new Refusal('not_found');
  const concerned = shopId
    ? [{ id: shopId }]
    : await db.selectDistinct({ id: receipts.shopId }).from(receipts).where(and(awaitsInvoice, wanted));

  const createStep = async (shopIds: string[]): Promise<number> => {
    const filled = await change(services, actor, shopIds, (tx) => createForShops(tx, shopIds, scope, wanted));
    await giveWay();
    return filled;
  };
  const steps = chunks(concerned.map(({ id }) => id).sort(), SHOPS_AT_ONCE);
  const concurrency = settings.DATABASE_URL ? STEPS_AT_ONCE : 1;
  return sum(await Readable.from(steps).map(createStep, { concurrency }).toArray());
}
