import { firstUndueMonth } from '@flower/domain/dueDate';
import { INVOICE_STAGES, type InvoiceFilter, type InvoiceStage } from '@flower/domain/invoices';
import type { DeliveryState } from '@flower/domain/mail';
import type { Receipt } from '@flower/domain/receipts';
import { and, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import { countOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { deliveries } from '../../db/schema/mail';
import { receipts } from '../../db/schema/receipts';
import { isReceiptUnderReview } from '../underReview';
import { awaitsInvoice, belongsOnInvoice, isInvoiceOf } from './filing';
import { awaitsReminder } from './reminding';
import { askState, hasChanged } from './standing';

// Fragments for a query on `invoices`. The list and the desk's counts share them, so the two always agree.

/** The state of the current revision's latest delivery, or null. */
export const latestDeliveryState = sql<DeliveryState | null>`(
  select d.state from ${deliveries} d
  where d.invoice_id = ${invoices}.id and d.revision = ${invoices}.revision
  order by d.position desc limit 1
)`;

/** The cancellation of an invoice that had been issued is e-mailed like any revision, and only then at its last stage. */
export const stage = sql<InvoiceStage>`case
  when ${invoices.shopId} is null then 'orphaned'
  when ${invoices.receiptCount} = 0 and ${invoices.closedAt} is null then 'void'
  when ${invoices.receiptCount} = 0 and (${invoices.revision} = 1 or ${invoices.status} <> 'issued') then 'cancelled'
  when ${invoices.status} = 'requested' then 'to_issue'
  when ${invoices.status} = 'self_issue' then case when ${invoices.closedAt} is null then 'self_issue' else 'received' end
  else case ${latestDeliveryState}
    when 'pending' then 'sending'
    when 'bounced' then 'undelivered'
    when 'failed' then 'undelivered'
    else case when ${invoices.status} = 'emailed' then 'emailed' else 'to_email' end
  end
end`;

/** How many receipts from this source belong on the invoice and are not on it. */
export function countWaiting(source: Receipt['source']): SQL<number> {
  return sql`(select count(*) from ${receipts} where ${and(belongsOnInvoice, eq(receipts.source, source))})`.mapWith(
    Number,
  );
}

/** A split paper is questioned on one half, and its other half may change with it. */
export const underReviewCount = sql`case when ${invoices.closedAt} is not null then 0 else (
  select count(*) from ${receipts} where ${receipts.invoiceId} = ${invoices}.id and (${isReceiptUnderReview}
    or ${receipts.paperId} is not null and ${receipts.paperId} in (
      select ${receipts.paperId} from ${receipts} where ${receipts.shopId} = ${invoices}.shop_id and ${isReceiptUnderReview}))
) end`.mapWith(Number);

interface WaitingGroup extends Pick<Receipt, 'shopId' | 'wholesalerId' | 'source'> {
  yearMonth: string;
  count: number;
  closedId: string | null;
}

/**
 * The receipts among these that wait for an invoice, counted by the invoice that they belong on; `closedId` is that
 * one's if it is closed. It counts first and joins after, so that each invoice is looked up once.
 */
export function groupWaiting(db: Db, which: SQL | undefined): Promise<WaitingGroup[]> {
  const { shopId, wholesalerId, taxType, source } = receipts;
  const month = sql<string>`to_char(${receipts.purchaseDate}::timestamp, 'YYYY-MM')`;
  const alike = db
    .select({ shopId, wholesalerId, taxType, source, month: month.as('month'), count: countOf().as('count') })
    .from(receipts)
    .where(and(which, awaitsInvoice))
    .groupBy(shopId, wholesalerId, taxType, source, month)
    .as('alike');
  return db
    .select({
      shopId: alike.shopId,
      wholesalerId: alike.wholesalerId,
      yearMonth: alike.month,
      source: alike.source,
      count: alike.count,
      closedId: invoices.id,
    })
    .from(alike)
    .leftJoin(invoices, and(isNotNull(invoices.closedAt), isInvoiceOf(alike, sql`${alike.month}`)));
}

export function isOverdueInvoice(): SQL<boolean> {
  return sql`(${invoices.closedAt} is null and ${invoices.revision} = 1 and ${invoices.receiptCount} > 0
    and ${invoices.shopId} is not null and ${invoices.yearMonth} < ${firstUndueMonth()})`;
}

/** Few receipts wait and most invoices are closed, so the late ones are found from the receipts that `among` picks. */
export async function matchingFilter(db: Db, filter: InvoiceFilter, among: SQL | undefined): Promise<SQL> {
  if (filter === 'overdue') return isOverdueInvoice();
  if (filter === 'changed') return hasChanged;
  if (filter === 'under_review') return gt(underReviewCount, 0);
  if (filter === 'to_remind') return awaitsReminder();
  if (filter !== 'late' && filter !== 'late_scans') {
    return sql`${INVOICE_STAGES.some((name) => name === filter) ? stage : askState} = ${filter}`;
  }
  const fromSource = eq(receipts.source, filter === 'late' ? 'camera' : 'scan_proxy');
  const waiting = await groupWaiting(db, and(among, fromSource));
  return sql`${invoices.id} = any(${sql.param(waiting.flatMap(({ closedId }) => closedId ?? []))}::uuid[])`;
}
