import { Refusal } from '@flower/domain/problems';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Backing } from './backing';
import { mountApi } from './core/http/api';
import { routeOf, sendError } from './core/http/errors';
import { createPrecedence } from './core/http/precedence';
import { mountWebApp } from './core/http/web';
import { createJobs } from './core/jobs';
import { createLive } from './core/live/live';
import type { Services } from './core/services';
import { UPKEEP_INTERVAL_MS } from './db/embedded/upkeep';
import { JOBS, REACTIONS, ROUTES, SOCKET_EVENTS } from './features';
import { prepareFirstOperator } from './features/accounts/firstOperator';
import { prepareReader } from './features/reading/tasks';
import { createLog } from './log';
import { reasonOf } from './outage';
import { StartError, type Settings } from './settings';

/** To send a whole request: long enough for the largest photo on a poor mobile line. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;
const SILENCE_TIMEOUT_MS = 3 * 60_000;
/** How long requests under way may take once the server is told to stop. */
const DRAIN_MS = 8000;

export interface RunningServer {
  url: string;
  /** The one-time link that creates the first operator, while there is none. */
  setupUrl?: string;
  services: Services;
  close: () => Promise<void>;
}

/** Many clients send the JSON or the form content type on calls that have no body. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(body === '' ? null : new Refusal('wrong_content_type')),
  );
}

function createApp(settings: Settings, log: FastifyBaseLogger): FastifyInstance {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    return503OnClosing: false,
  });
  acceptEmptyBodies(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found'), request, reply));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  if (settings.LOG_LEVEL === 'debug') {
    app.addHook('onResponse', async (request, { statusCode, elapsedTime }) =>
      request.log.debug({ route: routeOf(request), statusCode, ms: Math.round(elapsedTime) }, 'request'),
    );
  }
  return app;
}

/** Lets the requests under way finish. Node would also wait for connections that are merely kept alive. */
async function drain(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close().finally(() => [sweep, deadline].forEach(clearTimeout));
}

/** Serves the API, the socket and the web app on one port. Closing the server, or failing to start, closes the backing. */
export async function startServer(
  settings: Settings,
  backing: Backing,
  log: Logger = createLog(settings.LOG_LEVEL),
): Promise<RunningServer> {
  const app = createApp(settings, log);
  const jobs = createJobs(() => services);
  const live = createLive(app.server, () => services, SOCKET_EVENTS);
  const { db, store } = backing;
  const precedence = createPrecedence();
  const giveWay = (): Promise<void> => backing.giveWay().then(precedence.rest);
  const publicUrl = (): string => settings.PUBLIC_URL?.replace(/\/+$/, '') ?? app.listeningOrigin;
  const services: Services = {
    settings,
    db,
    giveWay,
    standAside: precedence.standAside,
    store,
    live,
    jobs,
    reactions: REACTIONS,
    publicUrl,
    log,
  };

  app.addHook('onRequest', (_request, reply, done) => precedence.admit(reply.raw, done));
  app.register((api) => mountApi(api, services, ROUTES));
  app.register(mountWebApp);
  // Fastify would wait for the sockets for ever. Closing the transport lets clients reconnect by themselves.
  app.addHook('preClose', async () => void live.io.engine.close());
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> =>
    (closing ??= drain(app).then(jobs.stop).then(precedence.close).then(backing.close));

  try {
    prepareReader(settings);
    await backing.relay?.(live.io, log);
    const setupCode = await prepareFirstOperator(services);
    await app.ready();
    const url = await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error: unknown) => {
      throw new StartError(
        `Cannot listen on ${settings.HOST}:${settings.PORT}. Check HOST and PORT. (${reasonOf(error)})`,
      );
    });
    const { maintain } = backing;
    jobs.start([
      ...JOBS,
      ...(maintain ? [{ name: 'maintain database', everyMs: UPKEEP_INTERVAL_MS, run: maintain }] : []),
    ]);
    return { url, setupUrl: setupCode && `${url}/app/setup?code=${setupCode}`, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
