import { z } from 'zod';
import { monthSchema } from './dates';
import { itemNameSchema } from './items';
import { periodQuerySchema } from './reports';
import { oneLine } from './text';

// A price is for one unit and includes any VAT. A purchase is a receipt, however many of its lines name the item.

const itemFields = { itemKey: z.string(), itemName: z.string(), purchaseCount: z.number() };
const unitSchema = z.string().nullable();
const sellerSchema = z.object({ wholesalerId: z.string(), name: z.string(), marketName: z.string() });
export type Seller = z.infer<typeof sellerSchema>;

/** Every item that has a price to compare, the most often bought first. Varieties share their flower's `familyKey`. */
export const itemListSchema = z.object({ items: z.array(z.object({ ...itemFields, familyKey: z.string() })) });
export type ItemList = z.infer<typeof itemListSchema>;

export const mainItemsSchema = z.object({
  /** The one asked for, or the one that it was merged into. */
  wholesalerId: z.string(),
  items: z.array(z.object({ ...itemFields, totalAmount: z.number() })),
});
export type MainItems = z.infer<typeof mainItemsSchema>;

/** In a query, the `unit` of an item that has no known one. */
export const NO_UNIT = '-';

export const priceQuerySchema = periodQuerySchema.extend({
  item: itemNameSchema,
  /** By default, her most frequent in the period. */
  unit: oneLine(100).optional(),
  /** Takes the flower together with all its varieties and grades. */
  varieties: z.stringbool().optional(),
});
export type PriceQuery = z.infer<typeof priceQuerySchema>;

const wholesalerPriceSchema = sellerSchema.extend({
  unitPrice: z.number(),
  purchaseCount: z.number(),
  latestPrice: z.number(),
  latestDate: z.string(),
  /** Oldest first. Each date is the first of its step. */
  trend: z.array(z.object({ date: z.string(), unitPrice: z.number() })),
});
export type WholesalerPrice = z.infer<typeof wholesalerPriceSchema>;

const cheapestSchema = z.object({
  wholesalerId: z.string(),
  /** How far below the nearest of its rivals it was. */
  percent: z.number(),
  rivalCount: z.number(),
  /** The purchases that were set against each other, its own and its rivals'. */
  purchaseCount: z.number(),
});
export type Cheapest = z.infer<typeof cheapestSchema>;

export const priceReportSchema = z.object({
  unit: unitSchema,
  /** Every unit that she bought it in, the most frequent first. */
  units: z.array(z.object({ unit: unitSchema, purchaseCount: z.number() })),
  purchaseCount: z.number(),
  /** Lines of the item that tell no price: those with no quantity or no charge, returns, and the unusual ones. */
  leftOutCount: z.number(),
  /** Lines with no unit and a price three times off the usual. */
  unusualCount: z.number(),
  trendStep: z.enum(['day', 'month']),
  /** The lowest average first, whenever each was bought. */
  wholesalers: z.array(wholesalerPriceSchema),
  /** Among purchases made at about the same time. Null when they are too few, or no one stands out. */
  cheapest: cheapestSchema.nullable(),
  varieties: z.array(z.object({ ...itemFields, unitPrice: z.number() })),
});
export type PriceReport = z.infer<typeof priceReportSchema>;

export const RECENT_DAYS = 30;
export const MAX_PRICE_BOOK_BYTES = 100_000;

const bookEntrySchema = z.object({
  itemName: z.string(),
  unit: unitSchema,
  /** `seller` is a place in the book's `wholesalers`. */
  last: z.object({ price: z.number(), date: z.string(), seller: z.number() }),
  /** The 30 days that end with the book's date. */
  recent: z.object({ low: z.number(), high: z.number() }).nullable(),
  /** The average of the same month last year. */
  lastYear: z.number().nullable(),
});
export type BookEntry = z.infer<typeof bookEntrySchema>;

export const priceBookSchema = z.object({
  date: z.string(),
  /** One for each item and unit. What she buys most these days comes first, each flower with its varieties. */
  items: z.array(bookEntrySchema),
  wholesalers: z.array(sellerSchema.omit({ wholesalerId: true })),
  /** Entries that did not fit in 100 KB: those bought longest ago. */
  omittedCount: z.number(),
});
export type PriceBook = z.infer<typeof priceBookSchema>;

export const changeQuerySchema = z.object({
  /** This month by default. */
  month: monthSchema.optional(),
  /** The month before `month` by default. */
  against: monthSchema.optional(),
});
export type ChangeQuery = z.infer<typeof changeQuerySchema>;

export const ITEM_CAUSES = ['quantity', 'price', 'added', 'dropped'] as const;
export type ItemCause = (typeof ITEM_CAUSES)[number];

export const monthChangeSchema = z.object({
  month: z.string(),
  against: z.string(),
  /** The total of `month` less that of `against`. The causes' amounts sum to it exactly. */
  difference: z.number(),
  causes: z.array(
    z.object({
      cause: z.enum([...ITEM_CAUSES, 'other']),
      amount: z.number(),
      /** The few that moved it most. */
      items: z.array(z.object({ itemName: z.string(), amount: z.number() })),
    }),
  ),
});
export type MonthChange = z.infer<typeof monthChangeSchema>;
