import { z } from 'zod';
import { errorSchema, idSchema, shopPageQuerySchema } from './api';
import { approvalNoSchema } from './approvalNo';
import { monthSchema } from './dates';
import { ASK_STATES, billSchema, MEDIUMS, PAYMENTS, WITNESSES, wordSchema } from './invoiceWord';
import { photoUrlSchema } from './media';
import { amountsSchema, taxTypeSchema } from './money';
import { businessDetailFields } from './shops';
import { optionalText, requiredText } from './text';

export const INVOICE_STATUSES = ['requested', 'issued', 'emailed', 'self_issue'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/**
 * Where an invoice stands, told apart further than by its status. Each invoice is at exactly one stage.
 * A `void` one has lost all its receipts after it went to the wholesaler, and stays until it is `cancelled`.
 */
export const INVOICE_STAGES = [
  'to_issue',
  'to_email',
  'sending',
  'undelivered',
  'emailed',
  'self_issue',
  'received',
  'void',
  'cancelled',
  'orphaned',
] as const;
export type InvoiceStage = (typeof INVOICE_STAGES)[number];

/**
 * What may need attention at any stage: a missed due date, late receipts (`late_scans` came by scan proxy), a total or
 * registration number that changed after it went out, a receipt under review, a reminder that no e-mail can carry.
 */
const INVOICE_ALERTS = ['overdue', 'late', 'late_scans', 'changed', 'under_review', 'to_remind'] as const;

export const INVOICE_FILTERS = [...INVOICE_STAGES, ...ASK_STATES, ...INVOICE_ALERTS] as const;
export type InvoiceFilter = (typeof INVOICE_FILTERS)[number];

export const MAX_INVOICE_PDF_BYTES = 10 * 1024 * 1024;
const MAX_ISSUED_WON = 100_000_000_000;
export const issuedAmountSchema = z
  .int('bad_amount')
  .min(-MAX_ISSUED_WON, 'bad_amount')
  .max(MAX_ISSUED_WON, 'bad_amount');
/** The most invoices that one call acts on. The desk sends a larger selection in several. */
export const MAX_SELECTION = 200;

/** The supplier or the buyer, as an invoice prints it. */
const partySchema = z.object({
  name: z.string(),
  bizRegNo: z.string().nullable(),
  representative: z.string().nullable(),
  ...businessDetailFields,
  email: z.string().nullable(),
});
export type Party = z.infer<typeof partySchema>;

/** A receipt as an invoice lists it. `itemName` is that of its largest line. */
const listedReceiptSchema = z.object({
  id: z.string(),
  purchaseDate: z.string(),
  itemName: z.string(),
  lineCount: z.number(),
  ...amountsSchema.shape,
});
export type ListedReceipt = z.infer<typeof listedReceiptSchema>;

/** What each revision of an invoice has of its own. */
const revisionFields = {
  revision: z.number(),
  /** Why the revision before this one was replaced. */
  revisionReason: z.string().nullable(),
  status: z.enum(INVOICE_STATUSES),
  ...amountsSchema.shape,
  receiptCount: z.number(),
  approvalNo: z.string().nullable(),
  pdfUrl: z.string(),
  /** Whether `pdfUrl` gives a file that was attached, not a generated one. */
  pdfAttached: z.boolean(),
  /** That file asks for a password. */
  pdfLocked: z.boolean(),
  /** What was last said to be issued, and by whom. Null on a closed one means an operator's or the owner's statement. */
  word: wordSchema.nullable(),
  payment: z.enum(PAYMENTS).nullable(),
  /** Null where nobody has said. */
  medium: z.enum(MEDIUMS).nullable(),
  stampedPhotoUrl: z.string().nullable(),
  /** When it was issued or marked received; null while it is open. */
  closedAt: z.string().nullable(),
  issuedAt: z.string().nullable(),
  emailedAt: z.string().nullable(),
};

export const invoiceSchema = z.object({
  id: z.string(),
  shopId: z.string().nullable(),
  shopName: z.string(),
  wholesalerId: z.string(),
  wholesalerName: z.string(),
  isPartner: z.boolean(),
  yearMonth: z.string(),
  taxType: taxTypeSchema,
  ...revisionFields,
  stage: z.enum(INVOICE_STAGES),
  askState: z.enum(ASK_STATES).nullable(),
  /** What the wholesaler's books hold once it has done all that it was asked. Null if nothing was asked or issued. */
  asked: billSchema.nullable(),
  /** A party's registration number has changed since today's total went out. */
  renumbered: z.boolean(),
  dueDate: z.string(),
  /** The totals on the forms and Hometax rows handed out while this revision was open, oldest first. */
  seenAmounts: z.array(z.number()),
  /** Receipts that belong on it but were entered after it closed. */
  lateCount: z.number(),
  /** Receipts entered since an open invoice was made. Creating the month again adds them. */
  waitingCount: z.number(),
  /** Scan-proxy receipts that belong on it and go on only when included, in a revision if it is closed. */
  scannedCount: z.number(),
  /** An open invoice's receipts that their owner says are wrong, or that the team has to check again. */
  underReviewCount: z.number(),
  /** Its shop's account was deleted. */
  orphaned: z.boolean(),
  createdAt: z.string(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

const contentFields = { supplier: partySchema, buyer: partySchema, receipts: z.array(listedReceiptSchema) };

const pastRevisionSchema = z.object({ ...revisionFields, ...contentFields });

export const INVOICE_ACTIONS = [
  'issued',
  'received',
  'made_self_issue',
  'made_requested',
  'revised',
  'approval_recorded',
  'pdf_attached',
  'pdf_replaced',
  'pdf_removed',
  'asked',
  'confirmed',
  'differed',
  'settled',
  'cancelled',
  'receipt_undone',
] as const;
export type InvoiceAction = (typeof INVOICE_ACTIONS)[number];

const invoiceEventSchema = z.object({
  revision: z.number(),
  action: z.enum(INVOICE_ACTIONS),
  /** The operator who did it, shown to operators only. */
  actorEmail: z.string().nullable(),
  /** On whose word or by whose hand. */
  by: z.enum(WITNESSES).nullable(),
  amount: z.number().nullable(),
  /** The issued invoice's file that this replaced or removed, for operators only. */
  pdfUrl: z.string().nullable(),
  note: z.string().nullable(),
  at: z.string(),
});

export const invoiceDetailSchema = invoiceSchema.extend({
  ...contentFields,
  /** The closed revisions that this one replaced, newest first. */
  history: z.array(pastRevisionSchema),
  /** Newest first. */
  events: z.array(invoiceEventSchema),
});
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

export const invoiceQuerySchema = shopPageQuerySchema.extend({
  yearMonth: monthSchema.optional(),
  /** With `to`, a range of months; both are inclusive. */
  from: monthSchema.optional(),
  to: monthSchema.optional(),
  wholesalerId: idSchema.optional(),
  status: z.enum(INVOICE_STATUSES).optional(),
  only: z.enum(INVOICE_FILTERS).optional(),
  open: z.stringbool().optional(),
  orphaned: z.stringbool().optional(),
});
export type InvoiceQuery = z.infer<typeof invoiceQuerySchema>;

export const invoiceScopeSchema = z.object({
  yearMonth: monthSchema,
  shopId: idSchema.optional(),
  wholesalerId: idSchema.optional(),
  /** The wholesaler may have invoiced a scanned receipt's month already, so those stay off unless asked for. */
  includeScanProxy: z.boolean().optional(),
  /** Only the owners' forms, or only the partners' invoices. */
  status: z.enum(['requested', 'self_issue']).optional(),
});
export type InvoiceScope = z.infer<typeof invoiceScopeSchema>;

export const closingSchema = z.object({
  approvalNo: approvalNoSchema,
  /** The total that the wholesaler really issued. Needed once the invoice has changed since it was handed out. */
  issuedAmount: issuedAmountSchema.optional(),
  /** The registration numbers that it was issued under. Needed for one that is `renumbered`. */
  issuedUnder: z.enum(['earlier', 'current']).optional(),
  /** The total on the caller's screen. If the invoice has another by now, it stays open. */
  shownAmount: z.int('bad_amount').optional(),
  /** Likewise, the revision. */
  shownRevision: z.int32().optional(),
  /** How many receipts under review the caller was told of. If it has more, it stays open. */
  shownUnderReview: z.int32().min(0).optional(),
});
export type Closing = z.infer<typeof closingSchema>;

/** Here `issuedAmount` may be any figure. If it is not the total, it goes on record and a correction opens. */
export const receivingSchema = closingSchema.extend({
  medium: z.enum(MEDIUMS).optional(),
  stampedPhotoUrl: photoUrlSchema.optional(),
});
export type Receiving = z.infer<typeof receivingSchema>;

/** The receipts stand, and the wholesaler is to bring its books from `issuedAmount` to their total. */
export const settlementSchema = closingSchema.pick({ shownAmount: true, shownRevision: true }).extend({
  /** What it has issued so far, 0 for nothing. By default, what was last said. */
  issuedAmount: issuedAmountSchema.optional(),
  note: optionalText(300),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const issueSelectionSchema = z.object({
  items: z
    .array(closingSchema.extend({ id: idSchema }))
    .min(1, 'required')
    .max(MAX_SELECTION),
});

/** What became of one invoice of a selection. */
export const invoiceOutcomeSchema = z.object({ id: z.string(), ok: z.boolean(), error: errorSchema.optional() });
export type InvoiceOutcome = z.infer<typeof invoiceOutcomeSchema>;

export const revisionInputSchema = z.object({
  reason: requiredText(300),
  includeScanProxy: z.boolean().optional(),
});
export type RevisionInput = z.infer<typeof revisionInputSchema>;

export function invoicePdfUrl(id: string, pastRevision?: number): string {
  return `/invoices/${id}/pdf${pastRevision ? `?revision=${pastRevision}` : ''}`;
}
