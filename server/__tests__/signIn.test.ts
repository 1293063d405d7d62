import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sha256 } from '../core/secrets';
import { fromNow } from '../db/columns';
import { sessions, throttles, users } from '../db/schema/accounts';
import { client, newEmail, PASSWORD, pendingOwner, signIn } from './support/client';
import { connectSocket, useServer } from './support/server';

const server = useServer();
const login = (email, password) => server.stranger.send('POST', '/auth/login', { email, password });
const DAY_MS = 86_400_000;

test('an e-mail matches whatever its case and stray spaces, and sign-up never makes an operator', async () => {
  const email = newEmail();
  const account = await server.stranger.post('/auth/signup', {
    email: ` ${email.toUpperCase()} `,
    password: PASSWORD,
    role: 'operator',
  });
  expect(account.role).toBe('owner');
  expect(await client(server.url, account.token).get('/me')).toMatchObject({
    user: { email, role: 'owner' },
    shop: null,
  });
  expect((await login(`${email}\u00a0`, PASSWORD)).status).toBe(200);
  const again = await server.stranger.send('POST', '/auth/signup', { email, password: PASSWORD });
  expect(again).toMatchObject({ status: 409, body: { code: 'email_taken' } });
});

test('passwords are stored as argon2id and tokens as hashes', async () => {
  const { email, token } = await pendingOwner(server.url);
  const [row] = await server.services.db
    .select()
    .from(users)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(eq(users.email, email));
  expect(row.users.passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(row)).not.toContain(token);
});

test('a wrong password and an unknown e-mail get the same answer, in the language asked for', async () => {
  const { email } = await pendingOwner(server.url);
  const wrong = await login(email, 'not the password');
  expect(wrong.status).toBe(401);
  expect((await login(newEmail(), PASSWORD)).body).toEqual(wrong.body);
  const korean = await server.stranger.send(
    'POST',
    '/auth/login',
    { email, password: 'x' },
    { 'accept-language': 'ko-KR' },
  );
  expect(korean.body.message).toBe('이메일 또는 비밀번호가 맞지 않아요.');
});

test('guesses are throttled, in parallel too, for that account alone and only for a while', async () => {
  const [target, neighbour] = [await pendingOwner(server.url), await pendingOwner(server.url)];
  const guesses = await Promise.all(Array.from({ length: 14 }, (_, n) => login(target.email, `guess ${n}`)));
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);
  expect((await login(target.email, PASSWORD)).status).toBe(429);
  expect((await login(neighbour.email, PASSWORD)).status).toBe(200);
  await server.services.db.update(throttles).set({ resetsAt: fromNow(-1000) });
  expect((await login(target.email, PASSWORD)).status).toBe(200);
});

test('signing out revokes that token and closes its socket, and leaves other devices alone', async () => {
  const phone = await pendingOwner(server.url);
  const tablet = await signIn(server.url, { email: phone.email, password: PASSWORD });
  const socket = await connectSocket(phone);
  await phone.post('/auth/logout');
  expect((await phone.send('GET', '/me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(connectSocket(phone)).rejects.toThrow('unauthorized');
  expect((await tablet.send('GET', '/me')).status).toBe(200);
});

test('a token in use is renewed, and an idle one expires', async () => {
  const owner = await pendingOwner(server.url);
  const { db } = server.services;
  const session = eq(sessions.tokenHash, sha256(owner.token));
  await db
    .update(sessions)
    .set({ expiresAt: fromNow(DAY_MS) })
    .where(session);
  await owner.get('/me');
  const [{ expiresAt }] = await db.select().from(sessions).where(session);
  expect(Date.parse(expiresAt)).toBeGreaterThan(Date.now() + 29 * DAY_MS);
  await db
    .update(sessions)
    .set({ expiresAt: fromNow(-1000) })
    .where(session);
  expect((await owner.send('GET', '/me')).status).toBe(401);
});
