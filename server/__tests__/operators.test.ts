import { expect, test } from 'vitest';
import { newEmail, PASSWORD, pendingOwner, signIn } from './support/client';
import { connectSocket, useServer } from './support/server';

const server = useServer();

async function colleague() {
  const credentials = { email: newEmail(), password: PASSWORD };
  const { id } = await server.operator.post('/operators', credentials);
  return { ...(await signIn(server.url, credentials)), id, credentials };
}
const disable = (by, id, disabled = true) => by.send('PATCH', `/operators/${id}`, { disabled });

test('an added operator can work, and the list holds operators only', async () => {
  const owner = await pendingOwner(server.url);
  const added = await colleague();
  const { items } = await added.get('/operators');
  expect(items.at(-1)).toEqual({
    id: added.id,
    email: added.credentials.email,
    disabled: false,
    createdAt: expect.any(String),
  });
  expect(items.map(({ email }) => email)).not.toContain(owner.email);
});

test('disabling signs her out at once, and enabling does not revive the old token', async () => {
  const added = await colleague();
  const socket = await connectSocket(added);
  expect((await disable(server.operator, added.id)).body.disabled).toBe(true);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await server.stranger.send('POST', '/auth/login', added.credentials)).status).toBe(401);

  await disable(server.operator, added.id, false);
  expect((await added.send('GET', '/me')).status).toBe(401);
  expect((await server.stranger.send('POST', '/auth/login', added.credentials)).status).toBe(200);
});

test('no one disables herself, and of two who disable each other one remains', async () => {
  const [first, second] = [await colleague(), await colleague()];
  expect((await disable(first, first.id)).body.code).toBe('cannot_disable_self');
  const replies = await Promise.all([disable(first, second.id), disable(second, first.id)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test("an owner's account can be neither disabled nor made an operator", async () => {
  const owner = await pendingOwner(server.url);
  expect((await disable(server.operator, owner.shop.ownerId)).status).toBe(404);
  expect((await server.operator.send('POST', '/operators', { email: owner.email, password: PASSWORD })).status).toBe(
    409,
  );
});

test('with no mail server, asking for a reset code says so', async () => {
  const reply = await server.stranger.send('POST', '/auth/password-reset', { email: newEmail() });
  expect(reply).toMatchObject({ status: 409, body: { code: 'reset_needs_mail' } });
});
