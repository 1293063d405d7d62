import { newPhoto, signIn, verifiedOwner } from '../server/__tests__/support/client';
import { button, chooseFiles, DESKTOP, expect, field, test, text } from './support/fixtures';
import { enterWhileComposing, IME_ENTER_ORDERS } from './support/ime';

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

test('"Retry" delivers a message once, whether it or only its acknowledgement was lost', async ({ open, owner }) => {
  const hers = await open(owner, '/home');
  let losing;
  await hers.routeWebSocket(/socket\.io/, (device) => {
    const server = device.connectToServer();
    device.onMessage((frame) => (losing === 'message' && frame.includes('message:send')) || server.send(frame));
    // Frames that begin with 4 carry events and acknowledgements; the heartbeat goes on.
    server.onMessage((frame) => (losing === 'reply' && frame.startsWith('4')) || device.send(frame));
  });
  await hers.goto('/app/chat');
  const stored = async () => (await owner.get('/messages')).items.map(({ body }) => body);

  for (const [lost, storedMeanwhile] of [
    ['message', []],
    ['reply', ['reply', 'message']],
  ]) {
    await field(hers, 'Message').fill(lost);
    await expect(button(hers, 'Send')).toBeEnabled();
    losing = lost;
    await button(hers, 'Send').click();
    await expect(text(hers, 'Not sent')).toBeVisible();
    expect(await stored()).toEqual(storedMeanwhile);
    losing = undefined;
    await button(hers, 'Retry').click();
    await expect(hers.getByText(/^(Not sent|Sending…)$/)).toHaveCount(0);
  }
  await expect(hers.getByTestId('message')).toHaveCount(2);
  expect(await stored()).toEqual(['reply', 'message']);
});

test('a photo reaches the care team, who can enlarge it', async ({ open, owner, operator }) => {
  const hers = await open(owner, '/chat');
  const desk = await open(operator, `/thread/${owner.shop.id}`, DESKTOP);
  const buffer = await newPhoto(300, 400);
  await chooseFiles(button(hers, 'Send a photo'), { name: 'a.jpg', mimeType: 'image/jpeg', buffer });
  await button(desk, 'Enlarge the photo').click();
  await expect(desk.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 300);
  await expect(hers.getByTestId('message')).toHaveCount(1);
});

test('Enter inside a Hangul syllable sends the whole message once, and leaves nothing behind', async ({
  open,
  owner,
}) => {
  const hers = await open(owner, '/chat');
  const orders = IME_ENTER_ORDERS.map((order, index) => ({ order, body: `${index} 감사해요` }));
  for (const { order, body } of orders) {
    await field(hers, 'Message').fill(body.slice(0, -1));
    await expect(button(hers, 'Send')).toBeEnabled();
    await enterWhileComposing(hers, ['ㅇ', '요'], order);
    await expect(hers.getByTestId('message').filter({ hasText: body }), order).toBeVisible();
    await expect(field(hers, 'Message'), order).toHaveValue('');
  }
  await expect
    .poll(async () => (await owner.get('/messages')).items.map(({ body }) => body).reverse())
    .toEqual(orders.map(({ body }) => body));
});

test('unread badges count up on both sides, and clear on reading', async ({ open, ownServer }) => {
  const operator = await signIn((await ownServer()).url);
  const hers = await open(await verifiedOwner(operator), '/home');
  const desk = await open(operator, '/queue', DESKTOP);
  const chat = (unread) => hers.getByRole('button', { name: new RegExp(`^Chat[^,]*${unread}$`) });
  const inbox = (unread) => desk.getByRole('tab', { name: new RegExp(`inbox${unread}$`, 'i') });
  await chat('').click();
  for (const words of ['one', 'two']) await write(hers, words);
  await button(hers, 'Back').click();

  await inbox(', 2 unread').click();
  await button(desk, '새벽꽃집, 2 unread').click();
  await expect(inbox('')).toBeVisible();
  await expect(field(desk, 'Message')).toBeFocused();
  await desk.keyboard.type('three\n');

  await chat(', 1 unread').click();
  await expect(desk.getByText(/· Read$/)).toBeVisible();
  await button(hers, 'Back').click();
  await expect(chat('')).toBeVisible();
});
