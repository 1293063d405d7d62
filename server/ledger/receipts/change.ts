import type { PricedEntry } from '@flower/domain/entry';
import type { ReceiptAction } from '@flower/domain/history';
import { isCounted, isUnderReview, type Receipt, type ReceiptDetail } from '@flower/domain/receipts';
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
import { findReceipt, readReceipt, type StoredReceipt } from './read';
import { dropSpentRechecks } from './rechecks';
import { replaceLaterSheets } from './sheets';

/** Runs `work` as a change to a receipt, which is read once its shop is locked. */
export async function withReceipt<Result>(
  services: Services,
  caller: Caller,
  id: string,
  work: (tx: Tx, receipt: StoredReceipt) => Promise<Result>,
): Promise<Result> {
  const shopId = caller.shopId ?? found(await findReceipt(services.db, caller, id)).shopId;
  return change(services, caller, [shopId], async (tx) => work(tx, await readReceipt(tx, tx.actor, id)));
}

/** Whether the receipt's latest change was this very call, sent again because its reply was lost. */
export function isRepeat(receipt: StoredReceipt, saveId: string | undefined): boolean {
  return receipt.saveId === saveId;
}

/** Those of the given fields that would change a record, if any. */
export function differing<Fields extends object>(
  record: { [Name in keyof NoInfer<Fields>]: unknown },
  fields: Fields,
): Partial<Fields> | undefined {
  const changed = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && value !== record[name as keyof Fields],
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Fields>) : undefined;
}

export const NOT_REJECTED = { rejectReason: null, duplicate: false, duplicateOf: null };
export const BACK_IN_QUEUE = { ...NOT_REJECTED, status: 'uploaded', queuedAt: NOW } as const;

/** A counted receipt joins the end of the queue, unless it is under review already. */
export function placeInQueue(receipt: Receipt): ReceiptChange['fields'] {
  return isUnderReview(receipt) ? {} : { queuedAt: NOW };
}

export interface ReceiptChange {
  action: ReceiptAction;
  /** A change that bears on an invoice gives the new `status`, and the receipt is filed anew. Any other leaves it be. */
  fields: PgUpdateSetSource<typeof receipts>;
  /** Replaces the lines. */
  lines?: PricedEntry['lines'];
  /** Replaces the photos, the first included. */
  sheets?: string[];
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
  { action, fields, lines, sheets }: ReceiptChange,
): Promise<StoredReceipt> {
  const { id, version } = before;
  const leftInvoiceId = fields.status ? before.invoiceId : null;
  if (leftInvoiceId) await checkInvoiceOpen(tx, leftInvoiceId);
  const invoiceId = leftInvoiceId ? null : undefined;
  await tx
    .update(receipts)
    .set({
      ...fields,
      photoUrl: sheets?.[0],
      invoiceId,
      saveId: fields.saveId ?? null,
      version: version + 1,
      updatedAt: NOW,
    })
    .where(eq(receipts.id, id));
  if (lines) await replaceLines(tx, before, lines);
  if (sheets) await replaceLaterSheets(tx, id, sheets);
  if (leftInvoiceId || fields.status === 'entered') await refileReceipt(tx, id, leftInvoiceId);
  if (fields.status && isCounted(before)) await dropSpentRechecks(tx, before);
  const after = await readReceipt(tx, tx.actor, id);
  await recordChange(tx, action, before, after);
  await tx.emit(receiptChanged, { action, before, after });
  return after;
}
