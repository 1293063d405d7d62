import type { Receipt, ReceiptDetail } from '@flower/domain/receipts';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { scopedShopId } from '../../core/access';
import type { Actor } from '../../core/actors';
import { perDatabase, type Db } from '../../db/database';
import { found } from '../../db/results';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { wholesalers } from '../../db/schema/wholesalers';

/** A receipt as the API returns it, for `select` or `returning`. */
export const receiptFields = {
  ...getTableColumns(receipts),
  wholesalerName: sql<
    string | null
  >`(select wholesaler.name from ${wholesalers} wholesaler where wholesaler.id = ${receipts}.wholesaler_id)`,
};

const ID = sql.placeholder('id');
const receiptById = perDatabase((db) =>
  db.select(receiptFields).from(receipts).where(eq(receipts.id, ID)).prepare('receipt'),
);
const linesOfReceipt = perDatabase((db) =>
  db
    .select()
    .from(receiptLines)
    .where(eq(receiptLines.receiptId, ID))
    .orderBy(receiptLines.position)
    .prepare('receipt_lines'),
);

export async function findReceipt(db: Db, actor: Actor, id: string): Promise<Receipt | undefined> {
  const shopId = scopedShopId(actor);
  const [receipt] = await receiptById(db).execute({ id });
  return !shopId || receipt?.shopId === shopId ? receipt : undefined;
}

export async function readReceipt(db: Db, actor: Actor, id: string): Promise<ReceiptDetail> {
  const receipt = found(await findReceipt(db, actor, id));
  return { ...receipt, lines: await linesOfReceipt(db).execute({ id }) };
}
