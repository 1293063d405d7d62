import { shiftMonth, thisMonth } from '@flower/domain/dates';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { invoiceRequests } from '../db/schema/requests';
import { checkLinksCanBeMailed } from '../features/requests/delivery';
import { queueReminders, sendReminders } from '../features/requests/reminders';
import { deliveryReport, handIn } from './support/bounces';
import { fileForm, newBizRegNo, newEmail, OPERATOR } from './support/client';
import { useMailServer } from './support/mail';
import { newPdf, pdfText } from './support/pdf';
import { attachedRows, hometaxRows, partnerMonth } from './support/requests';

const server = useMailServer();
const totals = (rows) => rows.map(({ totalAmount }) => totalAmount);
const newMonth = (fields?) => partnerMonth(server.operator, fields);
async function mailsTo(address, count) {
  await expect.poll(() => server.smtp.to(address)).toHaveLength(count);
  return server.smtp.to(address);
}

describe('no row is asked for twice', () => {
  test('a request carries its files, statement and link, and a further one only what has changed', async () => {
    const month = await newMonth();
    const [a, b] = [await month.shop('가', 60_000), await month.shop('나', 20_000), await month.shop('다', 7_000)];
    const first = await month.send();
    const [mail] = await mailsTo(month.partner.email, 1);
    expect(mail.text).toContain(first.url);
    expect(await attachedRows(mail)).toMatchObject(
      [60_000, 20_000, 7_000].map((totalAmount) => ({ totalAmount, payment: '02' })),
    );
    expect(await pdfText(Buffer.from(mail.attachments.at(-1).content))).toMatch(
      /가[^]*5월 1일[^]*60,000[^]*나[^]*20,000/,
    );
    expect(await month.send()).toBeUndefined();
    expect((await month.plan()).files).toEqual([]);

    await first.page.issuedAll('paid');
    await a.buy(5_000);
    await b.correct(20_000, { evidence: 'card' });
    await month.shop('라', 9_000);
    expect((await month.send()).rows).toMatchObject([
      { shopName: '가', kind: 'correction', before: { totalAmount: 60_000 }, totalAmount: 65_000 },
      { shopName: '나', kind: 'cancellation', before: { totalAmount: 20_000 }, totalAmount: 0 },
      { shopName: '라', kind: 'new', totalAmount: 9_000 },
    ]);
    const further = (await mailsTo(month.partner.email, 2))[1];
    expect(further.text).toContain('60,000원 → 65,000원');
    expect(await attachedRows(further)).toMatchObject([{ totalAmount: 9_000, payment: '01' }]);
    expect(await hometaxRows(await server.operator.get(first.files[0].url))).toEqual(await attachedRows(mail));
  });

  test('a downloaded file keeps its rows, and a request leaves them out', async () => {
    const month = await newMonth();
    const a = await month.shop('가', 1_000);
    await month.create();
    const rowsAt = async ({ url }) => totals(await hometaxRows(await server.operator.get(url)));
    const [first] = (await month.plan()).files;
    expect(await Promise.all([rowsAt(first), rowsAt(first)])).toEqual([[1_000], [1_000]]);
    await month.shop('나', 2_000);
    await a.correct(1_500);
    await month.create();
    const { files, revisedCount } = await month.plan();
    expect([files[0].url, revisedCount, new Set(files.map(({ name }) => name)).size]).toEqual([first.url, 1, 2]);
    expect(await Promise.all(files.map(rowsAt))).toEqual([[1_000], [2_000]]);
    expect((await month.send()).rows).toMatchObject([{ kind: 'correction', totalAmount: 1_500 }]);
  });

  test('two operators at once make one request', async () => {
    const month = await newMonth();
    await month.shop('가', 1_000);
    expect((await Promise.all([month.send(), month.send()])).filter(Boolean)).toHaveLength(1);
    expect(server.smtp.to(month.partner.email)).toHaveLength(1);
  });

  test('an invoice whose form its owner had taken is only to be checked, and is in no file', async () => {
    const month = await newMonth();
    const a = await month.shop('가', 1_000);
    await month.create();
    await a.owner.get((await a.act('self-issue')).pdfUrl);
    await a.act('request');
    expect(await month.send()).toMatchObject({ files: [], rows: [{ kind: 'check' }] });
  });
});

