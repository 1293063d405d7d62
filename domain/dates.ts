import { z } from 'zod';

// Dates are `YYYY-MM-DD` and months `YYYY-MM`. They stay strings, so no time zone can move them.

const DAY_MS = 86_400_000;
/** Korea keeps UTC+9 all year. */
const SEOUL_OFFSET_MS = 9 * 3_600_000;

const utcDate = (ms: number): string => new Date(ms).toISOString().slice(0, 10);

type Instant = Date | string | number;

const seoulClock = (instant: Instant): string => new Date(new Date(instant).getTime() + SEOUL_OFFSET_MS).toISOString();

/** The calendar date in Seoul at an instant; today by default. */
export function seoulDate(instant: Instant = Date.now()): string {
  return seoulClock(instant).slice(0, 10);
}

/** `04:05`, in Seoul. */
export function seoulTime(instant: Instant): string {
  return seoulClock(instant).slice(11, 16);
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function thisMonth(): string {
  return monthOf(seoulDate());
}

export function shiftDate(date: string, days: number): string {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

export function shiftMonth(month: string, months: number): string {
  return monthOf(utcDate(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + months)));
}

/** Both ends are inclusive. */
export interface Period {
  from: string;
  to: string;
}

export function monthPeriod(month: string): Period {
  return { from: `${month}-01`, to: shiftDate(`${shiftMonth(month, 1)}-01`, -1) };
}

export const dateSchema = z.iso.date({ error: 'bad_date', abort: true }).startsWith('20', 'bad_date');
export const pastDateSchema = dateSchema.refine((date) => date <= seoulDate(), 'future_date');
export const monthSchema = z.string('bad_date').regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'bad_date');
