import { Refusal } from '@flower/domain/problems';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { prepareFirstOperator } from './accounts/firstOperator';
import type { Backing } from './backing';
import { JOBS, ROUTES, SOCKET_EVENTS } from './features';
import { mountApi } from './http/api';
import { sendError } from './http/errors';
import { mountWebApp } from './http/web';
import { createJobs } from './jobs';
import { createLive } from './live/live';
import type { Services } from './services';
import type { Settings } from './settings';

const MAINTENANCE_INTERVAL_MS = 10 * 60_000;

export interface RunningServer {
  url: string;
  /** The one-time link that creates the first operator, while there is none. */
  setupUrl?: string;
  services: Services;
  close: () => Promise<void>;
}

/** Many clients send the JSON content type on calls that have no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

/** Serves the API, the socket and the web app on one port. Closing the server closes the backing. */
export async function startServer(settings: Settings, backing: Backing): Promise<RunningServer> {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
  });
  const jobs = createJobs(() => services);
  const live = createLive(app.server, () => services, SOCKET_EVENTS);
  const services: Services = { settings, db: backing.db, store: backing.store, live, jobs, log: app.log };

  acceptEmptyJson(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found'), request, reply));
  app.register((api) => mountApi(api, services, ROUTES));
  app.register(mountWebApp);
  // Fastify would wait for the sockets for ever. Closing the transport lets clients reconnect by themselves.
  app.addHook('preClose', async () => void live.io.engine.close());
  app.addHook('onClose', () => jobs.stop().then(backing.close));

  const setupCode = await prepareFirstOperator(services);
  const url = await app.listen({ port: settings.PORT, host: settings.HOST });
  const { maintain } = backing;
  jobs.start([
    ...JOBS,
    ...(maintain ? [{ name: 'maintain database', everyMs: MAINTENANCE_INTERVAL_MS, run: maintain }] : []),
  ]);
  return { url, setupUrl: setupCode && `${url}/app/setup?code=${setupCode}`, services, close: () => app.close() };
}
