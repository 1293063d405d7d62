import { formatBizRegNo } from '@flower/domain/bizRegNo';
import JSZip from 'jszip';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { previewRequests } from '../features/requests/send';
import { addWholesaler, entryBody, newBizRegNo, newEmail } from './support/client';
import { useMailServer } from './support/mail';
import { hometaxRows, partnerMonth } from './support/requests';

const server = useMailServer();
const newMonth = (fields?) => partnerMonth(server.operator, fields);

describe('a row is not issued twice', () => {
  test('a file address listed before a request went does not give its rows again', async () => {
    const month = await newMonth();
    await month.shop('가', 1_000);
    await month.create();
    const [listed] = (await month.plan()).files;
    const { files } = await month.send();
    expect((await server.operator.send('GET', listed.url)).body.code).toBe('hometax_file_requested');
    expect(await hometaxRows(await server.operator.get(files[0].url))).toHaveLength(1);
  });

  test('a request that arrives late names the row that its owner has since taken over', async () => {
    const month = await newMonth({ email: undefined });
    const [a] = [await month.shop('가', 1_000), await month.shop('나', 2_000)];
    const { page } = await month.send();
    expect((await page.get()).text).not.toContain('지우고');
    await a.act('self-issue');
    const email = newEmail();
    await server.operator.patch(`/wholesalers/${month.partner.id}`, { email });
    await month.send();
    for (const { text } of [server.smtp.to(email)[0], await page.get()])
      expect(text).toMatch(/지우고 올려 주세요: 가 1,000원(?!,)/);
  });
});

describe('nobody is shown the trade of others', () => {
  async function pdfOf(...numbers) {
    const document = new PDFDocument({ autoFirstPage: false });
    for (const number of numbers) document.addPage().text(formatBizRegNo(number));
    document.end();
    return Buffer.concat(await document.toArray());
  }

  test("a PDF whose later page is another customer's is turned down", async () => {
    const month = await newMonth();
    const [a, b] = [await month.shop('가', 1_000), await month.shop('나', 2_000)];
    const { page } = await month.send();
    const own = a.owner.shop.bizRegNo;
    for (const other of [b.owner.shop.bizRegNo, newBizRegNo()]) {
      for (const path of ['/pdfs', `${(await page.rowPaths())[0]}/pdf`])
        await page.upload(path, { 'all.pdf': await pdfOf(own, other) });
    }
    expect((await a.invoice()).pdfAttached).toBe(false);
    await page.upload('/pdfs', { 'hers.pdf': await pdfOf(own, month.partner.bizRegNo) });
    expect((await a.invoice()).pdfAttached).toBe(true);
  });

  test("a photo of two papers is shown only once both are known to be this wholesaler's", async () => {
    const { operator } = server;
    const month = await newMonth();
    const { receipt } = await month.shop('가', 1_000);
    const { page } = await month.send();
    const photo = async () => (await page.get(`${(await page.rowPaths())[0]}/photos/${receipt.id}/0`)).status;
    const { parted } = await operator.post(`/receipts/${receipt.id}/part`, {
      photoUrls: [receipt.photoUrl],
      shared: true,
    });
    const enterUnder = ({ id }) =>
      operator.put(
        `/receipts/${parted.id}/entry`,
        entryBody({ wholesalerId: id, purchaseDate: '2025-05-01', amount: 5 }),
      );
    expect(await photo()).toBe(404);
    await enterUnder(await addWholesaler(operator));
    expect(await photo()).toBe(404);
    await enterUnder(month.partner);
    expect(await photo()).toBe(200);
  });
});

test("a photo that an operator turned is upright on the wholesaler's page and in the export, and stays as stored", async () => {
  const month = await newMonth();
  const { owner, receipt } = await month.shop('가', 1_000);
  await server.operator.put(`/receipts/${receipt.id}/turn`, { photoUrl: receipt.photoUrl, degrees: 90 });
  expect((await owner.get('/receipts')).items).toMatchObject([{ turn: 90 }]);
  const { page } = await month.send();
  const zip = await JSZip.loadAsync(await owner.get('/reports/export?year=2025&format=zip'));
  const copies = [
    await owner.get(receipt.photoUrl),
    (await page.get(`${(await page.rowPaths())[0]}/photos/${receipt.id}/0`)).bytes,
    await zip.file(/\.jpg$/)[0].async('nodebuffer'),
  ];
  expect(await Promise.all(copies.map(async (bytes) => (await sharp(bytes).metadata()).width))).toEqual([60, 80, 80]);
});

test('the preview passes over an invoice that a colleague empties meanwhile', async () => {
  const month = await newMonth();
  const [a] = [await month.shop('가', 1_000), await month.shop('나', 2_000)];
  await month.create();
  const services = { ...server.services, giveWay: () => a.correct(1_000, { evidence: 'card' }) };
  const { counts } = await previewRequests(services, { yearMonth: '2025-05', wholesalerId: month.partner.id });
  expect(counts.new).toBe(1);
});

describe('after a shop is deleted', () => {
  const read = (id) => server.operator.get(`/invoices/${id}`);

  test('its row stays in the file as it was asked, and is issued only once the wholesaler says so', async () => {
    const month = await newMonth();
    const a = await month.shop('가', 1_000);
    const {
      page,
      files,
      invoiceIds: [id],
    } = await month.send();
    const rows = async () => hometaxRows(await server.operator.get(files[0].url));
    const sent = await rows();
    await a.correct(1_500);
    await a.owner.delete('/account');
    expect(await rows()).toEqual(sent);
    expect(await read(id)).toMatchObject({
      orphaned: true,
      status: 'requested',
      shopName: '가',
      totalAmount: 1_000,
      receipts: [{ totalAmount: 1_000 }],
    });
    expect((await server.operator.send('GET', `/invoices/${id}/pdf`)).status).toBe(200);
    expect((await page.get((await page.rowPaths())[0])).status).toBe(200);
    const desk = await server.operator.get(`/invoices/desk?yearMonth=2025-05&wholesalerId=${month.partner.id}`);
    expect(desk.groups).toMatchObject([{ partnerState: null, counts: { orphaned: 1, overdue: 0 } }]);
    expect(await month.send()).toBeUndefined();

    await page.post((await page.rowPaths())[0], { amount: '900', issued: 'no' });
    expect(await read(id)).toMatchObject({ closedAt: null, word: { amount: 900 } });
    await page.post((await page.rowPaths())[0], { payment: 'paid' });
    expect(await read(id)).toMatchObject({ status: 'issued', totalAmount: 1_000, word: { by: 'wholesaler' } });
  });

  test("a correction on its way stays beside what was issued, and Hometax's list closes it", async () => {
    const month = await newMonth();
    const a = await month.shop('가', 1_000);
    await (await month.send()).page.issuedAll();
    await month.issueConfirmed();
    await a.buy(500);
    await a.act('revise', { reason: '추가' });
    const {
      page,
      invoiceIds: [id],
    } = await month.send();
    await a.owner.delete('/account');
    expect(await read(id)).toMatchObject({ closedAt: null, totalAmount: 1_500, history: [{ totalAmount: 1_000 }] });
    const approvalNo = '202505314100000000000001';
    await page.post('/listed', { listed: `${id} 1500 ${approvalNo}` });
    expect(await read(id)).toMatchObject({ status: 'issued', revision: 2, approvalNo, word: { by: 'hometax' } });
  });
});
