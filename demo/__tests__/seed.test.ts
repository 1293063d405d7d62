import { shiftMonth, thisMonth } from '@flower/domain/dates';
import { afterAll, expect, test } from 'vitest';
import { OPERATOR, signIn } from '../../server/__tests__/support/client';
import { useServer } from '../../server/__tests__/support/server';
import { finishedReading } from '../../server/__tests__/support/slip';
import { startSmtp } from '../../server/__tests__/support/smtp';
import { DEMO_OWNER, seedDemo } from '../seed';

const smtp = await startSmtp();
const server = useServer({ SMTP_URL: smtp.url, MAIL_FROM: 'care@example.com', READER_MODELS: '' });
afterAll(() => smtp.close());

test('the demo has spending to compare, a chat, a month half closed and work for the operator', async () => {
  const pagePath = await seedDemo(server.url, OPERATOR.password, 72);
  const owner = await signIn(server.url, { email: DEMO_OWNER, password: OPERATOR.password });
  const { months } = await owner.get('/reports/monthly');
  expect(months.filter((month) => month.totalAmount > 0).length).toBeGreaterThanOrEqual(3);
  expect((await server.operator.get('/receipts?status=uploaded')).items).toHaveLength(8);
  expect((await server.operator.get('/scan-requests')).items).toMatchObject([
    { status: 'registering', receivedCount: 6, processingCount: 2 },
  ]);
  expect((await server.operator.get('/shops?status=pending')).items).toHaveLength(1);
  await expect.poll(() => smtp.to(DEMO_OWNER).length).toBeGreaterThan(0);

  const { items: invoices } = await server.operator.get(`/invoices?yearMonth=${shiftMonth(thisMonth(), -1)}`);
  expect(invoices.some(({ status }) => ['issued', 'emailed'].includes(status))).toBe(true);
  expect(invoices.some(({ askState }) => askState === 'confirmed')).toBe(true);
  const page = await (await fetch(server.url + pagePath)).text();
  for (const shop of ['새벽꽃집', '달빛플라워', '모퉁이꽃방']) expect(page).toContain(shop);

  const [wedding] = (await owner.get('/receipts?q=예식')).items;
  expect(wedding.pageUrls).toHaveLength(1);
  expect((await owner.get(`/receipts/${wedding.id}`)).lines[0].unit).toMatch(/단|대/);
  const { items: messages } = await owner.get('/messages');
  expect(messages.flatMap(({ about }) => about?.kind ?? [])).toEqual(['settled', 'complaint']);

  const [oldest] = (await server.operator.get('/queue/receipts')).items;
  const { wholesalerName, purchaseDate, lines } = await finishedReading(server.operator, oldest.id);
  expect(oldest).toMatchObject({ wholesalerName, purchaseDate });
  expect(lines.length).toBeGreaterThan(0);
}, 300_000);
