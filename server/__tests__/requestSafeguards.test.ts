import { formatBizRegNo } from '@flower/domain/bizRegNo';
import PDFDocument from 'pdfkit';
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

test('the preview passes over an invoice that a colleague empties meanwhile', async () => {
  const month = await newMonth();
  const [a] = [await month.shop('가', 1_000), await month.shop('나', 2_000)];
  await month.create();
  const services = { ...server.services, giveWay: () => a.correct(1_000, { evidence: 'card' }) };
  const { counts } = await previewRequests(services, { yearMonth: '2025-05', wholesalerId: month.partner.id });
  expect(counts.new).toBe(1);
});
