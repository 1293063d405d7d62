import { seoulDate, shiftMonth, thisMonth } from '@flower/domain/dates';
import { pendingOwner, uploadedReceipt } from '../server/__tests__/support/client';
import { tradingPair } from '../server/__tests__/support/invoices';
import { accessibilityFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';

const control = (page, name) =>
  page.getByRole('button', { name }).or(page.getByRole('radio', { name })).filter({ visible: true }).last();

/** Each visit is a path, then the controls to press in turn. Axe looks before the first press and after every one. */
async function inspect(page, visits) {
  for (const [path, ...presses] of visits) {
    await page.goto(`/app${path}`);
    await expect(page.getByRole('button').first()).toBeVisible();
    for (const name of [undefined, ...presses]) {
      if (name) await control(page, name).click();
      if (name === 'Close') continue;
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      expect.soft(await accessibilityFaults(page), `${path} ${name ?? ''}`).toEqual([]);
    }
  }
}

for (const colorScheme of ['light', 'dark']) {
  test(`the screens before verification pass axe in the ${colorScheme} theme`, async ({ open, sharedServer }) => {
    await inspect(await open(sharedServer, '/', { colorScheme }), [
      ['/sign-in', 'Sign in'],
      ['/sign-up', 'Submit'],
      ['/forgot-password'],
      ['/setup?code=unused'],
    ]);
    const applicant = await pendingOwner(sharedServer.url);
    await inspect(await open(applicant, '/', { colorScheme }), [['/pending', 'Change details or photo']]);
  });

  test(`an owner's screens and sheets pass axe in the ${colorScheme} theme`, async ({ open, operator }) => {
    test.slow();
    const pair = await tradingPair(operator, {
      yearMonth: shiftMonth(thisMonth(), -1),
      wholesaler: { isPartner: false },
    });
    const invoice = await pair.invoice(50_000);
    const lines = [{ itemName: '장미', quantity: 2, amount: 30_000 }];
    const entered = await pair.buy(30_000, { purchaseDate: seoulDate(), lines });
    const [waiting, rejected] = [await uploadedReceipt(pair.owner), await uploadedReceipt(pair.owner)];
    await operator.post(`/receipts/${rejected.id}/reject`, { rejectReason: 'Blurred' });

    const page = await open(pair.owner, '/', { colorScheme });
    await inspect(page, [
      ['/home'],
      ['/capture', 'Take photo', 'Keep'],
      ['/receipts', /^Wholesaler$/, 'Close', /^Status$/],
      ['/receipt-list?title=Purchases&status=counted'],
      [`/receipt/${entered.id}`, 'Delete receipt'],
      [`/receipt/${waiting.id}`, 'Change date or wholesaler'],
      [`/receipt/${rejected.id}`, 'Retake photo'],
      ['/reports', /^Wholesalers$/, pair.wholesaler.name],
      ['/reports', /^Prices$/, /^Tax$/, /^Period/],
      [`/report/compare?month=${thisMonth()}`],
      ['/report/export'],
      ['/invoices', 'Mark received'],
      ['/collect'],
      [`/invoice/${invoice.id}`],
      ['/chat'],
      ['/scan', 'Apply'],
      ['/settings', 'Edit shop profile', 'Close', 'Change password', 'Close', 'Delete account'],
      ['/nowhere'],
    ]);

    const application = { fromDate: seoulDate(), estCount: 40, returnOption: 'return' };
    const { id } = await pair.owner.post('/scan-requests', application);
    await operator.patch(`/scan-requests/${id}`, { status: 'awaiting_mail', mailingInstructions: '꽃길 1' });
    await inspect(page, [['/scan', 'Cancel request']]);
  });
}
