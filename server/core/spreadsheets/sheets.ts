import { matchKey } from '@flower/domain/text';

/** Room for a title, a date and notes above the header. */
export const HEADER_WITHIN_ROWS = 50;
/** Of one file. Blank lines count too. */
export const MAX_LINES = 20_000;
export const MAX_COLUMNS = 256;

export interface Row {
  /** As the spreadsheet shows it, from 1. */
  number: number;
  /** Trimmed text. A date is `YYYY-MM-DD`. */
  cells: string[];
}

export interface Sheet {
  /** Empty unless the file has several. */
  name: string;
  /** Those that are not blank. */
  rows: Row[];
}

export function filledRows(table: (string | undefined)[][]): Row[] {
  return table.flatMap((values, index) => {
    const cells = Array.from(values, (value = '') => value.replace(/[\u200b\ufeff]/g, '').trim());
    return cells.some(Boolean) ? [{ number: index + 1, cells }] : [];
  });
}

/** `제휴 여부 (Y/N)*` as `제휴여부`, and `Biz_Reg_No` as `bizregno`. */
export function headingKey(heading: string): string {
  return matchKey(heading.slice(0, 100)).replace(/\(.*?\)|\[.*?\]|[^\p{L}\p{N}]/gu, '');
}
