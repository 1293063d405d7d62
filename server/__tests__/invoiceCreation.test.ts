import { sum } from '@flower/domain/money';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { receipts } from '../db/schema/receipts';
import { addWholesaler, uploadedReceipt } from './support/client';
import { tradingPair } from './support/invoices';
import { useServer } from './support/server';

const server = useServer();

test('a month gives one invoice per wholesaler and tax type, from the receipts of that month alone', async () => {
  const { operator } = server;
  const { owner, wholesaler, buy, create } = await tradingPair(operator);
  const other = await addWholesaler(operator);
  const first = await buy(30_000, { purchaseDate: '2025-05-01' });
  await buy(-5_000, { purchaseDate: '2025-05-31' });
  await buy(1_005, { taxType: 'taxable' });
  await buy(1_005, { taxType: 'taxable' });
  await buy(7_000, { wholesalerId: other.id });
  const leftOff = [
    await buy(1, { purchaseDate: '2025-04-30' }),
    await buy(1, { purchaseDate: '2025-06-01' }),
    await buy(1, { evidence: 'card' }),
    await buy(1, { evidence: 'cash_receipt' }),
    await uploadedReceipt(owner, { wholesalerId: wholesaler.id, purchaseDate: '2025-05-02' }),
  ];

  const items = await create();
  expect(items.toSorted((a, b) => b.totalAmount - a.totalAmount)).toMatchObject([
    { wholesalerId: wholesaler.id, taxType: 'exempt', status: 'requested', totalAmount: 25_000, receiptCount: 2 },
    { wholesalerId: other.id, status: 'self_issue', totalAmount: 7_000, dueDate: '2025-06-10' },
    // The receipts' own VAT, 101 twice, and not a tenth of 2,010.
    { taxType: 'taxable', supplyAmount: 2_010, vatAmount: 202, totalAmount: 2_212 },
  ]);
  for (const { id } of leftOff) expect((await owner.get(`/receipts/${id}`)).invoiceId).toBeNull();
  expect((await owner.send('DELETE', `/receipts/${first.id}`)).status).toBe(409);
  expect(await create()).toEqual(items);
});

test('several desks creating the whole month at once get the same invoices', async () => {
  const { operator } = server;
  for (let shop = 0; shop < 6; shop++) await (await tradingPair(operator, { yearMonth: '2024-01' })).buy(1_000);
  const replies = await Promise.all([1, 2, 3].map(() => operator.post('/invoices', { yearMonth: '2024-01' })));
  const sorted = replies.map(({ items }) => items.toSorted((a, b) => a.id.localeCompare(b.id)));
  expect(sorted[0].map((invoice) => invoice.totalAmount)).toEqual(Array(6).fill(1_000));
  expect(sorted.slice(1)).toEqual([sorted[0], sorted[0]]);
});

test('scan-proxy receipts stay off unless they are included', async () => {
  const { buy, create } = await tradingPair(server.operator);
  const { id } = await buy(9_000);
  await server.services.db.update(receipts).set({ source: 'scan_proxy' }).where(eq(receipts.id, id));
  expect(await create()).toEqual([]);
  expect(await create({ includeScanProxy: true })).toMatchObject([{ totalAmount: 9_000 }]);
});

test('a scan-proxy receipt for a closed invoice counts as late, and including it is not said to add anything', async () => {
  const { operator } = server;
  const { owner, buy, invoice } = await tradingPair(operator);
  await operator.post(`/invoices/${(await invoice(1_000)).id}/issue`);
  await server.services.db
    .update(receipts)
    .set({ source: 'scan_proxy' })
    .where(eq(receipts.id, (await buy(9_000)).id));
  const scope = { yearMonth: '2025-05', shopId: owner.shop.id };
  expect((await operator.get(`/invoices/desk?${new URLSearchParams(scope)}`)).counts).toMatchObject({
    scanned: 0,
    late_scans: 1,
  });
  expect(await operator.post('/invoices', { ...scope, includeScanProxy: true })).toMatchObject({
    filledCount: 0,
    items: [{ scannedCount: 1 }],
  });
});

test('a later receipt joins an open invoice, and waits as late beside a closed one', async () => {
  const { owner, buy, invoice } = await tradingPair(server.operator);
  const { id } = await invoice(10_000);
  await buy(2_000);
  expect(await owner.get(`/invoices/${id}`)).toMatchObject({ totalAmount: 10_000, waitingCount: 1, lateCount: 0 });
  expect(await invoice()).toMatchObject({ id, totalAmount: 12_000, waitingCount: 0 });
  await server.operator.post(`/invoices/${id}/issue`);
  expect(await invoice(500)).toMatchObject({ id, totalAmount: 12_000, waitingCount: 0, lateCount: 1 });
});

test('a correction sums its invoice again, moves the receipt, and removes an invoice left empty', async () => {
  const { owner, buy, create, correct } = await tradingPair(server.operator);
  const receipt = await buy(10_000);
  await buy(1_000, { taxType: 'taxable' });
  await create();
  const totals = async () => (await owner.get('/invoices')).items.map(({ totalAmount }) => totalAmount).sort();
  await correct(receipt, 20_000);
  expect(await totals()).toEqual([1_100, 20_000]);
  await correct(receipt, 20_000, { taxType: 'taxable' });
  expect(await totals()).toEqual([23_100]);
  const moved = await correct(receipt, 20_000, { taxType: 'taxable', purchaseDate: '2025-04-01' });
  expect(moved.body).toMatchObject({ status: 'entered', invoiceId: null });
  expect(await totals()).toEqual([1_100]);
});

