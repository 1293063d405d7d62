import { entryBody, pendingOwner, signIn } from '../server/__tests__/support/client';
import { notice, photoAhead, test, typeEntry } from './support/entry';
import { button, DESKTOP, expect, field, text } from './support/fixtures';

const expectDate = (page, date) => expect(field(page, 'Purchase date')).toHaveValue(date);

test("acceptance 3: Verify turns the owner's Pending screen into an empty Home", async ({ open, desk }) => {
  const owner = await pendingOwner(desk.operator.url, { name: '확인꽃집' });
  const phone = await open(owner);
  await expect(text(phone, 'pending')).toBeVisible();
  const page = await open(desk.operator, '/queue', DESKTOP);
  await text(page, '확인꽃집').click();
  await expect(page.getByRole('img', { name: 'Business registration certificate' })).toBeVisible();
  await button(page, 'Verify').click();
  await expect(text(phone, 'No receipts yet — tap Capture.')).toBeVisible();
  await expect(button(page, 'Start entering')).toBeVisible();
  await expect(text(page, '확인꽃집')).toBeHidden();
});

test('details that changed unseen are not verified, and a rejection carries its note', async ({ open, desk }) => {
  const owner = await pendingOwner(desk.operator.url);
  const page = await open(desk.operator, `/review/${owner.shop.id}`);
  await expect(field(page, 'Representative')).toHaveValue('홍길동');
  await expect(button(page, 'Verify')).toBeInViewport();
  await owner.patch(`/shops/${owner.shop.id}`, { representative: '성춘향' });
  await page.keyboard.press('Control+Enter');
  await expect(text(page, 'Someone else changed this in the meantime.')).toBeVisible();
  await button(page, 'Show the latest').click();
  await expect(field(page, 'Representative')).toHaveValue('성춘향');

  await page.keyboard.press('Alt+X');
  await field(page, 'Note to the owner').fill('대표자가 달라요');
  await button(page, 'Reject and tell the owner').click();
  await expect
    .poll(async () => (await owner.get('/me')).shop)
    .toMatchObject({ status: 'rejected', rejectNote: '대표자가 달라요' });
});

test("an operator corrects a verified shop's number", async ({ open, desk }) => {
  const page = await open(desk.operator, `/review/${desk.owner.shop.id}`);
  await field(page, 'Business registration number').fill('123-45-67891');
  await button(page, 'Save changes').click();
  await expect
    .poll(async () => (await desk.owner.get('/me')).shop)
    .toMatchObject({ status: 'verified', bizRegNo: '1234567891' });
});

test('two operators get different receipts, and a skipped one passes to the other', async ({ open, desk }) => {
  for (const day of [1, 2, 3]) await desk.waiting({ purchaseDate: `2026-05-0${day}` });
  const first = await open(desk.operator, '/entry/next', DESKTOP);
  await expectDate(first, '2026-05-01');
  await expect(photoAhead(first)).toBeAttached();
  const second = await open(await signIn(desk.operator.url), '/entry/next', DESKTOP);
  await expectDate(second, '2026-05-03');

  await first.keyboard.press('Alt+N');
  await expectDate(first, '2026-05-02');
  await typeEntry(second, '장미⏎⏎9-⏎⏎9-⏎');
  await expectDate(second, '2026-05-01');
});

test('a stale save is held back, keeps what was typed, and can then go through', async ({ open, desk }) => {
  const receipt = await desk.waiting();
  const page = await open(desk.operator, `/entry/${receipt.id}`, DESKTOP);
  await typeEntry(page, '수국⏎3⏎15-⏎⏎15-');
  await desk.operator.put(
    `/receipts/${receipt.id}/entry`,
    entryBody({ wholesalerId: desk.wholesaler.id, amount: 51_000 }),
  );
  await page.keyboard.press('Enter');
  await expect(notice(page, /changed after you opened it.*₩51,000/)).toBeVisible();
  await expect(field(page, 'Item 1')).toHaveValue('수국');
  expect((await desk.read(receipt)).totalAmount).toBe(51_000);

  await button(page, 'Keep mine').click();
  await button(page, 'Save and next').click();
  await expect.poll(() => desk.read(receipt)).toMatchObject({ totalAmount: 15_000 });
});

