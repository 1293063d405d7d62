import { roundWon, sum } from './money';

const TENTHS_IN_WHOLE = 1000n;

/**
 * Each total's percentage, to one decimal. They make exactly 100.0 over the positive totals (largest remainder, the
 * earlier winning a tie); the others get 0.
 */
export function sharesOf(totals: readonly number[]): number[] {
  const weights = totals.map((total) => Math.max(total, 0));
  const whole = BigInt(sum(weights));
  if (whole === 0n) return weights;
  const parts = weights.map((weight) => {
    const scaled = BigInt(weight) * TENTHS_IN_WHOLE;
    return { tenths: Number(scaled / whole), remainder: Number(scaled % whole) };
  });
  const spare = Number(TENTHS_IN_WHOLE) - sum(parts.map((part) => part.tenths));
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, spare)) part.tenths++;
  return parts.map((part) => part.tenths / 10);
}

/** The change in percent, to one decimal. Null unless the earlier figure is positive: anything else has no percentage. */
export function percentChange(now: number, before: number): number | null {
  return before > 0 ? roundWon(((now - before) * 1000) / before) / 10 : null;
}

interface WholesalerTotal {
  wholesalerId: string;
  name: string;
  marketName: string;
  totalAmount: number;
}

export interface WholesalerPair {
  wholesalerId: string;
  name: string;
  marketName: string;
  first: number;
  second: number;
}

/** Every wholesaler of either period with its total in both, the largest difference first. */
export function pairWholesalers(
  first: readonly WholesalerTotal[],
  second: readonly WholesalerTotal[],
): WholesalerPair[] {
  const pairs = new Map<string, WholesalerPair>();
  for (const side of ['first', 'second'] as const) {
    for (const { wholesalerId, name, marketName, totalAmount } of { first, second }[side]) {
      const pair = pairs.get(wholesalerId) ?? { wholesalerId, name, marketName, first: 0, second: 0 };
      pairs.set(wholesalerId, { ...pair, [side]: totalAmount });
    }
  }
  const gap = (pair: WholesalerPair): number => Math.abs(pair.first - pair.second);
  return [...pairs.values()].sort((a, b) => gap(b) - gap(a));
}
