import { dateSchema, seoulDate, shiftDate } from './dates';
import { MAX_WON } from './money';
import { standardUnit } from './units';

// Reads figures as they are written on market receipts. Each reader gives undefined where it would have to guess.

/** Folds full-width forms and the many dashes. */
const fold = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();

const NUMBER = String.raw`(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d+)?`;
const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`, 'i');
const toNumber = (digits: string): number => Number(digits.replaceAll(',', ''));

const PLAIN = whole(String.raw`(${NUMBER})`);
const DASHED = whole(String.raw`(${NUMBER})\s*(?:[,.]?-|,)`);
const SPOKEN = whole(String.raw`(?:(${NUMBER})?\s*(만))?\s*(?:(${NUMBER})?\s*(천))?\s*(\d,?\d{3}|\d{3})?`);

function readMagnitude(text: string): number | undefined {
  // `15.000` may be fifteen thousand.
  if (/\.\d{3}$/.test(text)) return undefined;
  if (PLAIN.test(text)) return toNumber(text);

  const dashed = DASHED.exec(text)?.[1];
  if (dashed) {
    // A dash stands for the thousands in `15-` and only closes the figure in `15,000-`. `1,500-` could be either.
    const value = toNumber(dashed);
    return value < 1000 ? value * 1000 : value >= 10_000 ? value : undefined;
  }

  const [, tenThousands = '1', man, thousands = '1', cheon, rest = '0'] = SPOKEN.exec(text) ?? [];
  if (!man && !cheon) return undefined;
  return (man ? toNumber(tenThousands) * 10_000 : 0) + (cheon ? toNumber(thousands) * 1000 : 0) + toNumber(rest);
}

/** `15,000`, `금 15000원정`, `₩15,000`, `15-`, `15,`, `15,-` and `1.5만` are all 15,000. `-`, `△` or brackets negate. */
export function readAmount(typed: string): number | undefined {
  // The ₩ key of a Korean keyboard sends a backslash.
  const text = fold(typed)
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^([-△▲]?)\s*(?:일?금)?\s*(?:[₩\\]|KRW)?/i, '$1')
    .replace(/(?:원\s*[정整]?|KRW|won)\s*-?$/i, '')
    .trim();
  const unsigned = text.replace(/^[-△▲]\s*/, '');
  const magnitude = readMagnitude(unsigned);
  if (magnitude === undefined) return undefined;
  const won = Math.round(magnitude);
  if (won > MAX_WON || Math.abs(magnitude - won) > 1e-5) return undefined;
  return unsigned === text ? won : -won || 0;
}

export const MAX_QUANTITY = 1_000_000;

const QUANTITY = whole(String.raw`(-)?\s*(?:(${NUMBER})|(\d)/([1-9])|반)\s*([a-z가-힣]+)?`);

/** `2만` and `1단반` say more of the number, and `3eks` is 3단 on the wrong keyboard layout. */
function isUnit(written: string): boolean {
  const unit = standardUnit(written);
  return /[a-z]/.test(unit) ? /^(k?g|c?m|m?l|pcs?)$/.test(unit) : !/^[십백천만]|반$/.test(unit);
}

/** The unit that is typed after a quantity, as it is written: 단 in `3단`. */
export function readUnit(typed: string): string | undefined {
  return QUANTITY.exec(fold(typed))?.[5];
}

/** `2`, `2단`, `1.5`, `1/2` or `반단`. */
export function readQuantity(typed: string): number | undefined {
  const match = QUANTITY.exec(fold(typed));
  if (!match || !isUnit(readUnit(typed) ?? '')) return undefined;
  const [, minus, digits, numerator = '1', denominator = '2'] = match;
  const quantity = roundQuantity(digits ? toNumber(digits) : Number(numerator) / Number(denominator));
  if (quantity > MAX_QUANTITY) return undefined;
  return minus ? -quantity || 0 : quantity;
}

export function roundQuantity(quantity: number): number {
  return Number(quantity.toFixed(3)) || 0;
}

const SEPARATED_DATE = /^(?:(\d{4}|\d{2})\s*[-./년 ]\s*)?(\d{1,2})\s*[-./월 ]\s*(\d{1,2})\s*[.일]?$/;
const PACKED_DATE = /^(\d{4}|\d{2})?(\d{2})(\d{2})$/;
const TIME = /(?:\s*(?:오전|오후)\s*|\s+|T)\d{1,2}:\d{2}(?::\d{2})?(?:\s*[AP]M)?$/i;
const WEEKDAY = /[([]\s*(?:[월화수목금토일](?:요일)?|[a-z]{3})\s*[)\]]|[월화수목금토일]요일/i;
/** A date this few days ahead is a slip to refuse, not a purchase of almost a year ago. */
const SLIP_DAYS = 7;

/**
 * `2026-05-01`, `26.5.1`, `260501`, `5/1`, `0501` or `5월 1일`, with or without a weekday and a time. With no year, it
 * takes the one that lies closest to `near`.
 */
export function readDate(typed: string, near: string, today = seoulDate()): string | undefined {
  const text = fold(typed).replace(WEEKDAY, ' ').trim().replace(TIME, '').trim();
  const [, year, month, day] = PACKED_DATE.exec(text) ?? SEPARATED_DATE.exec(text) ?? [];
  if (!month || !day) return undefined;
  const inYear = (digits: string | number): string => `${digits}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const exists = (date: string): boolean => dateSchema.safeParse(date).success;
  if (year) return [inYear(year.padStart(4, '20'))].find(exists);

  const distance = (date: string): number => Math.abs(Date.parse(date) - Date.parse(near));
  return [-1, 0, 1]
    .map((offset) => inYear(Number(near.slice(0, 4)) + offset))
    .filter((date) => exists(date) && date <= shiftDate(today, SLIP_DAYS))
    .sort((a, b) => distance(a) - distance(b))[0];
}
