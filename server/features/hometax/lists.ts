// Several files of Hometax's list, which may overlap, as one set of rows.
import { LIST_LIMITS } from '@flower/domain/hometaxList';
import { chunks } from '@flower/domain/lists';
import { groupDigits, sum } from '@flower/domain/money';
import { Refusal, type ProblemCode, type ProblemParams } from '@flower/domain/problems';
import type { UploadedFile } from '../../core/http/files';
import type { Services } from '../../core/services';
import { excerpt } from '../../core/spreadsheets/cells';
import { readSheets, tooManyRows } from '../../core/spreadsheets/read';
import { findHeader, readTable, REQUIRED_HEADINGS, type ListedRow, type Table } from './table';

const ROWS_AT_ONCE = 200;

export interface List extends Pick<Table, 'taxType' | 'holderNo' | 'statedTotal'> {
  name: string;
  rows: ListedRow[];
}

/** A refusal whose message begins with the file's name. */
export function refuseFile({ name }: { name: string }, code: ProblemCode, params?: ProblemParams): Refusal {
  return new Refusal(code, { params: { ...params, file: name && `${excerpt(name)}: ` }, field: 'file' });
}

async function readFile(
  { giveWay }: Services,
  sender: string,
  { name, bytes }: UploadedFile,
  rowsLeft: number,
): Promise<List[]> {
  const sheets = await readSheets(sender, bytes, { headings: REQUIRED_HEADINGS, maxRows: LIST_LIMITS.maxRows });
  const headed = sheets.map(({ rows }) => ({ rows, ...findHeader(rows) }));
  const tables = headed.flatMap(({ rows, header, missing }) => (missing.length > 0 ? [] : readTable(rows, header!)));
  if (tables.length === 0) {
    throw new Refusal('list_no_header', { params: { column: (headed[0]?.missing ?? REQUIRED_HEADINGS)[0]! } });
  }
  if (sum(tables.map(({ body }) => body.length)) > rowsLeft) throw tooManyRows(LIST_LIMITS.maxRows);
  const lists = [];
  for (const { body, readRow, ...heading } of tables) {
    const rows = [];
    for (const some of chunks(body, ROWS_AT_ONCE)) {
      rows.push(...some.map(readRow));
      await giveWay();
    }
    lists.push({ ...heading, name, rows });
  }
  return lists;
}

/** What a month's rows for one invoice of ours share with it. Names are never compared. */
export function tradeKey(
  trade: Pick<ListedRow, 'yearMonth' | 'taxType'> & Record<'supplierNo' | 'buyerNo', string | null>,
): string {
  return [trade.supplierNo, trade.buyerNo, trade.yearMonth, trade.taxType].join();
}

/** Each issued invoice once, however many files or item rows repeat it. */
export function distinctRows(lists: List[]): ListedRow[] {
  const byNumber = new Map<string, ListedRow>();
  for (const list of lists) {
    for (const row of list.rows) {
      const first = byNumber.get(row.approvalNo) ?? row;
      if (tradeKey(first) !== tradeKey(row) || first.totalAmount !== row.totalAmount) {
        throw refuseFile(list, 'list_rows_disagree', { row: row.row });
      }
      byNumber.set(row.approvalNo, first);
    }
  }
  return [...byNumber.values()];
}

/** A list that was cut short could hide a correction. The parts of a long one may each state the total of all. */
function checkComplete(list: List, all: List[]): void {
  const { statedTotal } = list;
  if (statedTotal === undefined) return;
  const parts = all.filter((other) => other.statedTotal === statedTotal);
  const totals = [distinctRows([list]), distinctRows(parts), list.rows].map((rows) =>
    sum(rows.map(({ totalAmount }) => totalAmount)),
  );
  if (totals.includes(statedTotal)) return;
  throw refuseFile(list, 'list_incomplete', { rows: groupDigits(totals[0]!), stated: groupDigits(statedTotal) });
}

/** The lists that have rows. */
export async function readLists(services: Services, sender: string, files: UploadedFile[]): Promise<List[]> {
  const lists: List[] = [];
  for (const file of files) {
    const rowsLeft = LIST_LIMITS.maxRows - sum(lists.map(({ rows }) => rows.length));
    try {
      lists.push(...(await readFile(services, sender, file, rowsLeft)));
    } catch (error) {
      throw error instanceof Refusal ? refuseFile(file, error.code, error.detail.params) : error;
    }
  }
  for (const list of lists) checkComplete(list, lists);
  const filled = lists.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new Refusal('list_no_rows', { field: 'file' });
  return filled;
}
