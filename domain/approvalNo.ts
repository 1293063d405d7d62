import { z } from 'zod';
import { normalizeBizRegNo } from './bizRegNo';
import { dateSchema } from './dates';

/** A 승인번호 is a date and sixteen more letters or digits. */
function isApprovalNo(text: string): boolean {
  const [, year, month, day] = /^(\d{4})(\d\d)(\d\d)[0-9a-z]{16}$/.exec(text) ?? [];
  return dateSchema.safeParse(`${year}-${month}-${day}`).success;
}

/** Takes it as it is pasted or typed, with hyphens, spaces or full-width characters. Blank becomes null. */
export const approvalNoSchema = z
  .string('bad_approval_no')
  .max(100, 'bad_approval_no')
  .transform((typed) => normalizeBizRegNo(typed).toLowerCase() || null)
  .refine((text) => text === null || isApprovalNo(text), 'bad_approval_no')
  .nullish();

export function formatApprovalNo(approvalNo: string): string {
  return approvalNo.replace(/^(.{8})(.{8})(.{8})$/, '$1-$2-$3');
}
