import { addWholesaler, enteredReceipt } from '../server/__tests__/support/client';
import { LAPTOP, notice, photoAhead, test, typeEntry } from './support/entry';
import { button, expect, field } from './support/fixtures';

test("a half-typed receipt outlasts a reload and the browser's Back", async ({ open, desk }) => {
  await desk.waiting();
  const page = await open(desk.operator, '/queue', LAPTOP);
  await button(page, 'Start entering').click();
  await typeEntry(page, '장미⏎2⏎24-⏎수국');
  await page.goBack();
  await expect(notice(page, 'half typed')).toBeVisible();
  await button(page, 'Open what I typed').click();
  await field(page, 'Amount 2').fill('15');
  await page.reload();
  await expect(field(page, 'Amount 1')).toHaveValue('24,000');
  await expect(field(page, 'Amount 2')).toHaveValue('15');
  await expect(notice(page, 'what you typed earlier')).toBeVisible();
});

test('Discard after a failed save discards', async ({ open, desk }) => {
  await desk.waiting();
  const page = await open(desk.operator, '/queue', LAPTOP);
  await page.route('**/receipts/*/entry', (route) => route.abort());
  await button(page, 'Start entering').click();
  await typeEntry(page, '장미⏎⏎9-⏎⏎9-⏎');
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await button(page, 'Back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await button(page, 'Start entering').click();
  await expect(field(page, 'Item 1')).toHaveValue('');
});

test('a save whose reply is lost turns out saved, at once or when the connection is back', async ({ open, desk }) => {
  const [first, last] = [await desk.waiting(), await desk.waiting()];
  const page = await open(desk.operator, '/entry/next', LAPTOP);
  await expect(photoAhead(page)).toBeAttached();
  await page.route('**/receipts/*/entry', (route) => route.fetch().then(() => route.abort()));
  await page.route(`**/receipts/${first.id}`, (route) => route.abort());
  await typeEntry(page, '장미⏎⏎9-⏎⏎9-⏎');
  await expect(notice(page, /has not confirmed.*₩9,000/)).toBeVisible();
  await page.unroute(`**/receipts/${first.id}`);
  await typeEntry(page, '수국⏎3⏎15-⏎⏎15-⏎');
  await expect(notice(page, 'No more receipts')).toBeVisible();
  await expect(button(page, 'Open what I typed')).toBeHidden();
  expect(await desk.read(last)).toMatchObject({ totalAmount: 15_000, version: 2 });
});

test("the rest of a split is typed and saved before the split's reply has come", async ({ open, desk }) => {
  await desk.waiting();
  const page = await open(desk.operator, '/entry/next', LAPTOP);
  const held = new Promise((resolve) => page.route('**/split', resolve));
  await typeEntry(page, '장미⏎⏎30-⏎⏎30-');
  await page.keyboard.press('Alt+S');
  await page.keyboard.type('\n화병\n2\n10-\n\n10-\n');
  await (await held).continue();
  await expect(notice(page, 'No more receipts')).toBeVisible();
  const rest = (await desk.owner.get('/receipts')).items.find(({ taxType }) => taxType === 'taxable');
  expect((await desk.read(rest)).lines).toMatchObject([{ itemName: '화병', quantity: 2, amount: 10_000 }]);
});

test('her tax type and whole names stand, and odd lines are put to her before saving', async ({ open, desk }) => {
  await addWholesaler(desk.operator, { name: '새서울농원' });
  const receipt = await desk.waiting();
  const page = await open(desk.operator, '/entry/next', LAPTOP);
  const { keyboard } = page;
  await typeEntry(page, '화병⏎2');
  await keyboard.press('Tab');
  await keyboard.type('5-');
  await keyboard.press('Tab');
  await keyboard.type('100-\n반품\n-2\n6-\n\n106-');
  for (const key of ['Alt+T', 'Alt+T', 'Alt+W']) await keyboard.press(key);
  await keyboard.type('서울농원');
  await expect(page.getByRole('option')).toHaveCount(2);
  await keyboard.type('\n\n');
  await expect(field(page, 'Wholesaler').first()).toHaveValue('서울농원');
  for (const key of ['ArrowDown', 'Enter']) await keyboard.press(key);

  await field(page, 'Item 2').fill('ㄱㅎ');
  await keyboard.press('Control+Enter');
  await expect(page.getByRole('alert')).toContainText('2 × ₩5,000 is ₩10,000, not ₩100,000');
  await expect(field(page, 'Amount 1')).toBeFocused();
  await keyboard.press('Alt+K');
  await expect(page.getByRole('alert')).toContainText('the quantity is -2');
  expect((await desk.read(receipt)).status).toBe('uploaded');
  await keyboard.press('Alt+K');
  await expect
    .poll(() => desk.read(receipt))
    .toMatchObject({
      wholesalerName: '새서울농원',
      vatIncluded: true,
      totalAmount: 106_000,
      lines: [{ itemName: '화병' }, { itemName: '국화' }],
    });
});

test('a price three times the usual is questioned, and typing its unit answers that', async ({ open, desk }) => {
  const lines = [11_000, 12_000, 13_000].map((amount) => ({ itemName: '작약', quantity: 1, unit: '속', amount }));
  await enteredReceipt(desk.operator, desk.owner, { wholesalerId: desk.wholesaler.id, lines });
  const receipt = await desk.waiting();
  const page = await open(desk.operator, '/entry/next', LAPTOP);
  await typeEntry(page, '작약⏎2⏎24-⏎작약⏎1⏎150-⏎⏎174-⏎');
  await expect(page.getByRole('alert')).toContainText('₩150,000/속, where ₩12,000 is usual');
  await page.keyboard.type('1박스');
  await page.keyboard.press('Control+Enter');
  await expect.poll(() => desk.read(receipt)).toMatchObject({ lines: [{ unit: '속' }, { unit: '박스' }] });
});
