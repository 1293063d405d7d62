import { readFile } from 'node:fs/promises';
import { uploadedReceipt } from '../server/__tests__/support/client';
import { tradingPair } from '../server/__tests__/support/invoices';
import { DESK, filter, MAIL_WAIT, pdfText, row, sheet, test } from './support/desk';
import { button, chooseFiles, DESKTOP, expect, field, text } from './support/fixtures';

const statement = (page) => page.getByRole('checkbox', { name: 'I know that these were issued' });

test('acceptance 9: an issued partner invoice is e-mailed, and the PDF that arrives has its totals', async ({
  open,
  operator,
  smtp,
}) => {
  const { owner, buy } = await tradingPair(operator);
  await buy(120_000, { taxType: 'taxable' });
  await buy(3_450, { taxType: 'taxable' });

  const page = await open(operator, DESK);
  await button(page, 'Create the month’s invoices').click();
  await row(page, '새벽꽃집').click();
  await expect(button(page, 'Send the e-mail')).toHaveCount(0);
  await button(page, 'Mark issued').click();
  await field(page, 'Approval number (optional)').fill('20250531-41000000');
  await page.keyboard.press('Enter');
  await expect(text(page, 'An approval number has 24 characters and begins with a date.')).toBeVisible();
  await field(page, 'Approval number (optional)').fill('20250531-41000000-00000001');
  await page.keyboard.press('Enter');
  await button(page, 'Send the e-mail').click();
  await expect(text(sheet(page, '새벽꽃집'), 'E-mailed')).toBeVisible(MAIL_WAIT);

  const { items } = await owner.get('/invoices');
  expect(items).toMatchObject([{ status: 'emailed', totalAmount: 135_795 }]);
  const [{ attempts }] = (await operator.get(`/invoices/${items[0].id}/deliveries`)).items;
  expect(attempts).toMatchObject([{ detail: expect.stringMatching(/^250 /) }]);
  await expect(text(sheet(page, '새벽꽃집'), 'Sent')).toBeVisible();
  await expect(sheet(page, '새벽꽃집')).not.toContainText(attempts[0].detail);
  expect(smtp.to(owner.email)).toHaveLength(1);
  const arrived = await pdfText(smtp.to(owner.email)[0].attachments[0].content);
  for (const figure of ['123,450', '12,345', '135,795', '20250531-41000000-00000001'])
    expect(arrived).toContain(figure);
});

