import { monthOf, seoulDate } from '@flower/domain/dates';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import PDFDocument from 'pdfkit';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { invoiceNudges } from '../db/schema/collecting';
import { scanRequests } from '../db/schema/scans';
import { eraseAccounts } from '../features/accounts/erasure';
import { storePhoto } from '../features/media/photos';
import { removeFiles } from '../core/fileRemoval';
import {
  addWholesaler,
  client,
  enteredReceipt,
  fileForm,
  newEmail,
  newPhoto,
  PASSWORD,
  uploadedReceipt,
  verifiedOwner,
} from './support/client';
import { partnerMonth } from './support/requests';
import { connectSocket, useServer } from './support/server';
import { startSmtp } from './support/smtp';

const purchaseDate = '2024-05-10';
let smtp;
beforeAll(async () => void (smtp = await startSmtp()));
afterAll(() => smtp.close());
const server = useServer(() => ({ SMTP_URL: smtp.url }));

async function storedFiles() {
  await server.services.jobs.wake(removeFiles);
  const keys = [];
  for await (const key of server.services.store.keys()) keys.push(key);
  return keys.sort();
}

/** The tables in which any column of any row holds this text. */
async function tablesHolding(text) {
  const { db } = server.services;
  const { rows } = await db.execute(sql`select tablename from pg_tables where schemaname = current_schema()`);
  const holding = [];
  for (const { tablename } of rows) {
    const hits = await db.execute(sql`select 1 from ${sql.identifier(tablename)} t where strpos(t::text, ${text}) > 0`);
    if (hits.rows.length > 0) holding.push(tablename);
  }
  return holding;
}

async function invoiceOf(owner, amount) {
  const { operator } = server;
  const { id: wholesalerId } = await addWholesaler(operator, { isPartner: true });
  await enteredReceipt(operator, owner, { wholesalerId, amount, purchaseDate });
  const scope = { yearMonth: monthOf(purchaseDate), shopId: owner.shop.id, wholesalerId };
  return (await operator.post('/invoices', scope)).items[0];
}

describe('deleting an account that has used everything', () => {
  let owner, neighbour, kept, revised, open, pdf, filesBefore;

  beforeAll(async () => {
    const { operator } = server;
    neighbour = await verifiedOwner(operator);
    await uploadedReceipt(neighbour);
    filesBefore = await storedFiles();

    owner = await verifiedOwner(operator, { invoiceEmail: newEmail() });
    await owner.upload();
    await owner.delete(`/receipts/${(await uploadedReceipt(owner)).id}`);
    await server.services.db
      .insert(scanRequests)
      .values({ shopId: owner.shop.id, fromDate: purchaseDate, estCount: 10, returnOption: 'discard' });
    [kept, revised, open] = [
      await invoiceOf(owner, 10_000),
      await invoiceOf(owner, 20_000),
      await invoiceOf(owner, 30_000),
    ];
    for (const { id } of [kept, revised]) await operator.post(`/invoices/${id}/issue`, {});
    await operator.post(`/invoices/${revised.id}/revise`, { reason: 'A late receipt' });

    const document = new PDFDocument();
    document.end();
    pdf = Buffer.concat(await document.toArray());
    await operator.post(`/invoices/${kept.id}/pdf`, fileForm(pdf, 'issued.pdf'));
    smtp.refuse(owner.shop.invoiceEmail, '451 Try again later');
    await operator.post(`/invoices/${kept.id}/email`, {});
  });

  test('closes her socket and her token', async () => {
    const socket = await connectSocket(owner);
    const team = await connectSocket(server.operator);
    const message = () => ({ id: randomUUID(), shopId: owner.shop.id, body: '사진이에요' });
    const sent = [
      await socket.emitWithAck('message:send', { ...message(), attachmentUrl: await owner.upload() }),
      await team.emitWithAck('message:send', { ...message(), attachmentUrl: await server.operator.upload() }),
    ];
    expect(sent.map(({ ok }) => ok)).toEqual([true, true]);
    expect(await tablesHolding(owner.shop.id)).toEqual(
      expect.arrayContaining(['deliveries', 'messages', 'scan_requests']),
    );

    await owner.delete('/account');
    await expect.poll(() => socket.connected).toBe(false);
    expect((await owner.send('GET', '/me')).status).toBe(401);
  });

  test('leaves no row that names her, her shop or a mail to her', async () => {
    for (const trace of [owner.shop.id, owner.shop.ownerId, owner.email])
      expect(await tablesHolding(trace)).toEqual([]);
    expect(await tablesHolding(owner.shop.invoiceEmail)).not.toContain('deliveries');
    expect((await server.operator.send('POST', `/invoices/${kept.id}/email`, { resend: true })).status).toBe(409);
  });

  test("removes every file of hers but the issued PDF, and none of anyone else's", async () => {
    const files = await storedFiles();
    expect(files).toEqual(expect.arrayContaining(filesBefore));
    expect(files).toHaveLength(filesBefore.length + 1);
    expect((await neighbour.get('/receipts')).items).toHaveLength(1);
  });

  test('keeps closed invoices as orphaned, for operators to find and open', async () => {
    const { operator } = server;
    const { items } = await operator.get('/invoices');
    expect(items.map(({ id }) => id).sort()).toEqual([kept.id, revised.id].sort());
    expect(await operator.get(`/invoices/${revised.id}`)).toMatchObject({
      orphaned: true,
      status: 'issued',
      totalAmount: 20_000,
    });
    expect((await operator.get(`/invoices/${kept.id}/pdf`)).equals(pdf)).toBe(true);
    expect((await operator.send('GET', `/invoices/${open.id}`)).status).toBe(404);
  });

  test('frees the e-mail and the number, and a shop that takes them sees none of the old records', async () => {
    await server.stranger.post('/auth/signup', { email: owner.email, password: PASSWORD });
    const successor = await verifiedOwner(server.operator, { bizRegNo: owner.shop.bizRegNo });
    expect((await successor.get('/invoices')).items).toEqual([]);
    expect((await successor.send('GET', `/invoices/${kept.id}/pdf`)).status).toBe(404);
  });
});

