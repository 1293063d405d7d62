import { Refusal } from '@flower/domain/problems';
import { MAX_SHEETS, ownerCanEdit, type Receipt } from '@flower/domain/receipts';
import { showToast } from '@/store/toast';
import { api, upload } from '@/utils/api/client';
import { releasePhoto } from '@/utils/device/captureShelf';
import { ApiError, DeviceError, hasCode } from '@/utils/api/errors';
import { sizePhoto } from '@/utils/capture/photos';
import { changeCapture, newId, useCaptureQueueStore } from './queue';
import { isLeftOut, isUploaded, type Capture, type QueuedCapture } from '@/utils/capture/record';
import { i18n } from '@/utils/format/i18n';

/** Refusals that pass by themselves. Any other in the 400s would only be repeated. */
const PASSING_STATUSES = [401, 403, 408, 429];
/** The refusal of a photo that the device itself can no longer read. */
const PHOTO_LOST = 'photo_lost';
/** The server answers a file only when it has drawn its pages. */
const DRAWING_MS = 120_000;

/** Refusals that need no decision from her, with the change that gets past each. */
const REMEDIES: Record<string, (capture: Capture) => Partial<Capture> | null> = {
  receipt_deleted: () => null,
  // The purchase is on record, so registering the retake as well would count it twice.
  receipt_not_rejected: () => {
    showToast(i18n.t('retakeNotNeeded', { ns: 'capture' }));
    return null;
  },
  photo_missing: ({ sheets }) => ({
    sheets: sheets.map((sheet) => (isLeftOut(sheet) ? sheet : { ...sheet, urls: null })),
  }),
  receipt_id_taken: () => ({ receiptId: newId() }),
  // An operator entered it just before her edit arrived. The next round finds it so, and ends.
  receipt_not_editable: () => ({}),
  // Its name still reaches the operator, as that of an unlisted one.
  unknown_wholesaler: () => ({ wholesalerId: null }),
};

export interface Sending {
  /** The sign-in of the account that took the photo. */
  token: string;
  /** An upload that has not moved for this long is given up, to be tried again. */
  patienceMs: number;
  onProgress: (fraction: number) => void;
}

async function uploadSheet({ sheets, sheetUris }: QueuedCapture, index: number, sending: Sending): Promise<string[]> {
  const { token, patienceMs, onProgress } = sending;
  const { sized, fileName } = sheets[index]!;
  const localUri = sheetUris[index];
  if (!localUri) throw new DeviceError();
  const uri = sized ? localUri : (await sizePhoto(localUri, 'receipt')).uri;
  const stop = new AbortController();
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  function moved(fraction: number): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => stop.abort(), patienceMs + (fileName && fraction === 1 ? DRAWING_MS : 0));
    onProgress((index + fraction) / sheets.length);
  }
  moved(0);
  try {
    const file = { uri, name: 'receipt', mimeType: fileName ? 'application/octet-stream' : 'image/jpeg' };
    const { url, pageUrls } = await upload('/media', file, {
      token,
      timeout: 0,
      signal: stop.signal,
      onProgress: moved,
    });
    return [url, ...pageUrls];
  } finally {
    clearTimeout(watchdog);
    if (!sized) releasePhoto(uri);
  }
}

function detailsOf({ purchaseDate, wholesalerId, wholesalerName, note }: Capture) {
  const unlistedWholesaler = wholesalerId ? null : wholesalerName;
  return { purchaseDate, wholesalerId, unlistedWholesaler, note: note.trim() || null };
}

async function register(capture: Capture, { token }: Sending): Promise<Receipt> {
  const id = capture.receiptId;
  const urls = capture.sheets.flatMap((sheet) => sheet.urls ?? []);
  // Only now is it known how many pages her files have.
  if (urls.length > MAX_SHEETS) throw new Refusal('too_many_sheets');
  const photos = { photoUrl: urls[0]!, pageUrls: urls.slice(1) };
  return capture.retake
    ? api.patch(`/receipts/${id}`, photos, { token })
    : api.post('/receipts', { id, ...photos, ...detailsOf(capture) }, { token });
}

/** A repeat or a retake is answered with the receipt as the server had it, without what she has changed since. */
async function catchUp(receipt: Receipt, capture: Capture, { token }: Sending): Promise<Receipt> {
  const all = detailsOf(capture);
  // Her note can still be changed once an operator has dealt with the receipt.
  const details = ownerCanEdit(receipt) ? all : { note: all.note };
  const same = Object.entries(details).every(([field, value]) => receipt[field as keyof Receipt] === value);
  if ((capture.edits === 0 && !capture.retake) || same) return receipt;
  return api.patch(`/receipts/${receipt.id}`, details, { token });
}

async function advance(capture: QueuedCapture, sending: Sending): Promise<void> {
  if (capture.withdrawn) {
    await api.delete(`/receipts/${capture.receiptId}`, { token: sending.token }).catch((error: unknown) => {
      if (!hasCode(error, 'not_found') && !hasCode(error, 'receipt_invoiced')) throw error;
    });
    await changeCapture(capture, () => null);
  } else if (!isUploaded(capture)) {
    const next = capture.sheets.findIndex((sheet) => !sheet.urls);
    const urls = await uploadSheet(capture, next, sending);
    // Another tab may have uploaded it too. Both go on with the first copy.
    await changeCapture(capture, ({ sheets }) => ({
      sheets: sheets.map((sheet, index) => (index === next && !sheet.urls ? { ...sheet, urls } : sheet)),
    }));
  } else {
    sending.onProgress(1);
    const receipt = await catchUp(await register(capture, sending), capture, sending);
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
  if (error instanceof Refusal) return error.code;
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
      return overtaken ? {} : remedy ? remedy(now) : { refusal };
    });
    // It counts as a failure, so that a remedy that does not help is repeated ever more slowly.
    if (remedy) throw error;
  }
}
