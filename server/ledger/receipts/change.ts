import type { PricedEntry } from '@flower/domain/entry';
import type { ReceiptAction } from '@flower/domain/history';
import type { ReceiptDetail } from '@flower/domain/receipts';
import { matchKey } from '@flower/domain/text';
import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Caller } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import { found } from '../../db/results';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { receiptChanged } from '../events';
import { checkInvoiceOpen, refileReceipt } from '../invoices/filing';
import { recordChange } from './history';
import { findReceipt, readReceipt } from './read';

/** Runs `work` as a change to a receipt, which is read once its shop is locked. */
export async function withReceipt<Result>(
  services: Services,
  caller: Caller,
  id: string,
  work: (tx: Tx, receipt: ReceiptDetail) => Promise<Result>,
): Promise<Result> {
  const shopId = caller.shopId ?? found(await findReceipt(services.db, caller, id)).shopId;
  return change(services, caller, [shopId], async (tx) => work(tx, await readReceipt(tx, tx.actor, id)));
}

export interface ReceiptChange {
  action: ReceiptAction;
  /** A receipt on an invoice leaves it, so a change to one must give its new `status`. */
  fields: PgUpdateSetSource<typeof receipts>;
  /** Replaces the lines. */
  lines?: PricedEntry['lines'];
}

async function replaceLines(tx: Tx, { id, shopId }: ReceiptDetail, lines: PricedEntry['lines']): Promise<void> {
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
  tx: Tx,
  before: ReceiptDetail,
  { action, fields, lines }: ReceiptChange,
): Promise<ReceiptDetail> {
  const { id, invoiceId } = before;
  if (invoiceId) await checkInvoiceOpen(tx, invoiceId);
  await tx
    .update(receipts)
    .set({ ...fields, invoiceId: null, version: before.version + 1, updatedAt: NOW })
    .where(eq(receipts.id, id));
  if (lines) await replaceLines(tx, before, lines);
  if (invoiceId) await refileReceipt(tx, id, invoiceId);
  const after = await readReceipt(tx, tx.actor, id);
  await recordChange(tx, action, before, after);
  await tx.emit(receiptChanged, { action, before, after });
  return after;
}
