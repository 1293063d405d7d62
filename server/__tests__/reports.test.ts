import { seoulDate, thisMonth } from '@flower/domain/dates';
import { UNREADABLE_ITEM } from '@flower/domain/entry';
import { beforeEach, expect, test } from 'vitest';
import { firstUndueDate } from '../ledger/receipts/coverage';
import { homeReport } from '../features/reports/home';
import { addWholesaler, enteredReceipt, pendingOwner, uploadedReceipt, verifiedOwner } from './support/client';
import { allReceipts, query } from './support/reports';
import { useServer } from './support/server';

const server = useServer();
const MAY = { from: '2025-05-01', to: '2025-05-31' };
let owner, partner, plain;
beforeEach(async () => {
  owner = await verifiedOwner(server.operator);
  partner = await addWholesaler(server.operator, { isPartner: true });
  plain = await addWholesaler(server.operator);
});

const buy = (wholesaler, entry, buyer = owner) =>
  enteredReceipt(server.operator, buyer, { wholesalerId: wholesaler.id, purchaseDate: '2025-05-10', ...entry });
const invoiceMonth = async (yearMonth) =>
  (await server.operator.post('/invoices', { yearMonth, shopId: owner.shop.id })).items;
const line = (itemName, quantity, amount) => ({ itemName, quantity, amount });

test('wholesalers are ranked over inclusive dates, with a return-only wholesaler last and shareless', async () => {
  const returned = await addWholesaler(server.operator);
  await buy(plain, { amount: 10_000, purchaseDate: MAY.from });
  await buy(plain, { amount: 10_001, purchaseDate: MAY.to });
  await buy(partner, { amount: 40_000 });
  await buy(returned, { amount: -5000 });
  await buy(plain, { amount: 7000, purchaseDate: '2025-04-30' });
  await buy(plain, { amount: 9000, purchaseDate: '2025-06-01' });
  await buy(plain, { amount: 1 }, await verifiedOwner(server.operator));
  expect(await owner.get(`/reports/wholesalers?${query(MAY)}`)).toMatchObject({
    totalAmount: 55_001,
    previous: { from: '2025-04-01', to: '2025-04-30', totalAmount: 7000 },
    wholesalers: [
      { wholesalerId: partner.id, name: partner.name, totalAmount: 40_000, share: 66.7, previousAmount: 0 },
      { wholesalerId: plain.id, share: 33.3, receiptCount: 2, averageAmount: 10_001, previousAmount: 7000 },
      { wholesalerId: returned.id, totalAmount: -5000, share: 0 },
    ],
  });
});

test('months end where asked, can be of one wholesaler, and sum past 2³¹', async () => {
  for (const wholesaler of [plain, plain, plain, partner]) await buy(wholesaler, { amount: 1_000_000_000 });
  const { months } = await owner.get('/reports/monthly?to=2025-05');
  expect([months.length, months[0].yearMonth, months[11].totalAmount]).toEqual([12, '2024-06', 4_000_000_000]);
  expect((await owner.get(`/reports/monthly?to=2025-05&months=1&wholesalerId=${plain.id}`)).months).toEqual([
    { yearMonth: '2025-05', totalAmount: 3_000_000_000, receiptCount: 3, processingCount: 0 },
  ]);
});

test('Home compares the same days of last month, and counts what needs her', async () => {
  await buy(plain, { amount: 1000, purchaseDate: '2025-04-03' });
  await buy(plain, { amount: 20_000, purchaseDate: '2025-04-04' });
  await buy(partner, { amount: 300, purchaseDate: '2025-04-30' });
  const original = await buy(plain, { amount: 1500, purchaseDate: '2025-05-01' });
  await invoiceMonth('2025-04');
  for (const duplicate of [true, false]) {
    await server.operator.post(`/receipts/${(await uploadedReceipt(owner)).id}/reject`, {
      rejectReason: '흐려요',
      duplicate,
      duplicateOf: duplicate ? original.id : undefined,
    });
  }
  expect(await homeReport(server.services.db, owner.shop.id, '2025-05-03')).toMatchObject({
    totalAmount: 1500,
    sameDays: { to: '2025-04-03', totalAmount: 1000 },
    lastMonth: { totalAmount: 21_300 },
    processingCount: 0,
    retakeCount: 1,
    formCount: 1,
    formsDueDate: '2025-05-12',
  });
  expect(await allReceipts(owner, { status: 'rejected', duplicate: false })).toHaveLength(1);
});

test('a purchase is covered, waiting or bare according to its invoice and the due date', async () => {
  await buy(partner, { amount: 100_000 });
  await buy(plain, { amount: 30_000 });
  await buy(plain, { amount: 30_001 });
  await buy(plain, { amount: 70_000, evidence: 'card' });
  await buy(plain, { amount: 5, purchaseDate: seoulDate() });
  const totals = async () => {
    const { coverage } = await owner.get('/reports/tax?from=2025-05-01');
    return ['invoiced', 'waiting', 'other', 'none', 'atRisk'].map((kind) => coverage[kind].totalAmount);
  };
  expect(await totals()).toEqual([0, 5, 70_000, 160_001, 130_001]);

  const invoices = await invoiceMonth('2025-05');
  const [requested, form] = ['requested', 'self_issue'].map((status) => invoices.find((one) => one.status === status));
  expect(await totals()).toEqual([0, 5, 70_000, 160_001, 130_001]);
  await server.operator.post(`/invoices/${requested.id}/issue`);
  await owner.post(`/invoices/${form.id}/receive`);
  expect(await totals()).toEqual([160_001, 5, 70_000, 0, 0]);
  await server.operator.post(`/invoices/${form.id}/revise`, { reason: '금액 정정' });
  expect(await totals()).toEqual([160_001, 5, 70_000, 0, 0]);
});

