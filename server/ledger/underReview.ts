import { sql } from 'drizzle-orm';
import { receipts } from '../db/schema/receipts';

/** The condition on `receipts` for the domain's `isUnderReview`. It queues a receipt, and holds back its invoice. */
export const isReceiptUnderReview = sql`(${receipts.complaint} is not null or ${receipts.recheck} is not null)`;
