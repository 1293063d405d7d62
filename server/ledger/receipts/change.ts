import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { PricedEntry } from '@flower/domain/entry';
import type { ReceiptAction } from '@flower/domain/history';
import type { ReceiptDetail } from '@flower/domain/receipts';
import { matchKey } from '@flower/domain/text';
import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Caller } from '../../core/sessions';
import { NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { lockShop } from '../../db/locks';
import { found } from '../../db/results';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { checkInvoiceOpen, refileReceipt } from '../invoices/filing';
import type { Services } from '../../core/services';
import { recordChange } from './history';
import { findReceipt, readReceipt } from './read';

/** Runs `work` on a receipt in a transaction that holds its shop's lock, then tells open screens. */
export async function withReceipt<Result>(
  { db, live }: Services,
  caller: Caller,
  id: string,
  work: (tx: Db, receipt: ReceiptDetail) => Promise<Result>,
): Promise<Result> {
  const shopId = caller.shopId ?? found(await findReceipt(db, caller, id)).shopId;
  const result = await db.transaction(async (tx) => {
    await lockShop(tx, shopId);
    return work(tx, await readReceipt(tx, caller, id));
  });
  live.changed(shopId, RECEIPT_TOPICS);
  return result;
}

export interface ReceiptChange {
  action: ReceiptAction;
  /** A receipt on an invoice leaves it, so a change to one must give its new `status`. */
  fields: PgUpdateSetSource<typeof receipts>;
  /** Replaces the lines. */
  lines?: PricedEntry['lines'];
}

async function replaceLines(tx: Db, { id, shopId }: ReceiptDetail, lines: PricedEntry['lines']): Promise<void> {
  await tx.delete(receiptLines).where(eq(receiptLines.receiptId, id));
  if (lines.length === 0) return;
  await tx
    .insert(receiptLines)
    .values(
      lines.map((line, position) => ({ ...line, receiptId: id, shopId, position, itemKey: matchKey(line.itemName) })),
    );
}

/** The one way that a receipt changes: its version, its invoice's sums and its history all follow. */
export async function applyChange(
  tx: Db,
  caller: Caller,
  before: ReceiptDetail,
  change: ReceiptChange,
): Promise<ReceiptDetail> {
  const { id, invoiceId } = before;
  if (invoiceId) await checkInvoiceOpen(tx, invoiceId);
  await tx
    .update(receipts)
    .set({ ...change.fields, invoiceId: null, version: before.version + 1, updatedAt: NOW })
    .where(eq(receipts.id, id));
  if (change.lines) await replaceLines(tx, before, change.lines);
  if (invoiceId) await refileReceipt(tx, id, invoiceId);
  const after = await readReceipt(tx, caller, id);
  await recordChange(tx, caller, change.action, before, after);
  return after;
}
