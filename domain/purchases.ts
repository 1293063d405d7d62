import { groupBy } from './lists';
import type { Item } from './itemNames';
import { isFarOff } from './items';
import { roundWon, sum } from './money';

/** A line of a counted receipt. */
export interface BoughtLine {
  item: Item;
  receiptId: string;
  wholesalerId: string;
  date: string;
  unit: string | null;
  /** 0 where the line tells no price: a return, a gift, or one with no quantity. */
  quantity: number;
  /** With any VAT. Tenths of a won keep sums exact. */
  paidTenths: number;
}

type Priced = Pick<BoughtLine, 'unit' | 'quantity' | 'paidTenths'>;

export const priceOf = ({ paidTenths, quantity }: Priced): number => paidTenths / (10 * quantity);
export const paidFor = (lines: Priced[]): number => sum(lines.map((line) => line.paidTenths)) / 10;
export const quantityOf = (lines: Priced[]): number => sum(lines.map((line) => line.quantity));

/** Weighted: everything paid over everything bought. */
export function averagePrice(lines: Priced[]): number {
  return roundWon(paidFor(lines) / quantityOf(lines));
}

/** A receipt is one purchase of an item, however many lines name it. */
export function countPurchases(lines: BoughtLine[]): number {
  return new Set(lines.map((line) => line.receiptId)).size;
}

/** Of two middle prices it is the lower, since the stray line is more often a box than a stem. */
export function medianPrice(lines: Priced[]): number {
  return lines.map(priceOf).sort((a, b) => a - b)[Math.ceil(lines.length / 2) - 1]!;
}

/** So many of an item's latest priced lines tell what is usual for it. */
export const USUAL_SAMPLE = 12;
const SAME_UNIT_SPREAD = 1.5;
/** A line that names its unit says more about that unit's price than one that does not. */
const STATED_WEIGHT = 3;

const isNear = (a: number, b: number): boolean => Math.max(a / b, b / a) <= SAME_UNIT_SPREAD;

/** The unit that most lines are in. One with no unit counts for each unit at about its price, or else the catalogue's. */
export function usualUnit({ listed }: Item, latest: Priced[]): string | null {
  const byUnit = groupBy(latest, (line) => line.unit);
  const bare = (byUnit.get(null) ?? []).map(priceOf);
  byUnit.delete(null);
  const stated = [...byUnit].map(([unit, lines]) => ({ unit, price: medianPrice(lines), count: lines.length }));
  const votes = new Map(
    stated.map(({ unit, price, count }) => [unit, count + bare.filter((other) => isNear(price, other)).length]),
  );
  const fallback = listed?.unit ?? null;
  const unclaimed = bare.filter((other) => !stated.some(({ price }) => isNear(price, other)));
  votes.set(fallback, (votes.get(fallback) ?? 0) + unclaimed.length);
  return [...votes].reduce((best, next) => (next[1] > best[1] ? next : best))[0];
}

/** Keeps the lines that tell a price, each under the unit that it is compared in. */
export type UnitSettler = (lines: BoughtLine[]) => BoughtLine[];

/** A line with no unit takes its item's usual one, unless its price is three times off the usual: then it is left out. */
export function unitSettler(latest: BoughtLine[]): UnitSettler {
  const usuals = new Map<string, { unit: string | null; price: number }>();
  for (const [itemKey, lines] of groupBy(latest, (line) => line.item.itemKey)) {
    const unit = usualUnit(lines[0]!.item, lines);
    const stated = lines.filter((line) => line.unit === unit);
    const weighted = lines
      .filter((line) => line.unit === null)
      .concat(...Array<BoughtLine[]>(STATED_WEIGHT).fill(stated));
    usuals.set(itemKey, { unit, price: medianPrice(weighted) });
  }
  const isUsual = (line: BoughtLine): boolean => {
    const usual = usuals.get(line.item.itemKey);
    return usual !== undefined && !isFarOff(priceOf(line), usual.price);
  };
  return (lines) =>
    lines
      .filter((line) => line.quantity > 0 && (line.unit !== null || isUsual(line)))
      .map((line) => (line.unit === null ? { ...line, unit: usuals.get(line.item.itemKey)!.unit } : line));
}
