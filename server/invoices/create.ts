import { monthPeriod } from '@flower/domain/dates';
import type { Invoice, InvoiceScope } from '@flower/domain/invoices';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { lockShops } from '../db/locks';
import { found } from '../db/results';
import { invoices } from '../db/schema/invoices';
import { receipts } from '../db/schema/receipts';
import { shops } from '../db/schema/shops';
import { wholesalers } from '../db/schema/wholesalers';
import type { Services } from '../services';
import { resolveWholesaler } from '../wholesalers/wholesalers';
import { ofWholesaler } from '../wholesalers/directory';
import { awaitsInvoice, fileReceipts, fromSources, resumInvoices } from './ledger';
import { selectInvoices } from './read';

/** The embedded database runs on the event loop, so a month is many short transactions and not one long one. */
const SHOPS_AT_ONCE = 3;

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
export async function createInvoices({ db, giveWay, live }: Services, scope: InvoiceScope): Promise<Invoice[]> {
  const { yearMonth, shopId } = scope;
  const wholesalerId = scope.wholesalerId && (await resolveWholesaler(db, scope.wholesalerId)).id;
  const { from, to } = monthPeriod(yearMonth);
  const wanted = and(
    between(receipts.purchaseDate, from, to),
    ofWholesaler(receipts.wholesalerId, wholesalerId),
    fromSources(scope.includeScanProxy),
  );
  const inScope = and(eq(invoices.yearMonth, yearMonth), ofWholesaler(invoices.wholesalerId, wholesalerId));

  const candidates = await db
    .select({ id: shops.id })
    .from(shops)
    .where(
      shopId
        ? eq(shops.id, shopId)
        : sql`${shops.id} in (select ${receipts.shopId} from ${receipts} where ${and(awaitsInvoice, wanted)}
            union select ${invoices.shopId} from ${invoices} where ${inScope})`,
    );
  if (shopId) found(candidates[0]);

  const items: Invoice[] = [];
  for (let start = 0; start < candidates.length; start += SHOPS_AT_ONCE) {
    const shopIds = candidates.slice(start, start + SHOPS_AT_ONCE).map(({ id }) => id);
    await db.transaction((tx) => createForShops(tx, shopIds, yearMonth, wanted));
    items.push(...(await selectInvoices(db, and(inScope, inArray(invoices.shopId, shopIds)))));
    await giveWay();
  }
  live.changed([...new Set(items.flatMap((invoice) => invoice.shopId ?? []))], RECEIPT_TOPICS);
  return items;
}
