import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { amountsFromSupply, groupDigits, sum } from '@flower/domain/money';
import sharp from 'sharp';
import { rule, write } from './lettering';
import type { Purchase } from './market';
import type { Random } from './random';

const ROW_HEIGHT = 62;

/** A 700 × 1040 sheet lying a little askew on a counter. */
function photograph(content: string, random: Random): Promise<Buffer> {
  const counter = random.pick(['#6b5a48', '#4f5d4a', '#7d7468']);
  const sheet = `<g transform="translate(100 80) rotate(${random.between(-3, 3)} 350 520)"><rect width="700" height="1040" fill="#fbf8ee"/>${content}</g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200"><rect width="900" height="1200" fill="${counter}"/>${sheet}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}

/** The purchase as a wholesaler keeper fills in her printed pad. */
export function drawReceipt({ wholesaler: { details }, date, lines }: Purchase, random: Random): Promise<Buffer> {
  const { vatAmount, totalAmount } = amountsFromSupply(sum(lines.map((line) => line.amount)), details.defaultTaxType);
  const rows = [
    ...lines.map(({ itemName, quantity, amount }) => [itemName, String(quantity), groupDigits(amount)]),
    ...(vatAmount ? [['부가세', '', groupDigits(vatAmount)]] : []),
  ];
  const pad = [
    write('영   수   증', 235, 90, 52),
    rule('M30 130h640v880H30z M30 290h640 M30 360h640 M300 360v550 M410 360v550'),
    write(`상호  ${details.name}  (${details.marketName})`, 50, 178, 30),
    write(`사업자등록번호  ${formatBizRegNo(details.bizRegNo)}`, 50, 223, 26),
    write(`전화  ${details.phone}`, 50, 266, 26),
    write('작성일', 50, 336, 26),
    write('품목', 140, 397, 26) + write('수량', 332, 397, 26) + write('금액', 516, 397, 26),
    ...Array.from({ length: 9 }, (_, row) => rule(`M30 ${414 + row * ROW_HEIGHT}h640`)),
    write('합계', 50, 972, 32),
  ];
  const ink = [
    write(`${Number(date.slice(5, 7))} / ${Number(date.slice(8))}`, 170, 340, 40, random),
    ...rows.flatMap((cells, row) =>
      cells.map((cell, column) => write(cell, [50, 335, 450][column]!, 460 + row * ROW_HEIGHT, 40, random)),
    ),
    write(`₩${groupDigits(totalAmount)}`, 380, 980, 52, random),
  ];
  return photograph([...pad, ...ink].join(''), random);
}

export function drawCertificate(
  shop: { name: string; representative: string; bizRegNo: string },
  random: Random,
): Promise<Buffer> {
  const fields = [`등록번호: ${formatBizRegNo(shop.bizRegNo)}`, `상호: ${shop.name}`, `성명: ${shop.representative}`];
  const content = [
    rule('M30 30h640v980H30z'),
    write('사업자등록증 (견본)', 130, 170, 54),
    ...fields.map((field, row) => write(field, 90, 320 + row * 80, 38)),
  ];
  return photograph(content.join(''), random);
}
