import { groupDigits } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { MAX_IMPORT_ROWS } from '@flower/domain/wholesalers';

export interface Row {
  /** As the spreadsheet shows it, from 1. */
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Empty unless the file has several. */
  name: string;
  /** Those that are not blank. */
  rows: Row[];
}

export function filledRows(table: unknown[][]): Row[] {
  return table.flatMap((values, index) => {
    const cells = values.map((value) => String(value ?? '').trim());
    return cells.some(Boolean) ? [{ number: index + 1, cells }] : [];
  });
}

export function tooManyRows(): Refusal {
  return new Refusal('import_too_large', { params: { rows: groupDigits(MAX_IMPORT_ROWS) } });
}
