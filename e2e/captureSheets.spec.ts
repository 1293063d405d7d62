import { seoulDate, shiftDate } from '@flower/domain/dates';
import sharp from 'sharp';
import { addWholesaler, newPhoto, uploadedReceipt } from '../server/__tests__/support/client';
import { pdfOf, tiffOf } from '../server/__tests__/support/pagedFiles';
import {
  jpegFile,
  loseReplies,
  loseSignal,
  photograph,
  radio,
  receiptsOf,
  rowsSaying,
  shelved,
  signInAs,
} from './support/capture';
import { button, chooseFiles, expect, field, test, text } from './support/fixtures';

const library = (page) => button(page, 'Choose from library');
const file = async (name, bytes) => ({ name, mimeType: 'application/octet-stream', buffer: await bytes });
const lockedPdf = () => file('locked.pdf', pdfOf(['#000'], { userPassword: 'secret' }));
const photoOfWidth = async (width) => jpegFile(await newPhoto(width, 100));
const widthsOf = (owner, { photoUrl, pageUrls }) =>
  Promise.all([photoUrl, ...pageUrls].map(async (url) => (await sharp(await owner.get(url)).metadata()).width));

async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

test('sheets, a turn, a note and an unlisted name arrive as one receipt, with the network cut at each step', async ({
  open,
  owner,
}) => {
  const page = await open(owner, '/capture');
  await loseSignal(page);
  await chooseFiles(library(page), await photoOfWidth(60));
  await press(page, 'Turn the photo', 'Add a sheet', 'Take photo', 'Add a sheet');
  await chooseFiles(library(page), await photoOfWidth(80));
  await press(page, 'Sheet 3 of 3', 'Sheet 1 of 3', 'Retake');
  await chooseFiles(library(page), await photoOfWidth(70));
  await press(page, 'Note');
  await page.getByRole('textbox').fill('카드로 결제');
  await press(page, 'Done', 'Wholesaler');
  await field(page, 'Search wholesalers').fill('처음 간 집');
  await page.getByRole('button', { name: 'Use the name' }).click();
  await press(page, 'Keep', 'Done');
  await expect(page.getByTestId('receipt-list')).toContainText('this browser may erase them');
  expect(await shelved(page)).toEqual([1, 3]);

  let uploads = 0;
  await page.route('**/media', (route) => (++uploads === 2 ? route.abort() : route.fallback()));
  const lost = await loseReplies(page, 'POST', '/receipts');
  await page.context().setOffline(false);
  await expect.poll(() => lost.count, { timeout: 45_000 }).toBeGreaterThan(0);
  lost.stop();
  await page.reload();
  await expect.poll(() => shelved(page)).toEqual([0, 0]);
  const receipts = await receiptsOf(owner);
  expect(receipts).toMatchObject([{ note: '카드로 결제', unlistedWholesaler: '처음 간 집' }]);
  expect([uploads, await widthsOf(owner, receipts[0])]).toEqual([4, [100, 70, 80]]);
});

test('files wait offline, each becomes one receipt, and those that are refused are named', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  await loseSignal(page);
  const files = [
    file('two.pdf', pdfOf(['#f00', '#00f'])),
    file('list.txt', Buffer.from('장미')),
    lockedPdf(),
    file('fax.tif', tiffOf([0, 99, 255])),
  ];
  await chooseFiles(button(page, 'Choose a PDF or file'), ...(await Promise.all(files)));
  await expect(page.getByRole('alert')).toContainText('list.txt: This file is damaged');
  await press(page, 'Keep all 3');
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('locked.pdf: The file is locked');
  await press(page, 'Done');
  await expect(rowsSaying(page, 'Not sent')).toContainText('locked.pdf');
  await expect(rowsSaying(page, 'Processing')).toHaveCount(2);
  expect((await receiptsOf(owner)).map(({ pageUrls }) => pageUrls.length).sort()).toEqual([1, 2]);
});

test('a receipt with one refused file is sent without it', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  await chooseFiles(library(page), await photoOfWidth(60));
  await press(page, 'Add a sheet');
  await chooseFiles(library(page), await lockedPdf());
  await press(page, 'Keep', 'Done');
  await rowsSaying(page, 'Not sent').click();
  await expect(button(page, 'Send without locked.pdf')).toBeInViewport();
  await press(page, 'Send without locked.pdf');
  await expect.poll(() => receiptsOf(owner)).toMatchObject([{ pageUrls: [] }]);
});

