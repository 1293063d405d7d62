// Programs that use their libraries' default settings.
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { verifiedOwner } from './support/client';
import { tradingPair } from './support/invoices';
import { useServer } from './support/server';

const server = useServer();
const FORM = { 'content-type': 'application/x-www-form-urlencoded' };

test('a socket that starts by polling, with the Bearer header, can chat', async () => {
  const owner = await verifiedOwner(server.operator);
  const socket = io(server.url, { extraHeaders: { authorization: `Bearer ${owner.token}` }, reconnection: false });
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  const reply = await socket.emitWithAck('message:send', { id: randomUUID(), body: '안녕하세요' });
  expect(reply).toMatchObject({ ok: true, message: { shopId: owner.shop.id, body: '안녕하세요' } });
});

test('a blank query parameter is one left out', async () => {
  const { owner, buy } = await tradingPair(server.operator);
  await buy();
  expect((await owner.get('/receipts?month=&wholesalerId=&status=&limit=&cursor=')).items).toHaveLength(1);
  expect((await owner.get('/reports/monthly?to=')).months).toHaveLength(12);
  expect((await owner.send('GET', '/receipts?month=May')).status).toBe(400);
});

test('a call with no body may carry the form content type, as axios and curl give it', async () => {
  const { id } = await (await tradingPair(server.operator)).invoice(50_000);
  const issue = (body) => server.operator.send('POST', `/invoices/${id}/issue`, Buffer.from(body), FORM);
  expect((await issue('approvalNo=1')).status).toBe(415);
  expect((await issue('')).body).toMatchObject({ status: 'issued' });
});
