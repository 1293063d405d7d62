import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { FORM_TITLES } from '@flower/domain/documents';
import type { ListedReceipt } from '@flower/domain/invoices';
import { chunks } from '@flower/domain/lists';
import { groupDigits } from '@flower/domain/money';
import type { Ask } from '../ledger/invoices/asks';
import { amountChange, instructions, KIND_NAMES, kindCounts } from './askWording';
import { Canvas, columns, FIGURE, INK, PAGE, rows, type Box } from './canvas';
import { itemSummary, koreanDay, koreanMonth, vatSplit } from './wording';

const LINES_PER_PAGE = 36;
const RECEIPTS_PER_LINE = 2;
const RULE = '#999999';

type Line = (canvas: Canvas, box: Box) => void;

const blankLine: Line = () => undefined;
const textLine =
  (text: string): Line =>
  (canvas, box) =>
    canvas.text(box, text, { size: 10, oneLine: true });

const shopLine =
  (row: Ask, suffix = ''): Line =>
  (canvas, box) => {
    const [name, number, kind, total] = columns(box, [165, 85, 115, 165]);
    canvas.text(name, row.buyer.name + suffix, { size: 11, bold: true });
    canvas.text(number, formatBizRegNo(row.buyer.bizRegNo ?? ''), { size: 10, oneLine: true });
    canvas.text(kind, `${FORM_TITLES[row.taxType]} ${KIND_NAMES[row.kind]}`, { size: 10, bold: row.kind !== 'new' });
    canvas.text(total, amountChange(row), { ...FIGURE, size: 11, bold: true });
    canvas.outline([box], INK, 0.9);
  };

const receiptLine =
  (receipts: ListedReceipt[]): Line =>
  (canvas, box) => {
    const cells = columns(box, Array<number>(RECEIPTS_PER_LINE).fill(1));
    receipts.forEach((receipt, index) => {
      const [day, items, amount] = columns(cells[index]!, [58, 132, 75]);
      canvas.text(day, koreanDay(receipt.purchaseDate), { size: 10, oneLine: true });
      canvas.text(items, itemSummary([receipt]).join(''), { size: 10 });
      canvas.text(amount, groupDigits(receipt.totalAmount), { ...FIGURE, size: 10 });
    });
    canvas.outline(cells, RULE, 0.4);
  };

/** A shop stays on one page if it can, and is named again on each further page that it needs. */
function paginate(asks: Ask[]): Line[][] {
  const pages: Line[][] = [];
  for (const row of asks) {
    const notes = [...instructions(row), vatSplit(row)].filter(Boolean);
    const details = [...notes.map(textLine), ...chunks(row.receipts, RECEIPTS_PER_LINE).map(receiptLine)];
    chunks(details, LINES_PER_PAGE - 1).forEach((part, index) => {
      const lines = [shopLine(row, index > 0 ? ' (계속)' : ''), ...part];
      const last = pages.at(-1);
      if (last && last.length + lines.length < LINES_PER_PAGE) last.push(blankLine, ...lines);
      else pages.push(lines);
    });
  }
  return pages;
}

/** A request's purchases by shop and date, for the wholesaler to check against its own book. */
export function drawStatement(asks: Ask[]): Promise<Buffer> {
  const { yearMonth, supplier } = asks[0]!;
  const title = `${koreanMonth(yearMonth)} ${supplier.name} 거래 내역`;
  const counts = kindCounts(asks)
    .map((fact) => fact.join(' '))
    .join(' / ');
  const canvas = new Canvas(title);
  const pages = paginate(asks);
  pages.forEach((lines, index) => {
    canvas.addPage();
    const [heading, summary, notice, , body, footer] = rows(PAGE, [28, 18, 16, 10, 690, 20]);
    canvas.text(heading, title, { size: 16, bold: true });
    canvas.text(summary, `공급자 ${formatBizRegNo(supplier.bizRegNo ?? '')} / ${counts}`, { size: 10 });
    canvas.text(
      notice,
      '꽃집이 찍어 보낸 영수증을 옮겨 적은 것입니다. 계산서가 아니니 장부와 맞춰 보는 데만 써 주세요.',
    );
    const boxes = rows(body, Array<number>(LINES_PER_PAGE).fill(1));
    lines.forEach((draw, number) => draw(canvas, boxes[number]!));
    canvas.text(footer, `${index + 1} / ${pages.length}`, { align: 'center' });
  });
  return canvas.finish();
}
