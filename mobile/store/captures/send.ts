import { ownerCanEdit, type Receipt } from '@flower/domain/receipts';
import { api, uploadPhoto } from '@/utils/api/client';
import { releasePhoto } from '@/utils/device/captureShelf';
import { ApiError, DeviceError, hasCode } from '@/utils/api/errors';
import { sizePhoto } from '@/utils/capture/photos';
import { changeCapture, newId, useCaptureQueueStore } from './queue';
import type { Capture, QueuedCapture } from '@/utils/capture/record';

/** Refusals that pass by themselves. Any other in the 400s would only be repeated. */
const PASSING_STATUSES = [401, 403, 408, 429];
/** The refusal of a photo that the device itself can no longer read. */
const PHOTO_LOST = 'photo_lost';

/** Refusals that need no decision from her, with the change that gets past each. */
const REMEDIES: Record<string, () => Partial<Capture> | null> = {
  receipt_deleted: () => null,
  photo_missing: () => ({ photoUrl: null }),
  receipt_id_taken: () => ({ receiptId: newId() }),
  // An operator entered it just before her edit arrived. The next round finds it so, and ends.
  receipt_not_editable: () => ({}),
  // The operator reads the wholesaler from the paper in any case.
  unknown_wholesaler: () => ({ wholesalerId: null, wholesalerName: null }),
};

export interface Sending {
  /** The sign-in of the account that took the photo. */
  token: string;
  /** An upload that has not moved for this long is given up, to be tried again. */
  patienceMs: number;
  onProgress: (fraction: number) => void;
}

async function uploadShelved({ localUri, sized }: QueuedCapture, sending: Sending): Promise<string> {
  const { token, patienceMs, onProgress } = sending;
  if (!localUri) throw new DeviceError();
  const uri = sized ? localUri : (await sizePhoto(localUri, 'receipt')).uri;
  const stop = new AbortController();
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  function moved(fraction: number): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => stop.abort(), patienceMs);
    onProgress(fraction);
  }
  moved(0);
  try {
    const file = { uri, name: 'receipt.jpg', mimeType: 'image/jpeg' };
    return await uploadPhoto(file, { token, timeout: 0, signal: stop.signal, onProgress: moved });
  } finally {
    clearTimeout(watchdog);
    if (!sized) releasePhoto(uri);
  }
}

async function register(capture: Capture, photoUrl: string, { token }: Sending): Promise<Receipt> {
  const { receiptId: id, purchaseDate, wholesalerId } = capture;
  return capture.retake
    ? api.patch(`/receipts/${id}`, { photoUrl }, { token })
    : api.post('/receipts', { id, photoUrl, purchaseDate, wholesalerId }, { token });
}

/** A repeat or a retake is answered with the receipt as the server had it, without what she has changed since. */
async function catchUp(receipt: Receipt, capture: Capture, { token }: Sending): Promise<Receipt> {
  const { purchaseDate, wholesalerId, edits, retake } = capture;
  const same = receipt.purchaseDate === purchaseDate && receipt.wholesalerId === wholesalerId;
  if ((edits === 0 && !retake) || same || !ownerCanEdit(receipt)) return receipt;
  return api.patch(`/receipts/${receipt.id}`, { purchaseDate, wholesalerId }, { token });
}

async function advance(capture: QueuedCapture, sending: Sending): Promise<void> {
  if (capture.withdrawn) {
    await api.delete(`/receipts/${capture.receiptId}`, { token: sending.token }).catch((error: unknown) => {
      if (!hasCode(error, 'not_found') && !hasCode(error, 'receipt_invoiced')) throw error;
    });
    await changeCapture(capture, () => null);
  } else if (!capture.photoUrl) {
    const url = await uploadShelved(capture, sending);
    // Another tab may have uploaded it too. Both go on with the first copy.
    await changeCapture(capture, ({ photoUrl }) => ({ photoUrl: photoUrl ?? url }));
  } else {
    sending.onProgress(1);
    const receipt = await catchUp(await register(capture, capture.photoUrl, sending), capture, sending);
    useCaptureQueueStore.setState(({ arrived, captures }) => ({
      // The queue is empty if she has signed out meanwhile.
      arrived: captures.some(({ id }) => id === capture.id) ? [{ receipt, at: Date.now() }, ...arrived] : arrived,
    }));
    // If she edited or deleted it during the call, it stays for another round.
    await changeCapture(capture, (now) => (now.edits === capture.edits && !now.withdrawn ? null : {}));
  }
}

function lastingRefusal(error: unknown): string | undefined {
  if (error instanceof DeviceError) return PHOTO_LOST;
  if (!(error instanceof ApiError) || PASSING_STATUSES.includes(error.status)) return undefined;
  // The app makes only well-formed dates, so one that fails the server's check came from a clock that runs ahead.
  if (error.fields.purchaseDate) return 'future_date';
  return error.status >= 400 && error.status < 500 ? error.code : undefined;
}

/**
 * Takes a capture one step on: its photo up, or its receipt registered, or its deletion made known. Each step can be
 * repeated harmlessly. Rejects when the step should be tried again later.
 */
export async function sendCapture(capture: QueuedCapture, sending: Sending): Promise<void> {
  try {
    await advance(capture, sending);
  } catch (error) {
    const refusal = lastingRefusal(error);
    if (!refusal) throw error;
    const remedy = REMEDIES[refusal];
    await changeCapture(capture, (now) => {
      const overtaken = now.edits !== capture.edits || now.withdrawn !== capture.withdrawn;
      return overtaken ? {} : remedy ? remedy() : { refusal };
    });
    // It counts as a failure, so that a remedy that does not help is repeated ever more slowly.
    if (remedy) throw error;
  }
}
