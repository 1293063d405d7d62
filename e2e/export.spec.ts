import { signIn, uploadedReceipt } from '../server/__tests__/support/client';
import { tradingPair } from '../server/__tests__/support/invoices';
import { button, expect, field, test, text } from './support/fixtures';

const QUARTER = '/report/export?from=2025-04-01&to=2025-06-30';

test('an export outlives its screen, can be cancelled, and keeps its error', async ({ open, owner }) => {
  const page = await open(owner, '/reports');
  const held = [];
  await page.route('**/reports/export*', (route) => void held.push(route));
  const entrance = page.getByRole('button').filter({ hasText: 'For your accountant' });
  await entrance.click();
  await expect(text(page, 'No purchases were entered for this period. Choose another above.')).toBeVisible();
  await button(page, 'Download spreadsheet').click();
  await page.goBack();
  await entrance.click();
  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Cancel download').click()]);
  await expect(page.getByRole('alert')).toBeHidden();

  await button(page, 'Download spreadsheet').click();
  await expect.poll(() => held).toHaveLength(2);
  await page.goBack();
  await held[1].abort();
  await entrance.click();
  await expect(page.getByRole('alert').first()).toContainText('.xlsx');
});

test('she sees what is missing, and a lost reply e-mails her accountant once', async ({ open, ownServer, smtp }) => {
  const server = await ownServer({ SMTP_URL: smtp.url, MAIL_FROM: 'care@flowers.example' });
  const { owner, invoice } = await tradingPair(await signIn(server.url));
  await invoice(45_000);
  await uploadedReceipt(owner, { purchaseDate: '2025-06-01' });
  const page = await open(owner, QUARTER);
  for (const gap of ['1 processing', '1 with no evidence', 'Invoices not issued or received: 1'])
    await expect(text(page, gap)).toBeVisible();

  await button(page, 'Add your accountant’s address').click();
  await expect(field(page, 'Accountant’s e-mail')).toBeFocused();
  await expect(field(page, 'Accountant’s e-mail')).toBeInViewport();
  await field(page, 'Accountant’s e-mail').fill('tax@example.com');
  await button(page, 'Save').click();
  await button(page, 'E-mail the spreadsheet').click();
  await page.route('**/reports/mailings', (route) =>
    route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.fallback(),
  );
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Send').click();
  await expect(button(page, 'Send')).toBeHidden();
  await expect(text(page, 'Accepted by the mail server')).toBeVisible();
  await expect(text(page, '4 left today')).toBeVisible();
  expect(smtp.to('tax@example.com')).toHaveLength(1);
});
