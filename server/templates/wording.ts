import { monthPeriod } from '@flower/domain/dates';
import type { ListedReceipt, Party } from '@flower/domain/invoices';
import type { Payment } from '@flower/domain/invoiceWord';
import { groupDigits, sum, type Amounts, type TaxType } from '@flower/domain/money';
import { describeRevisionReason } from '@flower/domain/revisionReasons';

// Documents are Korean whatever the reader's language: they are for the wholesaler and the accountant.

export function koreanMonth(yearMonth: string): string {
  return `${yearMonth.slice(0, 4)}년 ${Number(yearMonth.slice(5, 7))}월`;
}

export function englishMonth(yearMonth: string): string {
  return new Date(yearMonth).toLocaleDateString('en', { year: 'numeric', month: 'long', timeZone: 'UTC' });
}

export function englishDay(date: string): string {
  return new Date(date).toLocaleDateString('en', { month: 'short', day: 'numeric', timeZone: 'UTC' });
}

export function koreanDay(date: string): string {
  return `${Number(date.slice(5, 7))}월 ${Number(date.slice(8))}일`;
}

export const PAYMENT_NAMES: Record<Payment, string> = { paid: '영수', owed: '청구' };

const koreanOrder = new Intl.Collator('ko', { numeric: true });

/** The order in which a wholesaler gets its rows. */
export function byShop<Row extends { buyer: Party; taxType: TaxType }>(a: Row, b: Row): number {
  const rest = ({ buyer, taxType }: Row): string => `${buyer.bizRegNo} ${taxType}`;
  return koreanOrder.compare(a.buyer.name, b.buyer.name) || koreanOrder.compare(rest(a), rest(b));
}

export function won(amount: number): string {
  return `${groupDigits(amount)}원`;
}

/** Empty where there is no VAT. */
export function vatSplit({ supplyAmount, vatAmount }: Amounts): string {
  return vatAmount ? `공급가액 ${won(supplyAmount)} + 세액 ${won(vatAmount)}` : '';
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
  return revision > 1
    ? `${revision - 1}차 수정${revisionReason ? `: ${describeRevisionReason(revisionReason, 'ko')}` : ''}`
    : '';
}
