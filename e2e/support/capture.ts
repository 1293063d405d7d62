import { PASSWORD } from '../../server/__tests__/support/client';
import { button, expect, field } from './fixtures';

/** Home's rows stay in the page behind another tab, where only their role is hidden. */
export const rows = (page) => page.getByRole('button').and(page.getByTestId('receipt-row'));
export const rowsSaying = (page, words) => rows(page).filter({ has: page.getByText(words, { exact: true }) });
export const radio = (page, name) => page.getByRole('radio', { name }).last();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const receiptsOf = async (owner) => (await owner.get('/receipts')).items;
export const jpegFile = (buffer, name = 'photo.jpg') => ({ name, mimeType: 'image/jpeg', buffer });

/** On the Capture screen: takes and keeps photos, then goes to the list. */
export async function photograph(page, count = 1) {
  for (let taken = 0; taken < count; taken++) {
    await button(page, 'Take photo').click();
    await button(page, 'Keep').click();
  }
  await button(page, 'Done').click();
}

/** Airplane mode, once the page has the fonts that a phone carries with it. */
export async function loseSignal(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}

const isApi = ({ pathname }) => !pathname.startsWith('/app');

/** Drops every API call while the app's own files still load, as on a phone. Returns what restores the connection. */
export async function cutApi(page) {
  await page.context().route(isApi, (route) => route.abort());
  return () => page.context().unroute(isApi);
}

/** Lets the server carry out matching calls but drops its replies, until `stop` is called. */
export async function loseReplies(page, method, path) {
  const lost = { count: 0, losing: true, stop: () => void (lost.losing = false) };
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      if (route.request().method() !== method || !lost.losing) return route.fallback();
      const reply = await route.fetch();
      await route.abort();
      if (reply.ok()) lost.count++;
    },
  );
  return lost;
}

export async function signInAs(page, { email }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

/** How many records and photos the browser holds in the queue, for any account. */
export function shelved(page) {
  return page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('captures'));
    const counts = ['records', 'photos'].map((name) => done(database.transaction(name).objectStore(name).count()));
    return Promise.all(counts).finally(() => database.close());
  });
}
