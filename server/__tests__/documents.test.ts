import { MAX_INVOICE_PDF_BYTES } from '@flower/domain/invoices';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { invoices } from '../db/schema/invoices';
import { shops } from '../db/schema/shops';
import { users } from '../db/schema/accounts';
import { loadInvoiceContent } from '../ledger/invoices/content';
import { invoiceEmail } from '../templates/invoiceEmail';
import { fileForm, newBizRegNo, newEmail, newPhoto, verifiedOwner } from './support/client';
import { tradingPair } from './support/invoices';
import { newPdf, pdfText } from './support/pdf';
import { useServer } from './support/server';

const server = useServer();
const attach = (id, bytes) => server.operator.send('POST', `/invoices/${id}/pdf`, fileForm(bytes, '계산서.pdf'));
const planOf = ({ id }) => server.operator.get(`/invoices/hometax?yearMonth=2025-05&wholesalerId=${id}`);
const sheetAt = async (url) => readSheet(await server.operator.get(url), '엑셀업로드양식', { trim: false });

test('only its owner and operators get the form, and its total is noted as handed out', async () => {
  const pair = await tradingPair(server.operator, { wholesaler: { isPartner: false, name: '장미/상회' } });
  const { id, pdfUrl } = await pair.invoice(30_000, 12_500);
  const { headers, body } = await pair.owner.send('GET', pdfUrl);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(decodeURIComponent(headers.get('content-disposition'))).toContain('2025-05_장미 상회_계산서.pdf');
  expect(await pdfText(body)).toContain('42,500');
  expect((await pair.owner.get(`/invoices/${id}`)).seenAmounts).toEqual([42_500]);
  const forOperator = (await server.operator.send('GET', pdfUrl)).headers.get('content-disposition');
  expect(decodeURIComponent(forOperator)).toContain('2025-05_장미 상회_새벽꽃집_계산서.pdf');

  const other = await verifiedOwner(server.operator);
  for (const path of [pdfUrl, `/invoices/${id}/deliveries`]) expect((await other.send('GET', path)).status).toBe(404);
  expect((await server.stranger.send('GET', pdfUrl)).status).toBe(401);
  expect((await server.operator.send('GET', `${pdfUrl}?revision=2`)).status).toBe(404);
});

test('a wrong PDF is replaced or removed on the record, and what is no PDF changes nothing', async () => {
  const { owner, invoice } = await tradingPair(server.operator);
  const { id, pdfUrl } = await invoice(50_000);
  await server.operator.post(`/invoices/${id}/issue`);
  const [wrong, right] = [await newPdf('wrong'), await newPdf('right')];
  await attach(id, wrong);
  expect((await attach(id, right)).body.pdfAttached).toBe(true);

  const bad = [await newPhoto(), right.subarray(0, -200), Buffer.alloc(0), Buffer.alloc(MAX_INVOICE_PDF_BYTES + 1)];
  const statuses = [];
  for (const bytes of bad) statuses.push((await attach(id, bytes)).status);
  expect(statuses).toEqual([415, 415, 400, 413]);
  expect(await server.operator.get(pdfUrl)).toEqual(right);

  await server.operator.post(pdfUrl);
  expect(await pdfText(await server.operator.get(pdfUrl))).toContain('사본');
  const { events } = await server.operator.get(`/invoices/${id}`);
  expect(events.map(({ action }) => action)).toEqual(['pdf_removed', 'pdf_replaced', 'pdf_attached', 'issued']);
  expect(await Promise.all(events.slice(0, 2).map((event) => server.operator.get(event.pdfUrl)))).toEqual([
    right,
    wrong,
  ]);
  expect((await owner.send('GET', events[1].pdfUrl)).status).toBe(404);
});

test('a PDF that needs a password is marked so, and its e-mail says it', async () => {
  const { id } = await (await tradingPair(server.operator)).invoice(50_000);
  expect((await attach(id, await newPdf('no printing', { ownerPassword: 'secret' }))).body.pdfLocked).toBe(false);
  expect((await attach(id, await newPdf('locked', { userPassword: '1234567891' }))).body.pdfLocked).toBe(true);
  await server.operator.post(`/invoices/${id}/issue`);
  expect(invoiceEmail(await loadInvoiceContent(server.services.db, id)).text).toContain('암호가 걸려 있어요');
});

