import { thisMonth } from '@flower/domain/dates';
import { monthsEnding } from '@flower/domain/periods';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';
import { axisFor, inUnits } from '@/utils/reports/chartScale';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { i18n } from '@/utils/format/i18n';
import { answer, openApp, OWNER } from './support/app';

test('the phone draws the twelve months, and a bar opens its month', async () => {
  const amounts = { 0: 30_000, 12: -90_000, 23: 5_000_000_000 };
  const months = monthsEnding(thisMonth(), 24).map((yearMonth, index) => ({
    yearMonth,
    totalAmount: amounts[index] ?? 0,
    receiptCount: amounts[index] ? 1 : 0,
    processingCount: 0,
  }));
  answer({ 'GET /me': OWNER, 'GET /reports/monthly': { months } });
  await openApp('/reports', OWNER);
  const bars = await screen.findAllByLabelText(/A year earlier: /);
  expect(bars).toHaveLength(12);
  expect(screen.getByTestId('month-total')).toHaveTextContent('₩5,000,000,000');

  fireEvent(bars[0], 'layout', { nativeEvent: { layout: { width: 280 } } });
  const outlines = screen.UNSAFE_getAllByType(Path).map((path) => path.props.d);
  expect(outlines).toHaveLength(3);
  expect(outlines.join()).not.toMatch(/NaN|Infinity/);

  fireEvent.press(screen.getByLabelText(/: -₩90,000\. A year earlier: ₩30,000$/));
  expect(await screen.findByTestId('month-total')).toHaveTextContent('-₩90,000');
});

test.each([
  [
    [0, 0],
    [0, 10_000],
  ],
  [
    [0, 3_700_000],
    [0, 1e6, 2e6, 3e6, 4e6],
  ],
  [
    [-15_000, 0],
    [-20_000, -10_000, 0],
  ],
  [
    [-1, 9e9],
    [-5e9, 0, 5e9, 1e10],
  ],
])('the axis for %j is %j', (values, ticks) => expect(axisFor(values, 10_000).ticks).toEqual(ticks));

test('amounts in 만원 keep a decimal only while they are small', () => {
  expect([727_900, 12_345_678, -100].map((amount) => inUnits(amount, 10_000))).toEqual(['72.8', '1,235', '0']);
});

test.each([
  ['2026-04-01', '2026-06-30', '2026년 2분기', 'Q2 2026'],
  ['2026-01-01', '2026-12-31', '2026년', '2026'],
  ['2026-02-01', '2027-01-31', '2026.2 – 2027.1', 'Feb 2026 – Jan 2027'],
  ['2026-05-01', '2026-05-08', '2026.5.1 – 5.8', '1 May – 8 May 2026'],
  ['2025-12-24', '2026-01-02', '2025.12.24 – 2026.1.2', '24 Dec 2025 – 2 Jan 2026'],
])('%s to %s is named in both languages', async (from, to, ko, en) => {
  for (const [language, name] of Object.entries({ ko, en })) {
    await act(() => i18n.changeLanguage(language));
    expect(formatPeriod({ from, to })).toBe(name);
  }
});
