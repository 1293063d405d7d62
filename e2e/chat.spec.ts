import { formatBizRegNo } from '@flower/domain/bizRegNo';
import {
  addWholesaler,
  enteredReceipt,
  entryBody,
  newPhoto,
  signIn,
  uploadedReceipt,
  verifiedOwner,
} from '../server/__tests__/support/client';
import { jpegFile } from './support/capture';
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

test('a complaint and its settling link to the receipt on both sides, until it is deleted', async ({
  open,
  owner,
  operator,
}) => {
  const wholesalerId = (await addWholesaler(operator)).id;
  const { id } = await enteredReceipt(operator, owner, { wholesalerId, amount: 250_000 });
  const hers = await open(owner, `/chat?receiptId=${id}`);
  const desk = await open(operator, '/inbox', DESKTOP);
  const links = (page) => page.getByRole('button', { name: /^Receipt: / });
  await field(desk, 'Find a shop to write to').fill(owner.shop.bizRegNo);
  await text(desk, formatBizRegNo(owner.shop.bizRegNo)).click();
  await write(desk, 'hello');
  await field(desk, 'Find a shop to write to').clear();
  await expect(text(hers, 'hello')).toBeVisible();

  await owner.post(`/receipts/${id}/complaint`, { text: 'Too much' });
  await operator.put(`/receipts/${id}/entry`, entryBody({ wholesalerId, amount: 155_500 }));
  await expect(hers.getByText('Total: 250,000 → 155,500')).toBeVisible();
  await expect(desk.getByText('Total: 250,000 → 155,500')).toHaveCount(2);
  await write(hers, 'about it');
  await button(hers, 'Write about something else').click();
  await write(hers, 'thanks');
  await expect(desk.getByTestId('message')).toHaveCount(5);
  for (const page of [hers, desk]) {
    await expect(links(page)).toHaveCount(3);
    await links(page).first().click();
    await expect(page).toHaveURL(new RegExp(`/receipt/${id}`));
  }

  await owner.send('DELETE', `/receipts/${id}`);
  for (const page of [hers, desk]) {
    await button(page, 'Back').click();
    await expect(page.getByTestId('message').getByText('This receipt was deleted')).toHaveCount(3);
  }
  await button(desk, 'Open shop').click();
  await button(desk, 'Scan batches').click();
  await expect(desk.getByText('No scan requests yet')).toBeVisible();
});

test('a thread opens at its receipt, and what arrives meanwhile is unread until she goes to it', async ({
  open,
  owner,
  operator,
}) => {
  const [first, second] = [await uploadedReceipt(owner), await uploadedReceipt(owner)];
  const ask = ({ id }, words) => operator.post(`/receipts/${id}/question`, { text: words });
  await ask(first, 'oldest');
  for (let count = 0; count < 20; count++) await ask(second, 'later');
  const hers = await open(owner, `/chat?receiptId=${first.id}`);
  await expect(text(hers, 'oldest')).toBeInViewport();
  await ask(second, 'newest');
  await expect(button(hers, '22 new messages')).toBeVisible();
  expect(await owner.get('/messages/unread')).toEqual({ count: 22 });
  await button(hers, '22 new messages').click();
  await expect(text(hers, 'newest')).toBeInViewport();
  await expect.poll(() => owner.get('/messages/unread')).toEqual({ count: 0 });
});

test('a photo that fails after she has left is flagged, holds up sign-out, and outlasts a reload', async ({
  open,
  owner,
}) => {
  const hers = await open(owner, '/home');
  const upload = new Promise((resolve) => hers.route('**/media', resolve, { times: 1 }));
  await hers.getByRole('button', { name: /^Chat/ }).click();
  await chooseFiles(button(hers, 'Send a photo'), jpegFile(await newPhoto()));
  await expect(text(hers, 'Sending…')).toBeVisible();
  await button(hers, 'Back').click();
  await expect(text(hers, 'Sending…')).toBeHidden();
  await (await upload).abort();
  await expect(text(hers, 'A chat message was not sent.')).toBeVisible();
  await button(hers, 'Settings').click();
  await text(hers, 'Sign out').click();
  await expect(hers.getByText('Signing out discards it.')).toBeVisible();

  await hers.goto('/app/home');
  await hers.getByRole('button', { name: /was not sent/ }).click();
  await button(hers, 'Retry').click();
  await expect
    .poll(async () => (await owner.get('/messages')).items)
    .toMatchObject([{ attachmentUrl: expect.any(String) }]);
});
