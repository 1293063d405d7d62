import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openBacking } from '../../backing';
import { startServer } from '../../server';
import { readSettings } from '../../settings';
import { withBacking } from '../support/contents';
import { connectSocket, useServer } from '../support/server';

const server = useServer();

test('options in the address add to our settings', async () => {
  const DATABASE_URL = `${server.services.settings.DATABASE_URL}?options=-c%20work_mem%3D9MB`;
  const { rows } = await withBacking({ DATABASE_URL }, ({ db }) =>
    db.execute(sql`select current_setting('timezone') as zone, current_setting('work_mem') as memory`),
  );
  expect(rows).toEqual([{ zone: 'UTC', memory: '9MB' }]);
});

test('a database that is not in UTF-8 is refused at the start', async () => {
  const { db, settings } = server.services;
  await db.execute(sql`create database korean encoding 'EUC_KR' template template0`);
  const DATABASE_URL = new URL('korean', settings.DATABASE_URL).href;
  await expect(openBacking(readSettings({ DATABASE_URL }))).rejects.toThrow('is in EUC_KR, and must be in UTF8');
});

test("events of every size around NOTIFY's limit reach another server", async () => {
  const { settings } = server.services;
  const other = await startServer(settings, await openBacking(settings));
  onTestFinished(other.close);
  const socket = await connectSocket(server.operator);
  const sizes = Array.from({ length: 300 }, (_, index) => 7701 + index);
  for (const size of sizes) other.services.live.io.emit('filler', 'x'.repeat(size));
  const heard = () => socket.heard.filter(([name]) => name === 'filler').map(([, text]) => text.length);
  await expect.poll(() => heard().sort()).toEqual(sizes);
});
