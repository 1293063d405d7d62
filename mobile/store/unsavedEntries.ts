import type { EntryDraft } from '@flower/domain/entryDraft';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useSession } from './session';

// What an operator types stays on her device until the server confirms it or she discards it, through reloads and
// sign-outs.

export interface TypedEntry {
  receiptId: string;
  shopName: string;
  /** The version of the receipt that it was typed against. */
  version: number;
  draft: EntryDraft;
}

export interface UnsavedEntry extends TypedEntry {
  /** She has not tried to save it. */
  halfTyped?: boolean;
  sending?: boolean;
  /** Unless the server `refused` it, the entry may have been saved all the same. */
  failure?: { message: string; refused: boolean };
}

export const useUnsavedEntries = create<Record<string, UnsavedEntry>>(() => ({}));

export const currentUser = (): string | undefined => useSession.getState().me?.user.id;
/** A key to each entry, so that two browser tabs never overwrite each other's. */
const keyOf = (userId: string | undefined, receiptId = ''): string => `unsaved-entry:${userId}:${receiptId}`;

/** Also drops what another tab has saved or discarded since. */
export async function loadUnsavedEntries(): Promise<void> {
  const before = useUnsavedEntries.getState();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(currentUser())));
  const stored = (await AsyncStorage.multiGet(keys)).flatMap(([, json]): UnsavedEntry[] =>
    json ? [JSON.parse(json)] : [],
  );
  if (useUnsavedEntries.getState() !== before) return loadUnsavedEntries();
  const entries = stored.map((entry) => [entry.receiptId, { ...before[entry.receiptId], ...entry }]);
  useUnsavedEntries.setState(Object.fromEntries(entries), true);
}

export function keepEntry(entry: UnsavedEntry): void {
  const { sending: _sending, failure: _failure, ...lasting } = entry;
  useUnsavedEntries.setState({ [entry.receiptId]: entry });
  void AsyncStorage.setItem(keyOf(currentUser(), entry.receiptId), JSON.stringify(lasting));
}

/** Follows her typing. An entry whose save has failed stays marked so. */
export function keepDraft(typed: TypedEntry): void {
  keepEntry({ ...(useUnsavedEntries.getState()[typed.receiptId] ?? { halfTyped: true }), ...typed });
}

export function forgetEntry(receiptId: string, userId = currentUser()): void {
  useUnsavedEntries.setState(({ [receiptId]: _forgotten, ...rest }) => rest, true);
  void AsyncStorage.removeItem(keyOf(userId, receiptId));
}

/** Whether this is the rest of a split that is not saved yet, and so no receipt that the server knows. */
export function awaitsSplit(entries: Record<string, UnsavedEntry>, receiptId: string): boolean {
  return Object.values(entries).some(({ draft }) => draft.restId === receiptId);
}
