import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { UPLOAD_BOUNDS } from '../core/http/uploadQueue';
import { createLog } from '../log';
import { photoKeys } from '../core/photos';
import { removeFiles } from '../core/fileRemoval';
import { dropStaleUploads } from '../features/media/staleUploads';
import { Outage } from '../outage';
import { fileForm, newEmail, newPhoto, PASSWORD, uploadedReceipt, verifiedOwner } from './support/client';
import { connectSocket, useServer } from './support/server';

let logged = '';
const server = useServer({ LOG_LEVEL: 'debug' }, createLog('debug', { write: (line) => (logged += line) }));

describe('logs', () => {
  test('failed writes are logged as JSON without their token, password or chat text', async () => {
    const { db } = server.services;
    const owner = await verifiedOwner(server.operator);
    const socket = await connectSocket(owner);
    for (const table of ['messages', 'users']) {
      await db.execute(sql.raw(`alter table ${table} add constraint broken check (false) not valid`));
      onTestFinished(() => db.execute(sql.raw(`alter table ${table} drop constraint broken`)));
    }
    const email = newEmail();
    expect((await socket.emitWithAck('message:send', { id: randomUUID(), body: '비밀 이야기' })).ok).toBe(false);
    expect((await server.stranger.send('POST', '/auth/signup', { email, password: PASSWORD })).status).toBe(500);
    await owner.get('/wholesalers?q=private-search');

    const lines = logged.trim().split('\n').map(JSON.parse);
    const failures = lines.filter(({ level }) => level === 'error');
    expect(failures.map(({ err }) => err.cause.code)).toEqual(['23514', '23514']);
    expect(failures[1]).toMatchObject({ route: 'POST /auth/signup', err: { stack: expect.stringContaining(' at ') } });
    for (const secret of ['비밀', email, PASSWORD, 'argon2', owner.token, 'private-search']) {
      expect(logged).not.toContain(secret);
    }
  });

  test('a value that the database quotes back stays out, however the error is logged', async () => {
    const { db, log } = server.services;
    const err = await db.execute(sql`select ${'hidden\n    at line two'}::uuid`).catch((error) => error);
    logged = '';
    log.error(err);
    log.error({ err });
    log.error({ err }, err.message);
    expect(logged.match(/22P02/g)).toHaveLength(3);
    expect(logged).not.toMatch(/hidden|line two/);
  });
});

test.each([
  [new Outage('The file store failed'), 'unavailable'],
  [Object.assign(new Error('no space'), { code: 'ENOSPC' }), 'storage_full'],
])('an outage is a 503 that says when to try again', async (error, code) => {
  const put = vi.spyOn(server.services.store, 'put').mockRejectedValue(error);
  const reply = await server.operator
    .send('POST', '/media', fileForm(await newPhoto()))
    .finally(() => put.mockRestore());
  expect([reply.status, reply.body.code, reply.headers.get('retry-after')]).toEqual([503, code, '5']);
});

describe('the address that sign-in throttling counts', () => {
  const behindProxy = useServer({ TRUST_PROXY: 'loopback' });
  const guessFrom = async ({ stranger }, email, addresses) => {
    let reply;
    for (const address of addresses) {
      reply = await stranger.send(
        'POST',
        '/auth/login',
        { email, password: 'a guess' },
        { 'x-forwarded-for': address },
      );
    }
    return reply.status;
  };
  const elevenAddresses = Array.from({ length: 11 }, (_, index) => `203.0.113.${index}`);

  test('is the connection, unless it comes from a trusted proxy', async () => {
    expect(await guessFrom(server, newEmail(), elevenAddresses)).toBe(429);
    expect(await guessFrom(behindProxy, newEmail(), elevenAddresses)).toBe(401);
  });

  test('is the one that the proxy added, not one that the client sent', async () => {
    const forwarded = elevenAddresses.map((claimed) => `${claimed}, 198.51.100.7`);
    expect(await guessFrom(behindProxy, newEmail(), forwarded)).toBe(429);
  });
});

test('an upload unused for a week goes with its files, and its receipt gets through with a new one', async () => {
  const { db, jobs, store } = server.services;
  const owner = await verifiedOwner(server.operator);
  const [used, stale, recent] = [(await uploadedReceipt(owner)).photoUrl, await owner.upload(), await owner.upload()];
  const age = (days, urls) =>
    db.execute(
      sql`update photos set created_at = now() - make_interval(days => ${days}, mins => 1) where url in ${urls}`,
    );
  const stored = (urls) => Promise.all(urls.map((url) => store.get(photoKeys(url).photo).then(Boolean, () => false)));
  // More than one batch of them, all of the same instant.
  await db.execute(sql`insert into photos select '/media/' || gen_random_uuid(), ${owner.shop.ownerId}, 'unfinished',
    now() - interval '9 days' from generate_series(1, 600)`);
  await age(8, [used, stale, owner.shop.certPhotoUrl]);
  await age(6, [recent]);

  await jobs.wake(dropStaleUploads);
  await jobs.wake(removeFiles);
  expect(await stored([used, owner.shop.certPhotoUrl, stale, recent])).toEqual([true, true, false, true]);
  expect((await db.execute(sql`select from photos where sha256 = 'unfinished'`)).rows).toHaveLength(0);

  const queued = { id: randomUUID(), purchaseDate: '2026-05-01', photoUrl: stale };
  expect((await owner.send('POST', '/receipts', queued)).body.code).toBe('photo_missing');
  expect(await owner.post('/receipts', { ...queued, photoUrl: await owner.upload() })).toMatchObject({ id: queued.id });

  await age(7, [recent]);
  await jobs.wake(dropStaleUploads);
  await jobs.wake(removeFiles);
  expect(await stored([used, recent])).toEqual([true, false]);
});

describe('the upload queue', () => {
  test('lets photos pass uploads that have gone silent, the same account’s too', async () => {
    const owner = await verifiedOwner(server.operator);
    const headers = {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': UPLOAD_BOUNDS.bytesPerAccount / 4,
    };
    const stalled = Array.from({ length: 30 }, () => request(`${server.url}/media`, { method: 'POST', headers }));
    const start = '--x\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nstart';
    await Promise.all(stalled.map((call) => new Promise((sent) => call.on('error', () => {}).write(start, sent))));
    expect(await server.operator.upload()).toMatch('/media/');
    expect(await owner.upload()).toMatch('/media/');
    for (const call of stalled) call.destroy();
    expect(await owner.upload()).toMatch('/media/');
  });
});
