import { seoulDate, seoulTime } from '@flower/domain/dates';
import { groupDigits } from '@flower/domain/money';
import { format } from 'date-fns/format';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from './i18n';

type Instant = string | number;

/** Formats a date or month as it is written, so the device's time zone cannot move it. */
export function written(value: string, korean: string, english: string): string {
  return i18n.language === 'ko' ? format(parseISO(value), korean, { locale: ko }) : format(parseISO(value), english);
}

/** `50,000원` or `₩50,000`. */
export function formatWon(amount: number): string {
  return (amount < 0 ? '-' : '') + i18n.t('won', { amount: groupDigits(Math.abs(amount)) });
}

/** `2026년 5월 1일` or `1 May 2026`. */
export function formatDate(date: string): string {
  return written(date, 'yyyy년 M월 d일', 'd MMM yyyy');
}

/** `5월 1일 (금)` or `Fri 1 May`. A date of another year is given in full. */
export function formatDay(date: string): string {
  return date.slice(0, 4) === seoulDate().slice(0, 4) ? written(date, 'M월 d일 (EEE)', 'EEE d MMM') : formatDate(date);
}

/** `2026년 5월` or `May 2026`. */
export function formatMonth(month: string): string {
  return written(month, 'yyyy년 M월', 'MMMM yyyy');
}

/** `2026년 9월` or `Sep 2026`. */
export function formatShortMonthOfYear(month: string): string {
  return written(month, 'yyyy년 M월', 'MMM yyyy');
}

/** `5월` or `May`. */
export function formatShortMonth(month: string): string {
  return written(month, 'M월', 'MMM');
}

/** `5월 1일 (금) 04:05`, in Seoul. */
export function formatDateTime(instant: Instant): string {
  return `${formatDay(seoulDate(instant))} ${seoulTime(instant)}`;
}

/** How long something has waited, in its largest whole unit. */
export function formatWaiting(since: Instant, now: number = Date.now()): string {
  const minutes = Math.floor((now - new Date(since).getTime()) / 60_000);
  if (minutes < 1) return i18n.t('wait.now');
  if (minutes < 60) return i18n.t('wait.minutes', { number: minutes });
  if (minutes < 1440) return i18n.t('wait.hours', { number: Math.floor(minutes / 60) });
  return i18n.t('wait.days', { number: Math.floor(minutes / 1440) });
}
