import { join } from 'node:path';
import type { Database } from './db/database';
import { openEmbedded } from './db/embedded';
import { openPostgres } from './db/postgres';
import type { Settings } from './settings';
import { diskStore } from './storage/disk';
import { lockFolder } from './storage/folderLock';
import { memoryStore } from './storage/memory';
import type { Store } from './storage/store';

/** Where a server keeps its records and files. */
export interface Backing extends Database {
  store: Store;
}

export async function openBacking({ DATA_DIR, DATABASE_URL }: Settings): Promise<Backing> {
  const store = diskStore(join(DATA_DIR, 'files'));
  if (DATABASE_URL) return { ...(await openPostgres(DATABASE_URL)), store };
  const unlock = await lockFolder(DATA_DIR);
  const database = await openEmbedded(join(DATA_DIR, 'database'));
  return { ...database, store, close: () => database.close().finally(unlock) };
}

/** Makes the server its own stand-in for tests: the same rules, with nothing written to disk. */
export async function openMemoryBacking(): Promise<Backing> {
  return { ...(await openEmbedded()), store: memoryStore() };
}
