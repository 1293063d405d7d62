// What the owner and the team say to each other about a receipt. It all goes through the shop's chat.
import { changedFacts, type Remark } from '@flower/domain/receiptMessages';
import { needsRetake, type ReceiptDetail } from '@flower/domain/receipts';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../../core/actors';
import { on } from '../../core/events';
import type { Services } from '../../core/services';
import { withReceipt } from '../../ledger/receipts/change';
import { complaintSettled, fileComplaint } from '../../ledger/receipts/complaints';
import { readReceipt } from '../../ledger/receipts/read';
import { paperRejected } from '../../ledger/receipts/reject';
import { appendOwnMessage, findRepeat, linkTo, postReceiptNotice } from '../chat/messages';

/** An owner's "This is wrong", which also puts the receipt in the queue, or an operator's question. */
export function remarkOnReceipt(
  services: Services,
  caller: Caller,
  receiptId: string,
  kind: 'complaint' | 'question',
  { id = randomUUID(), text }: Remark,
): Promise<ReceiptDetail> {
  return withReceipt(services, caller, receiptId, async (tx, receipt) => {
    const { shopId } = receipt;
    if (await findRepeat(tx, caller, shopId, id)) return receipt;
    if (kind === 'complaint') await fileComplaint(tx, receipt, text);
    await appendOwnMessage(tx, caller, { id, shopId, body: text, ...linkTo(receipt, { kind }) });
    return readReceipt(tx, caller, receiptId);
  });
}

export const receiptNotices = [
  on(complaintSettled, (tx, { receipt, old, now, answer }) =>
    postReceiptNotice(tx, receipt, { kind: 'settled', ...changedFacts(old, now), answer }),
  ),
  on(paperRejected, async (tx, { receipt, wasCounted }) => {
    // A bad scan is the team's own to redo, and changes none of her figures.
    if (receipt.source === 'scan_proxy' && !wasCounted) return;
    const reason = receipt.rejectReason!;
    await postReceiptNotice(tx, receipt, { kind: 'rejected', reason, needsRetake: needsRetake(receipt) });
  }),
];
