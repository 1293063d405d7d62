import { monthOf, type Period } from '@flower/domain/dates';
import { wholeMonths } from '@flower/domain/periods';
import { formatMonth } from './format';
import { i18n } from './i18n';

/** `2026-05-01` as `2026.5.1`, the short form that Korean paperwork uses. */
export const dotted = (date: string): string => date.split('-').map(Number).join('.');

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
  if (months) return `${dotted(monthOf(from))} – ${dotted(monthOf(to))}`;
  if (from === to) return dotted(from);
  return `${dotted(from)} – ${dotted(to.startsWith(year) ? to.slice(5) : to)}`;
}
