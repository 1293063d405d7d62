import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { tmpdir } from 'node:os';
import { openBacking } from '../backing';
import { takeHold } from '../db/holds';
import { choreFor } from '../db/embedded/upkeep';
import { outageCode } from '../outage';
import { readSettings } from '../settings';
import { claimFolderSocket } from '../storage/folderSocket';
import { lockFolder } from '../storage/folderLock';
import { scratchFolder } from './support/command';

const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'flower-test-'));
const open = () => openBacking(readSettings({ DATA_DIR }));
let backing;
const run = async (text) => (await backing.db.execute(sql.raw(text))).rows;
const valueOf = async (text) => Object.values((await run(text))[0])[0];

beforeAll(async () => {
  // What a kill during the very first start leaves.
  fs.mkdirSync(join(DATA_DIR, 'database.new'));
  fs.writeFileSync(join(DATA_DIR, 'database.new/PG_VERSION'), '');
  backing = await open();
  await run('create table notes (n int, body text)');
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await backing.close();
  fs.rmSync(DATA_DIR, { recursive: true });
});

test('a commit returns only after the log is synced, and a read syncs nothing', async () => {
  const [write, sync] = [vi.spyOn(fs, 'writeSync'), vi.spyOn(fs, 'fsyncSync')];
  await run('insert into notes values (1)');
  const log = join(DATA_DIR, 'database/pg_wal', await valueOf('select pg_walfile_name(pg_current_wal_lsn())'));
  expect(fs.fstatSync(sync.mock.lastCall[0]).ino).toBe(fs.statSync(log).ino);
  expect(sync.mock.invocationCallOrder.at(-1)).toBeGreaterThan(write.mock.invocationCallOrder.at(-1));
  sync.mockClear();
  await run('select * from notes');
  expect(sync).not.toHaveBeenCalled();
});

test('when the log cannot be written the write is refused, and the database comes back by itself', async () => {
  await run('insert into notes values (2)');
  vi.spyOn(fs, 'writeSync').mockImplementation(() => {
    throw Object.assign(new Error('full'), { code: 'ENOSPC' });
  });
  const write = () => backing.db.transaction((tx) => tx.execute(sql`insert into notes values (3)`));
  const failures = await Promise.allSettled([write(), write()]);
  expect(failures.map(({ reason }) => outageCode(reason))).toEqual(['storage_full', 'storage_full']);
  expect(await run('select 1').catch(outageCode)).toMatch(/storage_full|unavailable/);
  vi.restoreAllMocks();
  await expect.poll(() => run('select n from notes where n > 1')).toEqual([{ n: 2 }]);
});

test('upkeep analyses after a bulk load, vacuums dead rows and checkpoints, unless a backup is copying', async () => {
  const checkpoint = () => valueOf('select checkpoint_lsn::text from pg_control_checkpoint()');
  const before = await checkpoint();
  await run(`insert into notes select n, 'x' from generate_series(1, 20000) n`);
  await backing.maintain();
  expect(await valueOf(`select reltuples from pg_class where relname = 'notes'`)).toBeGreaterThan(19_000);

  await run('delete from notes');
  for (let round = 0; round < 2; round += 1) await backing.maintain();
  expect(await valueOf(`select vacuum_count::int from pg_stat_user_tables where relname = 'notes'`)).toBe(1);
  expect(await checkpoint()).toBe(before);

  await run(`select pg_logical_emit_message(true, 'filler', repeat('x', 1000000)) from generate_series(1, 60)`);
  const endHold = await takeHold(backing.db, 'checkpoints');
  await backing.maintain();
  expect(await checkpoint()).toBe(before);
  await endHold();
  await backing.maintain();
  expect(await checkpoint()).not.toBe(before);
});

test('upkeep waits for long work, but not for ever', async () => {
  const analyses = () => valueOf(`select analyze_count::int from pg_stat_user_tables where relname = 'notes'`);
  const before = await analyses();
  await run(`insert into notes select n, 'x' from generate_series(1, 20000) n`);
  const counts = [];
  for (let round = 0; round < 7; round += 1) {
    await backing.giveWay();
    await backing.maintain();
    counts.push((await analyses()) - before);
  }
  expect(counts).toEqual([0, 0, 0, 0, 0, 0, 1]);
});

test("a large table's vacuum waits for a lull, until half of it is dead", () => {
  const table = { pages: 30_000, knownPages: 30_000, knownRows: 1e6, changedRows: 0, deadRows: 2e5, newRows: 0 };
  expect([choreFor(table, false), choreFor(table, true)]).toEqual([undefined, 'vacuum']);
  expect(choreFor({ ...table, deadRows: 1.1e6 }, false)).toBe('vacuum');
});

test('a second opening of the folder is refused', async () => {
  await expect(open()).rejects.toThrow(`Another server is using ${DATA_DIR}`);
});

test.skipIf(process.platform === 'win32')('a holder in another container is seen through the folder', async () => {
  const folder = join(scratchFolder(), 'long'.repeat(40));
  fs.mkdirSync(folder);
  const release = await claimFolderSocket(folder, (peer) => peer.destroy());
  await expect(lockFolder(folder)).rejects.toThrow('Another server is using');
  await release();
  await (
    await lockFolder(folder)
  )();
});

test('data from a newer version is refused', async () => {
  await run('insert into housekeeping.migrations values (99999999999999)');
  await backing.close();
  backing = { close: () => {} };
  fs.writeFileSync(join(DATA_DIR, 'database/postmaster.pid'), '');
  await expect(open()).rejects.toThrow('The database was written by a newer version');
});