test('each library photo has its own date, and what is set for all goes on each', async ({ open, owner, operator }) => {
  const { id: wholesalerId, name } = await addWholesaler(operator);
  const exif = { IFD0: { DateTime: '2024:12:01 09:00:00' }, IFD2: { DateTimeOriginal: '2024:11:28 05:10:00' } };
  const dated = jpegFile(
    await sharp(await newPhoto())
      .withExif(exif)
      .toBuffer(),
  );
  const page = await open(owner, '/capture');
  const forAll = page.getByRole('group', { name: 'Set for all' });
  await chooseFiles(library(page), dated, await photoOfWidth(60));
  await press(forAll, 'Wholesaler');
  await field(page, 'Search wholesalers').fill(name);
  await radio(page, name).click();
  await press(page, 'Keep all 2');
  await chooseFiles(library(page), await photoOfWidth(70), await photoOfWidth(80));
  await press(forAll, 'Today');
  await radio(page, 'Yesterday').click();
  await press(page, 'Keep all 2');
  await chooseFiles(library(page), await photoOfWidth(70), await photoOfWidth(80));
  await press(page, 'These are sheets of one receipt', 'Keep');

  const yesterday = { purchaseDate: shiftDate(seoulDate(), -1) };
  await expect
    .poll(() => receiptsOf(owner))
    .toMatchObject([
      { pageUrls: [expect.any(String)] },
      { purchaseDate: seoulDate(), wholesalerId },
      yesterday,
      yesterday,
      { purchaseDate: '2024-11-28', wholesalerId },
    ]);
});

test('a retake can have several sheets, and keeps her note', async ({ open, owner, operator }) => {
  const { id } = await uploadedReceipt(owner, { note: '카드' });
  await operator.post(`/receipts/${id}/reject`, { rejectReason: '뒷장이 없어요' });
  const page = await open(owner, `/retake/${id}`);
  await expect(button(page, 'Take photo')).toBeEnabled();
  await loseSignal(page);
  await press(page, 'Take photo', 'Add a sheet', 'Take photo', 'Keep');
  await page.context().setOffline(false);
  await expect
    .poll(() => receiptsOf(owner))
    .toMatchObject([{ id, status: 'uploaded', note: '카드', pageUrls: [expect.any(String)] }]);
});

test('a clock that is 40 days behind is pointed out, and dates nothing', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  await page.clock.setFixedTime(Date.now() - 40 * 86_400_000);
  await page.reload();
  await expect(page.getByText(/clock is behind/)).toBeVisible();
  await photograph(page);
  await expect.poll(() => receiptsOf(owner)).toMatchObject([{ purchaseDate: seoulDate() }]);
});

test('a deleted receipt leaves the strip, and the photo under review outlasts her sign-in', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  await press(page, 'Take photo', 'Keep');
  await page.getByRole('button', { name: /^Photo 1/ }).click();
  await expect(text(page, 'Processing')).toBeVisible();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await press(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText(/^Photograph up to 10/)).toBeVisible();

  await press(page, 'Take photo');
  await expect(button(page, 'Keep')).toBeVisible();
  await owner.post('/auth/logout');
  await signInAs(page, owner);
  await expect(rowsSaying(page, 'Processing')).toHaveCount(1);
});

test('each page of a scan is a receipt, once, even if a reply is lost', async ({ open, owner, operator }) => {
  const { id } = await owner.post('/scan-requests', { fromDate: seoulDate(), estCount: 3, returnOption: 'discard' });
  await operator.patch(`/scan-requests/${id}`, { status: 'received', receivedCount: 3 });
  const page = await open(operator, `/batch/${id}`);
  const lost = await loseReplies(page, 'POST', `/scan-requests/${id}/receipts`);
  await chooseFiles(
    button(page, 'Add photos'),
    await lockedPdf(),
    await file('scan.pdf', pdfOf(['#f00', '#0f0', '#00f'])),
  );
  await expect(button(page, 'Retry the 2 that failed')).toBeVisible();
  lost.stop();
  await press(page, 'Retry the 2 that failed');
  await expect(text(page, '3 of 4 added')).toBeVisible();
  await expect(page.getByText(/^locked.pdf: The file is locked/)).toBeVisible();
  expect(await receiptsOf(owner)).toHaveLength(3);
});

test('a PDF sent in chat is a message for each page', async ({ open, owner }) => {
  const page = await open(owner, '/chat');
  await chooseFiles(button(page, 'Send a photo'), await file('two.pdf', pdfOf(['#f00', '#00f'])));
  await expect
    .poll(async () => (await owner.get('/messages')).items.filter((one) => one.attachmentUrl))
    .toHaveLength(2);
});
