import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { nameItems } from '../reading/items';
import { likeliestWrongLine, runnerUpThatAddsUp } from '../reading/misreading';
import { readPaper } from '../reading/paper';
import { readingSchema } from '../reading/reading';
import { findWholesaler } from '../reading/wholesaler';

/** Rows are parted by `;`, columns by `|`, and a figure's guesses by `~`. `_` is writing that was not read. */
function pageOf(paper, slope = 0) {
  const words = paper.split(';').flatMap((row, down) =>
    row.split('|').flatMap((cell, across) =>
      (cell.match(/\S+/g) ?? []).map((written, order) => {
        const texts = written.replace('_', '').split('~');
        const guesses = texts.map((text, rank) => ({ text, score: texts.length > 1 ? [0.8, 0.2][rank] : 1 }));
        const [x, y] = [across * 250 + order * 90, down * 50];
        return {
          ...{ x: x - slope * y, y: y + slope * x, width: 80, height: 40, slope, text: texts[0], confidence: 0.95 },
          guesses: /^[\d,.~/-]+$/.test(written) ? guesses : [],
        };
      }),
    ),
  );
  return { turn: 0, width: 1500, height: 1000, words };
}

const CAPTURE = { shop: { name: '새벽꽃집', bizRegNo: '9991001014' }, near: '2027-01-04', latest: '2027-01-05' };
const read = (...sheets) =>
  readPaper(
    sheets.map((sheet) => pageOf(sheet)),
    CAPTURE,
  );
const figures = ({ lines }) =>
  lines
    .map(({ quantity, amount, marks }) => `${quantity ?? ''}=${amount}${marks.amount.doubtful ? '?' : ''}`)
    .join(' ');

describe('the lines', () => {
  test.each([
    ['price before quantity', '_|4,000|3|12,000; _|500|20|10,000; _|||22,000', '3=12000 20=10000'],
    ['a total above the rows', '_||34,000; _|2|24,000; _|1|10,000', '2=24000 1=10000'],
    [
      'shorthand, with a dash missed',
      '_|2|15-; _|1|4.5-; _|3|114.-; _|2|23; _||156.5-',
      '2=15000 1=4500 3=114000 2=23000',
    ],
    ['shorthand prices', '_|3|5-|15-; _|2|4-|8-', '3=15000 2=8000'],
    [
      'a discount that is listed twice',
      '장미|2|4,000|8,000; 할인|||-500; 합계|||7,500; 할인금액|||500',
      '2=8000 =-500',
    ],
    [
      'a missed quantity and a missed amount',
      '_|2|3,000|6,000; _||4,000|12,000; _|2|500|; _|||19,000',
      '2=6000 3=12000 2=1000',
    ],
    ['a column of VAT', '_|2|5,000|10,000|1,000; _|1|3,000|3,000|300; _|||14,300', '2=10000 1=3000'],
    ['supply and VAT below', '_|7,000; _|4,000; _|10,000; _|1,000; _|11,000', '=7000 =4000'],
    ['cash and change', '_|1|4,500; _|1|4,500; _||5,500; _||10,000', '1=4500'],
    ['two equal lines', '_|6,900; _|6,900; _|13,800', '=6900 =6900'],
    ['a return whose minus was missed', '_|5|4,000|20,000; _|-2|3,000|6,000; _|||14,000', '5=20000 -2=-6000'],
    ['a discount below the subtotal', '_|1|8,000; _|2|6,000; _||14,000; _||-1,000; _||13,000', '1=8000 2=6000 =-1000'],
    ['a balance below the subtotal', '_|1|8,000; _|2|6,000; _||14,000; _||90,000; _||104,000', '1=8000 2=6000'],
    ['a balance below the last line', '_|2|4,000|8,000; _|2|3,000|6,000; _|||90,000; _|||104,000', '2=8000 2=6000'],
    ['a balance above the first line', '_|||90,000; _|2|4,000|8,000; _|2|3,000|6,000; _|||104,000', '2=8000 2=6000'],
    [
      'captions',
      '전잔금||9,000; 장미|2단|2.4만; 소 계||24,000; 할인||2,000; 택배비||4,000; 합계||26,000',
      '2=24000 =-2000 =4000',
    ],
    [
      'a captioned discount, and a balance in the total',
      '장미|2|24,000; 소계||24,000; 할인||2,000; 미수금||5,000; 합계||27,000',
      '2=24000 =-2000',
    ],
    ['names run into their figures', '장미2단||24,000; 반품|1단|△5,000; 합계:19,000', '2=24000 -1=-5000'],
    ['a runner-up that is the product', '_|3|4,000|17,000~12,000', '3=12000'],
    ['a runner-up that adds up', '_|1|7,000~1,000; _|2|6,000; _|2|8,000; _||15,000', '1=1000 2=6000 2=8000'],
    ['figures that disagree', '_|3|4,000|17,000; _|1|500|500', '3=17000? 1=500'],
    ['a last nought that stands apart', '_|3|10500|3150 0; _|1|3000|3000', '3=31500 1=3000'],
    ['a figure in two pieces', '_|2|10,0 00; _|1|3,000; _||13,000', '2=10000 1=3000'],
  ])('%s', (_, paper, expected) => {
    expect(figures(read(paper))).toBe(expected);
    expect(figures(readPaper([pageOf(paper, 0.2)], CAPTURE))).toBe(expected);
  });

  test('go on over sheets, without the sum carried forward', () => {
    expect(figures(read('_|2|8,000; _|1|3,000; _||11,000', '_||11,000; _|4|6,000; _||17,000', '_||17,000'))).toBe(
      '2=8000 1=3000 4=6000',
    );
  });

  test.each([
    ['_|1|11,000; _||10,000; _||1,000; _||11,000', true],
    ['_|1|10,000; _||1,000; _||11,000', false],
    ['_|1|10,000; _|1|1,000; _||11,000', null],
  ])('say whether %s includes VAT', (paper, expected) => expect(read(paper).vatIncluded).toBe(expected));

  test('fit the reply, whatever is on the photo', () => {
    const paper = fc.string({
      unit: fc.constantFrom(...'0012359,.-/|; _단만', ',000', '|', '할인'),
      maxLength: 200,
      size: 'max',
    });
    fc.assert(
      fc.property(paper, (text) => readingSchema.shape.lines.safeParse(nameItems(read(text).lines, [])).success),
    );
  });
});

