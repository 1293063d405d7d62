import { z } from 'zod';
import { idSchema } from './api';
import { monthSchema } from './dates';
import { INVOICE_FILTERS } from './invoices';
import { PARTNER_STATES } from './requests';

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
 * created, and `scanned` came by scan proxy and go on one only when included. Neither counts those whose invoice is
 * closed.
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
  /** Null for a shop, and for a wholesaler that the team has nothing to ask of. */
  partnerState: z.enum(PARTNER_STATES).nullable(),
});
export type DeskGroup = z.infer<typeof deskGroupSchema>;

export const deskSchema = tallySchema.extend({
  dueDate: z.string(),
  /** The confirmed invoices that have no receipt under review. */
  issuableCount: z.number(),
  groups: z.array(deskGroupSchema),
});
export type Desk = z.infer<typeof deskSchema>;

/** The counts that call for an operator in any month. `to_ask` and `ready` do so once the month has ended. */
export const ATTENTION_COUNTS = [
  'differing',
  'undelivered',
  'unsent',
  'to_remind',
  'void',
  'held',
  'late',
  'changed',
  'overdue',
  'confirmed',
  'to_email',
  'to_ask',
  'ready',
] as const satisfies DeskCount[];

export const attentionSchema = z.object({
  /** Oldest first, and only those with something to do. */
  months: z.array(
    z.object({ yearMonth: z.string(), dueDate: z.string(), counts: z.record(z.enum(ATTENTION_COUNTS), z.number()) }),
  ),
});
export type Attention = z.infer<typeof attentionSchema>;

/** A deleted shop's invoice whose wholesaler was left with another amount than its receipts last came to. */
export const unsentCorrectionSchema = z.object({
  invoiceId: z.string(),
  shopName: z.string(),
  wholesalerName: z.string(),
  yearMonth: z.string(),
  askedAmount: z.number(),
  receiptsAmount: z.number(),
});
export type UnsentCorrection = z.infer<typeof unsentCorrectionSchema>;
