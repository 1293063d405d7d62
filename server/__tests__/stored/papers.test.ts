import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openUnmigrated } from '../../backing';
import { restore } from '../../backup/restore';
import { readSettings } from '../../settings';
import { CLUSTER, newClusterEnv } from '../support/backing';
import { signIn } from '../support/client';
import { scratchFolder, serverProcess } from '../support/command';
import { ARCHIVES, unpackFolder } from './archive';

/** Restores the release's backup, lets `mishap` write to it as that release could have, and upgrades it. */
async function upgrade(mishap?) {
  const folder = scratchFolder();
  unpackFolder(readFileSync(join(ARCHIVES, 'b38ff65.br')), folder);
  const { unfinished } = JSON.parse(readFileSync(join(folder, 'story.json'), 'utf8'));
  const env = CLUSTER ? await newClusterEnv() : { DATA_DIR: join(folder, 'restored') };
  await restore(readSettings(env), join(folder, 'backup'));
  if (mishap) {
    const { db, close } = await openUnmigrated(readSettings(env));
    await mishap(db, unfinished).finally(close);
  }
  const owner = await signIn((await serverProcess(env)).url, unfinished.credentials);
  const { originalId, copyId, restId } = unfinished;
  return Promise.all([originalId, copyId, restId].map((id) => owner.get(`/receipts/${id}`)));
}

test("b38ff65's duplicate names its original, and its half a split knows the other half", async () => {
  const [original, copy, rest] = await upgrade();
  expect(copy).toMatchObject({ status: 'rejected', duplicate: true, duplicateOf: original.id });
  expect(original).toMatchObject({ totalAmount: 20_000, copyCount: 1, pageUrls: [] });
  expect(rest).toMatchObject({ status: 'uploaded', taxType: 'taxable', otherHalf: { totalAmount: 30_000 } });
});

test("copies rejected as each other's duplicate return to the queue, and halves that were parted meet again", async () => {
  const [original, copy, rest] = await upgrade(async (db, { originalId, restId }) => {
    await db.execute(sql`update receipts set status = 'rejected', duplicate = true, reject_reason = '중복',
      supply_amount = 0, total_amount = 0 where id = ${originalId}`);
    await db.execute(sql`update receipts set purchase_date = '2025-07-09', tax_type = 'exempt' where id = ${restId}`);
  });
  for (const receipt of [original, copy])
    expect(receipt).toMatchObject({ status: 'uploaded', duplicate: false, rejectReason: null });
  expect(rest).toMatchObject({ purchaseDate: '2025-07-02', taxType: 'taxable' });
});
