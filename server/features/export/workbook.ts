import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { seoulDate, type Period } from '@flower/domain/dates';
import { sum, type Amounts } from '@flower/domain/money';
import { isCounted, isWaiting } from '@flower/domain/receipts';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';
import type { ExportedReceipt, ExportRecords } from './records';
import { groupBySupplier, type SupplierTotal } from './suppliers';
import { receiptNumber, type ExportWording } from './wording';

// A string is always written as text, so a name such as `=1+1` is never a formula.
const won = (value: number | null): Cell => (value === null ? null : { value, format: '#,##0' });
const day = (date: string): Cell => ({ value: new Date(date), format: 'yyyy-mm-dd', align: 'left' });
const regNo = (digits: string | null): Cell => digits && { value: formatBizRegNo(digits), format: '@' };
const bold = (cell: Cell): Cell => ({ ...(typeof cell === 'object' ? cell : { value: cell }), fontWeight: 'bold' });

type Heading = keyof ExportWording['columns'];
const WIDE: Partial<Record<Heading, number>> = {
  year: 8,
  taxType: 10,
  supplier: 26,
  item: 22,
  bizRegNo: 20,
  atRisk: 26,
};
const RECEIPT_HEADINGS: Heading[] = ['date', 'receipt', 'bizRegNo', 'supplier', 'taxType', 'evidence'];
const AMOUNT_HEADINGS: Heading[] = ['supply', 'vat', 'total'];

function table(words: ExportWording, name: keyof ExportWording['sheets'], headings: Heading[], rows: Row[]) {
  const header = headings.map((key): Cell => ({
    value: words.columns[key],
    fontWeight: 'bold',
    backgroundColor: '#EADDC7',
  }));
  return {
    sheet: words.sheets[name],
    data: [header, ...rows],
    columns: headings.map((key) => ({ width: WIDE[key] ?? 16 })),
    stickyRowsCount: 1,
  };
}

const summed = (records: Amounts[]): Cell[] =>
  (['supplyAmount', 'vatAmount', 'totalAmount'] as const).map((key) => won(sum(records.map((record) => record[key]))));

function supplierRows(words: ExportWording, totals: SupplierTotal[]): Row[] {
  const figures = (invoices: Amounts[], receipts: Amounts[]): Cell[] => [
    invoices.length,
    ...summed(invoices).slice(0, 2),
    receipts.length,
    ...summed(receipts),
  ];
  const overall = figures(
    totals.flatMap((row) => row.invoices),
    totals.flatMap((row) => row.receipts),
  );
  return [
    ...totals.map((row) => [
      row.year,
      words.taxTypes[row.taxType],
      regNo(row.bizRegNo),
      row.name,
      ...figures(row.invoices, row.receipts),
    ]),
    [bold(words.sum), null, null, null, ...overall.map(bold)],
  ];
}

function receiptCells(words: ExportWording, receipt: ExportedReceipt): Cell[] {
  const { purchaseDate, bizRegNo, wholesalerName, taxType, coverage, evidence } = receipt;
  const proof =
    coverage === 'other'
      ? words.evidence[evidence as keyof typeof words.evidence]
      : words.coverage[coverage === 'atRisk' ? 'none' : coverage!];
  return [day(purchaseDate), receiptNumber(receipt), regNo(bizRegNo), wholesalerName, words.taxTypes[taxType], proof];
}

function ledgerRows(words: ExportWording, receipt: ExportedReceipt): Row[] {
  const shared = receiptCells(words, receipt);
  return (receipt.lines ?? []).map(([itemName, quantity, unitPrice, amount], index) => [
    ...shared,
    ...[itemName, quantity, won(unitPrice), won(amount)],
    ...(index === 0 ? summed([receipt]) : []),
  ]);
}

function uncoveredRow(words: ExportWording, receipt: ExportedReceipt): Row {
  const atRisk = receipt.coverage === 'atRisk';
  return [...receiptCells(words, receipt), ...summed([receipt]), atRisk ? words.yes : null];
}

function aboutRows(
  { about, columns, notes }: ExportWording,
  { shop, receipts }: ExportRecords,
  period?: Period,
): Row[] {
  const dates = period
    ? [
        [about.from, day(period.from)],
        [about.to, day(period.to)],
      ]
    : [];
  return [
    [about.shop, shop.name],
    [columns.bizRegNo, regNo(shop.bizRegNo)],
    ...dates,
    [about.madeOn, day(seoulDate())],
    [about.processing, { value: receipts.filter(isWaiting).length, align: 'left' }],
    [],
    ...notes.map((note) => [note]),
  ];
}

export interface WorkbookJob {
  words: ExportWording;
  records: ExportRecords;
  /** Unset for every year. */
  period?: Period;
}

/** The accountant's spreadsheet. */
export function writeWorkbook({ words, records, period }: WorkbookJob): Promise<Buffer> {
  const counted = records.receipts.filter(isCounted);
  return writeXlsxFile([
    table(
      words,
      'suppliers',
      [
        'year',
        'taxType',
        'bizRegNo',
        'supplier',
        'invoiceCount',
        'invoiceSupply',
        'invoiceVat',
        'receiptCount',
        ...AMOUNT_HEADINGS,
      ],
      supplierRows(words, groupBySupplier(counted, records.issued)),
    ),
    table(
      words,
      'ledger',
      [...RECEIPT_HEADINGS, 'item', 'quantity', 'unitPrice', 'lineAmount', ...AMOUNT_HEADINGS],
      counted.flatMap((receipt) => ledgerRows(words, receipt)),
    ),
    table(
      words,
      'uncovered',
      [...RECEIPT_HEADINGS, ...AMOUNT_HEADINGS, 'atRisk'],
      counted.filter(({ coverage }) => coverage !== 'invoiced').map((receipt) => uncoveredRow(words, receipt)),
    ),
    { sheet: words.sheets.about, data: aboutRows(words, records, period), columns: [{ width: 42 }, { width: 30 }] },
  ]).toBuffer();
}
