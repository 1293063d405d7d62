import type { Rejection } from '@flower/domain/entry';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import { isCounted, type Receipt, type ReceiptDetail } from '@flower/domain/receipts';
import type { Caller } from '../../core/actors';
import { defineEvent } from '../../core/events';
import type { Services } from '../../core/services';
import { checkVersion } from '../../db/results';
import { applyChange, differing, isRepeat, withReceipt } from './change';
import { finishReview, REVIEWED } from './complaints';
import { findOriginal, passCopies, promoteCopy } from './copies';
import { readPaper } from './read';

/** Once for a rejection, also when it took both halves of a split. */
export const paperRejected = defineEvent<{ receipt: Receipt; wasCounted: boolean }>(RECEIPT_TOPICS);

const NO_AMOUNTS = { supplyAmount: 0, vatAmount: 0, totalAmount: 0, vatIncluded: false };

export function rejectReceipt(
  services: Services,
  caller: Caller,
  id: string,
  rejection: Rejection,
): Promise<ReceiptDetail> {
  const { rejectReason, duplicate = Boolean(rejection.duplicateOf), saveId, version } = rejection;
  return withReceipt(services, caller, id, async (tx, receipt) => {
    if (isRepeat(receipt, saveId)) return receipt;
    checkVersion(receipt, version);
    const duplicateOf = duplicate
      ? await findOriginal(tx, receipt, rejection.duplicateOf ?? receipt.duplicateOf)
      : null;
    const verdict = { status: 'rejected', rejectReason, duplicate, duplicateOf } as const;
    if (!differing(receipt, verdict)) return receipt;

    // One half may be unreadable by itself, but only a whole paper is a copy.
    const halves = duplicate || receipt.duplicate ? await readPaper(tx, tx.actor, receipt) : [receipt];
    const fields = { ...verdict, ...NO_AMOUNTS, ...REVIEWED, saveId };
    for (const half of halves) await applyChange(tx, half, { action: 'rejected', fields, lines: [] });
    const ids = halves.map((half) => half.id);
    await (duplicateOf ? passCopies(tx, ids, duplicateOf) : promoteCopy(tx, ids));

    if (halves[1]) await finishReview(tx, halves[1]);
    const rejected = await finishReview(tx, receipt);
    await tx.emit(paperRejected, { receipt: rejected, wasCounted: halves.some(isCounted) });
    return rejected;
  });
}
