import { priceEntry, type Entry, type Settlement } from '@flower/domain/entry';
import { Refusal } from '@flower/domain/problems';
import { isCounted, isUnderReview, type ReceiptDetail } from '@flower/domain/receipts';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { checkVersion } from '../../db/results';
import { resolveWholesaler } from '../wholesalers/directory';
import { applyChange, differing, isRepeat, NOT_REJECTED, withReceipt } from './change';
import { finishReview, REVIEWED } from './complaints';
import { alignOtherHalf, checkKnowsOfSplit } from './halves';
import { checkDistinct } from './lookalikes';
import { readPaper, type StoredReceipt } from './read';

/** Ends a review with the entry as it stands, which a closed invoice allows. */
async function confirmEntry(tx: Tx, receipt: StoredReceipt, { answer, saveId }: Settlement): Promise<StoredReceipt> {
  await applyChange(tx, receipt, { action: 'checked', fields: { ...REVIEWED, saveId } });
  return finishReview(tx, receipt, answer);
}

/** Saves an entry on a receipt whose shop is locked. */
export async function saveEntry(tx: Tx, receipt: StoredReceipt, entry: Entry): Promise<StoredReceipt> {
  const { lines, ...amounts } = priceEntry(entry);
  const { purchaseDate, taxType, evidence, vatIncluded = false, distinctFrom, saveId } = entry;
  const [, otherHalf] = await readPaper(tx, tx.actor, receipt);
  checkKnowsOfSplit(receipt, otherHalf, entry);
  checkVersion(receipt, entry.version);
  const { id: wholesalerId } = await resolveWholesaler(tx, entry.wholesalerId);
  const figures = { ...amounts, wholesalerId, purchaseDate, taxType, evidence, vatIncluded };
  if (distinctFrom || receipt.recheck) await checkDistinct(tx, receipt, figures, distinctFrom ?? []);

  const keepsLines =
    lines.length === receipt.lines.length && lines.every((line, at) => !differing(receipt.lines[at]!, line));
  if (isUnderReview(receipt) && keepsLines && !differing(receipt, figures)) return confirmEntry(tx, receipt, entry);

  const saved = await applyChange(tx, receipt, {
    action: isCounted(receipt) ? 'corrected' : 'entered',
    fields: { ...figures, ...NOT_REJECTED, ...REVIEWED, status: 'entered', saveId },
    lines,
  });
  if (otherHalf) await alignOtherHalf(tx, otherHalf, receipt, saved);
  return otherHalf || receipt.complaint ? finishReview(tx, receipt, entry.answer) : saved;
}

export function enterReceipt(services: Services, caller: Caller, id: string, entry: Entry): Promise<ReceiptDetail> {
  return withReceipt(services, caller, id, async (tx, receipt) =>
    isRepeat(receipt, entry.saveId) ? receipt : saveEntry(tx, receipt, entry),
  );
}

export function settleReview(
  services: Services,
  caller: Caller,
  id: string,
  settlement: Settlement,
): Promise<ReceiptDetail> {
  return withReceipt(services, caller, id, async (tx, receipt) => {
    if (isRepeat(receipt, settlement.saveId)) return receipt;
    checkVersion(receipt, settlement.version);
    if (!isCounted(receipt)) throw new Refusal('receipt_not_entered');
    if (receipt.recheck) await checkDistinct(tx, receipt, receipt, settlement.distinctFrom ?? []);
    return isUnderReview(receipt) ? confirmEntry(tx, receipt, settlement) : receipt;
  });
}
