// The halves of a split are one paper: they have one date and wholesaler, two tax types, and no line in common.
import type { Entry } from '@flower/domain/entry';
import type { TaxType } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { isCounted, type Receipt, type ReceiptDetail } from '@flower/domain/receipts';
import { matchKey } from '@flower/domain/text';
import type { Tx } from '../../core/change';
import { applyChange, BACK_IN_QUEUE, differing, type ReceiptChange } from './change';
import { flagMergeDuplicates } from './rechecks';

export const otherTaxType = (taxType: TaxType): TaxType => (taxType === 'exempt' ? 'taxable' : 'exempt');

function hasLine({ lines }: ReceiptDetail, { itemName, amount }: Entry['lines'][number]): boolean {
  return lines.some(
    (line) => matchKey(line.itemName) === matchKey(itemName) && [line.amount, line.printedAmount].includes(amount),
  );
}

/** Refuses an entry that was typed without knowing of a split. A sender who does not say is judged by the lines. */
export function checkKnowsOfSplit(receipt: ReceiptDetail, other: ReceiptDetail | undefined, entry: Entry): void {
  const missed =
    entry.paperId === undefined
      ? other && entry.lines.some((line) => hasLine(other, line) && !hasLine(receipt, line))
      : entry.paperId !== receipt.paperId;
  if (missed) throw new Refusal(other ? 'receipt_was_split' : 'split_was_undone');
}

/** Nobody is looking at this half as it follows its paper, so a duplicate that it meets there is queued. */
export async function moveOtherHalf(tx: Tx, other: ReceiptDetail, change: ReceiptChange): Promise<void> {
  const status = isCounted(other) ? 'entered' : undefined;
  await applyChange(tx, other, { ...change, fields: { ...change.fields, status } });
  if (status) await flagMergeDuplicates(tx, [other.id]);
}

/** Carries to the other half what an entry changed of the whole paper. */
export async function alignOtherHalf(tx: Tx, other: ReceiptDetail, before: Receipt, after: Receipt): Promise<void> {
  if (isCounted(other) && other.taxType === after.taxType) throw new Refusal('same_tax_type', { field: 'taxType' });
  const { wholesalerId, purchaseDate } = after;
  const fields = differing(other, {
    ...differing(before, { wholesalerId, purchaseDate }),
    taxType: otherTaxType(after.taxType),
  });
  if (other.duplicate) {
    await applyChange(tx, other, { action: 'requeued', fields: { ...fields, ...BACK_IN_QUEUE } });
  } else if (fields) {
    await moveOtherHalf(tx, other, { action: 'corrected', fields });
  }
}