test("the owner's change of date reaches a form that is still untouched", async ({ open, desk }) => {
  const receipt = await desk.waiting({ purchaseDate: '2026-05-01' });
  const page = await open(desk.operator, '/entry/next', DESKTOP);
  await expectDate(page, '2026-05-01');
  await desk.owner.patch(`/receipts/${receipt.id}`, { purchaseDate: '2026-05-02' });
  await expectDate(page, '2026-05-02');
  await typeEntry(page, '장미⏎⏎9-⏎⏎9-⏎');
  await expect.poll(() => desk.read(receipt)).toMatchObject({ status: 'entered', purchaseDate: '2026-05-02' });
});

test('a save that fails after she has moved on is shown, survives a reload, and is sent again', async ({
  open,
  desk,
}) => {
  const receipt = await desk.waiting({ purchaseDate: '2026-05-01' });
  await desk.waiting({ purchaseDate: '2026-05-02' });
  const page = await open(desk.operator, `/entry/${receipt.id}`, DESKTOP);
  await expect(photoAhead(page)).toBeAttached();
  await page.route('**/entry', (route) => route.abort(), { times: 1 });
  await typeEntry(page, '수국⏎3⏎15-⏎⏎15-⏎');
  await expectDate(page, '2026-05-02');
  await expect(notice(page, /has not confirmed.*₩15,000.*could not be reached/)).toBeVisible();

  await page.reload();
  await expectDate(page, '2026-05-02');
  await button(page, 'Open what I typed').click();
  await expect(field(page, 'Item 1').last()).toHaveValue('수국');
  await button(page, 'Save').click();
  await expectDate(page, '2026-05-02');
  await expect(button(page, 'Open what I typed')).toBeHidden();
  expect(await desk.read(receipt)).toMatchObject({ status: 'entered', totalAmount: 15_000 });
});

test('each form appears with its own photo, even while that photo is still on its way', async ({ open, desk }) => {
  await desk.waiting({ purchaseDate: '2026-05-01' });
  const slow = await desk.waiting({ purchaseDate: '2026-05-02' });
  const page = await open(desk.operator, '/queue', DESKTOP);
  const held = new Promise((resolve) => page.route(`**${slow.photoUrl}`, resolve));
  await expect(page.getByTestId('queue-row').first()).toBeVisible();
  await page.keyboard.press('s');
  const photo = page.getByTestId('photo-open').locator('img[src]');
  await expect(photo).toBeVisible();

  await typeEntry(page, '장미⏎⏎9-⏎⏎9-⏎');
  await expectDate(page, '2026-05-02');
  expect(await photo.count()).toBe(0);
  await (await held).continue();
  await expect(photo).toBeVisible();
});

test('on a phone, the offers and the mismatch sentence scroll into view', async ({ open, desk }) => {
  await desk.waiting();
  const page = await open(desk.operator, '/entry/next', { viewport: { width: 360, height: 480 } });
  await field(page, 'Item 1').fill('ㅈㅁ');
  await expect(page.getByRole('option', { name: '장미', exact: true })).toBeInViewport({ ratio: 0.95 });
  await page.keyboard.type('\n\n48-\n\n50-\n');
  await expect(notice(page, 'The lines add up to 48,000')).toBeInViewport({ ratio: 0.95 });
});

test('a resubmitted shop opens as it is now, and can be rejected after it was verified', async ({ open, desk }) => {
  const owner = await pendingOwner(desk.operator.url, { name: '처음꽃집' });
  const { id } = owner.shop;
  const page = await open(desk.operator, '/queue', DESKTOP);
  async function reject() {
    await button(page, 'Reject').click();
    await page.getByRole('radio', { name: 'Details differ' }).click();
    await button(page, 'Reject and tell the owner').click();
    await expect(button(page, 'Start entering')).toBeVisible();
    expect((await owner.get('/me')).shop.status).toBe('rejected');
  }
  await text(page, '처음꽃집').click();
  await reject();
  await expect(notice(await open(owner, '/', { locale: 'ko-KR' }), '사업자등록증과 달라요')).toBeVisible();
  await owner.patch(`/shops/${id}`, { name: '고친꽃집' });
  await text(page, '고친꽃집').click();
  await button(page, 'Verify').click();
  await expect(text(page, '고친꽃집 is verified.')).toBeVisible();
  await page.goto(`/app/review/${id}`);
  await reject();
});
