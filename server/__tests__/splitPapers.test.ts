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
  const { owner, split, reject, retake } = await setUp();
  const halves = Object.values(await split(await uploadedReceipt(owner)));
  for (const half of halves) await reject(half);
  const again = await split(await retake(halves[which]));
  expect(again.rest.paperId).toBe(again.entered.paperId);
  expect((await owner.get('/receipts')).items.map(({ id }) => id).sort()).toEqual(
    [again.entered.id, again.rest.id].sort(),
  );
});

const [ROSES, VASE] = [
  { itemName: '장미', amount: 50_000 },
  { itemName: '화병', amount: 10_000 },
];
const save = ({ id }, body) => server.operator.send('PUT', `/receipts/${id}/entry`, body);
const restOf = ({ wholesalerId }, fields = {}) =>
  entryBody({ wholesalerId, taxType: 'taxable', lines: [VASE], ...fields });

test("a whole paper typed before a colleague's split is refused, even with the latest version", async () => {
  const { owner, entry, split } = await setUp();
  const { entered, rest } = await split(await uploadedReceipt(owner));
  expect((await save(rest, restOf(entry, { taxType: 'exempt' }))).body.code).toBe('same_tax_type');
  await save(rest, restOf(entry));

  const whole = entryBody({ wholesalerId: entry.wholesalerId, lines: [ROSES, VASE], version: entered.version });
  expect((await save(entered, whole)).body.code).toBe('receipt_was_split');
  expect((await save(entered, { ...entry, paperId: null })).body.code).toBe('receipt_was_split');
  expect((await owner.get('/receipts?totals=true')).totals.totalAmount).toBe(61_000);
  expect((await save(entered, entry)).body.otherHalf).toEqual({
    id: rest.id,
    status: 'entered',
    taxType: 'taxable',
    totalAmount: 11_000,
  });
});

test('a date or wholesaler changed on one half moves both, and each keeps its tax type', async () => {
  const { owner, entry, split } = await setUp();
  const { entered, rest } = await split(await uploadedReceipt(owner));
  const expectBoth = async (visit) =>
    expect([await owner.get(`/receipts/${entered.id}`), await owner.get(`/receipts/${rest.id}`)]).toMatchObject([
      { ...visit, taxType: 'exempt' },
      { ...visit, taxType: 'taxable' },
    ]);

  const hers = { purchaseDate: '2026-03-02', wholesalerId: (await addWholesaler(server.operator)).id };
  await owner.patch(`/receipts/${rest.id}`, hers);
  expect((await owner.send('PATCH', `/receipts/${rest.id}`, { wholesalerId: null })).status).toBe(400);
  await expectBoth(hers);
  await save(rest, restOf(entry, { purchaseDate: '2026-03-05' }));
  await expectBoth({ purchaseDate: '2026-03-05', wholesalerId: entry.wholesalerId });
});

test('a half can be neither moved nor deleted by the owner while the other is on an invoice', async () => {
  const { owner, split } = await setUp();
  const { rest } = await split(await uploadedReceipt(owner));
  await server.operator.post('/invoices', { yearMonth: rest.purchaseDate.slice(0, 7), shopId: owner.shop.id });
  expect((await owner.send('PATCH', `/receipts/${rest.id}`, { purchaseDate: '2026-03-02' })).status).toBe(409);
  expect((await owner.send('DELETE', `/receipts/${rest.id}`)).body.code).toBe('receipt_invoiced');
});

test('a split sent again returns the same halves, and joining them undoes it', async () => {
  const { operator } = server;
  const { owner, entry } = await setUp();
  const { id, version } = await uploadedReceipt(owner, { pageUrls: [await owner.upload()], note: '카드' });
  const body = { ...entry, version, paperId: null, saveId: randomUUID(), restId: randomUUID() };
  const halves = await operator.post(`/receipts/${id}/split`, body);
  const { pageUrls } = halves.entered;
  expect(halves.rest).toMatchObject({ id: body.restId, version: 1, pageUrls, note: '카드' });
  expect(await operator.post(`/receipts/${id}/split`, body)).toEqual(halves);

  const whole = await operator.post(`/receipts/${id}/join`, { otherId: body.restId });
  expect(whole).toMatchObject({ paperId: null, otherHalf: null, pageUrls, note: '카드', recheck: 'sheets' });
  expect((await save(whole, { ...entry, paperId: id })).body.code).toBe('split_was_undone');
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
