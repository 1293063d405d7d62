import { matchesSearch } from '@flower/domain/search';
import { readAmount } from '@flower/domain/typed';
import { and, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { boughtLines } from '../../db/schema/items';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { wholesalers } from '../../db/schema/wholesalers';
import { isAnyOf, loadShopItems, narrowTo } from '../items/shopItems';

// The matching rule is the domain's, so a shop's distinct words are read and tried here, and those that fit go back
// into the list's query.

type Matches = ReturnType<typeof matchesSearch>;

/** An item's other names count too: 리시안셔스 finds 리시안. */
async function byItem(db: Db, shopId: string, q: string, matches: Matches): Promise<SQL | undefined> {
  const items = await loadShopItems(db, shopId);
  const sameItem = narrowTo(items, q).bySpelling;
  const spellings = [...items.bySpelling.keys()].filter((name) => sameItem.has(name) || matches({ name }));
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

async function byOwnWords(db: Db, shopId: string, matches: Matches): Promise<SQL | undefined> {
  const words = sql<string>`concat_ws('/', ${receipts.unlistedWholesaler}, ${receipts.note})`;
  const hasWords = or(isNotNull(receipts.note), isNotNull(receipts.unlistedWholesaler));
  const written = await db
    .selectDistinct({ name: words })
    .from(receipts)
    .where(and(eq(receipts.shopId, shopId), hasWords));
  const texts = written.filter(matches).map(({ name }) => name);
  return texts.length > 0 ? and(hasWords, sql`${words} = any(${sql.param(texts)}::text[])`) : undefined;
}

/** A total, a split paper's total or a line's amount as printed, whether spent or returned. */
function byAmount(db: Db, shopId: string, q: string): SQL | undefined {
  const amount = readAmount(q);
  if (!amount) return undefined;
  const won = sql`${Math.abs(amount)}::bigint`;
  const papers = db
    .select({ id: receipts.paperId })
    .from(receipts)
    .where(and(eq(receipts.shopId, shopId), isNotNull(receipts.paperId)))
    .groupBy(receipts.paperId)
    .having(sql`abs(sum(${receipts.totalAmount})) = ${won}`);
  const lines = db
    .select({ id: receiptLines.receiptId })
    .from(receiptLines)
    .where(
      and(
        eq(receiptLines.shopId, shopId),
        sql`abs(coalesce(${receiptLines.printedAmount}, ${receiptLines.amount})) = ${won}`,
      ),
    );
  return or(sql`abs(${receipts.totalAmount}) = ${won}`, inArray(receipts.paperId, papers), inArray(receipts.id, lines));
}

/** The condition for a shop's receipts that a search finds by item, wholesaler, note or amount. */
export async function foundBy(db: Db, shopId: string, q: string): Promise<SQL> {
  const matches = matchesSearch(q);
  const ways = [
    await byWholesaler(db, shopId, matches),
    await byOwnWords(db, shopId, matches),
    await byItem(db, shopId, q, matches),
    byAmount(db, shopId, q),
  ];
  return or(...ways) ?? sql`false`;
}
