import { hasInitials } from './completion';
import { completeFigures, lineFigures, type DraftLine, type EntryDraft } from './entryDraft';

// Lines that may be saved, since paper does say such things, but that are more often slips of the keys.

export type Oddity =
  | { kind: 'initials' }
  /** A negative quantity with a positive amount. */
  | { kind: 'sign'; quantity: number; amount: number }
  | { kind: 'product'; quantity: number; unitPrice: number; product: number; amount: number };

export type OddLine = Oddity & {
  index: number;
  itemName: string;
  /** Stands for the line as it is now, so that her answer lapses when she changes it. */
  key: string;
};

function odditiesOf(line: DraftLine): Oddity[] {
  const found: Oddity[] = hasInitials(line.itemName) ? [{ kind: 'initials' }] : [];
  const { quantity, unitPrice, amount } = lineFigures(line);
  if (quantity === undefined || unitPrice === undefined || amount === undefined) return found;
  const product = completeFigures({ quantity, unitPrice }).amount!;
  // A unit price is rounded to the won, and a quantity to the thousandth.
  const rounding = Math.abs(quantity) + Math.abs(unitPrice) / 2000;
  if (quantity < 0 && amount > 0) found.push({ kind: 'sign', quantity, amount });
  else if (Math.abs(Math.abs(product) - Math.abs(amount)) > Math.max(1, rounding))
    found.push({ kind: 'product', quantity, unitPrice, product, amount });
  return found;
}

/** The first line to ask about before saving, of those that she has not confirmed. */
export function firstOddLine({ lines, confirmed = [] }: EntryDraft): OddLine | undefined {
  return lines
    .flatMap((line, index) =>
      odditiesOf(line).map((oddity) => {
        const { itemName } = line;
        return { ...oddity, index, itemName, key: JSON.stringify([itemName, oddity]) };
      }),
    )
    .find(({ key }) => !confirmed.includes(key));
}
