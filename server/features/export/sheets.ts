import { formatApprovalNo } from '@flower/domain/approvalNo';
import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { proofOf, PROOFS } from '@flower/domain/coverage';
import { monthPeriod, seoulDate, type Period } from '@flower/domain/dates';
import { TAX_TYPES, type Amounts } from '@flower/domain/money';
import type { ExportedShop, IssuedInvoice, Purchase, Supplier } from './records';
import { formOf, FORMS, tally, tallyOf, type SupplierTotal, type Tally } from './totals';
import { receiptNumber, type ExportWording } from './wording';
import { startWorkbook, type Row, type SheetLayout, type WorkbookWriter } from './xlsx';

type SheetKey = keyof ExportWording['sheets'];
type Heading = keyof ExportWording['columns'];
export type Book = WorkbookWriter<SheetKey> & { words: ExportWording };

const USUAL_WIDTH = 15;
const WIDTHS: Partial<Record<Heading, number>> = {
  year: 8,
  taxType: 10,
  quantity: 10,
  unit: 8,
  supplier: 26,
  item: 22,
  bizRegNo: 18,
  approvalNo: 30,
  issuedUnder: 22,
  atRisk: 24,
  form: 22,
  evidence: 18,
};
const SUPPLIER: Heading[] = ['bizRegNo', 'supplier', 'market'];
const PURCHASE: Heading[] = ['date', 'receipt', ...SUPPLIER, 'taxType', 'evidence'];
const AMOUNTS: Heading[] = ['supply', 'vat', 'total'];
const BY_FORM = FORMS.flatMap((form): Heading[] => [`${form}Count`, `${form}Supply`, `${form}Vat`]);

export function startBook(words: ExportWording): Book {
  const table = (key: SheetKey, headings: Heading[]): SheetLayout => ({
    name: words.sheets[key],
    headings: headings.map((heading) => words.columns[heading]),
    widths: headings.map((heading) => WIDTHS[heading] ?? USUAL_WIDTH),
  });
  const issued: Heading[] = ['invoiceCount', 'invoiceSupply', 'invoiceVat'];
  const bought: Heading[] = ['receiptCount', ...AMOUNTS, 'withInvoice', 'unmatched'];
  const layouts = {
    suppliers: table('suppliers', ['year', 'taxType', ...SUPPLIER, ...issued, ...bought, ...BY_FORM]),
    ledger: table('ledger', [...PURCHASE, 'item', 'quantity', 'unit', 'unitPrice', 'lineAmount', ...AMOUNTS]),
    uncovered: table('uncovered', [...PURCHASE, ...AMOUNTS, 'atRisk']),
    invoices: table('invoices', [
      'form',
      'invoiceDate',
      'approvalNo',
      ...SUPPLIER,
      'taxType',
      'kind',
      ...AMOUNTS,
      'issuedUnder',
    ]),
    proofs: table('proofs', ['taxType', 'evidence', 'receiptCount', ...AMOUNTS]),
    about: { name: words.sheets.about, widths: [46, 20] },
  };
  return { ...startWorkbook(layouts, 'ledger'), words };
}

const blanks = (count: number): Row => Array(count).fill(null);
const regNo = (digits: string | null): string | null => digits && formatBizRegNo(digits);
const amountCells = ({ supplyAmount, vatAmount, totalAmount }: Amounts): Row => [supplyAmount, vatAmount, totalAmount];
const boughtCells = (bought: Tally): Row => [bought.count, ...amountCells(bought)];
const issuedCells = ({ count, supplyAmount, vatAmount }: Tally): Row => [count, supplyAmount, vatAmount];
const supplierCells = ({ bizRegNo, name, marketName }: Supplier): Row => [regNo(bizRegNo), name, marketName || null];

export function addPurchases({ add, words }: Book, purchases: Purchase[]): void {
  const lead = (purchase: Purchase): Row => [
    { date: purchase.purchaseDate },
    receiptNumber(purchase),
    ...supplierCells(purchase.supplier),
    words.taxTypes[purchase.taxType],
    words.proofs[proofOf(purchase)],
  ];
  const ledgerRows = (purchase: Purchase): Row[] => {
    const shared = lead(purchase);
    return purchase.lines.map(([itemName, quantity, ...rest], index) => [
      ...shared,
      ...[itemName, quantity === null ? null : { decimal: quantity }, ...rest],
      ...(index === 0 ? amountCells(purchase) : []),
    ]);
  };
  const uncoveredRow = (purchase: Purchase): Row => [
    ...lead(purchase),
    ...amountCells(purchase),
    purchase.coverage === 'atRisk' ? words.yes : null,
  ];
  add('ledger', purchases.flatMap(ledgerRows));
  add('uncovered', purchases.filter(({ coverage }) => coverage !== 'invoiced').map(uncoveredRow));
}

