import { firstUndueMonth } from '@flower/domain/dueDate';
import type { InvoiceFilter, InvoiceStage } from '@flower/domain/invoices';
import type { DeliveryState } from '@flower/domain/mail';
import { sql, type SQL } from 'drizzle-orm';
import { invoiceHandouts, invoices } from '../../db/schema/invoices';
import { deliveries } from '../../db/schema/mail';
import { receipts } from '../../db/schema/receipts';
import { belongsOnInvoice, fromSources } from './filing';

// Fragments for a query on `invoices`. The list and the desk's counts share them, so the two always agree.

/** The state of the current revision's latest delivery, or null. */
export const latestDeliveryState = sql<DeliveryState | null>`(
  select d.state from ${deliveries} d
  where d.invoice_id = ${invoices}.id and d.revision = ${invoices}.revision
  order by d.position desc limit 1
)`;

export const stage = sql<InvoiceStage>`case
  when ${invoices.shopId} is null then 'orphaned'
  when ${invoices.status} = 'requested' then 'to_issue'
  when ${invoices.status} = 'self_issue' then case when ${invoices.closedAt} is null then 'self_issue' else 'received' end
  else case ${latestDeliveryState}
    when 'pending' then 'sending'
    when 'bounced' then 'undelivered'
    when 'failed' then 'undelivered'
    else case when ${invoices.status} = 'emailed' then 'emailed' else 'to_email' end
  end
end`;

const itsWaitingReceipts = sql`from ${receipts} where ${belongsOnInvoice} and ${fromSources(false)}`;

/** How many receipts belong on the invoice and are not on it; 0 unless `condition` holds. */
export function countWaiting(condition: SQL): SQL<number> {
  return sql`case when ${condition} then (select count(*) ${itsWaitingReceipts}) else 0 end`.mapWith(Number);
}

export function matchesFilter(filter: InvoiceFilter): SQL<boolean> {
  switch (filter) {
    case 'overdue':
      return sql`(${invoices.closedAt} is null and ${invoices.revision} = 1
        and ${invoices.yearMonth} < ${firstUndueMonth()})`;
    case 'late':
      return sql`(${invoices.closedAt} is not null and exists (select ${itsWaitingReceipts}))`;
    case 'changed':
      return sql`(${invoices.closedAt} is null and exists (
        select from ${invoiceHandouts} h where h.invoice_id = ${invoices.id} and h.total_amount <> ${invoices.totalAmount}))`;
    default:
      return sql`${stage} = ${filter}`;
  }
}
