// One sheet of Hometax's list, as rows.
import { approvalNoSchema } from '@flower/domain/approvalNo';
import { normalizeBizRegNo } from '@flower/domain/bizRegNo';
import { monthOf, seoulDate } from '@flower/domain/dates';
import type { Amounts, TaxType } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { readAmount, readDate } from '@flower/domain/typed';
import { digitsAsTyped, excerpt } from '../../core/spreadsheets/cells';
import { HEADER_WITHIN_ROWS, headingKey, type Row } from '../../core/spreadsheets/sheets';

const COLUMNS = {
  approvalNo: '승인번호',
  written: '작성일자',
  supplierNo: '공급자사업자등록번호',
  buyerNo: '공급받는자사업자등록번호',
  total: '합계금액',
  supply: '공급가액',
};
export const REQUIRED_HEADINGS = Object.values(COLUMNS);
/** Only the list of taxable invoices has it. */
const VAT = '세액';

export interface ListedRow extends Amounts {
  row: number;
  approvalNo: string;
  /** Empty if the list does not say. */
  issuedOn: string;
  yearMonth: string;
  taxType: TaxType;
  supplierNo: string;
  supplierName: string;
  buyerNo: string;
  buyerName: string;
}

export interface Table {
  taxType: TaxType;
  /** From above the header: who downloaded the list, and what its rows add up to. */
  holderNo?: string;
  statedTotal?: number;
  /** The rows that are invoices. */
  body: Row[];
  readRow: (row: Row) => ListedRow;
}

const plain = (cell: string): string => digitsAsTyped.safeParse(cell).data ?? '';
const won = (cell: string): number | undefined => readAmount(plain(cell));
const approvalNo = (cell: string): string | undefined => approvalNoSchema.safeParse(plain(cell)).data ?? undefined;
/** A private buyer's is a resident number, partly masked. */
const partyNo = (cell: string): string | undefined => /^(\d{10}|[\d*]{13})$/.exec(normalizeBizRegNo(plain(cell)))?.[0];

/** The year must come first and whole: 01/02/27 could be three different days. */
function date(cell: string): string | undefined {
  const [day] = /^20\d\d(\d{4}|\D+\d\d?\D+\d\d?)(?!\d)/.exec(plain(cell)) ?? [];
  return day && readDate(day, seoulDate());
}

/** The required headings that the likeliest header lacks, and that row. */
export function findHeader(rows: Row[]): { header?: Row; missing: string[] } {
  const candidates = rows.slice(0, HEADER_WITHIN_ROWS).map((header) => {
    const keys = header.cells.map(headingKey);
    return { header, missing: REQUIRED_HEADINGS.filter((heading) => !keys.includes(heading)) };
  });
  return candidates.sort((a, b) => a.missing.length - b.missing.length)[0] ?? { missing: REQUIRED_HEADINGS };
}

export function readTable(rows: Row[], header: Row): Table {
  const keys = header.cells.map(headingKey);
  const taxType = keys.includes(VAT) ? 'taxable' : 'exempt';
  const cellOf = ({ cells }: Row, heading: string): string => cells[keys.indexOf(heading)] ?? '';
  const above = rows.filter(({ number }) => number < header.number).flatMap(({ cells }) => cells.filter(Boolean));
  const stated = (label: string): string => above.find((_, at) => headingKey(above[at - 1] ?? '') === label) ?? '';
  // Not a total, the header again, or a further item of the invoice above.
  const isInvoice = (row: Row): boolean =>
    [COLUMNS.written, COLUMNS.approvalNo, COLUMNS.supplierNo].some((heading) => /^\W*\d{3}/.test(cellOf(row, heading)));

  function readRow(row: Row): ListedRow {
    const read = <Value>(column: string, parse: (cell: string) => Value | undefined): Value => {
      const cell = cellOf(row, column);
      const value = parse(cell);
      if (value !== undefined) return value;
      throw new Refusal('list_bad_cell', { params: { row: row.number, column, cell: excerpt(cell) } });
    };
    // 상호 heads a column after each party's number.
    const nameAfter = (heading: string): string =>
      excerpt((row.cells[keys.indexOf('상호', keys.indexOf(heading))] ?? '').normalize('NFC'));
    const listed = {
      row: row.number,
      yearMonth: monthOf(read(COLUMNS.written, date)),
      approvalNo: read(COLUMNS.approvalNo, approvalNo),
      issuedOn: date(cellOf(row, '발급일자')) ?? '',
      supplierNo: read(COLUMNS.supplierNo, partyNo),
      supplierName: nameAfter(COLUMNS.supplierNo),
      buyerNo: read(COLUMNS.buyerNo, partyNo),
      buyerName: nameAfter(COLUMNS.buyerNo),
      totalAmount: read(COLUMNS.total, won),
      supplyAmount: read(COLUMNS.supply, won),
      vatAmount: /^-?$/.test(cellOf(row, VAT)) ? 0 : read(VAT, won),
    };
    if (listed.supplyAmount + listed.vatAmount === listed.totalAmount) return { ...listed, taxType };
    throw new Refusal('list_bad_sum', { params: { row: row.number } });
  }

  return {
    taxType,
    holderNo: partyNo(stated('사업자등록번호')),
    statedTotal: Number(plain(stated('총합계금액'))) || undefined,
    body: rows.filter((row) => row.number > header.number && isInvoice(row)),
    readRow,
  };
}
