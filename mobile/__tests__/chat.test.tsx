import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { fireEvent, screen } from 'expo-router/testing-library';
import { answer, openApp, OWNER, SHOP } from './support/app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

test('a tap opens a link, and a long press copies the message', async () => {
  const body = 'https://example.com/a에서 보세요';
  const sentAt = '2026-05-01T00:00:00.000Z';
  const message = { id: 'm', shopId: SHOP.id, seq: 1, senderId: 'o', senderRole: 'operator', body, sentAt };
  answer({ 'GET /me': OWNER, 'GET /messages': { items: [message], nextCursor: null } });
  await openApp('/chat', OWNER);

  fireEvent.press(await screen.findByText('https://example.com/a'));
  expect(openURL).toHaveBeenCalledWith('https://example.com/a');
  fireEvent(screen.getByText(body), 'longPress');
  await screen.findByText('Copied.');
  expect(setStringAsync).toHaveBeenCalledWith(body);
});
