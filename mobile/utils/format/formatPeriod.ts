import { monthOf, type Period } from '@flower/domain/dates';
import { wholeMonths } from '@flower/domain/periods';
import { formatDate, formatMonth, written } from './format';
import { i18n } from './i18n';

/** A month, a quarter or a year by its name, and anything else by its two ends. */
export function formatPeriod(period: Period): string {
  const { from, to } = period;
  const months = wholeMonths(period);
  const [year, monthIndex] = [from.slice(0, 4), Number(from.slice(5, 7)) - 1];
  if (months === 1) return formatMonth(monthOf(from));
  if (months === 3 && monthIndex % 3 === 0) {
    return i18n.t('reports:period.quarter', { year, quarter: monthIndex / 3 + 1 });
  }
  if (months === 12 && monthIndex === 0) return i18n.t('reports:period.year', { year });
  if (months) return `${formatBriefMonth(from)} – ${formatBriefMonth(to)}`;
  if (from === to) return formatDate(from);
  const sameYear = to.startsWith(year);
  // The year is said once: first in Korean, last in English.
  const start = written(from, 'yyyy.M.d', sameYear ? 'd MMM' : 'd MMM yyyy');
  return `${start} – ${written(to, sameYear ? 'M.d' : 'yyyy.M.d', 'd MMM yyyy')}`;
}

/** `2026.5` or `May 2026`. */
export function formatBriefMonth(date: string): string {
  return written(date, 'yyyy.M', 'MMM yyyy');
}

/** `5.1` or `1 May`. */
export function formatBriefDay(date: string): string {
  return written(date, 'M.d', 'd MMM');
}
