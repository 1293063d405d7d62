import { completeFigures } from '../entryDraft';
import { sum } from '../money';
import { figureOf, isVatOn, roundness, worthOf, writesInThousands, type Figure, type Option } from './figures';
import { bestBy } from './measures';
import { overlap, type Cell, type Row } from './rows';

/** A value, and the figure that it was read from unless it was worked out. */
export interface Choice extends Option {
  figure?: Figure;
}

/** A row with money in the column of amounts: a line, a total, or anything else. */
export interface Entry {
  row: Row;
  amount: Choice;
  quantity?: Choice;
  unitPrice?: Choice;
  /** What speaks for its being a line: quantity × price gives the amount, or fails to, or only one of them is there. */
  proof: 'product' | 'mismatch' | 'price' | 'quantity' | 'none';
}

type Figures = Omit<Entry, 'row'>;

const choices = (figure: Figure, kind: 'amounts' | 'quantities'): Choice[] =>
  figure[kind].slice(0, 5).map((option) => ({ ...option, figure }));

export const productOf = (quantity: Option, unitPrice: Option): number =>
  completeFigures({ quantity: quantity.value, unitPrice: unitPrice.value }).amount!;

/** Figures that agree with each other beat likelier ones that do not, by this much. */
const ODDS = { product: 3000, price: 12, quantity: 6, mismatch: 2, none: 1 };

/** The likeliest way to read an amount together with the figures on its left. */
function explain(figure: Figure, row: Figure[]): Figures {
  const before = row.slice(0, row.indexOf(figure)).slice(-3);
  const quantities = before.flatMap((one) => choices(one, 'quantities'));
  const prices = before.flatMap((one) => choices(one, 'amounts')).filter(({ value }) => Math.abs(value) >= 50);
  const ways: (Figures & { odds: number })[] = [];
  const consider = (way: Figures, weight = 1): void => {
    const score = way.amount.score * (way.quantity?.score ?? 1) * (way.unitPrice?.score ?? 1);
    ways.push({ ...way, odds: score * weight * ODDS[way.proof] });
  };

  for (const amount of choices(figure, 'amounts')) {
    const size = Math.abs(amount.value);
    consider({ proof: 'none', amount });
    for (const quantity of quantities) {
      const each = size / quantity.value;
      if (size % 10 === 0 && Math.abs(each) >= 10 && Number.isInteger(each))
        consider({ proof: 'quantity', amount, quantity }, roundness(each) / roundness(size));
    }
    for (const unitPrice of prices) {
      const count = size / Math.abs(unitPrice.value);
      // In shorthand a lone 3 could be 3,000, but it is a quantity.
      const isCount = /^\d\d?$/.test(unitPrice.figure?.cell.guesses[0]?.text ?? '');
      if (Number.isInteger(count) && count <= 200 && !isCount) consider({ proof: 'price', amount, unitPrice });
      for (const quantity of quantities.filter((one) => one.figure !== unitPrice.figure)) {
        const product = productOf(quantity, unitPrice);
        // A minus is easily missed, so one on any of the three counts.
        const signed = { ...amount, value: Math.min(product, amount.value) };
        if (Math.abs(product) === size) consider({ proof: 'product', amount: signed, quantity, unitPrice });
        else if (size % 10 === 0 && unitPrice.value % 10 === 0)
          consider({ proof: 'mismatch', amount, quantity, unitPrice });
      }
    }
  }
  return bestBy(ways, ({ odds }) => odds)!;
}

const SUPPORT = { product: 3, price: 2, mismatch: 1.5, quantity: 1.2, none: 0 };
/** How strongly its own figures say that an entry is a line. */
export const supportOf = ({ proof }: Figures): number => SUPPORT[proof];

interface Candidate extends Figures {
  cell: Cell;
  /** For its column being that of the amounts, and not of prices or VAT. */
  weight: number;
}

function candidatesIn(row: Figure[]): Candidate[] {
  const money = row.filter(worthOf);
  return money.map((figure, index) => {
    const [figures, worth] = [explain(figure, row), Math.abs(worthOf(figure))];
    const isAside = isVatOn(worthOf(money[index - 1]), worth) || worthOf(money[index + 1]) >= worth;
    const own = worth < 100 ? 0.1 : 0.5 + roundness(worth) / 2 + supportOf(figures);
    return { ...figures, cell: figure.cell, weight: isAside && figures.proof !== 'product' ? -0.5 : own };
  });
}

/** Follows a column from row to row, since on crumpled paper it is not straight. */
function columnThrough(seed: Candidate, at: number, rows: Candidate[][]): (Candidate | undefined)[] {
  const column = rows.map((_, index) => (index === at ? seed : undefined));
  for (const step of [1, -1]) {
    let last = seed.cell;
    for (let index = at + step; rows[index]; index += step) {
      const next = rows[index]!.findLast(({ cell }) => overlap(cell, last) > 0.3);
      column[index] = next;
      // A total in wide type spans the next column too.
      if (next && next.cell.width < 1.5 * seed.cell.width && next.cell.width > seed.cell.width / 2) last = next.cell;
    }
  }
  return column;
}

/** A row whose amount was missed still has one, if its quantity and price stand where a proven line's do. */
function fromFactors(row: Figure[], model: Figures | undefined): Figures | undefined {
  const under = (choice: Choice | undefined, kind: 'amounts' | 'quantities'): Choice | undefined =>
    row
      .filter(({ cell }) => choice?.figure && overlap(cell, choice.figure.cell) > 0.5)
      .flatMap((one) => choices(one, kind))[0];
  const [quantity, unitPrice] = [under(model?.quantity, 'quantities'), under(model?.unitPrice, 'amounts')];
  if (!quantity || !unitPrice || quantity.figure === unitPrice.figure || unitPrice.value % 100 !== 0) return undefined;
  return { proof: 'quantity', quantity, unitPrice, amount: { value: productOf(quantity, unitPrice), score: 0.3 } };
}

const SEEDS = 12;

/** The entries in the column of amounts, from the top, and all the money on the page. */
export function findEntries(rows: Row[]): { entries: Entry[]; money: { row: Row; figure: Figure }[] } {
  const inThousands = writesInThousands(rows.flatMap(({ cells }) => cells));
  const figures = rows.map(({ cells }) =>
    cells.map((cell) => figureOf(cell, inThousands)).filter((one) => one.amounts.length + one.quantities.length > 0),
  );
  const candidates = figures.map(candidatesIn);
  const columns = candidates
    .flatMap((row, at) => row.map((seed) => ({ seed, at })))
    .sort((a, b) => b.seed.weight - a.seed.weight)
    .slice(0, SEEDS)
    .map(({ seed, at }) => columnThrough(seed, at, candidates));
  const column = bestBy(columns, (tried) => sum(tried.map((one) => one?.weight ?? 0))) ?? [];
  const model = column.find((one) => one?.proof === 'product');
  return {
    entries: rows.flatMap((row, at) => {
      // Writing on a blank slip keeps to no column.
      const found =
        column[at] ?? candidates[at]!.find(({ proof }) => proof === 'product') ?? fromFactors(figures[at]!, model);
      return found ? [{ ...found, row }] : [];
    }),
    money: rows.flatMap((row, at) => figures[at]!.filter(worthOf).map((figure) => ({ row, figure }))),
  };
}
