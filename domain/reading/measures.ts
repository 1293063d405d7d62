import { sum } from '../money';

/** 0 for no values. */
export function median(values: readonly number[]): number {
  const middle = (values.length - 1) / 2;
  return mean([...values].sort((a, b) => a - b).slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** 0 for no values. */
export function mean(values: readonly number[]): number {
  return sum(values) / (values.length || 1);
}

/** The first of the items that score highest. */
export function bestBy<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}