describe('a partner reads as asked only once the request has gone', () => {
  test('a refused e-mail does not count, and goes to a corrected address with its files', async () => {
    const month = await newMonth();
    const a = await month.shop('가', 1_000);
    server.smtp.refuse(month.partner.email, '550 5.1.1 No such user');
    const refused = await month.send();
    expect(refused).toMatchObject({ delivery: 'undelivered', askedAt: null });
    expect([await month.state(), (await a.invoice()).askState, await month.send()]).toEqual([
      'not_asked',
      'unsent',
      undefined,
    ]);
    const { email } = await server.operator.patch(`/wholesalers/${month.partner.id}`, { email: newEmail() });
    expect(await month.send()).toMatchObject({ id: refused.id, delivery: 'sent' });
    const [mail] = await mailsTo(email, 1);
    expect([totals(await attachedRows(mail)), await month.state()]).toEqual([[1_000], 'asked']);
  });

  test('a resend, clicked twice, goes once and without the files', async () => {
    const month = await newMonth();
    await month.shop('가', 1_000);
    const { id } = await month.send();
    await Promise.all([1, 2].map(() => server.operator.post(`/invoice-requests/${id}/resend`)));
    await month.mailed();
    expect(server.smtp.to(month.partner.email).map(({ attachments }) => attachments.length)).toEqual([2, 0]);
  });

  test('an e-mail that comes back later takes that back', async () => {
    const month = await newMonth();
    await month.shop('가', 1_000);
    await month.send();
    await handIn(server.operator, deliveryReport(server.smtp.to(month.partner.email)[0]));
    expect([await month.state(), (await month.requests())[0].delivery]).toEqual(['not_asked', 'undelivered']);
  });

  test('with no address, the operator passes a message on, and the wholesaler opens and answers', async () => {
    const month = await newMonth({ email: null });
    await month.shop('가', 1_000);
    const { id, message, url, page } = await month.send();
    expect(message).toContain(url);
    const states = [];
    for (const step of [
      page.get,
      () => server.operator.post(`/invoice-requests/${id}/handed`),
      () => page.post('/opened'),
      page.issuedAll,
    ]) {
      await step();
      states.push(await month.state());
    }
    expect(states).toEqual(['not_asked', 'asked', 'opened', 'answered']);
  });

  test('mail that leaves this machine needs a public address for its link', () => {
    const SMTP_URL = 'smtps://mail.example.com';
    expect(() => checkLinksCanBeMailed({ SMTP_URL })).toThrow('PUBLIC_URL');
    expect(() => checkLinksCanBeMailed({ SMTP_URL, PUBLIC_URL: 'https://flowers.example.com' })).not.toThrow();
  });

  test('a silent partner is reminded three days and one day before the due date, once each', async () => {
    const [silent, answered] = [await newMonth({ yearMonth: '2023-06' }), await newMonth({ yearMonth: '2023-06' })];
    for (const month of [silent, answered]) await month.shop('가', 1_000);
    await silent.send();
    await (await answered.send()).page.issuedAll();
    const { db, jobs } = server.services;
    await db
      .update(invoiceRequests)
      .set({ askedAt: '2023-07-02T00:00:00Z' })
      .where(eq(invoiceRequests.yearMonth, '2023-06'));
    const counts = [];
    for (const time of ['06T12', '07T03', '07T09', '08T09', '09T09', '11T09']) {
      await queueReminders(server.services, Date.parse(`2023-07-${time}:00+09:00`));
      await jobs.wake(sendReminders);
      counts.push(server.smtp.to(silent.partner.email).length - 1);
    }
    expect(counts).toEqual([0, 0, 1, 1, 2, 2]);
    expect(server.smtp.to(answered.partner.email)).toHaveLength(1);
  });

  /** A request of that month that went out on the 2nd of the next, seen on the first day of reminding. */
  async function silentRequest(yearMonth, fields?) {
    const month = await newMonth({ yearMonth, ...fields });
    await month.shop('가', 1_000);
    const request = await month.send();
    if (request.delivery === 'by_hand') await server.operator.post(`/invoice-requests/${request.id}/handed`);
    const note = (fields) =>
      server.services.db.update(invoiceRequests).set(fields).where(eq(invoiceRequests.id, request.id));
    const next = shiftMonth(yearMonth, 1);
    await note({ askedAt: `${next}-02T00:00:00Z` });
    const goTo = (day) => vi.setSystemTime(`${next}-${day}T09:00:00+09:00`);
    onTestFinished(() => vi.useRealTimers());
    const toRemind = async () => {
      const { months } = await server.operator.get('/invoices/attention');
      return months.find((each) => each.yearMonth === yearMonth)?.counts.to_remind ?? 0;
    };
    return { ...month, request, note, goTo, toRemind };
  }

  test('a silent partner that was asked by hand is put before the operator on each of those days', async () => {
    const { request, requests, note, goTo, toRemind } = await silentRequest('2023-04', { email: undefined });
    goTo('06');
    expect([await toRemind(), (await requests())[0].needsReminder]).toEqual([0, false]);
    goTo('07');
    const [{ needsReminder, message }] = await requests();
    expect([await toRemind(), needsReminder]).toEqual([1, true]);
    expect(message).toMatch(new RegExp(`새 요청이 아니에요[^]*${request.url}$`));
    expect((await server.operator.get('/invoices?yearMonth=2023-04&only=to_remind')).items).toHaveLength(1);

    await server.operator.post(`/invoice-requests/${request.id}/reminded`);
    expect(await toRemind()).toBe(0);
    await note({ remindedAt: '2023-05-07T01:00:00Z' });
    goTo('09');
    expect(await toRemind()).toBe(1);
    await request.page.issuedAll();
    expect([await toRemind(), (await requests())[0].needsReminder]).toEqual([0, false]);
  });

  test.each([
    ['is refused', '2023-03', ({ email }) => server.smtp.refuse(email, '550 5.1.1 No such user')],
    ['has no address', '2022-10', ({ id }) => server.operator.patch(`/wholesalers/${id}`, { email: null })],
  ])('so is one whose e-mailed reminder %s', async (_, yearMonth, cutOff) => {
    const { partner, goTo, toRemind } = await silentRequest(yearMonth);
    await cutOff(partner);
    goTo('07');
    expect(await toRemind()).toBe(0);
    await queueReminders(server.services);
    await server.services.jobs.wake(sendReminders);
    expect(await toRemind()).toBe(1);
  });
});

