import type { EntryDraft } from '@flower/domain/entryDraft';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useSession } from './session';

// What an operator typed stays on her device from Save until the server confirms it, through reloads and sign-outs.

export interface UnsavedEntry {
  receiptId: string;
  shopName: string;
  /** The version of the receipt that it was typed against. */
  version: number;
  draft: EntryDraft;
  sending?: boolean;
  failure?: string;
}

export const useUnsavedEntries = create<Record<string, UnsavedEntry>>(() => ({}));

const currentUser = (): string | undefined => useSession.getState().me?.user.id;
/** A key to each entry, so that two browser tabs never overwrite each other's. */
const keyOf = (userId: string | undefined, receiptId = ''): string => `unsaved-entry:${userId}:${receiptId}`;

export async function loadUnsavedEntries(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(currentUser())));
  const stored = (await AsyncStorage.multiGet(keys)).flatMap(([, json]): UnsavedEntry[] =>
    json ? [JSON.parse(json)] : [],
  );
  const byId = Object.fromEntries(stored.map((entry) => [entry.receiptId, entry]));
  useUnsavedEntries.setState((known) => ({ ...byId, ...known }));
}

export function forgetEntry(receiptId: string, userId = currentUser()): void {
  useUnsavedEntries.setState(({ [receiptId]: _forgotten, ...rest }) => rest, true);
  void AsyncStorage.removeItem(keyOf(userId, receiptId));
}

/** Keeps an entry for as long as `send` has not succeeded. */
export async function keepUntilSent<Reply>(
  entry: UnsavedEntry,
  send: () => Promise<Reply>,
  describe: (error: unknown) => string,
): Promise<Reply> {
  const { receiptId } = entry;
  const userId = currentUser();
  useUnsavedEntries.setState({ [receiptId]: { ...entry, sending: true } });
  void AsyncStorage.setItem(keyOf(userId, receiptId), JSON.stringify(entry));
  try {
    const reply = await send();
    forgetEntry(receiptId, userId);
    return reply;
  } catch (error) {
    if (currentUser() === userId) useUnsavedEntries.setState({ [receiptId]: { ...entry, failure: describe(error) } });
    throw error;
  }
}

useSession.subscribe(({ me }, before) => {
  if (me?.user.id !== before.me?.user.id) useUnsavedEntries.setState({}, true);
});
