import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bizRegNoCheckDigit, bizRegNoSchema, formatBizRegNo, isBizRegNo } from '../bizRegNo';
import { dateSchema, monthOf, monthPeriod, seoulDate, shiftDate, shiftMonth } from '../dates';
import { amountsFromSupply, amountsFromTotal, linesWithoutVat, MAX_WON, sum } from '../money';

fc.configureGlobal({ seed: 20_260_501, numRuns: 500 });
const won = fc.integer({ min: -MAX_WON, max: MAX_WON });
/** Division in exact integers, halves away from zero. */
const divide = (dividend, divisor) => {
  const size = Number((2n * BigInt(Math.abs(dividend)) + BigInt(divisor)) / (2n * BigInt(divisor)));
  return dividend < 0 && size ? -size : size;
};

describe('money', () => {
  test('VAT is a tenth of a taxable supply, halves away from zero, and nothing on an exempt one', () => {
    fc.assert(
      fc.property(won, (supplyAmount) => {
        const vatAmount = divide(supplyAmount, 10);
        expect(amountsFromSupply(supplyAmount, 'taxable')).toEqual({
          supplyAmount,
          vatAmount,
          totalAmount: supplyAmount + vatAmount,
        });
        expect(amountsFromSupply(supplyAmount, 'exempt')).toEqual({
          supplyAmount,
          vatAmount: 0,
          totalAmount: supplyAmount,
        });
      }),
      { examples: [[5], [-5], [-4], [45_455]] },
    );
  });

  test('a total that includes VAT is kept to the won', () => {
    fc.assert(
      fc.property(won, (totalAmount) => {
        const supplyAmount = divide(totalAmount * 10, 11);
        expect(amountsFromTotal(totalAmount)).toEqual({
          supplyAmount,
          vatAmount: totalAmount - supplyAmount,
          totalAmount,
        });
      }),
      { examples: [[50_000]] },
    );
  });

  test('lines without their VAT sum to the supply, and only a largest one takes the remainder', () => {
    fc.assert(
      fc.property(fc.array(won, { minLength: 1, maxLength: 40 }), (printed) => {
        const lines = linesWithoutVat(printed);
        expect(sum(lines)).toBe(divide(sum(printed) * 10, 11));
        const moved = printed.filter((amount, index) => lines[index] !== divide(amount * 10, 11));
        expect([[], [Math.max(...printed.map(Math.abs))]]).toContainEqual(moved.map(Math.abs));
      }),
    );
  });
});

describe('dates', () => {
  const instant = fc.date({ min: new Date('2010-01-01'), max: new Date('2080-01-01'), noInvalidDate: true });
  const inSeoul = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Seoul' });

  test("an instant's date is the one that the time zone database gives for Seoul", () => {
    fc.assert(
      fc.property(instant, (at) => seoulDate(at) === inSeoul.format(at)),
      {
        examples: [
          [new Date('2026-04-30T19:00Z')],
          [new Date('2026-12-31T15:00Z')],
          [new Date('2026-12-31T14:59:59.999Z')],
        ],
      },
    );
  });

  test('months tile the calendar, and a shift can be undone', () => {
    fc.assert(
      fc.property(instant.map(seoulDate), fc.integer({ min: -100, max: 100 }), (date, steps) => {
        const month = monthOf(date);
        const { from, to } = monthPeriod(month);
        expect(from <= date && date <= to && dateSchema.safeParse(to).success && monthOf(to) === month).toBe(true);
        expect(shiftDate(to, 1)).toBe(`${shiftMonth(month, 1)}-01`);
        expect(shiftDate(shiftDate(date, steps), -steps)).toBe(date);
        expect(shiftMonth(shiftMonth(month, steps), -steps)).toBe(month);
      }),
    );
  });
});

describe('registration numbers', () => {
  const valid = fc
    .tuple(fc.integer({ min: 101, max: 999 }), fc.integer({ min: 10, max: 99 }), fc.integer({ min: 1000, max: 9999 }))
    .map((groups) => groups.join('') + bizRegNoCheckDigit(groups.join('')));

  test('known numbers', () => {
    expect(['1234567891', '1111111119', '9999999997'].every(isBizRegNo)).toBe(true);
    expect(['1234567890', '0000000000', '123456789', '12345678910'].some(isBizRegNo)).toBe(false);
  });

  test('hyphens and spaces change nothing', () => {
    fc.assert(fc.property(valid, (digits) => bizRegNoSchema.parse(` ${formatBizRegNo(digits)} `) === digits));
  });

  test('any one wrong digit is caught', () => {
    fc.assert(
      fc.property(valid, fc.nat(9), fc.integer({ min: 1, max: 9 }), (digits, at, by) => {
        return !isBizRegNo(digits.slice(0, at) + ((Number(digits[at]) + by) % 10) + digits.slice(at + 1));
      }),
    );
  });
});
