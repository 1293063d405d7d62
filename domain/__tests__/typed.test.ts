import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shiftDate } from '../dates';
import { groupDigits, MAX_WON } from '../money';
import { readAmount, readDate, readQuantity } from '../typed';

fc.configureGlobal({ seed: 20_260_501, numRuns: 500 });
const fullWidth = (text) => text.replace(/[!-~]/g, (char) => String.fromCharCode(char.charCodeAt(0) + 0xfee0));

describe('amounts', () => {
  const fifteenThousand =
    '15,000|15000원|₩15,000|￦ 15,000|\\15000|15-|15,|15,-|15.-|15—|1.5만|1만5천|만 5천원|1만5000|15천|１５，０００|₩15,000-| 15000 원 |KRW 15,000|15,000 krw|금 15,000원정|일금 ₩15,000 원整';
  test.each(fifteenThousand.split('|'))('%s is 15,000, and negative after a sign', (typed) => {
    expect(readAmount(typed)).toBe(15_000);
    for (const negative of [`-${typed}`, `−${typed}`, `△${typed}`, `(${typed})`])
      expect(readAmount(negative)).toBe(-15_000);
  });

  test.each('|-|원|15,0|1,50|15.000|1.5|1,500-|1만5|15 000|1e3|0x10|--5|0,500|장미|1000000001'.split('|'))(
    '"%s" is not guessed at',
    (typed) => {
      expect(readAmount(typed)).toBeUndefined();
    },
  );

  test('any amount reads back from each way of writing it in full', () => {
    fc.assert(
      fc.property(fc.integer({ min: -MAX_WON, max: MAX_WON }), (won) => {
        const grouped = groupDigits(won);
        for (const typed of [`${won}`, grouped, `${won}원`, `₩${grouped}`, fullWidth(grouped)])
          expect(readAmount(typed)).toBe(won);
      }),
    );
  });

  test('shorthand is exact, whatever floating point makes of its decimals', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9999 }), (hundreds) => {
        for (const typed of [`${hundreds / 10}-`, `${hundreds / 10},`, `${hundreds / 100}만`])
          expect(readAmount(typed)).toBe(hundreds * 100);
      }),
    );
  });

  test('any text gives whole won within the limit, or nothing', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0159,.-만천원₩( )') }), (typed) => {
        const won = readAmount(typed) ?? 0;
        return Number.isInteger(won) && Math.abs(won) <= MAX_WON && !Object.is(won, -0);
      }),
    );
  });
});

describe('quantities', () => {
  test.each([
    ['반단', 0.5],
    ['1/2', 0.5],
    ['1,000송이', 1000],
    ['1단반', undefined],
    ['2만', undefined],
    ['단', undefined],
    ['', undefined],
    ['1/0', undefined],
  ])('"%s" is %s', (typed, quantity) => {
    expect(readQuantity(typed)).toBe(quantity);
  });

  test('a unit or full-width digits change nothing', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -99_999, max: 99_999 }),
        fc.constantFrom('', '단', ' 속', '박스', 'EA'),
        (hundredths, unit) => {
          expect(readQuantity(fullWidth(`${hundredths / 100}${unit}`))).toBe(hundredths / 100);
        },
      ),
    );
  });
});

describe('dates', () => {
  const anyDay = fc.integer({ min: 0, max: 9000 }).map((days) => shiftDate('2020-01-01', days));

  test('a date of the past 357 days needs no year', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 0, max: 357 }), (today, age) => {
        const date = shiftDate(today, -age);
        const [year, month, day] = date.split('-');
        const forms = [
          `${+month}/${+day}`,
          `${+month}.${+day}.`,
          month + day,
          `${+month}월 ${+day}일`,
          fullWidth(`${month}-${day}`),
        ];
        for (const typed of [...forms, date, year + month + day, `${year.slice(2)}.${+month}.${+day}`]) {
          expect(readDate(typed, today, today)).toBe(date);
        }
      }),
    );
  });

  test("tomorrow's date stays in the future, where it is refused, and does not slip back a year", () => {
    expect(readDate('5/2', '2026-05-01', '2026-05-01')).toBe('2026-05-02');
  });

  test("an old receipt's date stays near that receipt", () => {
    expect(readDate('4/1', '2025-03-01', '2026-05-01')).toBe('2025-04-01');
  });

  test.each([
    '2026.11.24(화)',
    '2026. 11. 24. (화) 오전 5:10',
    '2026-11-24 05:10:33',
    '2026-11-24T05:10',
    '11/24 화요일',
  ])('%s is read without its weekday and time', (typed) => {
    expect(readDate(typed, '2026-12-01', '2026-12-01')).toBe('2026-11-24');
  });

  test.each(['', '15', '05:10', '111', '2/30', '13/1', '2026-02-29', '1999-05-01', '어제'])(
    '"%s" is no date',
    (typed) => {
      expect(readDate(typed, '2026-05-01', '2026-05-01')).toBeUndefined();
    },
  );
});
