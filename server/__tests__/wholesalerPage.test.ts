import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { invoiceRequests } from '../db/schema/requests';
import { createLog } from '../log';
import { addWholesaler, entryBody, newBizRegNo, uploadedReceipt } from './support/client';
import { hometaxTable, issuedRow } from './support/hometaxList';
import { newPdf } from './support/pdf';
import { hometaxRows, partnerMonth, wholesalerPage } from './support/requests';
import { useServer } from './support/server';

const logged = [];
const server = useServer({ LOG_LEVEL: 'debug' }, createLog('debug', { write: (line) => logged.push(line) }));

async function twoShops() {
  const month = await partnerMonth(server.operator);
  const [a, b] = [await month.shop('가<b>"꽃', 60_000), await month.shop('나꽃집', 20_000)];
  return { month, a, b };
}
const linksOf = ({ text }) => [...new Set(text.match(/(?<=(?:href|src)=")\/r\/[^"#]+/g))];

test('it shows its own request with every sheet and file, and fetching all that changes nothing', async () => {
  const { month, a } = await twoShops();
  const pageUrls = [await a.owner.upload()];
  const { id } = await uploadedReceipt(a.owner, { pageUrls });
  await server.operator.put(
    `/receipts/${id}/entry`,
    entryBody({ wholesalerId: month.partner.id, purchaseDate: '2025-05-02' }),
  );
  await a.buy(987_654, { wholesalerId: (await addWholesaler(server.operator, { isPartner: true })).id });
  const { page } = await month.send();
  const before = [await month.requests(), await a.invoice()];

  const home = await page.get();
  expect(Object.fromEntries(home.headers)).toMatchObject({
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
    'content-encoding': 'gzip',
  });
  expect(home.text).toContain('가&lt;b&gt;&quot;꽃');
  const linked = await Promise.all(linksOf(home).map(page.get));
  const all = [home, ...linked, ...(await Promise.all(linked.flatMap(linksOf).map(page.get)))];
  for (const { status, text } of all) expect([status, /987,654|가<b>/.test(text)]).toEqual([200, false]);
  const secondSheet = await a.owner.get(pageUrls[0]);
  expect(all.some(({ bytes }) => bytes.equals(secondSheet))).toBe(true);
  expect(await hometaxRows((await page.get('/files/exempt/1?payment=paid')).bytes)).toMatchObject([
    { payment: '01' },
    { payment: '01' },
  ]);
  expect([await month.requests(), await a.invoice()]).toEqual(before);
});

test("it reaches neither another request's rows nor a receipt that proved to be another wholesaler's", async () => {
  const [ours, theirs] = [await twoShops(), await twoShops()];
  const { page, url } = await ours.month.send();
  const [row] = await page.rowPaths();
  const theirRow = `/rows/${(await (await theirs.month.send()).page.rowPaths())[0].split('/').at(-1)}`;
  const photo = async ({ receipt }) => (await page.get(`${row}/photos/${receipt.id}/0`)).status;
  expect([await photo(ours.a), await photo(theirs.a)]).toEqual([200, 404]);
  expect([(await page.get(theirRow)).status, (await page.post(theirRow, { payment: 'paid' })).status]).toEqual([
    404, 404,
  ]);
  await page.post('/listed', { listed: `${(await theirs.a.invoice()).id} 60000` });
  expect((await theirs.a.invoice()).word).toBeNull();
  await ours.a.correct(60_000, { wholesalerId: theirs.month.partner.id });
  expect(await photo(ours.a)).toBe(404);
  expect(
    (await server.stranger.send('GET', '/invoices', undefined, { authorization: `Bearer ${url.split('/').at(-1)}` }))
      .status,
  ).toBe(401);
});

test('a link that has expired or been revoked is dead, a resend makes another, and none is logged', async () => {
  const { month } = await twoShops();
  const { id, url } = await month.send();
  const move = (name) => server.operator.post(`/invoice-requests/${id}/${name}`);
  const statuses = async (at) => [
    (await wholesalerPage(at).get()).status,
    (await wholesalerPage(at).issuedAll()).status,
  ];
  expect((await move('revoke')).isLinkLive).toBe(false);
  const renewed = await move('resend');
  expect([await statuses(url), await statuses(renewed.url)]).toEqual([
    [404, 404],
    [200, 200],
  ]);
  await server.services.db
    .update(invoiceRequests)
    .set({ expiresAt: '2025-01-01T00:00:00Z' })
    .where(eq(invoiceRequests.id, id));
  expect((await wholesalerPage(renewed.url).get()).text).toContain('새 링크를 요청해 주세요');
  expect(logged.join()).toContain('/r/:token');
  for (const secret of [url, renewed.url]) expect(logged.join()).not.toContain(secret.split('/').at(-1));
});

test('a figure that cannot be read loses nothing, an answer can be changed, and each shop has its own 영수 or 청구', async () => {
  const { month, a, b } = await twoShops();
  const { page } = await month.send();
  const [row] = await page.rowPaths();
  for (const amount of ['오만원', '58,', '']) {
    expect(await page.post(row, { amount, issued: 'yes', note: '반품 한 단' })).toMatchObject({
      status: 400,
      text: expect.stringContaining('반품 한 단'),
    });
  }
  expect((await page.post('/issued')).status).toBe(400);
  expect((await a.invoice()).word).toBeNull();
  await page.post(row, { amount: '５８０００', issued: 'no' });
  expect((await a.invoice()).word).toMatchObject({ amount: 58_000, isIssued: false });
  await page.post(row, { payment: 'owed' });
  await Promise.all([page.issuedAll('paid'), page.issuedAll('paid')]);
  expect(await a.invoice()).toMatchObject({ askState: 'confirmed', payment: 'owed' });
  expect(await b.invoice()).toMatchObject({
    payment: 'paid',
    events: [{ action: 'confirmed', by: 'wholesaler' }, { action: 'asked' }],
  });
});

test("Hometax's list is shown first, and then confirms with approval numbers or differs", async () => {
  const { month, a, b } = await twoShops();
  const { page } = await month.send();
  const stranger = { name: '남', bizRegNo: newBizRegNo() };
  const listOf = (holder, rows) => ({
    'list.xls': hometaxTable(holder, rows)
      .map((cells) => cells.join('\t'))
      .join('\n'),
  });
  const rows = [
    issuedRow(month.partner, a.owner.shop, 60_000),
    issuedRow(month.partner, b.owner.shop, 21_000),
    issuedRow(month.partner, stranger, 5),
  ];
  const wrong = await page.upload('/list', listOf(stranger, [issuedRow(stranger, b.owner.shop, 20_000)]));
  expect([wrong.status >= 400, wrong.text]).toEqual([true, expect.stringContaining('처리하지 못했어요')]);

  const { text } = await page.upload('/list', listOf(month.partner, rows));
  expect((await a.invoice()).word).toBeNull();
  await page.post('/listed', { listed: /name="listed" value="([^"]+)"/.exec(text)[1] });
  await page.issuedAll();
  expect(await b.invoice()).toMatchObject({ askState: 'differing', word: { by: 'hometax', amount: 21_000 } });
  await server.operator.post('/invoices/issue-confirmed', { email: false, wholesalerId: month.partner.id });
  expect(await a.invoice()).toMatchObject({
    status: 'issued',
    approvalNo: rows[0].approvalNo,
    medium: 'electronic',
    word: { by: 'hometax' },
  });
});

test('the page names the rows of its file that she has already issued', async () => {
  const { month, a } = await twoShops();
  const { page } = await month.send();
  const warning = async () => /<p>([^<]*두 번 발행[^<]*)</.exec((await page.get()).text)?.[1];
  expect(await warning()).toBeUndefined();
  const table = hometaxTable(month.partner, [issuedRow(month.partner, a.owner.shop, 60_000)]);
  const { text } = await page.upload('/list', { 'list.xls': table.map((cells) => cells.join('\t')).join('\n') });
  await page.post('/listed', { listed: /name="listed" value="([^"]+)"/.exec(text)[1] });
  expect(await warning()).toMatch(/지우고 올려 주세요: 가&lt;b&gt;&quot;꽃 60,000원$/);
  await page.issuedAll();
  expect(await warning()).toContain('모두 발행하셨어요');
});

test('each PDF goes to the shop that it names, and one that names none or another is turned down', async () => {
  const { month, a, b } = await twoShops();
  const { page } = await month.send();
  const [named, unnamed] = [await newPdf(formatBizRegNo(a.owner.shop.bizRegNo)), await newPdf()];
  const { text } = await page.upload('/pdfs', { '1.pdf': named, '2.pdf': unnamed, '3.pdf': 'text' });
  expect([text.match(/붙였어요/g).length, text.match(/class="bad"/g).length]).toEqual([1, 2]);
  const ownUpload = `${(await page.rowPaths())[1]}/pdf`;
  expect((await page.upload(ownUpload, { '1.pdf': named })).text).toContain('다른 꽃집의');
  await page.upload(ownUpload, { '2.pdf': unnamed });
  expect(await Promise.all([a, b].map(async ({ owner, invoice }) => owner.get((await invoice()).pdfUrl)))).toEqual([
    named,
    unnamed,
  ]);
});
