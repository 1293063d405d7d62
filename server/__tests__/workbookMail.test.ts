import { MAILINGS_A_DAY } from '@flower/domain/exports';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { NOW } from '../db/columns';
import { tasks } from '../db/schema/tasks';
import { sendWorkbooks } from '../features/export/mailings';
import { newEmail } from './support/client';
import { tradingPair } from './support/invoices';
import { useMailServer } from './support/mail';
import { readSheets } from './support/reports';

const SHEET_ROWS = vi.hoisted(() => 40);
vi.mock('@flower/domain/exports', async (original) => ({ ...(await original()), MAX_SHEET_ROWS: SHEET_ROWS }));

const server = useMailServer();
const PATH = '/reports/mailings';
const drain = () => server.services.jobs.wake(sendWorkbooks);

async function setUp() {
  const { owner, buy } = await tradingPair(server.operator);
  await buy(0, { lines: [{ itemName: '장미', quantity: 2, unit: '박스', amount: 50_000 }] });
  const address = newEmail();
  const name = (accountantEmail) => owner.patch(`/shops/${owner.shop.id}`, { accountantEmail });
  await name(address);
  return {
    owner,
    buy,
    address,
    name,
    send: (id = randomUUID()) => owner.send('POST', PATH, { id, from: '2025-04-01', to: '2025-06-30' }),
    statuses: async () => (await drain().then(() => owner.get(PATH))).items.map(({ status }) => status),
  };
}

test('the accountant gets the workbook once, however often its request is repeated', async () => {
  const { address, send, statuses } = await setUp();
  const id = randomUUID();
  await Promise.all([send(id), send(id)]);
  await drain();
  expect(await send(id)).toMatchObject({ status: 202, body: { status: 'accepted' } });
  expect(await statuses()).toEqual(['accepted']);
  expect(server.smtp.to(address)).toHaveLength(1);
  const [{ filename, content }] = server.smtp.to(address)[0].attachments;
  expect(filename).toMatch(/^매입자료_2025_2분기_\d{8}\.xlsx$/);
  expect((await readSheets(Buffer.from(content)))['매입 장부'][0]).toMatchObject({ 단위: '박스', 합계: 50_000 });
});

test('it needs an address, and goes a few times a day at most', async () => {
  const { name, send } = await setUp();
  for (let sent = 0; sent < MAILINGS_A_DAY; sent++) await send().then(drain);
  expect((await send()).body.code).toBe('too_many_mailings');
  await name(null);
  expect((await send()).body.code).toBe('no_accountant');
});

test('a repeat and the daily limit are answered as such, though the period has since outgrown a sheet', async () => {
  const { buy, send } = await setUp();
  const id = randomUUID();
  await send(id).then(drain);
  for (let sent = 1; sent < MAILINGS_A_DAY; sent++) await send().then(drain);
  await buy(0, { lines: Array(SHEET_ROWS).fill({ itemName: '장미', amount: 1000 }) });
  expect(await send(id)).toMatchObject({ status: 202, body: { id } });
  expect((await send()).body.code).toBe('too_many_mailings');
});

test('a refused address is shown, and told in the chat', async () => {
  const { owner, address, send, statuses } = await setUp();
  server.smtp.refuse(address, '550 5.1.1 No such user');
  await send();
  expect(await statuses()).toEqual(['bounced']);
  expect((await owner.get('/messages')).items.filter(({ body }) => body.includes(address))).toHaveLength(1);
});

test('one that waits is not queued twice, and never goes to an address that she has since changed', async () => {
  const { address, name, send, statuses } = await setUp();
  server.smtp.refuse(address, '452 4.2.2 Mailbox full');
  await send();
  expect(await statuses()).toEqual(['waiting']);
  expect((await send()).body.code).toBe('mailing_waiting');
  await name(newEmail());
  server.smtp.accept(address);
  await server.services.db.update(tasks).set({ runAt: NOW });
  expect(await statuses()).toEqual(['withdrawn']);
  expect(server.smtp.to(address)).toEqual([]);
});

test('a workbook that fills a sheet is written, and one row more is neither downloaded nor mailed', async () => {
  const { owner, buy, send, statuses } = await setUp();
  const download = (format) => owner.send('GET', `/reports/export?year=2025&format=${format}`);
  await buy(0, { lines: Array(SHEET_ROWS - 3).fill({ itemName: '장미', amount: 1000 }) });
  expect((await readSheets((await download('xlsx')).body)).Ledger).toHaveLength(SHEET_ROWS - 1);
  await buy(700);
  for (const reply of [await download('xlsx'), await download('zip'), await send()])
    expect(reply).toMatchObject({ status: 400, body: { message: expect.stringContaining('shorter period') } });
  expect(await statuses()).toEqual([]);
});
