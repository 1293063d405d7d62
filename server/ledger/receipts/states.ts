import { COUNTED_STATUSES } from '@flower/domain/receipts';
import { eq, inArray } from 'drizzle-orm';
import { receipts } from '../../db/schema/receipts';

// The conditions on `receipts` for the domain's `isWaiting` and `isCounted`.

export const isWaitingReceipt = eq(receipts.status, 'uploaded');
export const isCountedReceipt = inArray(receipts.status, [...COUNTED_STATUSES]);
