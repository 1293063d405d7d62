import { groupBy } from './lists';
import { roundWon, sum } from './money';
import { ITEM_CAUSES, type ItemCause, type MonthChange } from './prices';
import { paidFor, quantityOf, type BoughtLine, type UnitSettler } from './purchases';

const NAMED_ITEMS = 3;

/** Within each unit, the change in quantity is valued at the earlier price, and the rest is the change in price. */
function causesOf(now: BoughtLine[], before: BoughtLine[], settle: UnitSettler): Partial<Record<ItemCause, number>> {
  // A return or a discount alone is no purchase of the item.
  const [isBought, wasBought] = [now, before].map((lines) => lines.some((line) => line.paidTenths > 0));
  if (!wasBought) return isBought ? { added: roundWon(paidFor(now)) } : {};
  if (!isBought) return { dropped: roundWon(-paidFor(before)) };

  const [priced, pricedBefore] = [settle(now), settle(before)];
  if (priced.length === 0 || pricedBefore.length === 0) return {};
  const unitsBefore = groupBy(pricedBefore, (line) => line.unit);
  const rises = [...groupBy(priced, (line) => line.unit)].map(([unit, lines]) => {
    const earlier = unitsBefore.get(unit);
    return earlier ? paidFor(lines) - (quantityOf(lines) * paidFor(earlier)) / quantityOf(earlier) : 0;
  });
  const price = roundWon(sum(rises));
  return { price, quantity: roundWon(paidFor(priced) - paidFor(pricedBefore)) - price };
}

/** Parts the difference between two months' totals by cause. Whatever their lines cannot explain is `other`. */
export function explainChange(
  difference: number,
  lines: { now: BoughtLine[]; before: BoughtLine[] },
  settle: UnitSettler,
): MonthChange['causes'] {
  const now = groupBy(lines.now, (line) => line.item.itemName);
  const before = groupBy(lines.before, (line) => line.item.itemName);
  const changes = [...new Set([...now.keys(), ...before.keys()])]
    .sort()
    .map((itemName) => ({ itemName, ...causesOf(now.get(itemName) ?? [], before.get(itemName) ?? [], settle) }));
  const explained = ITEM_CAUSES.map((cause) => {
    const items = changes.map((change) => ({ itemName: change.itemName, amount: change[cause] ?? 0 }));
    const largest = items.filter(({ amount }) => amount !== 0).sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));
    return { cause, amount: sum(items.map(({ amount }) => amount)), items: largest.slice(0, NAMED_ITEMS) };
  });
  return [...explained, { cause: 'other', amount: difference - sum(explained.map(({ amount }) => amount)), items: [] }];
}
