import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { releasePhoto, rewriteShelved, shelve, shelvedPhotoUri, type Slot } from '@/utils/device/captureShelf';
import type { LocalFile } from '@/utils/device/fileTypes';
import { useSession } from './session';

/** A message that the server has not acknowledged. */
export interface Unsent {
  id: string;
  shopId: string;
  body: string;
  receiptId?: string;
  photo?: LocalFile;
  /** Set once the photo is uploaded. */
  attachmentUrl?: string;
  /** On its way now. Otherwise it waits for "Retry". */
  sending?: boolean;
  /** Why the server turned it down, if it did. */
  refusal?: string;
}

interface Outbox {
  /** Whose text this is. */
  userId: string | null;
  /** By shop. */
  drafts: Record<string, string>;
  unsent: Unsent[];
}

const EMPTY: Outbox = { userId: null, drafts: {}, unsent: [] };

/** What was typed but not delivered. It outlasts a restart and an expired sign-in, but not a sign-out. */
export const useChatOutbox = create<Outbox>()(
  persist(() => EMPTY, {
    name: 'chat-outbox',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (outbox) => ({ ...outbox, unsent: outbox.unsent.map(({ sending: _sending, ...message }) => message) }),
    skipHydration: true,
  }),
);

/** Unsent photos have a shelf to themselves, beside each account's captures. */
const slotOf = (id: string): Slot => ({ userId: 'chat', id });

/** A photo's address lasts only until a reload or an update, so it is looked up at each start. */
async function locatePhoto(id: string, photo: LocalFile): Promise<LocalFile> {
  return { ...photo, uri: (await shelvedPhotoUri(slotOf(id), 0)) ?? photo.uri };
}

export function emptyOutbox(userId: string | null): void {
  for (const { id } of useChatOutbox.getState().unsent) dropUnsent(id);
  useChatOutbox.setState({ ...EMPTY, userId });
}

/** Loads this account's outbox, and drops any other's. */
export async function openOutbox(userId: string): Promise<void> {
  if (useChatOutbox.getState().userId === null) await useChatOutbox.persist.rehydrate();
  if (useChatOutbox.getState().userId !== userId) return emptyOutbox(userId);
  for (const { id, photo } of useChatOutbox.getState().unsent) {
    if (photo) updateUnsent(id, { photo: await locatePhoto(id, photo) });
  }
}

useSession.subscribe(({ me, expired }, before) => {
  if (before.me && !me && !expired) emptyOutbox(null);
});

/** Moves a message's photo out of the cache, which the system may empty. */
export async function keepPhoto(id: string, photo: LocalFile): Promise<LocalFile> {
  await shelve(slotOf(id), id, [photo.uri]);
  releasePhoto(photo.uri);
  return locatePhoto(id, photo);
}

export function setDraft(shopId: string, text: string): void {
  useChatOutbox.setState(({ drafts }) => ({ drafts: { ...drafts, [shopId]: text } }));
}

export function addUnsent(message: Unsent): void {
  useChatOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
}

export function updateUnsent(id: string, changes: Partial<Unsent>): void {
  useChatOutbox.setState(({ unsent }) => ({
    unsent: unsent.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  }));
}

export function dropUnsent(id: string): void {
  const hasPhoto = useChatOutbox.getState().unsent.some((message) => message.id === id && message.photo);
  if (hasPhoto) void rewriteShelved(slotOf(id), () => null);
  useChatOutbox.setState(({ unsent }) => ({ unsent: unsent.filter((message) => message.id !== id) }));
}
