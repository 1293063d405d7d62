import { z } from 'zod';
import { pageQuerySchema } from './api';
import { bizRegNoSchema } from './bizRegNo';
import { photoUrlSchema } from './media';
import { emailSchema, freeText, optionalText, requiredText } from './text';

export const SHOP_STATUSES = ['pending', 'verified', 'rejected'] as const;

/** What an invoice prints of a business besides its name and number: 주소, 업태 and 종목. */
export const businessDetailInputs = {
  address: optionalText(200),
  businessType: optionalText(60),
  businessItem: optionalText(60),
};

export const businessDetailFields = {
  address: z.string().nullable(),
  businessType: z.string().nullable(),
  businessItem: z.string().nullable(),
};

export const shopSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  representative: z.string(),
  bizRegNo: z.string(),
  invoiceEmail: z.string(),
  /** Gets a copy of each invoice e-mail. */
  accountantEmail: z.string().nullable(),
  certPhotoUrl: z.string(),
  ...businessDetailFields,
  status: z.enum(SHOP_STATUSES),
  rejectNote: z.string().nullable(),
  version: z.number(),
  /** When it last entered the review queue. */
  submittedAt: z.string(),
  createdAt: z.string(),
});
export type Shop = z.infer<typeof shopSchema>;

export const shopInputSchema = z.object({
  name: requiredText(100),
  representative: requiredText(50),
  bizRegNo: bizRegNoSchema,
  invoiceEmail: emailSchema,
  accountantEmail: optionalText(254).pipe(emailSchema.nullish()).optional(),
  certPhotoUrl: photoUrlSchema,
  ...businessDetailInputs,
});
export type ShopInput = z.infer<typeof shopInputSchema>;

export const shopPatchSchema = shopInputSchema.partial();
export type ShopPatch = z.infer<typeof shopPatchSchema>;

export const shopReviewSchema = z.object({
  status: z.enum(['verified', 'rejected']),
  rejectNote: freeText(500).nullish(),
  /** The version that the operator looked at, so that she never verifies details she has not seen. */
  version: z.int32().optional(),
});
export type ShopReview = z.infer<typeof shopReviewSchema>;

export const shopQuerySchema = pageQuerySchema.extend({
  status: z.enum(SHOP_STATUSES).optional(),
  q: freeText(100).optional(),
});
export type ShopQuery = z.infer<typeof shopQuerySchema>;
