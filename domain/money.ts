import { z } from 'zod';

/** The largest line or receipt, in won. Invoices and reports may sum past it. */
export const MAX_WON = 1_000_000_000;

export const wonSchema = z.int('bad_amount').min(-MAX_WON, 'bad_amount').max(MAX_WON, 'bad_amount');

export const TAX_TYPES = ['exempt', 'taxable'] as const;
export const taxTypeSchema = z.enum(TAX_TYPES);
export type TaxType = (typeof TAX_TYPES)[number];

export const amountsSchema = z.object({ supplyAmount: z.number(), vatAmount: z.number(), totalAmount: z.number() });
export type Amounts = z.infer<typeof amountsSchema>;

/** Rounds halves away from zero, so that a return cancels its purchase exactly. */
export function roundWon(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) || 0;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function amountsFromSupply(supplyAmount: number, taxType: TaxType): Amounts {
  const vatAmount = taxType === 'taxable' ? roundWon(supplyAmount / 10) : 0;
  return { supplyAmount, vatAmount, totalAmount: supplyAmount + vatAmount };
}

export function withoutVat(printed: number): number {
  return roundWon((printed * 10) / 11);
}

/** For paper whose prices include VAT: the total stays as printed. */
export function amountsFromTotal(totalAmount: number): Amounts {
  const supplyAmount = withoutVat(totalAmount);
  return { supplyAmount, vatAmount: totalAmount - supplyAmount, totalAmount };
}

/** Takes the VAT out of printed lines. The largest line absorbs the rounding, so they sum to the supply amount. */
export function linesWithoutVat(printed: readonly number[]): number[] {
  const lines = printed.map(withoutVat);
  const remainder = withoutVat(sum(printed)) - sum(lines);
  const sizes = printed.map(Math.abs);
  const largest = sizes.indexOf(Math.max(...sizes));
  return lines.map((amount, index) => (index === largest ? amount + remainder : amount));
}

const GROUPED = new Intl.NumberFormat('en-US');

/** `1234567` as `1,234,567`, the same in both languages. */
export function groupDigits(value: number): string {
  return GROUPED.format(value);
}
