import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pairWholesalers, percentChange, sharesOf } from '../comparisons';
import { sum } from '../money';

test('shares make exactly 100.0, stay within a tenth of the truth and keep the order of the totals', () => {
  const total = fc.oneof(fc.integer({ min: -5, max: 5 }), fc.integer({ min: -1e9, max: 1e13 }));
  fc.assert(
    fc.property(fc.array(total, { maxLength: 150, size: 'max' }), (drawn) => {
      const totals = [...drawn, 1].sort((a, b) => b - a);
      const shares = sharesOf(totals);
      const whole = sum(totals.filter((amount) => amount > 0));
      expect(sum(shares.map((share) => Math.round(share * 10)))).toBe(1000);
      expect(shares).toEqual([...shares].sort((a, b) => b - a));
      const errors = totals.map((amount, index) => Math.abs(shares[index] - (Math.max(amount, 0) * 100) / whole));
      expect(Math.max(...errors)).toBeLessThan(0.1);
    }),
    { seed: 4 },
  );
});

test.each([
  [
    [1, 1, 1],
    [33.4, 33.3, 33.3],
  ],
  [
    [300, 100, 0, -400],
    [75, 25, 0, 0],
  ],
  [
    [0, -1],
    [0, 0],
  ],
  [[], []],
])('the shares of %j are %j', (totals, shares) => expect(sharesOf(totals)).toEqual(shares));

test.each([
  [150, 100, 50],
  [2, 3, -33.3],
  [-50, 100, -150],
  [100, 100, 0],
  [100, 0, null],
  [100, -20, null],
])('%d after %d is a change of %s percent', (now, before, percent) => expect(percentChange(now, before)).toBe(percent));

test('two months are paired by wholesaler, with a wholesaler of only one month at zero in the other', () => {
  const wholesaler = (wholesalerId, totalAmount) => ({ wholesalerId, name: 'same name', totalAmount });
  expect(
    pairWholesalers([wholesaler('a', 100), wholesaler('b', 30)], [wholesaler('a', 90), wholesaler('c', 50)]),
  ).toMatchObject([
    { wholesalerId: 'c', first: 0, second: 50 },
    { wholesalerId: 'b', first: 30, second: 0 },
    { wholesalerId: 'a', first: 100, second: 90 },
  ]);
});
