import { io } from 'socket.io-client';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startServer } from '../../server';
import { readSettings } from '../../settings';
import { CLUSTER, newClusterEnv, openTestBacking } from './backing';
import { client, OPERATOR, signIn } from './client';

export const TEST_ENV = {
  PORT: '0',
  LOG_LEVEL: 'error',
  READER_MODELS: 'off',
  MONTHLY_FORMS: 'off',
  OPERATOR_EMAIL: OPERATOR.email,
  OPERATOR_PASSWORD: OPERATOR.password,
};

/**
 * Runs the real server on loopback for one test file. By the first test the result has `url`, `services`, and the
 * clients `operator` and `stranger`. `env` may be a function, for settings that an earlier `beforeAll` produces.
 */
export function useServer(env = {}, log?) {
  const context = {};
  beforeAll(async () => {
    const own = typeof env === 'function' ? await env() : env;
    const settings = readSettings({ ...TEST_ENV, ...(CLUSTER && (await newClusterEnv())), ...own });
    const server = await startServer(settings, await openTestBacking(settings), log);
    Object.assign(context, server, { operator: await signIn(server.url), stranger: client(server.url) });
  });
  afterAll(() => context.close?.());
  return context;
}

/** A connected socket for the length of the test, with every event it has received in `heard` as `[name, payload]`. */
export async function connectSocket({ url, token }) {
  const socket = Object.assign(
    io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true }),
    { heard: [] },
  );
  onTestFinished(() => void socket.close());
  socket.onAny((name, payload) => socket.heard.push([name, payload]));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return socket;
}
