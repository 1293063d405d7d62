import { z } from 'zod';
import { idSchema } from './api';
import { monthSchema, seoulDate, shiftDate } from './dates';
import { hometaxPlanSchema } from './documents';
import { invoiceDueDate, isPastDue } from './dueDate';
import { ASK_KINDS, billSchema, wordSchema } from './invoiceWord';
import { taxTypeSchema } from './money';

export const LINK_DAYS = 45;
/** A silent wholesaler is reminded this many days before the due date. */
const REMINDER_DAYS = [3, 1];

/** The latest day of reminding that has come, or undefined before the first and after the due date. */
export function reminderDay(yearMonth: string, today = seoulDate()): string | undefined {
  const dueDate = invoiceDueDate(yearMonth);
  if (isPastDue(dueDate, today)) return undefined;
  return REMINDER_DAYS.map((days) => shiftDate(dueDate, -days)).findLast((day) => day <= today);
}

/**
 * How a request travels. A `draft` is still being put together. `by_hand` waits for an operator to pass its message on,
 * and `handed` is her statement that she has. `sent` was accepted by a mail server; `undelivered` was not, or came back.
 */
export const REQUEST_DELIVERIES = ['draft', 'by_hand', 'handed', 'sending', 'sent', 'undelivered'] as const;

export const requestScopeSchema = z.object({ yearMonth: monthSchema, wholesalerId: idSchema.optional() });
export type RequestScope = z.infer<typeof requestScopeSchema>;

export const invoiceRequestSchema = z.object({
  id: z.string(),
  wholesalerId: z.string(),
  wholesalerName: z.string(),
  yearMonth: z.string(),
  /** The wholesaler's page, which opens with no sign-in. */
  url: z.string(),
  /** Ready to paste into a text message, with the link. While `needsReminder`, it is the reminder. */
  message: z.string(),
  invoiceIds: z.array(z.string()),
  /** Those of its open invoices that the wholesaler has not answered for. */
  unansweredCount: z.number(),
  delivery: z.enum(REQUEST_DELIVERIES),
  /** The address of the latest attempt, and why that failed if it did. */
  recipient: z.string().nullable(),
  failure: z.string().nullable(),
  createdAt: z.string(),
  /** Null until the request is known to have gone to the wholesaler. */
  askedAt: z.string().nullable(),
  openedAt: z.string().nullable(),
  remindedAt: z.string().nullable(),
  /** A reminder is due, and no e-mail can carry it. */
  needsReminder: z.boolean(),
  /** Revoking a link brings this forward to now. */
  expiresAt: z.string(),
  isLinkLive: z.boolean(),
});
export type InvoiceRequest = z.infer<typeof invoiceRequestSchema>;

export const requestDetailSchema = invoiceRequestSchema.extend({
  files: hometaxPlanSchema.shape.files,
  statementUrl: z.string(),
  rows: z.array(
    z.object({
      invoiceId: z.string(),
      shopName: z.string(),
      taxType: taxTypeSchema,
      kind: z.enum(ASK_KINDS),
      before: billSchema.nullable(),
      totalAmount: z.number(),
      answer: wordSchema.nullable(),
    }),
  ),
});
export type RequestDetail = z.infer<typeof requestDetailSchema>;

/** What sending would do, and what to look at first. */
export const requestPreviewSchema = hometaxPlanSchema.omit({ files: true, revisedCount: true }).extend({
  wholesalerCount: z.number(),
  /** Those of them that no e-mail can go to. */
  byHandCount: z.number(),
  counts: z.record(z.enum(ASK_KINDS), z.number()),
  /** More receipts may come, and the invoices are dated a day that has not. */
  isMonthRunning: z.boolean(),
});
export type RequestPreview = z.infer<typeof requestPreviewSchema>;

/** `closed` has nothing open, and never answered: its invoices were issued on an operator's word. */
export const PARTNER_STATES = ['not_asked', 'asked', 'opened', 'answered', 'differing', 'closed'] as const;
export type PartnerState = (typeof PARTNER_STATES)[number];

export const confirmedScopeSchema = requestScopeSchema.partial().extend({ email: z.boolean().default(true) });
export type ConfirmedScope = z.infer<typeof confirmedScopeSchema>;

export const confirmedOutcomeSchema = z.object({
  issuedCount: z.number(),
  queuedCount: z.number(),
  /** Of the queued e-mails, those whose PDF asks for a password. */
  lockedCount: z.number(),
  /** Confirmed, but left open because a receipt is under review. */
  underReviewCount: z.number(),
});
export type ConfirmedOutcome = z.infer<typeof confirmedOutcomeSchema>;
