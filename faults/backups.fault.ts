import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { client, signIn, uploadedReceipt, verifiedOwner } from '../server/__tests__/support/client';
import {
  launchCommand,
  mailServer,
  runCommand,
  scratchFolder,
  serverProcess,
} from '../server/__tests__/support/command';
import { startTrade } from '../server/__tests__/support/trade';

test('a backup amid writes and deletions, restored with a kill on the way', async () => {
  const [folder, smtp] = [scratchFolder(), await mailServer()];
  const [live, backup, restored] = ['live', 'backup', 'restored'].map((name) => join(folder, name));
  const server = await serverProcess({ DATA_DIR: live, ...smtp.env });
  const trade = await startTrade([server.url], smtp);
  const fickle = await verifiedOwner(trade.operator);
  const kept = await Promise.all(Array.from({ length: 20 }, () => uploadedReceipt(fickle)));
  await trade.carryOn(300);

  const before = [...trade.purchases];
  const backingUp = launchCommand(['backup', backup], { DATA_DIR: live });
  while (backingUp.child.exitCode === null) {
    kept.push(await uploadedReceipt(fickle));
    await fickle.delete(`/receipts/${kept.shift().id}`);
  }
  expect([await backingUp.exited, backingUp.output]).toEqual([0, expect.stringMatching('Backed up')]);
  console.log(backingUp.output, await trade.finish());
  expect(trade.setbacks).toEqual({});

  const restoring = launchCommand(['restore', backup], { DATA_DIR: restored });
  await expect.poll(() => existsSync(join(restored, 'files')), { interval: 1, timeout: 120_000 }).toBe(true);
  await restoring.stop('SIGKILL');
  expect((await runCommand(['serve'], { DATA_DIR: restored, PORT: '0' })).output).toMatch('has not finished');
  expect(await runCommand(['restore', backup], { DATA_DIR: restored })).toMatchObject({ code: 0 });

  const { url } = await serverProcess({ DATA_DIR: restored });
  const operator = await signIn(url);
  for (const { id, photo, amount } of before) {
    const receipt = await operator.get(`/receipts/${id}`);
    expect([receipt.totalAmount, (await operator.get(receipt.photoUrl)).equals(photo)]).toEqual([amount, true]);
  }
  const { items } = await client(url, fickle.token).get('/receipts');
  expect(items.length).toBeOneOf([20, 21]);
  for (const { photoUrl } of items) await operator.get(photoUrl);
});
