// Which receipts a page holds depends on the shop and the filters, and is planned each time. What each row shows is a
// look-up by key, which takes longer to plan than to run, and so is prepared.
import type { ListedReceipt } from '@flower/domain/receipts';
import { sql } from 'drizzle-orm';
import { placeholders } from '../../db/columns';
import { perDatabase, type Db } from '../../db/database';
import { boughtLines } from '../../db/schema/items';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { receiptFields } from '../../ledger/receipts/read';
import { firstSheetTurn } from '../../ledger/receipts/turns';

const rowsByIds = perDatabase((db) => {
  const { ids, sought } = placeholders('ids', 'sought');
  const position = sql`case when cardinality(${sought}::text[]) = 0 then 0 else (
    select coalesce(min(bought.position) filter (where bought.spelling = any(${sought}::text[])), 0)
    from ${boughtLines} bought where bought.receipt_id = ${receipts}.id) end`;
  const itsLines = sql`${receiptLines} line where line.receipt_id = ${receipts}.id`;
  return db
    .select({
      ...receiptFields,
      firstItem: sql<string | null>`(select line.item_name from ${itsLines} and line.position = ${position})`,
      turn: firstSheetTurn,
      lineCount: sql<number>`(select count(*)::int from ${itsLines})`,
    })
    .from(receipts)
    .where(sql`${receipts.id} = any(${ids}::uuid[])`)
    .prepare('listed_receipts');
});

/**
 * The rows of these receipts in their order, less any deleted meanwhile. A row names its first line, or the first with
 * one of the `sought` spellings.
 */
export async function readRows(db: Db, listed: { id: string }[], sought: string[] = []): Promise<ListedReceipt[]> {
  const ids = listed.map(({ id }) => id);
  const rows = new Map((await rowsByIds(db).execute({ ids, sought })).map((row) => [row.id, row]));
  return ids.flatMap((id) => rows.get(id) ?? []);
}
