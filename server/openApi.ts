import Fastify from 'fastify';
import { mountApi } from './core/http/api';
import type { Services } from './core/services';
import { ROUTES } from './features';
import { readSettings } from './settings';

/** What a running server publishes at `/openapi.json`. No call is answered, so it needs no database or store. */
export async function describeApi(): Promise<object> {
  const api = Fastify();
  await mountApi(api, { settings: readSettings({}) } as Services, ROUTES);
  await api.ready();
  return api.swagger();
}