test('a large shop is closed at once, and erased by its task even after a failure', async () => {
  const { operator, stranger, services } = server;
  const run = (statement) => services.db.execute(sql.raw(statement));
  const owner = await verifiedOwner(operator);
  const { id: shopId, ownerId, bizRegNo } = owner.shop;
  const original = await uploadedReceipt(owner);
  await run(`insert into photos (url, owner_id, sha256)
    select '/media/' || gen_random_uuid(), '${ownerId}', n from generate_series(1, 1500) n`);
  // Older than their original, which therefore goes before them.
  await run(`insert into receipts (id, shop_id, photo_url, purchase_date, status, duplicate, duplicate_of)
    select gen_random_uuid(), '${shopId}', url, '${purchaseDate}', 'rejected', true, '${original.id}'
    from photos where owner_id = '${ownerId}'`);
  await run(`create table obstacle (id uuid references receipts)`);
  await run(`insert into obstacle values ('${original.id}')`);
  const logged = vi.spyOn(services.log, 'error').mockImplementation(() => undefined);

  await owner.delete('/account');
  await services.jobs.wake(eraseAccounts);
  logged.mockRestore();
  expect(await tablesHolding(shopId)).toContain('receipts');
  expect(await tablesHolding(owner.email)).not.toContain('users');
  expect((await owner.send('GET', '/me')).status).toBe(401);
  expect((await stranger.send('POST', '/auth/login', { email: owner.email, password: PASSWORD })).status).toBe(401);
  const successor = await verifiedOwner(operator, { bizRegNo });
  await uploadedReceipt(successor);

  await run('drop table obstacle');
  await run(`update tasks set run_at = now() - interval '1 second' where kind = '${eraseAccounts.name}'`);
  await services.jobs.wake(eraseAccounts);
  for (const trace of [shopId, ownerId, owner.email]) expect(await tablesHolding(trace)).toEqual([]);
  expect((await successor.get('/receipts')).items).toHaveLength(1);
});

