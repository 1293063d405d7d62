import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { describeProblem, PROBLEMS } from '@flower/domain/problems';
import type { FastifyError, FastifyReply } from 'fastify';
import { createHash } from 'node:crypto';
import type { Api } from '../../core/http/api';
import { asRefusal, routeOf } from '../../core/http/errors';
import type { Html } from '../../templates/html';
import { problemPage, SCRIPT, STYLE } from '../../templates/requestPage/frame';

const hashOf = (source: string): string => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export function sendPage(reply: FastifyReply, page: Html): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(page.markup);
}

/** Sets a scope up for plain pages whose address is a secret: HTML forms come in, and errors go out as Korean pages. */
export async function servePlainPages(scope: Api): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [hashOf(STYLE)],
        scriptSrc: [hashOf(SCRIPT)],
        imgSrc: ["'self'", 'data:'],
        connectSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    referrerPolicy: { policy: 'no-referrer' },
    strictTransportSecurity: { includeSubDomains: false },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await scope.register(compress, { encodings: ['gzip'], globalDecompression: false });
  scope.addHook('onSend', async (_request, reply) => {
    reply.header('x-robots-tag', 'noindex, nofollow');
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  });

  scope.removeContentTypeParser('application/x-www-form-urlencoded');
  scope.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  scope.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, detail } = asRefusal(error);
    const { status } = PROBLEMS[code];
    if (status >= 500) request.log.error({ err: error, route: routeOf(request) }, 'request failed');
    const page = problemPage(describeProblem(code, 'ko', detail.params), request.linkHolder?.path);
    return sendPage(reply.code(status).removeHeader('content-disposition'), page);
  });
}
