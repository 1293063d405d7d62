import { entryBody, newPhoto, signIn } from '../server/__tests__/support/client';
import { LAPTOP, notice, photoAhead, test, typeEntry } from './support/entry';
import { button, expect, field } from './support/fixtures';

const expectDate = (page, date) => expect(field(page, 'Purchase date')).toHaveValue(date);
const total = async ({ owner }) => (await owner.get('/reports/monthly')).months.at(-1).totalAmount;

async function twoCopies({ waiting, owner }) {
  const bytes = await newPhoto();
  const copy = async () => waiting({ photoUrl: await owner.upload(bytes) });
  return [await copy(), await copy()];
}

test("two operators each reject their copy as the other's duplicate, and one copy stays", async ({ open, desk }) => {
  const [one, other] = await twoCopies(desk);
  const first = await open(desk.operator, `/entry/${one.id}`, LAPTOP);
  const second = await open(await signIn(desk.operator.url), `/entry/${other.id}`, LAPTOP);
  for (const page of [first, second]) await button(page, 'Reject as duplicate').click();
  await button(first, 'Reject and tell the owner').click();
  await expect.poll(() => desk.read(one)).toMatchObject({ status: 'rejected', duplicateOf: other.id });
  await button(second, 'Reject and tell the owner').click();
  await expect(notice(second, 'was found as the original')).toBeVisible();
  expect((await desk.read(other)).status).toBe('uploaded');
});

test('a duplicate question leaves three lines in sight on a laptop, and is not asked twice', async ({ open, desk }) => {
  const [one] = await twoCopies(desk);
  const page = await open(desk.operator, `/entry/${one.id}`, LAPTOP);
  await typeEntry(page, '장미⏎⏎9-⏎수국⏎⏎5-⏎');
  await expect(button(page, 'Not a duplicate')).toBeVisible();
  for (const name of ['Wholesaler', 'Item 1', 'Item 3', 'Supply amount'])
    await expect(field(page, name)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Save and next')).toBeInViewport({ ratio: 1 });

  await Promise.all([page.waitForResponse('**/distinct'), page.keyboard.press('Alt+K')]);
  await page.reload({ waitUntil: 'networkidle' });
  await expect(field(page, 'Item 2')).toHaveValue('수국');
  await expect(button(page, 'Not a duplicate')).toBeHidden();
});

test("an entry of the whole paper cannot be kept over a colleague's split", async ({ open, desk }) => {
  const { id } = await desk.waiting();
  const first = await open(desk.operator, `/entry/${id}`, LAPTOP);
  await typeEntry(first, '장미⏎⏎30-⏎화병⏎⏎10-⏎⏎40-');
  // Keep mine, chosen for an earlier change, does not carry over to the split.
  await desk.operator.put(`/receipts/${id}/entry`, entryBody({ wholesalerId: desk.wholesaler.id, amount: 30_000 }));
  await button(first, 'Keep mine').click();

  const second = await open(await signIn(desk.operator.url), `/entry/${id}`, LAPTOP);
  await expect(field(second, 'Item 1')).toBeFocused();
  await second.keyboard.press('Alt+S');
  await second.keyboard.press('Control+Enter');
  await typeEntry(second, '화병⏎⏎10-⏎⏎10-⏎');
  await expect.poll(() => total(desk)).toBe(41_000);

  await expect(notice(first, 'A colleague has split this paper')).toBeVisible();
  await expect(button(first, 'Keep mine')).toBeHidden();
  await first.keyboard.press('Alt+K');
  await first.keyboard.press('Control+Enter');
  await expect(first.getByRole('alert')).toContainText('cannot be saved');
  await button(first, 'Load the saved one').click();
  await expect(field(first, 'Supply amount')).toHaveValue('30,000');
  await expect(first.getByRole('radio', { name: 'Taxable' })).toBeHidden();
  expect(await total(desk)).toBe(41_000);
});

test('two tabs of one sign-in get different receipts, and a reload keeps its own', async ({ open, desk }) => {
  for (const day of [1, 2, 3]) await desk.waiting({ purchaseDate: `2026-05-0${day}` });
  const first = await open(desk.operator, '/entry/next', LAPTOP);
  await expect(photoAhead(first)).toBeAttached();
  const second = await first.context().newPage();
  await second.goto('/app/entry/next');
  await expectDate(second, '2026-05-03');
  await first.reload();
  await expectDate(first, '2026-05-01');
});
