import { test as base, expect } from '@playwright/test';
import { signIn, verifiedOwner } from '../../server/__tests__/support/client';
import { startSmtp } from '../../server/__tests__/support/smtp';
import { launchServer } from './server';

export { expect };

export const DESKTOP = { viewport: { width: 1440, height: 900 } };

/** What Chromium itself logs for a refused call or a lost connection, which many tests bring about on purpose. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  /** One server for the worker. Tests share its data, so each makes its own shops and wholesalers. */
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** `await ownServer(env)` starts an empty server for this test alone. */
  // eslint-disable-next-line no-empty-pattern -- as above
  async ownServer({}, use) {
    const servers = [];
    await use(async (env) => {
      const server = await launchServer(env);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.dispose()));
  },

  /** A real SMTP listener, to name as a server's `SMTP_URL`. */
  // eslint-disable-next-line no-empty-pattern -- as above
  async smtp({}, use) {
    const smtp = await startSmtp();
    await use(smtp);
    await smtp.close();
  },

  operator: async ({ sharedServer }, use) => use(await signIn(sharedServer.url)),
  owner: async ({ operator }, use) => use(await verifiedOwner(operator)),

  /** What the pages have thrown or logged as errors. A test that expects one takes it out. */
  // eslint-disable-next-line no-empty-pattern -- as above
  pageErrors: ({}, use) => use([]),

  /**
   * `await open(account, '/home', contextOptions)` gives a page on a device of its own, signed in as that API client,
   * or signed out when given a server. An error on any such page fails the test.
   */
  async open({ browser, pageErrors: errors }, use) {
    const contexts = [];
    await use(async (account, path = '/', options = {}) => {
      const localStorage = account.token
        ? [
            { name: 'token', value: account.token },
            { name: 'me', value: JSON.stringify(await account.get('/me')) },
          ]
        : [];
      const storageState = { cookies: [], origins: [{ origin: account.url, localStorage }] };
      const context = await browser.newContext({ baseURL: account.url, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (thrown) => errors.push(thrown.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
/** Screens that were left stay in the page, hidden; this finds only text that shows. */
export const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });

/** Waits until the device has stored a reply with all of these words. */
export const stored = (page, words) =>
  page.waitForFunction(
    (all) => Object.values(localStorage).some((value) => all.every((word) => value.includes(word))),
    words,
  );

/** Presses a control that opens the file chooser, and gives it `{ name, mimeType, buffer }` files. */
export async function chooseFiles(control, ...files) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}
