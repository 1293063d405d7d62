import { seoulDate } from '@flower/domain/dates';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addWholesaler, entryBody, uploadedReceipt, verifiedOwner } from './support/client';
import { useServer } from './support/server';

const server = useServer();

async function setUp() {
  const { operator } = server;
  const owner = await verifiedOwner(operator);
  const entry = entryBody({ wholesalerId: (await addWholesaler(operator)).id });
  return {
    owner,
    entry,
    split: ({ id }) => operator.post(`/receipts/${id}/split`, entry),
    reject: ({ id }) => operator.post(`/receipts/${id}/reject`, { rejectReason: '흐려요' }),
    retake: async ({ id }) => owner.patch(`/receipts/${id}`, { photoUrl: await owner.upload() }),
  };
}

test.each([0, 1])('with both halves rejected, a retake of half %i is split anew and counts once', async (which) => {
  const { owner, entry, split, reject, retake } = await setUp();
  const halves = Object.values(await split(await uploadedReceipt(owner)));
  for (const half of halves) await reject(half);
  const again = await split(await retake(halves[which]));
  expect(again.rest.paperId).toBe(again.entered.paperId);

  const { id } = await retake(halves[1 - which]);
  const twice = await server.operator.send('PUT', `/receipts/${id}/entry`, { ...entry, distinctFrom: [] });
  expect(twice.body.code).toBe('probable_duplicate');
});

test('two retakes of one rejected paper are checked against each other', async () => {
  const { owner, entry, split, reject, retake } = await setUp();
  const halves = Object.values(await split(await uploadedReceipt(owner)));
  for (const half of halves) await reject(half);
  for (const half of halves) await retake(half);
  const enter = ({ id }) => server.operator.send('PUT', `/receipts/${id}/entry`, { ...entry, distinctFrom: [] });
  expect((await enter(halves[0])).status).toBe(200);
  expect((await enter(halves[1])).body.code).toBe('probable_duplicate');
});

test('a split paper is in exactly one count of its scan batch', async () => {
  const { operator } = server;
  const { owner, split, reject } = await setUp();
  const { id } = await owner.post('/scan-requests', { fromDate: seoulDate(), estCount: 1, returnOption: 'discard' });
  const path = `/scan-requests/${id}`;
  await operator.patch(path, { status: 'received' });
  const { entered, rest } = await split(
    await operator.post(`${path}/receipts`, { id: randomUUID(), photoUrl: await operator.upload() }),
  );
  expect(await owner.get(path)).toMatchObject({ registeredCount: 0, processingCount: 1, rejectedCount: 0 });
  await reject(rest);
  expect(await owner.get(path)).toMatchObject({ registeredCount: 1, processingCount: 0, rejectedCount: 0 });
  await reject(entered);
  expect(await owner.get(path)).toMatchObject({ registeredCount: 0, processingCount: 0, rejectedCount: 1 });
});
