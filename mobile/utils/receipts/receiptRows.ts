import { monthOf } from '@flower/domain/dates';
import { isCounted, type Receipt, type ReceiptQuery } from '@flower/domain/receipts';
import type { QueuedCapture } from '@/utils/capture/record';

/** A line of a receipt list: a receipt on the server, or a capture that is still on the device. */
export type ReceiptItem = Receipt | UploadingReceipt;

export interface UploadingReceipt extends Pick<Receipt, 'id' | 'purchaseDate' | 'wholesalerId' | 'wholesalerName'> {
  status: 'uploading';
  capture: QueuedCapture;
}

/** The three filters of the Receipts tab. */
export interface TabFilter extends Pick<ReceiptQuery, 'month' | 'wholesalerId'> {
  status?: ReceiptQuery['status'] | 'uploading';
}

export function uploadingReceipt(capture: QueuedCapture): UploadingReceipt {
  const { receiptId: id, purchaseDate, wholesalerId, wholesalerName } = capture;
  return { id, purchaseDate, wholesalerId, wholesalerName, status: 'uploading', capture };
}

/** Null for a capture whose photo has gone from the device. */
export function photoOf(item: ReceiptItem): string | null {
  return item.status === 'uploading' ? item.capture.localUri : item.photoUrl;
}

export function matchesFilter(item: ReceiptItem, { month, wholesalerId, status }: TabFilter): boolean {
  if (month && monthOf(item.purchaseDate) !== month) return false;
  if (wholesalerId && item.wholesalerId !== wholesalerId) return false;
  if (status === 'counted') return item.status !== 'uploading' && isCounted(item);
  return !status || item.status === status;
}

/**
 * Puts queued captures, then receipts that have just arrived, above the fetched ones. Each receipt shows once, and one
 * that she has deleted on the device not at all.
 */
export function mergeReceipts(captures: QueuedCapture[], arrived: Receipt[], fetched: Receipt[]): ReceiptItem[] {
  const seen = new Set(captures.filter(({ withdrawn }) => withdrawn).map(({ receiptId }) => receiptId));
  return [...captures.map(uploadingReceipt), ...arrived, ...fetched].filter(({ id }) => !seen.has(id) && seen.add(id));
}
