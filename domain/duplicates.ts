import { z } from 'zod';
import { idSchema } from './api';
import { dateSchema } from './dates';
import { receiptSchema } from './receipts';

/** The total is left out, so that the answer is at hand before the operator has typed it. */
export const lookalikeQuerySchema = z.object({
  wholesalerId: idSchema.optional(),
  purchaseDate: dateSchema.optional(),
});
export type LookalikeQuery = z.infer<typeof lookalikeQuerySchema>;

/** Another receipt with a sheet of the same bytes, or a saved one of the same shop, wholesaler and date. */
export const lookalikeSchema = receiptSchema.extend({
  shopName: z.string(),
  samePhoto: z.boolean(),
  /** An operator has said that the two are different papers. */
  toldApart: z.boolean(),
});
export type Lookalike = z.infer<typeof lookalikeSchema>;

export const toldApartSchema = z.object({ distinctFrom: z.array(idSchema).max(200) });

export function probableDuplicates(lookalikes: Lookalike[], totalAmount: number | undefined): Lookalike[] {
  return lookalikes.filter((other) => {
    const paperTotal = other.totalAmount + (other.otherHalf?.totalAmount ?? 0);
    return !other.toldApart && (other.samePhoto || totalAmount === other.totalAmount || totalAmount === paperTotal);
  });
}

/** The duplicates that would count the purchase twice and that the operator has not told apart from it. */
export function unconfirmedDuplicates(duplicates: Lookalike[], distinctFrom: string[]): Lookalike[] {
  return duplicates.filter((other) => other.status !== 'uploaded' && !distinctFrom.includes(other.id));
}
