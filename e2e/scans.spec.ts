import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { seoulDate } from '@flower/domain/dates';
import { randomUUID } from 'node:crypto';
import { entryBody, newPhoto } from '../server/__tests__/support/client';
import { pdfOf } from '../server/__tests__/support/pagedFiles';
import { accessibilityFaults } from './support/accessibility';
import { jpegFile, rows } from './support/capture';
import { test } from './support/entry';
import { button, chooseFiles, DESKTOP, expect, field, text } from './support/fixtures';

test('acceptance 11: a request can be cancelled until it is received', async ({ open, owner, operator }) => {
  const hers = await open(owner, '/scan');
  async function applyAndAskToCancel() {
    await field(hers, 'Estimated receipts').fill('1,200');
    await button(hers, 'Apply').click();
    await button(hers, 'Cancel request').click();
  }
  await applyAndAskToCancel();
  await button(hers, 'Yes, cancel it').click();
  await expect(text(hers, 'Cancelled')).toBeVisible();

  await button(hers, 'New request').click();
  await applyAndAskToCancel();
  const [request] = (await owner.get('/scan-requests')).items;
  const desk = await open(operator, `/batch/${request.id}`, DESKTOP);
  await field(desk, 'Count received').fill('2');
  await button(desk, 'Mark received').click();
  const photo = async (name) => ({ name, mimeType: 'image/jpeg', buffer: await newPhoto() });
  await chooseFiles(button(desk, 'Add photos'), await photo('a.jpg'), await photo('b.jpg'));
  await expect(text(desk, '2 of 2 added')).toBeVisible();

  await button(hers, 'Yes, cancel it').click();
  await expect(hers.getByText('can no longer be cancelled')).toBeVisible();
  expect(await owner.get(`/scan-requests/${request.id}`)).toMatchObject({ status: 'registering', processingCount: 2 });
});

test('a batch goes from its row in the queue through instructions and entry to done', async ({ open, desk }) => {
  const { id } = await desk.owner.post('/scan-requests', {
    fromDate: seoulDate(),
    estCount: 40,
    returnOption: 'discard',
  });
  const hers = await open(desk.owner, '/scan');
  const page = await open(desk.operator, '/queue', DESKTOP);
  await text(page, 'Applied · about 40 receipts').click();
  await button(page, 'Send instructions').click();
  await expect(field(page, 'Mailing instructions')).toBeFocused();
  await page.keyboard.insertText('서울 예시구 꽃길 1로 보내 주세요');
  await button(page, 'Send instructions').click();
  await expect(text(hers, '서울 예시구 꽃길 1로 보내 주세요')).toBeVisible();
  await expect(button(page, 'Send instructions')).toBeHidden();
  await button(page, 'Back').click();

  await text(page, 'Awaiting mail · about 40 receipts').click();
  await field(page, 'Count received').fill('1');
  await button(page, 'Mark received').click();
  await chooseFiles(button(page, 'Add photos'), { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await newPhoto() });
  await expect(text(page, '1 of 1 added')).toBeVisible();
  await expect(text(page, 'Processing').locator('..')).toHaveText('Processing1');
  const [refusal] = await Promise.all([
    page.waitForResponse((reply) => reply.status() === 409),
    button(page, 'Mark done').click(),
  ]);
  await expect(text(page, (await refusal.json()).message)).toBeVisible();

  const [receipt] = (await desk.owner.get('/receipts')).items;
  await desk.operator.put(`/receipts/${receipt.id}/entry`, entryBody({ wholesalerId: desk.wholesaler.id }));
  await button(page, 'Mark done').click();
  await expect(button(hers, 'New request')).toBeVisible();
  expect(await desk.owner.get(`/scan-requests/${id}`)).toMatchObject({ status: 'done', registeredCount: 1 });
  await expect(button(page, 'Reopen')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText(/^Nothing is waiting/)).toBeVisible();
  await button(page, 'Scan batches').click();
  await page
    .getByText(/^Done · Discard them/)
    .first()
    .click();
  await expect(button(page, 'Reopen')).toBeVisible();
});

