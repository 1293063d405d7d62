import { z } from 'zod';

const SHOWN_CHARACTERS = 40;

/** Undoes what spreadsheets put around digits to keep them text, and what they do to those they take as numbers. */
export const digitsAsTyped = z
  .string()
  .normalize('NFKC')
  .overwrite((cell) => cell.replace(/^'|^="(.*)"$/, '$1'))
  .refine((cell) => !/^\d([.,]\d{0,8})?e\+?\d+$/i.test(cell), 'import_digits_lost')
  .overwrite((cell) => (/^\d\.\d+e\+?\d+$/i.test(cell) ? String(Number(cell)) : cell))
  .overwrite((cell) => cell.replace(/^(\d+|\d{1,3}(?:,\d{3})+)(\.0+)?$/, (_, whole) => whole.replaceAll(',', '')));

/** As much of a cell as a message quotes. */
export function excerpt(cell: string): string {
  return cell.length > SHOWN_CHARACTERS ? `${cell.slice(0, SHOWN_CHARACTERS)}…` : cell;
}
