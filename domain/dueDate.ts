import * as holidayTables from '@hyunbinseo/holidays-kr/all';
import { monthOf, seoulDate, shiftDate, shiftMonth } from './dates';

const HOLIDAYS = new Set(Object.values(holidayTables).flatMap((year) => Object.keys(year)));

const isWeekend = (date: string): boolean => [0, 6].includes(new Date(date).getUTCDay());

/**
 * The last day to issue a month's invoice: the 10th of the next month, or the first working day after it.
 * In a year that the holiday table lacks only weekends count, so the answer may be early but is never late.
 */
export function invoiceDueDate(yearMonth: string): string {
  let date = `${shiftMonth(yearMonth, 1)}-10`;
  while (isWeekend(date) || HOLIDAYS.has(date)) date = shiftDate(date, 1);
  return date;
}

/** The due date itself is still in time. */
export function isPastDue(dueDate: string, today = seoulDate()): boolean {
  return today > dueDate;
}

/** The earliest month whose invoices can still be issued in time. */
export function firstUndueMonth(today = seoulDate()): string {
  const lastMonth = shiftMonth(monthOf(today), -1);
  return isPastDue(invoiceDueDate(lastMonth), today) ? monthOf(today) : lastMonth;
}
