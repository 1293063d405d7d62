import { matchKey } from '@flower/domain/text';
import { wholesalerPatchSchema } from '@flower/domain/wholesalers';
import { z } from 'zod';
import { digitsAsTyped } from '../../../core/spreadsheets/cells';
import type { Field } from './columns';

const { shape } = wholesalerPatchSchema;

/** A cell that holds one of a few words. */
function oneOf<Value>(problem: string, ...choices: [Value, string][]): z.ZodType<Value, string> {
  const values = new Map(choices.flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const)));
  return z
    .string()
    .overwrite(matchKey)
    .refine((word) => values.has(word), problem)
    .transform((word) => values.get(word)!);
}

const YES = 'y yes o ○ ◯ ✓ ✔ true 1 1.0 예 네 참';
const NO = 'n no x × ✕ false 0 0.0 아니오 아니요 거짓';

/** Every Korean phone number begins with 0, which a numeric cell drops, except eight-digit ones such as 1588-0000. */
const withLeadingZero = (cell: string): string => (/^([1-9]\d{8,9}|2\d{7})$/.test(cell) ? `0${cell}` : cell);

/** How each field's cell is read, where that differs from the API. */
const CELLS: Record<Field, z.ZodType> = {
  ...shape,
  isPartner: oneOf('import_not_yes_or_no', [true, `${YES} 제휴`], [false, `${NO} 비제휴 미제휴`]),
  active: oneOf('import_not_yes_or_no', [true, `${YES} 사용`], [false, `${NO} 미사용 중지 사용중지`]),
  defaultTaxType: oneOf('import_not_tax_type', ['exempt', 'exempt 면세'], ['taxable', 'taxable 과세']),
  bizRegNo: digitsAsTyped.transform((cell): string | null | undefined => cell).pipe(shape.bizRegNo),
  phone: digitsAsTyped.transform((cell): string | null | undefined => withLeadingZero(cell)).pipe(shape.phone),
};

export function readCell(
  field: Field,
  cell: string,
): { value: unknown } | { issue: { type: string; message: string } } {
  if (cell.includes('\ufffd')) return { issue: { type: 'custom', message: 'import_garbled' } };
  const { data, error } = CELLS[field].safeParse(cell);
  return error ? { issue: { type: error.issues[0]!.code, message: error.issues[0]!.message } } : { value: data };
}
