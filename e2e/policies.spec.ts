import { signIn, verifiedOwner } from '../server/__tests__/support/client';
import { accessibilityFaults } from './support/accessibility';
import { button, expect, test, text } from './support/fixtures';

test('Settings shows the version, and opens each page beside the app', async ({ open, owner }) => {
  const page = await open(owner, '/settings');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  for (const [link, title] of [
    ['Terms of service', '이용약관'],
    ['Privacy policy', '개인정보 처리방침'],
    ['What deleting an account does', '회원 탈퇴 안내'],
  ]) {
    const [opened] = await Promise.all([page.context().waitForEvent('page'), button(page, link).click()]);
    await opened.getByRole('link', { name: '한국어' }).click();
    await expect(opened.getByRole('heading', { level: 1 })).toHaveText(title);
    expect(await accessibilityFaults(opened)).toEqual([]);
    await opened.close();
  }
});

test('an owner who has not agreed to the present terms is asked on Home until she has', async ({ open, ownServer }) => {
  const server = await ownServer();
  const owner = await verifiedOwner(await signIn(server.url));
  await server.stop();
  await server.start({ POLICY_VERSION: '2' });
  const page = await open(owner, '/home');
  await page.route('**/account/agreement', (route) => route.abort(), { times: 1 });
  await button(page, 'Agree to both').click();
  await expect(page.getByText('The server could not be reached.')).toBeVisible();
  await button(page, 'Agree to both').click();
  await expect(text(page, 'Terms and privacy')).toBeHidden();
  expect((await owner.get('/me')).agreement.version).toBe('2');
});
