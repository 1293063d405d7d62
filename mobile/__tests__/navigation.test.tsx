import { act, screen, waitFor } from 'expo-router/testing-library';
import { socket } from '@/store/live/socket';
import { answer, openApp, OWNER, SHOP } from './support/app';

const PENDING = { ...OWNER, shop: { ...SHOP, status: 'pending' } };
const OPERATOR = { user: { ...OWNER.user, role: 'operator' }, shop: null };
const reaches = (path) => waitFor(() => expect(screen).toHavePathname(path));

test.each([
  ['a stranger', undefined, '/home', '/sign-in'],
  ['an owner with no shop', { ...OWNER, shop: null }, '/home', '/sign-up'],
  ['a pending owner', PENDING, '/capture', '/pending'],
  ['a pending owner', PENDING, '/chat', '/chat'],
  ['an owner', OWNER, '/queue', '/home'],
  ['an operator', OPERATOR, '/scan', '/queue'],
])('with no signal, %s who opens a guarded route lands where she belongs (%#)', async (_who, me, asked, reached) => {
  answer({});
  await openApp(asked, me);
  await screen.findAllByRole('heading');
  await reaches(reached);
});

test('Pending turns into Home when the server announces the change', async () => {
  const replies = { 'GET /me': PENDING };
  answer(replies);
  await openApp('/', PENDING);
  await reaches('/pending');
  replies['GET /me'] = OWNER;
  await act(async () => socket.emit('data:changed', { topics: ['me'] }));
  await reaches('/home');
});
