import { lostFileCount, ZIP_TAIL_BYTES } from '@flower/domain/exports';
import { unzipSync } from 'fflate';
import JSZip from 'jszip';
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { photoKeys } from '../core/photos';
import { checkWorkbookFits } from '../features/export/size';
import { streamWorkbook } from '../features/export/workbook';
import { startWorkbook } from '../features/export/xlsx';
import { streamZip } from '../features/export/zip';
import { addWholesaler, enteredReceipt, uploadedReceipt, verifiedOwner } from './support/client';
import { readSheets } from './support/reports';
import { useServer } from './support/server';

const server = useServer();
let owner, first, waiting;
beforeAll(async () => {
  const { operator } = server;
  owner = await verifiedOwner(operator);
  const partner = await addWholesaler(operator, { name: '../장미/상회', isPartner: true, bizRegNo: '1234567891' });
  const plain = await addWholesaler(operator, { name: '@SUM(A1) <&>', bizRegNo: null });
  const buy = (wholesaler, purchaseDate, entry) =>
    enteredReceipt(operator, owner, { wholesalerId: wholesaler.id, purchaseDate, ...entry });
  const lines = [
    { itemName: '=1+1', quantity: 1.5, unitPrice: 20_000, amount: 30_000 },
    { itemName: '0012', amount: -5000 },
  ];
  first = await buy(partner, '2025-01-01', { lines });
  await buy(partner, '2025-01-31', { amount: 10_000, taxType: 'taxable' });
  await buy(plain, '2025-06-30', { amount: 45_000 });
  await buy(plain, '2025-07-01', { amount: 50_000, evidence: 'card' });
  await buy(plain, '2024-12-31', { amount: 700 });
  waiting = await uploadedReceipt(owner, { purchaseDate: '2025-02-01' });

  const { items } = await operator.post('/invoices', { yearMonth: '2025-01', shopId: owner.shop.id });
  for (const { id } of items) await operator.post(`/invoices/${id}/issue`);
  await buy(partner, '2025-01-15', { amount: 2000, taxType: 'taxable' });
  await operator.post(`/invoices/${items.find(({ taxType }) => taxType === 'taxable').id}/revise`, { reason: '누락' });
});

const sheetsOf = async (params) => readSheets(await owner.get(`/reports/export?${params}`));

test('suppliers are totalled by tax type, and an invoice under revision counts as it was last issued', async () => {
  expect(
    (await sheetsOf('year=2025&half=1'))['By supplier'].map(({ Market, ...row }) => Object.values(row).slice(0, 11)),
  ).toEqual([
    [2025, 'Exempt', '123-45-67891', '../장미/상회', 1, 25_000, 0, 1, 25_000, 0, 25_000],
    [2025, 'Exempt', null, '@SUM(A1) <&>', 0, 0, 0, 1, 45_000, 0, 45_000],
    [2025, 'Taxable', '123-45-67891', '../장미/상회', 1, 10_000, 1000, 2, 12_000, 1200, 13_200],
    ['Total', null, null, null, 2, 35_000, 1000, 4, 82_000, 1200, 83_200],
  ]);
});

test('the ledger has real dates and numbers, and text that looks like either stays text', async () => {
  const bytes = await owner.get('/reports/export?year=2025');
  expect((await readSheets(bytes)).Ledger.slice(0, 2)).toMatchObject([
    {
      Date: new Date('2025-01-01'),
      Item: '=1+1',
      Quantity: 1.5,
      'Unit price': 20_000,
      Total: 25_000,
      Evidence: 'Invoice',
    },
    { Item: '0012', Quantity: null, 'Line amount': -5000, Total: null },
  ]);
  const ledger = await (await JSZip.loadAsync(bytes)).file('xl/worksheets/sheet2.xml').async('string');
  expect(ledger).not.toMatch(/<f[ >]/);
});

test('purchases with no invoice say what they have instead', async () => {
  const rows = (await sheetsOf('year=2025'))['No invoice'];
  expect(rows.map((row) => [row.Total, row.Evidence, row['No evidence, over 30,000']])).toEqual([
    [2200, 'None', null],
    [45_000, 'None', 'Yes'],
    [50_000, 'Card slip', null],
    [97_200, null, null],
  ]);
});

test.each([
  ['year=2025&half=2', 50_000],
  ['from=2025-04-01&to=2025-06-30', 45_000],
  ['year=2024', 700],
  ['year=2023', 0],
  ['', 133_900],
])('the export for "%s" totals %d', async (params, total) => {
  expect((await sheetsOf(params))['By supplier'].at(-1).Total).toBe(total);
});

