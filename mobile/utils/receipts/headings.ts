import type { ListFigures, ListTotals } from './listFigures';
import type { ReceiptItem } from './receiptRows';

export interface Heading {
  id: string;
  /** Null above what she has newly added, whatever its dates. */
  day: string | null;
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

export function withHeadings({ added, dated, days }: ReceiptGroups): (Heading | ReceiptItem)[] {
  const rows: (Heading | ReceiptItem)[] = added.length > 0 ? [{ id: 'added', day: null }, ...added] : [];
  // Pages that were read at different times can be out of order.
  const newestFirst = [...dated].sort(
    (a, b) => Number(a.purchaseDate < b.purchaseDate) - Number(a.purchaseDate > b.purchaseDate),
  );
  newestFirst.forEach((receipt, index) => {
    const day = receipt.purchaseDate;
    if (day !== newestFirst[index - 1]?.purchaseDate) rows.push({ id: day, day, totals: days.get(day) });
    rows.push(receipt);
  });
  return rows;
}
