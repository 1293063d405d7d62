import { formatApprovalNo } from '@flower/domain/approvalNo';
import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { FORM_TITLES } from '@flower/domain/documents';
import type { ListedReceipt, Party } from '@flower/domain/invoices';
import { groupDigits, sum } from '@flower/domain/money';
import type { InvoiceContent } from '../ledger/invoices/content';
import { columns, FIGURE, INK, rows, type Box, type Canvas, type TextStyle } from './canvas';
import { invoiceDate, itemSummary, PAYMENT_NAMES, revisionNote } from './wording';

export const BUYERS_COPY = { keeper: '공급받는자 보관용', color: '#1B4FA8' };
export const SUPPLIERS_COPY = { keeper: '공급자 보관용', color: '#C0272D' };

const ITEM_ROWS = 4;
const SUPPLY_CELLS = 11;
const VAT_CELLS = 10;
/** The heading of each digit's cell, from the units up. */
const PLACES = [...'일십백천만십백천억십백천조십백천경'];

/** Writes in ruled cells: `label` is the preprinted part, in the form's colour, and `value` what is filled in. */
interface Pen {
  label: (box: Box, text: string, style?: TextStyle) => void;
  value: (box: Box, text: string | null, style?: TextStyle) => void;
  /** Draws a heavy line around cells that belong together. */
  frame: (box: Box) => void;
  /** Preprinted words with no cell of their own. */
  print: (box: Box, text: string, style?: TextStyle) => void;
}

const equalShares = (count: number): number[] => Array<number>(count).fill(1);

function drawHeading(pen: Pen, box: Box, invoice: InvoiceContent, keeper: string, mark: string): void {
  const [heading, numbers] = columns(box, [350, 180]);
  const [marked, title, whose] = columns(heading, [100, 140, 110]);
  pen.value(heading, null);
  pen.print(marked, mark, { size: 12, bold: true, color: INK });
  pen.print(title, FORM_TITLES[invoice.taxType], { size: 22, bold: true });
  pen.print(whose, `(${keeper})`, { size: 9, align: 'left' });

  const entries = [
    ['책번호', ''],
    ['일련번호', ''],
    ...(invoice.approvalNo ? [['승인번호', formatApprovalNo(invoice.approvalNo)]] : []),
  ];
  rows(numbers, equalShares(entries.length)).forEach((row, index) => {
    const [label, value] = columns(row, [44, 136]);
    pen.label(label, entries[index]![0]!);
    pen.value(value, entries[index]![1]!, { size: 8, align: 'center', oneLine: true });
  });
}

function drawParty(pen: Pen, box: Box, role: string, party: Party): void {
  const [side, details] = columns(box, [17, 248]);
  pen.value(side, null);
  const letters = rows(side, [1, ...equalShares(role.length), 1]).slice(1);
  [...role].forEach((letter, index) => pen.print(letters[index]!, letter, { size: 9 }));

  const [number, name, address, trade] = rows(details, [24, 32, 32, 24]);
  const wide = [39, 209] as const;
  const paired = [39, 103, 24, 82] as const;

  const [numberLabel, numberValue] = columns(number, wide);
  pen.label(numberLabel, '등록번호');
  pen.value(numberValue, party.bizRegNo && formatBizRegNo(party.bizRegNo), { size: 13, bold: true, align: 'center' });

  const [nameLabel, nameValue, personLabel, person] = columns(name, paired);
  const [personValue, seal] = columns(person, [62, 20]);
  pen.label(nameLabel, '상호');
  pen.value(nameValue, party.name, { size: 10 });
  pen.label(personLabel, '성명');
  pen.value(person, null);
  pen.print(personValue, party.representative ?? '', { size: 10, align: 'left', color: INK });
  pen.print(seal, '(인)');

  const [addressLabel, addressValue] = columns(address, wide);
  pen.label(addressLabel, '사업장 주소');
  pen.value(addressValue, party.address);

  const [typeLabel, typeValue, itemLabel, itemValue] = columns(trade, paired);
  pen.label(typeLabel, '업태');
  pen.value(typeValue, party.businessType);
  pen.label(itemLabel, '종목');
  pen.value(itemValue, party.businessItem);
}

/** A digit to a cell. A minus sign takes one, and an amount too long for the printed form gets more. */
function drawDigits(
  pen: Pen,
  box: Box,
  title: string,
  amount: number,
  printedCells: number,
  countBlanks = false,
): void {
  const figures = [...String(amount).padStart(printedCells)];
  const [heading, places, digits] = rows(box, [14, 13, 22]);
  const shares = [countBlanks ? 2 : 0, ...equalShares(figures.length)];
  const [blanksLabel, ...placeCells] = columns(places, shares);
  const [blanksValue, ...digitCells] = columns(digits, shares);
  pen.frame(box);
  pen.label(heading, title);
  if (countBlanks) pen.label(blanksLabel!, '공란수', { size: 7 });
  placeCells.forEach((cell, index) => pen.label(cell, PLACES[figures.length - 1 - index]!, { size: 7 }));
  const blanks = figures.length - String(amount).length;
  if (countBlanks) pen.value(blanksValue!, String(blanks), { align: 'center' });
  digitCells.forEach((cell, index) =>
    pen.value(cell, figures[index]!.trim(), { size: 11, bold: true, align: 'center' }),
  );
}

