import { afterAll, expect, test } from 'vitest';
import { OPERATOR, signIn } from '../../server/__tests__/support/client';
import { useServer } from '../../server/__tests__/support/server';
import { finishedReading } from '../../server/__tests__/support/slip';
import { startSmtp } from '../../server/__tests__/support/smtp';
import { DEMO_OWNER, seedDemo } from '../seed';

const smtp = await startSmtp();
const server = useServer({ SMTP_URL: smtp.url, MAIL_FROM: 'care@example.com', READER_MODELS: '' });
afterAll(() => smtp.close());

test('the demo has spending to compare, invoices in the mail and work for the operator', async () => {
  await seedDemo(server.url, OPERATOR.password, 100);
  const owner = await signIn(server.url, { email: DEMO_OWNER, password: OPERATOR.password });
  const { months } = await owner.get('/reports/monthly');
  expect(months.filter((month) => month.totalAmount > 0).length).toBeGreaterThanOrEqual(3);
  expect((await server.operator.get('/receipts?status=uploaded')).items).toHaveLength(6);
  expect((await server.operator.get('/shops?status=pending')).items).toHaveLength(1);
  await expect.poll(() => smtp.to(DEMO_OWNER).length).toBeGreaterThan(0);

  const [oldest] = (await server.operator.get('/queue/receipts')).items;
  const { wholesalerName, purchaseDate, lines } = await finishedReading(server.operator, oldest.id);
  expect(oldest).toMatchObject({ wholesalerName, purchaseDate });
  expect(lines.length).toBeGreaterThan(0);
}, 300_000);
