import { UNREADABLE_ITEM } from '@flower/domain/entry';
import { and, count, desc, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { isCountedReceipt } from '../../ledger/receipts/states';
import { ofWholesaler } from '../../ledger/wholesalers/directory';

/** Enough to know a wholesaler's range, few enough to follow the season and to cost the same for any wholesaler. */
const RECENT_RECEIPTS = 300;
const MAX_ITEMS = 300;

/** The names of what a wholesaler sold lately, the most frequent first, each in its usual spelling. */
export async function listSoldItems(db: Db, wholesalerId: string): Promise<string[]> {
  const recent = db
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(ofWholesaler(receipts.wholesalerId, wholesalerId), isCountedReceipt))
    .orderBy(desc(receipts.purchaseDate))
    .limit(RECENT_RECEIPTS);
  const rows = await db
    .select({ name: sql<string>`mode() within group (order by ${receiptLines.itemName})` })
    .from(receiptLines)
    .where(and(sql`${receiptLines.receiptId} = any(array${recent})`, ne(receiptLines.itemName, UNREADABLE_ITEM)))
    .groupBy(receiptLines.itemKey)
    .orderBy(desc(count()), receiptLines.itemKey)
    .limit(MAX_ITEMS);
  return rows.map(({ name }) => name);
}
