import { seoulDate } from '@flower/domain/dates';
import { pendingOwner, signIn, uploadedReceipt } from '../server/__tests__/support/client';
import { tradingPair } from '../server/__tests__/support/invoices';
import { accessibilityFaults } from './support/accessibility';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

// Each theme takes one of the two layouts.
for (const device of [{ colorScheme: 'light', ...DESKTOP }, { colorScheme: 'dark' }]) {
  test(`axe finds no fault on the operator's screens and sheets: ${device.colorScheme}`, async ({
    open,
    ownServer,
  }) => {
    test.slow();
    const operator = await signIn((await ownServer()).url);
    const { owner, stall, invoice } = await tradingPair(operator);
    await invoice(10_000);
    await uploadedReceipt(owner, { wholesalerId: stall.id });
    await pendingOwner(operator.url, { name: '들꽃화원' });
    await owner.post('/scan-requests', { fromDate: seoulDate(), estCount: 40, returnOption: 'discard' });

    const page = await open(operator, '/queue', device);
    const press = (name) => button(page, name).last().click();
    const tab = (name) => page.getByRole('tab', { name }).click();
    const row = (name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
    const faults = [];
    async function check(screen, landmark) {
      await expect(landmark.last()).toBeVisible();
      faults.push(...(await accessibilityFaults(page)).map((fault) => `${screen}: ${fault}`));
    }
    async function checkSheet(opener, landmark) {
      await press(opener);
      await check(opener, landmark);
      await press('Close');
    }

    await check('queue', text(page, '들꽃화원'));
    await text(page, '들꽃화원').click();
    await check('shop review', button(page, 'Verify'));
    await checkSheet('Reject', field(page, 'Note to the owner'));
    await press('Back');
    await text(page, 'Applied · about 40 receipts').click();
    await check('scan batch', button(page, 'Mark received'));
    await press('Back');
    await press('Find');
    await row('새벽꽃집').click();
    await check('find', page.getByTestId('receipt-row'));

    await page.goto('/app/entry/next');
    await field(page, 'Item 1').fill('ㅅ');
    await check('entry with offers', page.getByRole('option'));
    await page.keyboard.type('\n\n48-\n\n50-\n');
    await check('entry with a mismatch', page.getByRole('alert'));
    await checkSheet('Reject', field(page, 'Reason'));
    await checkSheet('History', text(page, 'Nobody has changed this receipt yet.'));

    await page.goto('/app/desk?month=2025-05');
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await check('desk', button(page, 'Issue only'));
    await checkSheet('Issue only', page.getByText('will be marked issued'));
    await checkSheet('Hometax spreadsheets', row('2025-05_'));
    await row('새벽꽃집').click();
    await check('invoice', button(page, 'Mark issued'));
    await press('Close');

    await tab('Wholesalers');
    await check('wholesalers', text(page, stall.name));
    await checkSheet('Add', field(page, 'Name'));
    await checkSheet('Import', button(page, 'Choose a file'));

    await page.goto(`/app/thread/${owner.shop.id}`);
    await field(page, 'Message').fill(`안내 ${operator.url}/health`);
    await press('Send');
    await check('chat', page.getByRole('link'));
    await page.goto('/app/inbox');
    await check('inbox', text(page, '새벽꽃집'));

    expect(faults).toEqual([]);
  });
}
