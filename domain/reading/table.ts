import { groupBy } from '../lists';
import { amountsFromSupply, sum } from '../money';
import { captionOf, type Caption } from './captions';
import { findEntries, productOf, supportOf, type Entry } from './entries';
import { isVatOn, roundness, worthOf, type Option } from './figures';
import { bestBy } from './measures';
import { textOf, type Row } from './rows';

// Tells a sheet's lines from its totals. They are consecutive entries; a sum on the paper only confirms the layout.

interface Captioned extends Entry {
  caption?: Caption;
}

export interface Table {
  lines: Entry[];
  /** A figure elsewhere on the sheet equals their sum. */
  addsUp: boolean;
  vatIncluded: boolean | null;
}

/** So many stray figures of the heading may come before the first line. */
const LATEST_START = 12;
/** An uncaptioned first or last row with no quantity is a carried balance above this, and may be a delivery fee below. */
const MOST_FEE = 30_000;
const MOST_ADJUSTMENTS = 5;

const totalOf = (entries: Entry[]): number => sum(entries.map(({ amount }) => amount.value));
const isBare = ({ proof }: Entry): boolean => proof === 'none';
const isAdjustment = ({ caption }: Captioned): boolean => caption === 'discount' || caption === 'fee';
const isSummary = (entry: Captioned): boolean => !!entry.caption && !isAdjustment(entry) && entry.proof !== 'product';

function withCaption(entry: Entry): Captioned {
  const caption = captionOf(entry.row);
  const { value } = entry.amount;
  return { ...entry, caption, amount: { ...entry.amount, value: caption === 'discount' ? -Math.abs(value) : value } };
}

/** How well an entry goes on from the lines above it, which with earlier sheets' come to `running`. */
function fit(entry: Captioned, above: Entry[], running: number[], bareList: boolean): number {
  const { value } = entry.amount;
  const last = above.at(-1);
  if (isSummary(entry)) return -20;
  if (entry.proof === 'product') return supportOf(entry);
  if (running.includes(value)) {
    // Two equal lines are common, and then the paper has their sum.
    if (above.length === 1) return isBare(entry) ? -2 : -0.5;
    const countsAll = entry.quantity?.value === sum(above.map(({ quantity }) => quantity?.value ?? 1));
    return isBare(entry) || countsAll ? -6 : supportOf(entry) - 2.5;
  }
  const [cell, lastCell] = [entry.row.cells.at(-1)!, last?.row.cells.at(-1)];
  const gap = lastCell && cell.level - lastCell.level > 4 * Math.max(cell.height, lastCell.height) ? -1.5 : 0;
  if (!isBare(entry)) return supportOf(entry) + gap;

  const supply = last && isBare(last) ? last.amount.value : 0;
  const followsSupply = isVatOn(supply, value) && (value % 100 !== 0 || running.includes(2 * supply + value));
  if (followsSupply || running.some((total) => isVatOn(total, value))) return -6;
  if (value < 0 || isAdjustment(entry)) return 0.5 + gap;
  if (value % 10 !== 0) return -1 + gap;
  const mayBeTotal = above.length > 1 && value > 0.8 * running[0]!;
  return (bareList && !mayBeTotal ? roundness(value) / 2 : -0.3) + gap;
}

/** Whether an entry only sums up some of those above it. */
function restates(entry: Entry, above: Entry[]): boolean {
  const sums = above.flatMap((_, from) =>
    above.slice(from).map((__, more) => totalOf(above.slice(from, from + more + 1))),
  );
  return supportOf(entry) < 2 && sums.includes(entry.amount.value);
}

function bestRun(
  entries: Captioned[],
  carried: number,
  isStated: (total: number, run: Entry[]) => boolean,
): Captioned[] {
  const bareList = sum(entries.map(supportOf)) < 2;
  let best = { run: [] as Captioned[], score: 0 };
  for (let start = 0; start < Math.min(entries.length, LATEST_START); start++) {
    const run: Captioned[] = [];
    let [fitness, total] = [restates(entries[start]!, entries.slice(0, start)) ? -3 : 0, 0];
    for (const entry of entries.slice(start)) {
      fitness += fit(entry, run, [total, total + carried], bareList);
      run.push(entry);
      total += entry.amount.value;
      const score = fitness + (isStated(total, run) ? (run.length > 1 ? 4 : 1) : 0);
      if (score > best.score) best = { run: [...run], score };
    }
  }
  return best.run;
}

function withoutBalance(run: Captioned[]): Captioned[] {
  const [odd, ...more] = run.filter(({ unitPrice, amount }) => !unitPrice && amount.value > 0);
  if (!odd || more.length > 0 || ![run[0], run.at(-1)].includes(odd)) return run;
  const { cells } = odd.row;
  const isBalance =
    isBare(odd) && odd.amount.value > MOST_FEE && cells.length <= 2 && !/[가-힣]{2}/.test(textOf(cells));
  return isBalance && run.some(({ unitPrice }) => unitPrice) ? run.filter((entry) => entry !== odd) : run;
}

