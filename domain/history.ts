import { z } from 'zod';
import { receiptLineSchema, receiptSchema } from './receipts';

export const RECEIPT_ACTIONS = [
  'edited',
  'retaken',
  'entered',
  'corrected',
  'rejected',
  'split',
  'merged',
  'joined',
  'parted',
  'requeued',
  'complained',
  'checked',
] as const;
export type ReceiptAction = (typeof RECEIPT_ACTIONS)[number];

/** What a receipt's history follows. */
export const recordedSchema = receiptSchema
  .pick({
    wholesalerName: true,
    purchaseDate: true,
    taxType: true,
    vatIncluded: true,
    supplyAmount: true,
    vatAmount: true,
    totalAmount: true,
    evidence: true,
    rejectReason: true,
  })
  .extend({
    lines: z.array(
      receiptLineSchema.pick({ itemName: true, quantity: true, unit: true, unitPrice: true, amount: true }),
    ),
  });
export type Recorded = z.infer<typeof recordedSchema>;

export const receiptChangeSchema = z.object({
  id: z.number(),
  actorEmail: z.string(),
  action: z.enum(RECEIPT_ACTIONS),
  /** Each changed field as `[before, after]`. */
  changes: z.record(z.string(), z.array(z.unknown())),
  at: z.string(),
});
export type ReceiptChangeRecord = z.infer<typeof receiptChangeSchema>;
