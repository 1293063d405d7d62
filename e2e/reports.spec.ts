import { seoulDate, shiftMonth, thisMonth } from '@flower/domain/dates';
import { readFile } from 'node:fs/promises';
import { lostFilesComment } from '@flower/domain/exports';
import JSZip from 'jszip';
import {
  addWholesaler,
  enteredReceipt,
  entryBody,
  signIn,
  uploadedReceipt,
  verifiedOwner,
} from '../server/__tests__/support/client';
import { readSheets } from '../server/__tests__/support/reports';
import { openTab } from './support/capture';
import { button, expect, field, stored, test, text } from './support/fixtures';
import { enlargeText } from './support/largeText';

const LAST_YEAR = Number(thisMonth().slice(0, 4)) - 1;
const MAY = `${LAST_YEAR}-05`;

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const row = (page, words) => page.getByRole('button').filter({ hasText: words });
const reports = (url) => url.pathname.startsWith('/reports/');
const buyer = (operator, owner) => (wholesaler, purchaseDate, entry) =>
  enteredReceipt(operator, owner, { wholesalerId: wholesaler.id, purchaseDate, ...entry });

async function chooseMonth(page, opener, month) {
  await page.getByRole('button', { name: opener }).click();
  const sheet = page.getByRole('dialog');
  while (!(await button(sheet, month).count())) await button(sheet, 'Previous year').click();
  await button(sheet, month).click();
}

test('acceptance 5: an open Home rises by 50,000 when the operator saves', async ({ open, owner, operator }) => {
  const page = await open(owner, '/home');
  await expect(text(page, 'No receipts yet — tap Capture.')).toBeVisible();
  await expect(shown(page, 'home-total')).toHaveText('₩0');

  const { id } = await uploadedReceipt(owner);
  await expect(text(page, '1 processing')).toBeVisible();
  await operator.put(`/receipts/${id}/entry`, entryBody({ wholesalerId: (await addWholesaler(operator)).id }));
  await expect(shown(page, 'home-total')).toHaveText('₩50,000');
  await expect(text(page, '1 processing')).toBeHidden();
  await expect(page.getByText('%')).toHaveCount(0);
});

test('Home shows the change from last month and what needs her', async ({ open, owner, operator }) => {
  const [buy, wholesaler] = [buyer(operator, owner), await addWholesaler(operator)];
  const lastMonth = shiftMonth(thisMonth(), -1);
  await buy(wholesaler, `${lastMonth}-01`, { amount: 40_000 });
  await buy(wholesaler, seoulDate(), { amount: 50_000 });
  await operator.post('/invoices', { yearMonth: lastMonth, shopId: owner.shop.id });
  await operator.post(`/receipts/${(await uploadedReceipt(owner)).id}/reject`, { rejectReason: 'Too dark' });

  const page = await open(owner, '/home');
  await expect(row(page, /vs\. (same days|last month)/)).toContainText(/Up 25%.*₩40,000/);
  await expect(text(page, '1 invoice to collect')).toBeVisible();
  await row(page, '1 photo to retake').click();
  await expect(page).toHaveURL(/receipt-list.*status=rejected/);
});

test('acceptance 7: May ranks both wholesalers with shares that make 100%, down to their receipts', async ({
  open,
  owner,
  operator,
}) => {
  const buy = buyer(operator, owner);
  const [small, large] = [await addWholesaler(operator), await addWholesaler(operator)];
  await buy(small, `${MAY}-01`, { amount: 50_000 });
  await buy(large, `${MAY}-15`, { amount: 61_000 });
  await buy(large, `${MAY}-31`, { amount: 39_000 });
  await buy(large, `${LAST_YEAR}-04-30`, { amount: 80_000 });

  const page = await open(owner, '/reports');
  await choose(page, 'Wholesalers');
  await chooseMonth(page, /^Period:/, `May ${LAST_YEAR}`);
  await expect(shown(page, 'wholesaler-row')).toHaveText([
    new RegExp(`1${large.name}${large.marketName}₩100,00066.7%2 receipts · avg ₩50,000.*Up 25%`),
    new RegExp(`2${small.name}${small.marketName}₩50,00033.3%1 receipt`),
  ]);
  await expect(shown(page, 'period-total')).toHaveText('₩150,000');

  await shown(page, 'wholesaler-row').first().click();
  await expect(row(page, '2 purchases')).toContainText('장미₩100,000');
  await row(page, `${large.name} · May`).click();
  await expect(row(page, '₩61,000')).toBeVisible();
  await expect(row(page, '₩39,000')).toBeVisible();
  await expect(text(page, '₩80,000')).toBeHidden();
  await expect(text(page, '₩50,000')).toBeHidden();
});

