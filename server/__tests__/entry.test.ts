import { seoulDate, shiftDate } from '@flower/domain/dates';
import { UNREADABLE_ITEM } from '@flower/domain/entry';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  addWholesaler,
  enteredReceipt,
  entryBody,
  newPhoto,
  OPERATOR,
  uploadedReceipt,
  verifiedOwner,
} from './support/client';
import { useServer } from './support/server';

const server = useServer();
let operator, owner, wholesaler;
beforeAll(async () => {
  operator = server.operator;
  owner = await verifiedOwner(operator);
});
beforeEach(async () => {
  wholesaler = await addWholesaler(operator);
});

const body = (fields = {}) => entryBody({ wholesalerId: wholesaler.id, ...fields });
const enter = (id, fields?) => operator.send('PUT', `/receipts/${id}/entry`, body(fields));
const saved = (fields = {}) => enteredReceipt(operator, owner, { wholesalerId: wholesaler.id, ...fields });
const history = async (id) => (await operator.get(`/receipts/${id}/history`)).items;
const linesOf = (...amounts) => amounts.map((amount) => ({ itemName: '리본', amount }));
const lookalikes = async (id, purchaseDate = seoulDate()) =>
  (await operator.get(`/receipts/${id}/lookalikes?wholesalerId=${wholesaler.id}&purchaseDate=${purchaseDate}`))
    .lookalikes;