test('a received invoice stays without her photo of it, or when she asked for it', async () => {
  const { operator, services } = server;
  const filesBefore = await storedFiles();
  const owner = await verifiedOwner(operator);
  await enteredReceipt(operator, owner, { wholesalerId: (await addWholesaler(operator)).id, purchaseDate });
  const [{ id }] = (await operator.post('/invoices', { yearMonth: monthOf(purchaseDate), shopId: owner.shop.id }))
    .items;
  await services.db.insert(invoiceNudges).values({ invoiceId: id, revision: 1 });
  await owner.post(`/invoices/${id}/receive`, { medium: 'paper', stampedPhotoUrl: await owner.upload() });
  await owner.delete('/account');
  expect(await tablesHolding(id)).not.toContain('invoice_nudges');
  expect(await operator.get(`/invoices/${id}`)).toMatchObject({ orphaned: true, stampedPhotoUrl: null });
  expect(await storedFiles()).toEqual(filesBefore);
});

test('an account that never submitted a shop can be deleted, with its upload', async () => {
  const filesBefore = await storedFiles();
  const email = newEmail();
  const owner = client(server.url, (await server.stranger.post('/auth/signup', { email, password: PASSWORD })).token);
  await owner.upload();
  await owner.delete('/account');
  expect(await tablesHolding(email)).toEqual([]);
  expect(await storedFiles()).toEqual(filesBefore);
});

test('an upload that the deletion overtakes is refused and leaves no file', async () => {
  const { store } = server.services;
  const filesBefore = await storedFiles();
  const owner = await verifiedOwner(server.operator);
  const { put } = store;
  let deleted;
  const slowPut = vi.spyOn(store, 'put').mockImplementation(async (key, bytes) => {
    await (deleted ??= owner.delete('/account').then(storedFiles));
    return put(key, bytes);
  });
  const reply = await owner.send('POST', '/media', fileForm(await newPhoto())).finally(() => slowPut.mockRestore());
  expect(reply.status).toBe(401);
  await expect(storePhoto(server.services, owner.shop.ownerId, await newPhoto())).rejects.toMatchObject({
    code: 'unauthorized',
  });
  expect(await storedFiles()).toEqual(filesBefore);
});

test.each([
  ['applied', false],
  ['received', true],
  ['done', true],
])('the return address of a batch that is %s stays until the paper is posted: %s', async (status, isKept) => {
  const { operator } = server;
  const owner = await verifiedOwner(operator);
  const address = `꽃길 ${randomUUID()}`;
  const terms = { fromDate: seoulDate(), estCount: 5, returnOption: 'return', returnAddress: address };
  const { id } = await owner.post('/scan-requests', terms);
  await operator.patch(`/scan-requests/${id}`, { status });
  await owner.delete('/account');
  const kept = { id, status, address, shopName: owner.shop.name, recipient: owner.shop.representative };
  expect((await operator.get('/paper-returns')).items).toEqual(isKept ? [kept] : []);
  await Promise.all([operator.delete(`/paper-returns/${id}`), operator.delete(`/paper-returns/${id}`)]);
  expect(await tablesHolding(address)).toEqual([]);
});

test('the desk is left each change that the wholesaler was not sent, until an operator has passed it on', async () => {
  const { operator } = server;
  const month = await partnerMonth(operator);
  const shops = {};
  const add = async (...names) => {
    for (const name of names) shops[name] = await month.shop(name, 1000);
    return (await month.send()).page;
  };
  await (await add('revised', 'late')).issuedAll();
  await operator.post('/invoices/issue-confirmed', { wholesalerId: month.partner.id, email: false });
  await (await add('confirmed')).issuedAll();
  await add('asked', 'cancelled', 'unchanged');
  await shops.revised.buy(100);
  await shops.revised.act('revise', { reason: '추가' });
  await shops.late.buy(200);
  await shops.confirmed.correct(1300);
  await shops.asked.correct(1400);
  await shops.cancelled.correct(1000, { evidence: 'card' });
  for (const { owner } of Object.values(shops)) await owner.delete('/account');

  const { items } = await operator.get('/unsent-corrections');
  expect(items.map((item) => [item.shopName, item.askedAmount, item.receiptsAmount]).sort()).toEqual([
    ['asked', 1000, 1400],
    ['cancelled', 1000, 0],
    ['confirmed', 1000, 1300],
    ['late', 1000, 1200],
    ['revised', 1000, 1100],
  ]);
  await operator.delete(`/unsent-corrections/${items[0].invoiceId}`);
  expect((await operator.get('/unsent-corrections')).items).toEqual(items.slice(1));
});
