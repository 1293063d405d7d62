import { COUNTED_STATUSES } from '@flower/domain/receipts';
import { eq, inArray, sql } from 'drizzle-orm';
import { receipts } from '../../db/schema/receipts';
import { isReceiptUnderReview } from '../underReview';

// The conditions on `receipts` for the domain's `isWaiting`, `isCounted` and `isUnreadable`.

export const isWaitingReceipt = eq(receipts.status, 'uploaded');
export const isCountedReceipt = inArray(receipts.status, [...COUNTED_STATUSES]);
export const isUnreadableReceipt = sql`(${receipts.status} = 'rejected' and not ${receipts.duplicate})`;
/** All that the operators' queue holds. */
export const isQueuedReceipt = sql`(${isWaitingReceipt} or ${isReceiptUnderReview})`;
