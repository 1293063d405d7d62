import { z } from 'zod';
import { pageQuerySchema } from './api';
import { isBizRegNo, normalizeBizRegNo } from './bizRegNo';
import { taxTypeSchema } from './money';
import { businessDetailFields, businessDetailInputs } from './shops';
import { emailSchema, freeText, optionalText, requiredText } from './text';

export const wholesalerSchema = z.object({
  id: z.string(),
  name: z.string(),
  marketName: z.string(),
  bizRegNo: z.string().nullable(),
  isPartner: z.boolean(),
  active: z.boolean(),
  defaultTaxType: taxTypeSchema,
  representative: z.string().nullable(),
  ...businessDetailFields,
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type Wholesaler = z.infer<typeof wholesalerSchema>;

export const wholesalerFieldsSchema = z.object({
  name: requiredText(100),
  marketName: freeText(100),
  bizRegNo: optionalText(40)
    .transform((typed) => typed && normalizeBizRegNo(typed))
    .refine((digits) => digits == null || isBizRegNo(digits), 'bad_biz_reg_no')
    .optional(),
  isPartner: z.boolean(),
  active: z.boolean().optional(),
  defaultTaxType: taxTypeSchema.optional(),
  representative: optionalText(50),
  ...businessDetailInputs,
  phone: optionalText(30),
  email: optionalText(254).refine((email) => email == null || emailSchema.safeParse(email).success, 'bad_email'),
});

export const wholesalerInputSchema = wholesalerFieldsSchema.refine(
  ({ isPartner, bizRegNo }) => !isPartner || bizRegNo,
  {
    error: 'partner_needs_biz_reg_no',
    path: ['bizRegNo'],
  },
);
export type WholesalerInput = z.infer<typeof wholesalerInputSchema>;

export const wholesalerQuerySchema = pageQuerySchema.extend({
  q: freeText(100).optional(),
  /** Inactive stalls are left out unless asked for. */
  includeInactive: z.stringbool().optional(),
});
export type WholesalerQuery = z.infer<typeof wholesalerQuerySchema>;