describe('entry', () => {
  test('the owner sees the lines and amounts that were entered, in composed form', async () => {
    const lines = [
      { itemName: '포장지'.normalize('NFD'), quantity: 2, unitPrice: 12_500, amount: 25_005 },
      ...linesOf(-5000),
    ];
    const { id } = await saved({ taxType: 'taxable', evidence: 'card', lines });
    expect(await owner.get(`/receipts/${id}`)).toMatchObject({
      status: 'entered',
      evidence: 'card',
      supplyAmount: 20_005,
      vatAmount: 2001,
      totalAmount: 22_006,
      lines: [
        { itemName: '포장지', quantity: 2, unitPrice: 12_500 },
        { quantity: null, amount: -5000 },
      ],
    });
  });

  test.each([
    ['lines_mismatch', { lines: linesOf(48_000), supplyAmount: 50_000 }],
    ['vat_on_exempt', { vatIncluded: true, totalAmount: 50_000 }],
    ['unknown_wholesaler', { wholesalerId: '00000000-0000-4000-8000-000000000000' }],
    ['invalid', { purchaseDate: shiftDate(seoulDate(), 2) }],
    ['invalid', { lines: [] }],
    ['invalid', { amount: 0.5 }],
  ])('%s is refused and nothing changes: %j', async (code, fields) => {
    const { id } = await uploadedReceipt(owner);
    expect(await enter(id, fields)).toMatchObject({ status: 400, body: { code } });
    expect(await owner.get(`/receipts/${id}`)).toMatchObject({ status: 'uploaded', version: 1, lines: [] });
    expect(await history(id)).toEqual([]);
  });

  test('prices that include VAT keep their total and their printed amounts', async () => {
    const lines = linesOf(3980, -3980, 3980);
    const receipt = await saved({
      taxType: 'taxable',
      vatIncluded: true,
      totalAmount: 3980,
      supplyAmount: undefined,
      lines,
    });
    expect(receipt).toMatchObject({ supplyAmount: 3618, vatAmount: 362, totalAmount: 3980 });
    expect(receipt.lines.map((line) => [line.amount, line.printedAmount])).toEqual([
      [3618, 3980],
      [-3618, -3980],
      [3618, 3980],
    ]);
  });

  test('of two saves from one version, one wins and the other gets a 409', async () => {
    const { id, version } = await uploadedReceipt(owner);
    const replies = await Promise.all([1000, 2000].map((amount) => enter(id, { amount, version })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const winner = replies.find(({ status }) => status === 200).body;
    expect((await owner.get(`/receipts/${id}`)).totalAmount).toBe(winner.totalAmount);
    const rejection = await operator.send('POST', `/receipts/${id}/reject`, { rejectReason: '흐림', version });
    expect(rejection.body.code).toBe('stale_version');
  });

  test('a rejection needs a reason, and takes the amounts out of the totals', async () => {
    const [original, { id }] = [await saved(), await saved()];
    expect((await operator.send('POST', `/receipts/${id}/reject`, { rejectReason: ' ' })).status).toBe(400);
    expect(await operator.post(`/receipts/${id}/reject`, { rejectReason: '중복', duplicate: true })).toMatchObject({
      status: 'rejected',
      duplicate: true,
      duplicateOf: original.id,
      totalAmount: 0,
      lines: [],
    });
  });

  test('the history says who changed what, newest first, and leaves out a save that changed nothing', async () => {
    const { id } = await uploadedReceipt(owner, { purchaseDate: '2026-05-01' });
    await owner.patch(`/receipts/${id}`, { purchaseDate: '2026-05-02' });
    await enter(id, { amount: 1000 });
    await enter(id, { amount: 2000 });
    await enter(id, { amount: 2000 });
    const changes = await history(id);
    expect(changes).toMatchObject([
      { action: 'corrected', actorEmail: OPERATOR.email, changes: { totalAmount: [1000, 2000] } },
      { action: 'entered', changes: { wholesalerName: [null, wholesaler.name] } },
      { action: 'edited', actorEmail: owner.email, changes: { purchaseDate: ['2026-05-01', '2026-05-02'] } },
    ]);
    expect(Object.keys(changes[0].changes).sort()).toEqual(['lines', 'supplyAmount', 'totalAmount']);
  });

  test("suggestions are this wholesaler's items, the most frequent first, each once", async () => {
    const named = (...names) => ({ lines: names.map((itemName) => ({ itemName, amount: 1000 })) });
    await saved(named('미니 장미', '수국', UNREADABLE_ITEM));
    await saved(named('미니장미', '미니 장미'));
    await saved({ ...named('작약'), wholesalerId: (await addWholesaler(operator)).id });
    expect((await operator.get(`/wholesalers/${wholesaler.id}/sold-items`)).names).toEqual(['미니 장미', '수국']);
  });
});

describe('duplicates', () => {
  test('the same bytes are found in any shop, until that receipt is rejected', async () => {
    const bytes = await newPhoto();
    const neighbour = await verifiedOwner(operator, { name: '이웃꽃집' });
    const first = await uploadedReceipt(neighbour, { photoUrl: await neighbour.upload(bytes) });
    const second = await uploadedReceipt(owner, { photoUrl: await owner.upload(bytes) });
    expect(await lookalikes(second.id)).toMatchObject([{ id: first.id, samePhoto: true, shopName: '이웃꽃집' }]);
    await operator.post(`/receipts/${first.id}/reject`, { rejectReason: '다른 가게의 영수증' });
    expect(await lookalikes(second.id)).toEqual([]);
  });

  test('a lookalike has the same shop, wholesaler and date', async () => {
    const twin = await saved();
    await saved({ purchaseDate: '2026-05-01' });
    await saved({ wholesalerId: (await addWholesaler(operator)).id });
    await enteredReceipt(operator, await verifiedOwner(operator), { wholesalerId: wholesaler.id });
    const { id } = await uploadedReceipt(owner);
    expect(await lookalikes(id)).toMatchObject([{ id: twin.id, samePhoto: false }]);
    expect(await lookalikes(twin.id)).toEqual([]);
  });

  test('a checked save stops at an equal total until the two are told apart, even when both arrive at once', async () => {
    const pair = [await uploadedReceipt(owner), await uploadedReceipt(owner)];
    const replies = await Promise.all(pair.map(({ id }) => enter(id, { distinctFrom: [] })));
    const lost = replies.findIndex((reply) => reply.body.code === 'probable_duplicate');
    expect(replies[1 - lost].status).toBe(200);
    expect((await enter(pair[lost].id, { distinctFrom: [pair[1 - lost].id] })).status).toBe(200);
    expect((await enter(pair[lost].id, { amount: 49_000, distinctFrom: [] })).status).toBe(200);
  });
});

describe('split', () => {
  const split = (id, fields?) => operator.send('POST', `/receipts/${id}/split`, body(fields));

  test('the halves share the photo, are never duplicates, and are deleted together', async () => {
    const { id, photoUrl } = await uploadedReceipt(owner);
    const { entered, rest } = (await split(id, { amount: 11_000 })).body;
    expect(entered).toMatchObject({ id, status: 'entered', taxType: 'exempt', totalAmount: 11_000 });
    expect(rest).toMatchObject({ status: 'uploaded', taxType: 'taxable', photoUrl, wholesalerId: wholesaler.id });
    expect((await enter(rest.id, { taxType: 'taxable', amount: 10_000, distinctFrom: [] })).body.totalAmount).toBe(
      11_000,
    );
    expect([await lookalikes(id), await lookalikes(rest.id)]).toEqual([[], []]);
    expect((await history(id)).map(({ action }) => action)).toEqual(['split', 'entered']);

    await owner.delete(`/receipts/${id}`);
    expect((await owner.send('GET', `/receipts/${rest.id}`)).status).toBe(404);
    expect((await owner.send('GET', photoUrl)).status).toBe(404);
  });

  test('a refused or repeated split makes no further receipt', async () => {
    const { id } = await uploadedReceipt(owner, { wholesalerId: wholesaler.id });
    expect((await split(id, { supplyAmount: 1 })).body.code).toBe('lines_mismatch');
    expect((await owner.get(`/receipts/${id}`)).paperId).toBeNull();
    const { rest } = (await split(id)).body;
    for (const half of [id, rest.id]) expect((await split(half)).body.code).toBe('already_split');
    expect((await owner.get(`/receipts?wholesalerId=${wholesaler.id}`)).items).toHaveLength(2);
  });
});
