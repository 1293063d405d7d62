import { dateSchema, seoulDate } from './dates';
import { isCounted, type Receipt } from './receipts';

/** A mailed-in receipt carries only the start of its batch until it is entered. That is not its date. */
export function isUndated(receipt: Pick<Receipt, 'source' | 'status' | 'paperId'>): boolean {
  return receipt.source === 'scan_proxy' && !isCounted(receipt) && !receipt.paperId;
}

/** The same day in another year that a mailed-in receipt's batch also covers: the next, or else the first. */
export function sameDayInBatch(date: string, receipt: Pick<Receipt, 'purchaseDate' | 'createdAt'>): string | undefined {
  const [from, to] = [receipt.purchaseDate, seoulDate(receipt.createdAt)];
  const firstYear = parseInt(from);
  const others = Array.from(
    { length: parseInt(to) - firstYear + 1 },
    (_, step) => firstYear + step + date.slice(4),
  ).filter((day) => day !== date && day >= from && day <= to && dateSchema.safeParse(day).success);
  return others.find((day) => day > date) ?? others[0];
}
