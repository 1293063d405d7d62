// Durable storage for queued captures: a record in AsyncStorage, and a file in the documents folder for each sheet.
import { MAX_SHEETS } from '@flower/domain/receipts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

export interface Slot {
  userId: string;
  id: string;
}

/** Gives a record's next text, null to remove it with its sheets, or undefined to leave it. */
export type Rewrite = (text: string) => string | null | undefined;

const prefixOf = (userId: string): string => `capture:${userId}:`;
const keyOf = ({ userId, id }: Slot): string => prefixOf(userId) + id;
// iOS moves the documents folder when it updates an app, so no address is ever stored.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'captures', userId);
const fileOf = ({ userId, id }: Slot, sheet: number): File =>
  new File(folderOf(userId), sheet ? `${id}.${sheet}.jpg` : `${id}.jpg`);

async function keysOf(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
}

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function removeSheets(slot: Slot): void {
  for (let sheet = 0; sheet < MAX_SHEETS; sheet++) remove(fileOf(slot, sheet));
}

export async function shelve(slot: Slot, text: string, sheetUris: string[]): Promise<void> {
  folderOf(slot.userId).create({ intermediates: true, idempotent: true });
  try {
    for (const [sheet, uri] of sheetUris.entries()) await new File(uri).copy(fileOf(slot, sheet));
    await AsyncStorage.setItem(keyOf(slot), text);
  } catch (error) {
    removeSheets(slot);
    throw error;
  }
}

export async function readShelf(userId: string): Promise<string[]> {
  return (await AsyncStorage.multiGet(await keysOf(userId))).flatMap(([, text]) => text ?? []);
}

let lastRewrite: Promise<unknown> = Promise.resolve();

/** Reads and writes a record as one step. A record that has gone stays gone. */
export function rewriteShelved(slot: Slot, rewrite: Rewrite): Promise<void> {
  const done = lastRewrite.then(async () => {
    const text = await AsyncStorage.getItem(keyOf(slot));
    const next = text === null ? undefined : rewrite(text);
    if (next) await AsyncStorage.setItem(keyOf(slot), next);
    if (next !== null) return;
    removeSheets(slot);
    await AsyncStorage.removeItem(keyOf(slot));
  });
  lastRewrite = done.catch(() => undefined);
  return done;
}

/** Null if the photo is no longer on the device. */
export async function shelvedPhotoUri(slot: Slot, sheet: number): Promise<string | null> {
  const file = fileOf(slot, sheet);
  return file.exists ? file.uri : null;
}

export async function clearShelf(userId: string): Promise<void> {
  remove(folderOf(userId));
  await AsyncStorage.multiRemove(await keysOf(userId));
}

/** Whether the system may erase the shelf to make room. */
export async function isShelfEvictable(): Promise<boolean> {
  return false;
}

/** Calls back when another browser tab changes the shelf. A phone runs one copy of the app. */
export function watchShelf(_onChange: () => void): () => void {
  return () => undefined;
}

/** Frees a working copy from the camera, the library or sizing. */
export function releasePhoto(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
}
