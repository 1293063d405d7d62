import { Refusal } from '@flower/domain/problems';
import { MAX_IMPORT_ROWS } from '@flower/domain/wholesalers';
import { analyse } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { packagePath } from '../../../paths';
import { findHeader, HEADER_WITHIN_ROWS } from './columns';
import { filledRows, tooManyRows, type Row, type Sheet } from './sheets';
import type { XlsxOutcome } from './xlsx.worker';

const XLSX_TIME_LIMIT_MS = 20_000;
const XLSX_HEAP_MB = 192;
/** Blank lines count too. */
const MAX_CSV_LINES = 4 * MAX_IMPORT_ROWS;
const SEPARATORS = [',', '\t', ';', '|'];
const KOREAN_ENCODINGS = /^(ASCII|UTF-|EUC-KR)/;
const ZIP_SIGNATURE = '504b0304';
/** An .xls file, or an xlsx with a password. */
const OLE_SIGNATURE = 'd0cf11e0';

/** A small workbook can describe a vast one, so it is read in a thread with limits of its own. */
async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  const worker = new Worker(packagePath('dist/xlsx.worker.js'), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: XLSX_HEAP_MB },
  });
  const outcome = await once(worker, 'message', { signal: AbortSignal.timeout(XLSX_TIME_LIMIT_MS) })
    .then(([sent]) => sent as XlsxOutcome)
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'ABORT_ERR' ? tooManyRows() : error;
    })
    // It may still run out of memory while it stops.
    .finally(() => void worker.on('error', () => undefined).terminate());
  if (outcome === 'too_large') throw tooManyRows();
  if (outcome === 'unreadable') throw new Refusal('import_unreadable');
  return outcome;
}

function readCsv(bytes: Buffer): Row[] {
  const encoding = analyse(bytes).find(({ name }) => KOREAN_ENCODINGS.test(name))?.name ?? '';
  if (!iconv.encodingExists(encoding)) throw new Refusal('import_unreadable');
  const text = iconv.decode(bytes, encoding);
  const split = (delimiter: string, options: { to: number; skip_records_with_error?: true }): string[][] =>
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      ...options,
    });
  const knownColumns = (separator: string): number =>
    findHeader(filledRows(split(separator, { to: HEADER_WITHIN_ROWS, skip_records_with_error: true })))?.columns.size ??
    0;
  const scores = SEPARATORS.map(knownColumns);
  try {
    const table = split(SEPARATORS[scores.indexOf(Math.max(...scores))]!, { to: MAX_CSV_LINES + 1 });
    if (table.length > MAX_CSV_LINES) throw tooManyRows();
    return filledRows(table);
  } catch (error) {
    throw error instanceof CsvError
      ? new Refusal('import_open_quote', { params: { row: Number(error.records) + 1 } })
      : error;
  }
}

/** Reads xlsx or CSV, told apart by content whatever the file is called. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLE_SIGNATURE) throw new Refusal('import_unreadable');
  return signature === ZIP_SIGNATURE ? readXlsx(bytes) : [{ name: '', rows: readCsv(bytes) }];
}
