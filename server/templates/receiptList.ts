import type { ListedReceipt } from '@flower/domain/invoices';
import { groupDigits, sum, type Amounts } from '@flower/domain/money';
import type { InvoiceContent } from '../ledger/invoices/content';
import { columns, FIGURE, INK, rows, type Box, type Canvas, type TextStyle } from './canvas';
import { itemSummary, koreanMonth } from './wording';

const RECEIPTS_PER_PAGE = 34;
const ROW_HEIGHT = 19;
const RULE = '#999999';
const CENTRED: TextStyle = { align: 'center' };

type Column = { title: string; share: number; style?: TextStyle };
const DESCRIPTION: Column[] = [
  { title: '번호', share: 34, style: CENTRED },
  { title: '구입일', share: 70, style: CENTRED },
  { title: '품목', share: 186 },
];
const AMOUNT_TITLES = { supplyAmount: '공급가액', vatAmount: '세액', totalAmount: '합계' };

/** The receipts behind the invoice, on as many pages as they need. The last row holds their sums. */
export function drawReceiptList(canvas: Canvas, page: Box, invoice: InvoiceContent, mark: string): void {
  const { receipts, supplier, buyer } = invoice;
  const amounts: (keyof Amounts)[] =
    invoice.taxType === 'taxable' ? ['supplyAmount', 'vatAmount', 'totalAmount'] : ['supplyAmount'];
  const table = [...DESCRIPTION, ...amounts.map((key) => ({ title: AMOUNT_TITLES[key], share: 80, style: FIGURE }))];
  const shares = table.map(({ share }) => share);
  const figures = (row: Amounts): string[] => amounts.map((key) => groupDigits(row[key]));
  const describe = (receipt: ListedReceipt, index: number): string[] => [
    String(index + 1),
    receipt.purchaseDate,
    itemSummary([receipt]).join(''),
    ...figures(receipt),
  ];
  const sums = amounts.map((key) => groupDigits(sum(receipts.map((receipt) => receipt[key]))));
  const pageCount = Math.max(1, Math.ceil(receipts.length / RECEIPTS_PER_PAGE));

  for (let number = 1; number <= pageCount; number++) {
    canvas.addPage();
    const [title, from, to, , body, footer] = rows(page, [30, 18, 18, 8, 690, 18]);
    const heading = `${koreanMonth(invoice.yearMonth)} 영수증 내역${mark && ` (${mark})`}`;
    canvas.text(title, heading, { size: 15, bold: true });
    canvas.text(from, `공급자: ${supplier.name}`, { size: 10 });
    canvas.text(to, `공급받는자: ${buyer.name}`, { size: 10 });

    const cells: Box[] = [];
    const addRow = (texts: string[], style?: TextStyle): Box => {
      const row = { ...body, y: body.y + (cells.length / table.length) * ROW_HEIGHT, height: ROW_HEIGHT };
      columns(row, shares).forEach((cell, index) => {
        cells.push(cell);
        canvas.text(cell, texts[index]!, { ...table[index]!.style, ...style });
      });
      return row;
    };
    const first = (number - 1) * RECEIPTS_PER_PAGE;
    const strong = [
      addRow(
        table.map(({ title }) => title),
        { ...CENTRED, bold: true },
      ),
    ];
    receipts.slice(first, first + RECEIPTS_PER_PAGE).forEach((item, index) => addRow(describe(item, first + index)));
    if (number === pageCount) {
      strong.push(addRow(['합계', '', `영수증 ${receipts.length}장`, ...sums], { bold: true }));
    }
    canvas.outline(cells, RULE, 0.4);
    canvas.outline(strong, INK, 0.8);
    canvas.text(footer, `별지 ${number} / ${pageCount}`, { ...CENTRED, size: 8 });
  }
}
