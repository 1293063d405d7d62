import { seoulDate, shiftDate } from '@flower/domain/dates';
import { randomUUID } from 'node:crypto';
import { addWholesaler, PASSWORD, signIn, uploadedReceipt, verifiedOwner } from '../server/__tests__/support/client';
import {
  cutApi,
  loseReplies,
  loseSignal,
  openTab,
  photograph,
  radio,
  receiptsOf,
  rows,
  rowsSaying,
  shelved,
  signInAs,
} from './support/capture';
import { button, expect, field, test, text } from './support/fixtures';

const isReceipts = ({ pathname }) => pathname === '/receipts';
const confirmDelete = (page) => page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

async function expectSent(page, owner, count) {
  await expect.poll(() => shelved(page), { timeout: 45_000 }).toEqual([0, 0]);
  await expect(rowsSaying(page, 'Processing')).toHaveCount(count);
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await receiptsOf(owner)).toHaveLength(count);
}

test('queued photos outlast a closed page and a wiped cache', async ({ open, owner }) => {
  const first = await open(owner, '/capture');
  const reconnect = await cutApi(first);
  await photograph(first, 2);
  await first.evaluate(() =>
    Object.keys(localStorage).forEach((key) => /^cache/.test(key) && delete localStorage[key]),
  );
  await (await first.context().newCDPSession(first)).send('Network.clearBrowserCache');
  const page = await first.context().newPage();
  await first.close();
  await page.addInitScript(() => (navigator.storage.persisted = async () => false));
  await page.goto('/app/receipts');
  await expect(rowsSaying(page, 'Uploading')).toHaveCount(2);
  await expect(button(page, 'Upload now')).toBeVisible();
  const mayErase = page.getByText(/this browser may erase them/);
  await expect(mayErase).toBeVisible();
  await reconnect();
  await expectSent(page, owner, 2);
  await expect(mayErase).toBeHidden();
});

test('a lost reply to the upload makes one receipt and no error', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  // The request really reaches the server: only its reply is dropped, in the browser.
  const devTools = await page.context().newCDPSession(page);
  const dropped = [];
  devTools.on('Fetch.requestPaused', async ({ requestId, responseStatusCode }) => {
    dropped.push(responseStatusCode);
    await devTools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    await devTools.send('Fetch.disable');
  });
  await devTools.send('Fetch.enable', { patterns: [{ urlPattern: '*/media', requestStage: 'Response' }] });
  await photograph(page);
  await expectSent(page, owner, 1);
  expect(dropped).toEqual([200]);
});

test('lost replies to POST /receipts make one receipt, with the edit made meanwhile', async ({
  open,
  owner,
  operator,
}) => {
  const wholesaler = await addWholesaler(operator);
  const page = await open(owner, '/capture');
  const lost = await loseReplies(page, 'POST', '/receipts');
  await photograph(page);
  await expect.poll(() => lost.count).toBeGreaterThan(1);
  await expect(rows(page)).toHaveCount(1);
  await rows(page).click();
  await button(page, 'Change date or wholesaler').click();
  await field(page, 'Purchase date').fill('2024-03-05');
  await button(page, 'Wholesaler: No wholesaler yet').click();
  await field(page, 'Search wholesalers').fill(wholesaler.name);
  await radio(page, wholesaler.name).click();
  await button(page, 'Save').click();
  await expect(text(page, '5 Mar 2024')).toBeVisible();
  lost.stop();
  await button(page, 'Back').click();
  await expectSent(page, owner, 1);
  expect(await receiptsOf(owner)).toMatchObject([{ purchaseDate: '2024-03-05', wholesalerId: wholesaler.id }]);
});

test('a photo discarded after a lost reply goes from the server too', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  const lost = await loseReplies(page, 'POST', '/receipts');
  await photograph(page);
  await expect.poll(() => lost.count).toBeGreaterThan(0);
  await rows(page).click();
  await button(page, 'Discard photo').click();
  await confirmDelete(page);
  await expect(rows(page)).toHaveCount(0);
  await expectSent(page, owner, 0);
});

