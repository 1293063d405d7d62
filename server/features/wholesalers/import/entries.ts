import { Refusal } from '@flower/domain/problems';
import { MAX_IMPORT_ROWS, placeKey, type WholesalerPatch } from '@flower/domain/wholesalers';
import { isEmptyCell, readCell } from './cells';
import { findHeader, type Field } from './columns';
import type { Fault, Source } from './faults';
import { groupBy } from './groupBy';
import { tooManyRows, type Sheet } from './sheets';

/** One wholesaler as the file gives it. A blank cell is a field left out. */
export interface Entry {
  source: Source;
  fields: WholesalerPatch & { name: string };
}

const TOTAL_OR_NOTE = /^((합 ?계|소 ?계|총 ?계|계|(sub|grand )?total|sum)\s*:?\s*\d*$|총 ?\d+ ?(곳|개|건)|※|# )/i;
const MAX_IGNORED_COLUMNS = 20;

/** The header again, as at the top of a printed page; or a total or a footnote, which has no registration number. */
function isFurniture({ header, row }: Source): boolean {
  const name = header.columns.get('name')!;
  if (row.cells[name] === header.row.cells[name]) return true;
  const filled = row.cells.filter(Boolean);
  return TOTAL_OR_NOTE.test(filled[0]!) && !filled.some((cell) => /^\d{3}-?\d\d-?\d{5}$/.test(cell));
}

function readRow(source: Source): Entry | Fault[] {
  const { header, row } = source;
  if (row.cells.slice(header.row.cells.length).some(Boolean)) return [{ source, cause: 'import_extra_cells' }];
  const fields: Partial<Record<Field, unknown>> = {};
  const faults: Fault[] = [];
  for (const [field, index] of header.columns) {
    const cell = row.cells[index] ?? '';
    if (isEmptyCell(cell) && field !== 'name') continue;
    const read = readCell(field, cell);
    if ('issue' in read) faults.push({ source, field, cause: read.issue });
    else if (read.value || read.value === false) fields[field] = read.value;
  }
  if (faults.length > 0) return faults;
  const alone = header.columns.has('marketName') && row.cells.filter(Boolean).length === 1;
  return alone
    ? [{ source, field: 'name', cause: 'import_name_alone' }]
    : { source, fields: fields as Entry['fields'] };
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
export function readEntries(sheets: Sheet[]): { entries: Entry[]; faults: Fault[]; ignoredColumns: string[] } {
  const tables = sheets.flatMap(({ name, rows }) => {
    const header = findHeader(rows);
    if (header?.repeated) throw new Refusal('import_column_repeated', { params: { column: header.repeated } });
    return header ? [{ sheet: name, header, rows: rows.filter(({ number }) => number > header.row.number) }] : [];
  });
  if (tables.length === 0) throw new Refusal('import_no_header');
  const sources = tables
    .flatMap(({ sheet, header, rows }) => rows.map((row) => ({ sheet, header, row })))
    .filter((source) => !isFurniture(source));
  if (sources.length === 0) throw new Refusal('import_no_rows');
  if (sources.length > MAX_IMPORT_ROWS) throw tooManyRows();

  const read = sources.map(readRow);
  const faults = read.filter((outcome) => Array.isArray(outcome)).flat();
  const entries = read.filter((outcome): outcome is Entry => !Array.isArray(outcome));
  const ignored = tables.flatMap(({ header: { row, columns } }) => {
    const used = new Set(columns.values());
    return row.cells.filter((heading, index) => heading && !used.has(index));
  });
  return {
    entries: withoutRepeats(entries, faults),
    faults,
    ignoredColumns: [...new Set(ignored)].slice(0, MAX_IGNORED_COLUMNS),
  };
}
