import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { SYSTEM } from '../core/actors';
import { change } from '../core/change';
import { enqueue } from '../core/tasks';
import { fromNow } from '../db/columns';
import { mailState } from '../db/schema/mail';
import { tasks } from '../db/schema/tasks';
import { checkMailAccount } from '../features/mail/accountCheck';
import { defineLetter } from '../features/mail/letters';
import { createLog } from '../log';
import { deliveryReport, handIn } from './support/bounces';
import { newCertificate } from './support/certificate';
import { newEmail } from './support/client';
import { useServer } from './support/server';
import { startSmtp } from './support/smtp';

const tls = newCertificate();
const account = { user: 'care@flowers.example', password: 'p/ss word' };
const logged = [];
const server = useServer({}, createLog('error', { write: (line) => logged.push(JSON.parse(line)) }));

const ends = [];
const greetings = defineLetter({
  name: 'e-mail a greeting',
  payload: z.object({ to: z.string(), size: z.number().optional(), writingMs: z.number().optional() }),
  compose: (_, { to, size = 1, writingMs = 0 }) =>
    pause(writingMs, { to, subject: '안녕하세요', text: 'x'.repeat(size) }),
  record: async (_, { to }, sending) => ends.push({ to, ...sending }),
  returned: async (_, { to }, { detail }) => ends.push({ to, outcome: 'returned', detail }),
});

const status = () => server.operator.get('/mail/status');
const running = new AbortController().signal;
/** Each is another server on the same database. */
const startAnother = () => checkMailAccount.run({ ...server.services }, running);
const drain = () => Promise.all([1, 2].map(() => greetings.run({ ...server.services }, running)));
const retry = () => server.operator.post('/mail/retry').then(drain);
const someone = (count) => Array.from({ length: count }, () => ({ to: newEmail() }));
const send = (letters) => change(server.services, SYSTEM, [], (tx) => enqueue(tx, greetings, letters)).then(drain);

/** Points the server at a new listener, and stops its timers, so that only the test makes it try. */
async function useSmtp(options, { password = account.password, query = {} } = {}) {
  await server.services.jobs.stop();
  const smtp = await startSmtp({ account, ...options });
  onTestFinished(smtp.close);
  const search = new URLSearchParams(query).toString();
  server.services.settings.SMTP_URL = Object.assign(new URL(smtp.url), {
    username: account.user,
    password,
    search,
  }).href;
  return smtp;
}

afterEach(async () => {
  for (const table of [tasks, mailState]) await server.services.db.delete(table);
  logged.length = ends.length = 0;
});

test.each([
  ['STARTTLS', false],
  ['implicit TLS', true],
])('it signs in over %s, and only to a server whose certificate it trusts', async (_, secure) => {
  const stranger = await useSmtp({ ...tls, secure });
  await send(someone(1));
  expect([stranger.signIns, (await status()).sending.fault.cause]).toEqual([[], 'tls']);

  const trusted = await useSmtp({ ...tls, secure }, { query: { 'tls.ca': tls.cert } });
  await retry();
  expect([trusted.signIns, trusted.messages.length]).toEqual([[{ secure: true }], 1]);
  expect(await status()).toMatchObject({ waiting: 0, sending: { state: 'working' }, bounceReader: { state: 'off' } });
});

test('where TLS is required, a server that offers none never sees the password', async () => {
  const smtp = await useSmtp({}, { query: { requireTLS: 'true' } });
  await send(someone(1));
  expect([smtp.signIns, smtp.messages, (await status()).sending.fault.cause]).toEqual([[], [], 'tls']);
});

