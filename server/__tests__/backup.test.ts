// On the embedded set-up. Under `npm run test:cluster`, cluster/moving.cluster.ts takes backups between the two.
import { sql } from 'drizzle-orm';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openBacking } from '../backing';
import { backUp } from '../backup/backup';
import { writeRecords } from '../backup/records';
import { restore } from '../backup/restore';
import { openSource } from '../backup/source';
import { answerCall } from '../commands/answerCall';
import { isHeld } from '../db/holds';
import { photoKeys } from '../core/photos';
import { sendDeliveries } from '../features/mail/outbox';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { memoryStore } from '../storage/memory';
import { removeFiles } from '../core/fileRemoval';
import { signIn, uploadedReceipt } from './support/client';
import { launchCommand, runCommand, scratchFolder } from './support/command';
import { contentsOf, withBacking } from './support/contents';
import { TEST_ENV } from './support/server';
import { startSmtp } from './support/smtp';
import { tellStory } from './support/story';

const root = mkdtempSync(join(tmpdir(), 'flower-test-'));
const [DATA_DIR, BACKUP] = [join(root, 'data'), join(root, 'backup')];
let smtp, settings, server, owner, original;
const into = (folder) => readSettings({ DATA_DIR: folder });

beforeAll(async () => {
  smtp = await startSmtp();
  settings = readSettings({ ...TEST_ENV, DATA_DIR, SMTP_URL: smtp.url, MAIL_FROM: 'invoices@example.com' });
  const backing = await openBacking(settings, (peer) => answerCall(peer, async () => backing));
  server = await startServer(settings, backing);
  owner = await tellStory(await signIn(server.url));
  // Uploads that never finished, enough of them to fill more than one part.
  await backing.db.execute(sql`insert into photos select '/media/' || gen_random_uuid(), ${owner.shop.ownerId}, ''
    from generate_series(1, 2500)`);
  await Promise.all([removeFiles, sendDeliveries].map(server.services.jobs.wake));
  original = await contentsOf(backing);
  await backUp(settings, BACKUP);
});
afterAll(async () => {
  await Promise.all([server?.close(), smtp.close()]);
  rmSync(root, { recursive: true });
});

test('a damaged backup is refused, no server starts on the half restore, and a good copy completes it', async () => {
  const [copy, target] = [scratchFolder(), scratchFolder()];
  cpSync(BACKUP, copy, { recursive: true });
  const photo = `files/${photoKeys(owner.shop.certPhotoUrl).photo}`;
  writeFileSync(join(copy, photo), 'altered');
  await expect(restore(into(target), copy)).rejects.toThrow(`The backup is damaged: ${photo}`);
  cpSync(join(BACKUP, photo), join(copy, photo));
  rmSync(join(copy, 'records/users/1.json.gz'));
  await expect(restore(into(target), copy)).rejects.toThrow('damaged: records/users/1.json.gz');
  await expect(openBacking(into(target))).rejects.toThrow('has not finished');

  await restore(into(target), BACKUP);
  await withBacking({ DATA_DIR: target }, async (restored) => {
    expect(Object.keys(original.files).length).toBeGreaterThan(10);
    expect(await contentsOf(restored)).toEqual(original);
    const { rows } = await restored.db.execute(
      sql`select nextval(pg_get_serial_sequence('receipt_changes', 'id')) > max(id) as unused from receipt_changes`,
    );
    expect(rows).toEqual([{ unused: true }]);
  });
  await expect(restore(into(target), BACKUP)).rejects.toThrow('never overwrites data');
});

test('every stored file but the photos is named by a record in the way that a backup looks for', async () => {
  const { fileKeys } = await server.services.db.transaction((tx) => writeRecords(tx, memoryStore()));
  const others = Object.keys(original.files).filter((key) => !key.startsWith('photos/'));
  expect(others).not.toEqual([]);
  expect(fileKeys).toEqual(new Set(others));
});

test('neither command overwrites anything, and a backup from a newer version is refused', async () => {
  await expect(backUp(settings, BACKUP)).rejects.toThrow('is not empty');
  await expect(restore(settings, BACKUP)).rejects.toThrow('Another server is using');
  const newer = scratchFolder();
  const manifest = JSON.parse(readFileSync(join(BACKUP, 'manifest.json'), 'utf8'));
  writeFileSync(
    join(newer, 'manifest.json'),
    JSON.stringify({ ...manifest, migrations: [...manifest.migrations, 9e13] }),
  );
  await expect(restore(into(join(newer, 'data')), newer)).rejects.toThrow('newer version');
});

test('a photo deleted during a backup stays in the store until the backup ends', async () => {
  const { db, jobs, store } = server.services;
  const receipt = await uploadedReceipt(owner);
  const { photo } = photoKeys(receipt.photoUrl);
  const source = await openSource(settings, join(scratchFolder(), 'copy'));
  await owner.delete(`/receipts/${receipt.id}`);
  await jobs.wake(removeFiles);
  expect((await source.db.execute(sql`select from receipts where id = ${receipt.id}`)).rows).toHaveLength(1);
  expect((await store.get(photo)).length).toBeGreaterThan(0);

  await source.close();
  await expect.poll(() => isHeld(db, 'fileRemoval')).toBe(false);
  await jobs.wake(removeFiles);
  await expect(store.get(photo)).rejects.toThrow('No file');
});

test('a killed backup does not look complete, and lets go of the server', async () => {
  const folder = scratchFolder();
  const running = launchCommand(['backup', join(folder, 'backup')], { DATA_DIR });
  await expect.poll(() => isHeld(server.services.db, 'fileRemoval'), { interval: 10 }).toBe(true);
  await running.stop('SIGKILL');
  expect(readdirSync(folder)).toEqual([expect.stringMatching(/^backup\.unfinished-/)]);
  await expect(restore(into(scratchFolder()), join(folder, readdirSync(folder)[0]))).rejects.toThrow(
    'not a complete backup',
  );
  await expect.poll(() => isHeld(server.services.db, 'fileRemoval')).toBe(false);
});

test('a photo that the store has lost is reported, and the rest is backed up, with the server stopped too', async () => {
  const { photo } = photoKeys(owner.shop.certPhotoUrl);
  await server.services.store.delete(photo);
  await server.close();
  const folder = join(scratchFolder(), 'backup');
  expect(await runCommand(['backup', folder], { DATA_DIR })).toMatchObject({
    code: 1,
    output: expect.stringMatching('lostFiles'),
  });
  expect(JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8')).lostFiles).toEqual([photo]);
  expect(existsSync(join(folder, 'records/receipts/1.json.gz'))).toBe(true);
});