test('each revision keeps its own PDF, also after the account is deleted', async () => {
  const pair = await tradingPair(server.operator);
  const { id, pdfUrl } = await pair.invoice(50_000);
  const [path, issued] = [`/invoices/${id}`, await newPdf()];
  await attach(id, issued);
  for (const late of [7_000, 800]) {
    await server.operator.post(`${path}/issue`);
    await pair.buy(late);
    await server.operator.post(`${path}/revise`, { reason: '늦은 영수증' });
  }
  await server.operator.post(`${path}/issue`);
  await pair.owner.delete('/account');

  expect(await server.operator.get(`${pdfUrl}?revision=1`)).toEqual(issued);
  expect(await pdfText(await server.operator.get(`${pdfUrl}?revision=2`))).toMatch(/수정 전 사본[^]*57,000/);
  expect(await pdfText(await server.operator.get(pdfUrl))).toMatch(/새벽꽃집[^]*2차 수정[^]*57,800/);
  expect((await attach(id, issued)).status).toBe(409);
});

test('Hometax gets a sheet of text for each tax type, once the mandatory fields are there', async () => {
  const shop = { name: `=1+1🌹${'꽃'.repeat(40)}`, invoiceEmail: `${'a'.repeat(40)}@example.com` };
  const pair = await tradingPair(server.operator, { wholesaler: { representative: null }, shop });
  await pair.buy(50_000);
  await pair.buy(30_000, { taxType: 'taxable' });
  const [invoice] = await pair.create();

  const { missing, files } = await planOf(pair.wholesaler);
  expect(missing).toEqual([
    { party: 'wholesaler', id: pair.wholesaler.id, name: pair.wholesaler.name, fields: ['representative'] },
  ]);
  expect((await server.operator.send('GET', files[0].url)).body.code).toBe('hometax_fields_missing');
  expect((await pair.owner.send('GET', files[0].url)).status).toBe(403);
  await server.operator.patch(`/wholesalers/${pair.wholesaler.id}`, { representative: '김도매' });

  const [exempt, taxable] = [await sheetAt(files[0].url), await sheetAt(files[1].url)];
  expect([exempt.length, exempt[5].length, taxable[5].length]).toEqual([7, 54, 59]);
  const filled = (row) => Object.fromEntries(Object.entries(row).filter(([, value]) => value));
  const parties = {
    1: '20250531',
    2: pair.wholesaler.bizRegNo,
    4: pair.wholesaler.name,
    5: '김도매',
    10: pair.owner.shop.bizRegNo,
    12: `=1+1${'꽃'.repeat(33)}`,
    13: '홍길동',
  };
  expect(filled(exempt[6])).toEqual({ ...parties, 0: '05', 19: '50000', 21: '31', 22: '장미', 26: '50000', 53: '02' });
  const amounts = { 19: '30000', 20: '3000', 27: '30000', 28: '3000' };
  expect(filled(taxable[6])).toEqual({ ...parties, ...amounts, 0: '01', 22: '31', 23: '장미', 58: '02' });
  expect((await server.operator.get(`/invoices/${invoice.id}`)).seenAmounts).toEqual([invoice.totalAmount]);
});

test('an issued or revised invoice is on no sheet, so Hometax never gets a month twice', async () => {
  const pair = await tradingPair(server.operator);
  const { id } = await pair.invoice(50_000);
  await server.operator.post(`/invoices/${id}/issue`);
  expect(await planOf(pair.wholesaler)).toMatchObject({ files: [], revisedCount: 0 });
  await server.operator.post(`/invoices/${id}/revise`, { reason: '금액 정정' });
  expect(await planOf(pair.wholesaler)).toMatchObject({ files: [], revisedCount: 1 });
});

test('101 shops make two sheets that hold each shop once', async () => {
  const { owner, wholesaler } = await tradingPair(server.operator);
  const { db } = server.services;
  const accounts = Array.from({ length: 101 }, () => ({ email: newEmail(), role: 'owner', passwordHash: '' }));
  const { name, representative, invoiceEmail, certPhotoUrl } = owner.shop;
  const owners = await db.insert(users).values(accounts).returning();
  const buyers = await db
    .insert(shops)
    .values(
      owners.map(({ id }) => ({
        ownerId: id,
        bizRegNo: newBizRegNo(),
        name,
        representative,
        invoiceEmail,
        certPhotoUrl,
      })),
    )
    .returning();
  const month = { wholesalerId: wholesaler.id, yearMonth: '2025-05', taxType: 'exempt', status: 'requested' };
  await db.insert(invoices).values(buyers.map(({ id }) => ({ shopId: id, supplyAmount: 1, totalAmount: 1, ...month })));

  const { files } = await planOf(wholesaler);
  expect(files.map(({ rowCount }) => rowCount)).toEqual([100, 1]);
  const rows = [...(await sheetAt(files[0].url)).slice(6), ...(await sheetAt(files[1].url)).slice(6)];
  expect(rows.map((row) => row[10]).sort()).toEqual(buyers.map(({ bizRegNo }) => bizRegNo).sort());
});
