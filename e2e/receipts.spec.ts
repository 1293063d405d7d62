import { seoulDate, shiftDate, shiftMonth, thisMonth } from '@flower/domain/dates';
import { readFile } from 'node:fs/promises';
import { addWholesaler, enteredReceipt, entryBody, uploadedReceipt } from '../server/__tests__/support/client';
import { cutApi, radio, receiptsOf, rows, rowsSaying } from './support/capture';
import { drawPad } from './support/drawnPad';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';
import { restAt } from './support/scrolling';

const lastMonth = () => shiftMonth(thisMonth(), -1);

test('the list filters by month, wholesaler and status, also with no signal', async ({ open, owner, operator }) => {
  const [rose, lily] = [await addWholesaler(operator), await addWholesaler(operator)];
  await enteredReceipt(operator, owner, { wholesalerId: rose.id, amount: 11_000, purchaseDate: `${lastMonth()}-15` });
  await enteredReceipt(operator, owner, { wholesalerId: lily.id, amount: 22_000 });
  await uploadedReceipt(owner, { wholesalerId: rose.id });
  const page = await open(owner, '/receipts');
  await expect(rows(page)).toHaveText([/Processing/, /₩22,000/, /₩11,000/]);
  await expect(rows(page).first().locator('img')).toHaveJSProperty('naturalWidth', 180);

  await button(page, 'Wholesaler').click();
  await radio(page, rose.name).click();
  await expect(rows(page)).toHaveText([/Processing/, /₩11,000/]);
  await button(page, 'Month').click();
  await page.getByRole('radio').nth(2).click();
  await expect(rows(page)).toHaveText([/₩11,000/]);
  await button(page, 'Status').click();
  await radio(page, 'Rejected').click();
  await button(page, 'Clear filters').click();
  await expect(rows(page)).toHaveCount(3);

  await cutApi(page);
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await button(page, 'Status').click();
  await radio(page, 'Entered').click();
  await expect(rows(page)).toHaveText([/₩22,000/, /₩11,000/]);
  await expect(page.getByText(/^You are offline.*There may be more/)).toBeVisible();
  await rows(page).first().click();
  await expect(text(page, 'The items will show when you are back online.')).toBeVisible();
  await expect(text(page, '₩22,000')).toHaveCount(3);

  await button(page, 'Back').click();
  await button(page, 'Month').click();
  await page.getByRole('radio').nth(5).click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(text(page, 'No receipts match.')).toHaveCount(0);
});

test('the list loads further pages as she scrolls, and back at the top a change reads only two', async ({
  open,
  owner,
  operator,
}) => {
  const { photoUrl } = await uploadedReceipt(owner, { purchaseDate: '2021-01-01' });
  await Promise.all(Array.from({ length: 260 }, () => uploadedReceipt(owner, { photoUrl })));
  const page = await open(owner, '/receipts');
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(text(page, '1 Jan 2021')).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(await rows(page).count()).toBeLessThan(50);

  await expect(async () => {
    await page.mouse.wheel(0, -100_000);
    await expect(page.getByTestId('receipt-list').locator('> div').first()).toHaveJSProperty('scrollTop', 0, {
      timeout: 500,
    });
    await expect(text(page, '1 Jan 2021')).toHaveCount(0, { timeout: 500 });
  }).toPass();
  // FlashList reports where she is 250 ms after she stops, by the page's own timer.
  await page.evaluate(() => new Promise((settled) => setTimeout(settled, 1000)));
  const cursors = new Set();
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/receipts') cursors.add(searchParams.get('cursor'));
  });
  const wholesaler = await addWholesaler(operator);
  await uploadedReceipt(owner, { wholesalerId: wholesaler.id });
  await expect(text(page, wholesaler.name)).toBeVisible();
  expect(cursors.size).toBe(2);
});

test('a new day leaves the rows that she is reading in place, and shows when she is at the top', async ({
  open,
  owner,
}) => {
  const photoUrl = await owner.upload();
  const add = (daysAgo) =>
    uploadedReceipt(owner, { photoUrl, purchaseDate: shiftDate(seoulDate(), -daysAgo), note: `Day ${daysAgo}` });
  await Promise.all(Array.from({ length: 30 }, (_, index) => add(index + 2)));
  const page = await open(owner, '/receipts');
  const list = page.getByTestId('receipt-list');
  const height = () => list.evaluate(({ scrollHeight }) => scrollHeight);
  await expect(text(page, 'Day 2')).toBeVisible();

  await restAt(list, 1000);
  const [place, before] = [await text(page, 'Day 10').boundingBox(), await height()];
  await add(1);
  await expect.poll(height).toBeGreaterThan(before + 100);
  await expect.poll(() => text(page, 'Day 10').boundingBox()).toEqual(place);

  await restAt(list, 0);
  await add(0);
  await expect(text(page, 'Day 0')).toBeInViewport();
  await expect(list).toHaveJSProperty('scrollTop', 0);
});

test('a row never shows its old photo in place of a new one that will not load', async ({ open, owner, operator }) => {
  const { id } = await uploadedReceipt(owner);
  await operator.post(`/receipts/${id}/reject`, { rejectReason: 'Blurred' });
  const page = await open(owner, '/receipts');
  const photo = rows(page).locator('img[src^="blob:"]');
  await expect(photo).toHaveJSProperty('naturalWidth', 180);
  await page.route('**/media/**', (route) => route.abort());
  await owner.patch(`/receipts/${id}`, { photoUrl: await owner.upload() });
  await expect(rows(page)).toContainText('Processing');
  await expect(photo).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'The photo could not be loaded.' })).toBeVisible();
});

