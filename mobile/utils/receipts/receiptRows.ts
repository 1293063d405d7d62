import { fallsUnder } from '@flower/domain/coverage';
import { monthOf } from '@flower/domain/dates';
import { isCounted, type ListedReceipt, type Receipt, type ReceiptQuery } from '@flower/domain/receipts';
import type { CaptureDetails, QueuedCapture } from '@/utils/capture/record';

/** A line of a receipt list: a receipt on the server, or a capture that is still on the device. */
export type ReceiptItem =
  (Receipt & Partial<Pick<ListedReceipt, 'firstItem' | 'lineCount' | 'turn'>>) | UploadingReceipt;

type Described = Pick<
  Receipt,
  'id' | 'purchaseDate' | 'wholesalerId' | 'wholesalerName' | 'unlistedWholesaler' | 'note'
>;

export interface UploadingReceipt extends Described {
  status: 'uploading';
  capture: QueuedCapture;
}

/** The search and the three filters of the Receipts tab. */
export interface TabFilter extends Pick<ReceiptQuery, 'q' | 'month' | 'wholesalerId' | 'coverage'> {
  status?: ReceiptQuery['status'] | 'uploading';
}

/** A capture has one name for its wholesaler, listed or not. A receipt tells the two apart. */
export function uploadingReceipt(capture: QueuedCapture): UploadingReceipt {
  const { receiptId: id, purchaseDate, wholesalerId, wholesalerName, note } = capture;
  return {
    ...{ id, purchaseDate, wholesalerId, capture },
    wholesalerName: wholesalerId ? wholesalerName : null,
    unlistedWholesaler: wholesalerId ? null : wholesalerName,
    note: note || null,
    status: 'uploading',
  };
}

/** The listed wholesaler's name, or else her own name for it. */
export function sellerOf({ wholesalerName, unlistedWholesaler }: Described): string | null {
  return wholesalerName ?? unlistedWholesaler;
}

/** When and where she bought, as she edits it. */
export function visitOf(receipt: Described): CaptureDetails {
  return { purchaseDate: receipt.purchaseDate, wholesalerId: receipt.wholesalerId, wholesalerName: sellerOf(receipt) };
}

/** Null for a capture that has no photo to show. */
export function photoOf(item: ReceiptItem): string | null {
  return item.status === 'uploading' ? item.capture.localUri : item.photoUrl;
}

/** What a split paper comes to, once both its halves count. */
export function paperTotal(receipt: Receipt): number | undefined {
  const { otherHalf, totalAmount } = receipt;
  return otherHalf && isCounted(receipt) && isCounted(otherHalf) ? totalAmount + otherHalf.totalAmount : undefined;
}

export function isEntered(item: ReceiptItem): boolean {
  return item.status !== 'uploading' && isCounted(item);
}

export function isFiltering(filter: TabFilter): boolean {
  return Object.values(filter).some(Boolean);
}

export function matchesFilter(item: ReceiptItem, { month, wholesalerId, status, coverage }: TabFilter): boolean {
  if (month && monthOf(item.purchaseDate) !== month) return false;
  if (wholesalerId && item.wholesalerId !== wholesalerId) return false;
  const covered = item.status !== 'uploading' && item.coverage;
  if (coverage && !(covered && fallsUnder(covered, coverage))) return false;
  if (status === 'counted') return isEntered(item);
  return !status || item.status === status;
}

/** A filter that lets each receipt through once, and those that are `gone` not at all. */
export function onceEach(gone: string[]): (item: ReceiptItem) => boolean {
  const seen = new Set(gone);
  return ({ id }) => !seen.has(id) && Boolean(seen.add(id));
}
