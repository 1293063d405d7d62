import { familyKey, type Item } from '@flower/domain/itemNames';
import { chunks } from '@flower/domain/lists';
import { roundWon } from '@flower/domain/money';
import type { ItemList, MainItems } from '@flower/domain/prices';
import { and, between, countDistinct, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { boughtLines } from '../../db/schema/items';
import { wholesalers } from '../../db/schema/wholesalers';
import { findWholesaler } from '../../ledger/wholesalers/directory';
import { isPricedLine } from '../items/lines';
import { loadShopItems, spellingsByItem } from '../items/shopItems';
import type { ShopPeriod } from './scope';

const MAIN_ITEM_COUNT = 8;
/** Other requests get a turn between steps. */
const ITEMS_IN_STEP = 25;

type ItemTotal = Item & { purchaseCount: number; totalAmount: number };

async function sumItems(
  db: Db,
  items: [item: Item, spellings: string[]][],
  which: SQL | undefined,
): Promise<ItemTotal[]> {
  const isOfItem = sql`${boughtLines.spelling} = any(array(select json_array_elements_text(item.spellings)))`;
  const totals = db
    .select({
      purchaseCount: countDistinct(boughtLines.receiptId).as('purchases'),
      paidTenths: sumOf(boughtLines.paidTenths).as('paid'),
    })
    .from(boughtLines)
    .where(and(isOfItem, which))
    .as('totals');
  const rows = await db
    .select({ purchaseCount: totals.purchaseCount, paidTenths: totals.paidTenths })
    .from(
      sql`json_array_elements(${JSON.stringify(items.map(([, spellings]) => spellings))}::json) with ordinality item (spellings, place)`,
    )
    .crossJoinLateral(totals)
    .orderBy(sql`item.place`);
  return rows
    .map(({ purchaseCount, paidTenths }, place) => ({
      ...items[place]![0],
      purchaseCount,
      totalAmount: roundWon(paidTenths / 10),
    }))
    .filter(({ purchaseCount }) => purchaseCount > 0);
}

async function totalsByItem(db: Db, shopId: string, which: SQL | undefined): Promise<ItemTotal[]> {
  const items = spellingsByItem(await loadShopItems(db, shopId));
  const totals = [];
  for (const step of chunks([...items], ITEMS_IN_STEP)) {
    totals.push(...(await sumItems(db, step, and(eq(boughtLines.shopId, shopId), which))));
  }
  return totals;
}

export async function listItems(db: Db, shopId: string): Promise<ItemList> {
  const items = (await totalsByItem(db, shopId, isPricedLine)).sort((a, b) => b.purchaseCount - a.purchaseCount);
  return { items: items.map((item) => ({ ...item, familyKey: familyKey(item) })) };
}

/** What she spent most on at one wholesaler. */
export async function mainItems(db: Db, { shopId, from, to }: ShopPeriod, id: string): Promise<MainItems> {
  const wholesalerId = (await findWholesaler(db, id))?.mergedInto ?? id;
  const itsIds = await db
    .select({ id: wholesalers.id })
    .from(wholesalers)
    .where(or(eq(wholesalers.id, wholesalerId), eq(wholesalers.mergedInto, wholesalerId)));
  const there = and(
    inArray(
      boughtLines.wholesalerId,
      itsIds.map((row) => row.id),
    ),
    between(boughtLines.purchaseDate, from, to),
  );
  const items = (await totalsByItem(db, shopId, there)).sort((a, b) => b.totalAmount - a.totalAmount);
  return { wholesalerId, items: items.slice(0, MAIN_ITEM_COUNT) };
}
