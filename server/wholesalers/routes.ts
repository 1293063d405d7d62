import { pageSchema } from '@flower/domain/api';
import { wholesalerInputSchema, wholesalerQuerySchema, wholesalerSchema } from '@flower/domain/wholesalers';
import type { Routes } from '../http/api';
import { createWholesaler, listWholesalers } from './wholesalers';

export const wholesalerRoutes: Routes = (api, services) => {
  api.get(
    '/wholesalers',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Wholesalers by name',
        querystring: wholesalerQuerySchema,
        response: { 200: pageSchema(wholesalerSchema) },
      },
    },
    ({ query }) => listWholesalers(services.db, query),
  );

  api.post(
    '/wholesalers',
    {
      config: { access: 'operator' },
      schema: { summary: 'Add a wholesaler', body: wholesalerInputSchema, response: { 200: wholesalerSchema } },
    },
    ({ body }) => createWholesaler(services, body),
  );
};
