import { sql } from 'drizzle-orm';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newClusterEnv } from '../server/__tests__/support/backing';
import { client } from '../server/__tests__/support/client';
import { startPostgres, startSeaweed } from '../server/__tests__/support/cluster';
import { mailServer, serverProcess } from '../server/__tests__/support/command';
import { withBacking } from '../server/__tests__/support/contents';
import { startTrade } from '../server/__tests__/support/trade';

let postgres, seaweed;
beforeAll(async () => {
  postgres = await startPostgres();
  seaweed = await startSeaweed();
});
afterAll(() => Promise.all([postgres?.dispose(), seaweed?.dispose()]));

async function tradeOnTwoServers() {
  const smtp = await mailServer();
  // With so few connections, one that leaked at each cut would soon stop the server.
  const env = { ...(await newClusterEnv({ ...postgres.env, ...seaweed.env })), ...smtp.env, DATABASE_CONNECTIONS: '3' };
  const servers = await Promise.all([serverProcess(env), serverProcess(env)]);
  const trade = await startTrade(
    servers.map(({ url }) => url),
    smtp,
  );
  await trade.carryOn(50);
  return { smtp, env, servers, trade };
}

async function finish(trade) {
  await trade.carryOn(50);
  const outcome = await trade.finish();
  console.log(outcome);
  return outcome;
}

test('database connections cut 40 times, then the database killed', async () => {
  const { env, servers, trade } = await tradeOnTwoServers();
  await withBacking(env, async ({ db }) => {
    for (let cut = 0; cut < 40; cut += 1) {
      await db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`);
      await trade.carryOn(3 + (cut % 9));
    }
  });
  await postgres.kill();
  expect(await client(servers[0].url).send('GET', '/health')).toMatchObject({
    status: 503,
    body: { code: 'unavailable' },
  });
  await pause(3000);
  await postgres.start();
  const { setbacks, repeatedMails } = await finish(trade);
  expect([Object.keys(setbacks), repeatedMails]).toEqual([['unavailable'], 0]);
});

test('the file store killed', async () => {
  const { trade } = await tradeOnTwoServers();
  await seaweed.kill();
  await trade.carryOn(() => trade.setbacks.unavailable > 10);
  expect((await trade.owners[0].get('/receipts')).items.length).toBeGreaterThan(0);
  await seaweed.start();
  const { setbacks, repeatedMails } = await finish(trade);
  expect([Object.keys(setbacks), repeatedMails]).toEqual([['unavailable'], 0]);
});

test('the mail server down', async () => {
  const { smtp, trade } = await tradeOnTwoServers();
  await smtp.close();
  await trade.carryOn(100);
  const { invoiceId } = trade.purchases.at(-1);
  expect((await trade.operator.get(`/invoices/${invoiceId}`)).status).toBe('issued');
  const sending = async () => (await trade.operator.get('/mail/status')).sending;
  await expect.poll(sending).toMatchObject({ state: 'paused' });
  const [before, back] = [smtp.to, await mailServer({ port: smtp.port })];
  smtp.to = (address) => [...before(address), ...back.to(address)];
  expect((await finish(trade)).setbacks).toEqual({});
  expect((await sending()).state).toBe('working');
});
