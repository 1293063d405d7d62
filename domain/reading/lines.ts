import type { Choice, Entry } from './entries';
import { unitIn, type Option } from './figures';
import { mean } from './measures';
import type { Mark, ReadLine } from './reading';
import { textOf, type Cell, type Row } from './rows';
import { otherAmounts, type Table } from './table';

const MAX_OTHERS = 5;
const MAX_NAME_LENGTH = 100;
const SURE = 0.9;

function markOf(row: Row, { figure, value, score }: Choice, options: Option[] = [], doubtful: boolean): Mark<number> {
  const others = [...new Set(options.map((other) => other.value))].filter((other) => other !== value);
  return {
    place: row.placeOf(figure ? [figure.cell] : []),
    confidence: (Math.min(score, 1) + (doubtful ? 0 : 1)) / 2,
    doubtful,
    others: others.slice(0, MAX_OTHERS),
  };
}

/** Leaves out line numbers, dates, bar codes and bullets. */
const wordsIn = (cells: Cell[]): Cell[] => cells.filter(({ text }) => text === '' || /\p{L}/u.test(text));

/** The writing left of a line's figures. A till may print it on a row of its own, above them. */
function nameCells({ row, amount, quantity, unitPrice }: Entry, rowAbove: Row | undefined): Cell[] {
  const first = row.cells.findIndex((cell) => [amount, quantity, unitPrice].some((one) => one?.figure?.cell === cell));
  const own = wordsIn(row.cells.slice(0, first));
  const isHeading = /품\s*[목명]|수\s*량|금\s*액/.test(textOf(rowAbove?.cells ?? []));
  return own.length > 0 || !rowAbove || isHeading ? own : wordsIn(rowAbove.cells);
}

function unitOf({ row: { cells }, quantity }: Entry): string | null {
  if (!quantity?.figure) return null;
  const at = cells.indexOf(quantity.figure.cell);
  return unitIn(cells[at]!.text) ?? unitIn(cells[at + 1]?.text ?? '') ?? null;
}

function lineOf(entry: Entry, rowAbove: Row | undefined, { addsUp, lines }: Table): ReadLine {
  const { row, amount, unitPrice, proof } = entry;
  const worked = proof === 'price' && unitPrice ? { value: amount.value / unitPrice.value, score: 0.5 } : undefined;
  const quantity: Choice | undefined = entry.quantity ?? (Number.isInteger(worked?.value) ? worked : undefined);
  // A return has a negative quantity, wherever the paper put its minus.
  const sign = Math.sign(amount.value) * Math.sign(unitPrice?.value ?? 1);
  const count = quantity ? sign * Math.abs(quantity.value) : null;
  const clash = proof === 'mismatch' && count! * unitPrice!.value !== amount.value;
  // A recogniser is often sure of handwriting that it has misread, so only arithmetic clears an amount.
  const standsOut = proof === 'none' && amount.value > 0 && lines.some((line) => line.unitPrice);
  const isProven = proof === 'product' || (addsUp && !standsOut);
  const isSure = ({ score }: Choice): boolean => !clash && (unitPrice ? isProven : score > SURE);

  const asDiscount = proof === 'none' ? [{ value: -amount.value, score: 0 }] : [];
  const name = nameCells(entry, rowAbove);
  const itemName = textOf(name)
    .replace(/^[^\p{L}\d(]+/u, '')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .trim();
  return {
    itemName: itemName || null,
    itemFromPrice: false,
    quantity: count,
    unit: unitOf(entry),
    unitPrice: unitPrice?.value ?? null,
    amount: amount.value,
    marks: {
      itemName: {
        place: row.placeOf(name),
        confidence: mean(name.map((cell) => cell.confidence)),
        doubtful: true,
        others: [],
      },
      quantity: quantity ? markOf(row, quantity, quantity.figure?.quantities, !isSure(quantity)) : null,
      unitPrice: unitPrice ? markOf(row, unitPrice, unitPrice.figure?.amounts, !isSure(unitPrice)) : null,
      amount: markOf(row, amount, [...otherAmounts(entry).slice(0, MAX_OTHERS - 1), ...asDiscount], !isProven),
    },
  };
}

/** A sheet's lines, with their names just as the recogniser spelt them. */
export function linesOf(rows: Row[], table: Table): ReadLine[] {
  return table.lines.map((entry, index) => {
    const above = rows[rows.indexOf(entry.row) - 1];
    return lineOf(entry, above === table.lines[index - 1]?.row ? undefined : above, table);
  });
}
