import { getTableName, sql } from 'drizzle-orm';
import { openStore, openUnmigrated } from '../backing';
import { sha256 } from '../core/secrets';
import { rawRows, type Db } from '../db/database';
import { appliedStamps, applyMigrations, migrationsOf, unfinishedRestore, withSchemaLock } from '../db/migrate';
import { setupCodes, throttles } from '../db/schema/accounts';
import { mailboxCursors, mailState } from '../db/schema/mail';
import { StartError, type Settings } from '../settings';
import { diskStore } from '../storage/disk';
import type { Store } from '../storage/store';
import {
  checksumsSchema,
  damaged,
  FILES_PER_PART,
  forEachFile,
  FORMAT,
  MANIFEST,
  manifestSchema,
  partNames,
  readPart,
  tableNames,
  type Manifest,
} from './format';
import { loadRecords } from './records';

/** A server that was started and never used leaves rows in these. */
const NOT_DATA: string[] = [setupCodes, throttles, mailState, mailboxCursors].map(getTableName);

async function readManifest(backup: Store, folder: string): Promise<Manifest> {
  let manifest;
  try {
    manifest = JSON.parse((await backup.get(MANIFEST)).toString());
  } catch {
    throw new StartError(`${folder} is not a complete backup: it has no readable ${MANIFEST}.`);
  }
  if (manifest?.format > FORMAT) throw new StartError('The backup was written by a newer version of flower-receipts.');
  const parsed = manifestSchema.safeParse(manifest);
  if (!parsed.success) throw damaged(MANIFEST);
  return parsed.data;
}

function occupied(what: string): StartError {
  return new StartError(
    `${what}, and a restore never overwrites data. Restore into an empty folder, database and bucket.`,
  );
}

async function checkNoRecords(tx: Db, manifest: Manifest): Promise<void> {
  for (const table of await tableNames(tx)) {
    if (NOT_DATA.includes(table)) continue;
    const rows = await rawRows(tx, sql`select from ${sql.identifier(table)} limit 1`);
    if (rows.length > 0) throw occupied(`The database has records in ${table}`);
  }
  if ((await appliedStamps(tx)).length > manifest.migrations.length) {
    throw occupied('The database was set up by a later version than the backup');
  }
}

/** Marks the database so that no server starts on it, and so that this same restore can be run again. */
async function begin(tx: Db, store: Store, manifest: Manifest): Promise<void> {
  if ((await unfinishedRestore(tx)) === manifest.id) return;
  await checkNoRecords(tx, manifest);
  for await (const key of store.keys()) throw occupied(`The file store holds files, such as ${key}`);
  await tx.execute(sql`delete from housekeeping.unfinished_restore`);
  await tx.execute(sql`insert into housekeeping.unfinished_restore values (${manifest.id})`);
}

async function restoreFiles(backup: Store, store: Store, manifest: Manifest): Promise<void> {
  for (const part of partNames('checksums', manifest.files, FILES_PER_PART)) {
    await forEachFile(checksumsSchema.parse(JSON.parse(await readPart(backup, part))), async ([key, checksum]) => {
      const bytes = await backup.get(`files/${key}`).catch(() => undefined);
      if (!bytes || sha256(bytes) !== checksum) throw damaged(`files/${key}`);
      await store.put(key, bytes);
    });
  }
}

/** Restores files first, then all records in one transaction, in the schema that they had. The next start upgrades it. */
export async function restore(settings: Settings, folder: string): Promise<Manifest> {
  const backup = diskStore(folder);
  const manifest = await readManifest(backup, folder);
  const migrations = migrationsOf(manifest.migrations, 'The backup');
  const store = await openStore(settings);
  const { db, close } = await openUnmigrated(settings);
  try {
    await withSchemaLock(db, (tx) => begin(tx, store, manifest));
    await restoreFiles(backup, store, manifest);
    await withSchemaLock(db, async (tx) => {
      // A server that was already running on an empty database could have been used meanwhile.
      await checkNoRecords(tx, manifest);
      await applyMigrations(tx, migrations);
      await loadRecords(tx, backup, manifest);
      await tx.execute(sql`insert into housekeeping.just_restored default values`);
      await tx.execute(sql`delete from housekeeping.unfinished_restore`);
    });
    return manifest;
  } finally {
    await close();
  }
}