describe('issuing', () => {
  test('the call counts the locked PDFs that it e-mails', async () => {
    const month = await newMonth();
    const shop = await month.shop('가', 1_000);
    await (await month.send()).page.issuedAll();
    const locked = fileForm(await newPdf('locked', { userPassword: 'secret' }), '계산서.pdf');
    await server.operator.send('POST', `/invoices/${(await shop.invoice()).id}/pdf`, locked);
    expect(await month.issueConfirmed()).toEqual({
      issuedCount: 1,
      queuedCount: 1,
      lockedCount: 1,
      underReviewCount: 0,
    });
  });

  test("one call issues and e-mails the confirmed; any other is the operator's own statement", async () => {
    const month = await newMonth();
    const confirmed = await month.shop('가', 1_000);
    await (await month.send()).page.issuedAll('owed');
    const other = await month.shop('나', 2_000);
    await month.send();
    expect([await month.issueConfirmed(), await month.issueConfirmed()]).toEqual(
      [1, 0].map((count) => ({ issuedCount: count, queuedCount: count, lockedCount: 0, underReviewCount: 0 })),
    );
    await other.act('issue');
    await other.act('email');
    expect((await other.invoice()).events[0]).toMatchObject({
      action: 'issued',
      by: 'operator',
      actorEmail: OPERATOR.email,
    });

    const wordsTo = async ({ owner }) => {
      const [{ text, attachments }] = await mailsTo(owner.email, 1);
      return text + (await pdfText(Buffer.from(attachments[0].content)));
    };
    expect(await wordsTo(confirmed)).toMatch(/공급자가 발행했다고[^]*공급자가 발행한 내용[^]*이 금액을 청구 함/);
    const stated = await wordsTo(other);
    expect(stated).toMatch(/고객센터에서 발행 완료로 기록[^]*영수 \/ 청구/);
    expect(stated).not.toContain('공급자가 발행');
  });

  test('what was confirmed before a late receipt is issued and e-mailed, and its correction is asked for once', async () => {
    const month = await newMonth();
    const a = await month.shop('가', 60_000);
    await (await month.send()).page.issuedAll();
    await a.buy(5_000);
    const correction = await month.send();
    await month.issueConfirmed();
    expect(await a.invoice()).toMatchObject({
      revision: 2,
      askState: 'asked',
      history: [{ totalAmount: 60_000, receiptCount: 1 }],
    });
    expect((await mailsTo(a.owner.email, 1))[0].subject).toContain('60,000원');
    expect(await month.send()).toBeUndefined();
    expect(await pdfText(await a.owner.get((await a.act('self-issue')).pdfUrl))).toContain(
      '앞서 60,000원으로 발행하신',
    );
    await a.act('request');
    await correction.page.issuedAll();
    await month.issueConfirmed();
    expect((await mailsTo(a.owner.email, 2))[1].subject).toMatch(/^\[수정\].*65,000원/);
  });

  test('a total that comes back to what was confirmed waits for the corrections in between', async () => {
    const month = await newMonth();
    const a = await month.shop('가', 60_000);
    await (await month.send()).page.issuedAll();
    await a.correct(65_000);
    await month.send();
    await a.correct(60_000);
    expect((await month.issueConfirmed()).issuedCount).toBe(0);
    expect((await month.send()).rows).toMatchObject([{ before: { totalAmount: 65_000 }, totalAmount: 60_000 }]);
    expect((await a.invoice()).askState).toBe('asked');
  });

  test('a corrected registration number is flagged, and the copy keeps the one that was issued to', async () => {
    const month = await newMonth();
    const a = await month.shop('가', 1_000);
    await (await month.send()).page.issuedAll();
    const old = a.owner.shop.bizRegNo;
    await server.operator.patch(`/shops/${a.owner.shop.id}`, { bizRegNo: newBizRegNo() });
    expect((await a.act('issue')).code).toBe('invoice_renumbered');
    await month.issueConfirmed();
    expect(await a.invoice()).toMatchObject({ revision: 2, history: [{ buyer: { bizRegNo: old } }] });
    expect((await month.send()).rows).toMatchObject([{ kind: 'correction', before: { buyerNo: old } }]);
  });

  test('an invoice that was revised since it was ticked stays open', async () => {
    const month = await newMonth();
    const a = await month.shop('가', 1_000);
    await month.create();
    await a.act('issue');
    await a.act('revise', { reason: '주소' });
    expect((await a.act('issue', { shownAmount: 1_000, shownRevision: 1 })).code).toBe('invoice_revised_since');
  });
});

