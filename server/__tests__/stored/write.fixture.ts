// `npm run fixture`: keeps a data folder and a backup as this version writes them, with what their owner sees.
import { sql } from 'drizzle-orm';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { packagePath } from '../../paths';
import { signIn } from '../support/client';
import { mailServer, runCommand, scratchFolder, serverProcess } from '../support/command';
import { withBacking } from '../support/contents';
import { readStory, tellStory } from '../support/story';
import { ARCHIVES, packFolder } from './archive';
import { leaveUnfinished } from './unfinished';

/** PostgreSQL's two template databases, which the server never opens. */
const TEMPLATES = ['base/1', 'base/4'];

/** Most of the folder is those, and a log that a clean stop no longer needs. One segment stays, nearly all zeros. */
async function shedBulk(DATA_DIR) {
  const current = await withBacking({ DATA_DIR }, async ({ db }) => {
    await db.execute(sql`select pg_switch_wal()`);
    await db.execute(sql`checkpoint`);
    return (await db.execute(sql`select pg_walfile_name(pg_current_wal_lsn()) as name`)).rows[0].name;
  });
  const log = join(DATA_DIR, 'database/pg_wal');
  for (const name of readdirSync(log)) if (/^[0-9A-F]{24}$/.test(name) && name !== current) rmSync(join(log, name));
  for (const name of TEMPLATES) rmSync(join(DATA_DIR, 'database', name), { recursive: true });
}

test('write the fixture of this version', async () => {
  const [folder, smtp] = [scratchFolder(), await mailServer()];
  const DATA_DIR = join(folder, 'data');
  const server = await serverProcess({ DATA_DIR, ...smtp.env });
  const { credentials } = await tellStory(await signIn(server.url));
  const story = await readStory(server.url, credentials);
  const unfinished = await leaveUnfinished(await signIn(server.url), smtp, DATA_DIR);
  writeFileSync(join(folder, 'story.json'), JSON.stringify({ credentials, story, unfinished }));
  expect(await server.stop()).toBe(0);
  expect(await runCommand(['backup', join(folder, 'backup')], { DATA_DIR })).toMatchObject({ code: 0 });
  await shedBulk(DATA_DIR);

  const archive = packFolder(folder);
  console.log(`${archive.length} bytes`);
  expect(archive.length).toBeLessThan(2_000_000);
  const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8'));
  mkdirSync(ARCHIVES, { recursive: true });
  writeFileSync(join(ARCHIVES, `${version}.br`), archive);
});
