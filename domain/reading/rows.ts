import { sum } from '../money';
import { bestBy, mean, median } from './measures';
import type { Page, Rectangle, Word } from './page';
import type { Place } from './reading';

/** A word, with where it would lie on a page that is flat and straight. */
export interface Cell extends Word {
  left: number;
  right: number;
  level: number;
}

export interface Row {
  /** From left to right. */
  cells: Cell[];
  /** Where some of its words lie on the stored photo. */
  placeOf: (words: Rectangle[]) => Place | null;
}

const centreX = ({ x, width }: Rectangle): number => x + width / 2;
const centreY = ({ y, height }: Rectangle): number => y + height / 2;

function around(words: Rectangle[]): Rectangle {
  const [x, y] = [Math.min(...words.map((word) => word.x)), Math.min(...words.map((word) => word.y))];
  const width = Math.max(...words.map((word) => word.x + word.width)) - x;
  return { x, y, width, height: Math.max(...words.map((word) => word.y + word.height)) - y };
}

function placeOn(page: Page, sheet: number, { x, y, width, height }: Rectangle): Place {
  let [left, top, right, bottom] = [
    x / page.width,
    y / page.height,
    (x + width) / page.width,
    (y + height) / page.height,
  ];
  for (let turn = 0; turn < page.turn; turn++) [left, top, right, bottom] = [top, 1 - right, bottom, 1 - left];
  const share = (to: number, from = 0): number => Number(Math.max(Math.min(to, 1) - Math.max(from, 0), 0).toFixed(4));
  return { sheet, x: share(left), y: share(top), width: share(right, left), height: share(bottom, top) };
}

/** Paper curls, so each word is levelled by the slope of the writing near it. */
function straighten(words: Word[]): Cell[] {
  const sloped = words.filter(({ slope }) => slope !== undefined);
  const usual = median(sloped.map(({ slope }) => slope!));
  const [middle, height] = [mean(words.map(centreX)), median(words.map((word) => word.height))];
  const guides = sloped.filter(({ slope }) => Math.abs(slope! - usual) < 0.15);
  const levelOf = (word: Word, slope = usual): number => centreY(word) - slope * (centreX(word) - middle);

  return words.map((word) => {
    const weights = guides.map(
      (guide) => guide.width ** 2 / (1 + ((levelOf(guide) - levelOf(word)) / (4 * height)) ** 2),
    );
    const slope = sum(guides.map((guide, index) => guide.slope! * weights[index]!)) / (sum(weights) || 1);
    const left = word.x + usual * centreY(word);
    return { ...word, left, right: left + word.width, level: levelOf(word, slope) };
  });
}

const TILTS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5].map((step) => step / 100);
const NEIGHBOURS = 8;

/** Short handwriting shows its slope poorly. This takes out what tilt is left, by making the words line up best. */
function lineUp(cells: Cell[]): Cell[] {
  const blur = median(cells.map(({ height }) => height)) / 4;
  const levelAt = (cell: Cell, tilt: number): number => cell.level - tilt * centreX(cell);
  const tilt = bestBy(TILTS, (tried) => {
    const levels = cells.map((cell) => levelAt(cell, tried)).sort((a, b) => a - b);
    const closeness = (level: number, index: number): number =>
      sum(levels.slice(index + 1, index + NEIGHBOURS).map((other) => Math.exp(-(((other - level) / blur) ** 2))));
    return sum(levels.map(closeness)) * (1 - 2 * Math.abs(tried));
  })!;
  return cells.map((cell) => ({ ...cell, level: levelAt(cell, tilt) })).sort((a, b) => a.level - b.level);
}

/** Two words that are one figure: `15, 000`, `10,5 00`, `15 000`, `1500 0`, `15 -`, `- 700` and `1 /6`. */
const BROKEN_FIGURES = [
  /^-?\d{1,3}([,.]\d{3})*( [,.]\d{3}|[,.]( \d{3}|\d \d\d|\d\d \d))$/,
  /^-?(\d{1,4} 0\d\d?|\d{3,5} 0)$/,
  /^\d{1,3}\.? -$/,
  /^- [\d,.]{3,}$/,
  /^\d\d?( \/\d*|\/ \d\d?)$/,
];

