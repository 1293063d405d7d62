import type { Entry } from '@flower/domain/entry';
import { Refusal } from '@flower/domain/problems';
import type { ReceiptDetail } from '@flower/domain/receipts';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { checkVersion } from '../../db/results';
import { receipts } from '../../db/schema/receipts';
import { receiptSplit } from '../events';
import { withReceipt } from './change';
import { saveEntry } from './entry';
import { endBrokenSplit } from './halves';
import { recordChange } from './history';
import { readReceipt } from './read';

/**
 * Saves the goods of one tax type on this receipt, and makes a second receipt with the same photo for the rest.
 * That one waits in the first one's place in the queue.
 */
export function splitReceipt(
  services: Services,
  caller: Caller,
  id: string,
  entry: Entry,
): Promise<{ entered: ReceiptDetail; rest: ReceiptDetail }> {
  return withReceipt(services, caller, id, async (tx, receipt) => {
    checkVersion(receipt, entry.version);
    if (!(await endBrokenSplit(tx, receipt))) throw new Refusal('already_split');

    const paperId = id;
    await tx.update(receipts).set({ paperId }).where(eq(receipts.id, id));
    const entered = await saveEntry(tx, { ...receipt, paperId }, entry);
    const { shopId, wholesalerId, photoUrl, purchaseDate, source, scanRequestId, evidence } = entered;
    const restId = randomUUID();
    await tx.insert(receipts).values({
      ...{ shopId, wholesalerId, photoUrl, purchaseDate, source, scanRequestId, evidence, paperId },
      id: restId,
      taxType: entered.taxType === 'exempt' ? 'taxable' : 'exempt',
      queuedAt: sql`(select ${receipts.queuedAt} from ${receipts} where ${receipts.id} = ${id})`,
    });

    const rest = await readReceipt(tx, tx.actor, restId);
    for (const half of [entered, rest]) await recordChange(tx, 'split', half, half);
    await tx.emit(receiptSplit, { rest });
    return { entered, rest };
  });
}
