import { and, eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { fromNow, NOW } from '../db/columns';
import { deliveries } from '../db/schema/mail';
import { tasks } from '../db/schema/tasks';
import { itsTask, sendDeliveries } from '../features/mail/outbox';
import { MAX_TRIES, retryDelay } from '../core/tasks';
import { fileForm, newEmail } from './support/client';
import { freePort } from './support/command';
import { tradingPair } from './support/invoices';
import { issuedInvoice, useMailServer } from './support/mail';
import { newPdf, pdfText } from './support/pdf';
import { startSmtp } from './support/smtp';

const server = useMailServer();
const drain = () => server.services.jobs.wake(sendDeliveries);
const setTask = ({ id }, values) =>
  server.services.db
    .update(tasks)
    .set(values)
    .from(deliveries)
    .where(and(itsTask, eq(deliveries.invoiceId, id)));

function useSmtpUrl(url) {
  server.services.settings.SMTP_URL = url;
  onTestFinished(() => void (server.services.settings.SMTP_URL = server.smtp.url));
}

/** An invoice whose first attempt failed for the moment, and which waits until the test says otherwise. */
async function deferredInvoice(reply = '452 4.2.2 Mailbox full') {
  const invoice = await issuedInvoice(server);
  server.smtp.refuse(invoice.address, reply);
  await server.operator.post(`${invoice.path}/email`);
  await drain();
  await setTask(invoice, { runAt: fromNow(3_600_000) });
  server.smtp.accept(invoice.address);
  return invoice;
}

test('an issued invoice reaches the shop with a PDF of its totals, and becomes emailed', async () => {
  const invoice = await issuedInvoice(server, { amounts: [50_000, 73_450], wholesaler: { name: '<b>장미</b>&상회' } });
  const mail = await invoice.email();

  expect(mail.from).toEqual({ name: '꽃장부', address: 'care@flowers.example' });
  expect(mail.subject).toBe('<b>장미</b>&상회 2025년 5월 계산서 (123,450원)');
  expect(mail.text).toContain('합계금액: 123,450원');
  expect(mail.html).toContain('&lt;b&gt;장미&lt;/b&gt;&amp;상회');
  expect(mail.attachments).toMatchObject([
    { filename: '2025-05_b 장미 b &상회_계산서.pdf', mimeType: 'application/pdf' },
  ]);
  const text = await pdfText(mail.attachments[0].content);
  expect(text).toContain('123,450');
  expect(text).toContain('고객센터가 발행 완료로 기록한 내용의 사본입니다');
  expect(await invoice.read()).toMatchObject({ status: 'emailed', emailedAt: expect.any(String) });
});

test('a double click sends one, a repeat sends none, and a resend carries the replaced PDF', async () => {
  const invoice = await issuedInvoice(server);
  const replies = await Promise.all([1, 2, 3].map(() => server.operator.send('POST', `${invoice.path}/email`)));
  expect(replies.map(({ status }) => status)).toEqual([202, 202, 202]);
  await invoice.settled();
  await invoice.email();
  expect(server.smtp.to(invoice.address)).toHaveLength(1);

  const pdf = await newPdf();
  await server.operator.post(`${invoice.path}/pdf`, fileForm(pdf, 'issued.pdf'));
  const again = await invoice.email({ resend: true });
  expect(Buffer.from(again.attachments[0].content)).toEqual(pdf);
  expect(again.text).not.toContain('사본');
});

test('Resend, clicked again just after the first has gone, sends one, unless the PDF was replaced between', async () => {
  const invoice = await issuedInvoice(server);
  await invoice.email();
  const resendAfter = async (ms) => {
    await server.services.db
      .update(deliveries)
      .set({ requestedAt: fromNow(-ms) })
      .where(eq(deliveries.invoiceId, invoice.id));
    await invoice.email({ resend: true });
    return server.smtp.to(invoice.address).length;
  };
  expect([await resendAfter(0), await resendAfter(300), await resendAfter(60_000)]).toEqual([2, 2, 3]);
  await server.operator.post(`${invoice.path}/pdf`, fileForm(await newPdf(), 'issued.pdf'));
  expect(await resendAfter(0)).toBe(4);
});

test('an issued revision can be sent while the next one is open, and changes no status', async () => {
  const invoice = await issuedInvoice(server, { amounts: [60_000] });
  await invoice.buy(5_000);
  await server.operator.post(`${invoice.path}/revise`, { reason: '금액 정정' });
  expect((await invoice.email({ revision: 1 })).subject).toContain('60,000원');
  expect(await invoice.read()).toMatchObject({ status: 'requested', totalAmount: 65_000 });
  const statusOf = async (revision) =>
    (await server.operator.send('POST', `${invoice.path}/email`, { revision })).status;
  expect([await statusOf(2), await statusOf(3)]).toEqual([409, 404]);
});

test('a selection has a result for each, and only issued invoices go', async () => {
  const issued = await issuedInvoice(server);
  const requested = await (await tradingPair(server.operator)).invoice(1_000);
  const own = await (await tradingPair(server.operator, { wholesaler: { isPartner: false } })).invoice(1_000);
  const ids = [issued.id, requested.id, own.id, randomUUID()];

  const { results } = await server.operator.post('/invoices/email', { ids });
  expect(results.map(({ error }) => error?.code)).toEqual([
    undefined,
    'invoice_not_issued',
    'invoice_self_issue',
    'not_found',
  ]);
  expect((await server.operator.send('POST', `/invoices/${own.id}/email`)).status).toBe(409);
  expect((await issued.owner.send('POST', `${issued.path}/email`)).status).toBe(403);
  await issued.settled();
  expect(await server.services.db.$count(deliveries, inArray(deliveries.invoiceId, ids))).toBe(1);
});

test('with no mail server, sending is refused and says why', async () => {
  const invoice = await issuedInvoice(server);
  useSmtpUrl(undefined);
  const reply = await server.operator.send('POST', `${invoice.path}/email`);
  expect(reply).toMatchObject({ status: 409, body: { message: expect.stringContaining('SMTP_URL') } });
  expect(await invoice.deliveries()).toEqual([]);
});

describe('a temporary failure', () => {
  test.each(['451 4.3.0 Try later', '530 5.7.0 Authentication required', '554 5.7.1 Relay access denied'])(
    'such as "%s" is no bounce, and the next attempt goes to the address that the shop has by then',
    async (reply) => {
      const invoice = await deferredInvoice(reply);
      expect(await invoice.read()).toMatchObject({ status: 'issued', stage: 'sending' });
      const invoiceEmail = newEmail();
      await invoice.owner.patch(`/shops/${invoice.owner.shop.id}`, { invoiceEmail });
      await invoice.email({ resend: true });

      expect(await invoice.deliveries()).toMatchObject([
        {
          state: 'sent',
          attempts: [
            { outcome: 'deferred', recipient: invoice.address, detail: reply },
            { outcome: 'accepted', recipient: invoiceEmail },
          ],
        },
      ]);
      expect(server.smtp.to(invoiceEmail)).toHaveLength(1);
      expect(await invoice.notices()).toEqual([]);
      expect(JSON.stringify(await invoice.owner.get(`${invoice.path}/deliveries`))).not.toContain(reply);
    },
  );

  test('waits longer each time, for up to an hour', async () => {
    expect([1, 2, 3, 40].map(retryDelay)).toEqual([5_000, 10_000, 20_000, 3_600_000]);
    const invoice = await deferredInvoice();
    server.smtp.refuse(invoice.address, '452 4.2.2 Mailbox full');
    await setTask(invoice, { tries: 40, runAt: NOW });
    await drain();
    await drain();
    const [{ nextAttemptAt, attempts }] = await invoice.deliveries();
    expect(attempts).toHaveLength(2);
    expect(Date.parse(nextAttemptAt) - Date.parse(attempts[1].at)).toBeCloseTo(3_600_000, -5);
  });

  test('ends as failed after the last try, and can then be sent again', async () => {
    const invoice = await deferredInvoice();
    server.smtp.refuse(invoice.address, '452 4.2.2 Mailbox full');
    await setTask(invoice, { tries: MAX_TRIES - 1, runAt: NOW });
    await invoice.settled();
    expect(await invoice.read()).toMatchObject({ status: 'issued', stage: 'undelivered' });
    server.smtp.accept(invoice.address);
    expect(await invoice.email()).toBeDefined();
  });
});

test('mail asked for during an outage goes out by itself afterwards', async () => {
  const invoice = await issuedInvoice(server);
  const port = await freePort();
  useSmtpUrl(`smtp://127.0.0.1:${port}`);
  await server.operator.post(`${invoice.path}/email`);
  await expect.poll(invoice.outcomes).toContain('deferred');
  const restored = await startSmtp({ port });
  onTestFinished(restored.close);
  await invoice.settled();
  expect(restored.to(invoice.address)).toHaveLength(1);
});

test("another server's claim is left alone until it lapses", async () => {
  const invoice = await deferredInvoice();
  await setTask(invoice, { runAt: NOW, claimedUntil: fromNow(3_600_000) });
  await drain();
  expect(server.smtp.to(invoice.address)).toHaveLength(0);
  await setTask(invoice, { claimedUntil: fromNow(-1_000) });
  await drain();
  expect(server.smtp.to(invoice.address)).toHaveLength(1);
});

test('senders that run side by side send each message once', async () => {
  const invoices = await Promise.all(Array.from({ length: 6 }, () => issuedInvoice(server)));
  const rows = invoices.map(({ id, owner }) => ({ invoiceId: id, revision: 1, shopId: owner.shop.id, recipient: '' }));
  const { db } = server.services;
  const payloads = await db.insert(deliveries).values(rows).returning({ deliveryId: deliveries.id });
  await db.insert(tasks).values(payloads.map((payload) => ({ kind: sendDeliveries.name, payload })));
  await Promise.all([1, 2, 3].map(() => sendDeliveries.run({ ...server.services }, new AbortController().signal)));
  await drain();
  expect(invoices.map(({ address }) => server.smtp.to(address).length)).toEqual([1, 1, 1, 1, 1, 1]);
});

test('revising an invoice or deleting its shop stops what has not gone yet', async () => {
  const [revised, deleted] = [await deferredInvoice(), await deferredInvoice()];
  await server.operator.post(`${revised.path}/revise`, { reason: '금액 정정' });
  await deleted.owner.delete('/account');
  for (const invoice of [revised, deleted]) await setTask(invoice, { runAt: NOW });
  await drain();

  expect(await revised.deliveries()).toMatchObject([{ state: 'cancelled', nextAttemptAt: null }]);
  expect(await deleted.deliveries()).toEqual([]);
  expect([...server.smtp.to(revised.address), ...server.smtp.to(deleted.address)]).toEqual([]);
  expect((await server.operator.send('POST', `${deleted.path}/email`)).body.code).toBe('invoice_orphaned');

  await server.operator.post(`${revised.path}/issue`);
  expect((await revised.email()).subject).toMatch(/^\[수정\] /);
});
