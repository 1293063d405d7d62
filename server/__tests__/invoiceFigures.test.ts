import { expect, test } from 'vitest';
import { newBizRegNo } from './support/client';
import { tradingPair } from './support/invoices';
import { issuedInvoice, useMailServer } from './support/mail';
import { pdfText } from './support/pdf';
import { readSheets } from './support/reports';

const server = useMailServer();
const suppliersOf = async (owner) =>
  (await readSheets(await owner.get('/reports/export?year=2025')))['By supplier'].slice(0, -1);

test.each([
  [[30_000, -30_000], '(0원)'],
  [[30_000, -42_000], '(-12,000원)'],
])('a month of %j is invoiced and e-mailed with its sign', async (amounts, shown) => {
  const invoice = await issuedInvoice(server, { amounts });
  const mail = await invoice.email();
  expect(mail.subject).toContain(shown);
  expect(await pdfText(Buffer.from(mail.attachments[0].content))).toContain(`${amounts[1] / 1000},000`);
  expect((await invoice.read()).status).toBe('emailed');
});

test('an invoice revised down to no receipts is e-mailed as cancelled, and nets to nothing in the filing', async () => {
  const { operator } = server;
  const invoice = await issuedInvoice(server);
  await operator.post(`${invoice.path}/revise`, { reason: '다른 가게의 영수증' });
  await operator.post(`/receipts/${(await invoice.read()).receipts[0].id}/reject`, { rejectReason: '다른 가게' });
  await operator.post(`${invoice.path}/issue`);
  expect((await invoice.email()).subject).toMatch(/^\[취소\].*계산서$/);
  expect(await suppliersOf(invoice.owner)).toMatchObject([{ Invoices: 2, 'Invoiced supply': 0, Receipts: 0 }]);
});

test('a wholesaler whose number was added after its invoice closed is one supplier in the export', async () => {
  const { owner, wholesaler, invoice } = await tradingPair(server.operator, {
    wholesaler: { isPartner: false, bizRegNo: null },
  });
  await owner.post(`/invoices/${(await invoice(50_000)).id}/receive`);
  await server.operator.patch(`/wholesalers/${wholesaler.id}`, { bizRegNo: newBizRegNo() });
  expect(await suppliersOf(owner)).toMatchObject([
    { 'Registration number': expect.stringMatching(/^\d{3}-/), Invoices: 1, 'Invoiced supply': 50_000, Total: 50_000 },
  ]);
});

test('Home counts a revised form as one to collect, with no due date to have missed', async () => {
  const { owner, invoice } = await tradingPair(server.operator, { wholesaler: { isPartner: false } });
  const { id } = await invoice(50_000);
  await owner.post(`/invoices/${id}/receive`);
  await server.operator.post(`/invoices/${id}/revise`, { reason: '누락' });
  expect(await owner.get('/reports/home')).toMatchObject({ formCount: 1, formsDueDate: null });
});
