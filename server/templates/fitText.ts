import { sum } from '@flower/domain/money';
import { toLetters, type Letter } from './fonts';

export const LINE_HEIGHT = 1.15;
const SMALLEST_SIZE = 4;
const SIZE_STEP = 0.5;

export const widthOf = (letters: Letter[]): number => sum(letters.map(({ width }) => width));

const isSpace = (letter: Letter | undefined): boolean => letter?.character === ' ';

/** Breaks at a space where that leaves the line at least half full, and otherwise between any two letters. */
function wrap(letters: Letter[], ems: number): Letter[][] {
  const lines: Letter[][] = [];
  for (let start = 0; start < letters.length;) {
    let end = start + 1;
    for (let used = letters[start]!.width; end < letters.length && used + letters[end]!.width <= ems; end++) {
      used += letters[end]!.width;
    }
    if (end < letters.length) {
      const space = letters.slice(start, end + 1).findLastIndex(isSpace);
      if (space > (end - start) / 2) end = start + space;
    }
    lines.push(letters.slice(start, end));
    start = isSpace(letters[end]) ? end + 1 : end;
  }
  return lines;
}

export interface Room {
  width: number;
  height: number;
  size: number;
  bold: boolean;
  /** A figure shrinks, but is never split. */
  oneLine: boolean;
}

/** Wraps and shrinks text until it fits. What is too long even at the smallest size ends in an ellipsis. */
export function fitText(
  text: string,
  { width, height, bold, oneLine, size }: Room,
): { lines: Letter[][]; size: number } {
  const letters = toLetters(text, bold);
  if (oneLine) return { lines: [letters], size: Math.min(size, width / widthOf(letters)) };
  for (; ; size -= SIZE_STEP) {
    const lines = wrap(letters, width / size);
    const most = Math.max(1, Math.floor(height / (size * LINE_HEIGHT)));
    if (lines.length <= most) return { lines, size };
    if (size > SMALLEST_SIZE) continue;
    lines[most - 1]!.splice(-2, 2, ...toLetters('…', bold));
    return { lines: lines.slice(0, most), size };
  }
}
