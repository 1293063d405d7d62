import { addWholesaler, signIn, uploadedReceipt, verifiedOwner } from '../../server/__tests__/support/client';
import { test as base, expect, field } from './fixtures';
import { launchServer } from './server';

/** Adds `desk`: an operator, a shop and a wholesaler on a server whose queue holds only what the test puts there. */
export const test = base.extend({
  queueServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async desk({ queueServer }, use) {
    const operator = await signIn(queueServer.url);
    for (const { id } of (await operator.get('/queue/receipts')).items) {
      await operator.post(`/receipts/${id}/reject`, { rejectReason: 'Left by an earlier test' });
    }
    const owner = await verifiedOwner(operator);
    const wholesaler = await addWholesaler(operator);
    const waiting = (fields = {}) => uploadedReceipt(owner, { wholesalerId: wholesaler.id, ...fields });
    const read = ({ id }) => owner.get(`/receipts/${id}`);
    await use({ operator, owner, wholesaler, waiting, read });
  },
});

/** The window of a small laptop. */
export const LAPTOP = { viewport: { width: 1366, height: 650 } };

/** Types as at a desk, where ⏎ is Enter, once the form is ready for its first item. */
export async function typeEntry(page, keys) {
  await expect(field(page, 'Item 1')).toBeFocused();
  await page.keyboard.type(keys.replaceAll('⏎', '\n'));
}

/** Until then, initials complete from the catalogue alone. */
export const salesLoaded = (page) =>
  page.waitForFunction(() => performance.getEntriesByType('resource').some(({ name }) => name.includes('sold-items')));

export const photoAhead = (page) => page.getByTestId('photo-ahead').locator('img');
export const notice = (page, words) => page.getByText(words).filter({ visible: true }).first();
