import { groupDigits } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { Piscina } from 'piscina';
import { packagePath } from '../../paths';
import { createTurns } from '../turns';
import type { Sheet } from './sheets';
import type { SpreadsheetJob, SpreadsheetOutcome } from './spreadsheet.worker';

const THREADS = 2;
const TIME_LIMIT_MS = 20_000;
const HEAP_MB = 192;

/** A small workbook can describe a vast one, so it is read in a thread with limits of its own. */
const threads = new Piscina<SpreadsheetJob, SpreadsheetOutcome>({
  filename: packagePath('dist/spreadsheet.worker.js'),
  minThreads: 0,
  maxThreads: THREADS,
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
});

/** Files wait here and not in the pool, so that waiting does not count against their time limit. */
const inTurn = createTurns({ atOnce: THREADS, perAccount: 1 });

export function tooManyRows(maxRows: number): Refusal {
  return new Refusal('import_too_large', { params: { rows: groupDigits(maxRows) } });
}

export interface ExpectedTable {
  /** What its columns may be headed, as `headingKey` gives it. */
  headings: string[];
  /** The import's own limit, which it checks itself. A file too large to read is refused with this figure. */
  maxRows: number;
}

/** Reads xlsx, xls, an HTML table or separated text, told apart by content whatever the file is called. */
export async function readSheets(
  sender: string,
  bytes: Uint8Array,
  { headings, maxRows }: ExpectedTable,
): Promise<Sheet[]> {
  const read = (): Promise<SpreadsheetOutcome> =>
    threads.run({ bytes, headings }, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  const outcome = await inTurn(sender, read).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError' ? tooManyRows(maxRows) : error;
  });
  if (Array.isArray(outcome)) return outcome;
  throw outcome.code === 'import_too_large' ? tooManyRows(maxRows) : new Refusal(outcome.code, outcome.detail);
}
