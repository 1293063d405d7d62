import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { OPERATOR } from '../../server/__tests__/support/client';

const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** Runs the built server on a free port and a temporary data folder. It inherits none of the shell's settings. */
export async function launchServer(env = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'flower-e2e-'));
  let child;

  const server = {
    url: '',
    dataDir,
    /** Everything it has printed. */
    output: '',
    /** After `stop`, starts again on the same port and data. */
    async start(moreEnv = {}) {
      child = spawn(process.execPath, [CLI, 'serve'], {
        cwd: dataDir,
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
          PATH: process.env.PATH,
          READER_MODELS: 'off',
          MONTHLY_FORMS: 'off',
          PORT: server.url ? new URL(server.url).port : '0',
          DATA_DIR: dataDir,
          OPERATOR_EMAIL: OPERATOR.email,
          OPERATOR_PASSWORD: OPERATOR.password,
          ...env,
          ...moreEnv,
        },
      });
      server.url = await new Promise((resolve, reject) => {
        child.once('exit', (code) => reject(new Error(`The server exited with ${code}`)));
        child.stdout.on('data', (chunk) => {
          server.output += chunk;
          const url = /Listening on (\S+)/.exec(chunk)?.[1];
          if (url) resolve(url);
        });
      });
    },
    async stop(signal = 'SIGTERM') {
      if (child.kill(signal)) await once(child, 'exit');
    },
    async restart() {
      await server.stop();
      await server.start();
    },
    async dispose() {
      await server.stop('SIGKILL');
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
}
