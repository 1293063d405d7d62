import { read, SSF, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { Refusal } from '@flower/domain/problems';
import { unzipSync, zipSync } from 'fflate';
import { filledRows, MAX_COLUMNS, MAX_LINES, type Row, type Sheet } from './sheets';

const MAX_UNPACKED_BYTES = 32 * 1024 * 1024;

/** The same archive without compression. fflate stops each part at its declared size, which SheetJS does not. */
export function unpacked(zip: Uint8Array): Uint8Array {
  let bytes = 0;
  const parts = unzipSync(zip, {
    filter: ({ originalSize }) => {
      if ((bytes += originalSize) > MAX_UNPACKED_BYTES) throw new Refusal('import_too_large');
      return true;
    },
  });
  return zipSync(parts, { level: 0 });
}

function textOf(cell: CellObject | undefined, date1904: boolean | undefined): string {
  if (cell?.t === 'e') return utils.format_cell(cell);
  if (cell?.t === 'n' && cell.z && SSF.is_date(cell.z)) return SSF.format('yyyy-mm-dd', cell.v, { date1904 });
  return String(cell?.v ?? '');
}

function rowsOf(sheet: WorkSheet, date1904: boolean | undefined): Row[] {
  const table: CellObject[][] = sheet['!data'] ?? [];
  const rows = filledRows(table.map((cells) => cells.map((cell) => textOf(cell, date1904))));
  if (rows.some(({ cells }) => cells.length > MAX_COLUMNS)) throw new Refusal('import_too_large');
  // A cell merged downwards speaks for each of its rows. One merged sideways, such as a title, stays one cell.
  const byIndex = new Map(rows.map(({ number, cells }) => [number - 1, cells]));
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = byIndex.get(start.r)?.[start.c];
    for (let index = start.r + 1; text && index <= Math.min(end.r, table.length); index++) {
      const cells = byIndex.get(index) ?? [];
      while (cells.length < start.c) cells.push('');
      cells[start.c] = text;
    }
  }
  return rows;
}

/** Reads xlsx or xls from bytes, and an HTML table or Excel's XML from text. */
export function readWorkbook(content: Uint8Array | string): Sheet[] {
  const isText = typeof content === 'string';
  const { SheetNames, Sheets, Workbook } = read(isText ? content : Buffer.from(content), {
    type: isText ? 'string' : 'buffer',
    dense: true,
    raw: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  const sheets = SheetNames.map((name) => ({
    name: SheetNames.length > 1 ? name : '',
    rows: rowsOf(Sheets[name]!, Workbook?.WBProps?.date1904),
  }));
  if (sheets.flatMap(({ rows }) => rows).length > MAX_LINES) throw new Refusal('import_too_large');
  return sheets;
}
