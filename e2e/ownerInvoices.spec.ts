import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';
import { addWholesaler, newPhoto } from '../server/__tests__/support/client';
import { tradingPair } from '../server/__tests__/support/invoices';
import { pdfText } from '../server/__tests__/support/pdf';
import { button, chooseFiles, expect, field, test, text } from './support/fixtures';

const NON_PARTNER = { wholesaler: { name: '장미상회', isPartner: false } };
const containing = (page, words) => page.getByRole('button', { name: words }).filter({ visible: true });

async function downloadBy(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('acceptance 8: a non-partner invoice is self-issue, and its form has the matching totals', async ({
  open,
  operator,
}) => {
  const pair = await tradingPair(operator, NON_PARTNER);
  const page = await open(pair.owner, '/invoices');
  await expect(page.getByText('No invoices yet.')).toBeVisible();
  await expect(button(page, 'Download all')).toBeDisabled();

  for (const amount of [50_000, 73_450]) await pair.buy(amount, { taxType: 'taxable' });
  await pair.create();
  await expect(containing(page, 'May 2025')).toContainText(['₩135,795']);
  await expect(text(page, 'Self-issue')).toBeVisible();

  const { name, bytes } = await downloadBy(button(page, 'Download form'));
  expect(name).toBe('2025-05_장미상회_세금계산서.pdf');
  expect(await pdfText(bytes)).toMatch(/합계금액\s+135,795[^]*영수증 2장\s+123,450\s+12,345\s+135,795/);

  await button(page, 'Mark received').click();
  await button(page.getByRole('dialog'), 'Mark received').click();
  await expect(text(page, 'Received')).toBeVisible();
  await expect(button(page, 'Download form')).toBeHidden();
});

test('acceptance 12: an invoiced receipt links to its invoice and offers no delete', async ({ open, operator }) => {
  const pair = await tradingPair(operator, NON_PARTNER);
  const receipt = await pair.buy(50_000);
  const page = await open(pair.owner, `/receipt/${receipt.id}`);
  await expect(button(page, 'Delete receipt')).toBeVisible();
  await pair.create();
  await expect(button(page, 'View invoice')).toBeVisible();
  await expect(containing(page, /delete/i)).toHaveCount(0);

  await button(page, 'View invoice').click();
  await expect(page.getByText('It was due on 10 Jun 2025.')).toBeVisible();
  await containing(page, '15 May 2025').click();
  await expect(page).toHaveURL(new RegExp(`/receipt/${receipt.id}`));
});

test('"Download all" zips the period under distinct Korean names, or saves nothing', async ({ open, operator }) => {
  const pair = await tradingPair(operator, NON_PARTNER);
  await pair.buy(11_000);
  await pair.buy(22_000, {
    wholesalerId: (await addWholesaler(operator, { name: '장미상회', marketName: '남대문' })).id,
  });
  await pair.buy(33_000, { wholesalerId: (await addWholesaler(operator, { name: '가동/12호', isPartner: true })).id });
  await pair.buy(44_000, { purchaseDate: `${new Date().getUTCFullYear()}-01-01` });
  const [first] = await pair.create();
  await pair.create({ yearMonth: `${new Date().getUTCFullYear()}-01` });
  const page = await open(pair.owner, '/invoices');

  const all = await downloadBy(button(page, 'Download all'));
  const zip = await JSZip.loadAsync(all.bytes);
  expect(Object.keys(zip.files).sort().slice(0, 3)).toEqual([
    '2025-05_가동 12호_계산서_발행전.pdf',
    '2025-05_장미상회(남대문)_계산서.pdf',
    '2025-05_장미상회(양재)_계산서.pdf',
  ]);
  const texts = await Promise.all(zip.file(/./).map(async (file) => pdfText(await file.async('uint8array'))));
  expect(texts.map((pdf) => /합계금액\s+(\S+)/.exec(pdf)[1]).sort()).toEqual(['11,000', '22,000', '33,000', '44,000']);

  await page.route(`**${first.pdfUrl}`, (route) => route.abort());
  await button(page, 'Download all').click();
  await expect(page.getByText('The server could not be reached.')).toBeVisible();

  await containing(page, 'All periods').click();
  await page.getByRole('radio', { name: `All of ${new Date().getUTCFullYear()}` }).click();
  await expect(text(page, '가동/12호')).toBeHidden();
  const year = await downloadBy(button(page, 'Download all'));
  expect((await JSZip.loadAsync(year.bytes)).file(/./)).toHaveLength(1);
});

test('the owner sees why an invoice was revised, and can still get the earlier PDF', async ({ open, operator }) => {
  const pair = await tradingPair(operator);
  const { id } = await pair.invoice(50_000);
  await operator.post(`/invoices/${id}/issue`);
  await pair.buy(7_000);
  const page = await open(pair.owner, `/invoice/${id}`);
  await expect(page.getByText('1 receipt came in after it was closed.')).toBeVisible();

  await operator.post(`/invoices/${id}/revise`, { reason: '늦게 온 영수증' });
  await expect(text(page, '₩57,000')).toBeVisible();
  await expect(text(page, '늦게 온 영수증')).toBeVisible();
  const earlier = await downloadBy(button(page, 'Earlier PDF (₩50,000)'));
  expect(await pdfText(earlier.bytes)).toMatch(/수정 전 사본[^]*합계금액\s+50,000/);
});

test('from Home she sends a form, receives it at another amount with a photo, and undoes that', async ({
  open,
  operator,
}) => {
  const { owner, invoice } = await tradingPair(operator, NON_PARTNER);
  const path = `/invoices/${(await invoice(75_000)).id}`;
  const page = await open(owner, '/home', { permissions: ['clipboard-read', 'clipboard-write'] });
  const sheet = page.getByRole('dialog');
  await containing(page, '1 invoice to collect').click();
  expect((await downloadBy(button(page, 'Send the form'))).name).toBe('2025-05_장미상회_계산서.pdf');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('합계 75,000원');
  await expect(page.getByText('You tapped Send on')).toBeVisible();

  await button(page, 'Mark received').click();
  await sheet.getByRole('checkbox', { name: 'It shows another amount' }).click();
  await button(sheet, 'Mark received').click();
  await expect(sheet.getByText('Enter a whole amount')).toBeVisible();
  await field(page, 'Total on the invoice').fill('30,000');
  await chooseFiles(button(sheet, 'Choose a photo'), {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: await newPhoto(),
  });
  await expect(button(sheet, 'Remove the photo')).toBeVisible();
  await button(sheet, 'Mark received').click();
  await expect(page.getByText(/on record at ₩30,000.*correct it to ₩75,000/)).toBeVisible();
  expect((await owner.get(path)).history).toMatchObject([
    { totalAmount: 30_000, medium: 'paper', stampedPhotoUrl: expect.any(String) },
  ]);

  await containing(page, 'May 2025').click();
  await button(page, 'Undo Received').click();
  await button(sheet, 'Undo').click();
  await expect.poll(() => owner.get(path)).toMatchObject({ revision: 1, closedAt: null, history: [] });
});

test('on the checklist she takes back a slip, settles a void form and turns the e-mail off', async ({
  open,
  operator,
}) => {
  const { owner, buy, invoice, correct } = await tradingPair(operator, NON_PARTNER);
  const receipt = await buy(10_000);
  const { id, pdfUrl } = await invoice();
  await owner.get(pdfUrl);
  const page = await open(owner, '/collect');
  const sheet = page.getByRole('dialog');
  await button(page, 'Mark received').click();
  await button(sheet, 'Mark received').click();
  await expect(page.getByText('Nothing to collect.')).toBeVisible();
  await button(page, 'Undo Received').click();
  await button(sheet, 'Undo').click();
  await expect(button(page, 'Send the form')).toBeVisible();

  await correct(receipt, 10_000, { purchaseDate: '2025-06-02' });
  await button(page, 'Mark cancelled').click();
  await button(sheet, 'Mark cancelled').click();
  await expect.poll(() => owner.get(`/invoices/${id}`)).toMatchObject({ stage: 'cancelled' });

  const byEmail = page.getByRole('checkbox', { name: 'Remind me by e-mail too' });
  await byEmail.click();
  await expect(byEmail).not.toBeChecked();
  expect(await owner.get('/invoices/to-collect')).toEqual({ items: [], remindsByEmail: false });
});
