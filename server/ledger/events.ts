import type { ReceiptAction } from '@flower/domain/history';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { Receipt, ReceiptDetail } from '@flower/domain/receipts';
import { defineEvent } from '../core/events';

export const receiptAdded = defineEvent<Receipt>(RECEIPT_TOPICS);
export const receiptChanged = defineEvent<{ action: ReceiptAction; before: ReceiptDetail; after: ReceiptDetail }>(
  RECEIPT_TOPICS,
);
export const receiptSplit = defineEvent<{ rest: Receipt }>(RECEIPT_TOPICS);
export const receiptDeleted = defineEvent<ReceiptDetail>(RECEIPT_TOPICS);

/** Invoices were made, closed or moved, which also changes what their receipts show. */
export const invoicesChanged = defineEvent(RECEIPT_TOPICS);
/** Something that only the invoices show, such as a hand-out or a delivery. */
export const invoicesNoted = defineEvent(['invoices']);
export const invoiceRevised = defineEvent<{ invoiceId: string }>(RECEIPT_TOPICS);

export const directoryChanged = defineEvent(['wholesalers'], 'everyone');

/** Its owner has deleted her account, and nothing of the shop is erased yet. */
export const shopClosed = defineEvent<{ shopId: string }>([]);
