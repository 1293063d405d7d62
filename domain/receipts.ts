import { z } from 'zod';
import { idSchema, shopPageQuerySchema } from './api';
import { COVERAGE_FILTERS } from './coverage';
import { dateSchema, monthSchema, pastDateSchema } from './dates';
import { itemFilterSchema } from './items';
import { photoUrlSchema } from './media';
import { amountsSchema, taxTypeSchema } from './money';
import { freeText, optionalText } from './text';

/** The statuses on the server. `uploading` exists only in the device's queue. */
export const RECEIPT_STATUSES = ['uploaded', 'entered', 'invoiced', 'rejected'] as const;
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];
/** The statuses that count in totals. */
export const COUNTED_STATUSES = ['entered', 'invoiced'] as const;

export const RECEIPT_SOURCES = ['camera', 'scan_proxy'] as const;
/** A card slip or cash receipt (현금영수증) is tax evidence already, so its purchase stays off invoices. */
export const EVIDENCE_KINDS = ['none', 'card', 'cash_receipt'] as const;

/** How many photos one paper may have, the first included. */
export const MAX_SHEETS = 10;
export const MAX_NOTE_LENGTH = 300;

/** Why a counted receipt is back before the operators: a merge made it a probable duplicate, or its sheets changed. */
export const RECHECK_REASONS = ['duplicate', 'sheets'] as const;

