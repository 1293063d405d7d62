import { familyKey, type Item } from '@flower/domain/itemNames';
import { roundWon } from '@flower/domain/money';
import type { ItemList, MainItems } from '@flower/domain/prices';
import { and, between, countDistinct, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { boughtLines } from '../../db/schema/items';
import { wholesalers } from '../../db/schema/wholesalers';
import { findWholesaler } from '../../ledger/wholesalers/directory';
import { isPricedLine } from '../items/lines';
import { loadShopItems } from '../items/shopItems';
import type { ShopPeriod } from './scope';

const MAIN_ITEM_COUNT = 8;

type ItemTotal = Item & { purchaseCount: number; totalAmount: number };

async function totalsByItem(db: Db, shopId: string, which: SQL | undefined): Promise<ItemTotal[]> {
  const { bySpelling } = await loadShopItems(db, shopId);
  const items = [...bySpelling.values()];
  const places = new Map(items.map((item, place) => [item, place]));
  const spellings = sql`unnest(${sql.param([...bySpelling.keys()])}::text[],
    ${sql.param(items.map((item) => places.get(item)))}::int[]) item (written, place)`;
  const place = sql<number>`item.place`;
  const rows = await db
    .select({ place, purchaseCount: countDistinct(boughtLines.receiptId), paidTenths: sumOf(boughtLines.paidTenths) })
    .from(boughtLines)
    .innerJoin(spellings, eq(boughtLines.spelling, sql`item.written`))
    .where(and(eq(boughtLines.shopId, shopId), which))
    .groupBy(place)
    .orderBy(place);
  return rows.map((row) => ({
    ...items[row.place]!,
    purchaseCount: row.purchaseCount,
    totalAmount: roundWon(row.paidTenths / 10),
  }));
}

export async function listItems(db: Db, shopId: string): Promise<ItemList> {
  const items = (await totalsByItem(db, shopId, isPricedLine)).sort((a, b) => b.purchaseCount - a.purchaseCount);
  return { items: items.map((item) => ({ ...item, familyKey: familyKey(item) })) };
}

/** What she spent most on at one wholesaler. */
export async function mainItems(db: Db, { shopId, from, to }: ShopPeriod, id: string): Promise<MainItems> {
  const wholesalerId = (await findWholesaler(db, id))?.mergedInto ?? id;
  const itsIds = db
    .select({ id: wholesalers.id })
    .from(wholesalers)
    .where(or(eq(wholesalers.id, wholesalerId), eq(wholesalers.mergedInto, wholesalerId)));
  const there = and(inArray(boughtLines.wholesalerId, itsIds), between(boughtLines.purchaseDate, from, to));
  const items = (await totalsByItem(db, shopId, there)).sort((a, b) => b.totalAmount - a.totalAmount);
  return { wholesalerId, items: items.slice(0, MAIN_ITEM_COUNT) };
}
