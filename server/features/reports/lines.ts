import { UNREADABLE_ITEM } from '@flower/domain/entry';
import { matchKey } from '@flower/domain/text';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { receiptLines, receipts } from '../../db/schema/receipts';

// Only counted receipts have lines: rejecting a receipt removes them.

const { amount, itemKey, printedAmount, quantity } = receiptLines;

export const isReadableLine = ne(itemKey, matchKey(UNREADABLE_ITEM));

/** Whether a line tells the price of one: a return, a gift and a line with no quantity do not. */
export const isPricedLine = sql`(${quantity} > 0 and ${amount} > 0)`;

/**
 * What a line cost her with any VAT, so that exempt, taxable and VAT-inclusive paper compare alike. It is in tenths
 * of a won, which keeps sums exact, and needs `receipts` joined.
 */
export const paidTenths = sql`coalesce(${printedAmount}::float8 * 10,
  ${amount}::float8 * case when ${receipts.taxType} = 'taxable' then 11 else 10 end)`;

/** For a query on `receipts`: those with a line of this item. */
export function listsItem(item: string, which?: SQL): SQL {
  const line = and(eq(receiptLines.receiptId, receipts.id), eq(itemKey, matchKey(item)), which);
  return sql`exists (select from ${receiptLines} where ${line})`;
}
