import type { ItemList, MainItems } from '@flower/domain/reports';
import { and, desc, eq, sql } from 'drizzle-orm';
import { countOf, sumOf } from '../db/columns';
import { perDatabase, type Db } from '../db/database';
import { receiptLines, receipts } from '../db/schema/receipts';
import { isCountedReceipt } from '../receipts/read';
import { isPricedLine, isReadableLine, paidTenths } from './lines';
import { inShopPeriod, SHOP_ID, type ShopPeriod } from './scope';

const MAIN_ITEM_COUNT = 8;
const { itemKey, itemName } = receiptLines;

// Only counted receipts have lines, so this needs no join. An item goes by its commonest spelling.
const pricedItems = perDatabase((db) => {
  const spellings = db
    .select({ itemKey, itemName, uses: countOf().as('uses') })
    .from(receiptLines)
    .where(and(eq(receiptLines.shopId, SHOP_ID), isPricedLine))
    .groupBy(itemKey, itemName)
    .having(isReadableLine)
    .as('spellings');
  const purchaseCount = sumOf(spellings.uses);
  return db
    .select({
      itemKey: spellings.itemKey,
      itemName: sql<string>`(array_agg(${spellings.itemName} order by ${spellings.uses} desc, ${spellings.itemName}))[1]`,
      purchaseCount,
    })
    .from(spellings)
    .groupBy(spellings.itemKey)
    .orderBy(desc(purchaseCount), spellings.itemKey)
    .prepare('priced_items');
});

export async function listItems(db: Db, shopId: string): Promise<ItemList> {
  return { items: await pricedItems(db).execute({ shopId }) };
}

const stallItems = perDatabase((db) => {
  const totalAmount = sql`round(sum(${paidTenths}) / 10)`.mapWith(Number);
  return db
    .select({
      itemKey,
      itemName: sql<string>`mode() within group (order by ${itemName})`,
      purchaseCount: countOf(),
      totalAmount,
    })
    .from(receipts)
    .innerJoin(receiptLines, eq(receiptLines.receiptId, receipts.id))
    .where(
      and(inShopPeriod, isCountedReceipt, eq(receipts.wholesalerId, sql.placeholder('wholesalerId')), isReadableLine),
    )
    .groupBy(itemKey)
    .orderBy(desc(totalAmount), itemKey)
    .limit(MAIN_ITEM_COUNT)
    .prepare('stall_items');
});

/** What she spent most on at one stall. */
export async function mainItems(db: Db, scope: ShopPeriod, wholesalerId: string): Promise<MainItems> {
  return { items: await stallItems(db).execute({ ...scope, wholesalerId }) };
}