test('a rejected scan asks the team for a new one, and the owner for nothing', async ({ open, desk }) => {
  const { owner, operator } = desk;
  const { id } = await owner.post('/scan-requests', { fromDate: seoulDate(), estCount: 1, returnOption: 'discard' });
  await operator.patch(`/scan-requests/${id}`, { status: 'received' });
  const scan = { id: randomUUID(), photoUrl: await operator.upload() };
  const mailed = await operator.post(`/scan-requests/${id}/receipts`, scan);
  await operator.post(`/receipts/${mailed.id}/reject`, { rejectReason: 'Cut off.' });
  await operator.post(`/receipts/${(await desk.waiting()).id}/reject`, { rejectReason: 'Blurred.' });

  const hers = await open(owner, '/home');
  await text(hers, '1 photo to retake').click();
  await expect(rows(hers).filter({ visible: true })).toHaveText([/Please retake: Blurred\./]);
  await button(hers, 'Back').click();
  await text(hers, 'Mailed in, so no retake is needed: Cut off.').click();
  await expect(hers.getByText('any new scan is up to the care team')).toBeVisible();
  await expect(button(hers, 'Retake photo')).toBeHidden();

  const page = await open(operator, '/find', DESKTOP);
  await field(page, 'Shop name or registration number').fill(owner.shop.bizRegNo);
  await page.getByText(formatBizRegNo(owner.shop.bizRegNo)).click();
  await expect(text(page, 'The owner was asked to retake it: Blurred.')).toBeVisible();
  await expect(text(page, 'To scan again: Cut off.')).toBeVisible();

  await page.goto(`/app/batch/${id}`);
  await expect(text(page, 'Receipts to scan again')).toBeVisible();
  await button(page, 'Mark done').click();
  await expect(button(page, 'Finish without them')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  expect((await operator.get(`/scan-requests/${id}`)).status).toBe('registering');
  await button(page, 'Finish without them').click();
  await button(page, 'Reopen').click();
  await text(page, 'Receipts to scan again').click();
  await text(page, 'To scan again: Cut off.').click();
  await chooseFiles(button(page, 'Replace with a new scan'), jpegFile(await newPhoto()));
  await expect(text(hers, 'Processing')).toBeVisible();
  expect((await desk.read(mailed)).photoUrl).not.toBe(mailed.photoUrl);
});

test('paper that is not scanned is spoken of before a batch ends, or its account', async ({
  open,
  owner,
  operator,
}) => {
  const { id } = await owner.post('/scan-requests', { fromDate: seoulDate(), estCount: 1, returnOption: 'return' });
  await operator.patch(`/scan-requests/${id}`, { status: 'received', receivedCount: 200 });
  const page = await open(operator, `/batch/${id}`, DESKTOP);
  await button(page, 'Mark done').click();
  await expect(text(page, 'Not scanned yet: 200')).toBeVisible();
  const hers = await open(owner, '/settings');
  await text(hers, 'Delete account').click();
  await expect(hers.getByText('the return address are kept until then')).toBeVisible();
});

test('an upload goes on after Back, and a reload names the files that it cut off', async ({
  open,
  owner,
  operator,
}) => {
  const { id } = await owner.post('/scan-requests', { fromDate: seoulDate(), estCount: 9, returnOption: 'discard' });
  await operator.patch(`/scan-requests/${id}`, { status: 'received' });
  const page = await open(operator, `/batches?shopId=${owner.shop.id}`, DESKTOP);
  let gate, release;
  await page.route('**/media', (route) => gate.then(() => route.continue()));
  async function chooseHeldUp(names) {
    gate = new Promise((resolve) => (release = resolve));
    await text(page, owner.shop.name).click();
    const files = await Promise.all(
      [...names].map(async (name) => ({ ...jpegFile(await newPhoto()), name: `${name}.jpg` })),
    );
    await chooseFiles(button(page, 'Add photos'), ...files);
  }
  await chooseHeldUp('abcde');
  await expect(text(page, '0 of 5 added')).toBeVisible();
  await page.goBack();
  release();
  await expect.poll(async () => (await owner.get(`/scan-requests/${id}`)).processingCount).toBe(5);

  await chooseHeldUp('fg');
  await expect(text(page, '5 of 7 added')).toBeVisible();
  await Promise.all([page.waitForEvent('dialog').then((question) => question.accept()), page.reload()]);
  await expect(text(page, 'f.jpg g.jpg')).toBeVisible();
});

test('a PDF that was cut off half-way is added again without repeating a page', async ({ open, owner, operator }) => {
  const { id } = await owner.post('/scan-requests', { fromDate: seoulDate(), estCount: 3, returnOption: 'discard' });
  await operator.patch(`/scan-requests/${id}`, { status: 'received' });
  const page = await open(operator, `/batch/${id}`, DESKTOP);
  const pdf = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: await pdfOf(['#f00', '#0f0', '#00f']) };
  let calls = 0;
  await page.route('**/scan-requests/*/receipts', (route) => (++calls === 3 ? route.abort() : route.continue()));
  await chooseFiles(button(page, 'Add photos'), pdf);
  await expect(button(page, 'Retry the 1 that failed')).toBeVisible();
  await page.reload();
  await expect(text(page, 'scan.pdf')).toBeVisible();

  await chooseFiles(button(page, 'Add photos'), pdf);
  await expect(text(page, '3 of 3 added')).toBeVisible();
  await expect(text(page, 'Already in this batch, so not added twice: 2')).toBeVisible();
  expect((await owner.get(`/scan-requests/${id}`)).processingCount).toBe(3);
});
