import { shiftMonth, thisMonth } from '@flower/domain/dates';
import { addWholesaler, signIn, uploadedReceipt, verifiedOwner } from '../server/__tests__/support/client';
import { wholesalerPage } from '../server/__tests__/support/requests';
import { test, typeEntry } from './support/entry';
import { button, DESKTOP, expect, field, text } from './support/fixtures';

const RECEIPTS = 30;

/** Presses Tab until it reaches a control, and Enter there. On the way it must stop at nothing that is hidden. */
async function tabAndPress(control) {
  const page = control.page();
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 30; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

test('thirty receipts are entered and their month is closed with no mouse', async ({ open, ownServer, smtp }) => {
  test.slow();
  const operator = await signIn((await ownServer({ SMTP_URL: smtp.url })).url);
  const owner = await verifiedOwner(operator);
  const wholesaler = await addWholesaler(operator, {
    isPartner: true,
    representative: '김도매',
    email: 'rose@example.com',
  });
  const fields = { wholesalerId: wholesaler.id, purchaseDate: `${shiftMonth(thisMonth(), -1)}-15` };
  for (let count = 0; count < RECEIPTS; count++) await uploadedReceipt(owner, fields);

  const page = await open(operator, '/queue', DESKTOP);
  const { keyboard } = page;
  await expect(button(page, 'Start entering')).toBeVisible();
  await keyboard.press('s');
  for (let thousands = 1; thousands <= RECEIPTS; thousands++) {
    await expect(field(page, 'Item 1')).toHaveValue('');
    await typeEntry(page, `장미⏎⏎${thousands}-⏎⏎${thousands}-⏎`);
  }
  await tabAndPress(button(page, 'Back to the queue'));
  await tabAndPress(page.getByRole('tab', { name: 'Invoice desk' }));
  await expect(button(page, 'Send requests')).toBeVisible();
  await keyboard.press('r');
  await expect(text(page, '1 partner')).toBeVisible();
  await keyboard.press('Control+Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tabAndPress(button(page, 'Requests'));
  await tabAndPress(button(page, 'Copy the message'));
  const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);
  await keyboard.press('Escape');
  await wholesalerPage(link).issuedAll();
  await expect(button(page, 'Issue and e-mail 1 confirmed')).toBeVisible();
  await expect(text(page, '1 invoice · ₩465,000')).toBeVisible();
  await keyboard.press('i');
  await expect.poll(() => smtp.to(owner.email)).toHaveLength(1);

  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowRight']) await keyboard.press(key);
  await tabAndPress(button(page, 'Record the approval number'));
  await expect(field(page, 'Approval number')).toBeFocused();
  await keyboard.type('202505314100000000000001\n');
  await expect(text(page, '20250531-41000000-00000001')).toBeVisible();
});

test('a sheet that is closed gives the cursor back to the field that it came from', async ({ open, desk }) => {
  await desk.waiting();
  const page = await open(desk.operator, '/entry/next', DESKTOP);
  for (const [key, first] of [
    ['Alt+X', 'Reason'],
    ['Alt+A', 'Name'],
  ]) {
    await expect(field(page, 'Item 1')).toBeFocused();
    await page.keyboard.press(key);
    await expect(field(page, first)).toBeFocused();
    await page.keyboard.press('Escape');
  }
  await expect(field(page, 'Item 1')).toBeFocused();
});
