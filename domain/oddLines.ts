import { hasInitials } from './completion';
import { completeFigures, isAsSaved, lineFigures, tallyDraft, type DraftLine, type EntryDraft } from './entryDraft';
import { doubtedPrice, type UsualItem } from './items';
import { lineUnit, type UsualOf } from './lineUnits';
import { roundWon } from './money';

// Lines that may be saved, since paper does say such things, but that are more often slips of the keys.

export type Oddity =
  | { kind: 'initials' }
  /** A negative quantity with a positive amount. */
  | { kind: 'sign'; quantity: number; amount: number }
  | { kind: 'product'; quantity: number; unitPrice: number; product: number; amount: number }
  /** Both prices are with any VAT. */
  | { kind: 'price'; unit: string | undefined; price: number; usualPrice: number };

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

function priceOddities(line: DraftLine, draft: EntryDraft, usual: UsualItem | undefined): Oddity[] {
  const { quantity, amount } = lineFigures(line);
  if (!usual || !quantity || amount === undefined) return [];
  const unit = lineUnit(line, usual);
  const paid = tallyDraft({ ...draft, lines: [line], stated: '' }).totalAmount;
  const usualPrice = doubtedPrice({ quantity, unit, paid }, usual);
  return usualPrice === undefined ? [] : [{ kind: 'price', unit, price: roundWon(paid / quantity), usualPrice }];
}

/** The first line to ask about before saving, of those that she has not confirmed. */
export function firstOddLine(draft: EntryDraft, usualOf: UsualOf): OddLine | undefined {
  return draft.lines
    .flatMap((line, index) => {
      if (isAsSaved(line)) return [];
      const { itemName } = line;
      const oddities = [...odditiesOf(line), ...priceOddities(line, draft, usualOf(itemName))];
      return oddities.map((oddity) => ({ ...oddity, index, itemName, key: JSON.stringify([itemName, oddity]) }));
    })
    .find(({ key }) => !draft.confirmed?.includes(key));
}
