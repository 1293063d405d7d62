import type { Receipt, ReceiptDetail } from '@flower/domain/receipts';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { scopedShopId } from '../../core/access';
import type { Actor } from '../../core/actors';
import { perDatabase, type Db } from '../../db/database';
import { found } from '../../db/results';
import { messages } from '../../db/schema/chat';
import { photoTurns, receiptLines, receipts, receiptSheets } from '../../db/schema/receipts';
import { wholesalers } from '../../db/schema/wholesalers';
import { coverageField } from './coverage';

const laterSheets = sql`array(select sheet.photo_url from ${receiptSheets} sheet
  where sheet.receipt_id = ${receipts}.id order by sheet.position)`;

/** A receipt as the API returns it, for `select` or `returning`. */
export const receiptFields = {
  ...getTableColumns(receipts),
  wholesalerName: sql<
    string | null
  >`(select wholesaler.name from ${wholesalers} wholesaler where wholesaler.id = ${receipts}.wholesaler_id)`,
  coverage: coverageField,
  pageUrls: sql<string[]>`to_json(${laterSheets})`,
  otherHalf: sql<Receipt['otherHalf']>`case when ${receipts}.paper_id is not null then (
    select json_build_object('id', half.id, 'status', half.status, 'taxType', half.tax_type, 'totalAmount', half.total_amount)
    from ${receipts} half where half.paper_id = ${receipts}.paper_id and half.id <> ${receipts}.id) end`,
};

const detailFields = {
  ...receiptFields,
  turns: sql<ReceiptDetail['turns']>`(select coalesce(json_object_agg(turn.photo_url, turn.degrees), '{}')
    from ${photoTurns} turn where turn.photo_url = any(${receipts}.photo_url || ${laterSheets}))`,
  copyCount: sql`(select count(distinct coalesce(copy.paper_id, copy.id)) from ${receipts} copy
    where copy.duplicate_of = any(${receipts}.id
      || array(select half.id from ${receipts} half where half.paper_id = ${receipts}.paper_id)))`.mapWith(Number),
  messageCount: sql`(select count(*) from ${messages} message where message.receipt_id = ${receipts}.id)`.mapWith(
    Number,
  ),
};

/** A receipt with the columns that no reply shows. */
export type StoredReceipt = ReceiptDetail & typeof receipts.$inferSelect;

const ID = sql.placeholder('id');
const receiptById = perDatabase((db) =>
  db.select(receiptFields).from(receipts).where(eq(receipts.id, ID)).prepare('receipt'),
);
const detailById = perDatabase((db) =>
  db.select(detailFields).from(receipts).where(eq(receipts.id, ID)).prepare('receipt_detail'),
);
const linesOfReceipt = perDatabase((db) =>
  db
    .select()
    .from(receiptLines)
    .where(eq(receiptLines.receiptId, ID))
    .orderBy(receiptLines.position)
    .prepare('receipt_lines'),
);

function ifVisible<Row extends Receipt>(actor: Actor, [receipt]: Row[]): Row | undefined {
  const shopId = scopedShopId(actor);
  return !shopId || receipt?.shopId === shopId ? receipt : undefined;
}

export async function findReceipt(db: Db, actor: Actor, id: string): Promise<Receipt | undefined> {
  return ifVisible(actor, await receiptById(db).execute({ id }));
}

export async function readReceipt(db: Db, actor: Actor, id: string): Promise<StoredReceipt> {
  const receipt = found(ifVisible(actor, await detailById(db).execute({ id })));
  return { ...receipt, lines: await linesOfReceipt(db).execute({ id }) };
}

/** This receipt and then its other half, if it has one. */
export async function readPaper(db: Db, actor: Actor, receipt: StoredReceipt): Promise<StoredReceipt[]> {
  return receipt.otherHalf ? [receipt, await readReceipt(db, actor, receipt.otherHalf.id)] : [receipt];
}

/** The ids of a paper's one or two receipts. */
export function paperIds({ id, otherHalf }: Receipt): string[] {
  return otherHalf ? [id, otherHalf.id] : [id];
}
