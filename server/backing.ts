import type { Socket } from 'node:net';
import { join } from 'node:path';
import type { Database } from './db/database';
import { openEmbedded, openInMemory } from './db/embedded/embedded';
import { migrate } from './db/migrate';
import { openPool, openSession } from './db/postgres';
import type { Settings } from './settings';
import { diskStore } from './storage/disk';
import { lockFolder } from './storage/folderLock';
import { memoryStore } from './storage/memory';
import { openS3Store } from './storage/s3';
import type { Store } from './storage/store';

/** Where a server keeps its records and files. */
export interface Backing extends Database {
  store: Store;
}

export function databaseFolder({ DATA_DIR }: Settings): string {
  return join(DATA_DIR, 'database');
}

export async function openStore(settings: Settings): Promise<Store> {
  if (!settings.S3_ENDPOINT) return diskStore(join(settings.DATA_DIR, 'files'));
  return openS3Store({
    endpoint: settings.S3_ENDPOINT,
    name: settings.S3_BUCKET!,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY!,
    secretAccessKey: settings.S3_SECRET_KEY!,
  });
}

/** The database as it is, on one connection. `onPeer` gets the commands that call in to an embedded one's folder. */
export async function openUnmigrated(settings: Settings, onPeer?: (peer: Socket) => void): Promise<Database> {
  if (settings.DATABASE_URL) return openSession(settings.DATABASE_URL);
  const unlock = await lockFolder(settings.DATA_DIR, onPeer);
  const database = await openEmbedded(databaseFolder(settings)).catch(async (error: unknown) => {
    await unlock();
    throw error;
  });
  return { ...database, close: () => database.close().finally(unlock) };
}

export async function openBacking(settings: Settings, onPeer?: (peer: Socket) => void): Promise<Backing> {
  const store = await openStore(settings);
  const database = await openUnmigrated(settings, onPeer);
  await migrate(database.db).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  if (!settings.DATABASE_URL) return { ...database, store };
  await database.close();
  return { ...openPool(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS), store };
}

/** Makes the server its own stand-in for tests: the same rules, with nothing written to disk. */
export async function openMemoryBacking(image?: Blob): Promise<Backing> {
  const database = await openInMemory(image);
  await migrate(database.db);
  return { ...database, store: memoryStore() };
}
