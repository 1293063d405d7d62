import { LEASE_MS } from '@flower/domain/queue';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { fromNow } from '../db/columns';
import { receiptClaims, receipts } from '../db/schema/receipts';
import { scanRequests } from '../db/schema/scans';
import { listQueuedReceipts, summarizeQueue } from '../features/entry/queue';
import {
  addWholesaler,
  entryBody,
  OPERATOR,
  pendingOwner,
  signIn,
  uploadedReceipt,
  verifiedOwner,
} from './support/client';
import { useServer } from './support/server';

const server = useServer();
let first, second, owner, wholesaler;
beforeAll(async () => {
  [first, second] = [server.operator, await signIn(server.url)];
  owner = await verifiedOwner(first);
  wholesaler = await addWholesaler(first);
});
afterEach(() => server.services.db.delete(receipts));

async function waiting(count) {
  const ids = [];
  while (ids.length < count) ids.push((await uploadedReceipt(owner, { wholesalerId: wholesaler.id })).id);
  return ids;
}
const next = async (operator, except = []) => (await operator.post('/queue/next', { except })).task?.receipt.id;
const queued = async (kind) => (await first.get(`/queue/${kind}`)).items;

test('the queue holds pending shops, uploaded receipts and open batches, oldest first', async () => {
  const shops = [await pendingOwner(server.url), await pendingOwner(server.url)].map(({ shop }) => shop);
  const [retaken, entered, plain] = await waiting(3);
  await first.put(`/receipts/${entered}/entry`, entryBody({ wholesalerId: wholesaler.id }));
  await first.post(`/receipts/${retaken}/reject`, { rejectReason: '흐림' });
  await owner.patch(`/receipts/${retaken}`, { photoUrl: await owner.upload() });
  const batch = { shopId: owner.shop.id, fromDate: '2026-01-01', estCount: 80, returnOption: 'discard' };
  await server.services.db
    .insert(scanRequests)
    .values(['received', 'done', 'cancelled'].map((status) => ({ ...batch, status })));

  expect((await queued('shops')).map(({ id }) => id)).toEqual(shops.map(({ id }) => id));
  expect(await queued('batches')).toMatchObject([{ status: 'received', shopName: owner.shop.name }]);
  const page = await first.get('/queue/receipts?limit=1');
  expect(page.items).toMatchObject([{ id: plain, wholesalerName: wholesaler.name, heldBy: null }]);
  expect(await first.get(`/queue/receipts?cursor=${page.nextCursor}`)).toMatchObject({
    items: [{ id: retaken }],
    nextCursor: null,
  });
  expect(await first.get('/queue')).toMatchObject({
    shops: { count: 2, oldest: shops[0].submittedAt },
    receipts: { count: 2, oldest: page.items[0].since },
    batches: { count: 1 },
  });
});

test('an empty queue has nothing to hand out', async () => {
  expect((await first.get('/queue')).receipts).toEqual({ count: 0, oldest: null });
  expect(await first.post('/queue/next')).toEqual({ task: null });
});

test('operators who ask at the same moment are each handed a different receipt', async () => {
  const ids = await waiting(4);
  const operators = [first, second, await signIn(server.url), await signIn(server.url), await signIn(server.url)];
  const handed = await Promise.all(operators.map((operator) => next(operator)));
  expect(handed.filter(Boolean).sort()).toEqual([...ids].sort());
});

test('she gets her own claim back after a reload, and the next one ahead', async () => {
  const [a, b, c] = await waiting(3);
  expect([await next(first), await next(first), await next(first, [a]), await next(second)]).toEqual([a, a, b, c]);
  expect((await queued('receipts')).map(({ heldBy }) => heldBy)).toEqual([null, null, OPERATOR.email]);
});

test("another's claim is shown, and can be neither taken nor released", async () => {
  const [id] = await waiting(1);
  await next(first);
  await second.delete(`/receipts/${id}/claim`);
  expect(await second.post(`/receipts/${id}/claim`)).toMatchObject({
    heldBy: OPERATOR.email,
    shopName: owner.shop.name,
  });
  expect(await next(second)).toBeUndefined();
});

test('a receipt is free again once it is skipped, its lease runs out, or it is retaken', async () => {
  const [id] = await waiting(1);
  const expire = () => server.services.db.update(receiptClaims).set({ expiresAt: fromNow(-1000) });
  await next(first);
  await first.delete(`/receipts/${id}/claim`);
  expect(await next(second)).toBe(id);

  await expire();
  await second.post(`/receipts/${id}/claim`);
  expect(await next(first)).toBeUndefined();
  await expire();
  expect(await next(first)).toBe(id);

  await first.post(`/receipts/${id}/reject`, { rejectReason: '흐림' });
  await owner.patch(`/receipts/${id}`, { photoUrl: await owner.upload() });
  expect(await next(second)).toBe(id);
});

test('the rest of a split keeps its place in the queue and stays with who split it', async () => {
  const [id, later] = await waiting(2);
  const { rest } = await first.post(`/receipts/${id}/split`, entryBody({ wholesalerId: wholesaler.id }));
  expect([await next(second), await next(first)]).toEqual([later, rest.id]);
});

test('two tabs of one sign-in hold their claims apart, and the idle one is told when to ask again', async () => {
  const [id] = await waiting(1);
  const [left, right] = [randomUUID(), randomUUID()].map((tab) => () => first.post(`/queue/next?tab=${tab}`));
  expect((await left()).task.receipt.id).toBe(id);
  const { rest } = await first.post(`/receipts/${id}/split`, entryBody({ wholesalerId: wholesaler.id }));
  const idle = await right();
  expect(idle.task).toBeNull();
  expect(idle.retryAfterMs).toBeGreaterThan(LEASE_MS / 2);
  expect((await left()).task.receipt.id).toBe(rest.id);
});

test('the queue reads none of the receipts that are done', async () => {
  const { db } = server.services;
  const [id] = await waiting(3);
  const [{ shopId, photoUrl }] = await db.select().from(receipts).where(eq(receipts.id, id));
  await db.execute(sql`insert into receipts (id, shop_id, photo_url, purchase_date, status)
    select gen_random_uuid(), ${shopId}, ${photoUrl}, '2026-05-01', 'entered' from generate_series(1, 3000)`);
  await db.execute(sql`analyze receipts`);
  const rowsRead = await db.transaction(async (tx) => {
    const counter = sql`select seq_tup_read + idx_tup_fetch as n from pg_stat_xact_user_tables where relid = 'receipts'::regclass`;
    const read = async () => Number((await tx.execute(counter)).rows[0].n);
    const before = await read();
    await summarizeQueue(tx);
    await listQueuedReceipts(tx, { tokenHash: '' }, { limit: 50 });
    return (await read()) - before;
  });
  expect(rowsRead).toBeGreaterThan(0);
  expect(rowsRead).toBeLessThan(30);
});