test('the zip holds the spreadsheet, each issued PDF and every photo, under safe names', async () => {
  const reply = await owner.send('GET', '/reports/export?year=2025&half=1&format=zip', undefined, {
    'accept-language': 'ko',
  });
  expect(decodeURIComponent(reply.headers.get('content-disposition'))).toContain('매입자료_2025_상반기_');
  const zip = await JSZip.loadAsync(reply.body, { checkCRC32: true });
  const read = (pattern) => Promise.all(zip.file(pattern).map((file) => file.async('nodebuffer')));

  expect(Object.keys(await readSheets((await read(/\.xlsx$/))[0]))).toContain('매입처별 합계');
  expect(
    (await read(/^계산서\/2025-01_장미 상회_(세금)?계산서\.pdf$/)).map((pdf) => pdf.toString('latin1', 0, 4)),
  ).toEqual(['%PDF', '%PDF']);
  expect(await read(/\.jpg$/)).toHaveLength(5);
  expect(await read(/^영수증\/2025-01\/2025-01-01_장미 상회_/)).toEqual([await owner.get(first.photoUrl)]);
  expect(await read(/^영수증\(합계 제외\)\/2025-02\//)).toEqual([await owner.get(waiting.photoUrl)]);
});

test("every entry of the zip and of its workbook is deflated, as Java's reader needs of one whose size follows it", async () => {
  const DEFLATED = 8;
  for (const format of ['zip', 'xlsx']) {
    const methods = new Set();
    unzipSync(await owner.get(`/reports/export?year=2025&format=${format}`), {
      filter: ({ compression }) => Boolean(methods.add(compression)),
    });
    expect([...methods]).toEqual([DEFLATED]);
  }
});

test('a zip reads no further ahead than its reader', async () => {
  let reads = 0;
  async function* entries() {
    while (reads < 30) yield { path: `${++reads}.jpg`, content: randomBytes(500_000) };
  }
  const stream = streamZip(entries());
  await setTimeout(300);
  expect(reads).toBeLessThanOrEqual(2);
  expect(Object.keys((await JSZip.loadAsync(await buffer(stream), { checkCRC32: true })).files)).toHaveLength(30);
});

test('a store that fails breaks the zip instead of leaving a gap', async () => {
  async function* entries() {
    yield { path: 'a.jpg', content: await Promise.reject(new Error('away')) };
  }
  await expect(buffer(streamZip(entries()))).rejects.toThrow('away');
});

test('a lost photo is named in the zip, which holds the rest', async () => {
  await server.services.store.delete(photoKeys(waiting.photoUrl).photo);
  const bytes = await owner.get('/reports/export?year=2025&half=1&format=zip');
  expect(lostFileCount(bytes.subarray(-ZIP_TAIL_BYTES))).toBe(1);
  const zip = await JSZip.loadAsync(bytes);
  expect(zip.file(/\.jpg$/)).toHaveLength(4);
  expect(await zip.file('MISSING-FILES.txt').async('string')).toContain(waiting.id.slice(0, 8));
});

test.each(['from=2025-01-01', 'from=2025-02-01&to=2025-01-01', 'year=2025&from=2025-01-01&to=2025-02-01'])(
  'the period "%s" is refused',
  async (params) => expect((await owner.send('GET', `/reports/export?${params}`)).status).toBe(400),
);

test('an export takes no further step once its caller has left', async () => {
  const caller = new AbortController();
  const steps = streamWorkbook(server.services, { shopId: owner.shop.id, language: 'en', signal: caller.signal });
  await steps.next();
  caller.abort(new Error('left'));
  await expect(steps.next()).rejects.toThrow('left');
});

test.each([1, 2, 3, 500])('a ledger one row too long is refused, counted %i receipts a step', async (receiptsAStep) => {
  const buyer = await verifiedOwner(server.operator);
  const { id: wholesalerId } = await addWholesaler(server.operator);
  await uploadedReceipt(buyer);
  for (const [index, day] of ['01', '02', '02', '02', '09'].entries()) {
    const lines = ['장미', '작약'].map((itemName) => ({ itemName, amount: 1000 * (index + 1) }));
    const entry = { wholesalerId, purchaseDate: `2025-03-${day}`, lines, supplyAmount: 2000 * (index + 1) };
    await enteredReceipt(server.operator, buyer, entry);
  }
  const check = (maxRows) => checkWorkbookFits(server.services, { shopId: buyer.shop.id }, { maxRows, receiptsAStep });
  await check(12);
  await expect(check(11)).rejects.toMatchObject({ code: 'workbook_too_long' });
});

test('a long sheet leaves as it is written, and reads back whole', async () => {
  const layout = (name) => ({ name, widths: [9, 9], headings: ['n', 'text'] });
  const book = startWorkbook({ short: layout('short'), long: layout('long') }, 'long');
  const rows = Array.from({ length: 8000 }, (_, n) => ({ n, text: `장미 <${n * 7919}>` }));
  const early = rows.map(({ n, text }) => {
    for (const sheet of ['long', 'short']) book.add(sheet, [[n, `${text}\u0007`]]);
    return book.take();
  });
  expect(Buffer.concat(early).length).toBeGreaterThan(50_000);
  expect(await readSheets(Buffer.concat([...early, await book.end()]))).toEqual({ short: rows, long: rows });
});
