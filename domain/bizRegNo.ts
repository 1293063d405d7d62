import { z } from 'zod';

const WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** Drops the hyphens and spaces that people type and folds full-width digits. */
export function normalizeBizRegNo(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s\u2010-\u2015\u2212-]/g, '');
}

/** The tenth digit that belongs after these first nine. */
export function bizRegNoCheckDigit(digits: string): number {
  const weighted = WEIGHTS.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0);
  return (10 - ((weighted + Math.floor(Number(digits[8]) / 2)) % 10)) % 10;
}

export function isBizRegNo(digits: string): boolean {
  return (
    /^\d{10}$/.test(digits) &&
    Number(digits.slice(0, 3)) >= 101 &&
    digits.slice(3, 5) !== '00' &&
    digits.slice(5, 9) !== '0000' &&
    bizRegNoCheckDigit(digits) === Number(digits[9])
  );
}

export function formatBizRegNo(digits: string): string {
  return digits.replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
}

export const bizRegNoSchema = z
  .string('bad_biz_reg_no')
  .overwrite(normalizeBizRegNo)
  .refine(isBizRegNo, 'bad_biz_reg_no');
