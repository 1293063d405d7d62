import { RECEIPT_TOPICS } from '@flower/domain/live';
import { groupDigits, sum } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { MAX_REMARK_LENGTH, type PaperFacts } from '@flower/domain/receiptMessages';
import { ownerCanComplain, type Receipt, type ReceiptLine } from '@flower/domain/receipts';
import { sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import { receipts } from '../../db/schema/receipts';
import { applyChange, placeInQueue } from './change';
import { readPaper, readReceipt, type StoredReceipt } from './read';

export const complaintSettled = defineEvent<{ receipt: Receipt; old: PaperFacts; now: PaperFacts; answer?: string }>(
  RECEIPT_TOPICS,
);

/** Takes a receipt out of review. `finishReview` must follow. */
export const REVIEWED = { complaint: null, complainedOf: null, recheck: null };

/** The receipt keeps the latest of her words. The chat has them all. */
const MAX_COMPLAINT_LENGTH = 4 * MAX_REMARK_LENGTH;

export function addedComplaint(text: string): SQL {
  return sql`right(concat_ws(chr(10), ${receipts.complaint}, ${text}::text), ${MAX_COMPLAINT_LENGTH}::int)`;
}

function sayLine({ itemName, quantity, unit, amount, printedAmount }: ReceiptLine): string {
  return [itemName, `${quantity ?? ''}${unit ?? ''}`, groupDigits(printedAmount ?? amount)].filter(Boolean).join(' ');
}

async function paperFacts(tx: Tx, receipt: StoredReceipt): Promise<PaperFacts> {
  const halves = await readPaper(tx, tx.actor, receipt);
  const { purchaseDate, wholesalerName, evidence } = receipt;
  return {
    ...{ purchaseDate, wholesalerName, evidence },
    taxType: receipt.otherHalf ? 'mixed' : receipt.taxType,
    totalAmount: sum(halves.map((half) => half.totalAmount)),
    vatAmount: sum(halves.map((half) => half.vatAmount)),
    lines: halves.flatMap((half) => half.lines.map(sayLine)),
  };
}

/** Puts a counted receipt before the operators. It keeps counting, and stays on its invoice. */
export async function fileComplaint(tx: Tx, receipt: StoredReceipt, text: string): Promise<StoredReceipt> {
  if (!ownerCanComplain(receipt)) throw new Refusal('receipt_not_entered');
  const complainedOf = receipt.complainedOf ?? (await paperFacts(tx, receipt));
  return applyChange(tx, receipt, {
    action: 'complained',
    fields: { complaint: addedComplaint(text), complainedOf, ...placeInQueue(receipt) },
  });
}

/** Reads a receipt once its whole paper has been changed, and reports the outcome if it had a complaint. */
export async function finishReview(tx: Tx, before: StoredReceipt, answer?: string): Promise<StoredReceipt> {
  const receipt = await readReceipt(tx, tx.actor, before.id);
  const old = before.complainedOf;
  if (old) await tx.emit(complaintSettled, { receipt, old, now: await paperFacts(tx, receipt), answer });
  return receipt;
}
