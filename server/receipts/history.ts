import type { ReceiptDetail } from '@flower/domain/receipts';
import { isDeepStrictEqual } from 'node:util';
import type { Caller } from '../accounts/sessions';
import type { Db } from '../db/database';
import { receiptChanges } from '../db/schema/receipts';

export type ReceiptAction = 'edited' | 'retaken' | 'entered' | 'corrected' | 'rejected';

function recordedFields(receipt: ReceiptDetail): Record<string, unknown> {
  const { wholesalerName, purchaseDate, taxType, supplyAmount, vatAmount, totalAmount, evidence, rejectReason } =
    receipt;
  const lines = receipt.lines.map(({ itemName, quantity, amount }) => ({ itemName, quantity, amount }));
  return { wholesalerName, purchaseDate, taxType, supplyAmount, vatAmount, totalAmount, evidence, rejectReason, lines };
}

export async function recordChange(
  tx: Db,
  caller: Caller,
  action: ReceiptAction,
  before: ReceiptDetail,
  after: ReceiptDetail,
): Promise<void> {
  const old = recordedFields(before);
  const changed = Object.entries(recordedFields(after))
    .filter(([field, value]) => !isDeepStrictEqual(old[field], value))
    .map(([field, value]): [string, [unknown, unknown]] => [field, [old[field], value]]);
  await tx
    .insert(receiptChanges)
    .values({ receiptId: after.id, actorEmail: caller.email, action, changes: Object.fromEntries(changed) });
}
