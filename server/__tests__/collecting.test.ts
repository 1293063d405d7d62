import { shiftMonth, thisMonth } from '@flower/domain/dates';
import { expect, test } from 'vitest';
import { catchUp, followCalendar } from '../features/collecting/calendar';
import { sendCollectLetters } from '../features/collecting/reminders';
import { homeReport } from '../features/reports/home';
import { readSettings } from '../settings';
import { addWholesaler } from './support/client';
import { tradingPair } from './support/invoices';
import { useMailServer } from './support/mail';

const server = useMailServer();

const trade = (yearMonth, wholesaler = {}) =>
  tradingPair(server.operator, { yearMonth, wholesaler: { isPartner: false, ...wholesaler } });
const runAt = (seoulClock, services = server.services) => catchUp(services, Date.parse(`${seoulClock}+09:00`));
/** The same database, with nothing remembered. */
const anotherServer = () => ({ ...server.services });
const checklist = async (owner) => (await owner.get('/invoices/to-collect')).items;

test("last month's forms exist from the 1st, and follow the receipts until one is taken", async () => {
  const { owner, buy } = await trade('2024-01');
  await buy(30_000);
  await buy(1000, { purchaseDate: '2024-02-01' });
  await buy(2000, { wholesalerId: (await addWholesaler(server.operator, { isPartner: true })).id });
  await runAt('2024-01-31T23:59');
  expect(await checklist(owner)).toEqual([]);

  await Promise.all([runAt('2024-02-01T00:00'), runAt('2024-02-01T00:00', anotherServer())]);
  await buy(5000);
  const { items } = await owner.get('/invoices');
  expect(items).toMatchObject([{ stage: 'self_issue', totalAmount: 35_000 }]);

  await owner.get(items[0].pdfUrl);
  await buy(7000);
  await buy(10_000, { taxType: 'taxable' });
  await runAt('2024-02-20T10:00');
  expect(await checklist(owner)).toMatchObject([{ totalAmount: 35_000, waitingCount: 1 }, { totalAmount: 11_000 }]);
});

test('a wholesaler that stops being a partner gets its form', async () => {
  const { owner, wholesaler, buy } = await trade('2024-02', { isPartner: true });
  await buy(30_000);
  await runAt('2024-03-20T10:00');
  await server.operator.patch(`/wholesalers/${wholesaler.id}`, { isPartner: false });
  await runAt('2024-03-20T10:01');
  expect(await checklist(owner)).toMatchObject([{ totalAmount: 30_000 }]);
});

test('each of the three reminders comes once, whichever servers run, and its e-mail can be turned off', async () => {
  const { owner, buy } = await trade('2025-04', { name: '백합농원' });
  await buy(30_000);
  await buy(10_000, { taxType: 'taxable' });
  const notices = async () => (await owner.get('/messages')).items.filter(({ body }) => body.includes('직접 받을'));
  const countsAt = async (clock) => {
    await Promise.all([runAt(clock), runAt(clock, anotherServer())]);
    await server.services.jobs.wake(sendCollectLetters);
    return [(await notices()).length, server.smtp.to(owner.email).length];
  };

  expect(await countsAt('2025-05-01T07:59')).toEqual([0, 0]);
  expect(await countsAt('2025-05-01T08:00')).toEqual([1, 1]);
  expect((await notices())[0].about.en).toMatch(/^Invoices to collect.*\n• .*: [A-Z][a-z]+ 20\d\d ₩[\d,]+ · due [A-Z]/);
  for (const words of [(await notices())[0].body, server.smtp.to(owner.email)[0].text])
    expect(words).toMatch(/2건[^]*백합농원.*30,000원 · 5월 12일까지[^]*11,000원/);
  expect(await countsAt('2025-05-06T12:00')).toEqual([1, 1]);
  expect(await countsAt('2025-05-08T12:00')).toEqual([2, 2]);

  await owner.put('/invoice-reminders', { remindsByEmail: false });
  expect((await owner.get('/invoices/to-collect')).remindsByEmail).toBe(false);
  expect(await countsAt('2025-05-12T09:00')).toEqual([3, 2]);
  expect(await countsAt('2025-05-13T09:00')).toEqual([3, 2]);

  for (const { id } of await checklist(owner)) await owner.post(`/invoices/${id}/receive`, {});
  expect(await countsAt('2025-06-01T09:00')).toEqual([3, 2]);
  await owner.delete('/account');
});

test('the checklist and Home agree, put deadlines first and leave out a month of returns', async () => {
  const { owner, buy, create, correct } = await trade('2025-01', { phone: '02-535-1234' });
  const formOf = async (yearMonth, amount) => {
    const receipt = await buy(amount, { purchaseDate: `${yearMonth}-15` });
    return { receipt, ...(await create({ yearMonth }))[0] };
  };
  const emptied = await formOf('2025-01', 1000);
  await owner.get(emptied.pdfUrl);
  await formOf('2025-04', 4000);
  await formOf('2025-02', -2000);
  await formOf('2025-03', 3000);
  await correct(emptied.receipt, 1000, { purchaseDate: '2025-03-02' });

  expect(await checklist(owner)).toMatchObject([
    { deadline: '2025-04-10', phone: '02-535-1234' },
    { deadline: '2025-05-12' },
    { deadline: null, stage: 'void' },
  ]);
  expect(await homeReport(server.services.db, owner.shop.id, '2025-05-03')).toMatchObject({
    formCount: 3,
    formsOverdueCount: 1,
    formsNextDueDate: '2025-05-12',
  });
  expect((await owner.post(`/invoices/${emptied.id}/share`)).message).toContain('1,000원으로 발행하셨다면 취소');
});

test('asking is remembered for its revision, and the message never asks for a month twice', async () => {
  const { owner, buy, invoice } = await trade('2023-05');
  const path = `/invoices/${(await invoice(20_000)).id}`;
  await buy(10_000);
  const { calledAt } = await owner.post(`${path}/call`);
  const { sharedAt, message } = await owner.post(`${path}/share`);
  expect(message).toContain('합계 30,000원');
  expect(await checklist(owner)).toMatchObject([{ calledAt, sharedAt, seenAmounts: [30_000] }]);

  await invoice(45_000);
  await owner.post(`${path}/receive`, { issuedAmount: 30_000 });
  expect(await checklist(owner)).toMatchObject([{ revision: 2, calledAt: null, sharedAt: null, deadline: null }]);
  expect((await owner.post(`${path}/share`)).message).toMatch(/30,000원.*새로 발행하지 마시고.*75,000원/);

  await owner.post(`${path}/receive`, {});
  expect((await owner.send('POST', `${path}/share`)).body.code).toBe('invoice_closed');
});

test('the job runs by default, and not when it is turned off', async () => {
  const { owner, buy } = await trade(shiftMonth(thisMonth(), -1));
  await buy(1000);
  const { signal } = new AbortController();
  await followCalendar.run({ ...server.services, settings: readSettings({ MONTHLY_FORMS: 'off' }) }, signal);
  expect(await checklist(owner)).toHaveLength(0);
  await followCalendar.run({ ...server.services, settings: readSettings({}) }, signal);
  expect(await checklist(owner)).toHaveLength(1);
});
