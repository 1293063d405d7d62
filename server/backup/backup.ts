import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import { openStore } from '../backing';
import type { Db } from '../db/database';
import { appliedStamps, migrationsOf, unfinishedRestore } from '../db/migrate';
import { StartError, type Settings } from '../settings';
import { diskStore, syncPath } from '../storage/disk';
import type { Store } from '../storage/store';
import { copyFiles } from './files';
import { FORMAT, MANIFEST, type Manifest } from './format';
import { writeRecords } from './records';
import { openSource, requireData } from './source';

async function writeContents(snapshot: Db, store: Store, backup: Store): Promise<Manifest> {
  const takenAt = new Date().toISOString();
  const migrations = await appliedStamps(snapshot);
  if (migrations.length === 0 || (await unfinishedRestore(snapshot))) {
    throw new StartError('The database is empty, or its restore has not finished. There is nothing to back up.');
  }
  migrationsOf(migrations, 'The database');
  const { fileKeys, ...records } = await writeRecords(snapshot, backup);
  const files = await copyFiles(snapshot, fileKeys, store, backup);
  return { format: FORMAT, id: randomUUID(), takenAt, migrations, ...records, ...files };
}

async function checkDestination(settings: Settings, folder: string): Promise<void> {
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new StartError(`${folder} is not empty. Name a new folder for each backup.`);
  }
  if (folder.startsWith(resolve(settings.DATA_DIR) + sep)) {
    throw new StartError('Put the backup outside the data folder, and best on another disk.');
  }
}

/** Backs up the records as of one moment, with their files. The folder gets its name only once it is complete. */
export async function backUp(settings: Settings, destination: string): Promise<Manifest> {
  const folder = resolve(destination);
  requireData(settings);
  await checkDestination(settings, folder);
  const store = await openStore(settings);
  await mkdir(dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    const backup = diskStore(draft);
    const source = await openSource(settings, join(draft, 'database'));
    const manifest = await source.db
      .transaction(
        async (snapshot) => {
          const contents = await writeContents(snapshot, store, backup);
          source.confirm();
          return contents;
        },
        { isolationLevel: 'repeatable read', accessMode: 'read only' },
      )
      .finally(source.close);
    await backup.put(MANIFEST, Buffer.from(JSON.stringify(manifest, null, 2)));
    await rename(draft, folder);
    await syncPath(dirname(folder));
    return manifest;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
