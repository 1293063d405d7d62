import { z } from 'zod';
import { idSchema } from './api';
import { COVERAGE_FILTERS, COVERAGES } from './coverage';
import { dateSchema, monthOf, monthPeriod, monthSchema, thisMonth, type Period } from './dates';
import { amountsSchema, taxTypeSchema } from './money';
import { Refusal } from './problems';

const spendSchema = z.object({ totalAmount: z.number(), receiptCount: z.number() });
export type Spend = z.infer<typeof spendSchema>;
const periodTotalSchema = z.object({ from: z.string(), to: z.string(), totalAmount: z.number() });

export const periodSchema = z.object({ from: dateSchema, to: dateSchema });
export const periodQuerySchema = periodSchema.partial();

/** Without `to` a period ends with this month, and without `from` it starts with its last month. */
export function requestedPeriod(query: Partial<Period>): Period {
  const to = query.to ?? monthPeriod(thisMonth()).to;
  const from = query.from ?? `${monthOf(to)}-01`;
  if (from > to) throw new Refusal('period_reversed', { field: 'to' });
  return { from, to };
}

export const homeReportSchema = spendSchema.extend({
  yearMonth: z.string(),
  lastMonth: periodTotalSchema,
  /** Last month up to today's day of the month. */
  sameDays: periodTotalSchema,
  /** These three count every month. */
  processingCount: z.number(),
  retakeCount: z.number(),
  formCount: z.number(),
  /** The earliest due date among the forms that she has yet to get back from a wholesaler. */
  formsDueDate: z.string().nullable(),
  formsOverdueCount: z.number(),
  /** The earliest that has not passed. */
  formsNextDueDate: z.string().nullable(),
});
export type HomeReport = z.infer<typeof homeReportSchema>;

export const monthlyQuerySchema = z.object({
  to: monthSchema.optional(),
  months: z.coerce.number().int().min(1).max(24).default(12),
  wholesalerId: idSchema.optional(),
});
export type MonthlyQuery = z.infer<typeof monthlyQuerySchema>;

const monthTotalSchema = z.object({ yearMonth: z.string(), ...spendSchema.shape, processingCount: z.number() });
export type MonthTotal = z.infer<typeof monthTotalSchema>;
export const monthlyReportSchema = z.object({ months: z.array(monthTotalSchema) });
export type MonthlyReport = z.infer<typeof monthlyReportSchema>;

const wholesalerSpendSchema = z.object({
  wholesalerId: z.string(),
  name: z.string(),
  marketName: z.string(),
  ...spendSchema.shape,
  share: z.number(),
  averageAmount: z.number(),
  previousAmount: z.number(),
});
export type WholesalerSpend = z.infer<typeof wholesalerSpendSchema>;

export const wholesalerReportSchema = spendSchema.extend({
  processingCount: z.number(),
  /** The period that each `previousAmount` is of. */
  previous: periodTotalSchema,
  wholesalers: z.array(wholesalerSpendSchema),
});
export type WholesalerReport = z.infer<typeof wholesalerReportSchema>;

export const taxReportSchema = spendSchema.extend({
  taxTypes: z.record(taxTypeSchema, amountsSchema.extend(spendSchema.shape)),
  coverage: z.record(z.enum(COVERAGE_FILTERS), spendSchema),
  /** Of the receipts above zero, so that a return cannot hide a purchase with no evidence. */
  beforeReturns: z.record(z.enum(COVERAGES), z.number()),
  processingCount: z.number(),
  unreadableCount: z.number(),
  /** Of every month that the period touches. */
  openInvoiceCount: z.number(),
});
export type TaxReport = z.infer<typeof taxReportSchema>;
