import { newEmail, PASSWORD, signIn, uploadedReceipt, verifiedOwner } from '../server/__tests__/support/client';
import { loseReplies, photograph, shelved } from './support/capture';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

const NEW_PASSWORD = 'a newer password';

/** Leaves one photo in the device's queue, and opens Settings. */
async function withQueuedPhoto(open, owner) {
  const page = await open(owner, '/home');
  await page.route('**/media', (route) => route.abort());
  await page.getByRole('tab', { name: 'Capture' }).click();
  await photograph(page);
  await page.goto('/app/settings');
  return page;
}

test('an owner edits her profile, and is asked before typed text is lost', async ({ open, owner }) => {
  const page = await open(owner, '/settings');
  await button(page, 'Edit shop profile').click();
  await expect(field(page, 'Business registration number')).not.toBeEditable();
  await field(page, 'Invoice e-mail').fill('not an address');
  await field(page, 'Address').fill('서울 서초구 꽃길 1');
  await button(page, 'Save').click();
  await expect(text(page, 'Check the e-mail address.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Cancel').click();

  await field(page, 'Invoice e-mail').fill('tax@example.com');
  await button(page, 'Save').click();
  await expect(text(page, 'tax@example.com')).toBeVisible();
  expect((await owner.get('/me')).shop).toMatchObject({
    invoiceEmail: 'tax@example.com',
    address: '서울 서초구 꽃길 1',
    status: 'verified',
  });
});

test('the theme and language are remembered', async ({ open, owner }) => {
  const page = await open(owner, '/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: '설정' })).toHaveCSS('color', 'rgb(243, 237, 226)');
});

test('changing the password signs the other device out', async ({ open, owner }) => {
  const other = await open(await signIn(owner.url, { email: owner.email, password: PASSWORD }), '/settings');
  const page = await open(owner, '/settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save').click();
  await expect(text(page, 'The current password is wrong.')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(other).toHaveURL(/sign-in$/);
  await expect(page).toHaveURL(/settings$/);
});

test('a forgotten password is reset with the mailed code', async ({ open, ownServer, smtp }) => {
  const server = await ownServer({ SMTP_URL: smtp.url });
  const { email } = await verifiedOwner(await signIn(server.url));
  const page = await open(server);
  await button(page, 'Forgot your password?').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect.poll(() => smtp.to(email)).toHaveLength(1);
  await field(page, 'Code').fill(/\d{8}/.exec(smtp.to(email)[0].text)[0]);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Change password and sign in').click();
  await expect(page).toHaveURL(/home$/);
});

test('an operator adds a colleague, then disables her', async ({ open, operator }) => {
  const email = newEmail();
  const page = await open(operator, '/settings', DESKTOP);
  await button(page, 'Add operator').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'First password').fill(PASSWORD);
  await button(page, 'Add').click();
  await expect(text(page, email)).toBeVisible();

  const colleague = await open(await signIn(operator.url, { email, password: PASSWORD }), '/queue');
  await button(page, `Disable: ${email}`).click();
  await button(page, 'Disable').click();
  await expect(button(page, `Enable: ${email}`)).toBeVisible();
  await expect(colleague).toHaveURL(/sign-in$/);
});

test('signing out says that a photo is still queued, keeps it, and revokes the token', async ({ open, owner }) => {
  const page = await withQueuedPhoto(open, owner);
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 photo has not been uploaded yet.')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL(/sign-in$/);
  await expect.poll(async () => (await owner.send('GET', '/me')).status).toBe(401);
  expect(await shelved(page)).toEqual([1, 1]);
});

test('deleting the account offers the export first, then clears the server and the device', async ({ open, owner }) => {
  await uploadedReceipt(owner);
  const page = await withQueuedPhoto(open, owner);
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I understand' }).press('Space');

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/reports/export*', (route) => held.then(() => route.fallback()));
  const download = page.waitForEvent('download');
  await button(page, 'Download zip').click();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  release();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  await button(page, 'Delete for good').click();

  await expect(text(page, 'Your account was deleted.')).toBeVisible();
  await expect(page).toHaveURL(/sign-in$/);
  await expect(page.getByText('You were signed out.')).toBeHidden();
  expect((await owner.send('POST', '/auth/login', { email: owner.email, password: PASSWORD })).status).toBe(401);
  expect(await shelved(page)).toEqual([0, 0]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.shop.ownerId);
});

/** Confirms the deletion, and waits for the `request` or `response` by which the app asks what became of it. */
async function deleteUnanswered(page, event) {
  await button(page, 'Delete account').click();
  await page.getByRole('checkbox', { name: 'I understand' }).press('Space');
  await Promise.all([
    page.waitForEvent(event, (call) => call.url().endsWith('/me')),
    button(page, 'Delete for good').click(),
  ]);
}

test('a deletion whose reply is lost still clears the device', async ({ open, owner }) => {
  const page = await withQueuedPhoto(open, owner);
  await loseReplies(page, 'DELETE', '/account');
  await deleteUnanswered(page, 'response');
  await expect(page).toHaveURL(/sign-in$/);
  await expect.poll(() => shelved(page)).toEqual([0, 0]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.shop.ownerId);
});

test('a deletion that never arrived keeps the photos', async ({ open, owner }) => {
  const page = await withQueuedPhoto(open, owner);
  await page.route('**/account', (route) => route.abort());
  await deleteUnanswered(page, 'response');
  await expect(button(page, 'Delete for good')).toBeEnabled();
  expect(await shelved(page)).toEqual([1, 1]);
});

test('a sign-in that ends long after a failed deletion is not taken for that deletion', async ({ open, owner }) => {
  const page = await withQueuedPhoto(open, owner);
  await page.route(/\/(account|me)$/, (route) => route.abort());
  await deleteUnanswered(page, 'request');

  await page.clock.setSystemTime(Date.now() + 600_000);
  await owner.post('/auth/logout');
  await page.unroute(/\/(account|me)$/);
  await expect(page).toHaveURL(/sign-in$/);
  // Long enough for the app to ask again.
  await page.waitForTimeout(3000);
  expect(await shelved(page)).toEqual([1, 1]);
});