test('an open receipt shows its amounts as soon as it is entered', async ({ open, owner, operator }) => {
  const wholesaler = await addWholesaler(operator);
  const { id } = await uploadedReceipt(owner);
  const page = await open(owner, `/receipt/${id}`);
  await expect(button(page, 'Change date or wholesaler')).toBeVisible();
  await operator.put(`/receipts/${id}/entry`, {
    ...entryBody({
      wholesalerId: wholesaler.id,
      lines: [{ itemName: '<b>리본</b>', quantity: 2, unitPrice: 25_000, amount: 50_000 }],
    }),
    taxType: 'taxable',
    vatIncluded: true,
    supplyAmount: undefined,
    totalAmount: 50_000,
  });
  for (const words of [wholesaler.name, '<b>리본</b>', 'Quantity 2 · ₩25,000 each', '₩4,545', 'Taxable'])
    await expect(text(page, words)).toBeVisible();
  await expect(button(page, 'Change date or wholesaler')).toBeHidden();
  await expect(button(page, 'Delete receipt')).toBeVisible();
});

test('an edit shows in the list, and deleting removes the receipt and its photo', async ({ open, owner }) => {
  const { photoUrl } = await uploadedReceipt(owner);
  const page = await open(owner, '/receipts');
  await rows(page).click();
  await button(page, 'Change date or wholesaler').click();
  for (const typed of ['', '1999-03-05']) {
    await field(page, 'Purchase date').fill(typed);
    await field(page, 'Purchase date').blur();
    await expect(text(page, 'Check the date.')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  }
  await field(page, 'Purchase date').fill('2024-03-05');
  await button(page, 'Wholesaler: No wholesaler yet').click();
  await field(page, 'Search wholesalers').fill('골목 끝 할머니');
  await page.getByRole('button', { name: /골목 끝 할머니/ }).click();
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('could not be reached');
  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: '5 Mar 2024' })).toBeVisible();
  await rowsSaying(page, '골목 끝 할머니').click();
  await button(page, 'Delete receipt').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No receipts yet — tap Capture.')).toBeVisible();
  expect(await receiptsOf(owner)).toEqual([]);
  expect((await owner.send('GET', photoUrl)).status).toBe(404);
});

test('acceptance 12: an invoiced receipt leads to its invoice and offers no delete', async ({
  open,
  owner,
  operator,
}) => {
  const wholesaler = await addWholesaler(operator);
  const { id } = await enteredReceipt(operator, owner, { wholesalerId: wholesaler.id });
  await uploadedReceipt(owner);
  const { items } = await operator.post('/invoices', { yearMonth: thisMonth(), shopId: owner.shop.id });
  const path = `/receipt-list?title=January&invoiceId=${items[0].id}`;

  const page = await open(owner, path);
  await expect(page.getByRole('heading', { name: 'January' })).toBeVisible();
  await expect(rows(page)).toHaveText([/Invoice awaited/]);
  await rows(page).click();
  await expect(button(page, 'View invoice')).toBeVisible();
  await expect(page.getByRole('button', { name: /delete|discard/i })).toHaveCount(0);
  await button(page, 'View invoice').click();
  await expect(page).toHaveURL(new RegExp(`/invoice/${items[0].id}`));

  const desk = await open(operator, path, DESKTOP);
  await rows(desk).click();
  await button(desk, 'Correct this receipt').click();
  await expect(desk).toHaveURL(new RegExp(`/entry/${id}`));
});

test('a bad link says so instead of showing other receipts', async ({ open, owner }) => {
  await uploadedReceipt(owner);
  const page = await open(owner, '/receipt-list?month=May');
  await expect(text(page, 'This link to a list of receipts is not valid.')).toBeVisible();
  await page.goto('/app/receipt/00000000-0000-4000-8000-000000000000');
  await expect(text(page, 'It was not found. It may have been deleted.')).toBeVisible();
});

test('the photo zooms by button, wheel and pinch, pans, turns and saves', async ({ open, owner }) => {
  const pad = await drawPad();
  const { id } = await uploadedReceipt(owner, { photoUrl: await owner.upload(pad) });
  const page = await open(owner, `/receipt/${id}`, { hasTouch: true });
  const placing = () =>
    page.getByTestId('zoom').evaluate((element) => {
      const { a: scale, f: y } = new DOMMatrix(getComputedStyle(element).transform);
      return { scale, y };
    });
  const scale = async () => (await placing()).scale;
  const photo = page.getByTestId('zoom').locator('img');
  await button(page, 'Fill the screen').click();
  await expect(photo).toHaveJSProperty('naturalWidth', 1500);

  await button(page, 'Zoom in').click();
  await expect.poll(scale).toBe(1.5);
  await page.mouse.move(180, 360);
  await page.mouse.wheel(0, -400);
  await expect.poll(scale).toBeGreaterThan(3);
  const before = await placing();
  await page.mouse.down();
  await page.mouse.move(180, 500, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await placing()).y - before.y).toBeGreaterThan(80);

  await button(page, 'Rotate').click();
  await expect.poll(scale).toBe(1);
  const devTools = await page.context().newCDPSession(page);
  for (let gap = 20; gap <= 120; gap += 10) {
    const touchPoints = [-gap, gap].map((offset, id) => ({ id, x: 180 + offset, y: 360 }));
    await devTools.send('Input.dispatchTouchEvent', { type: gap === 20 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(scale).toBeGreaterThan(2);

  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Save photo').click()]);
  expect((await readFile(await saved.path())).equals(pad)).toBe(true);
});
