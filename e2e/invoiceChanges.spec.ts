import { tradingPair } from '../server/__tests__/support/invoices';
import { notice, test } from './support/entry';
import { button, DESKTOP, expect, field, text } from './support/fixtures';

const invoiceOf = async (owner) => (await owner.get('/invoices')).items[0];

async function correctTo(page, amount) {
  await field(page, 'Amount 1').fill(amount);
  await field(page, 'Supply amount').fill(amount);
  await page.keyboard.press('Enter');
}

test("a partner's invoice is handed to the owner as self-issue, and taken back", async ({ open, desk }) => {
  const { owner, buy } = await tradingPair(desk.operator, { yearMonth: '2025-03' });
  await buy(10_000);
  const page = await open(desk.operator, '/desk?month=2025-03', DESKTOP);
  await expect(button(page, 'Create the month’s invoices')).toBeVisible();
  await page.keyboard.press('c');
  await page.getByRole('button', { name: /^새벽꽃집/ }).click();
  const hers = await open(owner, `/invoice/${(await invoiceOf(owner)).id}`);

  await button(page, 'Make it self-issue').click();
  await expect(button(hers, 'Download form')).toBeVisible();
  await expect(button(page, 'Mark issued')).toBeHidden();
  await button(page, 'Take it back from the owner').click();
  await expect(text(hers, 'Requested')).toBeVisible();
  await expect(button(hers, 'Download form')).toBeHidden();
  await expect(button(page, 'Mark issued')).toBeVisible();
});

test('an open invoice follows the correction of its receipt', async ({ open, desk }) => {
  const { owner, buy, invoice } = await tradingPair(desk.operator);
  const receipt = await buy(10_000);
  const { id } = await invoice(5000);
  const page = await open(desk.operator, `/entry/${receipt.id}`, DESKTOP);
  await expect(notice(page, 'This receipt is on an invoice')).toBeVisible();
  await correctTo(page, '12-');
  await expect.poll(() => invoiceOf(owner)).toMatchObject({ id, totalAmount: 17_000, receiptCount: 2 });
});

test('a closed invoice refuses the correction, which is kept and goes through after a revision', async ({
  open,
  desk,
}) => {
  const { owner, buy, invoice } = await tradingPair(desk.operator);
  const receipt = await buy(10_000);
  const { id } = await invoice();
  await desk.operator.post(`/invoices/${id}/issue`, {});
  const page = await open(desk.operator, `/entry/${receipt.id}`, DESKTOP);
  await correctTo(page, '12-');
  await expect(text(page, 'This receipt is on a closed invoice. Revise the invoice first.')).toBeVisible();
  await expect(field(page, 'Amount 1')).toHaveValue('12,000');
  expect(await invoiceOf(owner)).toMatchObject({ status: 'issued', totalAmount: 10_000 });

  await desk.operator.post(`/invoices/${id}/revise`, { reason: '금액 정정' });
  await button(page, 'Save').click();
  await expect.poll(() => invoiceOf(owner)).toMatchObject({ id, revision: 2, totalAmount: 12_000 });
});
