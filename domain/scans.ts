import { z } from 'zod';
import { idSchema } from './api';
import { pastDateSchema, seoulDate } from './dates';
import { newReceiptSchema } from './receipts';
import { freeText, optionalText } from './text';

/** A batch's way, in order. */
export const SCAN_STEPS = ['applied', 'awaiting_mail', 'received', 'registering', 'done'] as const;
export const SCAN_STATUSES = [...SCAN_STEPS, 'cancelled'] as const;
export type ScanStatus = (typeof SCAN_STATUSES)[number];

export const RETURN_OPTIONS = ['return', 'discard'] as const;
const MAX_SCAN_COUNT = 100_000;

export const scanRequestSchema = z.object({
  id: z.string(),
  shopId: z.string(),
  shopName: z.string(),
  fromDate: z.string(),
  estCount: z.number(),
  returnOption: z.enum(RETURN_OPTIONS),
  returnAddress: z.string().nullable(),
  status: z.enum(SCAN_STATUSES),
  mailingInstructions: z.string().nullable(),
  /** From the care team to the owner. */
  note: z.string().nullable(),
  receivedCount: z.number().nullable(),
  /** Its receipts that are entered, that wait for entry, and that were rejected. A split paper counts once. */
  registeredCount: z.number(),
  processingCount: z.number(),
  rejectedCount: z.number(),
  createdAt: z.string(),
});
export type ScanRequest = z.infer<typeof scanRequestSchema>;

/** 1 January of last year, in Seoul. */
export function earliestScanDate(): string {
  return `${Number(seoulDate().slice(0, 4)) - 1}-01-01`;
}

const countSchema = z.int('bad_scan_count').min(0, 'bad_scan_count').max(MAX_SCAN_COUNT, 'bad_scan_count');

export const scanApplicationSchema = z.object({
  /** Made by the sender, so that a repeat returns the same request. */
  id: idSchema.optional(),
  fromDate: pastDateSchema.refine((date) => date >= earliestScanDate(), 'scan_start_too_early'),
  estCount: countSchema.min(1, 'bad_scan_count'),
  returnOption: z.enum(RETURN_OPTIONS),
  /** Left out, the receipts go back to the sender's address on the parcel. */
  returnAddress: optionalText(200),
});
export type ScanApplication = z.infer<typeof scanApplicationSchema>;

const paragraph = freeText(2000)
  .transform((text) => text || null)
  .nullish();

export const scanPatchSchema = z.object({
  status: z.enum(SCAN_STATUSES).optional(),
  mailingInstructions: paragraph,
  receivedCount: countSchema.nullish(),
  note: paragraph,
});
export type ScanPatch = z.infer<typeof scanPatchSchema>;

export const scannedPhotoSchema = newReceiptSchema
  .pick({
    id: true,
    photoUrl: true,
    pageUrls: true,
    note: true,
    unlistedWholesaler: true,
  })
  .extend({
    /** If the batch already has this very picture, that receipt is returned and none is added. */
    unlessRepeat: z.boolean().optional(),
  });
export type ScannedPhoto = z.infer<typeof scannedPhotoSchema>;

type Staged = Pick<ScanRequest, 'status'>;

export function canCancelScan({ status }: Staged): boolean {
  return status === 'applied' || status === 'awaiting_mail';
}

export function takesScannedPhotos({ status }: Staged): boolean {
  return status === 'received' || status === 'registering';
}

export function isScanOpen(request: Staged): boolean {
  return canCancelScan(request) || takesScannedPhotos(request);
}

/** How many of the papers that came have no scan. Her estimate stands in until the team has counted them. */
export function unscannedCount(request: ScanRequest): number {
  const { receivedCount, estCount, registeredCount, processingCount, rejectedCount } = request;
  return Math.max(0, (receivedCount ?? estCount) - registeredCount - processingCount - rejectedCount);
}

/** Her paper is with the team, or may be in the post. */
export function isPaperAway(request: Staged): boolean {
  return request.status === 'awaiting_mail' || takesScannedPhotos(request);
}

/** Why a batch cannot move to a status, if it cannot. It moves forward only, except that a finished one can reopen. */
export function scanMoveProblem(
  request: Pick<ScanRequest, 'status' | 'processingCount'>,
  to: ScanStatus,
): 'scan_cancelled' | 'scan_already_received' | 'scan_still_processing' | 'scan_moved_on' | undefined {
  const from = request.status;
  if (to === from || (from === 'done' && to === 'registering')) return undefined;
  if (from === 'cancelled') return 'scan_cancelled';
  if (to === 'cancelled') return canCancelScan(request) ? undefined : 'scan_already_received';
  if (to === 'done' && request.processingCount > 0) return 'scan_still_processing';
  return SCAN_STEPS.indexOf(to) < SCAN_STEPS.indexOf(from) ? 'scan_moved_on' : undefined;
}

/** Paper that she wants back and may not have. Nothing records that a finished batch was posted, so those count too. */
export function mayAwaitReturn(request: Pick<ScanRequest, 'status' | 'returnOption'>): boolean {
  return request.returnOption === 'return' && (isPaperAway(request) || request.status === 'done');
}

/** What is kept of a deleted account to post its paper back. */
export const paperReturnSchema = z.object({
  id: z.string(),
  shopName: z.string(),
  recipient: z.string(),
  /** Null for the sender's address on the parcel. */
  address: z.string().nullable(),
  /** How far the batch had come. */
  status: z.enum(SCAN_STATUSES),
});
export type PaperReturn = z.infer<typeof paperReturnSchema>;
