import type { Period } from '@flower/domain/dates';
import { unitSettler, USUAL_SAMPLE, type BoughtLine, type UnitSettler } from '@flower/domain/purchases';
import { standardUnit } from '@flower/domain/units';
import { and, between, eq, gt, sql, type SQL } from 'drizzle-orm';
import { rawRows, type Db } from '../../db/database';
import { boughtLines } from '../../db/schema/items';
import { isAnyOf, keepItems, spellingsByItem, type ShopItems } from './shopItems';

const { spelling, purchaseDate, quantity } = boughtLines;

export const isPricedLine = gt(quantity, 0);

/** Read as raw rows, because Drizzle is slow to map the thousand or more that a report needs. */
const FIELDS = sql`spelling, receipt_id as "receiptId", wholesaler_id as "wholesalerId", purchase_date as date, unit,
  quantity, paid_tenths as "paidTenths"`;
const NEWEST_FIRST = sql`purchase_date desc, registered_at desc, position desc`;

/** Newest first. */
async function readLines(db: Db, shop: ShopItems, source: SQL): Promise<BoughtLine[]> {
  const rows = await rawRows<Omit<BoughtLine, 'item'> & { spelling: string }>(
    db,
    sql`select ${FIELDS} from ${source} order by ${NEWEST_FIRST}`,
  );
  const units = new Map([...new Set(rows.map((row) => row.unit))].map((as) => [as, as && standardUnit(as)]));
  return rows.map((row) => ({
    item: shop.bySpelling.get(row.spelling)!,
    receiptId: row.receiptId,
    wholesalerId: row.wholesalerId,
    date: row.date,
    unit: units.get(row.unit) || null,
    quantity: row.quantity,
    paidTenths: row.paidTenths,
  }));
}

export function linesWithin(db: Db, shop: ShopItems, { from, to }: Period): Promise<BoughtLine[]> {
  const ofItems = and(eq(boughtLines.shopId, shop.shopId), isAnyOf(spelling, shop.bySpelling.keys()));
  return readLines(db, shop, sql`${boughtLines} where ${ofItems} and ${between(purchaseDate, from, to)}`);
}

/** Each item's latest priced lines: those that tell what is usual for it. */
export function latestLines(db: Db, shop: ShopItems): Promise<BoughtLine[]> {
  const items = [...spellingsByItem(shop).values()];
  const latestOf = (source: SQL): SQL => sql`(select * from ${source} order by ${NEWEST_FIRST} limit ${USUAL_SAMPLE})`;
  const ofSpelling = latestOf(sql`${boughtLines}
    where ${eq(boughtLines.shopId, shop.shopId)} and ${spelling} = written.name and ${isPricedLine}`);
  const ofItem = latestOf(sql`(select line.*
    from json_array_elements_text(item.spellings) written (name), lateral ${ofSpelling} line) lines`);
  return readLines(
    db,
    shop,
    sql`json_array_elements(${JSON.stringify(items)}::json) item (spellings), lateral ${ofItem} latest`,
  );
}

/** A settler for these lines. It reads the habits of only those items that have a line with no unit among them. */
export async function settlerFor(db: Db, shop: ShopItems, lines: BoughtLine[]): Promise<UnitSettler> {
  const unsettled = new Set(lines.filter((line) => line.unit === null).map((line) => line.item));
  return unitSettler(
    await latestLines(
      db,
      keepItems(shop, (item) => unsettled.has(item)),
    ),
  );
}
