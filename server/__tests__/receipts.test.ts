import { seoulDate, shiftDate } from '@flower/domain/dates';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { photoKeys } from '../core/photos';
import { addWholesaler, enteredReceipt, entryBody, uploadedReceipt, verifiedOwner } from './support/client';
import { connectSocket, useServer } from './support/server';

const server = useServer();
let owner, wholesaler;
beforeAll(async () => {
  owner = await verifiedOwner(server.operator);
  wholesaler = await addWholesaler(server.operator, { defaultTaxType: 'taxable' });
});

const isStored = (url) =>
  server.services.store.get(photoKeys(url).photo).then(
    () => true,
    () => false,
  );
const newReceipt = async (fields = {}) => ({
  id: randomUUID(),
  photoUrl: await owner.upload(),
  purchaseDate: '2026-05-01',
  ...fields,
});

test("a new receipt keeps its calendar date and takes its wholesaler's tax type", async () => {
  const receipt = await uploadedReceipt(owner, { wholesalerId: wholesaler.id, purchaseDate: '2026-05-01' });
  expect(receipt).toMatchObject({
    status: 'uploaded',
    purchaseDate: '2026-05-01',
    taxType: 'taxable',
    wholesalerName: wholesaler.name,
  });
  const idsIn = async (month) => (await owner.get(`/receipts?month=${month}`)).items.map(({ id }) => id);
  expect(await idsIn('2026-05')).toContain(receipt.id);
  expect(await idsIn('2026-04')).not.toContain(receipt.id);
});

test('sending a receipt again, even at once or with a second upload, gives one receipt', async () => {
  const body = await newReceipt();
  const replies = await Promise.all([1, 2, 3].map(() => owner.post('/receipts', body)));
  replies.push(await owner.post('/receipts', { ...body, photoUrl: await owner.upload() }));
  expect(new Set(replies.map((reply) => JSON.stringify(reply))).size).toBe(1);
});

test("another shop's id never matches, and a deleted receipt stays deleted", async () => {
  const body = await newReceipt();
  await owner.post('/receipts', body);
  const other = await verifiedOwner(server.operator);
  const clash = await other.send('POST', '/receipts', { ...body, photoUrl: await other.upload() });
  expect(clash).toMatchObject({ status: 409, body: { code: 'receipt_id_taken' } });

  await owner.delete(`/receipts/${body.id}`);
  expect(await owner.send('POST', '/receipts', body)).toMatchObject({ status: 409, body: { code: 'receipt_deleted' } });
  expect((await owner.send('GET', `/receipts/${body.id}`)).status).toBe(404);
});

test.each([
  ['purchaseDate', shiftDate(seoulDate(), 2)],
  ['purchaseDate', '2026-02-30'],
  ['wholesalerId', randomUUID()],
  ['photoUrl', `/media/${randomUUID()}`],
  ['photoUrl', 'https://example.com/a.jpg'],
])('%s %s is refused by name', async (field, value) => {
  const reply = await owner.send('POST', '/receipts', await newReceipt({ [field]: value }));
  expect(reply.status).toBe(400);
  expect(Object.keys(reply.body.fields)).toEqual([field]);
});

test('a shared photo goes with the last of its receipts', async () => {
  const first = await uploadedReceipt(owner);
  const second = await uploadedReceipt(owner, { photoUrl: first.photoUrl });
  await owner.delete(`/receipts/${first.id}`);
  expect((await owner.send('GET', first.photoUrl)).status).toBe(200);
  await owner.delete(`/receipts/${second.id}`);
  expect((await owner.send('GET', first.photoUrl)).status).toBe(404);
  await expect.poll(() => isStored(first.photoUrl)).toBe(false);
});

test('the owner edits only until it is entered, and hears of the entry', async () => {
  const { id } = await uploadedReceipt(owner);
  const edited = await owner.patch(`/receipts/${id}`, { purchaseDate: '2026-03-02', wholesalerId: wholesaler.id });
  expect(edited).toMatchObject({ purchaseDate: '2026-03-02', wholesalerId: wholesaler.id });
  const socket = await connectSocket(owner);
  await server.operator.put(`/receipts/${id}/entry`, entryBody({ wholesalerId: wholesaler.id }));
  await expect.poll(() => socket.heard.flatMap(([, { topics }]) => topics)).toContain('receipts');
  expect((await owner.send('PATCH', `/receipts/${id}`, { purchaseDate: '2026-03-03' })).status).toBe(409);
});

test('a retake returns a rejected receipt to the queue, drops the old photo and may be repeated', async () => {
  const receipt = await enteredReceipt(server.operator, owner, { wholesalerId: wholesaler.id });
  const path = `/receipts/${receipt.id}`;
  const photoUrl = await owner.upload();
  expect((await owner.send('PATCH', path, { photoUrl })).body.code).toBe('receipt_not_rejected');
  await server.operator.post(`${path}/reject`, { rejectReason: '흐려요' });
  const retaken = await owner.patch(path, { photoUrl });
  expect(retaken).toMatchObject({ status: 'uploaded', photoUrl, rejectReason: null, totalAmount: 0, lines: [] });
  expect(await owner.patch(path, { photoUrl })).toEqual(retaken);
  await expect.poll(() => isStored(receipt.photoUrl)).toBe(false);
});

test('fields sent beside the photo that a receipt already has are saved or refused, never ignored', async () => {
  const { id, photoUrl } = await uploadedReceipt(owner);
  const path = `/receipts/${id}`;
  const visit = { purchaseDate: '2026-03-02', wholesalerId: wholesaler.id };
  expect(await owner.patch(path, { photoUrl, ...visit })).toMatchObject(visit);
  await server.operator.put(`${path}/entry`, entryBody({ ...visit, taxType: 'exempt' }));
  expect(await owner.patch(path, { photoUrl, ...visit, note: '카드' })).toMatchObject({
    taxType: 'exempt',
    note: '카드',
  });
  const moved = await owner.send('PATCH', path, { photoUrl, purchaseDate: '2026-03-03' });
  expect(moved.body.code).toBe('receipt_not_editable');
});

test('pages run newest first with no gap or repeat, and a made-up cursor is refused', async () => {
  const shopper = await verifiedOwner(server.operator);
  const dates = ['2026-01-02', '2026-03-01', '2026-01-02', '2025-12-31', '2026-01-02'];
  for (const purchaseDate of dates) await uploadedReceipt(shopper, { purchaseDate });
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await shopper.get(`/receipts?limit=2&cursor=${cursor}`);
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(seen.map((receipt) => receipt.purchaseDate)).toEqual(dates.toSorted().reverse());
  expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
  expect((await shopper.send('GET', '/receipts?cursor=WyJ4Il0')).body.code).toBe('bad_cursor');
});
