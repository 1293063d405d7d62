import { seoulDate, shiftDate } from '@flower/domain/dates';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addWholesaler, uploadedReceipt } from '../server/__tests__/support/client';
import {
  cutApi,
  jpegFile,
  loseSignal,
  openTab,
  photograph,
  radio,
  receiptsOf,
  rows,
  rowsSaying,
  shelved,
} from './support/capture';
import { drawPad } from './support/drawnPad';
import { button, chooseFiles, expect, field, test, text } from './support/fixtures';

const library = (page) => button(page, 'Choose from library');
const storedPhoto = async (owner, receipt) => sharp((await owner.send('GET', receipt.photoUrl)).body);

test('acceptance 4: two receipts captured in airplane mode upload on reconnecting', async ({ open, owner }) => {
  const page = await open(owner, '/home');
  await expect(text(page, 'No receipts yet — tap Capture.')).toBeVisible();
  await loseSignal(page);
  await openTab(page, 'Capture');
  await expect(page.getByTestId('frame-guide')).toBeVisible();
  await photograph(page, 2);
  await expect(rowsSaying(page, 'Uploading')).toHaveCount(2);
  await expect(page.getByTestId('receipt-list')).toContainText('2 photos are safe on this device');
  expect(await receiptsOf(owner)).toEqual([]);

  await page.context().setOffline(false);
  await expect(rowsSaying(page, 'Processing')).toHaveCount(2);
  await expect(rows(page)).toHaveCount(2);
  const receipts = await receiptsOf(owner);
  expect(receipts.map(({ status }) => status)).toEqual(['uploaded', 'uploaded']);
  const { width, height } = await (await storedPhoto(owner, receipts[0])).metadata();
  expect(width * height).toBeGreaterThan(2_000_000);
  await expect.poll(() => shelved(page)).toEqual([0, 0]);
});