test('a wrong password shows at the start, and costs one sign-in for each pause, which grows', async () => {
  const smtp = await useSmtp({}, { password: 'not hers' });
  await startAnother();
  expect(logged).toMatchObject([{ msg: 'mail is paused', cause: 'sign_in', detail: expect.stringMatching(/^535/) }]);
  await server.services.db.update(mailState).set({ retryAt: fromNow(3_600_000), failures: 5 });
  await send(someone(30));
  expect(smtp.signIns).toHaveLength(1);

  const before = Date.now();
  await retry();
  expect(smtp.signIns).toHaveLength(2);
  const { waiting, sending } = await status();
  expect([waiting, sending.state, sending.fault.cause]).toEqual([30, 'paused', 'sign_in']);
  expect(Date.parse(sending.retryAt)).toBeGreaterThanOrEqual(before + 160_000);
  expect(JSON.stringify([logged, sending])).not.toMatch(/not.{1,3}hers/);

  const mended = await useSmtp({});
  await startAnother();
  expect((await status()).sending).toEqual({ state: 'working', fault: null, retryAt: null });
  await retry();
  expect(mended.messages).toHaveLength(30);
});

test('a spent quota bounces nothing, and the rest go once each when it is renewed', async () => {
  const smtp = await useSmtp({});
  smtp.setQuota(3);
  const letters = someone(20);
  await send(letters);
  expect(await status()).toMatchObject({
    waiting: 17,
    sending: { state: 'paused', fault: { cause: 'quota', detail: '550 5.4.5 Daily user sending limit exceeded' } },
  });
  expect(ends.length).toBeLessThan(20);

  smtp.setQuota(Infinity);
  await retry().then(drain);
  expect(letters.map(({ to }) => smtp.to(to).length)).toEqual(Array(20).fill(1));
  expect(new Set(ends.map(({ outcome }) => outcome))).toEqual(new Set(['accepted', 'deferred']));
});

test('a letter that is too large is given up at once, and holds up no other', async () => {
  const smtp = await useSmtp({ size: 5000 });
  await send([{ to: 'large@example.com', size: 10_000 }, ...someone(9)]);
  expect(ends.filter(({ outcome }) => outcome !== 'accepted')).toMatchObject([
    { to: 'large@example.com', outcome: 'deferred', isLastTry: true },
  ]);
  expect(smtp.messages).toHaveLength(9);
  expect(await status()).toMatchObject({ waiting: 0, sending: { state: 'working' } });
  expect(logged).toMatchObject([{ msg: 'a letter was given up' }]);
});

test('a letter that is always refused as if for our fault goes behind the rest, however slow those are to write', async () => {
  const smtp = await useSmtp({});
  smtp.refuse('odd@example.com', '554 5.7.1 <odd@example.com>: Client host rejected');
  await send([{ to: 'odd@example.com' }]);
  await retry().then(retry);
  expect(await server.services.db.select().from(mailState)).toMatchObject([{ failures: 1 }]);
  expect(JSON.stringify([logged, await status()])).not.toContain('odd@');
  await send([{ to: newEmail(), writingMs: 200 }]);
  await retry();
  expect(smtp.messages).toHaveLength(1);
});

test("a bounce finds its letter by our own header, or by the provider's id alone", async () => {
  const smtp = await useSmtp({ rewritesMessageId: true });
  await send(someone(2));
  const [first, second] = smtp.messages;
  const quoting = (mail, name) =>
    deliveryReport({ ...mail, raw: `${name}: ${mail.headers.find(({ key }) => key === name).value}\r\n` });
  const stranger = deliveryReport({ ...first, raw: `Message-ID: <${randomUUID()}@provider.example>\r\n` });
  expect(second.messageId).toMatch(/@provider\.example>$/);
  for (const report of [quoting(first, 'x-flower-letter'), quoting(second, 'message-id'), stranger]) {
    await handIn(server.operator, report);
  }
  expect(ends.slice(2)).toEqual(
    [first, second].map(({ recipient }) => ({
      to: recipient,
      outcome: 'returned',
      detail: '550 5.1.1 No such mailbox',
    })),
  );
});

test('all servers together keep to the rate', async () => {
  const smtp = await useSmtp({});
  server.services.settings.MAIL_PER_MINUTE = 300;
  onTestFinished(() => void delete server.services.settings.MAIL_PER_MINUTE);
  const before = Date.now();
  await send(someone(8));
  expect(Date.now() - before).toBeGreaterThan(7 * 200 - 10);
  expect(smtp.messages).toHaveLength(8);
});
