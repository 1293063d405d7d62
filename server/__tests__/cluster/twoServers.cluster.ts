import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { newClusterEnv } from '../support/backing';
import { addWholesaler, client, enteredReceipt, newEmail, signIn, verifiedOwner } from '../support/client';
import { mailServer, serverProcess } from '../support/command';
import { withBacking } from '../support/contents';
import { connectSocket } from '../support/server';

/** Both start at once on an empty database and a missing bucket, so they race to migrate and to make the operator. */
async function twoServers() {
  const smtp = await mailServer();
  const env = { ...(await newClusterEnv()), ...smtp.env };
  const [a, b] = await Promise.all([serverProcess(env), serverProcess(env)]);
  return { a, b, env, smtp, operator: await signIn(a.url) };
}
const at = (server, { token }) => client(server.url, token);
const heard = (socket, event) => socket.heard.filter(([name]) => name === event).map(([, payload]) => payload);

test('a chat runs across two servers, and so do sign-out and the sign-in throttle', async () => {
  const { a, b, env, operator } = await twoServers();
  const owner = at(b, await verifiedOwner(operator));
  const { shop } = await owner.get('/me');
  const [hers, theirs] = [await connectSocket(owner), await connectSocket(operator)];

  // The last is too long for a NOTIFY.
  const bodies = ['하나', '둘', '셋', '🌹'.repeat(1000) + '꽃'.repeat(2000)];
  const acknowledged = await Promise.all(
    bodies.map((body) => hers.emitWithAck('message:send', { id: randomUUID(), body })),
  );
  expect(acknowledged.map(({ error }) => error)).toEqual(bodies.map(() => undefined));
  await expect.poll(() => heard(theirs, 'message:new').map(({ body }) => body)).toEqual(bodies);
  const attachmentUrl = await operator.upload();
  await theirs.emitWithAck('message:send', { id: randomUUID(), body: '네', shopId: shop.id, attachmentUrl });
  await expect.poll(() => heard(hers, 'message:new').at(-1)).toMatchObject({ body: '네', attachmentUrl });
  expect((await owner.get(attachmentUrl)).length).toBeGreaterThan(0);

  const signedOut = once(hers, 'disconnect');
  await at(a, owner).post('/auth/logout');
  await signedOut;

  const guess = { email: newEmail(), password: 'a guess' };
  const guesses = Array.from({ length: 14 }, (_, index) =>
    client([a, b][index % 2].url).send('POST', '/auth/login', guess),
  );
  expect((await Promise.all(guesses)).filter(({ status }) => status === 401)).toHaveLength(10);

  // A server that lost its line to the others has its clients reconnect, since they may have missed events.
  const dropped = once(theirs, 'disconnect');
  await withBacking(env, ({ db }) =>
    db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'LISTEN%'`,
    ),
  );
  expect((await dropped)[0]).toBe('transport close');
  expect(await Promise.all([a.stop(), b.stop()])).toEqual([0, 0]);
});

test('a month that two servers close at once gives each shop one invoice and one e-mail for each wholesaler', async () => {
  const { b, smtp, operator } = await twoServers();
  const operators = [operator, at(b, operator)];
  const both = (work) => Promise.allSettled(operators.map(work));
  const wholesalers = await Promise.all([1, 2, 3].map(() => addWholesaler(operator, { isPartner: true })));
  const owners = await Promise.all([1, 2, 3, 4].map(() => verifiedOwner(operator)));
  for (const owner of owners) {
    const entries = wholesalers.map(({ id }) => ({ wholesalerId: id, purchaseDate: '2026-05-08', amount: 20_000 }));
    await Promise.all(entries.flatMap((entry) => operators.map((each) => enteredReceipt(each, owner, entry))));
  }

  const created = await both((each) => each.post('/invoices', { yearMonth: '2026-05' }));
  expect(created.map(({ value }) => value.items.length)).toEqual([12, 12]);
  const { items } = created[0].value;
  await Promise.all(items.map(({ id }) => both((each) => each.post(`/invoices/${id}/issue`))));
  await Promise.all(items.map(({ id }) => both((each) => each.post(`/invoices/${id}/email`))));

  const listed = async () =>
    (await operators[1].get('/invoices')).items.map(({ status, totalAmount }) => [status, totalAmount]);
  await expect.poll(listed).toEqual(Array(12).fill(['emailed', 40_000]));
  expect(owners.map(({ email }) => smtp.to(email).length)).toEqual([3, 3, 3, 3]);
});
