import { monthOf, monthPeriod, seoulDate, shiftDate, shiftMonth, type Period } from '@flower/domain/dates';
import { groupBy } from '@flower/domain/lists';
import { familyKey } from '@flower/domain/itemNames';
import { roundWon } from '@flower/domain/money';
import { MAX_PRICE_BOOK_BYTES, RECENT_DAYS, type BookEntry, type PriceBook } from '@flower/domain/prices';
import { averagePrice, priceOf, unitSettler, type BoughtLine } from '@flower/domain/purchases';
import type { Db } from '../../db/database';
import { latestLines, linesWithin } from '../items/lines';
import { loadShopItems } from '../items/shopItems';
import { sellersOf } from './sellers';

/** More than the reply takes besides its two lists. */
const FRAME_BYTES = 100;

const entryKey = (line: BoughtLine): string => `${line.item.itemKey} ${line.unit ?? ''}`;
const bytesInList = (member: object): number => Buffer.byteLength(JSON.stringify(member)) + 1;

function rangeOf(lines: BoughtLine[]): BookEntry['recent'] {
  const prices = lines.map(priceOf).sort((a, b) => a - b);
  return prices.length > 0 ? { low: roundWon(prices[0]!), high: roundWon(prices.at(-1)!) } : null;
}

export async function priceBook(db: Db, shopId: string, today = seoulDate()): Promise<PriceBook> {
  const shop = await loadShopItems(db, shopId);
  const latest = await latestLines(db, shop);
  const settle = unitSettler(latest);
  const within = async (period: Period): Promise<Map<string, BoughtLine[]>> =>
    groupBy(settle(await linesWithin(db, shop, period)), entryKey);
  const recent = await within({ from: shiftDate(today, 1 - RECENT_DAYS), to: today });
  const lastYear = await within(monthPeriod(shiftMonth(monthOf(today), -12)));

  // A unit that she seldom buys may be missing from an item's latest lines, and still be in the last 30 days.
  const lastBought = [...new Map([...recent, ...groupBy(settle(latest), entryKey)]).values()].map((lines) => lines[0]!);
  const sellers = await sellersOf(db, lastBought);
  const wholesalers: PriceBook['wholesalers'] = [];
  const places = new Map<string, number>();
  const kept: { entry: BookEntry; family: string; lately: number }[] = [];
  let bytes = FRAME_BYTES;
  for (const line of lastBought.sort((a, b) => Date.parse(b.date) - Date.parse(a.date))) {
    const { wholesalerId, ...seller } = sellers.get(line.wholesalerId)!;
    const [lately = [], yearAgo] = [recent.get(entryKey(line)), lastYear.get(entryKey(line))];
    const entry = {
      itemName: line.item.itemName,
      unit: line.unit,
      last: { price: roundWon(priceOf(line)), date: line.date, seller: places.get(wholesalerId) ?? places.size },
      recent: rangeOf(lately),
      lastYear: yearAgo ? averagePrice(yearAgo) : null,
    };
    bytes += bytesInList(entry) + (places.has(wholesalerId) ? 0 : bytesInList(seller));
    if (bytes >= MAX_PRICE_BOOK_BYTES) break;
    places.set(wholesalerId, entry.last.seller);
    wholesalers[entry.last.seller] = seller;
    kept.push({ entry, family: familyKey(line.item), lately: lately.length });
  }

  kept.sort((a, b) => b.lately - a.lately);
  const items = [...groupBy(kept, ({ family }) => family).values()].flat().map(({ entry }) => entry);
  return { date: today, items, wholesalers, omittedCount: lastBought.length - items.length };
}
