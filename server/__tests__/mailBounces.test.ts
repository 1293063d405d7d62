import { messageText } from '@flower/domain/receiptMessages';
import hoodiecrow from 'hoodiecrow-imap';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { readBounceMailbox } from '../features/mail/mailbox';
import { sendDeliveries } from '../features/mail/outbox';
import { deliveryReport, handIn, replyTo } from './support/bounces';
import { newEmail } from './support/client';
import { issuedInvoice, useMailServer } from './support/mail';

const imap = hoodiecrow({ users: { 'care@flowers.example': { password: 'p/ss word' } } });
afterAll(() => imap.close());

const server = useMailServer(async () => {
  await new Promise((resolve) => imap.listen(0, '127.0.0.1', resolve));
  return { IMAP_URL: `imap://care%40flowers.example:p%2Fss%20word@127.0.0.1:${imap.server.address().port}` };
});
const bounced = async (raw) => (await handIn(server.operator, raw)).body.bounced;
const arrive = (raw, flags = []) => imap.appendMessage('INBOX', flags, new Date(), raw.toString());

async function check() {
  await server.services.jobs.wake(readBounceMailbox);
  return (await server.operator.get('/mail/status')).bounceReader;
}

/** Has the IMAP server say NO to a command, until the returned function is called. */
function refuseCommand(name, applies = (_command) => true) {
  const usual = imap.getCommandHandler(name);
  imap.setCommandHandler(name, (connection, command, data, done) => {
    if (!applies(command)) return usual(connection, command, data, done);
    connection.send({ tag: command.tag, command: 'NO', attributes: [{ type: 'TEXT', value: 'Not now' }] });
    done();
  });
  return () => imap.setCommandHandler(name, usual);
}

test.each(['RCPT', 'DATA'])(
  'a refusal at %s leaves it issued with one notice, and it can be sent again',
  async (stage) => {
    const invoice = await issuedInvoice(server);
    server.smtp.refuse(invoice.address, '550 5.1.1 No such user', stage);
    await invoice.email();
    expect(await invoice.read()).toMatchObject({ status: 'issued', stage: 'undelivered', emailedAt: null });
    expect(await invoice.outcomes()).toEqual(['refused']);
    expect(await invoice.notices()).toMatchObject([{ body: expect.stringContaining(invoice.address) }]);

    server.smtp.accept(invoice.address);
    await invoice.email();
    expect((await invoice.read()).status).toBe('emailed');
  },
);

test('a returned message takes it back to issued once, however often it comes', async () => {
  const invoice = await issuedInvoice(server);
  const report = deliveryReport(await invoice.email());
  expect((await Promise.all([report, report, report].map(bounced))).sort()).toEqual([false, false, true]);
  expect(await invoice.read()).toMatchObject({ status: 'issued', emailedAt: null });
  expect((await invoice.deliveries())[0].attempts).toMatchObject([
    { outcome: 'accepted' },
    { outcome: 'returned', detail: '550 5.1.1 No such mailbox' },
  ]);

  await invoice.email();
  await bounced(report);
  expect((await invoice.read()).status).toBe('emailed');
  expect(await invoice.notices()).toHaveLength(1);
});

test('a message that our spent quota sent back is undelivered, blames no address, and pauses the rest', async () => {
  const invoice = await issuedInvoice(server);
  const reason = 'This account is past its limit for sending mail.';
  expect(await bounced(replyTo(await invoice.email(), 'MAILER-DAEMON@mx.example', 'Failure', reason))).toBe(true);
  expect(await invoice.read()).toMatchObject({ status: 'issued', stage: 'undelivered' });
  expect((await invoice.deliveries())[0].attempts.at(-1).detail).toBe(reason);
  const notices = await invoice.notices();
  expect(notices.map((notice) => messageText(notice, 'ko'))).toEqual([expect.stringContaining('저희 쪽 발송 문제')]);
  expect(messageText(notices[0], 'en')).toContain('invoice for May 2025 came back through a fault of ours');

  const { operator, services, smtp } = server;
  const next = await issuedInvoice(server);
  await operator.post(`${next.path}/email`);
  await services.jobs.wake(sendDeliveries);
  expect(smtp.to(next.address)).toEqual([]);
  expect(await operator.get('/mail/status')).toMatchObject({
    waiting: 1,
    sending: { state: 'paused', fault: { cause: 'quota', detail: reason } },
  });
  await operator.post('/mail/retry');
  await next.settled();
  expect((await operator.get('/mail/status')).sending.state).toBe('working');
});

