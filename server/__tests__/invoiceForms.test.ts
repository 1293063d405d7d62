// The invoices that an owner collects herself.
import { expect, test } from 'vitest';
import { addWholesaler } from './support/client';
import { tradingPair } from './support/invoices';
import { pdfText } from './support/pdf';
import { useServer } from './support/server';

const server = useServer();

async function formAt30000() {
  const pair = await tradingPair(server.operator, { wholesaler: { isPartner: false } });
  const { id, pdfUrl } = await pair.invoice(30_000);
  return {
    ...pair,
    pdfUrl,
    read: () => pair.owner.get(`/invoices/${id}`),
    act: (move, body?) => pair.owner.post(`/invoices/${id}/${move}`, body),
    take: async () => (await pdfText(await pair.owner.get(pdfUrl))).replace(/\s/g, ''),
  };
}

test("the self-issue ones can be made without the partners'", async () => {
  const { buy, create, owner } = await tradingPair(server.operator);
  await buy(1_000);
  await buy(2_000, { wholesalerId: (await addWholesaler(server.operator)).id });
  await create({ status: 'self_issue' });
  expect((await owner.get('/invoices')).items).toMatchObject([{ totalAmount: 2_000 }]);
});

test('a form follows the receipts until she takes one, and each download includes what is waiting', async () => {
  const { buy, read, take } = await formAt30000();
  await buy(5_000);
  expect(await read()).toMatchObject({ totalAmount: 35_000, waitingCount: 0 });
  await take();
  await buy(40_000);
  expect(await read()).toMatchObject({ totalAmount: 35_000, waitingCount: 1 });
  expect(await take()).toMatch(/앞서35,000원으로부탁드린.*합계금액75,000/);
});

test('after an earlier amount was received, the form asks for a correction and gives both amounts', async () => {
  const { owner, pdfUrl, invoice, act, take } = await formAt30000();
  await take();
  await invoice(45_000);
  await act('receive', { issuedAmount: 30_000 });
  expect(await take()).toContain('앞서30,000원으로발행하신건입니다.새로발행하지마시고,합계가75,000원이되도록수정발행');
  expect(decodeURIComponent((await owner.send('GET', pdfUrl)).headers.get('content-disposition'))).toContain(
    '_수정1_발행전.pdf',
  );
});

test('Received keeps the kind and the photo, and undoing it brings back the open form and its question', async () => {
  const { owner, invoice, read, act, take } = await formAt30000();
  await take();
  await invoice(5_000);
  const { events, ...before } = await read();
  const facts = { medium: 'paper', stampedPhotoUrl: await owner.upload() };
  expect(await act('receive', { issuedAmount: 35_000, ...facts })).toMatchObject({
    ...facts,
    stage: 'received',
    word: { by: 'owner' },
  });
  expect(await take()).toContain('받았다고기록한내용의사본');
  await Promise.all([1, 2].map(() => act('unreceive', { revision: 1 })));
  expect(await read()).toMatchObject({
    ...before,
    events: [{ action: 'receipt_undone' }, { action: 'received' }, ...events],
  });
  expect((await owner.send('GET', facts.stampedPhotoUrl)).status).toBe(404);
});

test('an amount that was never the total goes on record and before the desk, and a slip can be undone', async () => {
  const { read, act } = await formAt30000();
  await act('receive', { issuedAmount: 3_000, medium: 'electronic' });
  expect(await read()).toMatchObject({
    revision: 2,
    askState: 'differing',
    totalAmount: 30_000,
    history: [{ totalAmount: 3_000, medium: 'electronic' }],
  });
  await act('unreceive', { revision: 1 });
  expect(await read()).toMatchObject({
    revision: 1,
    revisionReason: null,
    askState: null,
    asked: null,
    seenAmounts: [],
    history: [],
  });
});

test("Received cannot be undone behind an operator's revision, and its photo goes with the account", async () => {
  const { owner, act } = await formAt30000();
  const { id, stampedPhotoUrl } = await act('receive', { stampedPhotoUrl: await owner.upload() });
  await server.operator.post(`/invoices/${id}/revise`, { reason: '누락' });
  await expect(act('unreceive', { revision: 1 })).rejects.toThrow('invoice_not_undoable');
  await owner.delete('/account');
  await expect.poll(async () => (await server.operator.send('GET', stampedPhotoUrl)).status).toBe(404);
  expect(await server.operator.get(`/invoices/${id}`)).toMatchObject({ orphaned: true, stampedPhotoUrl: null });
});
