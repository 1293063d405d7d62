import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { packagePath } from '../paths';
import { StartError } from '../settings';
import { rawRows, type Db } from './database';
import { tasks } from './schema/tasks';

const SCHEMA_LOCK = 100;

/** Tables that describe the database or pass messages. They hold no records, so a backup leaves them out. */
const HOUSEKEEPING = [
  sql`create schema housekeeping`,
  sql`create table housekeeping.migrations (stamp bigint primary key)`,
  sql`create table housekeeping.unfinished_restore (backup_id text primary key)`,
  sql`create unlogged table housekeeping.socket_events (id bigserial primary key, created_at timestamptz default now(), payload bytea)`,
];

/** Has a row from the end of a restore until the next start. Databases of earlier releases lack the table. */
const RESTORE_MARK = sql`create table if not exists housekeeping.just_restored ()`;

export function knownMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: packagePath('server/drizzle') });
}

/** The migrations that a list of stamps stands for. Refuses stamps that this release does not have. */
export function migrationsOf(stamps: number[], holder: string): MigrationMeta[] {
  const known = knownMigrations();
  if (stamps.every((stamp, index) => stamp === known[index]?.folderMillis)) return known.slice(0, stamps.length);
  throw new StartError(`${holder} was written by a newer version of flower-receipts. Use that version or a later one.`);
}

async function hasHousekeeping(db: Db): Promise<boolean> {
  return (await rawRows(db, sql`select from pg_namespace where nspname = 'housekeeping'`)).length > 0;
}

export async function appliedStamps(db: Db): Promise<number[]> {
  if (!(await hasHousekeeping(db))) return [];
  const rows = await rawRows<{ stamp: string }>(
    db,
    sql`select stamp::text from housekeeping.migrations m order by m.stamp`,
  );
  return rows.map(({ stamp }) => Number(stamp));
}

export async function unfinishedRestore(db: Db): Promise<string | undefined> {
  const [row] = await rawRows<{ id: string }>(db, sql`select backup_id as id from housekeeping.unfinished_restore`);
  return row?.id;
}

async function checkEncoding(db: Db): Promise<void> {
  const [row] = await rawRows<{ server_encoding: string }>(db, sql`show server_encoding`);
  if (row!.server_encoding === 'UTF8') return;
  throw new StartError(
    `The database is in ${row!.server_encoding}, and must be in UTF8 to hold every name. Make one with ` +
      '"createdb --encoding=UTF8 --locale=C.UTF-8 --template=template0", and move any data with backup and restore.',
  );
}

/** Runs `work` in one transaction, while no other process can change the schema. */
export function withSchemaLock<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await checkEncoding(tx);
    await tx.execute(sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`);
    if (!(await hasHousekeeping(tx))) for (const statement of HOUSEKEEPING) await tx.execute(statement);
    await tx.execute(RESTORE_MARK);
    return work(tx);
  });
}

/** Applies those of `target` that are missing. Call it under the schema lock. */
export async function applyMigrations(tx: Db, target: MigrationMeta[]): Promise<void> {
  const applied = migrationsOf(await appliedStamps(tx), 'The database');
  for (const migration of target.slice(applied.length)) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into housekeeping.migrations values (${migration.folderMillis})`);
  }
}

/** Brings the schema up to this release, wholly or not at all. Servers that start together take turns. */
export function migrate(db: Db): Promise<void> {
  return withSchemaLock(db, async (tx) => {
    if (await unfinishedRestore(tx))
      throw new StartError('A restore into this database has not finished. Run it again.');
    await applyMigrations(tx, knownMigrations());
    // The restore cannot do this itself: an earlier release's waiting work becomes tasks only in the migrations.
    const marks = await rawRows(tx, sql`delete from housekeeping.just_restored returning 1`);
    if (marks.length > 0) await tx.update(tasks).set({ isRestored: true, claimedUntil: null });
  });
}
