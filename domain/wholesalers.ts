import { z } from 'zod';
import { idSchema, pageQuerySchema } from './api';
import { isBizRegNo, normalizeBizRegNo } from './bizRegNo';
import { taxTypeSchema } from './money';
import { Refusal } from './problems';
import { businessDetailFields, businessDetailInputs } from './shops';
import { emailSchema, freeText, matchKey, oneLine, optionalText, requiredText } from './text';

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

const wholesalerFieldsSchema = z.object({
  name: requiredText(100),
  marketName: oneLine(100),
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

export const wholesalerPatchSchema = wholesalerFieldsSchema.partial();
export type WholesalerPatch = z.infer<typeof wholesalerPatchSchema>;

export function lacksPartnerNumber({ isPartner, bizRegNo }: WholesalerPatch): boolean {
  return Boolean(isPartner) && !bizRegNo;
}

export const wholesalerInputSchema = wholesalerFieldsSchema.refine((wholesaler) => !lacksPartnerNumber(wholesaler), {
  error: 'partner_needs_biz_reg_no',
  path: ['bizRegNo'],
});
export type WholesalerInput = z.infer<typeof wholesalerInputSchema>;

export const wholesalerQuerySchema = pageQuerySchema.extend({
  q: freeText(100).optional(),
  /** Inactive wholesalers are left out unless asked for. */
  includeInactive: z.stringbool().optional(),
});
export type WholesalerQuery = z.infer<typeof wholesalerQuerySchema>;

/** The fields of a patch that would change the wholesaler. */
export function changedFields(wholesaler: Wholesaler, patch: WholesalerPatch): WholesalerPatch {
  return Object.fromEntries(
    Object.entries(patch).filter(
      ([field, value]) => value !== undefined && value !== wholesaler[field as keyof Wholesaler],
    ),
  );
}

export type WholesalerIdentity = Pick<WholesalerPatch, 'name' | 'marketName' | 'bizRegNo'>;

/** Two registration numbers mean two businesses, whatever their names. */
export function numbersDiffer(a: WholesalerIdentity, b: WholesalerIdentity): boolean {
  return Boolean(a.bizRegNo && b.bizRegNo) && a.bizRegNo !== b.bizRegNo;
}

/** What two spellings of one name in one market share. */
export function placeKey({ name = '', marketName = '' }: WholesalerIdentity): string {
  return `${matchKey(name)} ${matchKey(marketName)}`;
}

export const mergeSchema = z.object({ intoId: idSchema });

/** The wholesaler that remains of a merge: it keeps its own details, and takes those it lacks from the other. */
export function mergedWholesaler(from: Wholesaler, into: Wholesaler): Wholesaler {
  if (from.id === into.id) throw new Refusal('merge_into_itself');
  if (numbersDiffer(from, into)) throw new Refusal('merge_numbers_differ');
  const known = Object.entries(into).filter(([, value]) => value !== null && value !== '');
  return {
    ...from,
    ...Object.fromEntries(known),
    isPartner: from.isPartner || into.isPartner,
    active: from.active || into.active,
  };
}

/** A merge that is still moving records. */
export const runningMergeSchema = z.object({
  fromId: z.string(),
  fromName: z.string(),
  intoName: z.string(),
  shopsLeft: z.number(),
});
export type RunningMerge = z.infer<typeof runningMergeSchema>;
