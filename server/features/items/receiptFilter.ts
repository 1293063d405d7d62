import { seoulDate, type Period } from '@flower/domain/dates';
import type { ItemFilter } from '@flower/domain/items';
import { FIRST_DATE } from '@flower/domain/periods';
import { NO_UNIT } from '@flower/domain/prices';
import { standardUnit } from '@flower/domain/units';
import { and, eq, exists, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { boughtLines } from '../../db/schema/items';
import { receipts } from '../../db/schema/receipts';
import { allSpellings } from './catalogue';
import { isPricedLine, linesWithin, settlerFor } from './lines';
import { isAnyOf, itemTest, loadFinder, loadShopItems, narrowTo } from './shopItems';

async function spellingsOf(db: Db, shopId: string | undefined, name: string, varieties?: boolean): Promise<string[]> {
  if (shopId) return [...narrowTo(await loadShopItems(db, shopId), name, varieties).bySpelling.keys()];
  const find = await loadFinder(db);
  const isWanted = itemTest(find, name, varieties);
  return (await allSpellings(db)).flatMap((row) => (isWanted(find(row.name)) ? row.spelling : []));
}

/** For a query on `receipts`: those behind a figure of the item reports. `unit` needs a shop, whose habits settle it. */
export async function itemFilter(
  db: Db,
  shopId: string | undefined,
  query: ItemFilter & Partial<Period>,
): Promise<SQL | undefined> {
  const { item, pricedItem, unit, varieties, from = FIRST_DATE, to = seoulDate() } = query;

  const lists = async (name: string, which?: SQL): Promise<SQL> => {
    const ofItem = isAnyOf(boughtLines.spelling, await spellingsOf(db, shopId, name, varieties));
    const ofReceipt = and(eq(boughtLines.shopId, receipts.shopId), eq(boughtLines.receiptId, receipts.id));
    return exists(
      db
        .select()
        .from(boughtLines)
        .where(and(ofReceipt, ofItem, which)),
    );
  };
  const prices = async (name: string): Promise<SQL> => {
    if (!unit || !shopId) return lists(name, isPricedLine);
    const shop = narrowTo(await loadShopItems(db, shopId), name, varieties);
    const bought = await linesWithin(db, shop, { from, to });
    const settle = await settlerFor(db, shop, bought);
    const wanted = standardUnit(unit);
    const lines = settle(bought).filter((line) => (line.unit ?? NO_UNIT) === wanted);
    return isAnyOf(receipts.id, new Set(lines.map((line) => line.receiptId)));
  };

  return and(item ? await lists(item) : undefined, pricedItem ? await prices(pricedItem) : undefined);
}
