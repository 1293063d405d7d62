import { PLAIN_RECEIPT_LIMIT, type Coverage, type CoverageFilter } from '@flower/domain/coverage';
import { seoulDate } from '@flower/domain/dates';
import { firstUndueMonth } from '@flower/domain/dueDate';
import { and, gt, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';

/** The first purchase date whose invoice is not overdue today. */
export function firstUndueDate(today = seoulDate()): string {
  return `${firstUndueMonth(today)}-01`;
}

/** The coverage of counted receipts, where `invoices` is left-joined to them. */
export function coverageOf(evidence: Column, isUndue: SQLWrapper): SQL<Coverage> {
  return sql`case
    when ${invoices.closedAt} is not null then 'invoiced'
    when ${evidence} <> 'none' then 'other'
    when ${isUndue} or ${invoices.status} = 'requested' or ${invoices.revision} > 1 then 'waiting'
    else 'none' end`;
}

export function isUndueReceipt(): SQL<boolean> {
  return sql`${receipts.purchaseDate} >= ${firstUndueDate()}`;
}

export const isOverPlainLimit = gt(receipts.totalAmount, PLAIN_RECEIPT_LIMIT);

/** For a query on `receipts` alone, kept to counted ones. */
export function hasCoverage(filter: CoverageFilter): SQL {
  if (filter === 'atRisk') return and(isOverPlainLimit, hasCoverage('none'))!;
  return sql`${filter} = (select ${coverageOf(receipts.evidence, isUndueReceipt())}
    from (select) one left join ${invoices} on ${invoices.id} = ${receipts.invoiceId})`;
}
