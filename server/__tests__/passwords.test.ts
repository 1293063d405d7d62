import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { fromNow } from '../db/columns';
import { resetCodes } from '../db/schema/accounts';
import { client, newEmail, PASSWORD, pendingOwner, signIn } from './support/client';
import { connectSocket, useServer } from './support/server';
import { startSmtp } from './support/smtp';

const NEW_PASSWORD = '새로운 비밀번호 2';
let smtp;
beforeAll(async () => void (smtp = await startSmtp()));
afterAll(() => smtp.close());
const server = useServer(() => ({ SMTP_URL: smtp.url }));

const statusOfMe = async (account) => (await account.send('GET', '/me')).status;
const logIn = async (email, password) =>
  (await server.stranger.send('POST', '/auth/login', { email, password })).status;
const ask = (email, headers?) => server.stranger.send('POST', '/auth/password-reset', { email }, headers);
const confirm = (email, code) =>
  server.stranger.send('POST', '/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });

async function mailedCode(email, headers?) {
  const before = smtp.to(email).length;
  await ask(email, headers);
  await expect.poll(() => smtp.to(email).length, { timeout: 15_000 }).toBe(before + 1);
  return /\d{8}/.exec(smtp.to(email).at(-1).text)[0];
}

describe('changing the password', () => {
  test('keeps this device, signs out the others and voids a reset code', async () => {
    const owner = await pendingOwner(server.url);
    const other = await signIn(server.url, { email: owner.email, password: PASSWORD });
    const socket = await connectSocket(other);
    const code = await mailedCode(owner.email);
    await owner.post('/account/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });

    expect([await statusOfMe(owner), await statusOfMe(other)]).toEqual([200, 401]);
    expect([await logIn(owner.email, PASSWORD), await logIn(owner.email, NEW_PASSWORD)]).toEqual([401, 200]);
    await expect.poll(() => socket.connected).toBe(false);
    expect((await confirm(owner.email, code)).body.code).toBe('wrong_reset_code');
  });

  test('needs the current one, and a wrong one does not sign her out', async () => {
    const owner = await pendingOwner(server.url);
    const reply = await owner.send('POST', '/account/password', { currentPassword: 'no', password: NEW_PASSWORD });
    expect(reply).toMatchObject({
      status: 400,
      body: { fields: { currentPassword: 'The current password is wrong.' } },
    });
    expect([await statusOfMe(owner), await logIn(owner.email, PASSWORD)]).toEqual([200, 200]);
  });
});

describe('a forgotten password', () => {
  test('is reset once by the mailed code, which signs out every other device', async () => {
    const owner = await pendingOwner(server.url);
    const code = await mailedCode(owner.email, { 'accept-language': 'ko' });
    expect(smtp.to(owner.email)[0].subject).toContain('인증번호');
    const typed = `${code.slice(0, 4)} ${code.slice(4)}`;
    const replies = await Promise.all([confirm(owner.email, typed), confirm(owner.email, typed)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    const { token } = replies.find(({ status }) => status === 200).body;
    expect([await statusOfMe(client(server.url, token)), await statusOfMe(owner)]).toEqual([200, 401]);
    expect([await logIn(owner.email, PASSWORD), await logIn(owner.email, NEW_PASSWORD)]).toEqual([401, 200]);
  });

  test('gives the same replies for an address with no account, and mails it nothing', async () => {
    const nobody = newEmail();
    const { email } = await pendingOwner(server.url);
    async function replies(address) {
      const all = [await confirm(address, '00000000')];
      for (let asked = 0; asked < 6; asked++) all.push(await ask(address));
      return all.map(({ status, body }) => [status, body]);
    }
    const unknown = await replies(nobody);
    expect(await replies(email)).toEqual(unknown);
    expect(unknown.map(([status]) => status)).toEqual([400, 200, 200, 200, 200, 200, 429]);
    await expect.poll(() => smtp.to(email).length, { timeout: 15_000 }).toBe(5);
    expect(smtp.to(nobody)).toEqual([]);
  });

  test("refuses a replaced code, another account's, and an expired one", async () => {
    const [{ email }, other] = [await pendingOwner(server.url), await pendingOwner(server.url)];
    const replaced = await mailedCode(email);
    const latest = await mailedCode(email);
    expect((await confirm(email, replaced)).status).toBe(400);
    expect((await confirm(other.email, latest)).status).toBe(400);
    await server.services.db.update(resetCodes).set({ expiresAt: fromNow(-1000) });
    expect((await confirm(email, latest)).status).toBe(400);
    expect(await logIn(email, PASSWORD)).toBe(200);
  });

  test('gets its code although the mail server turns the first try away', async () => {
    const { email } = await pendingOwner(server.url);
    smtp.refuse(email, '451 4.3.0 Try later');
    await ask(email);
    await expect.poll(async () => (await server.operator.get('/mail/status')).sending.state).toBe('paused');
    smtp.accept(email);
    await expect.poll(() => server.operator.post('/mail/retry').then(() => smtp.to(email))).toHaveLength(1);
    expect((await confirm(email, /\d{8}/.exec(smtp.to(email)[0].text)[0])).status).toBe(200);
  });

  test('stops guesses after ten', async () => {
    const { email } = await pendingOwner(server.url);
    const code = await mailedCode(email);
    for (let guess = 0; guess < 10; guess++) await confirm(email, code === '00000000' ? '11111111' : '00000000');
    expect((await confirm(email, code)).status).toBe(429);
  });

  test('lifts the lock that her own failed sign-ins caused', async () => {
    const { email } = await pendingOwner(server.url);
    for (let guess = 0; guess < 10; guess++) await logIn(email, 'forgotten');
    expect(await logIn(email, PASSWORD)).toBe(429);
    await confirm(email, await mailedCode(email));
    expect(await logIn(email, NEW_PASSWORD)).toBe(200);
  });
});
