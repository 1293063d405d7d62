import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { shiftMonth, thisMonth } from '@flower/domain/dates';
import { addWholesaler, newBizRegNo } from '../server/__tests__/support/client';
import { tradingPair } from '../server/__tests__/support/invoices';
import { partnerMonth, wholesalerPage } from '../server/__tests__/support/requests';
import { DESK, filter, group, MAIL_WAIT, pdfText, row, sheet, test } from './support/desk';
import { button, DESKTOP, expect, field, text } from './support/fixtures';
import { restAt } from './support/scrolling';

test('a partner with no e-mail is asked by a copied message, whose link can be revoked and renewed', async ({
  open,
  operator,
}) => {
  const month = await partnerMonth(operator, { name: '가나상회', email: null, phone: '010-1234-5678' });
  await month.shop('새벽꽃집', 60_000);
  const page = await open(operator, DESK);
  await button(page, 'Send requests').click();
  await expect(sheet(page, 'Send requests')).toContainText('No e-mail can go to 1 partner.');
  await button(sheet(page, 'Send requests'), 'Send requests').click();
  await button(page, 'Copy the message').click();
  const [{ url }] = await month.requests();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(url);
  await button(page, 'Close').click();
  await expect(text(group(page, '가나상회'), 'Not asked')).toBeVisible();

  await button(page, 'Pass on 1 request').click();
  await button(page, 'I have passed it on').click();
  await expect(text(page, 'Nothing is left to pass on.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(text(group(page, '가나상회'), 'Asked')).toBeVisible();

  await button(page, 'Requests').click();
  await button(page, 'Revoke the link').click();
  await button(sheet(page, 'Revoke this link?'), 'Revoke the link').click();
  await expect(text(page, 'Link closed')).toBeVisible();
  await button(page, 'Resend with a new link').click();
  await expect(button(page, 'I have passed it on')).toBeVisible();
  const [renewed] = await month.requests();
  expect((await wholesalerPage(url).get()).status).toBe(404);
  expect((await wholesalerPage(renewed.url).get()).status).toBe(200);
});

test("an older month's differing amount and void invoice are found from the opening screen, and settled", async ({
  open,
  operator,
}) => {
  const month = await partnerMonth(operator, { name: '가나상회' });
  await month.shop('가람꽃집', 60_000);
  const emptied = await month.shop('나래꽃집', 20_000);
  const request = await month.send();
  const [first] = await request.page.rowPaths();
  await request.page.post(first, { amount: '58,000', issued: 'yes', note: '반품 한 단' });
  await emptied.correct(20_000, { purchaseDate: '2025-06-01' });

  const page = await open(operator, '/queue', DESKTOP);
  await expect(row(page, 'Invoices need attention')).toContainText('Amount differs 1');
  await row(page, 'Invoices need attention').click();
  await row(page, 'May 2025').click();
  await row(page, '가람꽃집').click();
  await button(page, 'Settle the difference').click();
  await expect(sheet(page, 'Settle the difference')).toContainText(/issued ₩58,000.*₩60,000.*반품 한 단/);
  await expect(field(page, 'Issued so far (won)')).toHaveValue('58,000');
  await button(page, 'Keep the receipts’ total').click();
  await expect(sheet(page, 'Settle the difference')).toHaveCount(0);
  await button(sheet(page, '가람꽃집'), 'Close').click();

  await button(page, 'Send requests').click();
  await expect(sheet(page, 'Send requests')).toContainText('Correction1 invoiceCancellation1 invoice');
  await page.keyboard.press('Control+Enter');
  await filter(page, 'To be cancelled 1').click();
  await row(page, '나래꽃집').click();
  await button(page, 'Record the cancellation').click();
  await button(sheet(page, 'Has the wholesaler cancelled it?'), 'Record the cancellation').click();
  await expect.poll(emptied.invoice).toMatchObject({ stage: 'cancelled', word: { by: 'operator' } });
  const { rows } = await operator.get(`/invoice-requests/${(await month.requests())[1].id}`);
  expect(rows[0]).toMatchObject({ kind: 'correction', before: { totalAmount: 58_000 }, totalAmount: 60_000 });
});

test('what was issued before a total or a number changed goes on record, and can be e-mailed', async ({
  open,
  operator,
  smtp,
}) => {
  const month = await partnerMonth(operator);
  const grown = await month.shop('가람꽃집', 60_000);
  const renumbered = await month.shop('나래꽃집', 20_000);
  await month.send();
  const page = await open(operator, DESK, DESKTOP);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(text(page, '2 selected · ₩80,000')).toBeVisible();
  await operator.patch(`/shops/${renumbered.owner.shop.id}`, { bizRegNo: newBizRegNo() });
  await grown.correct(65_000);
  await expect(text(page, '2 selected · ₩85,000')).toBeVisible();

  for (const [name, answer, total, { owner }] of [
    ['가람꽃집', '₩60,000 (earlier)', '60,000', grown],
    ['나래꽃집', 'The earlier number', '20,000', renumbered],
  ]) {
    await row(page, name).click();
    await button(page, 'Mark issued').click();
    await expect(button(page, 'Issue on my own statement')).toBeDisabled();
    await filter(page, answer).click();
    await button(page, 'Issue on my own statement').click();
    await button(page, `E-mail the one issued at ₩${total}`).click();
    await expect.poll(() => smtp.to(owner.email), MAIL_WAIT).toHaveLength(1);
    const arrived = await pdfText(smtp.to(owner.email)[0].attachments[0].content);
    expect(arrived).toContain(total);
    expect(arrived.replaceAll('-', '')).toContain(owner.shop.bizRegNo);
    await button(sheet(page, name), 'Close').click();
  }
});

test('paused mail shows with its cause, and its partner is not asked until the request has gone', async ({
  open,
  operator,
  smtp,
}) => {
  const month = await partnerMonth(operator, { name: '가나상회' });
  await month.shop('새벽꽃집', 60_000);
  smtp.setQuota(0);
  await operator.post('/invoice-requests', { yearMonth: '2025-05' });
  const page = await open(operator, DESK, DESKTOP);
  await expect(page.getByText('Our sending limit is used up.')).toBeVisible(MAIL_WAIT);
  await expect(text(group(page, '가나상회'), 'Not asked')).toBeVisible();
  smtp.setQuota(Infinity);
  await operator.post('/mail/retry');
  await expect(text(group(page, '가나상회'), 'Asked')).toBeVisible(MAIL_WAIT);
  await expect(button(page, 'Retry now')).toBeHidden();
});

test('a desk that is covered by another screen reads nothing until she returns', async ({ open, operator }) => {
  const month = await partnerMonth(operator, { yearMonth: shiftMonth(thisMonth(), -1) });
  const { buy } = await month.shop('새벽꽃집', 60_000);
  await month.create();
  const page = await open(operator, '/desk', DESKTOP);
  await expect(row(page, '새벽꽃집')).toBeVisible();
  await page.getByRole('tab', { name: 'Queue' }).click();
  await expect(row(page, 'Invoices need attention')).toBeVisible();
  const reads = [];
  page.on('request', (request) => request.url().includes('yearMonth=') && reads.push(request.url()));
  await buy(5000);
  await expect(row(page, 'Invoices need attention')).toContainText('Receipts ready 1');
  expect(reads).toEqual([]);
  await page.getByRole('tab', { name: 'Invoice desk' }).click();
  await expect(filter(page, 'Receipts ready 1')).toBeVisible();
});

test('two partners of one name and market are told apart by their numbers', async ({ open, operator }) => {
  const namesake = () => partnerMonth(operator, { name: '장미상회' });
  const [first, second] = [await namesake(), await namesake()];
  await (await first.shop('새벽꽃집', 1000)).buy(1000, { wholesalerId: second.partner.id });
  await operator.post('/invoices', { yearMonth: '2025-05' });
  const numbers = [first, second].map(({ partner }) => formatBizRegNo(partner.bizRegNo));
  const page = await open(operator, DESK, DESKTOP);
  for (const number of numbers) await expect(group(page, number)).toBeVisible();
  await filter(page, 'By shop').click();
  for (const number of numbers) await expect(row(page, `장미상회 · 양재 · ${number}`)).toBeVisible();
});

test("a colleague's new invoice leaves the rows under her pointer in place", async ({ open, operator }) => {
  const { buy, create } = await tradingPair(operator);
  const invoiceFrom = async (name) => {
    await buy(1000, { wholesalerId: (await addWholesaler(operator, { name })).id });
    await create();
  };
  for (let n = 10; n < 40; n++) await invoiceFrom(`도매 ${n}호`);
  const page = await open(operator, DESK, DESKTOP);
  const list = page.getByTestId('desk-list');
  const height = () => list.evaluate(({ scrollHeight }) => scrollHeight);
  await expect(group(page, '도매 10호')).toBeVisible();

  await restAt(list, 900);
  const shown = page.getByTestId('desk-group');
  const onScreen = await shown.evaluateAll(
    (all) => all.find((one) => one.getBoundingClientRect().top > 300).textContent,
  );
  const watched = group(page, /도매 \d+호/.exec(onScreen)[0]);
  const [place, before] = [await watched.boundingBox(), await height()];
  await invoiceFrom('가람원예');
  await expect.poll(height).toBeGreaterThan(before + 30);
  await expect.poll(() => watched.boundingBox()).toEqual(place);
});