test('any two dates make a period, once they are in order', async ({ open, owner, operator }) => {
  const [buy, wholesaler] = [buyer(operator, owner), await addWholesaler(operator)];
  for (const day of ['04', '05', '08', '09']) await buy(wholesaler, `${MAY}-${day}`, { amount: Number(day) * 1000 });

  const page = await open(owner, '/reports');
  await choose(page, 'Wholesalers');
  await page.getByRole('button', { name: /^Period:/ }).click();
  await choose(page, 'Choose dates');
  await field(page, 'To').fill(`${MAY}-08`);
  await expect(text(page, 'The period ends before it starts.')).toBeVisible();
  await expect(button(page, 'Show this period')).toBeDisabled();
  await field(page, 'From').fill(`${MAY}-05`);
  await button(page, 'Show this period').click();
  await expect(shown(page, 'period-total')).toHaveText('₩13,000');
  await button(page, 'Next period').click();
  await expect(shown(page, 'period-total')).toHaveText('₩9,000');
});

test('a bar opens its month, which compares with any other', async ({ open, owner, operator }) => {
  const [buy, wholesaler] = [buyer(operator, owner), await addWholesaler(operator)];
  await buy(wholesaler, `${MAY}-08`, { amount: 70_000 });
  await buy(wholesaler, `${MAY}-09`, { amount: 20_000, taxType: 'taxable' });
  await buy(wholesaler, `${LAST_YEAR - 1}-05-08`, { amount: 46_000 });

  const page = await open(owner, '/reports');
  await expect(page.getByRole('button', { name: /A year earlier: / })).toHaveCount(12);
  if (shiftMonth(MAY, 12) <= thisMonth()) await button(page, 'Previous year').click();
  await button(page, `May ${LAST_YEAR}: ₩92,000. A year earlier: ₩46,000`).click();
  await expect(shown(page, 'month-total')).toHaveText('₩92,000');
  for (const figure of ['VAT-exempt₩70,000', 'Taxable, before VAT₩20,000', 'VAT₩2,000', 'Up 100%']) {
    await expect(row(page, figure)).toBeVisible();
  }

  await button(page, 'Compare with another month').click();
  await chooseMonth(page, /^Against:/, `May ${LAST_YEAR - 1}`);
  await expect(shown(page, 'month-pair').last()).toContainText(
    `${wholesaler.name}${wholesaler.marketName}₩46,000 more`,
  );
});

test('the two compared months can be read whole in large text', async ({ open, owner, operator }) => {
  await buyer(operator, owner)(await addWholesaler(operator), seoulDate(), { amount: 50_000 });
  const page = await open(owner, '/report/compare', { locale: 'ko-KR', viewport: { width: 360, height: 740 } });
  await enlargeText(page);
  const months = page.getByRole('button', { name: /달: / }).getByText(/월$/);
  await expect(months).toHaveCount(2);
  expect(await months.evaluateAll((all) => all.map((node) => node.scrollWidth - node.clientWidth))).toEqual([0, 0]);
});

test('she sees what has no evidence, and downloads the files for her accountant', async ({ open, owner, operator }) => {
  const [buy, wholesaler] = [buyer(operator, owner), await addWholesaler(operator)];
  await buy(wholesaler, `${MAY}-08`, { amount: 45_000 });
  await buy(wholesaler, `${MAY}-09`, { amount: 12_000 });

  const page = await open(owner, '/reports');
  const download = async (label) => {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
    return readFile(await file.path());
  };
  await choose(page, 'Tax');
  await page.getByRole('button', { name: /^Period:/ }).click();
  await choose(page, 'Last year');
  await expect(row(page, 'No evidence')).toContainText('₩57,000');
  await expect(page.getByText(/2% penalty/)).toBeVisible();
  await expect(page.getByText(/does not apply to a new business.*48 million.*farmer/)).toBeVisible();
  await row(page, 'For your accountant').click();
  await expect(row(page, '2 with no evidence')).toContainText('₩57,000');
  expect((await readSheets(await download('Download spreadsheet')))['By supplier'].at(-1).Total).toBe(57_000);
  await page.getByRole('checkbox').click();
  expect((await JSZip.loadAsync(await download('Download zip'))).file(/\.jpg$/)).toHaveLength(2);
  const lacking = { contentType: 'application/zip', body: 'zip'.repeat(50) + lostFilesComment(3) };
  await page.route(/\/reports\/export/, (route) => route.fulfill(lacking));
  await expect(async () => {
    await button(page, 'Download zip').click();
    await expect(page.getByText(/lacks files that the server could not find: 3/).first()).toBeVisible({
      timeout: 2000,
    });
  }, 'a second tap that comes at once is ignored').toPass();

  await page.goBack();
  await button(page, 'See these receipts').click();
  await expect(page).toHaveURL(/coverage=atRisk/);
  await expect(text(page, '₩45,000').first()).toBeVisible();
  await expect(text(page, '₩12,000')).toBeHidden();
});

