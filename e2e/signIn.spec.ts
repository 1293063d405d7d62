import { newEmail, PASSWORD } from '../server/__tests__/support/client';
import { button, expect, field, test, text } from './support/fixtures';

test('with the server unreachable, sign-in says to retry and keeps the form', async ({ open, sharedServer, owner }) => {
  const page = await open(sharedServer);
  await field(page, 'E-mail').fill(` ${owner.email.toUpperCase()} `);
  await field(page, 'Password').fill(PASSWORD);
  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('try again');
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);

  await page.context().setOffline(false);
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(/\/app\/home$/);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a wrong password is refused in the language of the app', async ({ open, sharedServer, owner }) => {
  const page = await open(sharedServer);
  await button(page, '한국어').click();
  await field(page, '이메일').fill(owner.email);
  await field(page, '비밀번호').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(text(page, '이메일 또는 비밀번호가 맞지 않아요.')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});

test('a revoked token returns to Sign-in and leaves nothing of the account on the device', async ({ open, owner }) => {
  const page = await open(owner, '/settings');
  await expect(text(page, owner.shop.name)).toBeVisible();
  await owner.post('/auth/logout', {});
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => /^(token|me|cache:.*)$/.test(key))))
    .toEqual([]);
});

test('the link that the first start prints makes the first operator, once', async ({ open, ownServer }) => {
  const server = await ownServer({ OPERATOR_EMAIL: undefined, OPERATOR_PASSWORD: undefined });
  async function followLink() {
    const page = await open(server, /\/app(\/setup\S+)/.exec(server.output)[1]);
    await field(page, 'E-mail').fill(newEmail());
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    return page;
  }
  await expect(await followLink()).toHaveURL(/\/app\/queue$/);
  await expect((await followLink()).getByText('This set-up link is no longer valid.')).toBeVisible();
});
