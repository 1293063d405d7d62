import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { errorSchema } from '@flower/domain/api';
import { Refusal } from '@flower/domain/problems';
import { sql } from 'drizzle-orm';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { checkAccess, type Access } from '../access';
import type { Caller, LinkHolder } from '../actors';
import { findLinkHolder } from '../links';
import type { Services } from '../services';
import { bearerToken, findCaller } from '../sessions';
import { addressOf } from './address';
import { queueUploads } from './uploadQueue';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Unset on routes that are open to anyone, or to a link. */
    caller: Caller;
    /** Set only on routes with the access `link`. */
    linkHolder: LinkHolder;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
export type Routes = (api: Api, services: Services) => void;

/** The reply of a call that has no record to return. */
export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

/** Checks a reply and drops the fields that its schema does not name. The schema is compiled when first used. */
function replySerializer({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) => {
    const { data, error } = (compiled ??= z.compile(schema)).safeParse(reply);
    if (error) throw new Error('A reply does not match its schema', { cause: error });
    return JSON.stringify(data);
  };
}

async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Flower Receipts', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const access = document.route.config?.access;
      const response = { ...(document.schema?.response as object), '4xx': errorSchema };
      const described = {
        security: access === 'anyone' || access === 'link' ? [] : [{ bearer: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...document, schema: { ...document.schema, response, ...described } });
    },
  });
  api.get('/openapi.json', { config: { access: 'anyone' }, schema: { summary: 'This description' } }, () =>
    api.swagger(),
  );
}

/** Mounts the routes behind sign-in, role and rate checks. A route that does not state its `access` stops the start. */
export async function mountApi(api: Api, services: Services, routes: Routes[]): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(replySerializer);
  api.decorateRequest('caller');
  api.decorateRequest('linkHolder');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} must state its access`);
  });
  api.addHook('onRoute', queueUploads());
  await api.register(rateLimit, {
    global: false,
    max: services.settings.REQUESTS_PER_MINUTE,
    keyGenerator: (request) => request.caller?.userId ?? request.linkHolder?.recordId ?? addressOf(request),
    errorResponseBuilder: () => new Refusal('too_often'),
  });
  // In this order, so that a call is counted against its account, and counted even if it is then refused.
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'link') {
      request.linkHolder = (await findLinkHolder(services.db, (request.params as { token: string }).token))!;
    } else if (access !== 'anyone') {
      request.caller = (await findCaller(services.db, bearerToken(request.headers.authorization)))!;
    }
  });
  api.addHook('onRequest', api.rateLimit());
  api.addHook('onRequest', async ({ routeOptions, caller, linkHolder }) => {
    const { access = 'operator' } = routeOptions.config;
    if (access === 'link' && !linkHolder) throw new Refusal('link_dead');
    if (access !== 'anyone') checkAccess(access, linkHolder ?? caller);
  });
  // A call whose fields are all optional may come with no body, and a blank query parameter is one left out.
  api.addHook('preValidation', async (request) => {
    if (request.method !== 'GET') request.body ??= {};
    request.query = Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''));
  });

  await api.register(multipart);
  await publishOpenApi(api);

  api.get(
    '/health',
    { config: { access: 'anyone' }, schema: { summary: 'Whether the server is ready', response: { 200: doneSchema } } },
    async () => {
      await services.db.execute(sql`select 1`);
      return DONE;
    },
  );
  for (const mount of routes) mount(api, services);
}
