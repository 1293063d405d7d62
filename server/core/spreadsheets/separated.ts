import { Refusal } from '@flower/domain/problems';
import { CsvError, parse } from 'csv-parse/sync';
import { filledRows, HEADER_WITHIN_ROWS, headingKey, MAX_LINES, type Row } from './sheets';

const SEPARATORS = [',', '\t', ';', '|'];

/** Splits text by the separator that puts the most of these headings in one row. */
export function readSeparated(text: string, headings: string[]): Row[] {
  const split = (delimiter: string, options: { to: number; skip_records_with_error?: true }): string[][] =>
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      ...options,
    });
  const headingsIn = (cells: string[]): number => cells.filter((cell) => headings.includes(headingKey(cell))).length;
  const scores = SEPARATORS.map((separator) =>
    Math.max(0, ...split(separator, { to: HEADER_WITHIN_ROWS, skip_records_with_error: true }).map(headingsIn)),
  );
  try {
    const table = split(SEPARATORS[scores.indexOf(Math.max(...scores))]!, { to: MAX_LINES + 1 });
    if (table.length > MAX_LINES) throw new Refusal('import_too_large');
    return filledRows(table);
  } catch (error) {
    throw error instanceof CsvError
      ? new Refusal('import_open_quote', { params: { row: Number(error.records) + 1 } })
      : error;
  }
}