describe('differences and cancellations', () => {
  async function differing(issued) {
    const month = await newMonth();
    const a = await month.shop('가', 60_000);
    const { page } = await month.send();
    await page.post((await page.rowPaths())[0], { amount: '58,000원', issued, note: '반품' });
    await page.issuedAll();
    expect(await month.state()).toBe('differing');
    expect([(await month.issueConfirmed()).issuedCount, await month.send()]).toEqual([0, undefined]);
    return { month, a };
  }

  test('if the wholesaler is right, correcting the receipts confirms it', async () => {
    const { a } = await differing('yes');
    expect((await a.act('issue')).code).toBe('invoice_differs');
    await a.correct(58_000);
    expect(await a.invoice()).toMatchObject({ askState: 'confirmed', word: { by: 'wholesaler', note: '반품' } });
  });

  test.each([
    ['yes', 'correction', 58_000],
    ['no', 'check', 0],
  ])('if the receipts are right and it has issued: %s, settling asks for a %s', async (issued, kind, totalAmount) => {
    const { month, a } = await differing(issued);
    await a.act('settle');
    expect((await a.act('settle')).code).toBe('invoice_not_differing');
    expect(await month.send()).toMatchObject({
      files: [],
      rows: [{ kind, before: { totalAmount }, totalAmount: 60_000 }],
    });
  });

  test("an answer that contradicts the operator's statement reaches the desk, and settling it opens a revision", async () => {
    const month = await newMonth();
    const a = await month.shop('가', 60_000);
    const { page } = await month.send();
    await a.act('issue');
    await page.post((await page.rowPaths())[0], { amount: '58000', issued: 'yes' });
    expect(await month.state()).toBe('differing');
    expect(await a.act('settle')).toMatchObject({ revision: 2, askState: 'to_ask', asked: { totalAmount: 58_000 } });
  });

  test('what went out and lost its receipts stays void until its cancellation is recorded', async () => {
    const month = await newMonth();
    const a = await month.shop('가', 1_000);
    await month.send();
    expect((await a.act('cancel')).code).toBe('invoice_not_void');
    await a.correct(1_000, { evidence: 'card' });
    const { id, stage, pdfUrl } = await a.invoice();
    expect([stage, await pdfText(await a.owner.get(pdfUrl))]).toEqual([
      'void',
      expect.stringContaining('취소해 주세요'),
    ]);
    expect((await a.owner.send('POST', `/invoices/${id}/cancel`)).status).toBe(409);
    expect((await a.act('cancel')).stage).toBe('cancelled');
    expect([(await a.act('cancel')).stage, await month.send()]).toEqual(['cancelled', undefined]);
  });
});

