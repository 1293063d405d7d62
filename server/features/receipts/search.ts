import { matchesSearch } from '@flower/domain/search';
import { readAmount } from '@flower/domain/typed';
import { and, eq, inArray, isNotNull, or, sql, sum, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { boughtLines } from '../../db/schema/items';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { wholesalers } from '../../db/schema/wholesalers';
import { isAnyOf, loadShopItems, narrowTo } from '../items/shopItems';

// The matching rule is the domain's, so a shop's distinct words are read and tried here, and those that fit go back
// into the list's query.

type Matches = ReturnType<typeof matchesSearch>;

/** An item's other names count too: 리시안셔스 finds 리시안. */
async function itemSpellings(db: Db, shopId: string, q: string, matches: Matches): Promise<string[]> {
  const items = await loadShopItems(db, shopId);
  const sameItem = narrowTo(items, q).bySpelling;
  return [...items.bySpelling.keys()].filter((name) => sameItem.has(name) || matches({ name }));
}

function byItem(db: Db, shopId: string, spellings: string[]): SQL | undefined {
  if (spellings.length === 0) return undefined;
  const bought = and(eq(boughtLines.shopId, shopId), isAnyOf(boughtLines.spelling, spellings));
  return inArray(receipts.id, db.select({ id: boughtLines.receiptId }).from(boughtLines).where(bought));
}

/** A name that was merged away finds the wholesaler that took its place. */
async function byWholesaler(db: Db, shopId: string, matches: Matches): Promise<SQL | undefined> {
  const id = sql<string>`coalesce(${wholesalers.mergedInto}, ${wholesalers.id})`;
  const boughtFrom = db.selectDistinct({ id: receipts.wholesalerId }).from(receipts).where(eq(receipts.shopId, shopId));
  const named = await db.select({ id, name: wholesalers.name }).from(wholesalers).where(inArray(id, boughtFrom));
  const ids = named.filter(matches).map((row) => row.id);
  return ids.length > 0 ? inArray(receipts.wholesalerId, ids) : undefined;
}

function among(rows: { id: string }[]): SQL | undefined {
  return rows.length > 0
    ? isAnyOf(
        receipts.id,
        rows.map(({ id }) => id),
      )
    : undefined;
}

async function byOwnWords(db: Db, shopId: string, matches: Matches): Promise<SQL | undefined> {
  const { id, note, unlistedWholesaler } = receipts;
  const written = await db
    .select({ id, name: sql<string>`concat_ws('/', ${unlistedWholesaler}, ${note})` })
    .from(receipts)
    .where(and(eq(receipts.shopId, shopId), or(isNotNull(note), isNotNull(unlistedWholesaler))));
  return among(written.filter(matches));
}

/** A total, a split paper's total or a line's amount as printed, whether spent or returned. */
async function byAmount(db: Db, shopId: string, q: string): Promise<SQL | undefined> {
  const won = readAmount(q);
  if (!won) return undefined;
  const isIt = (amount: SQLWrapper): SQL => inArray(amount, [won, -won]);
  const { id, paperId, totalAmount } = receipts;
  const ofShop = eq(receipts.shopId, shopId);
  const totals = db
    .select({ id })
    .from(receipts)
    .where(and(ofShop, isIt(totalAmount)));
  const halves = db
    .select({ id: sql<string>`unnest(array_agg(${id}))` })
    .from(receipts)
    .where(and(ofShop, isNotNull(paperId)))
    .groupBy(paperId)
    .having(isIt(sum(totalAmount)));
  const lines = db
    .select({ id: receiptLines.receiptId })
    .from(receiptLines)
    .where(
      and(eq(receiptLines.shopId, shopId), isIt(sql`coalesce(${receiptLines.printedAmount}, ${receiptLines.amount})`)),
    );
  return among(await totals.union(halves).union(lines));
}

export interface Found {
  condition: SQL;
  /** Of the items that fit. */
  spellings: string[];
}

/** A shop's receipts that a search finds by item, wholesaler, note or amount. */
export async function foundBy(db: Db, shopId: string, q: string): Promise<Found> {
  const matches = matchesSearch(q);
  const spellings = await itemSpellings(db, shopId, q, matches);
  const ways = [
    await byWholesaler(db, shopId, matches),
    await byOwnWords(db, shopId, matches),
    byItem(db, shopId, spellings),
    await byAmount(db, shopId, q),
  ];
  return { condition: or(...ways) ?? sql`false`, spellings };
}
