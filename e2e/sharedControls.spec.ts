import { seoulDate, shiftDate } from '@flower/domain/dates';
import { addWholesaler, newEmail, newPhoto, PASSWORD, uploadedReceipt } from '../server/__tests__/support/client';
import { jpegFile, loseReplies, radio, receiptsOf, rows } from './support/capture';
import { button, chooseFiles, DESKTOP, expect, field, test, text } from './support/fixtures';
import { enlargeText } from './support/largeText';

/** Taps `control`, waits for `between`, and taps the same spot again, 200 ms later by the page's clock. */
async function doubleTap(control, between) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await tap();
  await page.clock.runFor(200);
  await between?.();
  await tap();
  await page.clock.resume();
}

async function withClock(page) {
  await page.clock.install();
  await page.reload();
  return page;
}

/** Holds back matching calls until the returned function is called. */
async function hold(page, url) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => held.then(() => route.fallback()));
  return release;
}

test('a double tap on the shutter keeps nothing unseen, and one on Skip drops one photo', async ({ open, owner }) => {
  const page = await withClock(await open(owner, '/capture'));
  await doubleTap(button(page, 'Take photo'), () => expect(button(page, 'Keep')).toBeVisible());
  await button(page, 'Retake').click();
  expect(await receiptsOf(owner)).toEqual([]);

  const photos = await Promise.all([1, 2, 3].map(async () => jpegFile(await newPhoto())));
  await chooseFiles(button(page, 'Choose from library'), ...photos);
  await expect(button(page, 'Keep all 3')).toBeVisible();
  await doubleTap(button(page, 'Skip').first());
  await expect(button(page, 'Keep all 2')).toBeVisible();
});

test('a double tap leaves the sheet that it opened open', async ({ open, owner }) => {
  const page = await withClock(await open(owner, '/receipts'));
  await doubleTap(button(page, 'Status'), () => expect(page.getByRole('dialog')).toBeVisible());
  await expect(radio(page, 'Entered')).toBeVisible();
});

test('a stepper takes every quick tap', async ({ open, operator }) => {
  const page = await open(operator, '/desk?month=2025-05', DESKTOP);
  await button(page, 'Previous month').dblclick({ delay: 50 });
  await expect(page).toHaveURL(/month=2025-03/);
});

test('a form stays open while it saves, and leaves alone what the team corrected', async ({
  open,
  owner,
  operator,
}) => {
  const page = await open(owner, '/settings');
  await button(page, 'Edit shop profile').click();
  await field(page, 'Address').fill('꽃길 1');
  await operator.patch(`/shops/${owner.shop.id}`, { representative: '김정정', businessType: '소매' });
  const release = await hold(page, '**/shops/*');
  await button(page, 'Save').click();
  await expect(button(page, 'Close')).toBeDisabled();
  release();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await owner.get('/me')).shop).toMatchObject({
    address: '꽃길 1',
    representative: '김정정',
    businessType: '소매',
  });
});

test('a question cannot be left while its action runs, and never turns into its opposite', async ({
  open,
  operator,
}) => {
  const { id, email } = await operator.post('/operators', { email: newEmail(), password: PASSWORD });
  const page = await open(operator, '/settings', DESKTOP);
  const release = await hold(page, '**/operators/*');
  await button(page, `Disable: ${email}`).click();
  await button(page, 'Disable').click();
  await expect(button(page, 'Cancel')).toBeDisabled();
  await page.keyboard.press('Escape');
  await page.mouse.click(5, 5);
  await expect(page.getByRole('dialog')).toBeVisible();
  release();

  await button(page, `Enable: ${email}`).click();
  await expect(button(page, 'Enable')).toBeVisible();
  await operator.patch(`/operators/${id}`, { disabled: false });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a toast shows on the sheet that is still open', async ({ open, operator }) => {
  const [from, into] = await Promise.all([1, 2].map(() => addWholesaler(operator, { bizRegNo: null })));
  const page = await withClock(await open(operator, '/wholesalers'));
  await field(page, 'Search wholesalers').fill(from.name);
  await text(page, from.name).click();
  await button(page, 'Merge into another').click();
  await button(page, 'Wholesaler to keep: Choose').click();
  await page.getByRole('dialog').last().getByRole('textbox').fill(into.name);
  await radio(page, into.name).click();
  await button(page, 'Merge').click({ trial: true });
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await button(page, 'Merge').click();
  await expect(text(page.getByRole('dialog'), `Merged into ${into.name}.`)).toBeVisible();
  await page.clock.resume();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a filtered list keeps her place when she comes back from a receipt, or deletes it', async ({ open, owner }) => {
  const photoUrl = await owner.upload();
  const days = Array.from({ length: 40 }, (_, back) => shiftDate(seoulDate(), -back));
  await Promise.all(days.map((purchaseDate) => uploadedReceipt(owner, { photoUrl, purchaseDate, note: purchaseDate })));
  const page = await open(owner, '/receipts');
  await button(page, 'Status').click();
  await radio(page, 'Processing').click();
  const scroller = page.getByTestId('receipt-list');
  const place = () => scroller.evaluate(({ scrollTop }) => scrollTop);
  await expect.poll(() => scroller.evaluate((list) => ((list.scrollTop = 2000), list.scrollTop))).toBe(2000);
  const middleRow = () =>
    page.evaluate(
      () =>
        [360, 400, 440]
          .map((y) => document.elementFromPoint(180, y).closest('[data-testid="receipt-row"]'))
          .find(Boolean)?.textContent,
    );
  await expect.poll(middleRow).toBeTruthy();
  const chosen = await middleRow();
  const row = rows(page).filter({ hasText: chosen });

  await row.click();
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect.poll(middleRow).toBe(chosen);

  await row.click();
  await button(page, 'Delete receipt').click();
  await button(page, 'Delete').click();
  await expect(rows(page).first()).toBeVisible();
  await expect(row).toHaveCount(0);
  expect(Math.abs((await place()) - 2000)).toBeLessThan(150);
});

test('a save whose reply is lost is not said to have failed', async ({ open, owner }) => {
  const page = await open(owner, '/settings');
  await loseReplies(page, 'PATCH', `/shops/${owner.shop.id}`);
  await button(page, 'Edit shop profile').click();
  await field(page, 'Representative').fill('성춘향');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('This may have gone through');
  expect((await owner.get('/me')).shop.representative).toBe('성춘향');
});

test("in large text, each of a switch's four words stays inside its segment", async ({ open, owner }) => {
  const page = await open(owner, '/reports');
  await enlargeText(page);
  for (const name of ['Monthly', 'Wholesalers', 'Prices', 'Tax']) {
    const [segment, word] = [radio(page, name), radio(page, name).getByText(name)];
    await expect
      .poll(async () => (await segment.boundingBox()).width - (await word.boundingBox()).width)
      .toBeGreaterThan(8);
  }
});
