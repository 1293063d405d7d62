// Our invoices set beside Hometax's list of those that were issued.
import { z } from 'zod';
import { amountsSchema, taxTypeSchema } from './money';

/** Of one upload, all its files together. */
export const LIST_LIMITS = { maxBytes: 12 * 1024 * 1024, maxFiles: 24, maxRows: 10_000 };

export const listQuerySchema = z.object({ apply: z.stringbool().optional() });

const comparedSchema = z.object({
  /** Left out, like `ours`, of what is only on Hometax. */
  invoiceId: z.string().optional(),
  selfIssue: z.boolean().optional(),
  supplierName: z.string(),
  supplierNo: z.string().nullable(),
  buyerName: z.string(),
  yearMonth: z.string(),
  taxType: taxTypeSchema,
  ours: amountsSchema.optional(),
  /** The month's rows, net of corrections and cancellations. Left out of what is only here. */
  listed: amountsSchema.optional(),
  /** Of the newest row that was not cancelled. */
  approvalNo: z.string().optional(),
  /** Why applying left this invoice as it was. */
  refusal: z.string().optional(),
});
export type Compared = z.infer<typeof comparedSchema>;

export const COMPARISON_GROUPS = ['matched', 'differing', 'onlyHere', 'onlyThere'] as const;

export const comparisonSchema = z.object({
  matched: z.array(comparedSchema),
  differing: z.array(comparedSchema),
  onlyHere: z.array(comparedSchema),
  onlyThere: z.array(comparedSchema),
});
export type Comparison = z.infer<typeof comparisonSchema>;

export const listResultSchema = comparisonSchema.extend({ applied: z.boolean() });
export type ListResult = z.infer<typeof listResultSchema>;
