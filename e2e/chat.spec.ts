import { signIn, verifiedOwner } from '../server/__tests__/support/client';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

async function write(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

test('acceptance 10: a link from the care team arrives, copies on a long press and opens', async ({
  open,
  owner,
  operator,
}) => {
  const hers = await open(owner, '/chat', { permissions: ['clipboard-read', 'clipboard-write'] });
  const desk = await open(operator, '/inbox', DESKTOP);
  await write(hers, '<b>질문</b>');
  await button(desk, '새벽꽃집, 1 unread').first().click();
  const link = `${owner.url}/health`;
  await field(desk, 'Message').fill(`${link}에서 보세요`);
  await desk.keyboard.press('Enter');

  await expect(text(hers, '<b>질문</b>')).toBeVisible();
  await expect(hers.getByText(/· Read$/)).toBeVisible();
  await text(hers, `${link}에서 보세요`).click({ delay: 900, position: { x: -6, y: 4 }, force: true });
  await expect(text(hers, 'Copied.')).toBeVisible();
  expect(await hers.evaluate(() => navigator.clipboard.readText())).toBe(`${link}에서 보세요`);
  const [tab] = await Promise.all([hers.context().waitForEvent('page'), hers.getByRole('link').click()]);
  await expect(tab).toHaveURL(link);
});

test('a restart in mid-conversation loses and repeats nothing', async ({ open, ownServer }) => {
  const server = await ownServer();
  const operator = await signIn(server.url);
  const owner = await verifiedOwner(operator);
  const hers = await open(owner, '/chat');
  const desk = await open(operator, `/thread/${owner.shop.id}`);
  await write(hers, 'before');
  await expect(text(desk, 'before')).toBeVisible();

  await server.stop('SIGKILL');
  await field(hers, 'Message').fill('during');
  await expect(button(hers, 'Send')).toBeDisabled();
  await server.start();
  await button(hers, 'Send').click();
  await write(desk, 'after');
  for (const page of [hers, desk]) await expect(page.getByTestId('message')).toHaveCount(3);
  const { items } = await owner.get('/messages');
  expect(items.map(({ body }) => body)).toEqual(['after', 'during', 'before']);
});
