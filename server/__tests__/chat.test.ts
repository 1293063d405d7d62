import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { SYSTEM } from '../core/actors';
import { change } from '../core/change';
import { sha256 } from '../core/secrets';
import { MAX_CHAT_EVENTS } from '../features/chat/events';
import { postNotice } from '../features/chat/messages';
import { sessions, throttles } from '../db/schema/accounts';
import { closeExpiredSockets } from '../core/live/expiry';
import { client, newBizRegNo, newEmail, PASSWORD, pendingOwner } from './support/client';
import { connectSocket, useServer } from './support/server';

const server = useServer();

const send = (socket, fields) => socket.emitWithAck('message:send', { id: randomUUID(), ...fields });
const heard = (socket, event) => socket.heard.filter(([name]) => name === event).map(([, payload]) => payload);
const bodies = ({ items }) => items.map(({ body }) => body);
const eventually = (check) => vi.waitFor(check, 10_000);
/** A round trip, after which everything sent to the socket earlier has arrived. */
const drained = (socket) => socket.emitWithAck('message:send', {});

async function conversation() {
  const owner = await pendingOwner(server.url);
  const [hers, theirs] = await Promise.all([connectSocket(owner), connectSocket(server.operator)]);
  return { owner, hers, theirs, shopId: owner.shop.id };
}

const expire = ({ token }) =>
  server.services.db
    .update(sessions)
    .set({ expiresAt: sql`now() - interval '1 second'` })
    .where(eq(sessions.tokenHash, sha256(token)));

describe('sending', () => {
  test('a pending shop and the team hear each other, and no other shop does', async () => {
    const { owner, hers, theirs, shopId } = await conversation();
    const neighbour = await connectSocket(await pendingOwner(server.url));
    const question = await send(hers, { body: ' <b>안녕하세요</b>\n둘째 줄 '.normalize('NFD') });
    expect(question).toMatchObject({ ok: true, message: { shopId, body: '<b>안녕하세요</b>\n둘째 줄', readAt: null } });
    const reply = await send(theirs, { shopId, body: '네' });

    await Promise.all([hers, theirs, neighbour].map(drained));
    expect(heard(hers, 'message:new')).toEqual([question.message, reply.message]);
    expect(heard(theirs, 'message:new')).toEqual([question.message, reply.message]);
    expect(neighbour.heard).toEqual([]);
    expect((await owner.get('/messages')).items).toEqual([reply.message, question.message]);
  });

  test('a repeat returns the same message, within its shop only', async () => {
    const { owner, hers, theirs, shopId } = await conversation();
    const draft = { id: randomUUID(), body: '한 번만' };
    const [first, again] = await Promise.all([send(hers, draft), send(await connectSocket(owner), draft)]);
    expect(again).toEqual(first);
    expect((await send(theirs, { ...draft, shopId })).error.code).toBe('message_id_taken');
    expect(heard(theirs, 'message:new')).toHaveLength(1);

    const other = await conversation();
    expect((await send(other.hers, { ...draft, body: '다른 가게' })).message.body).toBe('다른 가게');
    expect(bodies(await owner.get('/messages'))).toEqual(['한 번만']);
  });

  test('a burst keeps its order, and pages neither skip nor repeat', async () => {
    const { owner, hers } = await conversation();
    const texts = Array.from({ length: 12 }, (_, index) => String(index));
    await Promise.all(texts.map((body) => send(hers, { body })));
    const newer = await owner.get('/messages?limit=7');
    await send(hers, { body: 'later' });
    const older = await owner.get(`/messages?limit=7&cursor=${newer.nextCursor}`);
    expect([...bodies(newer), ...bodies(older)]).toEqual(texts.reverse());
    expect(older.nextCursor).toBeNull();
  });

  test("an image reaches the other side, and another shop's cannot be attached", async () => {
    const { owner, hers, theirs, shopId } = await conversation();
    const attachmentUrl = await server.operator.upload();
    expect((await send(theirs, { shopId, attachmentUrl })).message).toMatchObject({ body: '', attachmentUrl });
    expect((await owner.send('GET', attachmentUrl)).status).toBe(200);
    const foreign = await (await pendingOwner(server.url)).upload();
    expect((await send(hers, { attachmentUrl: foreign })).error.code).toBe('photo_missing');
  });

  test('bad payloads are refused, with or without an acknowledgement', async () => {
    const { owner, hers, theirs } = await conversation();
    const id = randomUUID();
    const drafts = [' ', 'a\0b', 7, '가'.repeat(4001)].map((body) => ({ id, body }));
    for (const payload of [null, 'text', [], Buffer.from('x'), { id: 'x', body: 'a' }, ...drafts]) {
      hers.emit('message:send', payload);
      hers.emit('message:read', payload, 'not a function');
      expect(await hers.emitWithAck('message:send', payload)).toMatchObject({ ok: false, error: { code: 'invalid' } });
    }
    expect((await send(theirs, { body: 'to whom?' })).error.fields).toHaveProperty('shopId');
    expect((await send(theirs, { body: 'a', shopId: randomUUID() })).error.code).toBe('not_found');
    hers.emit('message:send', { id, body: '가'.repeat(4000) });
    await drained(hers);
    expect((await owner.get('/messages')).items).toHaveLength(1);
  });

  test("an account's sockets share one limit", async () => {
    const { owner, hers, theirs, shopId } = await conversation();
    await send(hers, { body: 'a' });
    await server.services.db
      .update(throttles)
      .set({ attempts: MAX_CHAT_EVENTS })
      .where(eq(throttles.key, sha256(`chat:${owner.shop.ownerId}`)));
    expect((await send(await connectSocket(owner), { body: 'b' })).error.code).toBe('too_often');
    expect((await send(theirs, { shopId, body: 'c' })).ok).toBe(true);
  });
});

