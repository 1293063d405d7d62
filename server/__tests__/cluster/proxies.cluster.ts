import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { Agent, request } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { newClusterEnv } from '../support/backing';
import { signIn, verifiedOwner } from '../support/client';
import { mailServer, runCommand, scratchFolder, serverProcess } from '../support/command';
import { withBacking } from '../support/contents';
import { startNginx, startPgBouncer } from '../support/proxies';
import { connectSocket } from '../support/server';
import { tellStory } from '../support/story';

test('two servers and a backup work through PgBouncer in session mode', async () => {
  const direct = await newClusterEnv();
  const env = { ...direct, ...(await mailServer()).env, DATABASE_URL: await startPgBouncer(direct.DATABASE_URL) };
  const [a, b] = await Promise.all([serverProcess(env), serverProcess(env)]);
  const owner = await tellStory(await signIn(a.url));
  const [hers, theirs] = [await connectSocket(owner), await connectSocket(await signIn(b.url))];
  const { message } = await hers.emitWithAck('message:send', { id: randomUUID(), body: '안녕하세요' });
  await expect.poll(() => theirs.heard).toContainEqual(['message:new', message]);

  const { rows } = await withBacking(env, ({ db }) =>
    db.execute(sql`select current_setting('timezone') as zone, current_setting('statement_timeout') as patience`),
  );
  expect(rows).toEqual([{ zone: 'UTC', patience: '2min' }]);
  expect(await runCommand(['backup', `${scratchFolder()}/backup`], env)).toMatchObject({ code: 0 });
  expect(await Promise.all([a.stop(), b.stop()])).toEqual([0, 0]);
});

test("the manual's nginx passes a socket and the largest request", async () => {
  const server = await serverProcess({ ...(await newClusterEnv()), TRUST_PROXY: 'loopback' });
  const operator = await signIn(server.url);
  const { token } = await verifiedOwner(operator);
  const { url, ca } = await startNginx(server.url);

  const socket = io(url, { transports: ['websocket'], auth: { token }, ca, reconnection: false });
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  const heard = once(socket, 'message:new');
  expect(await socket.emitWithAck('message:send', { id: randomUUID(), body: '장미' })).toMatchObject({ ok: true });
  expect(await heard).toMatchObject([{ body: '장미' }]);

  const dispatcher = new Agent({ connect: { ca } });
  onTestFinished(() => dispatcher.destroy());
  const headers = { authorization: `Bearer ${operator.token}`, 'content-type': 'message/rfc822' };
  const body = Buffer.alloc(25 * 2 ** 20, 'a\n');
  const reply = await request(`${url}/mail/bounces`, { dispatcher, method: 'POST', headers, body });
  expect(await reply.body.json()).toEqual({ bounced: false });
});
