import type { AskState, Bill } from '@flower/domain/invoiceWord';
import { sql, type SQL } from 'drizzle-orm';
import { invoiceHandouts, invoiceRevisions, invoices } from '../../db/schema/invoices';
import { invoiceAsks, invoiceRequests } from '../../db/schema/requests';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';

// How an invoice stands with its wholesaler, as fragments for a query on `invoices`. Three figures decide it: the total,
// which follows the receipts; `asked`, which the wholesaler's books hold once it has done all that it was asked; and
// `word`, which it is said to have issued.

const total = sql`${invoices}.total_amount`;
const askedAmount = sql`(${invoices}.asked ->> 'totalAmount')::bigint`;
const saidAmount = sql`(${invoices}.word ->> 'amount')::bigint`;
const saysIssued = sql`${invoices}.word @> '{"isIssued": true}'`;
const saysOtherwise = sql`${invoices}.word @> '{"differs": true}'`;

/** It is said to be issued at its total, and with no other VAT. */
export const isIssuedAsItStands = sql`(${saysIssued} and ${saidAmount} = ${total}
  and ((${invoices}.word ->> 'vatAmount')::bigint <> ${invoices}.vat_amount) is not true)`;

const hasHandout = (condition: SQL): SQL<boolean> =>
  sql`exists (select from ${invoiceHandouts} h where h.invoice_id = ${invoices}.id and ${condition})`;

export const neverWentOut = sql<boolean>`(${invoices}.asked is null and not ${hasHandout(sql`true`)})`;

/** Whatever may still call for someone. An index holds just these. */
export const isUnfinished = sql`(${invoices.closedAt} is null or ${invoices.status} = 'issued' or ${saysOtherwise})`;

export const closedBill = sql<Bill>`jsonb_build_object('totalAmount', ${total},
  'supplierNo', ${invoices}.supplier -> 'bizRegNo', 'buyerNo', ${invoices}.buyer -> 'bizRegNo')`;

export const itsAwaitedAsks = sql`from ${invoiceAsks} a left join ${invoiceRequests} q on q.id = a.request_id
  where a.invoice_id = ${invoices}.id and a.is_current and a.answer is null`;

/** What a form tells the wholesaler to start from. A correction that has only been asked for is not yet issued. */
export const earlierAmount = sql<number | null>`to_jsonb(coalesce(
  (select r.total_amount from ${invoiceRevisions} r
    where r.invoice_id = ${invoices}.id and r.revision = ${invoices}.revision - 1 and exists (select ${itsAwaitedAsks})),
  ${askedAmount},
  (select h.total_amount from ${invoiceHandouts} h
    where h.invoice_id = ${invoices}.id and h.total_amount <> ${total} order by h.at desc limit 1)))`;

/** Whether the wholesaler has opened each request that waits for its answer on this invoice. */
export const isRequestOpened = sql<boolean | null>`case when ${invoices}.status = 'requested'
  then (select bool_and(q.opened_at is not null) ${itsAwaitedAsks}) end`;

// The rest need `shops` and `wholesalers` joined.

const renumbered = (supplierNo: SQL, buyerNo: SQL): SQL =>
  sql`((${supplierNo} <> ${wholesalers}.biz_reg_no or ${buyerNo} <> ${shops}.biz_reg_no) is true)`;
const handoutRenumbered = renumbered(sql`h.supplier ->> 'bizRegNo'`, sql`h.buyer ->> 'bizRegNo'`);
const handoutOutdated = sql`(h.total_amount <> ${total} or ${handoutRenumbered})`;
const isAsAsked = sql`(${askedAmount} = ${total}
  and not ${renumbered(sql`${invoices}.asked ->> 'supplierNo'`, sql`${invoices}.asked ->> 'buyerNo'`)})`;

export const isRenumbered = hasHandout(sql`h.total_amount = ${total} and ${handoutRenumbered}`);

/** It went out as something else, and no request has put that right. */
export const hasChanged = sql<boolean>`(${invoices}.closed_at is null
  and (${invoices}.status = 'requested' and ${isAsAsked}) is not true and ${hasHandout(handoutOutdated)})`;

/** One that is confirmed as it went out, and has changed since, is still `confirmed`: that much was issued. */
export const askState = sql<AskState | null>`case
  when ${invoices}.shop_id is null then null
  when ${saysOtherwise} and not ${isIssuedAsItStands} then 'differing'
  when ${invoices}.status <> 'requested' then null
  when ${saysIssued} and ((${saidAmount} = ${total} and ${isAsAsked})
    or ${hasHandout(sql`h.total_amount = ${saidAmount} and ${handoutOutdated}`)}) then 'confirmed'
  else coalesce(
    case when ${isAsAsked} then (
      select max(case when q.id is not null and q.asked_at is null then 'unsent' else 'asked' end) ${itsAwaitedAsks}) end,
    case when ${total} <= 0 and (${askedAmount} = 0 or ${neverWentOut}) then 'held' else 'to_ask' end)
end`;
