import { beforeAll, describe, expect, test } from 'vitest';
import { addWholesaler, newBizRegNo } from './support/client';
import { hometaxTable, issuedRow } from './support/hometaxList';
import { tradingPair } from './support/invoices';
import { partnerMonth } from './support/requests';
import { useServer } from './support/server';
import { workbook } from './support/spreadsheets';

const server = useServer();
const LANDLORD = { name: '건물주', bizRegNo: newBizRegNo() };
const text = (table) => table.map((cells) => cells.join('\t')).join('\r\n');
const xls = (holder, rows) => workbook(hometaxTable(holder, rows), 'xls');

function send(caller, files, query = '') {
  const form = new FormData();
  files.forEach((bytes, index) => form.append('file', new Blob([bytes]), `목록${index + 1}.xls`));
  return caller.send('POST', `/hometax-lists${query}`, form);
}
const apply = async (caller, ...files) => (await send(caller, files, '?apply=true')).body;
const reread = ({ id }) => server.operator.get(`/invoices/${id}`);

async function trade(wholesaler?) {
  const pair = await tradingPair(server.operator, { wholesaler });
  return { ...pair, row: (total, more?) => issuedRow(pair.wholesaler, pair.owner.shop, total, more) };
}

test("overlapping files of a wholesaler's sales are netted and sorted, and confirm only when applied", async () => {
  const { wholesaler, buy, create, row } = await trade();
  const monthly = async (yearMonth, amount, taxType = 'exempt') => {
    await buy(amount, { purchaseDate: `${yearMonth}-15`, taxType });
    return (await create({ yearMonth })).find((invoice) => invoice.taxType === taxType);
  };
  const [march, april, may] = [
    await monthly('2025-03', 1000),
    await monthly('2025-04', 2000),
    await monthly('2025-05', 50_000),
  ];
  const taxable = await monthly('2025-05', 10_000, 'taxable');
  const [wrong, reissued] = [row(60_000), row(50_000, { issued: '2025-06-06' })];
  const files = [
    xls(wholesaler, [row(900, { written: '2025-03-31' }), wrong, issuedRow(wholesaler, LANDLORD, 7000)]),
    text(hometaxTable(wholesaler, [wrong, reissued, row(-60_000, { issued: '2025-06-07' })])),
    workbook(hometaxTable(wholesaler, [row(22_000, { vat: 2000 }), row(-11_000, { vat: -1000 })]), 'xlsx'),
  ];

  const before = await reread(may);
  expect((await send(server.operator, files)).body).toMatchObject({
    matched: [{ invoiceId: may.id, approvalNo: reissued.approvalNo }, { invoiceId: taxable.id }],
    differing: [{ invoiceId: march.id, ours: { totalAmount: 1000 }, listed: { totalAmount: 900 } }],
    onlyHere: [{ invoiceId: april.id }],
    onlyThere: [{ buyerName: '건물주', listed: { totalAmount: 7000 } }],
  });
  expect(await reread(may)).toEqual(before);

  await apply(server.operator, ...files);
  const confirmed = await reread(may);
  expect(confirmed).toMatchObject({ approvalNo: reissued.approvalNo, word: { by: 'hometax', differs: false } });
  expect((await reread(march)).word).toMatchObject({ amount: 900, differs: true });
  await apply(server.operator, ...files);
  expect(await reread(may)).toEqual(confirmed);
});

test("an owner's list marks her self-issue invoice received, and leaves partners and other suppliers alone", async () => {
  const { owner, buy, create, invoice, row } = await trade({ isPartner: false });
  const own = await invoice(30_000);
  const partner = await addWholesaler(server.operator, { isPartner: true });
  await buy(5000, { wholesalerId: partner.id });
  const [partners] = await create({ wholesalerId: partner.id });
  const rows = [row(30_000), issuedRow(partner, owner.shop, 5000), issuedRow(LANDLORD, owner.shop, 800_000)];

  const result = await apply(owner, xls(owner.shop, rows));
  expect(result).toMatchObject({ matched: [{}, {}], onlyThere: [{ supplierName: '건물주' }], applied: true });
  expect(await reread(own)).toMatchObject({ stage: 'received', approvalNo: rows[0].approvalNo });
  expect(await reread(partners)).toMatchObject({ approvalNo: null, word: null });
  expect((await server.operator.get(`/wholesalers?q=${LANDLORD.bizRegNo}`)).items).toEqual([]);
});

test('one business in two markets has each invoice paired with its own row', async () => {
  const { wholesaler, buy, create, invoice, row } = await trade();
  const branch = await addWholesaler(server.operator, { isPartner: true, bizRegNo: wholesaler.bizRegNo });
  const first = await invoice(1000);
  await buy(2000, { wholesalerId: branch.id });
  const [second] = await create({ wholesalerId: branch.id });
  const rows = [row(2000), row(1000)];
  expect((await send(server.operator, [xls(wholesaler, [rows[0]])])).body).toMatchObject({
    matched: [{ invoiceId: second.id }],
    onlyHere: [{ invoiceId: first.id }],
  });
  await apply(server.operator, xls(wholesaler, rows));
  expect([await reread(second), await reread(first)]).toMatchObject(rows.map(({ approvalNo }) => ({ approvalNo })));
});

