import { z } from 'zod';
import { idSchema } from '../api';

// What the machine read on a receipt. It is only a suggestion, and never holds the paper's sum.

/** A rectangle in shares (0 to 1) of a sheet's photo as it is stored, before its turn. Sheet 0 is `photoUrl`. */
const placeSchema = z.object({
  sheet: z.number(),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

/** How one value was read. */
export interface Mark<Value> {
  /** Null for a value that was worked out and not seen. */
  place: Place | null;
  /** From 0 to 1. It orders doubts and is no probability. */
  confidence: number;
  doubtful: boolean;
  /** The runner-up readings, the likeliest first. */
  others: Value[];
}

const markOf = <Value>(value: z.ZodType<Value>): z.ZodType<Mark<Value> | null> =>
  z
    .object({ place: placeSchema.nullable(), confidence: z.number(), doubtful: z.boolean(), others: z.array(value) })
    .nullable();

const readLineSchema = z.object({
  itemName: z.string().nullable(),
  /** The name was not read: it is what the wholesaler lately sold at this price. */
  itemFromPrice: z.boolean(),
  quantity: z.number().nullable(),
  unit: z.string().nullable(),
  unitPrice: z.number().nullable(),
  amount: z.number().nullable(),
  marks: z.object({
    itemName: markOf(z.string()),
    quantity: markOf(z.number()),
    unitPrice: markOf(z.number()),
    amount: markOf(z.number()),
  }),
});
export type ReadLine = z.infer<typeof readLineSchema>;

export const readingSchema = z.object({
  /** `failed` is also the answer when reading is off, or the receipt left the queue unread. */
  status: z.enum(['waiting', 'done', 'failed']),
  wholesalerId: z.string().nullable(),
  wholesalerName: z.string().nullable(),
  purchaseDate: z.string().nullable(),
  /** Whether the lines' amounts include VAT. Null where the paper shows no VAT. */
  vatIncluded: z.boolean().nullable(),
  lines: z.array(readLineSchema),
  marks: z.object({ wholesalerId: markOf(z.string()), purchaseDate: markOf(z.string()) }),
  /** `turn` counts the clockwise quarter turns that set the photo upright. */
  sheets: z.array(z.object({ url: z.string(), turn: z.number() })),
});
export type Reading = z.infer<typeof readingSchema>;

export const readingQuerySchema = z.object({
  /** Whose sales name the items, in place of the wholesaler on the paper or the owner's choice. */
  wholesalerId: idSchema.optional(),
});

export const READ_FIELDS = ['wholesalerId', 'purchaseDate', 'itemName', 'quantity', 'unitPrice', 'amount'] as const;
export type ReadField = (typeof READ_FIELDS)[number];
export const ACCURACY_DAYS = 30;

const fieldScoreSchema = z.object({
  field: z.enum(READ_FIELDS),
  /** The values that operators saved on receipts which had a reading. */
  entered: z.number(),
  /** The values that those readings suggested. */
  read: z.number(),
  /** The suggestions that were saved unchanged. */
  kept: z.number(),
});
export type FieldScore = z.infer<typeof fieldScoreSchema>;

export const readingAccuracySchema = z.object({
  /** Whether this server reads photos. */
  enabled: z.boolean(),
  fields: z.array(fieldScoreSchema),
});
export type ReadingAccuracy = z.infer<typeof readingAccuracySchema>;