test('a repeat does not bring back a receipt that was deleted elsewhere', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  const lost = await loseReplies(page, 'POST', '/receipts');
  await photograph(page);
  await expect.poll(() => lost.count).toBeGreaterThan(0);
  await owner.delete(`/receipts/${(await receiptsOf(owner))[0].id}`);
  lost.stop();
  await expectSent(page, owner, 0);
});

test('when the token expires mid-upload, photos wait for her and skip another account', async ({
  open,
  owner,
  operator,
}) => {
  const other = await verifiedOwner(operator);
  const page = await open(owner, '/capture');
  let expire;
  const expired = new Promise((resolve) => (expire = resolve));
  await page.route('**/media', async (route) => {
    await expired;
    await route.fallback();
  });
  await photograph(page, 2);
  await expect(page.getByRole('progressbar', { name: 'Upload progress' }).filter({ visible: true })).toHaveCount(2);
  await owner.post('/auth/logout', {});
  expire();

  await signInAs(page, other);
  await openTab(page, 'Capture');
  await photograph(page);
  await expect(rowsSaying(page, 'Processing')).toHaveCount(1);
  await expect(rows(page)).toHaveCount(1);
  await expect.poll(() => shelved(page)).toEqual([2, 2]);
  expect(await receiptsOf(other)).toHaveLength(1);

  await page.evaluate(() => localStorage.setItem('token', 'expired'));
  await page.reload();
  await signInAs(page, owner);
  await openTab(page, 'Receipts');
  await expectSent(page, await signIn(owner.url, { email: owner.email, password: PASSWORD }), 2);
});

test('uploads go on while the network flag says offline', async ({ open, owner }) => {
  const page = await open(owner, '/home');
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { get: () => false }));
  await page.goto('/app/capture');
  await photograph(page);
  await expectSent(page, owner, 1);
});

test('while the flag says online and nothing answers, it stops waiting and says so', async ({ open, owner }) => {
  const page = await open(owner, '/home');
  await page.clock.install();
  await page.goto('/app/capture');
  let silent = true;
  await page.route('**/media', (route) => silent || route.fallback());
  await page.route('**/health', (route) => (silent ? route.abort() : route.fallback()));
  await photograph(page);
  await expect(rows(page).getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(31_000);
  await expect(text(page, '1 photo is safe on this device, and will upload by itself.')).toBeVisible();
  await expect(rows(page).getByRole('progressbar')).toBeHidden();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  silent = false;
  await button(page, 'Upload now').click();
  await expect.poll(async () => (await receiptsOf(owner)).length).toBe(1);
});

test('a photo dated by a wrong clock says why, holds up nothing, and goes once corrected', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  await page.clock.setFixedTime(Date.now() + 3 * 86_400_000);
  await button(page, 'Take photo').click();
  await button(page, 'Keep').click();
  await page.clock.setFixedTime(Date.now());
  await photograph(page);
  await expect(rowsSaying(page, 'Processing')).toHaveCount(1);
  await expect(rowsSaying(page, 'Not sent')).toContainText('Its date is in the future');
  await rowsSaying(page, 'Not sent').click();
  await button(page, 'Change date or wholesaler').click();
  await field(page, 'Purchase date').fill(shiftDate(seoulDate(), 1));
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Purchase date').fill(seoulDate());
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expectSent(page, owner, 2);
});

test('a swept photo, a taken id and an unknown wholesaler are each got past', async ({ open, owner, operator }) => {
  const taken = await uploadedReceipt(await verifiedOwner(operator));
  const spoilers = [{ photoUrl: `/media/${randomUUID()}` }, { id: taken.id }, { wholesalerId: randomUUID() }];
  const page = await open(owner, '/capture');
  const sent = [];
  await page.route(isReceipts, (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    const body = route.request().postDataJSON();
    return route.continue({ postData: { ...body, ...spoilers[sent.push(body) - 1] } });
  });
  await photograph(page);
  await expectSent(page, owner, 1);
  expect(sent).toHaveLength(4);
  expect(sent[1].photoUrl).not.toBe(sent[0].photoUrl);
  expect(sent[2].id).not.toBe(sent[1].id);
});