test('the same total with other VAT stays differing and out of the one key, until a list agrees', async () => {
  const { wholesaler, buy, create, row } = await trade();
  await buy(10_000, { taxType: 'taxable' });
  const [invoice] = await create();
  expect((await apply(server.operator, xls(wholesaler, [row(11_000, { vat: 1100 })]))).differing).toHaveLength(1);
  const oneKey = () => server.operator.post('/invoices/issue-confirmed', { wholesalerId: wholesaler.id, email: false });
  expect(await oneKey()).toMatchObject({ issuedCount: 0 });
  expect(await reread(invoice)).toMatchObject({ askState: 'differing', word: { vatAmount: 1100 } });
  await apply(server.operator, xls(wholesaler, [row(11_000, { vat: 1000 })]));
  expect(await oneKey()).toMatchObject({ issuedCount: 1 });
});

test('a form listed with other VAT is received only on a person’s own word, and a closed one can be settled', async () => {
  const { owner, buy, create, row } = await trade({ isPartner: false });
  await buy(10_000, { taxType: 'taxable' });
  const [invoice] = await create();
  const list = xls(owner.shop, [row(11_000, { vat: 1100 })]);
  await apply(owner, list);
  expect(await reread(invoice)).toMatchObject({ askState: 'differing', closedAt: null });
  expect((await owner.post(`/invoices/${invoice.id}/receive`, { issuedAmount: 11_000 })).word.by).toBe('owner');
  await apply(owner, list);
  expect((await reread(invoice)).askState).toBe('differing');
  expect(await server.operator.post(`/invoices/${invoice.id}/settle`, {})).toMatchObject({
    askState: null,
    revision: 1,
  });
});

describe('one list', () => {
  let pair, invoice, table;
  beforeAll(async () => {
    pair = await trade({ isPartner: false });
    invoice = await pair.invoice(9000);
    table = hometaxTable(pair.owner.shop, [pair.row(9000), pair.row(500), pair.row(-500)]);
  });
  const withCell = (heading, cell) => table.with(6, table[6].with(table[5].indexOf(heading), cell));

  test.each(
    Object.entries({
      'a date cell': () => workbook(withCell('작성일자', { t: 'n', v: 45778, z: 'm/d/yy' }), 'xls'),
      'a packed date': () => workbook(withCell('작성일자', 20250531), 'xlsx'),
      'a numeric amount': () => workbook(withCell('합계금액', 9000), 'xls'),
      'an HTML table': () => workbook(table, 'html'),
      'no heading, a row for a second item, and a total': () => text([...table.slice(5), table[6], ['합계', '3건']]),
    }),
  )('matches with %s', async (_name, make) => {
    expect((await send(pair.owner, [make()])).body).toMatchObject({ matched: [{ invoiceId: invoice.id }] });
  });

  test.each([
    ['list_other_business', () => xls(LANDLORD, [issuedRow(pair.wholesaler, LANDLORD, 1)])],
    ['list_not_purchases', () => xls(pair.owner.shop, [issuedRow(pair.owner.shop, LANDLORD, 1)])],
    ['list_incomplete', () => text(hometaxTable(pair.owner.shop, [pair.row(70), pair.row(-5)]).slice(0, -1))],
    ['list_bad_cell', () => text(withCell('승인번호', '2.02505E+23'))],
    ['list_bad_cell', () => text(withCell('작성일자', '05/06/2025'))],
    ['list_bad_sum', () => text(withCell('공급가액', '9'))],
    ['list_rows_disagree', () => text(withCell('작성일자', '2025-04-30'))],
    ['list_no_header', () => '상호,시장\n가,양재'],
    ['import_unreadable', () => workbook(table, 'xlsx').subarray(0, 900)],
  ])('is not applied beside a file that is refused by name with %s', async (code, make) => {
    expect(await apply(pair.owner, text(table), make())).toMatchObject({
      code,
      message: expect.stringMatching(/^목록2\.xls: /),
    });
    expect((await reread(invoice)).stage).toBe('self_issue');
  });

  test('that names nobody here is refused from an operator', async () => {
    const stranger = { name: '남', bizRegNo: newBizRegNo() };
    const { code } = await apply(server.operator, xls(LANDLORD, [issuedRow(LANDLORD, stranger, 1)]));
    expect(code).toBe('list_of_strangers');
  });
});

test('other VAT on the wholesaler’s own list outlasts her “issued all”', async () => {
  const month = await partnerMonth(server.operator);
  const { owner, invoice } = await month.shop('가', 10_000, { taxType: 'taxable' });
  const { page } = await month.send();
  const rows = [issuedRow(month.partner, owner.shop, 11_000, { vat: 1100 })];
  const preview = await page.upload('/list', { 'list.xls': xls(month.partner, rows) });
  expect(preview.text).toContain('홈택스 세액');
  await page.post('/listed', { listed: /name="listed" value="([^"]+)"/.exec(preview.text)[1] });
  await page.issuedAll();
  expect(await invoice()).toMatchObject({ askState: 'differing', word: { vatAmount: 1100 } });
  expect(await month.state()).toBe('differing');
});
