// Durable storage for queued captures: a record in AsyncStorage and a photo in the documents folder for each.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

export interface Slot {
  userId: string;
  id: string;
}

/** Gives a record's next text, null to remove it with its photo, or undefined to leave it. */
export type Rewrite = (text: string) => string | null | undefined;

const prefixOf = (userId: string): string => `capture:${userId}:`;
const keyOf = ({ userId, id }: Slot): string => prefixOf(userId) + id;
// iOS moves the documents folder when it updates an app, so no address is ever stored.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'captures', userId);
const fileOf = ({ userId, id }: Slot): File => new File(folderOf(userId), `${id}.jpg`);

async function keysOf(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
}

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function shelve(slot: Slot, text: string, photoUri: string): Promise<void> {
  folderOf(slot.userId).create({ intermediates: true, idempotent: true });
  try {
    await new File(photoUri).copy(fileOf(slot));
    await AsyncStorage.setItem(keyOf(slot), text);
  } catch (error) {
    remove(fileOf(slot));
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
    remove(fileOf(slot));
    await AsyncStorage.removeItem(keyOf(slot));
  });
  lastRewrite = done.catch(() => undefined);
  return done;
}

/** Null if the photo is no longer on the device. */
export async function shelvedPhotoUri(slot: Slot): Promise<string | null> {
  const file = fileOf(slot);
  return file.exists ? file.uri : null;
}

export async function clearShelf(userId: string): Promise<void> {
  remove(folderOf(userId));
  await AsyncStorage.multiRemove(await keysOf(userId));
}

/** Calls back when another browser tab changes the shelf. A phone runs one copy of the app. */
export function watchShelf(_onChange: () => void): () => void {
  return () => undefined;
}

/** Frees a working copy from the camera, the library or sizing. */
export function releasePhoto(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
}
