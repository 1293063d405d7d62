import type { ItemList, MainItems } from '@flower/domain/reports';
import { and, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { ofWholesaler } from '../../ledger/wholesalers/directory';
import { isPricedLine, isReadableLine, paidTenths } from './lines';
import { inShopPeriod, type ShopPeriod } from './scope';

const MAIN_ITEM_COUNT = 8;
const { itemKey, itemName } = receiptLines;

const SPELLING = { itemKey, itemName, uses: sql`count(*)`.as('uses') };

/** Folds an item's spellings into one row, under the commonest. */
function itemOf(spellings: Record<keyof typeof SPELLING, SQLWrapper>) {
  return {
    itemKey: sql<string>`${spellings.itemKey}`,
    itemName: sql<string>`(array_agg(${spellings.itemName} order by ${spellings.uses} desc, ${spellings.itemName}))[1]`,
    purchaseCount: sumOf(spellings.uses),
  };
}

function pricedItems(db: Db, shopId: string) {
  const spellings = db
    .select(SPELLING)
    .from(receiptLines)
    .where(and(eq(receiptLines.shopId, shopId), isPricedLine, isReadableLine))
    .groupBy(itemKey, itemName)
    .as('spellings');
  const item = itemOf(spellings);
  return db
    .select(item)
    .from(spellings)
    .groupBy(spellings.itemKey)
    .orderBy(desc(item.purchaseCount), spellings.itemKey);
}

export async function listItems(db: Db, shopId: string): Promise<ItemList> {
  return { items: await pricedItems(db, shopId) };
}

function wholesalerItems(db: Db, scope: ShopPeriod, wholesalerId: string) {
  const spellings = db
    .select({ ...SPELLING, paid: sql`sum(${paidTenths})`.as('paid') })
    .from(receipts)
    .innerJoin(receiptLines, eq(receiptLines.receiptId, receipts.id))
    .where(and(inShopPeriod(scope), ofWholesaler(receipts.wholesalerId, wholesalerId), isReadableLine))
    .groupBy(itemKey, itemName)
    .as('spellings');
  const totalAmount = sql`round(sum(${spellings.paid})::numeric / 10)`.mapWith(Number);
  return db
    .select({ ...itemOf(spellings), totalAmount })
    .from(spellings)
    .groupBy(spellings.itemKey)
    .orderBy(desc(totalAmount), spellings.itemKey)
    .limit(MAIN_ITEM_COUNT);
}

/** What she spent most on at one wholesaler. */
export async function mainItems(db: Db, scope: ShopPeriod, wholesalerId: string): Promise<MainItems> {
  return { items: await wholesalerItems(db, scope, wholesalerId) };
}
