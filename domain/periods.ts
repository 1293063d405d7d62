import { monthOf, monthPeriod, seoulDate, shiftDate, shiftMonth, type Period } from './dates';

/** The earliest that a date of the API can be. */
export const FIRST_YEAR = 2000;
export const FIRST_DATE = `${FIRST_YEAR}-01-01`;

const monthNumber = (date: string): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

export function dayCount({ from, to }: Period): number {
  return (Date.parse(to) - Date.parse(from)) / 86_400_000 + 1;
}

/** The `count` months that end with `last`, oldest first. */
export function monthsEnding(last: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => shiftMonth(last, index + 1 - count));
}

export function monthsPeriod(first: string, count: number): Period {
  return { from: `${first}-01`, to: monthPeriod(shiftMonth(first, count - 1)).to };
}

/** How many calendar months a period is, or 0 if it starts or ends inside one. */
export function wholeMonths({ from, to }: Period): number {
  const aligned = from.endsWith('-01') && shiftDate(to, 1).endsWith('-01');
  return aligned ? monthNumber(to) - monthNumber(from) + 1 : 0;
}

/** The period of the same length just before or after this one. */
export function stepPeriod(period: Period, direction: -1 | 1): Period {
  const months = wholeMonths(period);
  if (months) return monthsPeriod(shiftMonth(monthOf(period.from), direction * months), months);
  const days = direction * dayCount(period);
  return { from: shiftDate(period.from, days), to: shiftDate(period.to, days) };
}

/** Counting back from this month in twelves, the last month of the twelve that hold `month`. */
export function twelveMonthsEnd(month: string, today = seoulDate()): string {
  return shiftMonth(month, (monthNumber(today) - monthNumber(month)) % 12);
}

/** The same day of an earlier month, or that month's last day if it is shorter. */
function sameDayBefore(date: string, months: number): string {
  const month = shiftMonth(monthOf(date), -months);
  const [sameDay, lastDay] = [month + date.slice(7), monthPeriod(month).to];
  return sameDay < lastDay ? sameDay : lastDay;
}

/**
 * What a period is compared with: as many months, or days, just before it. While the period is still running, the
 * earlier one is cut at the same point, so that three days are never set against a whole month.
 */
export function periodBefore(period: Period, today = seoulDate()): Period {
  const running = period.from <= today && today < period.to;
  const months = wholeMonths(period);
  const before = stepPeriod(period, -1);
  if (!running) return before;
  return { ...before, to: months ? sameDayBefore(today, months) : shiftDate(today, -dayCount(period)) };
}

export const PERIOD_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
  'twelveMonths',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function presetPeriod(preset: PeriodPreset, today = seoulDate()): Period {
  const month = monthOf(today);
  const intoYear = Number(month.slice(5)) - 1;
  const spans: Record<PeriodPreset, [monthsBack: number, count: number]> = {
    thisMonth: [0, 1],
    lastMonth: [1, 1],
    thisQuarter: [intoYear % 3, 3],
    lastQuarter: [(intoYear % 3) + 3, 3],
    thisYear: [intoYear, 12],
    lastYear: [intoYear + 12, 12],
    twelveMonths: [11, 12],
  };
  const [monthsBack, count] = spans[preset];
  return monthsPeriod(shiftMonth(month, -monthsBack), count);
}
