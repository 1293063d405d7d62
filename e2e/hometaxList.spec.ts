import { hometaxTable, issuedRow } from '../server/__tests__/support/hometaxList';
import { tradingPair } from '../server/__tests__/support/invoices';
import { workbook } from '../server/__tests__/support/spreadsheets';
import { button, chooseFiles, DESKTOP, expect, test, text } from './support/fixtures';

const listFile = (holder, ...rows) => ({
  name: 'list.xls',
  mimeType: 'application/vnd.ms-excel',
  buffer: workbook(hometaxTable(holder, rows), 'xls'),
});

test('an owner is told of the wrong list, then marks an invoice received from two files', async ({
  open,
  operator,
}) => {
  const { owner, wholesaler, invoice } = await tradingPair(operator, { wholesaler: { isPartner: false } });
  const { shop } = owner;
  const { id } = await invoice(30_000);
  const page = await open(owner, '/invoices');
  await button(page, 'Compare with Hometax').click();
  await chooseFiles(button(page, 'Choose files'), listFile(shop, issuedRow(shop, wholesaler, 1000)));
  await expect(page.getByText('This lists your sales')).toBeVisible();

  const files = [35_000, -5000].map((total) => listFile(shop, issuedRow(wholesaler, shop, total)));
  await chooseFiles(button(page, 'Choose files'), ...files);
  await expect(button(page, 'Apply')).toBeVisible();
  expect((await owner.get(`/invoices/${id}`)).stage).toBe('self_issue');
  await button(page, 'Apply').click();
  await expect(text(page, 'Applied. Now marked received: 1.')).toBeVisible();
  expect((await owner.get(`/invoices/${id}`)).stage).toBe('received');
});

test("an operator fills in an approval number from a wholesaler's list", async ({ open, operator }) => {
  const { owner, wholesaler, invoice } = await tradingPair(operator, { yearMonth: '2021-02' });
  const { id } = await invoice(30_000);
  const row = issuedRow(wholesaler, owner.shop, 30_000, { written: '2021-02-28' });
  const page = await open(operator, '/desk', DESKTOP);
  await button(page, 'Compare with Hometax').click();
  await chooseFiles(button(page, 'Choose files'), listFile(wholesaler, row));
  await button(page, 'Apply').click();
  await button(page, 'Done').click();
  expect((await operator.get(`/invoices/${id}`)).approvalNo).toBe(row.approvalNo);
});
