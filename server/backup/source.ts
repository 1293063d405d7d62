import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { databaseFolder, openUnmigrated } from '../backing';
import type { Database } from '../db/database';
import { openEmbedded } from '../db/embedded/embedded';
import { takeHold } from '../db/holds';
import { StartError, type Settings } from '../settings';
import { callServer } from '../storage/channel';

const WAL = 'pg_wal';
const CONTROL_FILE = 'global/pg_control';

/** A database to back up. Until it is closed, no server removes a file. */
export interface Source extends Database {
  /** Throws if a server may have removed files since. */
  confirm: () => void;
}

function interrupted(): StartError {
  return new StartError('The server stopped or restarted during the backup. Run the backup again.');
}

async function copyLiveFolder(from: string, to: string, except?: string): Promise<void> {
  await mkdir(to, { mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    if (entry.name === except) continue;
    const copy = entry.isDirectory() ? copyLiveFolder : copyFile;
    // Temporary files come and go.
    await copy(join(from, entry.name), join(to, entry.name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

/**
 * Copies a database that is being written. With no checkpoint in between, and the log copied last, the log holds a
 * whole image of every page that changed meanwhile, so opening the copy mends it as it would after a power cut.
 */
async function copyRunningDatabase(settings: Settings, to: string): Promise<void> {
  const from = databaseFolder(settings);
  const hold = await callServer(settings, { hold: 'checkpoints' });
  if (!hold) throw interrupted();
  try {
    const before = await readFile(join(from, CONTROL_FILE));
    await copyLiveFolder(from, to, WAL);
    await copyLiveFolder(join(from, WAL), join(to, WAL));
    if (!before.equals(await readFile(join(from, CONTROL_FILE)))) throw interrupted();
  } finally {
    hold.hangUp();
  }
}

/** A running embedded database is read from a copy in `scratch`, by this process, so the server does none of the work. */
export async function openSource(settings: Settings, scratch: string): Promise<Source> {
  const hold = await callServer(settings, { hold: 'fileRemoval' });
  if (!hold) {
    const database = await openUnmigrated(settings);
    await takeHold(database.db, 'fileRemoval');
    return { ...database, confirm: () => undefined };
  }
  const release = async (): Promise<void> => {
    hold.hangUp();
    await rm(scratch, { recursive: true, force: true });
  };
  try {
    await copyRunningDatabase(settings, scratch);
    const copy = await openEmbedded(scratch);
    return {
      ...copy,
      confirm: () => {
        if (!hold.isOpen()) throw interrupted();
      },
      close: () => copy.close().finally(release),
    };
  } catch (error) {
    await release();
    throw error;
  }
}

/** Keeps a command from making a new, empty database where the wrong folder was named. */
export function requireData(settings: Settings): void {
  if (settings.DATABASE_URL || existsSync(databaseFolder(settings))) return;
  throw new StartError(`There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`);
}
