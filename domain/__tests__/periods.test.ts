import { expect, test } from 'vitest';
import { periodBefore, presetPeriod, stepPeriod, twelveMonthsEnd } from '../periods';

const span = (text) => ({ from: text.slice(0, 10), to: text.slice(11) });

test.each([
  ['a past month', '2026-03-01 2026-03-31', '2026-06-03', '2026-02-01 2026-02-28'],
  ['a running month', '2026-06-01 2026-06-30', '2026-06-03', '2026-05-01 2026-05-03'],
  ['a running month after a shorter one', '2024-03-01 2024-03-31', '2024-03-30', '2024-02-01 2024-02-29'],
  ['a month on its last day', '2026-06-01 2026-06-30', '2026-06-30', '2026-05-01 2026-05-31'],
  ['a running quarter', '2026-01-01 2026-03-31', '2026-02-10', '2025-10-01 2025-11-10'],
  ['a running year', '2026-01-01 2026-12-31', '2026-01-06', '2025-01-01 2025-01-06'],
  ['ten days', '2026-05-05 2026-05-14', '2026-06-03', '2026-04-25 2026-05-04'],
  ['ten days that are running', '2026-05-05 2026-05-14', '2026-05-06', '2026-04-25 2026-04-26'],
])('what %s is compared with', (_, period, today, before) => {
  expect(periodBefore(span(period), today)).toEqual(span(before));
});

test.each([
  ['thisMonth', '2026-02-01 2026-02-28'],
  ['lastMonth', '2026-01-01 2026-01-31'],
  ['thisQuarter', '2026-01-01 2026-03-31'],
  ['lastQuarter', '2025-10-01 2025-12-31'],
  ['thisYear', '2026-01-01 2026-12-31'],
  ['lastYear', '2025-01-01 2025-12-31'],
  ['twelveMonths', '2025-03-01 2026-02-28'],
])('%s in February', (preset, period) => expect(presetPeriod(preset, '2026-02-14')).toEqual(span(period)));

test('a period steps by its own length', () => {
  expect(stepPeriod(span('2026-01-01 2026-01-31'), 1)).toEqual(span('2026-02-01 2026-02-28'));
  expect(stepPeriod(span('2026-01-31 2026-02-01'), -1)).toEqual(span('2026-01-29 2026-01-30'));
});

test('months fall into twelves counted back from today', () => {
  const ends = ['2026-02', '2025-03', '2025-02', '2023-07'].map((month) => twelveMonthsEnd(month, '2026-02-14'));
  expect(ends).toEqual(['2026-02', '2026-02', '2025-02', '2024-02']);
});
