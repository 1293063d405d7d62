import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../../paths';

const SELF = "'self'";
/** Photos and PDFs are fetched with the token and then shown from memory. */
const IN_MEMORY = ['blob:', 'data:'];

/** It never upgrades requests to https: a server on a local network may have none. */
const CONTENT_POLICY = {
  defaultSrc: [SELF],
  scriptSrc: [SELF],
  // React Native for Web writes its styles at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, ...IN_MEMORY],
  mediaSrc: ['blob:'],
  connectSrc: [SELF, ...IN_MEMORY],
  frameSrc: ['blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

/** Serves the app's web build under /app. A path that is no file is one of the app's routes. */
export async function mountWebApp(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: { includeSubDomains: false },
    // Browsers complain of these two over plain http.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
    reply.header('vary', 'accept-encoding');
  });
  await app.register(fastifyStatic, { root: packagePath('dist/web'), serve: false, preCompressed: true });

  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/app', (_request, reply) => reply.sendFile('index.html'));
  app.get<{ Params: { '*': string } }>('/app/*', ({ params: { '*': path } }, reply) => {
    // Bundles and assets carry a hash of their content in their name.
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  });
}
