import { extractText } from 'unpdf';
import { signIn } from '../../server/__tests__/support/client';
import { test as base } from './fixtures';

export const DESK = '/desk?month=2025-05';
export const MAIL_WAIT = { timeout: 60_000 };

/** The desk shows every shop's month, so each test has a server of its own, with a real SMTP listener behind it. */
export const test = base.extend({
  operator: async ({ ownServer, smtp }, use) =>
    use(await signIn((await ownServer({ SMTP_URL: smtp.url, MAIL_FROM: 'care@example.com' })).url)),
});

export const sheet = (page, name) => page.getByRole('dialog', { name, exact: true });
export const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).filter({ visible: true });
export const filter = (page, name) => page.getByRole('radio', { name, exact: true });
export const group = (page, name) => page.getByTestId('desk-group').filter({ hasText: name, visible: true });
export const pdfText = async (bytes) => (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
