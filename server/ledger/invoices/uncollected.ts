import { sql } from 'drizzle-orm';
import { invoiceHandouts, invoices } from '../../db/schema/invoices';

// Fragments for a query on `invoices`, shared by Home, the checklist and its reminders.

/** A total of 0 or less calls for nothing, unless the wholesaler may have issued another. */
export const isToCollect = sql`(${invoices.closedAt} is null and ${invoices.status} = 'self_issue'
  and (${invoices.totalAmount} > 0 or ${invoices.asked} is not null
    or exists (select from ${invoiceHandouts} h where h.invoice_id = ${invoices}.id and h.total_amount > 0)))`;

/** A correction or a cancellation has no due date to miss. */
export const hasDeadline = sql<boolean>`(${invoices.revision} = 1 and ${invoices.receiptCount} > 0)`;
