import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { client, OPERATOR, signIn } from './support/client';
import { runCommand, scratchFolder, serverProcess } from './support/command';
import { connectSocket } from './support/server';

test('--help lists the commands, and a wrong command line or setting is explained', async () => {
  const help = await runCommand(['--help']);
  expect(help).toMatchObject({
    code: 0,
    output: expect.stringMatching(/serve[^]*backup[^]*restore[^]*reset-password/),
  });
  expect(await runCommand(['backup'])).toMatchObject({ code: 2, output: expect.stringContaining('backup <folder>') });
  expect(await runCommand(['serve'], { PORT: 'x' })).toEqual({
    code: 1,
    output: 'PORT must be a whole number from 0 to 65535.\n',
  });
});

test('a command given the wrong data folder says so and makes nothing', async () => {
  const folder = scratchFolder();
  for (const args of [
    ['backup', join(folder, 'backup')],
    ['reset-password', OPERATOR.email],
  ]) {
    expect((await runCommand(args, { DATA_DIR: join(folder, 'typo') })).output).toMatch('There is no database in');
  }
  expect(readdirSync(folder)).toEqual([]);
});

test('reset-password works with the server running or not, and stopping lets a request finish', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const newPassword = async () =>
    (await runCommand(['reset-password', OPERATOR.email.toUpperCase()], env)).output.trim().split(' ').at(-1);
  const server = await serverProcess(env);
  const before = await signIn(server.url);
  expect(await runCommand(['serve'], env)).toMatchObject({ code: 1, output: expect.stringMatching('Another server') });
  expect(await runCommand(['reset-password', 'nobody@example.com'], env)).toMatchObject({
    code: 1,
    output: expect.stringMatching('No account'),
  });

  const credentials = { ...OPERATOR, password: await newPassword() };
  expect((await before.send('GET', '/me')).status).toBe(401);
  expect((await client(server.url).send('POST', '/auth/login', OPERATOR)).status).toBe(401);
  const socket = await connectSocket(await signIn(server.url, credentials));

  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const underWay = request(`${server.url}/auth/login`, { method: 'POST', headers });
  await once(underWay, 'continue');
  const [exited, dropped] = [server.stop(), once(socket, 'disconnect')];
  expect((await dropped)[0]).toBe('transport close');
  const [response] = await once(underWay.end(JSON.stringify(credentials)), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toBe(0);

  const password = await newPassword();
  expect((await signIn((await serverProcess(env)).url, { ...OPERATOR, password })).token).toBeTruthy();
});
