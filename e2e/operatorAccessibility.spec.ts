import { seoulDate } from '@flower/domain/dates';
import {
  addWholesaler,
  enteredReceipt,
  newPhoto,
  pendingOwner,
  signIn,
  uploadedReceipt,
} from '../server/__tests__/support/client';
import { tradingPair } from '../server/__tests__/support/invoices';
import { wholesalerPage } from '../server/__tests__/support/requests';
import { accessibilityFaults } from './support/accessibility';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

// Each theme takes one of the two layouts.
for (const device of [{ colorScheme: 'light', ...DESKTOP }, { colorScheme: 'dark' }]) {
  test(`axe finds no fault on the operator's screens and sheets: ${device.colorScheme}`, async ({
    open,
    ownServer,
    smtp,
  }) => {
    test.slow();
    const operator = await signIn((await ownServer({ SMTP_URL: smtp.url })).url);
    const { owner, wholesaler, invoice } = await tradingPair(operator);
    await invoice(10_000);
    const bouncing = await tradingPair(operator, { yearMonth: '2025-04', shop: { name: '나래꽃집' } });
    const leaving = await tradingPair(operator, { yearMonth: '2025-03', shop: { name: '다솜꽃집' } });
    const [bounced, orphaned] = [await bouncing.invoice(5000), await leaving.invoice(5000)];
    for (const { id } of [bounced, orphaned]) await operator.post(`/invoices/${id}/issue`, {});
    smtp.refuse(bouncing.owner.email, '550 No such user');
    await operator.post(`/invoices/${bounced.id}/email`, {});
    await leaving.owner.delete('/account');
    await addWholesaler(operator, { name: '가나상회', bizRegNo: null });
    const photo = await newPhoto();
    await uploadedReceipt(owner, { wholesalerId: wholesaler.id });
    const upload = async () => uploadedReceipt(owner, { photoUrl: await owner.upload(photo) });
    const [, copy] = [await upload(), await upload()];
    const entered = await enteredReceipt(operator, owner, { wholesalerId: wholesaler.id });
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
    await page.goto(`/app/entry/${copy.id}`);
    await check('entry of a duplicate', button(page, 'Not a duplicate'));
    await page.goto(`/app/entry/${entered.id}`);
    await checkSheet('History', page.getByText('Line added'));

    await page.goto('/app/desk?month=2025-04');
    await checkSheet('Invoices of deleted shops', row('다솜꽃집'));
    await row('나래꽃집').click();
    await check('undelivered invoice', button(page, 'Correct the e-mail address'));
    await checkSheet('Correct the e-mail address', field(page, 'New invoice e-mail'));
    await checkSheet('Record the approval number', field(page, 'Approval number'));
    await checkSheet('Revise', field(page, 'Reason'));

    await page.goto('/app/desk?month=2025-05');
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await check('desk', button(page, 'Issue only'));
    await checkSheet('Issue only', page.getByText('Not confirmed by the wholesaler'));
    await checkSheet('Hometax spreadsheets', row('2025-05_'));
    await row('새벽꽃집').click();
    await check('invoice', button(page, 'Mark issued'));
    await checkSheet('Mark issued', field(page, 'Approval number (optional)'));
    await press('Close');
    await press('Send requests');
    await check('send requests', text(page, '1 partner'));
    await press('Send requests');
    await check('requests to pass on', button(page, 'I have passed it on'));
    await checkSheet('What it asks for', page.getByText('No answer'));
    await checkSheet('Revoke the link', text(page, 'Revoke this link?'));
    await press('Close');
    const theirs = wholesalerPage((await operator.get('/invoice-requests?yearMonth=2025-05')).items[0].url);
    await theirs.post((await theirs.rowPaths())[0], { amount: '9,000', issued: 'no', note: '반품' });
    await row('새벽꽃집').click();
    await checkSheet('Settle the difference', field(page, 'Issued so far (won)'));
    await press('Close');

    await tab('Wholesalers');
    await check('wholesalers', text(page, wholesaler.name));
    await checkSheet('Add', field(page, 'Name'));
    await checkSheet('Import', button(page, 'Choose a file'));
    await text(page, '가나상회').click();
    await press('Merge into another');
    await press('Wholesaler to keep: Choose');
    await check('wholesaler to keep', page.getByRole('radio', { name: wholesaler.name }));
    await page.getByRole('radio', { name: wholesaler.name }).click();
    await check('merge', text(page, 'After the merge'));

    await page.goto(`/app/thread/${owner.shop.id}`);
    await field(page, 'Message').fill(`안내 ${operator.url}/health`);
    await press('Send');
    await check('chat', page.getByRole('link'));
    await page.goto('/app/inbox');
    await check('inbox', text(page, '새벽꽃집'));

    expect(faults).toEqual([]);
  });
}
