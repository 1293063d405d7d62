import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocalFile } from '@/utils/device/fileTypes';
import { useSession } from './session';

/** A message that the server has not acknowledged. */
export interface Unsent {
  id: string;
  shopId: string;
  body: string;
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

/** Loads this account's outbox, and drops any other's. */
export async function openOutbox(userId: string): Promise<void> {
  if (useChatOutbox.getState().userId === null) await useChatOutbox.persist.rehydrate();
  if (useChatOutbox.getState().userId !== userId) useChatOutbox.setState({ ...EMPTY, userId });
}

useSession.subscribe(({ me, expired }, before) => {
  if (before.me && !me && !expired) useChatOutbox.setState(EMPTY);
});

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
  useChatOutbox.setState(({ unsent }) => ({ unsent: unsent.filter((message) => message.id !== id) }));
}
