import { MAX_LINES } from '../entry';
import { sum } from '../money';
import { findDate } from './date';
import { linesOf } from './lines';
import type { Page } from './page';
import type { Mark, ReadLine } from './reading';
import { rowsOf, type Row } from './rows';
import { findTable } from './table';
import { findClues, type Clues } from './wholesaler';

export interface Capture {
  shop: { name: string; bizRegNo: string };
  /** The date that the paper's is expected to lie near. */
  near: string;
  /** The day on which the photo arrived. */
  latest: string;
}

/** What the paper says by itself. `findWholesaler` takes its clues to the directory, and `nameItems` its lines to the sales. */
export interface Paper {
  clues: Clues;
  dated?: { date: string; mark: Mark<string> };
  lines: ReadLine[];
  vatIncluded: boolean | null;
}

/** `pages` are the receipt's sheets in order. */
export function readPaper(pages: Page[], { shop, near, latest }: Capture): Paper {
  const lines: ReadLine[] = [];
  const [dateRows, besideLines]: [Row[], Row[]] = [[], []];
  let vatIncluded: boolean | null = null;
  for (const [sheet, page] of pages.entries()) {
    const rows = rowsOf(page, sheet);
    const table = findTable(rows, sum(lines.map(({ amount }) => amount ?? 0)));
    lines.push(...linesOf(rows, table));
    // Half a bunch is written like the second of January.
    const quantities = new Set(table.lines.map(({ quantity }) => quantity?.figure?.cell));
    dateRows.push(...rows.map((row) => ({ ...row, cells: row.cells.filter((cell) => !quantities.has(cell)) })));
    besideLines.push(...rows.filter((row) => !table.lines.some((line) => line.row === row)));
    vatIncluded = table.vatIncluded ?? vatIncluded;
  }
  return {
    clues: findClues(besideLines, shop),
    dated: findDate(dateRows, near, latest),
    lines: lines.slice(0, MAX_LINES),
    vatIncluded,
  };
}
