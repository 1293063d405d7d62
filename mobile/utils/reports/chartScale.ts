import { groupDigits } from '@flower/domain/money';

export interface Axis {
  /** Round values, lowest first. The first and last are the ends of the axis. */
  ticks: number[];
  /** Where a value lies, from 0 at the first tick to 1 at the last. */
  at: (value: number) => number;
}

const STEPS_WANTED = 4;

/** An axis of round steps, none finer than `finest`, that takes in all the values. */
export function axisFor(values: readonly number[], finest: number): Axis {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const rough = Math.max((high - low) / STEPS_WANTED, finest);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * [1, 2, 5, 10].find((multiple) => multiple * magnitude >= rough)!;
  const first = Math.floor(low / step);
  const steps = Math.max(Math.ceil(high / step) - first, 1);
  return {
    ticks: Array.from({ length: steps + 1 }, (_, index) => (first + index) * step || 0),
    at: (value) => (value / step - first) / steps,
  };
}

/** Koreans count money in 만원, and English readers in thousands. */
export const CHART_UNITS = { ko: 10_000, en: 1000 };

/** An amount in a chart's unit, with a decimal only while it is small. */
export function inUnits(amount: number, unit: number): string {
  const scaled = amount / unit;
  return groupDigits(Number(scaled.toFixed(Math.abs(scaled) < 100 ? 1 : 0)) || 0);
}