describe('access', () => {
  test('an owner reaches only her own thread', async () => {
    const [{ owner, hers }, { shopId }] = [await conversation(), await conversation()];
    expect((await send(hers, { shopId, body: 'a' })).error.code).toBe('not_found');
    expect((await hers.emitWithAck('message:read', { shopId })).error.code).toBe('not_found');
    expect((await owner.send('GET', `/messages?shopId=${shopId}`)).status).toBe(404);
    expect((await owner.send('GET', '/threads')).status).toBe(403);
  });

  test('a shop made after the socket connected can chat', async () => {
    const email = newEmail();
    const owner = client(server.url, (await server.stranger.post('/auth/signup', { email, password: PASSWORD })).token);
    const hers = await connectSocket(owner);
    expect((await send(hers, { body: 'early' })).ok).toBe(false);
    const fields = { name: '가', representative: '나', bizRegNo: newBizRegNo(), invoiceEmail: email };
    await owner.post('/shops', { ...fields, certPhotoUrl: await owner.upload() });
    const { message } = await send(hers, { body: 'now' });
    await expect.poll(() => heard(hers, 'message:new')).toEqual([message]);
  });

  test('signing out closes the socket', async () => {
    const { owner, hers } = await conversation();
    await owner.post('/auth/logout');
    await eventually(() => expect(hers.connected).toBe(false));
  });

  test('an expired token can neither send nor go on listening', async () => {
    const { owner, hers, theirs } = await conversation();
    const silent = await connectSocket(owner);
    await expire(owner);
    expect((await send(hers, { body: 'a' })).error.code).toBe('unauthorized');
    await closeExpiredSockets.run(server.services);
    await eventually(() => expect([hers.connected, silent.connected]).toEqual([false, false]));
    await drained(theirs);
    expect(heard(theirs, 'message:new')).toEqual([]);
  });
});

describe('unread counts', () => {
  test('each side counts what the other sent, up to what it saw', async () => {
    const { owner, hers, theirs, shopId } = await conversation();
    const seen = (await send(theirs, { shopId, body: 'one' })).message;
    await send(theirs, { shopId, body: 'two' });
    await send(hers, { body: 'mine' });
    expect(await owner.get('/messages/unread')).toEqual({ count: 2 });

    await hers.emitWithAck('message:read', { shopId, upTo: seen.seq });
    expect((await owner.get('/messages')).items.map(({ readAt }) => readAt !== null)).toEqual([false, false, true]);
    await hers.emitWithAck('message:read', { shopId });
    await hers.emitWithAck('message:read', { shopId });
    await drained(theirs);
    expect(heard(hers, 'thread:unread').map(({ count }) => count)).toEqual([1, 2, 1, 0, 0]);
    expect(heard(theirs, 'thread:unread')).toEqual([{ shopId, count: 1 }]);
    expect(heard(theirs, 'message:read')[0]).toMatchObject({ shopId, readerRole: 'owner', upTo: seen.seq });
  });

  test('the inbox lists threads by latest message', async () => {
    const [first, second] = [await conversation(), await conversation()];
    const before = await server.operator.get('/messages/unread');
    await send(first.hers, { body: 'a' });
    await send(second.hers, { body: 'b' });
    await send(first.hers, { body: 'c' });
    const top = await server.operator.get('/threads?limit=1');
    const next = await server.operator.get(`/threads?limit=1&cursor=${top.nextCursor}`);
    expect([...top.items, ...next.items]).toMatchObject([
      { shopId: first.shopId, shopName: '새벽꽃집', unreadCount: 2, lastMessage: { body: 'c' } },
      { shopId: second.shopId, unreadCount: 1, lastMessage: { body: 'b' } },
    ]);
    await first.theirs.emitWithAck('message:read', { shopId: first.shopId });
    expect(await server.operator.get('/messages/unread')).toEqual({ count: before.count + 1 });
  });

  test('the inbox can keep an unread thread above later ones, through every page', async () => {
    const [asking, answered] = [await conversation(), await conversation()];
    await send(asking.hers, { body: 'a question' });
    await send(answered.theirs, { shopId: answered.shopId, body: 'later news' });
    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await server.operator.get(`/threads?unreadFirst=true&limit=3${cursor && `&cursor=${cursor}`}`);
      listed.push(...page.items.map(({ shopId }) => shopId));
      cursor = page.nextCursor;
    }
    const pair = [asking.shopId, answered.shopId];
    expect(listed.filter((shopId) => pair.includes(shopId))).toEqual(pair);
  });
});

test("a notice stands or falls with its caller's transaction", async () => {
  const { owner, hers, shopId } = await conversation();
  const undone = change(server.services, SYSTEM, [shopId], async (tx) => {
    await postNotice(tx, shopId, { ko: 'undone', en: 'undone' });
    tx.rollback();
  });
  await expect(undone).rejects.toThrow('Rollback');
  await change(server.services, SYSTEM, [shopId], (tx) => postNotice(tx, shopId, { ko: 'kept', en: 'kept' }));
  await expect.poll(() => heard(hers, 'message:new')).toMatchObject([{ body: 'kept', senderRole: 'operator' }]);
  expect(bodies(await owner.get('/messages'))).toEqual(['kept']);
  expect(await owner.get('/messages/unread')).toEqual({ count: 1 });
});