test('last month stays undue through its due date, which a weekend moves', () => {
  expect(['2025-05-12', '2025-05-13'].map(firstUndueDate)).toEqual(['2025-04-01', '2025-05-01']);
});

test('a price is weighted, ignores spelling, and leaves out returns and lines with no quantity', async () => {
  await buy(plain, {
    lines: [line('Red 장미', 1, 20_000), line('Red 장미', null, 99_000)],
    purchaseDate: '2025-04-02',
  });
  await buy(plain, { lines: [line('red장미'.normalize('NFD'), 9, 90_000), line('Red 장미', 2, -20_000)] });
  await buy(plain, { lines: [line('Red 장미', -1, -10_000), line('Red 장미', 0, 500)], purchaseDate: '2025-05-20' });
  await buy(partner, { lines: [line('ＲＥＤ 장 미', 0.5, 5250), line(UNREADABLE_ITEM, 1, 100), line('소국', 1, 1)] });
  await buy(partner, { lines: [line('Red 장미', 1, 1)] }, await verifiedOwner(server.operator));

  expect((await owner.get('/reports/items')).items).toMatchObject([{ purchaseCount: 3 }, { itemName: '소국' }]);
  expect(
    await owner.get(`/reports/prices?${query({ item: 'RED장미', from: '2025-01-01', to: MAY.to })}`),
  ).toMatchObject({
    purchaseCount: 3,
    leftOutCount: 4,
    trendStep: 'month',
    wholesalers: [
      { wholesalerId: partner.id, unitPrice: 10_500, purchaseCount: 1 },
      {
        wholesalerId: plain.id,
        unitPrice: 11_000,
        purchaseCount: 2,
        latestPrice: 10_000,
        latestDate: '2025-05-10',
        trend: [
          { date: '2025-04-01', unitPrice: 20_000 },
          { date: '2025-05-01', unitPrice: 10_000 },
        ],
      },
    ],
  });
  expect(await allReceipts(owner, { wholesalerId: plain.id, pricedItem: 'red 장미' })).toHaveLength(2);
  expect(await allReceipts(owner, { wholesalerId: plain.id, item: 'red 장미' })).toHaveLength(3);
  expect((await owner.get(`/reports/prices?${query({ item: UNREADABLE_ITEM, ...MAY })}`)).wholesalers).toEqual([]);
});

test('prices are what she paid, whether the paper is exempt, adds VAT or includes it', async () => {
  const inclusive = await addWholesaler(server.operator);
  await buy(plain, { lines: [line('수국', 2, 21_000)] });
  await buy(partner, { lines: [line('수국', 2, 20_000)], taxType: 'taxable' });
  await buy(inclusive, {
    lines: [line('수국', 1, 10_005)],
    taxType: 'taxable',
    vatIncluded: true,
    totalAmount: 10_005,
  });
  const { wholesalers } = await owner.get(`/reports/prices?${query({ item: '수국', ...MAY })}`);
  expect(wholesalers.map(({ unitPrice }) => unitPrice)).toEqual([10_005, 10_500, 11_000]);
});

test("a wholesaler's main items are by amount, net of returns, under their commonest spelling", async () => {
  const lines = [
    line('리본 끈', 1, 5000),
    line('리본 끈', 1, -1000),
    line('리본끈', null, 6000),
    line('화병', 1, 20_000),
  ];
  await buy(plain, { lines: [...lines, line(UNREADABLE_ITEM, 1, 90_000)], taxType: 'taxable' });
  await buy(partner, { lines });
  expect((await owner.get(`/reports/wholesalers/${plain.id}/items?${query(MAY)}`)).items).toMatchObject([
    { itemName: '화병', totalAmount: 22_000 },
    { itemName: '리본 끈', totalAmount: 11_000 },
  ]);
  const { items } = await owner.get('/reports/items');
  expect(items.map(({ itemName }) => itemName).sort()).toEqual(['리본 끈', '화병']);
});

test('with no dates a report is of this month', async () => {
  await buy(plain, { amount: 1 });
  await buy(plain, { amount: 20, purchaseDate: `${thisMonth()}-01` });
  expect((await owner.get('/reports/wholesalers')).totalAmount).toBe(20);
});

test.each([
  ['wholesalers?from=2025-06-01&to=2025-05-31', 'to'],
  ['wholesalers?from=2025-02-30', 'from'],
  ['monthly?to=2025-13', 'to'],
  ['monthly?months=25', 'months'],
  ['prices?item=%20', 'item'],
  ['export?half=1', 'year'],
])('/reports/%s is refused', async (path, field) => {
  const { status, body } = await owner.send('GET', `/reports/${path}`);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('reports are for a verified owner alone', async () => {
  const callers = [server.stranger, server.operator, await pendingOwner(server.url)];
  for (const path of ['home', 'monthly', 'wholesalers', 'tax', 'items', 'prices?item=a', 'export']) {
    const replies = await Promise.all(callers.map((caller) => caller.send('GET', `/reports/${path}`)));
    expect(replies.map(({ status }) => status)).toEqual([401, 403, 403]);
  }
});
