import type { Period } from '@flower/domain/dates';
import { groupBy } from '@flower/domain/lists';
import { unitSettler, USUAL_SAMPLE, type BoughtLine, type UnitSettler } from '@flower/domain/purchases';
import { standardUnit } from '@flower/domain/units';
import { and, between, desc, eq, gt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { boughtLines, shopSpellings } from '../../db/schema/items';
import { isAnyOf, keepItems, type ShopItems } from './shopItems';

const { spelling, receiptId, wholesalerId, purchaseDate, unit, quantity, paidTenths, registeredAt, position } =
  boughtLines;
const FIELDS = { spelling, receiptId, wholesalerId, purchaseDate, unit, quantity, paidTenths };

export const isPricedLine = gt(quantity, 0);

function toLines(shop: ShopItems, rows: Pick<typeof boughtLines.$inferSelect, keyof typeof FIELDS>[]): BoughtLine[] {
  const units = new Map([...new Set(rows.map((row) => row.unit))].map((as) => [as, as && standardUnit(as)]));
  return rows.map((row) => ({
    item: shop.bySpelling.get(row.spelling)!,
    receiptId: row.receiptId,
    wholesalerId: row.wholesalerId,
    date: row.purchaseDate,
    unit: units.get(row.unit) || null,
    quantity: row.quantity,
    paidTenths: row.paidTenths,
  }));
}

export async function linesWithin(db: Db, shop: ShopItems, { from, to }: Period): Promise<BoughtLine[]> {
  const ofItems = and(eq(boughtLines.shopId, shop.shopId), isAnyOf(spelling, shop.bySpelling.keys()));
  return toLines(
    shop,
    await db
      .select(FIELDS)
      .from(boughtLines)
      .where(and(ofItems, between(purchaseDate, from, to))),
  );
}

/** Each item's latest priced lines, newest first: those that tell what is usual for it. */
export async function latestLines(db: Db, shop: ShopItems): Promise<BoughtLine[]> {
  const latest = db
    .select({ ...FIELDS, registeredAt, position })
    .from(boughtLines)
    .where(and(eq(boughtLines.shopId, shop.shopId), eq(spelling, shopSpellings.spelling), isPricedLine))
    .orderBy(desc(purchaseDate), desc(registeredAt), desc(position))
    .limit(USUAL_SAMPLE)
    .as('latest');
  const rows = await db
    .select({
      spelling: latest.spelling,
      receiptId: latest.receiptId,
      wholesalerId: latest.wholesalerId,
      purchaseDate: latest.purchaseDate,
      unit: latest.unit,
      quantity: latest.quantity,
      paidTenths: latest.paidTenths,
    })
    .from(shopSpellings)
    .crossJoinLateral(latest)
    .where(and(eq(shopSpellings.shopId, shop.shopId), isAnyOf(shopSpellings.spelling, shop.bySpelling.keys())))
    .orderBy(desc(latest.purchaseDate), desc(latest.registeredAt), desc(latest.position));
  return [...groupBy(toLines(shop, rows), (line) => line.item).values()].flatMap((lines) =>
    lines.slice(0, USUAL_SAMPLE),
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
