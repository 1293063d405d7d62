import { sum } from '../money';
import type { Mark } from './reading';

/** A line of the form as it stands. */
export interface CheckedLine {
  amount: number | null | undefined;
  /** Its amount's mark, unless she has typed the amount herself. */
  mark?: Mark<number> | null;
}

export interface RunnerUp {
  index: number;
  /** Null when the lines add up without this one. */
  amount: number | null;
}

function suspects(lines: CheckedLine[], stated: number) {
  const gap = stated - sum(lines.map(({ amount }) => amount ?? 0));
  return lines
    .flatMap(({ amount, mark }, index) =>
      mark && gap !== 0 ? [{ index, mark, amount: amount ?? 0, needed: (amount ?? 0) + gap }] : [],
    )
    .sort((a, b) => a.mark.confidence - b.mark.confidence);
}

/** The other reading of one line that makes the lines add up to the sum she typed. It is never made up from that sum. */
export function runnerUpThatAddsUp(lines: CheckedLine[], stated: number): RunnerUp | undefined {
  const all = suspects(lines, stated);
  const misread = all.find(({ mark, needed }) => mark.others.includes(needed));
  if (misread) return { index: misread.index, amount: misread.needed };
  const extra = all.find(({ needed }) => needed === 0);
  return extra && { index: extra.index, amount: null };
}

/** Whether one digit changed, added or dropped turns one figure into the other. */
function isOneDigitOff(a: number, b: number): boolean {
  const [short = '', long = ''] = [String(a), String(b)].sort((x, y) => x.length - y.length);
  const without = (text: string, at: number): string => text.slice(0, at) + text.slice(at + 1);
  return [...long].some((_, at) => without(long, at) === (short.length < long.length ? short : without(short, at)));
}

/** The index of the line to look at first. Undefined if the lines add up, or none is still as it was read. */
export function likeliestWrongLine(lines: CheckedLine[], stated: number): number | undefined {
  const all = suspects(lines, stated);
  const near = all.filter(({ amount, needed }) => isOneDigitOff(amount, needed));
  const doubted = [...near, ...all].find(({ mark }) => mark.doubtful);
  return (runnerUpThatAddsUp(lines, stated) ?? doubted ?? near[0] ?? all[0])?.index;
}