test('a total of 0 or less is held back, and VAT drift and a running month are shown before sending', async () => {
  const month = await newMonth({ yearMonth: thisMonth(), representative: null });
  await month.shop('반품', -3_000);
  const included = { taxType: 'taxable', vatIncluded: true, totalAmount: 5_000, supplyAmount: undefined };
  const drifting = await month.shop('리본', 5_000, included);
  for (let bought = 1; bought < 22; bought++) await drifting.buy(5_000, included);
  await month.create();
  expect(await month.preview()).toMatchObject({
    counts: { new: 1 },
    heldCount: 1,
    isMonthRunning: true,
    drifting: [{ shopName: '리본', vatDrift: 11 }],
    missing: [{ fields: ['representative'] }],
  });
  expect(totals((await month.plan()).files)).toEqual([110_000]);
  expect(totals((await month.send()).rows)).toEqual([110_000]);
});

test('one call shows what needs attention in any month, and follows each change', async () => {
  const month = await newMonth({ yearMonth: '2021-02' });
  const shown = async () => {
    const { counts = {} } =
      (await server.operator.get('/invoices/attention')).months.find(({ yearMonth }) => yearMonth === '2021-02') ?? {};
    return Object.keys(counts).filter((name) => counts[name]);
  };
  const a = await month.shop('가', 1_000);
  expect(await shown()).toEqual(['ready']);
  await (await month.send()).page.issuedAll();
  expect(await shown()).toEqual(['overdue', 'confirmed']);
  await month.issueConfirmed();
  expect(await shown()).toEqual([]);
  await a.buy(500);
  expect(await shown()).toEqual(['late']);
  expect((await server.operator.get('/invoices?only=late')).items).toMatchObject([
    { yearMonth: '2021-02', lateCount: 1 },
  ]);
  await a.owner.delete('/account');
  await expect.poll(shown).toEqual([]);
});

test("a confirmed invoice outlives its shop's account, since it was issued", async () => {
  const month = await newMonth();
  const a = await month.shop('가', 1_000);
  const { page, invoiceIds } = await month.send();
  await page.issuedAll();
  await a.owner.delete('/account');
  await expect
    .poll(() => server.operator.get(`/invoices/${invoiceIds[0]}`))
    .toMatchObject({ orphaned: true, status: 'issued' });
});
