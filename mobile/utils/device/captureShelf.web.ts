// Records and photos share one IndexedDB transaction. localStorage reaches the disk, and other tabs, only later.
import { promisifyRequest } from 'idb-keyval';
import type { Rewrite, Slot } from './captureShelf';

const STORES = ['records', 'photos'];

const keyOf = ({ userId, id }: Slot): string => `${userId}:${id}`;
const sheetKeyOf = (slot: Slot, sheet: number): string => (sheet ? `${keyOf(slot)}:${sheet}` : keyOf(slot));
const rangeOf = (parent: string): IDBKeyRange => IDBKeyRange.bound(`${parent}:`, `${parent}:\uffff`);
const otherTabs = new BroadcastChannel('captures');
const addresses = new Map<string, string>();

/** Opened for each use, because Safari drops the connections of a page that has been in the background. */
async function transact<Result>(
  mode: IDBTransactionMode,
  work: (records: IDBObjectStore, photos: IDBObjectStore) => Result,
): Promise<Result> {
  const opening = indexedDB.open('captures', 1);
  opening.onupgradeneeded = () => STORES.forEach((name) => opening.result.createObjectStore(name));
  const database = await promisifyRequest(opening);
  try {
    const transaction = database.transaction(STORES, mode, { durability: 'strict' });
    const result = work(transaction.objectStore('records'), transaction.objectStore('photos'));
    await promisifyRequest(transaction);
    if (mode === 'readwrite') otherTabs.postMessage(null);
    return result;
  } finally {
    database.close();
  }
}

function forgetAddresses(parent: string): void {
  for (const [key, address] of addresses) {
    if (!`${key}:`.startsWith(`${parent}:`)) continue;
    URL.revokeObjectURL(address);
    addresses.delete(key);
  }
}

export async function shelve(slot: Slot, text: string, sheetUris: string[]): Promise<void> {
  // Asks the browser not to evict the queue when space runs short.
  void navigator.storage?.persist();
  const sheets = await Promise.all(sheetUris.map(async (uri) => (await fetch(uri)).blob()));
  await transact('readwrite', (records, photos) => {
    sheets.forEach((blob, sheet) => photos.add(blob, sheetKeyOf(slot, sheet)));
    records.add(text, keyOf(slot));
  });
}

export async function readShelf(userId: string): Promise<string[]> {
  return (await transact('readonly', (records) => records.getAll(rangeOf(userId)))).result;
}

export async function rewriteShelved(slot: Slot, rewrite: Rewrite): Promise<void> {
  const key = keyOf(slot);
  await transact('readwrite', (records, photos) => {
    const reading = records.get(key);
    reading.onsuccess = () => {
      const next = reading.result === undefined ? undefined : rewrite(reading.result);
      if (next) records.put(next, key);
      if (next !== null) return;
      records.delete(key);
      photos.delete(key);
      photos.delete(rangeOf(key));
      forgetAddresses(key);
    };
  });
}

export async function shelvedPhotoUri(slot: Slot, sheet: number): Promise<string | null> {
  const key = sheetKeyOf(slot, sheet);
  if (!addresses.has(key)) {
    const { result: photo } = await transact('readonly', (_records, photos) => photos.get(key));
    if (photo && !addresses.has(key)) addresses.set(key, URL.createObjectURL(photo));
  }
  return addresses.get(key) ?? null;
}

export async function clearShelf(userId: string): Promise<void> {
  await transact('readwrite', (records, photos) => {
    records.delete(rangeOf(userId));
    photos.delete(rangeOf(userId));
  });
  forgetAddresses(userId);
}

export async function isShelfEvictable(): Promise<boolean> {
  return !(await navigator.storage?.persisted());
}

export function watchShelf(onChange: () => void): () => void {
  otherTabs.addEventListener('message', onChange);
  return () => otherTabs.removeEventListener('message', onChange);
}

export function releasePhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