test('a bounce counts when it is written in prose, or carries a large attachment back', async () => {
  const invoice = await issuedInvoice(server);
  const prose = replyTo(
    await invoice.email(),
    'MAILER-DAEMON@mx.example',
    'failure notice',
    'Remote host said: 550 unknown',
  );
  expect(await bounced(prose)).toBe(true);
  const mail = await invoice.email();
  expect(await bounced(deliveryReport({ ...mail, raw: mail.raw + `${'A'.repeat(76)}\r\n`.repeat(180_000) }))).toBe(
    true,
  );
});

test("a delay warning, a person's reply, another's bounce and plain noise change nothing", async () => {
  const invoice = await issuedInvoice(server);
  const mail = await invoice.email();
  const harmless = [
    deliveryReport(mail, 'delayed'),
    deliveryReport(mail, 'delivered'),
    replyTo(mail, 'MAILER-DAEMON@mx.example', 'Warning: message delayed', 'Host 10.5.1.1 said: 451 later. Size 550 kB'),
    replyTo(mail, invoice.address, 'Out of office', 'Action: failed? Call 010 550 1234.'),
    deliveryReport({ ...mail, raw: `Message-ID: <invoice.${randomUUID()}@flowers.example>\r\n\r\n` }),
    Buffer.from([0, 255, 13, 10, 13, 10, 1]),
    Buffer.alloc(0),
  ];
  for (const raw of harmless) expect(await bounced(raw)).toBe(false);
  expect((await handIn(invoice.owner, deliveryReport(mail))).status).toBe(403);
  expect((await server.operator.send('POST', '/mail/bounces', {})).status).toBe(415);
  expect((await invoice.read()).status).toBe('emailed');
  expect(await invoice.notices()).toEqual([]);
});

test('the bounce of an earlier delivery, or of an earlier revision, leaves the invoice alone', async () => {
  const invoice = await issuedInvoice(server);
  const [first, second] = [await invoice.email(), await invoice.email({ resend: true })];
  await bounced(deliveryReport(first));
  expect(await invoice.read()).toMatchObject({ status: 'emailed', stage: 'emailed' });

  await server.operator.post(`${invoice.path}/revise`, { reason: '금액 정정' });
  await bounced(deliveryReport(second));
  expect((await invoice.read()).status).toBe('requested');
  expect(await invoice.notices()).toEqual([]);
});

test('the mailbox is read over IMAP, opened messages too, and is left as it was', async () => {
  const [early, late] = [await issuedInvoice(server), await issuedInvoice(server)];

  const lateMail = await late.email();
  arrive(deliveryReport(await early.email()));
  arrive(deliveryReport(lateMail, 'delayed'));
  await check();
  expect([(await early.read()).status, (await late.read()).status]).toEqual(['issued', 'emailed']);

  arrive(deliveryReport(lateMail), ['\\Seen']);
  await check();
  await check();
  expect((await late.read()).status).toBe('issued');
  expect([...(await early.notices()), ...(await late.notices())]).toHaveLength(2);
  expect(imap.getMailbox('INBOX').messages.map(({ flags }) => flags)).toEqual([[], [], ['\\Seen']]);
});

