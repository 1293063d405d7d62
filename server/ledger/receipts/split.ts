import type { Split } from '@flower/domain/entry';
import { Refusal } from '@flower/domain/problems';
import { isLive, sheetsOf, type ReceiptDetail } from '@flower/domain/receipts';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { checkVersion } from '../../db/results';
import { receipts } from '../../db/schema/receipts';
import { receiptSplit } from '../events';
import { resolveWholesaler } from '../wholesalers/directory';
import { isRepeat, withReceipt } from './change';
import { saveEntry } from './entry';
import { checkKnowsOfSplit, otherTaxType } from './halves';
import { recordChange } from './history';
import { readPaper, readReceipt } from './read';
import { branchReceipt } from './register';
import { removeReceipt } from './remove';

/** Saves the goods of one tax type on this receipt, and makes a second receipt with the same sheets for the rest. */
export function splitReceipt(
  services: Services,
  caller: Caller,
  id: string,
  split: Split,
): Promise<{ entered: ReceiptDetail; rest: ReceiptDetail }> {
  return withReceipt(services, caller, id, async (tx, receipt) => {
    const [, formerHalf] = await readPaper(tx, tx.actor, receipt);
    if (formerHalf && isRepeat(receipt, split.saveId)) return { entered: receipt, rest: formerHalf };
    if (split.paperId !== undefined) checkKnowsOfSplit(receipt, formerHalf, split);
    checkVersion(receipt, split.version);
    if (formerHalf && isLive(formerHalf)) throw new Refusal('already_split');

    await tx.update(receipts).set({ paperId: id, complaint: null, complainedOf: null }).where(eq(receipts.id, id));
    if (formerHalf) await removeReceipt(tx, formerHalf);
    const waiting = await branchReceipt(tx, receipt, sheetsOf(receipt), {
      id: split.restId,
      paperId: id,
      wholesalerId: (await resolveWholesaler(tx, split.wholesalerId)).id,
      purchaseDate: split.purchaseDate,
      taxType: otherTaxType(split.taxType),
      evidence: split.evidence ?? receipt.evidence,
      // Her complaint is settled with the rest, when the whole paper's figures are known.
      complaint: receipt.complaint,
      complainedOf: receipt.complainedOf,
    });
    await tx.emit(receiptSplit, { rest: waiting });

    const entered = await saveEntry(tx, await readReceipt(tx, tx.actor, id), { ...split, paperId: id });
    const rest = await readReceipt(tx, tx.actor, waiting.id);
    for (const half of [entered, rest]) await recordChange(tx, 'split', half, half);
    return { entered, rest };
  });
}
