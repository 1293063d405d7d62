import { disassemble } from 'es-hangul';
import { CATALOGUE } from '../catalogue';
import { identifyItem } from '../itemNames';
import { matchKey } from '../text';
import type { ReadLine } from './reading';

/** Something that a wholesaler sold lately, at a price as its paper had it. */
export interface Sale {
  itemName: string;
  unit: string | null;
  unitPrice: number | null;
}

const MAX_OTHERS = 5;
/** A name snaps to a known one if no more than this share of its letters (jamo) differ. */
const CLOSE = 0.25;
/** Flower prices move by the day. */
const NEAR_PRICE = 0.2;

function editDistance(a: string, b: string): number {
  let row = Array.from({ length: b.length + 1 }, (_, index) => index);
  for (let i = 0; i < a.length; i++) {
    const next = [i + 1];
    for (let j = 0; j < b.length; j++)
      next.push(Math.min(next[j]! + 1, row[j + 1]! + 1, row[j]! + Number(a[i] !== b[j])));
    row = next;
  }
  return row[b.length]!;
}

const spell = (name: string) => ({ name, letters: disassemble(matchKey(name)) });
type Spelt = ReturnType<typeof spell>;

/** The closest first, and of equals the one listed first. */
function closeNames(written: string, known: Spelt[]): string[] {
  const { letters } = spell(written);
  const most = Math.floor(letters.length * CLOSE);
  return known
    .filter((one) => Math.abs(one.letters.length - letters.length) <= most)
    .map((one) => ({ name: one.name, distance: editDistance(letters, one.letters) }))
    .filter(({ distance }) => distance <= most)
    .sort((a, b) => a.distance - b.distance)
    .map(({ name }) => name);
}

function named(line: ReadLine, itemName: string | null, doubtful: boolean, offered: string[]): ReadLine {
  const others = [...new Set(offered)].filter((name) => name !== itemName).slice(0, MAX_OTHERS);
  const mark = { place: null, confidence: 0, ...line.marks.itemName, doubtful, others };
  return { ...line, itemName, marks: { ...line.marks, itemName: mark } };
}

function bySpelling(line: ReadLine, known: Spelt[]): ReadLine | undefined {
  const written = line.itemName ?? '';
  const close = closeNames(written, known);
  // A model with no Hangul spells it as nonsense.
  if (!close[0]) return /[가-힣]/.test(written) ? named(line, written, !identifyItem(written).listed, []) : undefined;
  const isExact = matchKey(close[0]) === matchKey(written);
  // A grade after a known name, as in 리시안셔스 특, is no slip of the pen.
  const isGraded = !isExact && matchKey(written).startsWith(matchKey(close[0])) && identifyItem(written).listed;
  return named(line, isGraded ? written : close[0], !isExact, [...close, written]);
}

function byPrice(line: ReadLine, sales: Sale[], taken: Set<string | null>): ReadLine {
  const price = line.unitPrice ?? (line.amount ?? 0) / (line.quantity ?? 1);
  const gap = ({ unitPrice }: Sale): number => Math.abs((unitPrice ?? Infinity) / price - 1);
  const near = sales.filter((sale) => gap(sale) <= NEAR_PRICE).sort((a, b) => gap(a) - gap(b));
  const exact = near.filter((sale) => gap(sale) === 0);
  const sale = exact.find(({ itemName }) => !taken.has(itemName)) ?? exact[0];
  const isOnly =
    sale &&
    line.quantity !== null &&
    !taken.has(sale.itemName) &&
    exact.every(({ itemName }) => itemName === sale.itemName);
  // With no quantity read, the amount may be any whole number of something.
  const dividing = sales.filter(
    ({ unitPrice }) => line.quantity === null && unitPrice && price > 0 && price % unitPrice === 0,
  );
  const offered = [...near, ...dividing].map(({ itemName }) => itemName);
  return {
    ...named(line, sale?.itemName ?? null, !isOnly, offered),
    itemFromPrice: !!sale,
    unit: line.unit ?? sale?.unit ?? null,
  };
}

/**
 * Snaps each name to the wholesaler's own or the catalogue's when it is close. A name that was not read is taken from
 * what was sold at that price. `sales` come the likeliest first.
 */
export function nameItems(lines: ReadLine[], sales: Sale[]): ReadLine[] {
  const listed = CATALOGUE.flatMap(({ name, aliases }) => [name, ...aliases]);
  const known = [...new Set([...sales.map(({ itemName }) => itemName), ...listed])].map(spell);
  const taken = new Set<string | null>();
  return lines.map((line) => {
    const result = bySpelling(line, known) ?? byPrice(line, sales, taken);
    taken.add(result.itemName);
    return result;
  });
}
