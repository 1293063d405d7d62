import { familyKey, itemFinder, type Item, type ItemFinder } from '@flower/domain/itemNames';
import { groupBy } from '@flower/domain/lists';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { itemDecisions, shopSpellings } from '../../db/schema/items';

/** Some or all of a shop's spellings, each with the item that it stands for. */
export interface ShopItems {
  shopId: string;
  bySpelling: Map<string, Item>;
  find: ItemFinder;
}

/** `inArray` as one parameter, for a list of any length. */
export function isAnyOf(column: Column, values: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...values])})`;
}

export async function loadFinder(db: Db): Promise<ItemFinder> {
  const { itemKey, intoName, same } = itemDecisions;
  const merges = await db.select({ itemKey, intoName }).from(itemDecisions).where(eq(same, true));
  return itemFinder(new Map(merges.map((merge) => [merge.itemKey, merge.intoName])));
}

export async function loadShopItems(db: Db, shopId: string): Promise<ShopItems> {
  const find = await loadFinder(db);
  const { spelling, name } = shopSpellings;
  const rows = await db
    .select({ spelling, name })
    .from(shopSpellings)
    .where(eq(shopSpellings.shopId, shopId))
    .orderBy(spelling);
  const found = rows.map((row) => [row.spelling, find(row.name)] as const);
  // An item goes by one name, whichever of its spellings led to it.
  const items = new Map(found.map(([, item]) => [item.itemKey, item]));
  return { shopId, find, bySpelling: new Map(found.map(([written, { itemKey }]) => [written, items.get(itemKey)!])) };
}

export function spellingsByItem({ bySpelling }: ShopItems): Map<Item, string[]> {
  return groupBy(bySpelling.keys(), (spelling) => bySpelling.get(spelling)!);
}

/** The test for being the named item or, with `varieties`, of the same flower. */
export function itemTest(find: ItemFinder, name: string, varieties = false): (item: Item) => boolean {
  const wanted = find(name);
  return (item) => (varieties ? familyKey(item) === familyKey(wanted) : item.itemKey === wanted.itemKey);
}

export function narrowTo(shop: ShopItems, name: string, varieties?: boolean): ShopItems {
  return keepItems(shop, itemTest(shop.find, name, varieties));
}

export function keepItems(shop: ShopItems, isWanted: (item: Item) => boolean): ShopItems {
  return { ...shop, bySpelling: new Map([...shop.bySpelling].filter(([, item]) => isWanted(item))) };
}
