import { z } from 'zod';
import { idSchema } from './api';
import { receiptDetailSchema, receiptSchema, RECEIPT_SOURCES } from './receipts';
import { SCAN_STATUSES } from './scans';

export const QUEUE_KINDS = ['shops', 'batches', 'receipts'] as const;
export type QueueKind = (typeof QUEUE_KINDS)[number];

const backlogSchema = z.object({ count: z.number(), oldest: z.string().nullable() });
export const queueSummarySchema = z.object({ shops: backlogSchema, batches: backlogSchema, receipts: backlogSchema });
export type QueueSummary = z.infer<typeof queueSummarySchema>;

const waitingSchema = z.object({ id: z.string(), shopName: z.string(), since: z.string() });

export const queuedShopSchema = waitingSchema.extend({ representative: z.string(), bizRegNo: z.string() });
export type QueuedShop = z.infer<typeof queuedShopSchema>;

export const queuedBatchSchema = waitingSchema.extend({
  status: z.enum(SCAN_STATUSES),
  estCount: z.number(),
});
export type QueuedBatch = z.infer<typeof queuedBatchSchema>;

export const queuedReceiptSchema = waitingSchema.extend({
  photoUrl: z.string(),
  /** The clockwise degrees that set that photo upright. */
  turn: z.number(),
  wholesalerName: z.string().nullable(),
  purchaseDate: z.string(),
  source: z.enum(RECEIPT_SOURCES),
  ...receiptSchema.pick({ unlistedWholesaler: true, complaint: true, recheck: true }).shape,
  /** The e-mail address of another operator who is working on it. */
  heldBy: z.string().nullable(),
});
export type QueuedReceipt = z.infer<typeof queuedReceiptSchema>;

/** How long a claim lasts unless it is renewed. */
export const LEASE_MS = 5 * 60_000;
export const MAX_PASSED_OVER = 500;

export const tabQuerySchema = z.object({
  /** Made by each window of the app, so that two windows of one sign-in hold their claims apart. */
  tab: idSchema.optional(),
});

export const nextTaskSchema = z.object({
  /** Receipts not to hand out: those that she has open, is saving or has skipped. */
  except: z.array(idSchema).max(MAX_PASSED_OVER).default([]),
});

/** A receipt as an operator opens it. */
export const entryTaskSchema = z.object({
  receipt: receiptDetailSchema,
  shopName: z.string(),
  heldBy: queuedReceiptSchema.shape.heldBy,
});
export type EntryTask = z.infer<typeof entryTaskSchema>;

export const nextTaskReplySchema = z.object({
  task: entryTaskSchema.nullable(),
  /** With no task: when the first of her colleagues' claims lapses, which no event announces. */
  retryAfterMs: z.number().optional(),
});
export type NextTaskReply = z.infer<typeof nextTaskReplySchema>;