export const receiptSchema = z.object({
  id: z.string(),
  shopId: z.string(),
  wholesalerId: z.string().nullable(),
  wholesalerName: z.string().nullable(),
  /** What the owner calls a wholesaler that she did not find in the list. */
  unlistedWholesaler: z.string().nullable(),
  note: z.string().nullable(),
  photoUrl: z.string(),
  /** The sheets after the first. */
  pageUrls: z.array(z.string()),
  purchaseDate: z.string(),
  source: z.enum(RECEIPT_SOURCES),
  status: z.enum(RECEIPT_STATUSES),
  taxType: taxTypeSchema,
  ...amountsSchema.shape,
  vatIncluded: z.boolean(),
  evidence: z.enum(EVIDENCE_KINDS),
  /** What stands behind it for tax. Null unless it is counted. */
  coverage: z.enum(COVERAGE_FILTERS).nullable(),
  invoiceId: z.string().nullable(),
  scanRequestId: z.string().nullable(),
  /** Shared by the two halves of a split receipt. */
  paperId: z.string().nullable(),
  otherHalf: z
    .object({ id: z.string(), status: z.enum(RECEIPT_STATUSES), taxType: taxTypeSchema, totalAmount: z.number() })
    .nullable(),
  rejectReason: z.string().nullable(),
  /** Rejected as a duplicate, which asks for no retake. */
  duplicate: z.boolean(),
  /** A duplicate's original, which is always counted or waiting. */
  duplicateOf: z.string().nullable(),
  /** What the owner says is wrong with it, until an operator settles that. */
  complaint: z.string().nullable(),
  recheck: z.enum(RECHECK_REASONS).nullable(),
  version: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const listedReceiptSchema = receiptSchema.extend({
  firstItem: z.string().nullable(),
  lineCount: z.number(),
  /** The clockwise degrees that set its first sheet upright. */
  turn: z.number(),
});
export type ListedReceipt = z.infer<typeof listedReceiptSchema>;

/** `count` is of every row. The other figures are a report's: the counted receipts, and those that wait. */
const listTotalsSchema = z.object({
  count: z.number(),
  totalAmount: z.number(),
  receiptCount: z.number(),
  processingCount: z.number(),
});

export const receiptPageSchema = z.object({
  items: z.array(listedReceiptSchema),
  nextCursor: z.string().nullable(),
  /** Each day on this page, summed over the whole list. */
  days: z.array(listTotalsSchema.extend({ purchaseDate: z.string() })).optional(),
  /** Of the whole list; on the first page only. */
  totals: listTotalsSchema.optional(),
});
export type ReceiptPage = z.infer<typeof receiptPageSchema>;

export const receiptLineSchema = z.object({
  id: z.string(),
  receiptId: z.string(),
  itemName: z.string(),
  quantity: z.number().nullable(),
  unit: z.string().nullable(),
  unitPrice: z.number().nullable(),
  amount: z.number(),
  /** As on the paper, where its prices include VAT. */
  printedUnitPrice: z.number().nullable(),
  printedAmount: z.number().nullable(),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

export const receiptDetailSchema = receiptSchema.extend({
  lines: z.array(receiptLineSchema),
  /** Degrees clockwise by URL, for the sheets that an operator turned. */
  turns: z.record(z.string(), z.number()),
  /** How many papers were rejected as duplicates of this one. */
  copyCount: z.number(),
  /** How many chat messages are about it. */
  messageCount: z.number(),
});
export type ReceiptDetail = z.infer<typeof receiptDetailSchema>;

export const newReceiptSchema = z.object({
  id: idSchema,
  photoUrl: photoUrlSchema,
  purchaseDate: pastDateSchema,
  wholesalerId: idSchema.nullish(),
  pageUrls: z
    .array(photoUrlSchema)
    .max(MAX_SHEETS - 1, 'too_many_sheets')
    .optional(),
  note: optionalText(MAX_NOTE_LENGTH),
  unlistedWholesaler: optionalText(100),
});
export type NewReceipt = z.infer<typeof newReceiptSchema>;

export const receiptPatchSchema = newReceiptSchema.omit({ id: true }).partial();
export type ReceiptPatch = z.infer<typeof receiptPatchSchema>;

export const deletionSchema = z.object({
  /** With `copy`, a duplicate of this receipt takes its place. With `purchase`, the original and every duplicate go. */
  scope: z.enum(['copy', 'purchase']).default('copy'),
});
export type DeletionScope = z.infer<typeof deletionSchema>['scope'];

export const receiptQuerySchema = shopPageQuerySchema.extend({
  /** Finds an item, a wholesaler, a note or an amount. */
  q: freeText(100).optional(),
  /** Adds `days` and `totals` to the reply. */
  totals: z.stringbool().optional(),
  month: monthSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  wholesalerId: idSchema.optional(),
  /** `counted` is `entered` or `invoiced`: the receipts behind a report's figure. */
  status: z.enum([...RECEIPT_STATUSES, 'counted']).optional(),
  taxType: taxTypeSchema.optional(),
  invoiceId: idSchema.optional(),
  scanRequestId: idSchema.optional(),
  source: z.enum(RECEIPT_SOURCES).optional(),
  duplicate: z.stringbool().optional(),
  /** Counted receipts with this evidence behind them. */
  coverage: z.enum(COVERAGE_FILTERS).optional(),
  ...itemFilterSchema.shape,
});
export type ReceiptQuery = z.infer<typeof receiptQuerySchema>;

export function isCounted({ status }: Pick<Receipt, 'status'>): boolean {
  return COUNTED_STATUSES.some((counted) => counted === status);
}

/** In the operators' queue. The owner reads it as "Processing". */
export function isWaiting({ status }: Pick<Receipt, 'status'>): boolean {
  return status === 'uploaded';
}

/** Counted, or on its way to that. */
export function isLive(receipt: Pick<Receipt, 'status'>): boolean {
  return isCounted(receipt) || isWaiting(receipt);
}

/** In the operators' queue for a second look. It keeps counting meanwhile. */
export function isUnderReview({ complaint, recheck }: Pick<Receipt, 'complaint' | 'recheck'>): boolean {
  return Boolean(complaint ?? recheck);
}

/** Every photo of a receipt, in order. */
export function sheetsOf({ photoUrl, pageUrls = [] }: { photoUrl: string; pageUrls?: string[] }): string[] {
  return [...new Set([photoUrl, ...pageUrls])];
}

type Paper = Pick<Receipt, 'status'> & Partial<Pick<Receipt, 'otherHalf'>>;

/** The halves of a split go together, so neither may be on an invoice. */
export function ownerCanDelete({ status, otherHalf }: Paper): boolean {
  return status !== 'invoiced' && otherHalf?.status !== 'invoiced';
}

/** The date and wholesaler. Her note she can always change. */
export function ownerCanEdit(receipt: Paper): boolean {
  return isWaiting(receipt) && ownerCanDelete(receipt);
}

export const ownerCanComplain = isCounted;

export function ownerCanRetake({ status }: Pick<Receipt, 'status'>): boolean {
  return status === 'rejected';
}

type Judged = Pick<Receipt, 'status' | 'duplicate' | 'source'>;

export function isUnreadable({ status, duplicate }: Judged): boolean {
  return status === 'rejected' && !duplicate;
}

/** Paper that was mailed in is with the team, so a new photo is theirs to take. */
export function needsRescan(receipt: Judged): boolean {
  return isUnreadable(receipt) && receipt.source === 'scan_proxy';
}

/** Whether to ask her for a new photo. */
export function needsRetake(receipt: Judged): boolean {
  return isUnreadable(receipt) && !needsRescan(receipt);
}