test('two tabs share one queue, and send each photo as one receipt', async ({ open, owner }) => {
  const left = await open(owner, '/capture');
  const right = await left.context().newPage();
  await right.goto('/app/capture');
  await expect(button(right, 'Take photo')).toBeEnabled();
  await loseSignal(right);
  await Promise.all([photograph(left, 2), photograph(right, 2)]);
  for (const page of [left, right]) await expect(rowsSaying(page, 'Uploading')).toHaveCount(4);
  await left.context().setOffline(false);
  for (const page of [left, right]) await expectSent(page, owner, 4);
});

async function retakeOffline({ open, owner, operator }) {
  const receipt = await uploadedReceipt(owner, { purchaseDate: '2024-02-01' });
  await operator.post(`/receipts/${receipt.id}/reject`, { rejectReason: '글씨가 흐려요' });
  const page = await open(owner, '/receipts');
  await expect(rows(page)).toContainText('Please retake: 글씨가 흐려요');
  await loseSignal(page);
  await rows(page).click();
  await button(page, 'Retake photo').click();
  await button(page, 'Take photo').click();
  await button(page, 'Keep').click();
  await expect(text(page, 'Uploading')).toBeVisible();
  return { page, receipt };
}

test('a retake waits in the queue, then replaces the rejected photo', async ({ open, owner, operator }) => {
  const { page, receipt } = await retakeOffline({ open, owner, operator });
  await page.context().setOffline(false);
  await expect(text(page, 'Processing')).toBeVisible();
  const [retaken, ...others] = await receiptsOf(owner);
  expect(others).toEqual([]);
  expect(retaken).toMatchObject({ id: receipt.id, status: 'uploaded', purchaseDate: '2024-02-01' });
  expect(retaken.photoUrl).not.toBe(receipt.photoUrl);
});

test('Home stops asking for a retake that waits, and a receipt entered meanwhile counts once', async ({
  open,
  owner,
  operator,
}) => {
  const { page, receipt } = await retakeOffline({ open, owner, operator });
  await page.route('**/media', (route) => route.abort());
  await page.context().setOffline(false);
  await Promise.all([page.waitForResponse('**/reports/home'), page.goto('/app/home')]);
  await expect(rowsSaying(page, 'Uploading')).toHaveCount(1);
  await expect(page.getByText(/retake/i)).toBeHidden();

  const { id: wholesalerId } = await addWholesaler(operator);
  const entry = { wholesalerId, purchaseDate: '2024-02-01', taxType: 'exempt', supplyAmount: 900 };
  await operator.put(`/receipts/${receipt.id}/entry`, { ...entry, lines: [{ itemName: '장미', amount: 900 }] });
  await page.unroute('**/media');
  await page.reload();
  await expect(page.getByText(/no longer needed a retake/)).toBeVisible();
  await expect(rows(page)).toHaveText([/900/]);
  expect(await shelved(page)).toEqual([0, 0]);
  expect(await receiptsOf(owner)).toMatchObject([{ status: 'entered', photoUrl: receipt.photoUrl }]);
});

test('a retake whose receipt has gone can become a new receipt', async ({ open, owner, operator }) => {
  const { page, receipt } = await retakeOffline({ open, owner, operator });
  await owner.delete(`/receipts/${receipt.id}`);
  await page.context().setOffline(false);
  await expect(text(page, 'The receipt that this photo was for has been deleted.')).toBeVisible();
  await button(page, 'Register as a new receipt').click();
  await expect(text(page, 'Processing')).toBeVisible();
  expect(await receiptsOf(owner)).toMatchObject([{ status: 'uploaded', purchaseDate: '2024-02-01' }]);
});
