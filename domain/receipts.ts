import { z } from 'zod';
import { idSchema, shopPageQuerySchema } from './api';
import { COVERAGE_FILTERS } from './coverage';
import { dateSchema, monthSchema, pastDateSchema } from './dates';
import { photoUrlSchema } from './media';
import { amountsSchema, taxTypeSchema } from './money';
import { requiredText } from './text';

/** The statuses on the server. `uploading` exists only in the device's queue. */
export const RECEIPT_STATUSES = ['uploaded', 'entered', 'invoiced', 'rejected'] as const;
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];
/** The statuses that count in totals. */
export const COUNTED_STATUSES = ['entered', 'invoiced'] as const;

export const RECEIPT_SOURCES = ['camera', 'scan_proxy'] as const;
/** A card slip or cash receipt (현금영수증) is tax evidence already, so its purchase stays off invoices. */
export const EVIDENCE_KINDS = ['none', 'card', 'cash_receipt'] as const;

export const receiptSchema = z.object({
  id: z.string(),
  shopId: z.string(),
  wholesalerId: z.string().nullable(),
  wholesalerName: z.string().nullable(),
  photoUrl: z.string(),
  purchaseDate: z.string(),
  source: z.enum(RECEIPT_SOURCES),
  status: z.enum(RECEIPT_STATUSES),
  taxType: taxTypeSchema,
  ...amountsSchema.shape,
  vatIncluded: z.boolean(),
  evidence: z.enum(EVIDENCE_KINDS),
  invoiceId: z.string().nullable(),
  scanRequestId: z.string().nullable(),
  /** Shared by the two halves of a split receipt. */
  paperId: z.string().nullable(),
  rejectReason: z.string().nullable(),
  /** Rejected as a duplicate, which asks for no retake. */
  duplicate: z.boolean(),
  version: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptLineSchema = z.object({
  id: z.string(),
  receiptId: z.string(),
  itemName: z.string(),
  quantity: z.number().nullable(),
  unitPrice: z.number().nullable(),
  amount: z.number(),
  /** As on the paper, where its prices include VAT. */
  printedUnitPrice: z.number().nullable(),
  printedAmount: z.number().nullable(),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

export const receiptDetailSchema = receiptSchema.extend({ lines: z.array(receiptLineSchema) });
export type ReceiptDetail = z.infer<typeof receiptDetailSchema>;

export const newReceiptSchema = z.object({
  id: idSchema,
  photoUrl: photoUrlSchema,
  purchaseDate: pastDateSchema,
  wholesalerId: idSchema.nullish(),
});
export type NewReceipt = z.infer<typeof newReceiptSchema>;

export const receiptPatchSchema = newReceiptSchema.omit({ id: true }).partial();
export type ReceiptPatch = z.infer<typeof receiptPatchSchema>;

export const receiptQuerySchema = shopPageQuerySchema.extend({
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
  /** Receipts with a line of this item; for `pricedItem`, a line that the price report counts. */
  item: requiredText(100).optional(),
  pricedItem: requiredText(100).optional(),
});
export type ReceiptQuery = z.infer<typeof receiptQuerySchema>;

export function isCounted({ status }: Pick<Receipt, 'status'>): boolean {
  return COUNTED_STATUSES.some((counted) => counted === status);
}

/** In the operators' queue. The owner reads it as "Processing". */
export function isWaiting({ status }: Pick<Receipt, 'status'>): boolean {
  return status === 'uploaded';
}

export const ownerCanEdit = isWaiting;

export function ownerCanDelete({ status }: Pick<Receipt, 'status'>): boolean {
  return status !== 'invoiced';
}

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