function mendFigures(cells: Cell[]): Cell[] {
  const guessesOf = ({ guesses, text }: Cell) =>
    /^[-—一_/]$/.test(text) ? [{ text: text === '/' ? text : '-', score: 1 }] : guesses.slice(0, 3);
  const mended: Cell[] = [];
  for (const cell of cells) {
    const last = mended.at(-1);
    const isNear = last && cell.left - last.right < cell.height / 2;
    const isHalf = (pattern: RegExp): boolean =>
      pattern.test(`${guessesOf(last!)[0]?.text} ${guessesOf(cell)[0]?.text}`);
    if (!isNear || !BROKEN_FIGURES.some(isHalf)) {
      mended.push(cell);
      continue;
    }
    const guesses = guessesOf(last).flatMap((a) =>
      guessesOf(cell).map((b) => ({ text: a.text + b.text, score: a.score * b.score })),
    );
    mended.splice(-1, 1, { ...last, ...around([last, cell]), right: cell.right, text: last.text + cell.text, guesses });
  }
  return mended;
}

/** How much of the narrower of two cells lies in the other's column. It is negative for cells that lie apart. */
export function overlap(a: Cell, b: Cell): number {
  return (Math.min(a.right, b.right) - Math.max(a.left, b.left)) / Math.min(a.width, b.width);
}

/** `장미2단` and `합계:15,000` are each a name and a figure. */
function partNameAndFigure(word: Word): Word[] {
  const [, name, figure] = /^(.*[가-힣]{2}[):]?)([-△▲₩]?\d[\d,.]*(?:-|[가-힣]{0,2}))$/.exec(word.text) ?? [];
  if (!name || !figure) return [word];
  const width = (word.width * name.length) / (name.length + figure.length / 2);
  return [
    { ...word, text: name, width, guesses: [] },
    { ...word, text: figure, x: word.x + width, width: word.width - width, guesses: [] },
  ];
}

/** A page's words as rows, from the top. */
export function rowsOf(page: Page, sheet: number): Row[] {
  const words = page.words.flatMap((word) => partNameAndFigure({ ...word, text: word.text.normalize('NFKC') }));
  const rows: Cell[][] = [];
  for (const cell of lineUp(straighten(words))) {
    const row = rows.at(-1) ?? [];
    const height = mean([cell, ...row].map((one) => one.height));
    const isBelow = (other: Cell): boolean => overlap(cell, other) > 0.6 && cell.level - other.level > 0.4 * height;
    const fits = row.length > 0 && cell.level - mean(row.map(({ level }) => level)) < height / 2 && !row.some(isBelow);
    if (fits) row.push(cell);
    else rows.push([cell]);
  }
  const placeOf: Row['placeOf'] = (some) => (some.length > 0 ? placeOn(page, sheet, around(some)) : null);
  return rows.map((cells) => ({ placeOf, cells: mendFigures(cells.sort((a, b) => a.left - b.left)) }));
}

export const textOf = (cells: Cell[]): string => cells.map(({ text }) => text).join(' ');

export interface Sighting {
  match: RegExpMatchArray;
  score: number;
  cells: Cell[];
  place: Place | null;
}

/** Every match of a global pattern: in each row as it was read, in its figures alone, and in each word's other guesses. */
export function search(rows: Row[], pattern: RegExp): Sighting[] {
  return rows.flatMap(({ cells, placeOf }) => {
    const within = (some: Cell[], score: number): Sighting[] =>
      [...textOf(some).matchAll(pattern)].map((match) => {
        const touched = some.filter(({ text }, index) => {
          const end = textOf(some.slice(0, index + 1)).length;
          return end > match.index && end - text.length < match.index + match[0].length;
        });
        return { match, score, cells: touched, place: placeOf(touched) };
      });
    const figures = cells.flatMap((cell) => cell.guesses.slice(0, 1).map(({ text }) => ({ ...cell, text })));
    return [
      ...within(
        cells.filter(({ text }) => text),
        1,
      ),
      ...within(figures, 0.4),
      ...cells.flatMap((cell) => cell.guesses.flatMap(({ text, score }) => within([{ ...cell, text }], score))),
    ];
  });
}
