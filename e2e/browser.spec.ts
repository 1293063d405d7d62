// What a browser has and a phone does not: its own Back, Reload, and the way it reports the system's theme.
import { addWholesaler, enteredReceipt } from '../server/__tests__/support/client';
import { openTab, rows } from './support/capture';
import { button, expect, field, test, text } from './support/fixtures';

/** The browser's own button. Unlike `page.goBack`, this does not wait for a navigation, which the app may cancel. */
async function pressBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function refuseReload(page) {
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
}

test('Back closes a sheet first, and then leaves the screen', async ({ open, owner }) => {
  const page = await open(owner, '/home');
  await openTab(page, 'Receipts');
  await button(page, 'Status').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/receipts$/);
  await pressBack(page);
  await expect(page).toHaveURL(/home$/);
});

test('Back and Reload ask before what is typed in a sheet is lost', async ({ open, operator, owner }) => {
  await enteredReceipt(operator, owner, { wholesalerId: (await addWholesaler(operator)).id });
  const page = await open(owner, '/receipts');
  await rows(page).click();
  await button(page, 'This is wrong').click();
  const words = page.getByRole('dialog').getByRole('textbox');
  await words.pressSequentially('The total');
  await refuseReload(page);
  await pressBack(page);
  await expect(button(page, 'Discard')).toBeVisible();
  await expect(words).toHaveValue('The total');
});

test('Back and Reload ask before a half-filled sign-up is lost', async ({ open, sharedServer }) => {
  const page = await open(sharedServer, '/sign-in');
  await button(page, 'Sign up').click();
  await field(page, 'Representative').pressSequentially('Kim');
  await refuseReload(page);
  await pressBack(page);
  await expect(button(page, 'Discard')).toBeVisible();
  await expect(field(page, 'Representative')).toHaveValue('Kim');
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/sign-in$/);
});

test('Back closes a step within a screen, and Reload asks before an unkept photo is lost', async ({ open, owner }) => {
  const page = await open(owner, '/home');
  await openTab(page, 'Capture');
  await button(page, 'Take photo').click();
  await button(page, 'Add a sheet').click();
  await expect(text(page, 'Keep')).toBeHidden();
  await pressBack(page);
  await refuseReload(page);
  await expect(button(page, 'Keep')).toBeVisible();
});

test('every part of a screen that is being drawn follows the system into the dark', async ({ open, owner }) => {
  const page = await open(owner, '/receipts');
  await button(page, 'Status').waitFor();
  // With no frame between them, the sheet is drawn after the system has changed and before the page is told of it.
  const session = await page.context().newCDPSession(page);
  await button(page, 'Status').evaluate((control) => Object.assign(window, { control }) && undefined);
  await Promise.all([
    session.send('Emulation.setEmulatedMedia', { features: [{ name: 'prefers-color-scheme', value: 'dark' }] }),
    session.send('Runtime.evaluate', { expression: 'control.click()' }),
  ]);
  await button(page, 'Close').click();
  await expect(button(page, 'Switch to light theme')).toBeVisible();
});