test('reports paint from the device while the server is slow or away, then catch up', async ({ open, ownServer }) => {
  const server = await ownServer();
  const operator = await signIn(server.url);
  const owner = await verifiedOwner(operator);
  const [buy, wholesaler] = [buyer(operator, owner), await addWholesaler(operator)];
  await buy(wholesaler, seoulDate(), { amount: 50_000 });
  const page = await open(owner, '/reports');
  await expect(shown(page, 'wholesaler-row')).toHaveCount(1);
  await stored(page, ['/reports/wholesalers']);

  for (const trouble of [() => {}, (route) => route.abort()]) {
    await page.route(reports, trouble);
    await page.reload();
    await expect(shown(page, 'month-total')).toHaveText('₩50,000');
    await expect(shown(page, 'wholesaler-row')).toContainText('₩50,000');
    await expect(text(page, 'Offline')).toBeVisible();
    await expect(page.getByText(/^As of /)).toBeVisible();
  }

  await page.unroute(reports);
  await buy(wholesaler, seoulDate(), { amount: 1000 });
  await expect(shown(page, 'month-total')).toHaveText('₩51,000');
  await expect(text(page, 'Offline')).toBeHidden();
});

test('Reports has its month the first time that she opens it, though the signal went on Home', async ({
  open,
  owner,
  operator,
}) => {
  await buyer(operator, owner)(await addWholesaler(operator), seoulDate(), { amount: 50_000 });
  const page = await open(owner, '/home');
  await stored(page, ['/reports/monthly']);
  await page.route(reports, (route) => route.abort());
  await openTab(page, 'Reports');
  await expect(shown(page, 'month-total')).toHaveText('₩50,000');
});

/** Names and figures that run past the page's margins or out of their chart. */
const overflowing = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], svg text')]
      .filter((node) => node.checkVisibility() && /\d,\d{3}|Wholesale F/.test(node.textContent))
      .filter((node) => {
        const { left, right } = node.getBoundingClientRect();
        const frame = node.closest('svg')?.getBoundingClientRect() ?? { left: 16, right: innerWidth - 16 };
        return left < frame.left - 1 || right > frame.right + 1;
      })
      .map((node) => node.textContent),
  );

test('a huge month, a negative one, 100 wholesalers and long names fit 320 px', async ({ open, owner, operator }) => {
  const buy = buyer(operator, owner);
  const name = (index) => `고속버스터미널화훼상가삼층수입생화전문도매 Wholesale Flowers ${index}`;
  const wholesalers = await Promise.all(
    Array.from({ length: 100 }, (_, index) => addWholesaler(operator, { name: name(index) })),
  );
  const lines = (amount) => [{ itemName: '장미', quantity: 1, amount }];
  for (const [index, wholesaler] of wholesalers.entries())
    await buy(wholesaler, seoulDate(), { lines: lines(index < 12 ? 1e9 : 1000) });
  await buy(wholesalers[0], `${shiftMonth(thisMonth(), -1)}-01`, { amount: -900_000_000 });

  const page = await open(owner, '/home', { viewport: { width: 320, height: 640 } });
  await expect(shown(page, 'home-total')).toHaveText('₩12,000,088,000');
  await expect(row(page, 'last month')).toHaveText(/^[^%]*-₩900,000,000[^%]*$/);
  expect(await overflowing(page)).toEqual([]);

  await page.goto('/app/reports');
  await button(page, 'Show all 100').click();
  await expect(shown(page, 'wholesaler-row')).toHaveCount(100);
  const shares = (await shown(page, 'wholesaler-row').allInnerTexts()).map((words) =>
    Number(/^([\d.]+)%$/m.exec(words)[1]),
  );
  expect(shares.reduce((tenths, share) => tenths + Math.round(share * 10), 0)).toBe(1000);
  expect(await overflowing(page)).toEqual([]);
  for (const [view, sign] of [
    ['Wholesalers', 'By wholesaler'],
    ['Prices', 'Price trend'],
    ['Tax', 'covered'],
  ]) {
    await choose(page, view);
    await expect(text(page, sign)).toBeVisible();
    expect(await overflowing(page)).toEqual([]);
  }
  await choose(page, 'Wholesalers');
  await shown(page, 'wholesaler-row').first().click();
  await expect(text(page, 'Main items')).toBeVisible();
  expect(await overflowing(page)).toEqual([]);
});
