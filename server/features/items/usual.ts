import { groupBy } from '@flower/domain/lists';
import type { UsualItem } from '@flower/domain/items';
import { roundWon } from '@flower/domain/money';
import { medianPrice, unitSettler, usualUnit, type BoughtLine } from '@flower/domain/purchases';
import { matchKey } from '@flower/domain/text';
import { and, ne } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { shopSpellings } from '../../db/schema/items';
import { latestLines } from './lines';
import { isAnyOf, loadShopItems, narrowTo, type ShopItems } from './shopItems';

const ENOUGH_LINES = 3;
const OTHER_SHOPS = 3;

/** The item's latest lines in a few other shops, for a shop that has hardly bought it. */
async function linesElsewhere(db: Db, { shopId, find }: ShopItems, name: string): Promise<BoughtLine[]> {
  const item = find(name);
  const bySpelling = new Map([name, item.itemName].map((written) => [matchKey(written), item]));
  const others = await db
    .selectDistinct({ shopId: shopSpellings.shopId })
    .from(shopSpellings)
    .where(and(isAnyOf(shopSpellings.spelling, bySpelling.keys()), ne(shopSpellings.shopId, shopId)))
    .limit(OTHER_SHOPS);
  return (await Promise.all(others.map((other) => latestLines(db, { ...other, find, bySpelling })))).flat();
}

/** For operators alone, since it may rest on other shops' receipts. */
export async function usualItem(db: Db, shopId: string, name: string): Promise<UsualItem> {
  const shop = narrowTo(await loadShopItems(db, shopId), name);
  const item = shop.find(name);
  const own = await latestLines(db, shop);
  const lines = own.length >= ENOUGH_LINES ? own : [...own, ...(await linesElsewhere(db, shop, name))];
  return {
    itemName: item.itemName,
    unit: usualUnit(item, own.some((line) => line.unit) ? own : lines),
    prices: [...groupBy(unitSettler(lines)(lines), (line) => line.unit)]
      .filter(([, ofUnit]) => ofUnit.length >= ENOUGH_LINES)
      .map(([unit, ofUnit]) => ({ unit, unitPrice: roundWon(medianPrice(ofUnit)) })),
  };
}
