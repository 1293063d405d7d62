import { COUNTED_STATUSES } from '@flower/domain/receipts';
import { eq, inArray, sql } from 'drizzle-orm';
import { receipts } from '../../db/schema/receipts';

// The conditions on `receipts` for the domain's `isWaiting`, `isCounted`, `isUnreadable` and `isUnderReview`.

export const isWaitingReceipt = eq(receipts.status, 'uploaded');
export const isCountedReceipt = inArray(receipts.status, [...COUNTED_STATUSES]);
export const isUnreadableReceipt = sql`(${receipts.status} = 'rejected' and not ${receipts.duplicate})`;
export const isReceiptUnderReview = sql`(${receipts.complaint} is not null or ${receipts.recheck} is not null)`;
/** All that the operators' queue holds. */
export const isQueuedReceipt = sql`(${isWaitingReceipt} or ${isReceiptUnderReview})`;
