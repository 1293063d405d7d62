import { groupBy } from '@flower/domain/lists';
import { Refusal } from '@flower/domain/problems';
import { MAX_IMPORT_ROWS, type ImportedRow } from '@flower/domain/wholesalerImport';
import { placeKey, type WholesalerPatch } from '@flower/domain/wholesalers';
import { excerpt } from '../../../core/spreadsheets/cells';
import { tooManyRows } from '../../../core/spreadsheets/read';
import type { Sheet } from '../../../core/spreadsheets/sheets';
import { readCell } from './cells';
import { filledColumn, findHeader, type Field } from './columns';
import type { Fault, Source } from './faults';
import { furnitureKind } from './furniture';

/** One wholesaler as the file gives it. A blank cell is a field left out. */
export interface Entry {
  source: Source;
  fields: WholesalerPatch & { name: string };
  leftOut?: string[];
}

export interface FileContents {
  entries: Entry[];
  faults: Fault[];
  skipped: ImportedRow[];
  ignoredColumns: string[];
}

const MAX_IGNORED_COLUMNS = 20;

/** The addresses in a cell that lists several, or else the cell as it is. */
function addressesIn(cell: string): string[] {
  const parts = cell.split(/[\s;,/]+/).filter(Boolean);
  return parts.length > 0 && parts.every((part) => part.includes('@')) ? parts : [cell];
}

function readRow(source: Source): Entry | Fault[] {
  const { header, row } = source;
  if (row.cells.slice(header.row.cells.length).some(Boolean)) return [{ source, cause: 'import_extra_cells' }];
  const fields: Partial<Record<Field, unknown>> = {};
  const faults: Fault[] = [];
  let leftOut: string[] | undefined;
  for (const field of header.columns.keys()) {
    const index = filledColumn(header, row, field);
    if (index === undefined) {
      if (field === 'name') faults.push({ source, field, cause: 'required' });
      continue;
    }
    const [cell, ...more] = field === 'email' ? addressesIn(row.cells[index]!) : [row.cells[index]!];
    if (more.length > 0) leftOut = more;
    const read = readCell(field, cell!);
    if ('issue' in read) faults.push({ source, field, cause: read.issue });
    else if (read.value || read.value === false) fields[field] = read.value;
  }
  return faults.length > 0 ? faults : { source, fields: fields as Entry['fields'], leftOut };
}

/** Folds rows about one wholesaler into the first of them. They may add to each other, but not disagree. */
function fold([first, ...repeats]: Entry[], faults: Fault[]): Entry {
  const { source, fields } = first!;
  for (const repeat of repeats) {
    const { name: _name, marketName: _market, ...details } = repeat.fields;
    const field = (Object.keys(details) as Field[]).find((key) => key in fields && fields[key] !== repeat.fields[key]);
    if (field) faults.push({ source: repeat.source, field, cause: 'import_rows_disagree', other: source });
    else Object.assign(fields, details);
  }
  return first!;
}

function withoutRepeats(entries: Entry[], faults: Fault[]): Entry[] {
  return [...groupBy(entries, ({ fields }) => placeKey(fields)).values()].flatMap((namesakes) => {
    const byNumber = groupBy(namesakes, ({ fields }) => fields.bizRegNo ?? '');
    const unnumbered = byNumber.get('') ?? [];
    byNumber.delete('');
    if (byNumber.size < 2) return [fold(namesakes, faults)];
    for (const { source } of unnumbered) faults.push({ source, cause: 'import_ambiguous' });
    return [...byNumber.values()].map((rows) => fold(rows, faults));
  });
}

/** The wholesalers on every sheet that has a header row. */
export function readEntries(sheets: Sheet[]): FileContents {
  const tables = sheets.flatMap(({ name, rows }) => {
    const header = findHeader(rows);
    if (header?.repeated) throw new Refusal('import_column_repeated', { params: { column: header.repeated } });
    return header ? [{ sheet: name, header, rows: rows.filter(({ number }) => number > header.row.number) }] : [];
  });
  if (tables.length === 0) throw new Refusal('import_no_header');
  const sources: Source[] = [];
  const skipped: ImportedRow[] = [];
  for (const source of tables.flatMap(({ sheet, header, rows }) => rows.map((row) => ({ sheet, header, row })))) {
    const { sheet, row } = source;
    const reason = furnitureKind(source);
    if (reason) {
      const name = excerpt(row.cells.filter(Boolean).join(' '));
      skipped.push({ sheet, row: row.number, name, outcome: 'skipped', reason });
    } else sources.push(source);
  }
  if (sources.length === 0) throw new Refusal('import_no_rows');
  if (sources.length > MAX_IMPORT_ROWS) throw tooManyRows(MAX_IMPORT_ROWS);

  const read = sources.map(readRow);
  const faults = read.filter((outcome) => Array.isArray(outcome)).flat();
  const entries = read.filter((outcome): outcome is Entry => !Array.isArray(outcome));
  const ignored = tables.flatMap(({ header: { row, columns } }) => {
    const used = new Set([...columns.values()].flat());
    return row.cells.filter((heading, index) => heading && !used.has(index));
  });
  return {
    entries: withoutRepeats(entries, faults),
    faults,
    skipped,
    ignoredColumns: [...new Set(ignored)].slice(0, MAX_IGNORED_COLUMNS),
  };
}