export function addPurchaseSums({ add, words }: Book, totals: SupplierTotal[]): void {
  const lead = [words.sum, ...blanks(PURCHASE.length - 1)];
  const all = tallyOf(totals, PROOFS);
  const others = PROOFS.filter((proof) => proof !== 'invoiced');
  add('ledger', [[...lead, ...blanks(4), all.supplyAmount, ...amountCells(all)]], 'bold');
  add('uncovered', [[...lead, ...amountCells(tallyOf(totals, others))]], 'bold');
}

export function addSuppliers({ add, words }: Book, totals: SupplierTotal[]): void {
  const figures = (rows: SupplierTotal[]): Row => {
    const issued = tallyOf(rows, FORMS);
    const withInvoice = tallyOf(rows, ['invoiced']).totalAmount;
    return [
      ...issuedCells(issued),
      ...boughtCells(tallyOf(rows, PROOFS)),
      withInvoice,
      issued.totalAmount - withInvoice,
      ...FORMS.flatMap((form) => issuedCells(tallyOf(rows, [form]))),
    ];
  };
  const rowOf = (row: SupplierTotal): Row => [
    { decimal: row.year },
    words.taxTypes[row.taxType],
    ...supplierCells(row.supplier),
    ...figures([row]),
  ];
  add('suppliers', totals.map(rowOf));
  add('suppliers', [[words.sum, ...blanks(SUPPLIER.length + 1), ...figures(totals)]], 'bold');
}

export function addProofs({ add, words }: Book, totals: SupplierTotal[]): void {
  for (const taxType of TAX_TYPES) {
    const [name, ofType] = [words.taxTypes[taxType], totals.filter((row) => row.taxType === taxType)];
    const rows = PROOFS.map((proof) => [name, words.proofs[proof], ...boughtCells(tallyOf(ofType, [proof]))]);
    add('proofs', rows);
    add('proofs', [[name, words.subtotal, ...boughtCells(tallyOf(ofType, PROOFS))]], 'bold');
  }
  add('proofs', [[words.sum, null, ...boughtCells(tallyOf(totals, PROOFS))]], 'bold');
}

export function addInvoices({ add, words }: Book, filed: IssuedInvoice[]): void {
  const rowOf = (invoice: IssuedInvoice): Row => {
    const { yearMonth, approvalNo, supplier, taxType, revision, receiptCount, issuedUnder } = invoice;
    return [
      words.forms[formOf(invoice)],
      { date: monthPeriod(yearMonth).to },
      approvalNo && formatApprovalNo(approvalNo),
      ...supplierCells(supplier),
      words.taxTypes[taxType],
      words.kinds[receiptCount === 0 ? 'cancellation' : revision > 1 ? 'correction' : 'original'],
      ...amountCells(invoice),
      issuedUnder === supplier.bizRegNo ? null : regNo(issuedUnder),
    ];
  };
  const addSum = (label: string, summed: IssuedInvoice[]): void =>
    add('invoices', [[label, ...blanks(SUPPLIER.length + 4), ...amountCells(tally(summed))]], 'bold');
  const inOrder = filed.toSorted(
    (a, b) =>
      a.yearMonth.localeCompare(b.yearMonth) ||
      a.supplier.name.localeCompare(b.supplier.name, 'ko') ||
      a.taxType.localeCompare(b.taxType),
  );
  for (const form of FORMS) {
    const ofForm = inOrder.filter((invoice) => formOf(invoice) === form);
    if (ofForm.length === 0) continue;
    add('invoices', ofForm.map(rowOf));
    addSum(`${words.subtotal}: ${words.forms[form]}`, ofForm);
  }
  addSum(words.sum, filed);
}

export interface About {
  shop: ExportedShop;
  period?: Period;
  processingCount: number;
  unreadableCount: number;
  hasChanged: boolean;
}

export function addAbout(
  { add, words }: Book,
  { shop, period, processingCount, unreadableCount, hasChanged }: About,
): void {
  const { about, columns, notes } = words;
  add('about', [
    [about.shop, shop.name],
    [columns.bizRegNo, regNo(shop.bizRegNo)],
  ]);
  if (period)
    add('about', [
      [about.from, { date: period.from }],
      [about.to, { date: period.to }],
    ]);
  add('about', [
    [about.madeOn, { date: seoulDate() }],
    [about.processing, processingCount],
    [about.unreadable, unreadableCount],
    [],
    ...notes.map((note) => [note]),
  ]);
  if (hasChanged) add('about', [[about.changed]], 'bold');
}
