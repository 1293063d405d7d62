import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLog } from '../log';
import { addWholesaler, enteredReceipt, uploadedReceipt, verifiedOwner } from './support/client';
import { useServer } from './support/server';

const lines = [];
const server = useServer({}, createLog('error', { write: (line) => lines.push(JSON.parse(line)) }));

const crash = {
  kind: 'fatal',
  platform: 'android',
  appVersion: '1.0.0',
  lastScreen: '(stack)/receipt/[id]',
  errorName: 'TypeError',
  frames: ['index.android.bundle:1:20431'],
};
const report = async (fields) => (await server.stranger.send('POST', '/crash-reports', { ...crash, ...fields })).status;

test('a crash report has no field that takes personal text', async () => {
  for (const text of ['새벽꽃집', 'owner@example.com'])
    for (const field of Object.keys(crash))
      expect(await report({ [field]: field === 'frames' ? [text] : text })).toBe(400);
  expect(lines).toEqual([]);
});

test('ten crashes from one address are logged, without whatever else came with them', async () => {
  const statuses = await Promise.all(Array.from({ length: 12 }, () => report({ message: '홍길동' })));
  expect(statuses.sort()).toEqual([...Array(10).fill(200), 429, 429]);
  expect(lines.map((line) => [line.msg, line.crash])).toEqual(Array(10).fill(['the app crashed', crash]));
});

test("the time from photo to entry is the median of the week's entries", async () => {
  const { operator, services } = server;
  const owner = await verifiedOwner(operator);
  const { id: wholesalerId } = await addWholesaler(operator);
  await uploadedReceipt(owner);
  expect(await operator.get('/queue/pace')).toEqual({ enteredCount: 0, medianSeconds: null });

  for (const [minutes, daysAgo] of [
    [10, 0],
    [30, 6],
    [600, 1],
    [9000, 8],
  ]) {
    const { id } = await enteredReceipt(operator, owner, { wholesalerId, amount: minutes * 100 });
    const at = Date.now() - daysAgo * 86_400_000;
    const [entered, arrived] = [at, at - minutes * 60_000].map((ms) => new Date(ms).toISOString());
    await services.db.execute(sql`update receipt_changes set at = ${entered} where receipt_id = ${id}`);
    await services.db.execute(sql`update receipts set created_at = ${arrived} where id = ${id}`);
  }
  expect(await operator.get('/queue/pace')).toEqual({ enteredCount: 3, medianSeconds: 1800 });
});
