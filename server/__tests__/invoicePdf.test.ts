import { amountsFromSupply } from '@flower/domain/money';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { drawInvoicePdf } from '../templates/invoicePdf';
import { pdfPages } from './support/pdf';

const party = (name, bizRegNo) => ({ name, bizRegNo, representative: '홍길동', address: null });

function draw({ amounts = [50_000], taxType = 'exempt', ...fields } = {}) {
  const receipts = amounts.map((amount) => ({
    purchaseDate: '2024-02-03',
    itemName: '장미',
    lineCount: 2,
    ...amountsFromSupply(amount, taxType),
  }));
  const invoice = {
    yearMonth: '2024-02',
    taxType,
    status: 'self_issue',
    revision: 1,
    closedAt: null,
    supplier: party('장미상회', '1234567891'),
    buyer: party('새벽꽃집', '1111111119'),
    receipts,
    ...amountsFromSupply(
      amounts.reduce((a, b) => a + b, 0),
      taxType,
    ),
    ...fields,
  };
  return drawInvoicePdf(invoice);
}

/** Without white space, since a digit's cell or a wrapped line may add some. */
const read = async (fields?) => (await pdfPages(await draw(fields))).map((page) => page.replace(/\s/g, ''));
const count = (text, part) => text.split(part).length - 1;

test('a 계산서 has both copies, dated the last of the month, and no VAT anywhere', async () => {
  const [form, list] = await read();
  for (const part of ['123-45-67891', '111-11-11119', '20240229', '합계금액50,000']) expect(count(form, part)).toBe(2);
  expect(form).toMatch(/계산서\(공급받는자보관용\).*계산서\(공급자보관용\)/);
  expect(form).toContain('공란수백십억천백십만천백십일650000');
  expect(form + list).not.toMatch(/세액|세금계산서|사본/);
});

test('a 세금계산서 spells out supply and VAT, past 2³¹ and below zero too', async () => {
  const [large, list] = await read({ taxType: 'taxable', amounts: [1e9, 1e9, 1e9] });
  expect(large).toMatch(/세금계산서.*일13000000000세액.*일300000000비고.*합계금액3,300,000,000/);
  expect(list).toContain('영수증3장3,000,000,000300,000,0003,300,000,000');
  const [negative] = await read({ taxType: 'taxable', amounts: [-45_000] });
  expect(negative).toMatch(/일5-45000세액.*일-4500비고.*합계금액-49,500/);
});

test('200 receipts fold into four rows and are listed over pages, each once', async () => {
  const amounts = Array.from({ length: 200 }, (_, index) => 700_001 + index);
  const [form, ...list] = await read({ amounts });
  expect(form).toContain('장미외393건137,920,094');
  expect(list).toHaveLength(6);
  for (const amount of amounts) expect(count(list.join(), `건${amount.toLocaleString('en')}`)).toBe(1);
});

test('Hanja stays, an emoji goes, and a letter that no font has is a question mark', async () => {
  const [form] = await read({ supplier: party('花樣年華🌹👩🏽‍🌾🇰🇷꽃집 ก', null) });
  expect(form).toContain('상호花樣年華꽃집?성명');
});

test('the longest name and address stay whole and inside their half of the form', async () => {
  const supplier = { ...party('뷁'.repeat(100), null), address: '쀍'.repeat(200) };
  const page = await (await getDocumentProxy(new Uint8Array(await draw({ supplier })))).getPage(1);
  const runs = (await page.getTextContent()).items.filter(({ str }) => /뷁|쀍/.test(str));
  expect(runs.map(({ str }) => str).join('')).toBe((supplier.name + supplier.address).repeat(2));
  expect(Math.max(...runs.map(({ transform, width }) => transform[4] + width))).toBeLessThan(page.view[2] / 2);
});

test('a reason that the product filled in is printed in Korean', async () => {
  expect((await read({ revision: 2, revisionReason: 'Receipts came late' }))[0]).toContain(
    '1차수정:늦게들어온영수증추가',
  );
});

test.each([
  [{ status: 'requested' }, '아직발행완료로처리되지않았습니다'],
  [{ status: 'emailed', closedAt: '2024-03-05', approvalNo: '202402294100000012345678' }, '20240229-41000000-12345678'],
  [{ replaced: true }, '수정하기전'],
])('what is not the form to stamp says that it is a copy: %o', async (fields, words) => {
  const pages = await read(fields);
  for (const page of pages) expect(page).toContain('사본');
  expect(pages[0]).toContain(words);
});
