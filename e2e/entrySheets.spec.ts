import { addWholesaler, enteredReceipt, newPhoto } from '../server/__tests__/support/client';
import { accessibilityFaults } from './support/accessibility';
import { LAPTOP, notice, photoAhead, test, typeEntry } from './support/entry';
import { button, expect, field, text } from './support/fixtures';

const newSheet = async ({ owner }) => owner.upload(await newPhoto());
const turned = (page) => page.getByTestId('photo-open').locator('[style*="rotate(90deg)"]');
const lastMessage = async ({ owner }) => (await owner.get('/messages')).items[0];

test("sheets are paged by key beside the owner's words, and a turn is remembered", async ({ open, desk }) => {
  const pageUrls = [await newSheet(desk)];
  const words = { note: '카드로 냈어요', wholesalerId: null, unlistedWholesaler: '모퉁이 농원' };
  await desk.waiting({ pageUrls, ...words });
  const page = await open(desk.operator, '/entry/next', LAPTOP);
  await expect(notice(page, '카드로 냈어요')).toBeVisible();
  await expect(field(page, 'Wholesaler')).toHaveValue('모퉁이 농원');
  await page.keyboard.press('PageDown');
  await expect(text(page, '2 / 2')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await Promise.all([page.waitForResponse('**/turn'), page.keyboard.press('Alt+R')]);

  await page.reload();
  await expect(text(page, '1 / 2')).toBeVisible();
  await expect(turned(page)).toHaveCount(0);
  await page.keyboard.press('PageUp');
  await expect(turned(page)).toHaveCount(1);
});

test('two receipts are joined and parted again by key, and what she typed stays', async ({ open, desk }) => {
  const [first, second] = [await desk.waiting(), await desk.waiting()];
  const page = await open(desk.operator, '/entry/next', LAPTOP);
  await expect(photoAhead(page)).toBeAttached();
  await typeEntry(page, '장미⏎⏎9-');
  await page.keyboard.press('Alt+G');
  await expect(button(page, 'Choose the other receipt')).toBeVisible();
  await page.keyboard.press('PageDown');
  await page.keyboard.press('Control+Enter');
  await expect(text(page, '1 / 2')).toBeVisible();
  expect((await desk.owner.get('/receipts')).items).toMatchObject([{ id: first.id, pageUrls: [second.photoUrl] }]);

  await page.keyboard.press('Alt+P');
  await expect(page.getByRole('checkbox', { name: 'Sheet 2' })).toBeChecked();
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.keyboard.press('Control+Enter');
  await expect(photoAhead(page)).toBeAttached();
  await expect(field(page, 'Amount 1')).toHaveValue('9,000');
  expect((await desk.owner.get('/receipts')).items).toMatchObject([{ pageUrls: [] }, { pageUrls: [] }]);
});

test('a sheet dated today is joined to the one sent with it, whose paper is months old', async ({ open, desk }) => {
  const first = await enteredReceipt(desk.operator, desk.owner, {
    wholesalerId: desk.wholesaler.id,
    purchaseDate: '2025-05-01',
  });
  const second = await desk.waiting();
  const page = await open(desk.operator, `/entry/${second.id}`, LAPTOP);
  await button(page, 'Join').click();
  await button(page, 'Choose the other receipt').click();
  await page.keyboard.press('Control+Enter');
  await expect(text(page, '1 / 2')).toBeVisible();
  expect((await desk.owner.get('/receipts')).items).toMatchObject([{ id: first.id, pageUrls: [second.photoUrl] }]);
});

test('"This is wrong" reaches the queue, and settling it tells the owner what changed', async ({ open, desk }) => {
  for (const amount of [250_000, 7000]) {
    const { id } = await enteredReceipt(desk.operator, desk.owner, { wholesalerId: desk.wholesaler.id, amount });
    await desk.owner.post(`/receipts/${id}/complaint`, { text: `${amount}원이 아니에요` });
  }
  const page = await open(desk.operator, '/queue', LAPTOP);
  await notice(page, '250000원이 아니에요').click();
  await field(page, 'Amount 1').fill('155500');
  await field(page, 'Supply amount').fill('155500');
  await button(page, 'Save and tell the owner').click();
  await expect.poll(() => lastMessage(desk)).toMatchObject({ body: expect.stringContaining('250,000 → 155,500') });

  await expect(field(page, 'Amount 1')).toHaveValue('7,000');
  await field(page, 'Answer to the owner (optional)').fill('사진에는 7,000원이에요');
  await page.keyboard.press('Control+Enter');
  await expect(notice(page, 'No more receipts')).toBeVisible();
  const { about } = await lastMessage(desk);
  expect([about.after, about.answer]).toEqual([{}, '사진에는 7,000원이에요']);
});

test("a merge's probable duplicate is put to the operator beside its original", async ({ open, desk }) => {
  const spellings = [desk.wholesaler, await addWholesaler(desk.operator, { isPartner: false, bizRegNo: null })];
  for (const { id } of spellings) await enteredReceipt(desk.operator, desk.owner, { wholesalerId: id, amount: 77_000 });
  await desk.operator.post(`/wholesalers/${spellings[1].id}/merge`, { intoId: spellings[0].id });
  const page = await open(desk.operator, '/queue', LAPTOP);
  await notice(page, 'After a merge of wholesalers').click();
  await button(page, 'Reject as duplicate').click();
  await button(page, 'Reject and tell the owner').click();
  await expect(notice(page, 'No more receipts')).toBeVisible();
  expect((await desk.owner.get('/reports/monthly')).months.at(-1).totalAmount).toBe(77_000);
});

test('a question goes to the owner, and is beside the photo when the receipt comes round', async ({ open, desk }) => {
  const { id } = await desk.waiting();
  const page = await open(desk.operator, '/entry/next', LAPTOP);
  await typeEntry(page, '장미⏎');
  await page.keyboard.press('Alt+O');
  await expect(field(page, 'Question')).toBeFocused();
  await page.keyboard.type('장미가 몇 단인가요?\n');
  await button(page, 'Open the skipped ones').click();
  await expect(notice(page, '장미가 몇 단인가요?')).toBeVisible();
  await expect(field(page, 'Item 1')).toHaveValue('장미');
  expect(await lastMessage(desk)).toMatchObject({ receiptId: id, body: '장미가 몇 단인가요?' });
});
