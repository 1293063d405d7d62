import { groupBy } from './lists';
import type { Cheapest } from './prices';
import { countPurchases, paidFor, quantityOf, type BoughtLine } from './purchases';

/** Purchases this many days apart, or fewer, were made at about the same time. */
export const NEAR_DAYS = 7;
/** Two wholesalers are compared once each has so many purchases near the other's. */
export const ENOUGH_PURCHASES = 3;
const LEAST_PERCENT = 1;
const DAY_MS = 86_400_000;

/** One item at one wholesaler on one day. */
interface Visit {
  itemKey: string;
  day: number;
  logPrice: number;
  lines: BoughtLine[];
}

function visitsOf(lines: BoughtLine[]): Visit[] {
  return [...groupBy(lines, (line) => line.date + line.item.itemKey).values()]
    .map((within) => ({
      itemKey: within[0]!.item.itemKey,
      day: Date.parse(within[0]!.date) / DAY_MS,
      logPrice: Math.log(paidFor(within) / quantityOf(within)),
      lines: within,
    }))
    .sort((a, b) => a.day - b.day);
}

const purchasesIn = (visits: Iterable<Visit>): number => countPurchases([...visits].flatMap((visit) => visit.lines));
const isEnough = (visits: Set<Visit>): boolean =>
  visits.size >= ENOUGH_PURCHASES || purchasesIn(visits) >= ENOUGH_PURCHASES;

/** How much lower one wholesaler's prices were than another's. The closer two visits, the more they count. */
function headToHead(own: Visit[], theirs: Visit[]): { percent: number; visits: Visit[] } | undefined {
  const [ownUsed, theirsUsed] = [new Set<Visit>(), new Set<Visit>()];
  let [start, weights, gaps] = [0, 0, 0];
  for (const visit of own) {
    while (start < theirs.length && theirs[start]!.day < visit.day - NEAR_DAYS) start++;
    for (let at = start; at < theirs.length && theirs[at]!.day <= visit.day + NEAR_DAYS; at++) {
      const other = theirs[at]!;
      if (other.itemKey !== visit.itemKey) continue;
      const weight = 1 / (1 + Math.abs(other.day - visit.day)) ** 2;
      weights += weight;
      gaps += weight * (visit.logPrice - other.logPrice);
      ownUsed.add(visit);
      theirsUsed.add(other);
    }
  }
  if (!isEnough(ownUsed) || !isEnough(theirsUsed)) return undefined;
  return { percent: 100 * (1 - Math.exp(gaps / weights)), visits: [...ownUsed, ...theirsUsed] };
}

/**
 * Among lines of one unit, the wholesaler that was cheaper than every other that it can be compared with. Null unless
 * exactly one was.
 */
export function findCheapest(lines: BoughtLine[]): Cheapest | null {
  const sellers = [...groupBy(lines, (line) => line.wholesalerId)].map(([id, own]) => ({ id, visits: visitsOf(own) }));
  const unbeaten = sellers.flatMap((seller) => {
    const wins = [];
    for (const rival of sellers) {
      const result = rival === seller ? undefined : headToHead(seller.visits, rival.visits);
      if (result && !(result.percent >= LEAST_PERCENT)) return [];
      if (result) wins.push(result);
    }
    if (wins.length === 0) return [];
    return {
      wholesalerId: seller.id,
      percent: Math.round(Math.min(...wins.map((win) => win.percent))),
      rivalCount: wins.length,
      purchaseCount: purchasesIn(new Set(wins.flatMap((win) => win.visits))),
    };
  });
  return unbeaten.length === 1 ? unbeaten[0]! : null;
}
