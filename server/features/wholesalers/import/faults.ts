import type { ErrorBody } from '@flower/domain/api';
import { describeFieldError, describeProblem, type Language, type ProblemCode } from '@flower/domain/problems';
import { excerpt } from '../../../core/spreadsheets/cells';
import type { Row } from '../../../core/spreadsheets/sheets';
import { filledColumn, type Field, type Header } from './columns';

/** Where a row stands in the file. */
export interface Source {
  sheet: string;
  header: Header;
  row: Row;
}

/** Why one row cannot be imported: a problem of the import, or a cell's failed check. */
export interface Fault {
  source: Source;
  field?: Field;
  cause: ProblemCode | { type: string; message: string };
  /** The row that this one is at odds with. */
  other?: Source;
}

export class BadRows extends Error {
  constructor(readonly faults: Fault[]) {
    super('The file has bad rows');
  }
}

const sheetLabel = ({ sheet }: Source): string => sheet && `[${sheet}] `;

function cellLabel({ source: { header, row }, field }: Fault): string {
  const index = field && (filledColumn(header, row, field) ?? header.columns.get(field)?.[0]);
  if (index === undefined) return '';
  const shown = excerpt(row.cells[index] ?? '');
  return `, ${header.row.cells[index]}${shown && ` “${shown}”`}`;
}

function describeFault(fault: Fault, language: Language): string {
  const { source, cause, other } = fault;
  const otherRow = other ? `${other.sheet === source.sheet ? '' : sheetLabel(other)}${other.row.number}` : '';
  return describeProblem('import_row', language, {
    sheet: sheetLabel(source),
    row: source.row.number,
    cell: cellLabel(fault),
    cause:
      typeof cause === 'string'
        ? describeProblem(cause, language, { other: otherRow })
        : describeFieldError(cause, language),
  });
}

/** Names every bad row in `fields`, in the file's order, under keys such as `rows.7.bizRegNo`. */
export function badRowsBody({ faults }: BadRows, language: Language): ErrorBody {
  const worded = faults
    .toSorted((a, b) => a.source.sheet.localeCompare(b.source.sheet) || a.source.row.number - b.source.row.number)
    .map((fault) => {
      const path = [fault.source.sheet, 'rows', fault.source.row.number, fault.field].filter(Boolean).join('.');
      return [path, describeFault(fault, language)] as const;
    });
  const fields = Object.fromEntries(worded);
  const params = { count: Object.keys(fields).length, first: worded[0]![1] };
  return { code: 'import_bad_rows', message: describeProblem('import_bad_rows', language, params), fields };
}
