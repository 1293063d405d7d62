import { execFileSync, spawnSync } from 'node:child_process';
import { rmSync, statfsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { client, newEmail, PASSWORD, signIn } from '../server/__tests__/support/client';
import {
  CLI,
  launchServer,
  mailServer,
  runCommand,
  scratchFolder,
  serverProcess,
} from '../server/__tests__/support/command';
import { startTrade } from '../server/__tests__/support/trade';

/** A small disk and a second container are made with Linux's user namespaces, which need no privileges. */
const hasNamespaces = spawnSync('unshare', ['-Urmn', 'true']).status === 0;
const REFUSED = { code: 1, output: expect.stringMatching(/^Another server is using/) };

test('of six servers started at once on one folder, one runs, and a stall does not cost it the folder', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const servers = Array.from({ length: 6 }, () => launchServer(env));
  const starts = await Promise.allSettled(servers.map((server) => server.printed(/Listening on (\S+)\n/)));
  const winner = starts.findIndex(({ value }) => value);
  expect(servers.filter((_, index) => index !== winner).map(({ output }) => output)).toEqual(
    Array(5).fill(REFUSED.output),
  );
  servers[winner].child.kill('SIGSTOP');
  expect(await runCommand(['serve'], env)).toEqual(REFUSED);
  servers[winner].child.kill('SIGCONT');
  expect((await signIn(starts[winner].value[1])).token).toBeTruthy();
});

test.runIf(hasNamespaces)('a second server in another network namespace, as in another container', async () => {
  const env = { DATA_DIR: scratchFolder() };
  await serverProcess(env);
  expect(await runCommand(['serve'], env, ['unshare', '-Urn', ...CLI])).toEqual(REFUSED);
});

test.runIf(hasNamespaces)('the disk nearly full, then full to the last byte', async () => {
  const [DATA_DIR, smtp] = [scratchFolder(), await mailServer()];
  const onSmallDisk = [
    'unshare',
    '-Urm',
    'sh',
    '-c',
    'mount -t tmpfs -o size=256m small "$DATA_DIR" && exec "$@"',
    'sh',
  ];
  const server = await serverProcess({ DATA_DIR, ...smtp.env }, [...onSmallDisk, ...CLI]);
  const disk = `/proc/${server.child.pid}/root${DATA_DIR}`;
  const fill = (name, leaveBytes) => {
    const { bavail, bsize } = statfsSync(disk);
    execFileSync('fallocate', ['-l', String(bavail * bsize - leaveBytes), join(disk, name)]);
  };
  const trade = await startTrade([server.url], smtp);
  await trade.carryOn(50);

  fill('most', 20 * 2 ** 20);
  await trade.carryOn(() => trade.setbacks.storage_full > 10);
  const owner = await signIn(server.url, { email: trade.owners[0].email, password: PASSWORD });
  expect((await owner.get('/receipts')).items.length).toBeGreaterThan(0);

  // Writes go on until the database itself has nowhere left for its log.
  fill('rest', 0);
  const refusals = new Set();
  const signedUp = [];
  for (let tries = 0; !server.output.includes('The embedded database stopped'); tries += 1) {
    expect(tries).toBeLessThan(20_000);
    const credentials = { email: newEmail(), password: PASSWORD };
    const { status, body } = await (tries % 200 === 0
      ? client(server.url).send('POST', '/auth/signup', credentials)
      : trade.operator.send('POST', '/wholesalers', { name: newEmail(), marketName: '양재', isPartner: false }));
    if (status !== 200) refusals.add(`${status} ${body.code}`);
    else if (body.token) signedUp.push(credentials);
  }
  expect([...refusals]).toEqual(['503 storage_full']);

  for (const name of ['most', 'rest']) rmSync(join(disk, name));
  await trade.carryOn(50);
  for (const credentials of signedUp) await signIn(server.url, credentials);
  console.log(await trade.finish());
});
