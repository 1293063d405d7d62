import { CATALOGUE } from '@flower/domain/catalogue';
import { groupBy } from '@flower/domain/lists';
import { isListed, type ItemFinder } from '@flower/domain/itemNames';
import { likelyPairs } from '@flower/domain/itemPairs';
import type { ItemPair, KnownItem } from '@flower/domain/items';
import { searchIndex } from '@flower/domain/search';
import { count, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { itemDecisions, shopSpellings } from '../../db/schema/items';
import { loadFinder } from './shopItems';

const MAX_LISTED = 200;

/** Every spelling on any shop's receipts. */
export function allSpellings(db: Db): Promise<{ spelling: string; name: string; shopCount: number }[]> {
  return db
    .select({ spelling: shopSpellings.spelling, name: sql<string>`min(${shopSpellings.name})`, shopCount: count() })
    .from(shopSpellings)
    .groupBy(shopSpellings.spelling)
    .orderBy(shopSpellings.spelling);
}

/** The most widely bought first. */
async function knownItems(db: Db, find: ItemFinder): Promise<KnownItem[]> {
  const starting = CATALOGUE.flatMap((item) => [item.name, ...item.aliases]).map((name) => ({ name, shopCount: 0 }));
  const spellings = [...starting, ...(await allSpellings(db))].map((row) => ({ ...row, item: find(row.name) }));
  return [...groupBy(spellings, ({ item }) => item.itemKey)]
    .map(([itemKey, its]) => ({
      itemKey,
      itemName: its[0]!.item.itemName,
      isListed: isListed(its[0]!.item),
      spellings: [...new Set(its.map(({ name }) => name))],
      shopCount: Math.max(...its.map(({ shopCount }) => shopCount)),
    }))
    .sort((a, b) => b.shopCount - a.shopCount);
}

export async function searchItems(db: Db, query: string): Promise<KnownItem[]> {
  return (await knownItems(db, await loadFinder(db)))
    .filter(
      ({ itemName, spellings }) => !query || [itemName, ...spellings].some((name) => searchIndex(name, query) >= 0),
    )
    .slice(0, MAX_LISTED);
}

export async function listPairs(db: Db): Promise<ItemPair[]> {
  const find = await loadFinder(db);
  const pairKey = (...pair: { itemKey: string }[]): string =>
    pair
      .map(({ itemKey }) => itemKey)
      .sort()
      .join(' ');
  const different = await db.select().from(itemDecisions).where(eq(itemDecisions.same, false));
  const ruledOut = new Set(different.map(({ itemName, intoName }) => pairKey(find(itemName), find(intoName))));
  return likelyPairs(await knownItems(db, find), ({ item, into }) => ruledOut.has(pairKey(item, into))).slice(
    0,
    MAX_LISTED,
  );
}
