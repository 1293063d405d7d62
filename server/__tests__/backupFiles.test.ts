import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCommand, scratchFolder } from './support/command';
import { withBacking } from './support/contents';
import { startOldS3 } from './support/oldS3';

const newKey = () => `forms/${randomUUID()}.pdf`;

test('a backup follows the records of a table that it has never heard of, on a store that pages the old way', async () => {
  const [folder, s3] = [scratchFolder(), await startOldS3({ pageSize: 10 })];
  const env = { DATA_DIR: join(folder, 'data'), ...s3.env };
  const [named, unnamed, lost] = [15, 15, 2].map((length) => Array.from({ length }, newKey));
  await withBacking(env, async ({ db, store }) => {
    await db.execute(sql`create table forms (scan_key text, pages jsonb, note text)`);
    for (const key of [...named, ...unnamed]) await store.put(key, Buffer.from(key));
    for (const key of [...named, ...named, lost[0]]) await db.execute(sql`insert into forms values (${key})`);
    const [pages, typed] = [lost[1], newKey()].map((fileKey) => JSON.stringify([{ fileKey }]));
    await db.execute(sql`insert into forms values (null, ${pages}::text::jsonb, ${typed})`);
  });

  const backup = join(folder, 'backup');
  expect(await runCommand(['backup', backup], env)).toEqual({
    code: 1,
    output: expect.stringContaining('The backup is incomplete. The store lacked 2 of the files'),
  });
  const { files, lostFiles } = JSON.parse(readFileSync(join(backup, 'manifest.json'), 'utf8'));
  expect([files, lostFiles.sort()]).toEqual([30, lost.sort()]);
  expect(readdirSync(join(backup, 'files/forms'))).toHaveLength(30);
});

test('a data folder of another PostgreSQL version is left alone, with the way forward', async () => {
  const DATA_DIR = scratchFolder();
  mkdirSync(join(DATA_DIR, 'database'));
  writeFileSync(join(DATA_DIR, 'database/PG_VERSION'), '16\n');
  await expect(withBacking({ DATA_DIR }, () => {})).rejects.toThrow(/PostgreSQL 16.*"backup".*"restore"/);
  expect(readdirSync(join(DATA_DIR, 'database'))).toEqual(['PG_VERSION']);
});
