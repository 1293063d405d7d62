import type { Receipt } from '@flower/domain/receipts';
import uuid from 'react-native-uuid';
import { create } from 'zustand';
import { clearShelf, readShelf, rewriteShelved, shelve, shelvedPhotoUri, type Slot } from '@/utils/device/captureShelf';
import { useSession } from '../session';
import {
  readCapture,
  writeCapture,
  type Capture,
  type CaptureDetails,
  type QueuedCapture,
} from '@/utils/capture/record';

/** What the signed-in account has on the shelf, and how sending it is going. The shelf is the truth. */
export interface CaptureQueue {
  loaded: boolean;
  /** Newest first. */
  captures: QueuedCapture[];
  /** Records that this version of the app cannot read, and leaves as they are. */
  unreadable: number;
  /** The share sent so far of each capture that is being sent. */
  progress: Record<string, number>;
  /** The code of each capture's last passing failure. */
  setbacks: Record<string, string>;
  /** The server did not answer the last time it was tried. */
  offline: boolean;
  /** Confirmed receipts, to stand in on lists that were fetched before they arrived. */
  arrived: { receipt: Receipt; at: number }[];
}

export const useCaptureQueueStore = create<CaptureQueue>(() => ({
  loaded: false,
  captures: [],
  unreadable: 0,
  progress: {},
  setbacks: {},
  offline: false,
  arrived: [],
}));

const signedInId = (): string | undefined => useSession.getState().me?.user.id;

useSession.subscribe(({ me }, before) => {
  if (me?.user.id !== before.me?.user.id) useCaptureQueueStore.setState(useCaptureQueueStore.getInitialState());
});

async function readQueue(): Promise<void> {
  const userId = signedInId();
  if (!userId) return;
  const texts = await readShelf(userId).catch((error: unknown) => {
    // Screens that wait for the queue go on without it.
    useCaptureQueueStore.setState({ loaded: true });
    throw error;
  });
  const readable = texts.flatMap((text) => readCapture(text) ?? []);
  const captures = await Promise.all(
    readable.map(async (capture) => ({ ...capture, localUri: await shelvedPhotoUri(capture) })),
  );
  captures.sort((a, b) => b.capturedAt.localeCompare(a.capturedAt));
  if (userId === signedInId())
    useCaptureQueueStore.setState({ loaded: true, captures, unreadable: texts.length - captures.length });
}

let lastLoad = Promise.resolve();

/** Reads the shelf again. Reads take turns, so that an older one never overwrites a newer. */
export function loadQueue(): Promise<void> {
  lastLoad = lastLoad.then(readQueue, readQueue);
  return lastLoad;
}

export const newId = (): string => uuid.v4();

export interface NewCapture extends CaptureDetails, Pick<Capture, 'capturedAt' | 'sized'> {
  uri: string;
  /** The rejected receipt that this photo is for. */
  retakeOf?: string;
}

/** Resolves with the receipt's id once the photo is on durable storage. */
export async function keepCapture(userId: string, { uri, retakeOf, ...fields }: NewCapture): Promise<string> {
  const id = newId();
  const capture: Capture = {
    ...fields,
    id,
    userId,
    receiptId: retakeOf ?? id,
    retake: retakeOf !== undefined,
    photoUrl: null,
    edits: 0,
    withdrawn: false,
    refusal: null,
  };
  await shelve(capture, writeCapture(capture), uri);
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
  return changeCapture(slot, ({ photoUrl, retake }) =>
    photoUrl && !retake ? { withdrawn: true, refusal: null } : null,
  );
}

/** For a retake whose receipt has gone, or no longer wants one. */
export async function sendAsNewReceipt(slot: Slot): Promise<void> {
  await changeCapture(slot, ({ id }) => ({ retake: false, receiptId: id, refusal: null }));
}

/** Erases an account's queued photos from this device. */
export async function discardQueue(userId: string): Promise<void> {
  await clearShelf(userId);
  await loadQueue();
}
