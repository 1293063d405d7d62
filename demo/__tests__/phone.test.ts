import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { packagePath } from '../../server/paths';
import { demoSettings } from '../settings';

test('the phone is served by the demo and by nothing else, which starts before Expo does', async () => {
  // A checkout in which the script can start only these two stand-ins.
  const root = await mkdtemp(join(tmpdir(), 'phone-'));
  onTestFinished(() => rm(root, { recursive: true }));
  await mkdir(join(root, 'mobile'));
  for (const file of ['package.json', 'scripts/phone.js', 'scripts/steps.js'])
    await cp(packagePath(file), join(root, file));
  const demo = "console.log('demo', process.env.PORT); process.on('message', () => {}); process.send('ready');";
  await writeFile(join(root, 'scripts/demo.js'), demo);
  await writeFile(join(root, 'npx'), '#!/bin/sh\necho "$@"\n', { mode: 0o755 });

  const env = { PATH: root + delimiter + process.env.PATH };
  const { stdout } = await promisify(execFile)(process.execPath, ['scripts/phone.js'], { cwd: root, env });
  expect(stdout).toBe('demo 4000\nexpo start --lan --go\n');
});

test("the demo keeps to its own folder and mailbox, whatever a real server's settings in the environment say", () => {
  onTestFinished(() => vi.unstubAllEnvs());
  vi.stubEnv('DATA_DIR', './data');
  vi.stubEnv('DATABASE_URL', 'postgres://127.0.0.1/real');
  vi.stubEnv('SMTP_URL', 'smtp://127.0.0.1:25');
  const settings = demoSettings(2525, 'demo-password');
  expect(settings).toMatchObject({ DATA_DIR: packagePath('demo-data'), SMTP_URL: 'smtp://127.0.0.1:2525' });
  expect(settings.DATABASE_URL).toBeUndefined();
});
