import { sum } from '../money';
import { readAmount, readQuantity, readUnit } from '../typed';
import { standardUnit, UNITS, type Unit } from '../units';
import { isFigureCharacter } from './characters';
import type { Guess } from './page';
import type { Cell } from './rows';

export interface Option {
  value: number;
  score: number;
}

/** What a word may be worth as money and as a quantity, the likeliest first. */
export interface Figure {
  cell: Cell;
  amounts: Option[];
  quantities: Option[];
}

/** Joins equal values, the likeliest first. */
function pool(options: Option[]): Option[] {
  const scores = new Map<number, number>();
  for (const { value, score } of options) scores.set(value, (scores.get(value) ?? 0) + score);
  return [...scores].map(([value, score]) => ({ value, score })).sort((a, b) => b.score - a.score);
}

const option = (value: number | undefined, score: number): Option[] => (value ? [{ value, score }] : []);

/** Market prices are round, so of two readings the rounder is the likelier. */
export function roundness(won: number): number {
  return won % 500 === 0 ? 1 : won % 100 === 0 ? 0.4 : won % 10 === 0 ? 0.1 : 0.03;
}

/** Times, codes, and masked card numbers. */
const NO_MONEY = /\d:\d\d(?!\d)|\d-\d\d+-|\*\*|\d{8}|\d(ml?|k?g|[cm]m)\)?$/i;
const DASHED = /^\d{1,3}([.,]\d)?[.,]?-+$/;

/** Typing takes any word for a unit. Here only the market's count, or 반품 would be half a 품. */
export function unitIn(text: string): Unit | undefined {
  return UNITS.find((unit) => unit === standardUnit(readUnit(text) ?? text));
}

/** A model that knows Hangul and signs spells `1.5만`, `2단` or `△3,000` better than any guess over digits. */
function spellings({ text, guesses, confidence }: Cell): Guess[] {
  const isSpeltOut = /[가-힣△▲]/.test(text) && (readAmount(text) ?? unitIn(text)) !== undefined;
  return isSpeltOut || guesses.length === 0 ? [{ text, score: confidence }] : guesses;
}

function amountsIn({ text, score }: Guess, inThousands: boolean): Option[] {
  // On paper a comma and a point look alike.
  const written = text
    .replace(/^[.,]+|\.$/g, '')
    .replace(/-+/g, '-')
    .replace(/[.,]+(?=\d{3}(?!\d))/g, ',')
    .replace(/,(?=\d-?$)/, '.')
    .replace(/(?<=\d,?\d{3})[,-]+$/, '');
  if (/^-?0/.test(written)) return [];
  if (inThousands && /^-?\d{1,3}(\.\d)?$/.test(written))
    return [...option(readAmount(`${written}-`), score * 0.7), ...option(readAmount(written), score * 0.05)];
  const value = readAmount(written);
  if (value !== undefined) return option(value, !inThousands && /[-,]$/.test(written) ? score * 0.02 : score);
  // A comma out of place is a speck, or shows that a nought was lost or doubled, or that 원 was taken for a digit.
  return [
    ...option(readAmount(written.replace(/[.,]/g, '')), score * 0.1),
    ...option(readAmount(written.replace(/[.,](\d)0(00)?$/, ',$100')), score * 0.3),
    ...option(readAmount(written.replace(/[.,](\d{3})\d\d?$/, ',$1')), score * 0.3),
  ];
}

function amountsOf(cell: Cell, inThousands: boolean): Option[] {
  const { text } = cell;
  const looksRight = /\d\d|\d[-,.만천]/.test(text) || (/\d/.test(text) && [...text].every(isFigureCharacter));
  if (!looksRight || NO_MONEY.test(text)) return [];
  const read = spellings(cell)
    .flatMap((guess) => amountsIn(guess, inThousands))
    .filter(({ value }) => Math.abs(value) >= 10);
  const total = (options: Option[]): number => sum(options.map(({ score }) => score));
  if (total(read) < 0.03) return [];
  const weighed = pool(read.map(({ value, score }) => ({ value, score: score * roundness(value) })));
  return weighed.map(({ value, score }) => ({ value, score: (score / total(weighed)) * Math.min(total(read), 1) }));
}

const MOST_QUANTITY = 999;

function quantitiesOf(cell: Cell): Option[] {
  if (!/\d|^반/.test(cell.text) && !isFigureCharacter(cell.text)) return [];
  const hasUnit = /^\d+[^\d.,/-]/.test(cell.text);
  const read = spellings(cell).flatMap(({ text, score }) => {
    if (/^0\d|[.,]\d{3}/.test(text) || (readUnit(text) && !unitIn(text))) return [];
    // A model with no Hangul takes a unit for one more digit or two.
    const shorter = /^\d{2,4}$/.test(text) ? [text.slice(0, -1), text.slice(0, -2)] : [];
    return [
      ...option(readQuantity(text.replace(/^[.,]|[.,-]$/g, '')), text.endsWith('-') ? score * 0.2 : score),
      ...shorter.flatMap((digits) => option(readQuantity(digits), score * (hasUnit ? 0.5 : 0.05))),
    ];
  });
  return pool(read.filter(({ value }) => Math.abs(value) <= MOST_QUANTITY && Number.isInteger(value * 10)));
}

/** Whether a page writes `15-` for 15,000. The dash is thin and often missed, so the page's other figures follow. */
export function writesInThousands(cells: Cell[]): boolean {
  const count = (pattern: RegExp): number => cells.filter((cell) => pattern.test(spellings(cell)[0]!.text)).length;
  return count(DASHED) > 0 && count(DASHED) >= count(/^-?[1-9]\d{0,2}([.,]\d{3}|\d00)$/) / 2;
}

export function figureOf(cell: Cell, inThousands: boolean): Figure {
  return { cell, amounts: amountsOf(cell, inThousands), quantities: quantitiesOf(cell) };
}

/** Its likeliest worth as money, or 0. */
export const worthOf = (figure: Figure | undefined): number => figure?.amounts[0]?.value ?? 0;

/** Tills round VAT either way, some of them line by line. */
export const isVatOn = (supply: number, vat: number): boolean => vat >= 10 && Math.abs(supply / 10 - vat) <= 2;
