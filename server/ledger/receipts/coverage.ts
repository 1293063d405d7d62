// The one rule for a purchase's evidence. domain/coverage.ts says what each answer means.
import { lacksEvidence, PLAIN_RECEIPT_LIMIT, type CoverageFilter } from '@flower/domain/coverage';
import { seoulDate } from '@flower/domain/dates';
import { firstUndueMonth } from '@flower/domain/dueDate';
import { sql, type SQL } from 'drizzle-orm';
import { invoiceRevisions, invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { isCountedReceipt } from './states';

/** The first purchase date whose invoice is not overdue today. */
export function firstUndueDate(today = seoulDate()): string {
  return `${firstUndueMonth(today)}-01`;
}

/** What was last issued stands while its correction is open. Null for a receipt that it did not list. */
const byEarlierRevision = sql`(
  select case when issued.receipt_list @> jsonb_build_array(
        jsonb_build_object('id', ${receipts}.id, 'totalAmount', ${receipts}.total_amount))
      and issued.total_amount >= (
        select sum((listed ->> 'totalAmount')::bigint) from jsonb_array_elements(issued.receipt_list) listed)
    then 'invoiced' else 'waiting' end
  from ${invoiceRevisions} issued
  where issued.invoice_id = ${invoices}.id and issued.revision = ${invoices}.revision - 1
    and issued.receipt_list @> jsonb_build_array(jsonb_build_object('id', ${receipts}.id)))`;

const byInvoice = sql`case when ${invoices}.closed_at is not null then 'invoiced'
  when ${invoices}.revision > 1 then ${byEarlierRevision} end`;

const paperTotal = sql`case when ${receipts}.paper_id is null then ${receipts}.total_amount else (
  select sum(half.total_amount) from ${receipts} half
  where half.paper_id = ${receipts}.paper_id and half.status <> 'rejected') end`;

function judgedBy(invoiceSays: SQL): SQL<CoverageFilter | null> {
  return sql`case when ${isCountedReceipt} then coalesce(${invoiceSays}, case
    when ${receipts}.evidence <> 'none' then 'other'
    when ${receipts}.total_amount > 0 and ${paperTotal} > ${sql.raw(String(PLAIN_RECEIPT_LIMIT))} then 'atRisk'
    else 'none' end) end`;
}

/** A receipt's coverage once its invoice's due date has passed. Null unless it is counted. */
export const coverageWhenDue = judgedBy(sql`case when ${receipts}.invoice_id is not null
  then (select ${byInvoice} from ${invoices} where ${invoices}.id = ${receipts}.invoice_id) end`);

/** The same for a query that has joined `invoices`, which is far quicker over thousands of receipts. */
export const joinedCoverageWhenDue = judgedBy(byInvoice);

/** Until the due date, nothing is missing yet. */
export function coverageNow(whenDue: CoverageFilter, isUndue: boolean): CoverageFilter {
  return isUndue && lacksEvidence(whenDue) ? 'waiting' : whenDue;
}

/** A receipt's coverage today. The date is judged as the row is read, since a prepared statement outlives the day. */
export const coverageField = sql`json_build_array(${coverageWhenDue}, ${receipts}.purchase_date)`.mapWith(
  ([whenDue, purchaseDate]: [CoverageFilter | null, string]) =>
    whenDue && coverageNow(whenDue, purchaseDate >= firstUndueDate()),
);
