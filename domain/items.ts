import { z } from 'zod';
import { idSchema } from './api';
import { oneLine, requiredText } from './text';
import { standardUnit } from './units';

const TIMES_OFF = 3;

/** Three times the usual price or more, or a third of it or less. */
export function isFarOff(price: number, usualPrice: number): boolean {
  return price >= usualPrice * TIMES_OFF || price * TIMES_OFF <= usualPrice;
}

/** Longer than a line's name may be, since the catalogue spells short names out. */
export const itemNameSchema = requiredText(120);

/** The filters of a receipt list that find the receipts behind an item's figures. */
export const itemFilterSchema = z.object({
  /** Receipts with a line of this item; for `pricedItem`, a line that tells a price. */
  item: itemNameSchema.optional(),
  pricedItem: itemNameSchema.optional(),
  /** With `pricedItem`, within one shop: a line that the price report counts under this unit. */
  unit: oneLine(100).optional(),
  varieties: z.stringbool().optional(),
});
export type ItemFilter = z.infer<typeof itemFilterSchema>;

export const usualQuerySchema = z.object({ shopId: idSchema, item: itemNameSchema });

export const usualItemSchema = z.object({
  itemName: z.string(),
  unit: z.string().nullable(),
  /** With any VAT, for each unit that has been bought often enough to have a usual price. */
  prices: z.array(z.object({ unit: z.string().nullable(), unitPrice: z.number() })),
});
export type UsualItem = z.infer<typeof usualItemSchema>;

/** The usual price, if a line is far enough off it to ask about. `paid` is the line's amount with any VAT. */
export function doubtedPrice(
  { quantity, unit, paid }: { quantity?: number | null; unit?: string | null; paid: number },
  usual: UsualItem,
): number | undefined {
  if (!quantity || quantity < 0 || paid <= 0) return undefined;
  const lineUnit = unit ? standardUnit(unit) : usual.unit;
  return usual.prices.find((price) => price.unit === lineUnit && isFarOff(paid / quantity, price.unitPrice))?.unitPrice;
}

export const itemQuerySchema = z.object({ q: oneLine(100).default('') });

const knownItemSchema = z.object({
  itemKey: z.string(),
  itemName: z.string(),
  /** As on receipts. */
  spellings: z.array(z.string()),
  /** How many shops use its commonest spelling. */
  shopCount: z.number(),
  /** The catalogue's own items take others in, and are never merged away. */
  isListed: z.boolean(),
});
export type KnownItem = z.infer<typeof knownItemSchema>;
export const knownItemsSchema = z.object({ items: z.array(knownItemSchema) });

const itemPairSchema = z.object({ item: knownItemSchema, into: knownItemSchema });
export type ItemPair = z.infer<typeof itemPairSchema>;
export const itemPairsSchema = z.object({ items: z.array(itemPairSchema) });

/** `same` merges the first into the second. Otherwise the two are no longer offered as a pair. */
export const newItemDecisionSchema = z.object({
  itemName: itemNameSchema,
  intoName: itemNameSchema,
  same: z.boolean(),
});
export type NewItemDecision = z.infer<typeof newItemDecisionSchema>;

export const itemDecisionSchema = z.object({
  id: z.string(),
  itemName: z.string(),
  intoName: z.string(),
  same: z.boolean(),
  createdAt: z.string(),
});
export type ItemDecision = z.infer<typeof itemDecisionSchema>;
