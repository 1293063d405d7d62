import { z } from 'zod';
import { idSchema } from './api';
import { monthSchema } from './dates';
import { INVOICE_FILTERS } from './invoices';

export const DESK_GROUPINGS = ['wholesaler', 'shop'] as const;
export type DeskGrouping = (typeof DESK_GROUPINGS)[number];

export const deskQuerySchema = z.object({
  yearMonth: monthSchema,
  by: z.enum(DESK_GROUPINGS).default('wholesaler'),
  shopId: idSchema.optional(),
  wholesalerId: idSchema.optional(),
});
export type DeskQuery = z.infer<typeof deskQuerySchema>;

/**
 * A month's receipts that are on no invoice: `unprocessed` are not entered yet, `ready` go on one when the month is
 * created, and `scanned` came by scan proxy and go on one only when included.
 */
const RECEIPT_BACKLOGS = ['unprocessed', 'ready', 'scanned'] as const;

/** Those count receipts; the rest count invoices. */
export const DESK_COUNTS = [...RECEIPT_BACKLOGS, ...INVOICE_FILTERS] as const;
export type DeskCount = (typeof DESK_COUNTS)[number];

const tallySchema = z.object({
  invoiceCount: z.number(),
  totalAmount: z.number(),
  counts: z.record(z.enum(DESK_COUNTS), z.number()),
});
export type DeskTally = z.infer<typeof tallySchema>;

const deskGroupSchema = tallySchema.extend({
  /** Null gathers the receipts that name no wholesaler, or the invoices of deleted shops. */
  id: z.string().nullable(),
  name: z.string().nullable(),
  /** A wholesaler's market, or a shop's representative. */
  detail: z.string().nullable(),
  isPartner: z.boolean(),
});
export type DeskGroup = z.infer<typeof deskGroupSchema>;

export const deskSchema = tallySchema.extend({
  dueDate: z.string(),
  groups: z.array(deskGroupSchema),
});
export type Desk = z.infer<typeof deskSchema>;
