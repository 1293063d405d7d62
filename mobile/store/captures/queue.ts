import type { Receipt } from '@flower/domain/receipts';
import uuid from 'react-native-uuid';
import { create } from 'zustand';
import {
  clearShelf,
  isShelfEvictable,
  readShelf,
  rewriteShelved,
  shelve,
  shelvedPhotoUri,
  type Slot,
} from '@/utils/device/captureShelf';
import { useSession } from '../session';
import {
  isLeftOut,
  isUploaded,
  readCapture,
  writeCapture,
  type Capture,
  type CaptureDetails,
  type QueuedCapture,
} from '@/utils/capture/record';
import { sheetToLeaveOut } from '@/utils/capture/refusal';

/** What the signed-in account has on the shelf, and how sending it is going. The shelf is the truth. */
export interface CaptureQueue {
  loaded: boolean;
  /** Newest first. */
  captures: QueuedCapture[];
  /** Records that this version of the app cannot read, and leaves as they are. */
  unreadable: number;
  /** The browser has not promised to keep the shelf. */
  evictable: boolean;
  /** The share sent so far of each capture that is being sent. */
  progress: Record<string, number>;
  /** The code of each capture's last passing failure. */
  setbacks: Record<string, string>;
  /** The server did not answer the last time it was tried. */
  offline: boolean;
  /** Confirmed receipts, to stand in on lists that were fetched before they arrived. */
  arrived: { receipt: Receipt; at: number }[];
  /** The ids of the receipts that she has deleted on this device since signing in. */
  deleted: string[];
}

export const useCaptureQueueStore = create<CaptureQueue>(() => ({
  loaded: false,
  captures: [],
  unreadable: 0,
  evictable: false,
  progress: {},
  setbacks: {},
  offline: false,
  arrived: [],
  deleted: [],
}));

const signedInId = (): string | undefined => useSession.getState().me?.user.id;

useSession.subscribe(({ me }, before) => {
  if (me?.user.id !== before.me?.user.id) useCaptureQueueStore.setState(useCaptureQueueStore.getInitialState());
});

async function withSheets(capture: Capture): Promise<QueuedCapture> {
  const sheetUris = await Promise.all(
    capture.sheets.map((sheet, at) => (isLeftOut(sheet) ? null : shelvedPhotoUri(capture, at))),
  );
  const localUri = sheetUris.find((uri, sheet) => uri && !capture.sheets[sheet]!.fileName) ?? null;
  return { ...capture, sheetUris, localUri };
}

async function readQueue(): Promise<void> {
  const userId = signedInId();
  if (!userId) return;
  const texts = await readShelf(userId).catch((error: unknown) => {
    // Screens that wait for the queue go on without it.
    useCaptureQueueStore.setState({ loaded: true });
    throw error;
  });
  const readable = texts.flatMap((text) => readCapture(text) ?? []);
  const captures = await Promise.all(readable.map(withSheets));
  const evictable = captures.length > 0 && (await isShelfEvictable());
  captures.sort((a, b) => b.capturedAt.localeCompare(a.capturedAt));
  if (userId === signedInId())
    useCaptureQueueStore.setState({ loaded: true, captures, evictable, unreadable: texts.length - captures.length });
}

let lastLoad = Promise.resolve();

/** Reads the shelf again. Reads take turns, so that an older one never overwrites a newer. */
export function loadQueue(): Promise<void> {
  lastLoad = lastLoad.then(readQueue, readQueue);
  return lastLoad;
}

export const newId = (): string => uuid.v4();

export interface NewCapture extends CaptureDetails, Pick<Capture, 'capturedAt'> {
  sheets: { uri: string; sized: boolean; fileName?: string }[];
  /** The rejected receipt that this photo is for. */
  retakeOf?: string;
}

/** Resolves with the receipt's id once its sheets are on durable storage. */
export async function keepCapture(
  userId: string,
  { sheets, retakeOf, note = '', ...fields }: NewCapture,
): Promise<string> {
  const id = newId();
  const capture: Capture = {
    ...fields,
    id,
    userId,
    receiptId: retakeOf ?? id,
    retake: retakeOf !== undefined,
    note,
    sheets: sheets.map(({ sized, fileName = null }) => ({ sized, fileName, urls: null })),
    edits: 0,
    withdrawn: false,
    refusal: null,
  };
  await shelve(
    capture,
    writeCapture(capture),
    sheets.map(({ uri }) => uri),
  );
  void loadQueue();
  return capture.receiptId;
}

/**
 * Changes a capture as it stands on the shelf, or removes it when `change` gives null. Resolves with false if it has
 * already left the queue.
 */
export async function changeCapture(slot: Slot, change: (now: Capture) => Partial<Capture> | null): Promise<boolean> {
  let found = false;
  await rewriteShelved(slot, (text) => {
    const now = readCapture(text);
    if (!now) return undefined;
    found = true;
    const fields = change(now);
    return fields && writeCapture({ ...now, ...fields });
  });
  await loadQueue();
  return found;
}

export function editCapture(slot: Slot, details: CaptureDetails): Promise<boolean> {
  return changeCapture(slot, ({ edits }) => ({ ...details, edits: edits + 1, refusal: null }));
}

export function discardCapture(slot: Slot): Promise<boolean> {
  return changeCapture(slot, (now) => (isUploaded(now) && !now.retake ? { withdrawn: true, refusal: null } : null));
}

/** Keeps a receipt that she has deleted from lingering in the capture strip, or among those that have just arrived. */
export function forgetReceipt(id: string): void {
  useCaptureQueueStore.setState(({ arrived, deleted }) => ({
    arrived: arrived.filter(({ receipt }) => receipt.id !== id),
    deleted: [...deleted, id],
  }));
}

/** Lets a capture go on without the sheet that was refused. */
export async function leaveOutSheet(slot: Slot, at: number): Promise<void> {
  await changeCapture(slot, (now) =>
    sheetToLeaveOut(now)?.at === at
      ? { sheets: now.sheets.map((sheet, place) => (place === at ? { ...sheet, urls: [] } : sheet)), refusal: null }
      : {},
  );
}

/** For a retake whose receipt has gone. */
export async function sendAsNewReceipt(slot: Slot): Promise<void> {
  await changeCapture(slot, ({ id }) => ({ retake: false, receiptId: id, refusal: null }));
}

/** Erases an account's queued photos from this device. */
export async function discardQueue(userId: string): Promise<void> {
  await clearShelf(userId);
  await loadQueue();
}