test('a month is closed as one selection, and what is left over is settled from the desk', async ({
  open,
  operator,
  smtp,
}) => {
  const pair = (shop, wholesaler, isPartner = true) =>
    tradingPair(operator, { shop: { name: shop }, wholesaler: { name: wholesaler, isPartner } });
  const plain = await pair('가람꽃집', '가나상회');
  const bouncing = await pair('나래꽃집', '다라상회');
  const changed = await pair('다솜꽃집', '마바상회');
  const selfIssue = await pair('라온꽃집', '사아상회', false);
  for (const { buy } of [plain, bouncing, selfIssue]) await buy(10_000);
  await changed.invoice(10_000);
  const plan = await operator.get(`/invoices/hometax?yearMonth=2025-05&wholesalerId=${changed.wholesaler.id}`);
  await operator.get(plan.files[0].url);
  await changed.buy(5_000);
  const unprocessed = await uploadedReceipt(plain.owner, { purchaseDate: '2025-05-30' });
  smtp.refuse(bouncing.owner.email, '550 No such user');

  const page = await open(operator, DESK, DESKTOP);
  await expect(filter(page, 'Receipts ready 4')).toBeVisible();
  await expect(filter(page, 'Unprocessed receipts 1')).toBeVisible();
  await button(page, 'Create the month’s invoices').click();
  await expect(filter(page, 'To issue 3')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.keyboard.press('e');
  await expect(text(page, '4 selected · ₩45,000')).toBeVisible();
  const selection = sheet(page, 'Issue and e-mail');
  await expect(selection).toContainText('Not confirmed by the wholesaler: 3.');
  await expect(button(selection, 'Issue and e-mail')).toBeDisabled();
  await statement(page).click();
  await expect(selection).toContainText('1 changed after the wholesaler was given the amount');
  await button(selection, 'Issue and e-mail').click();
  await expect(selection).toContainText('2 done.');
  await expect(selection).toContainText('The wholesaler was given 10,000 won, but the total is now 15,000 won.');
  await expect(selection).toContainText('Not delivered this month: 1', MAIL_WAIT);

  await test.step('the changed invoice asks which amount was issued', async () => {
    await row(selection, '다솜꽃집').click();
    await button(page, 'Mark issued').click();
    const question = sheet(page, 'Mark issued');
    await expect(button(question, 'Issue on my own statement')).toBeDisabled();
    await question.getByRole('radio', { name: /₩15,000/ }).click();
    await button(question, 'Issue on my own statement').click();
    await button(page, 'Send the e-mail').click();
    await button(sheet(page, '다솜꽃집'), 'Close').click();
    await button(selection, 'Close').click();
  });

  await test.step('the bounce shows its reason, and goes to a corrected address', async () => {
    await filter(page, 'Not delivered 1').click();
    await row(page, '나래꽃집').click();
    await expect(sheet(page, '나래꽃집')).toContainText('No such user');
    await button(page, 'Correct the e-mail address').click();
    await expect(field(page, 'New invoice e-mail')).toHaveValue(bouncing.owner.email);
    await field(page, 'New invoice e-mail').fill('narae@example.com');
    await button(page, 'Save and resend').click();
    await expect(sheet(page, 'Correct the e-mail address')).toHaveCount(0);
    await button(sheet(page, '나래꽃집'), 'Close').click();
    await expect(filter(page, 'E-mailed 3')).toBeVisible(MAIL_WAIT);
    expect(smtp.messages.map(({ recipient }) => recipient).sort()).toEqual(
      [plain.owner.email, changed.owner.email, 'narae@example.com'].sort(),
    );
  });

  await test.step('a late receipt is taken in by a revision', async () => {
    await plain.correct(unprocessed, 700);
    await filter(page, 'With late receipts 1').click();
    await row(page, '가람꽃집').click();
    await button(page, 'Revise').click();
    await button(sheet(page, 'Revise'), 'Revise').click();
    await expect(sheet(page, '가람꽃집')).toContainText('₩10,700');
    await expect(text(sheet(page, '가람꽃집'), 'Not asked')).toBeVisible();
  });
});

test('Hometax files wait for the missing field, and the attached PDF is the one sent', async ({
  open,
  operator,
  smtp,
}) => {
  const { owner, invoice } = await tradingPair(operator, { wholesaler: { representative: null } });
  await invoice(10_000);
  const other = await (await tradingPair(operator, { yearMonth: '2025-01' })).invoice(1);
  const issuedPdf = await operator.get(other.pdfUrl);

  const page = await open(operator, DESK, DESKTOP);
  await button(page, 'Hometax spreadsheets').click();
  const hometax = sheet(page, 'Hometax spreadsheets');
  await expect(hometax).toContainText('lacks what Hometax requires: representative.');
  await expect(row(hometax, '2025-05_')).toBeDisabled();
  await button(page, 'Fill it in').click();
  await page.getByLabel(/^Representative/).fill('김도매');
  await button(page, 'Save').click();
  const [download] = await Promise.all([page.waitForEvent('download'), row(hometax, '2025-05_').click()]);
  expect(download.suggestedFilename()).toMatch(/^2025-05_장미상회.*_계산서_홈택스_1\.xlsx$/);
  expect((await readFile(await download.path())).subarray(0, 2).toString()).toBe('PK');
  await button(hometax, 'Close').click();

  await row(page, '새벽꽃집').click();
  const attach = (buffer) =>
    chooseFiles(button(page, 'Attach the issued PDF'), { name: 'issued.pdf', mimeType: 'application/pdf', buffer });
  await attach(Buffer.from('not a PDF'));
  await expect(sheet(page, '새벽꽃집').getByRole('alert')).toContainText('PDF');
  await attach(issuedPdf);
  await expect(button(page, 'Replace the attached PDF')).toBeVisible();
  await button(page, 'Mark issued').click();
  await button(page, 'Issue on my own statement').click();
  await button(page, 'Send the e-mail').click();
  await expect.poll(() => smtp.to(owner.email).length, MAIL_WAIT).toBe(1);
  expect(Buffer.from(smtp.to(owner.email)[0].attachments[0].content).equals(issuedPdf)).toBe(true);

  await button(page, 'Remove the attached PDF').click();
  const removal = sheet(page, 'Remove the attached PDF?');
  await expect(removal).toContainText('The removed file stays in this invoice’s history.');
  await button(removal, 'Remove the attached PDF').click();
  await expect(button(page, 'Attach the issued PDF')).toBeVisible();
});

test("one invoice is created alone, issued from the keyboard, and outlives its shop's account", async ({
  open,
  operator,
}) => {
  const { owner, buy } = await tradingPair(operator, { wholesaler: { name: '가나상회' } });
  const second = await tradingPair(operator, { wholesaler: { name: '다라상회' } });
  await buy(10_000);
  await buy(20_000, { wholesalerId: second.wholesaler.id });

  const page = await open(operator, DESK, DESKTOP);
  await filter(page, 'By shop').click();
  await button(page, 'Create invoices').click();
  await button(page, 'Wholesaler: All').click();
  await page.getByRole('radio', { name: /다라상회/ }).click();
  await button(sheet(page, '새벽꽃집'), 'Create invoices').click();
  await expect(row(page, '다라상회')).toBeVisible();
  await expect(filter(page, 'Receipts ready 1')).toBeVisible();

  for (const key of ['ArrowDown', 'ArrowDown', 'x']) await page.keyboard.press(key);
  await expect(text(page, '1 selected · ₩20,000')).toBeVisible();
  await page.keyboard.press('e');
  await expect(sheet(page, 'Issue and e-mail')).toBeVisible();
  await page.keyboard.press('x');
  await page.keyboard.press('Control+Enter');
  await expect(text(page, '1 done.')).toBeVisible();
  await page.keyboard.press('Escape');

  await owner.delete('/account');
  await expect(filter(page, 'Shop deleted 1')).toBeVisible();
  await button(page, 'Invoices of deleted shops').click();
  await row(sheet(page, 'Invoices of deleted shops'), '새벽꽃집 · 다라상회').click();
  await expect(button(page, 'Download PDF')).toBeVisible();
});

test('an action on a selection that is cut off says so for each invoice, and can be run again', async ({
  open,
  operator,
  smtp,
}) => {
  const { owner, invoice } = await tradingPair(operator);
  await invoice(10_000);
  const page = await open(operator, DESK, DESKTOP);
  const selection = sheet(page, 'Issue and e-mail');
  await page.route('**/invoices/email', (route) => route.abort(), { times: 1 });
  await page.getByRole('checkbox', { name: 'Select 새벽꽃집 Exempt invoice' }).press('Space');
  await button(page, 'Issue and e-mail').click();
  await statement(page).click();
  await button(selection, 'Issue and e-mail').click();
  await expect(selection).toContainText('Issued · The server could not be reached.');
  await button(selection, 'Close').click();

  await filter(page, 'To e-mail 1').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'E-mail').click();
  await button(sheet(page, 'E-mail'), 'E-mail').click();
  await expect.poll(() => smtp.to(owner.email).length, MAIL_WAIT).toBe(1);
});
