import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { groupDigits, sum } from '@flower/domain/money';
import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import { write } from '../../../demo/lettering';

/** A JPEG of a till slip that the packaged model reads. It takes `turn` clockwise quarter turns to set it upright. */
export async function printedSlip({
  bizRegNo = '',
  date = '',
  lines,
  total = sum(lines.map((line) => line.amount)),
  turn = 0,
}) {
  const rows = [
    [bizRegNo && `사업자 ${formatBizRegNo(bizRegNo)}`],
    [date],
    ['품목', '수량', '단가', '금액'],
    ...lines.map(({ itemName, quantity, unitPrice, amount }) => [
      itemName,
      ...[quantity, unitPrice, amount].map((figure) => (figure ? groupDigits(figure) : '')),
    ]),
    [],
    total ? ['합계', '', '', groupDigits(total)] : [],
  ];
  const print = rows.flatMap((cells, row) =>
    cells.map((text, column) =>
      write(text, [40, 270, 380, 550][column], 90 + row * 64, 30, undefined, { ink: '#111' }),
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="${Math.max(960, rows.length * 64 + 100)}">${print.join('')}</svg>`;
  const upright = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
  return sharp(upright)
    .rotate(-90 * turn)
    .jpeg()
    .toBuffer();
}

export async function finishedReading(operator, receiptId) {
  for (;;) {
    const reading = await operator.get(`/receipts/${receiptId}/reading`);
    if (reading.status !== 'waiting') return reading;
    await pause(250);
  }
}