/** Discounts and fees below a subtotal are lines too, if a later figure shows that they were applied. */
function adjustments(subtotal: number, below: Captioned[]): Entry[] {
  const rest = below.filter((entry) => entry.amount.value !== subtotal && !isSummary(entry));
  const reductions = rest.filter(({ amount }) => amount.value < 0);
  for (let count = MOST_ADJUSTMENTS; count > 0; count--) {
    for (const tried of [rest.slice(0, count), reductions.slice(0, count)]) {
      // Uncaptioned additions alone are as likely VAT or a carried balance.
      if (!tried.some((entry) => entry.amount.value < 0 || isAdjustment(entry))) continue;
      const later = below.slice(below.indexOf(tried.at(-1)!) + 1);
      if (totalOf(tried) !== 0 && later.some(({ amount }) => amount.value === subtotal + totalOf(tried))) return tried;
    }
  }
  // A carried balance may hide the proof. Then captions will do, unless the subtotal comes again, unchanged.
  return below.slice(below.findLastIndex(({ amount }) => amount.value === subtotal) + 1).filter(isAdjustment);
}

/** What else a line's amount may be, the likeliest first. */
export function otherAmounts({ amount, quantity, unitPrice }: Entry): Option[] {
  const sign = Math.sign(amount.value);
  return [
    ...(quantity && unitPrice ? [{ value: sign * Math.abs(productOf(quantity, unitPrice)), score: 0.5 }] : []),
    ...(amount.figure?.amounts ?? []),
  ].filter(({ value }) => value !== amount.value);
}

/** The lines, with the one runner-up taken that makes them add up to a figure on the paper. */
function mended(lines: Entry[], isStated: (total: number, run: Entry[]) => boolean): Entry[] | undefined {
  const total = totalOf(lines);
  const mends = lines
    .filter(({ proof }) => proof !== 'product')
    .flatMap((line) => otherAmounts(line).map((other) => ({ line, other })))
    .filter(({ line, other }) => isStated(total - line.amount.value + other.value, lines));
  const mend = bestBy(mends, ({ other }) => other.score);
  return (
    mend && lines.map((line) => (line === mend.line ? { ...line, amount: { ...line.amount, ...mend.other } } : line))
  );
}

function includesVat(total: number, others: number[]): boolean | null {
  const vat = others.find((value) => isVatOn(total, value));
  if (vat && others.includes(total + vat)) return false;
  const isPart = (supply: number): boolean => others.some((tax) => isVatOn(supply, tax) && supply + tax <= total);
  return others.some(isPart) || others.some((tax) => isVatOn(total - tax, tax)) ? true : null;
}

/** `carried` is the sum of the lines on earlier sheets, which this sheet's totals may include. */
export function findTable(rows: Row[], carried: number): Table {
  const { money, ...found } = findEntries(rows);
  const entries = found.entries.map(withCaption);
  const stating = groupBy(
    money.flatMap(({ row, figure }) =>
      figure.amounts.filter(({ score }, rank) => rank === 0 || score > 0.1).map(({ value }) => ({ row, value })),
    ),
    ({ value }) => String(value),
  );
  const isOutside = (run: Entry[], row: Row): boolean => !run.some((line) => line.row === row);
  const isStated = (total: number, run: Entry[]): boolean =>
    [total, total + carried, amountsFromSupply(total + carried, 'taxable').totalAmount].some((value) =>
      stating.get(String(value))?.some(({ row }) => isOutside(run, row)),
    );

  const run = bestRun(entries, carried, isStated);
  if (run.length === 0) return { lines: [], addsUp: false, vatIncluded: null };
  const below = entries.slice(entries.indexOf(run.at(-1)!) + 1);
  const next = below.slice(0, 1).filter((entry) => !isSummary(entry));
  // A till repeats the sum of the discounts that it has listed among the lines.
  const reduced = totalOf(run.filter(({ amount }) => amount.value < 0));
  const adjusted = adjustments(
    totalOf(run) + carried,
    below.filter(({ amount }) => amount.value !== reduced),
  );
  const agreed =
    adjusted.length > 0 || isStated(totalOf(run), run)
      ? run
      : (mended(run, isStated) ?? mended([...run, ...next], isStated));
  const lines = [...withoutBalance(agreed ?? run), ...adjusted];
  const others = money.filter(({ row }) => isOutside(lines, row)).map(({ figure }) => worthOf(figure));
  return { lines, addsUp: agreed !== undefined, vatIncluded: includesVat(totalOf(lines) + carried, others) };
}