test.each([
  ['12/30', '2026-12-30'],
  ['2027 년|1 월|3 일', '2027-01-03'],
  ['1월 2일; 2015.03.01', '2027-01-02'],
  ['2026-03-2322:25:56; 2026-04-22', '2026-03-23'],
  ['2027-01-20', undefined],
  ['_|1/2|8,000|4,000', undefined],
  ['02-535-1234; 999-10-00015; 12,000', undefined],
])('the date of %s is %s', (paper, date) => expect(read(paper).dated?.date).toBe(date));

describe('the wholesaler', () => {
  const directory = [
    { id: 'rose', name: '장미상회', bizRegNo: '9991000015', phone: '02-000-0100' },
    { id: 'field', name: '푸른들 원예', bizRegNo: '9991000029', phone: '02-900-0101' },
    { id: 'branch', name: '푸른들 2호점', bizRegNo: '9991000029', phone: '02-900-0107' },
    { id: 'buyer', ...CAPTURE.shop, phone: null },
  ];
  test.each([
    ['999-10-01014|999-10-00015', 'rose'],
    ['999-10-00015; 02-900-0101', 'rose'],
    ['TEL:02)000-0100', 'rose'],
    ['999-10-00029; 전화|900-0107', 'branch'],
    ['상호: 장미 상회', 'rose'],
    ['999-10-00029', undefined],
    ['999-10-00015|999-10-00029', undefined],
    ['999-10-00034; 02-000-0100; 장미상회', undefined],
    ['02-900-0101~02-900-0107', undefined],
    ['031-900-0101', undefined],
    ['8809991000015', undefined],
    ['새장미상회; 새벽꽃집', undefined],
    ['장미상회 귀하', undefined],
  ])('of %s is %s', (paper, id) => expect(findWholesaler(read(paper).clues, directory)?.wholesaler.id).toBe(id));
});

test('names snap to what is sold or listed, and unread ones come from their price', () => {
  const sales = [
    ['하젤 장미', 20_000],
    ['튤립', 12_000],
    ['수국', 5000],
    ['소국', 5000],
  ].map(([itemName, unitPrice]) => ({ itemName, unitPrice, unit: '단' }));
  const { lines } = read(
    '하젤장머|1속|9,000; 거배라|1|7,000; 솔방울가지|1|5,000; OF元H|2|24,000; _|3|15,000; _|1|11,000',
  );
  expect(
    nameItems(lines, sales).map(({ itemName, unit, marks }) => [
      itemName,
      unit,
      marks.itemName.doubtful,
      marks.itemName.others,
    ]),
  ).toEqual([
    ['하젤 장미', '속', true, ['하젤장머']],
    ['거베라', null, true, ['거배라']],
    ['솔방울가지', null, true, []],
    ['튤립', '단', false, []],
    ['수국', '단', true, ['소국']],
    [null, null, true, ['튤립']],
  ]);
});

test('a sum that differs leads to the likeliest wrong line, and never makes up an amount', () => {
  const line = (amount, confidence, ...others) => ({ amount, mark: { confidence, doubtful: false, others } });
  const lines = [line(24_000, 0.9, 21_000), line(17_500, 0.8), line(6000, 0.6), { amount: 500 }];
  const check = (stated) => [likeliestWrongLine(lines, stated), runnerUpThatAddsUp(lines, stated)?.amount];
  expect(check(48_000)).toEqual([undefined, undefined]);
  expect(check(45_000)).toEqual([0, 21_000]);
  expect(check(30_500)).toEqual([1, null]);
  expect(check(41_000)).toEqual([1, undefined]);
  expect(check(12_345)).toEqual([2, undefined]);
});