test('a pick of more than ten is kept whole and ends the round, and another starts with one tap', async ({
  open,
  owner,
}) => {
  const page = await open(owner, '/capture');
  const pad = jpegFile(await drawPad({ width: 300, height: 400 }));
  await chooseFiles(library(page), ...Array(11).fill(pad));
  await button(page, 'Keep all 11').click();
  await expect(text(page, '11/11')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeHidden();
  await button(page, 'Start another ten').click();
  await button(page, 'Take photo').click();
  await button(page, 'Keep').click();
  await button(page, 'Take photo').click();
  await button(page, 'Retake').click();
  await expect(text(page, '1/10')).toBeVisible();
  await expect.poll(async () => (await receiptsOf(owner)).length).toBe(12);
});

test('with no signal, each photo gets its own wholesaler and date', async ({ open, owner, operator }) => {
  const tag = randomUUID().slice(0, 4);
  const [rose, usual] = [await addWholesaler(operator, { name: `장미상회${tag}` }), await addWholesaler(operator)];
  await uploadedReceipt(owner, { wholesalerId: usual.id, purchaseDate: '2024-01-02' });
  const page = await open(owner, '/receipts');
  await expect(rows(page)).toHaveCount(1);
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(rose.id);
  const reconnect = await cutApi(page);
  await page.goto('/app/capture');

  await button(page, 'Take photo').click();
  await button(page, 'Wholesaler').click();
  await expect(page.getByRole('dialog').getByRole('radio').nth(1)).toContainText(usual.name);
  for (const query of [`ㅈㅁㅅㅎ${tag}`, rose.name.normalize('NFD')]) {
    await field(page, 'Search wholesalers').fill('없는 가게');
    await expect(page.getByText(/^No wholesaler matches/)).toBeVisible();
    await field(page, 'Search wholesalers').fill(query);
    await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([new RegExp(rose.name)]);
  }
  await radio(page, rose.name).click();
  await button(page, 'Today').click();
  await radio(page, 'Yesterday').click();
  await button(page, 'Keep').click();
  await button(page, 'Take photo').click();
  await radio(page, usual.name).click();
  await button(page, 'Keep').click();
  await photograph(page);

  await reconnect();
  await expect(rowsSaying(page, 'Processing')).toHaveCount(4, { timeout: 45_000 });
  const today = seoulDate();
  expect((await receiptsOf(owner)).map((receipt) => [receipt.wholesalerId, receipt.purchaseDate])).toEqual(
    expect.arrayContaining([
      [rose.id, shiftDate(today, -1)],
      [usual.id, today],
      [null, today],
    ]),
  );
});

test('a photo taken at 04:00 on 1 May in Seoul is of 1 May, whenever it is sent', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  // As on that morning, the device has not heard of any later day.
  await page.waitForLoadState('networkidle');
  const reconnect = await cutApi(page);
  await page.evaluate(() => localStorage.removeItem('server-date'));
  await page.clock.setFixedTime('2025-04-30T19:00:00Z');
  await page.reload();
  await photograph(page);
  await expect(rows(page)).toContainText('1 May');
  await page.clock.setFixedTime('2025-06-03T00:00:00Z');
  await reconnect();
  await rowsSaying(page, 'Processing').click();
  for (let saves = 0; saves < 2; saves++) {
    await button(page, 'Change date or wholesaler').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(text(page, '1 May 2025')).toBeVisible();
  expect((await owner.get('/receipts?month=2025-05')).items).toMatchObject([{ purchaseDate: '2025-05-01' }]);
});

test('library photos of any shape arrive as upright JPEGs with no metadata', async ({ open, owner }) => {
  const blank = (width, height, background = 'white') => sharp({ create: { width, height, channels: 4, background } });
  const blackTop = [{ input: await blank(600, 200, 'black').png().toBuffer(), top: 0, left: 0 }];
  const upright = await blank(600, 800).composite(blackTop).png().toBuffer();
  const sideways = await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const page = await open(owner, '/capture');
  await chooseFiles(
    library(page),
    jpegFile(sideways),
    jpegFile(await blank(800, 8000).jpeg().toBuffer()),
    jpegFile(await blank(8000, 6000).jpeg().toBuffer()),
    { name: 'screenshot.png', mimeType: 'image/png', buffer: await blank(390, 844, '#0000').png().toBuffer() },
  );
  await button(page, 'Keep all 4').click({ timeout: 60_000 });
  await expect.poll(async () => (await receiptsOf(owner)).length).toBe(4);

  const found = {};
  for (const receipt of await receiptsOf(owner)) {
    const photo = await storedPhoto(owner, receipt);
    const { format, width, height, exif } = await photo.metadata();
    expect([format, exif]).toEqual(['jpeg', undefined]);
    const pixels = await photo.greyscale().raw().toBuffer();
    found[`${width}x${height}`] = [pixels[width - 1], pixels.at(-width)].map((grey) =>
      grey > 128 ? 'white' : 'black',
    );
  }
  const white = ['white', 'white'];
  expect(found).toEqual({ '600x800': ['black', 'white'], '720x7200': white, '2309x1732': white, '390x844': white });
});

test('a blurred or dark photo gets a hint, and can still be kept', async ({ open, owner }) => {
  const pad = await drawPad();
  const page = await open(owner, '/capture');
  const cases = [
    [pad, []],
    [await sharp(pad).blur(6).toBuffer(), [/looks blurred/]],
    [await sharp(pad).linear(0.3).toBuffer(), [/looks too dark/]],
  ];
  for (const [photo, hints] of cases) {
    await chooseFiles(library(page), jpegFile(photo));
    await expect(page.getByTestId('judged-photo')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText(hints);
    await button(page, 'Keep').click();
  }
  await expect.poll(async () => (await receiptsOf(owner)).length).toBe(3);
});

test('with the camera denied, Capture explains, offers the library, and recovers', async ({ open, owner }) => {
  const page = await open(owner, '/home', { permissions: [] });
  // Headless Chromium gives every page the same answer to the prompt, so the refusal is put in by hand.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await openTab(page, 'Capture');
  await expect(page.getByText(/^Camera access is turned off/)).toBeVisible();
  await chooseFiles(library(page), jpegFile(await drawPad()));
  await button(page, 'Keep').click();
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await button(page, 'Retry').click();
  await photograph(page);
  await expect(rowsSaying(page, 'Processing')).toHaveCount(2);
});

test('a full device says so, and the photo stays on screen to be kept later', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  await button(page, 'Take photo').click();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: owner.url, quotaSize: 1 });
  await button(page, 'Keep').click();
  await expect(page.getByText(/^The photo could not be saved on this device/)).toBeVisible();
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: owner.url });
  await button(page, 'Keep').click();
  await expect.poll(async () => (await receiptsOf(owner)).length).toBe(1);
});
