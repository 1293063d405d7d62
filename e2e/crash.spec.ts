import { accessibilityFaults } from './support/accessibility';
import { button, expect, test, text } from './support/fixtures';

test('a stored reply that breaks Home is reported, and dropped when she starts again', async ({
  open,
  owner,
  pageErrors,
  sharedServer,
}) => {
  const page = await open(owner, '/settings');
  const broken = { ...(await owner.get('/reports/home')), yearMonth: 7 };
  await page.route('**/reports/home', (route) => route.fulfill({ json: broken }));
  await page.goto('/app/home');
  await expect(button(page, 'Start again')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await expect
    .poll(() => sharedServer.output)
    .toMatch(/"kind":"screen","platform":"web".*\.js:\d+:\d+.*the app crashed/);

  await page.unrouteAll();
  await button(page, 'Start again').click();
  await expect(text(page, 'No receipts yet — tap Capture.')).toBeVisible();
  expect(pageErrors.splice(0)).toHaveLength(1);
});
