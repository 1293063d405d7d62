// Runs the built command line as real processes. They inherit none of the shell's settings.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { packagePath } from '../../paths';
import { OPERATOR } from './client';
import { startSmtp } from './smtp';

export const CLI = [process.execPath, packagePath('dist/cli.js')];

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'flower-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a process. `output` is all that it has printed, and `exited` resolves to its exit code. */
export function launch([program, ...args], env = {}, options = {}) {
  const child = spawn(program, args, {
    env: { PATH: process.env.PATH, READER_MODELS: 'off', MONTHLY_FORMS: 'off', ...env },
    ...options,
  });
  const running = {
    child,
    output: '',
    exited: once(child, 'close').then(([code]) => code),
    stop: (signal = 'SIGTERM') => (child.kill(signal), running.exited),
    /** Resolves to the match once the output has one. */
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const check = () => pattern.test(running.output) && resolve(pattern.exec(running.output));
        for (const stream of [child.stdout, child.stderr]) stream.on('data', check);
        running.exited.then((code) => reject(new Error(`${program} exited with ${code}:\n${running.output}`)), reject);
        check();
      }),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (running.output += text));
  return running;
}

/** The command line, for no longer than the test. */
export function launchCommand(args, env, cli = CLI) {
  const running = launch([...cli, ...args], env);
  onTestFinished(() => running.stop('SIGKILL'));
  return running;
}

export async function runCommand(args, env = {}, cli = CLI) {
  const running = launchCommand(args, env, cli);
  return { code: await running.exited, output: running.output };
}

export function launchServer(env, cli = CLI) {
  const operator = { OPERATOR_EMAIL: OPERATOR.email, OPERATOR_PASSWORD: OPERATOR.password };
  return launchCommand(['serve'], { PORT: '0', ...operator, ...env }, cli);
}

/** Resolves once the server listens, with its `url`. */
export async function serverProcess(env, cli = CLI) {
  const running = launchServer(env, cli);
  const [, url] = await running.printed(/^Listening on (\S+)\n/m);
  return Object.assign(running, { url });
}

/** A mail server for the length of the test, with the settings that point at it in `env`. */
export async function mailServer(options?) {
  const smtp = await startSmtp(options);
  onTestFinished(smtp.close);
  return { ...smtp, env: { SMTP_URL: smtp.url, MAIL_FROM: 'invoices@example.com' } };
}
