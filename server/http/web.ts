import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../paths';

/** Serves the app's web build under /app. A path that is no file is one of the app's routes. */
export async function mountWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: packagePath('dist/web'), serve: false });
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/app', (_request, reply) => reply.sendFile('index.html'));
  app.get<{ Params: { '*': string } }>('/app/*', ({ params: { '*': path } }, reply) => {
    // Bundles and assets carry a hash of their content in their name.
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  });
}