function drawAmounts(pen: Pen, box: Box, invoice: InvoiceContent): void {
  const taxable = invoice.taxType === 'taxable';
  const [date, supply, vat, note] = columns(box, taxable ? [72, 195, 150, 113] : [72, 260, 0, 198]);

  const [dateHeading, dateLabels, dateValues] = rows(date, [14, 13, 22]);
  const parts = invoiceDate(invoice.yearMonth).split('-');
  pen.label(dateHeading, '작성');
  columns(dateLabels, [32, 20, 20]).forEach((cell, index) => pen.label(cell, '년월일'[index]!, { size: 7 }));
  columns(dateValues, [32, 20, 20]).forEach((cell, index) => pen.value(cell, parts[index]!, { align: 'center' }));

  drawDigits(pen, supply, '공급가액', invoice.supplyAmount, SUPPLY_CELLS, true);
  if (taxable) drawDigits(pen, vat, '세액', invoice.vatAmount, VAT_CELLS);

  const [noteHeading, noteValue] = rows(note, [14, 35]);
  pen.label(noteHeading, '비고');
  pen.value(noteValue, revisionNote(invoice), { size: 8 });
}

/** A row for each receipt; the last row takes all that remain. */
function itemRows(receipts: ListedReceipt[]): ListedReceipt[][] {
  return Array.from({ length: ITEM_ROWS }, (_, row) => receipts.slice(row, row < ITEM_ROWS - 1 ? row + 1 : undefined));
}

function drawItems(pen: Pen, box: Box, invoice: InvoiceContent): void {
  const figure = (items: ListedReceipt[], key: 'supplyAmount' | 'vatAmount'): string =>
    groupDigits(sum(items.map((item) => item[key])));
  const centred: TextStyle = { align: 'center' };
  const table: { title: string; share: number; style?: TextStyle; of?: (items: ListedReceipt[]) => string }[] = [
    { title: '월', share: 20, style: centred, of: (items) => items.at(-1)!.purchaseDate.slice(5, 7) },
    { title: '일', share: 20, style: centred, of: (items) => items.at(-1)!.purchaseDate.slice(8) },
    { title: '품목', share: 165, of: (items) => itemSummary(items).join('') },
    { title: '규격', share: 36 },
    { title: '수량', share: 36 },
    { title: '단가', share: 48 },
    { title: '공급가액', share: 85, style: FIGURE, of: (items) => figure(items, 'supplyAmount') },
    { title: '세액', share: 70, style: FIGURE, of: (items) => figure(items, 'vatAmount') },
    { title: '비고', share: 50, of: (items) => (items.length > 1 ? '별지 참조' : '') },
  ];
  const shown = table.filter(({ title }) => title !== '세액' || invoice.taxType === 'taxable');
  const cellsOf = (row: Box): Box[] =>
    columns(
      row,
      shown.map(({ share }) => share),
    );

  const [heading, ...lines] = rows(box, [16, 21, 21, 21, 21]);
  cellsOf(heading).forEach((cell, index) => pen.label(cell, shown[index]!.title));
  itemRows(invoice.receipts).forEach((items, row) =>
    cellsOf(lines[row]!).forEach((cell, index) => {
      const { of, style } = shown[index]!;
      pen.value(cell, of && items.length > 0 ? of(items) : null, style);
    }),
  );
}

function drawPayment(pen: Pen, box: Box, invoice: InvoiceContent): void {
  const [total, cash, cheque, note, credit, statement] = columns(box, [120, 72, 72, 72, 72, 122]);
  const entries = { 합계금액: total, 현금: cash, 수표: cheque, 어음: note, 외상미수금: credit };
  for (const [title, column] of Object.entries(entries)) {
    const [label, value] = rows(column, [15, 25]);
    pen.label(label, title);
    pen.value(value, column === total ? groupDigits(invoice.totalAmount) : null, { ...FIGURE, size: 12, bold: true });
  }
  pen.label(statement, `이 금액을 ${invoice.payment ? PAYMENT_NAMES[invoice.payment] : '영수 / 청구'} 함`, {
    size: 10,
  });
}

/** One of the two copies. `mark` stands beside the title of a document that is not the one to be stamped. */
export function drawForm(
  canvas: Canvas,
  box: Box,
  invoice: InvoiceContent,
  copy: typeof BUYERS_COPY,
  mark: string,
): void {
  const cells: Box[] = [];
  const frames: Box[] = [];
  const preprinted: TextStyle = { size: 8, align: 'center', color: copy.color };
  const pen: Pen = {
    frame: (frame) => frames.push(frame),
    print: (cell, text, style) => canvas.text(cell, text, { ...preprinted, ...style }),
    label: (cell, text, style) => pen.value(cell, text, { ...preprinted, ...style }),
    value: (cell, text, style) => {
      cells.push(cell);
      canvas.text(cell, text, style);
    },
  };

  const sections = rows(box, [42, 112, 49, 100, 40]);
  const [heading, parties, amounts, items, payment] = sections;
  const [supplier, buyer] = columns(parties, [1, 1]);
  drawHeading(pen, heading, invoice, copy.keeper, mark);
  drawParty(pen, supplier, '공급자', invoice.supplier);
  drawParty(pen, buyer, '공급받는자', invoice.buyer);
  drawAmounts(pen, amounts, invoice);
  drawItems(pen, items, invoice);
  drawPayment(pen, payment, invoice);

  canvas.outline(cells, copy.color, 0.4);
  canvas.outline([...sections, supplier, ...frames], copy.color, 1.1);
}
