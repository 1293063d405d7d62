import { monthPeriod } from '@flower/domain/dates';
import type { ListedReceipt } from '@flower/domain/invoices';
import { groupDigits, sum } from '@flower/domain/money';

// Documents are Korean whatever the reader's language: they are for the wholesaler and the accountant.

export function koreanMonth(yearMonth: string): string {
  return `${yearMonth.slice(0, 4)}년 ${Number(yearMonth.slice(5, 7))}월`;
}

export function won(amount: number): string {
  return `${groupDigits(amount)}원`;
}

/** A monthly invoice is dated its month's last day. */
export function invoiceDate(yearMonth: string): string {
  return monthPeriod(yearMonth).to;
}

/** The chief item of some receipts and a count of the rest, as the two halves of `장미 외 12건`. */
export function itemSummary(receipts: ListedReceipt[]): [name: string, others: string] {
  const named = receipts.filter(({ itemName }) => itemName);
  const [largest] = named.toSorted((a, b) => Math.abs(b.totalAmount) - Math.abs(a.totalAmount));
  const others = sum(receipts.map(({ lineCount }) => lineCount)) - 1;
  return [largest?.itemName ?? '화훼류', others > 0 ? ` 외 ${others}건` : ''];
}

export function revisionNote({
  revision,
  revisionReason,
}: {
  revision: number;
  revisionReason: string | null;
}): string {
  return revision > 1 ? `${revision - 1}차 수정${revisionReason ? `: ${revisionReason}` : ''}` : '';
}