test.each([
  ['sign_in', { password: 'wrong' }],
  ['no_folder', { pathname: '/Returned' }],
  ['tls', { search: 'requireTLS=true' }],
])('a mailbox that cannot be read says why: %s', async (cause, mistake) => {
  const { settings } = server.services;
  const { IMAP_URL } = settings;
  onTestFinished(() => void Object.assign(settings, { IMAP_URL }));
  settings.IMAP_URL = Object.assign(new URL(IMAP_URL), mistake).href;
  expect(await check()).toMatchObject({
    state: 'failing',
    fault: { cause, detail: expect.not.stringMatching('Command failed') },
  });
});

test('a refused search is reported, and a message that cannot be fetched holds up no other and is read later', async () => {
  const [stuck, next] = [await issuedInvoice(server), await issuedInvoice(server)];
  const statuses = async () => [(await stuck.read()).status, (await next.read()).status];
  const allowSearch = refuseCommand('UID SEARCH');
  for (const invoice of [stuck, next]) arrive(deliveryReport(await invoice.email()));
  expect((await check()).fault).toMatchObject({ cause: 'refused', detail: expect.stringContaining('SEARCH') });

  const { uid } = imap.getMailbox('INBOX').messages.at(-2);
  const allowFetch = refuseCommand('UID FETCH', ({ attributes }) => attributes[0].value === `${uid}`);
  allowSearch();
  expect((await check()).fault).toMatchObject({ cause: 'unreadable', detail: `INBOX, UID ${uid}` });
  expect(await statuses()).toEqual(['emailed', 'issued']);

  allowFetch();
  expect(await check()).toEqual({ state: 'working', fault: null, readAt: expect.any(String) });
  expect(await statuses()).toEqual(['issued', 'issued']);
});

test("correcting a shop's address sends all of its bounced invoices again, and no other", async () => {
  const { operator, smtp } = server;
  const delivered = await issuedInvoice(server);
  await delivered.email();
  smtp.refuse(delivered.address, '550 5.1.1 No such user');
  for (const yearMonth of ['2025-06', '2025-07', '2025-08']) {
    await delivered.buy(1_000, { purchaseDate: `${yearMonth}-10` });
    const [{ id }] = await delivered.create({ yearMonth });
    await operator.post(`/invoices/${id}/issue`);
    await operator.post(`/invoices/${id}/email`);
  }
  await expect.poll(delivered.notices).toHaveLength(3);

  const { owner } = delivered;
  const invoiceEmail = newEmail();
  await owner.patch(`/shops/${owner.shop.id}`, { invoiceEmail });
  await expect
    .poll(async () => (await owner.get('/invoices')).items.map(({ stage }) => stage))
    .toEqual(Array(4).fill('emailed'));
  expect(smtp.to(invoiceEmail)).toHaveLength(3);
});

test('the accountant gets a copy, whose bounce leaves the invoice e-mailed and is sent again to her new address', async () => {
  const invoice = await issuedInvoice(server);
  const [wrong, right] = [newEmail(), newEmail()];
  const setAccountant = (accountantEmail) =>
    invoice.owner.send('PATCH', `/shops/${invoice.owner.shop.id}`, { accountantEmail });
  expect((await setAccountant('세무사')).status).toBe(400);
  await setAccountant(wrong);
  const hers = await invoice.email();
  await expect.poll(invoice.outcomes).toEqual(['accepted', 'accepted']);
  const [copy] = server.smtp.to(wrong);
  expect(copy).toMatchObject({ subject: `[새벽꽃집] ${hers.subject}`, attachments: [{ mimeType: 'application/pdf' }] });

  expect([await bounced(deliveryReport(copy)), await bounced(deliveryReport(copy))]).toEqual([true, false]);
  expect(await invoice.read()).toMatchObject({ status: 'emailed', stage: 'emailed' });
  expect(await invoice.notices()).toMatchObject([{ body: expect.stringContaining(wrong) }]);

  await setAccountant(right);
  await expect.poll(() => server.smtp.to(right)).toHaveLength(1);
  expect(server.smtp.to(invoice.address)).toHaveLength(1);
  expect((await setAccountant('')).body.accountantEmail).toBeNull();
});