test('an invoice may sum past what one receipt can hold', async () => {
  const { invoice } = await tradingPair(server.operator);
  expect((await invoice(1e9, 1e9, 1e9)).totalAmount).toBe(3e9);
});

test('the list filters and pages, and an owner sees only her own', async () => {
  const { operator } = server;
  const { owner, wholesaler, buy, create } = await tradingPair(operator);
  for (const yearMonth of ['2025-01', '2025-02', '2025-03']) {
    await buy(1_000, { purchaseDate: `${yearMonth}-01` });
    await create({ yearMonth });
  }
  const page = await owner.get('/invoices?limit=2');
  await operator.post(`/invoices/${page.items[0].id}/issue`);
  const months = async (query) =>
    (await operator.get(`/invoices?wholesalerId=${wholesaler.id}&${query}`)).items.map(({ yearMonth }) => yearMonth);
  expect(await months(`cursor=${page.nextCursor}`)).toEqual(['2025-01']);
  expect(await months('from=2025-02&to=2025-02')).toEqual(['2025-02']);
  expect(await months('status=issued')).toEqual(['2025-03']);
  expect(await months('open=true')).toEqual(['2025-02', '2025-01']);
  expect(await months('orphaned=true')).toEqual([]);

  const neighbour = (await tradingPair(operator)).owner;
  const { id } = page.items[1];
  expect((await neighbour.get('/invoices')).items).toEqual([]);
  expect((await neighbour.send('GET', `/invoices/${id}`)).status).toBe(404);
  expect((await neighbour.send('POST', `/invoices/${id}/receive`)).status).toBe(404);
  for (const path of ['', '/issue', ...['issue', 'revise', 'self-issue', 'request'].map((move) => `/${id}/${move}`)]) {
    expect((await owner.send('POST', `/invoices${path}`, {})).status).toBe(403);
  }
  expect((await owner.send('GET', '/invoices/desk?yearMonth=2025-01')).status).toBe(403);
});

test('the desk counts a month by wholesaler and by shop, and each count is a filter of the list', async () => {
  const { operator } = server;
  const yearMonth = '2023-03';
  const a = await tradingPair(operator, { yearMonth, wholesaler: { name: '가' }, shop: { name: '둘' } });
  const b = await tradingPair(operator, {
    yearMonth,
    wholesaler: { name: '나', isPartner: false },
    shop: { name: '넷' },
  });
  await operator.post(`/invoices/${(await a.invoice(10_000)).id}/issue`);
  await a.buy(500);
  await b.owner.get((await b.invoice(3_000)).pdfUrl);
  await b.invoice(1_000);
  await b.buy(200);
  await b.buy(200, { wholesalerId: a.wholesaler.id });
  await b.buy(200, { evidence: 'card' });
  await uploadedReceipt(a.owner, { purchaseDate: `${yearMonth}-31` });

  const nonZero = ({ name, counts }) => [name, Object.fromEntries(Object.entries(counts).filter(([, n]) => n))];
  const desk = await operator.get(`/invoices/desk?yearMonth=${yearMonth}`);
  expect(desk).toMatchObject({ dueDate: '2023-04-10', invoiceCount: 2, totalAmount: 14_000 });
  expect(desk.groups.map(nonZero)).toEqual([
    ['가', { to_email: 1, late: 1, ready: 1 }],
    ['나', { self_issue: 1, overdue: 1, changed: 1, ready: 1 }],
    [null, { unprocessed: 1 }],
  ]);
  expect((await operator.get(`/invoices/desk?yearMonth=${yearMonth}&by=shop`)).groups.map(nonZero)).toEqual([
    ['넷', { self_issue: 1, overdue: 1, changed: 1, ready: 2 }],
    ['둘', { to_email: 1, late: 1, unprocessed: 1 }],
  ]);
  const onePair = await operator.get(
    `/invoices/desk?yearMonth=${yearMonth}&shopId=${b.owner.shop.id}&wholesalerId=${a.wholesaler.id}`,
  );
  expect(onePair.groups.map(nonZero)).toEqual([['가', { ready: 1 }]]);
  for (const only of ['to_issue', 'to_email', 'self_issue', 'overdue', 'late', 'changed']) {
    expect((await operator.get(`/invoices?yearMonth=${yearMonth}&only=${only}`)).items).toHaveLength(desk.counts[only]);
  }
});

test('receipts deleted and corrected while the month is created and issued leave the invoice equal to its own', async () => {
  const { operator } = server;
  const { owner, buy, create, correct, invoice } = await tradingPair(operator);
  const { id } = await invoice(1);
  const bought = await Promise.all(Array.from({ length: 12 }, (_, index) => buy(100 * (index + 1))));
  const disturb = (receipt, index) =>
    index % 2 ? correct(receipt, 7) : owner.send('DELETE', `/receipts/${receipt.id}`);
  const replies = await Promise.all([
    ...bought.slice(0, 6).map(disturb),
    create().then(() => operator.send('POST', `/invoices/${id}/issue`)),
    ...bought.slice(6).map(disturb),
  ]);
  for (const { status } of replies) expect([200, 409]).toContain(status);
  const own = (await owner.get(`/receipts?invoiceId=${id}`)).items;
  expect(await owner.get(`/invoices/${id}`)).toMatchObject({
    status: 'issued',
    totalAmount: sum(own.map(({ totalAmount }) => totalAmount)),
    receiptCount: own.length,
  });
});
