import { groupBy } from '@flower/domain/lists';
import type { Receipt } from '@flower/domain/receipts';
import { isUndated } from '@flower/domain/undated';
import { totalsWithout, type ListFigures, type ListTotals } from './listFigures';
import type { ReceiptItem } from './receiptRows';

export interface Heading {
  id: string;
  /** Null above what she has newly added, whatever its dates, and above mailed-in receipts that have none yet. */
  day: string | null;
  undated?: boolean;
  totals?: ListTotals;
}

export interface ReceiptGroups extends ListFigures {
  /** Shown first, with their own dates. */
  added: ReceiptItem[];
  /** Shown under their days. */
  dated: ReceiptItem[];
}

export function isHeading(row: Heading | ReceiptItem): row is Heading {
  return 'day' in row;
}

const hasNoDate = (item: ReceiptItem): item is Receipt => item.status !== 'uploading' && isUndated(item);

/** The server lists undated receipts on the day that their batch starts. They are parted from that day's own. */
function underHeadings(day: string, items: ReceiptItem[], totals: ListTotals | undefined): (Heading | ReceiptItem)[] {
  const undated = items.filter(hasNoDate);
  const own = items.filter((item) => !hasNoDate(item));
  return [
    ...(own.length > 0 ? [{ id: day, day, totals: totals && totalsWithout(totals, undated) }, ...own] : []),
    ...(undated.length > 0 ? [{ id: `undated ${day}`, day: null, undated: true }, ...undated] : []),
  ];
}

export function withHeadings({ added, dated, days }: ReceiptGroups): (Heading | ReceiptItem)[] {
  // Pages that were read at different times can be out of order.
  const newestFirst = [...groupBy(dated, ({ purchaseDate }) => purchaseDate)].sort(([a], [b]) => (a < b ? 1 : -1));
  return [
    ...(added.length > 0 ? [{ id: 'added', day: null }, ...added] : []),
    ...newestFirst.flatMap(([day, items]) => underHeadings(day, items, days.get(day))),
  ];
}
