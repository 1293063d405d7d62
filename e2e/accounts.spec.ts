import { client, signIn, verifiedOwner } from '../server/__tests__/support/client';
import { button, expect, field, test } from './support/fixtures';

test('a reset code that she already has can be typed without asking for another', async ({ open, ownServer, smtp }) => {
  const server = await ownServer({ SMTP_URL: smtp.url });
  const { email } = await verifiedOwner(await signIn(server.url));
  await client(server.url).post('/auth/password-reset', { email });
  await expect.poll(() => smtp.to(email)).toHaveLength(1);

  const page = await open(server, '/forgot-password');
  await field(page, 'E-mail').fill(email);
  await button(page, 'I already have a code').click();
  await field(page, 'Code').fill(/\d{8}/.exec(smtp.to(email)[0].text)[0]);
  await field(page, 'New password').fill('a new password');
  await button(page, 'Change password and sign in').click();
  await expect(page).toHaveURL(/home$/);
});

test('an operator is not added under an address in use, and the form says why', async ({ open, operator, owner }) => {
  const page = await open(operator, '/settings');
  await button(page, 'Add operator').click();
  await field(page, 'E-mail').fill(owner.email);
  await field(page, 'First password').fill('a first password');
  await button(page, 'Add').click();
  await expect(page.getByText('An operator or a shop already uses this e-mail.')).toBeVisible();
});

test('after a deletion her other device promises nothing', async ({ open, owner }) => {
  const page = await open(owner, '/settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  await owner.delete('/account');
  await expect(page.getByText('Unless the account was deleted or disabled')).toBeVisible();
});
