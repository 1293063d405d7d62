import { sum } from '@flower/domain/money';
import { isCounted, isWaiting, type ListedReceipt, type Receipt, type ReceiptPage } from '@flower/domain/receipts';
import type { LoadedPage } from '@/utils/api/pages';

export type ListTotals = NonNullable<ReceiptPage['totals']>;

export interface ListFigures {
  totals: ListTotals | undefined;
  days: Map<string, ListTotals>;
}

export function totalsWithout(totals: ListTotals, gone: Receipt[]): ListTotals {
  const counted = gone.filter(isCounted);
  return {
    count: totals.count - gone.length,
    totalAmount: totals.totalAmount - sum(counted.map(({ totalAmount }) => totalAmount)),
    receiptCount: totals.receiptCount - counted.length,
    processingCount: totals.processingCount - gone.filter(isWaiting).length,
  };
}

/** The server's sums of a list and of its days, without the rows that she has deleted since it was read. */
export function listFigures(pages: (ReceiptPage & LoadedPage<ListedReceipt>)[], gone: Receipt[]): ListFigures {
  const days = new Map<string, ListTotals>();
  for (const page of pages) {
    for (const { purchaseDate, ...figures } of page.days ?? []) {
      const goneThatDay = gone.filter((receipt) => receipt.purchaseDate === purchaseDate);
      if (!page.outdated || !days.has(purchaseDate)) days.set(purchaseDate, totalsWithout(figures, goneThatDay));
    }
  }
  const totals = pages[0]?.totals;
  return { totals: totals && totalsWithout(totals, gone), days };
}
