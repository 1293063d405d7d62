import { idParamsSchema, pageSchema } from '@flower/domain/api';
import { shopInputSchema, shopPatchSchema, shopQuerySchema, shopReviewSchema, shopSchema } from '@flower/domain/shops';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { createShop, isNumberTaken, listShops, readShop, reviewShop, updateShop } from './shops';

const oneShop = { params: idParamsSchema, response: { 200: shopSchema } };

export const shopRoutes: Routes = (api, services) => {
  api.post(
    '/shops',
    {
      config: { access: 'owner' },
      schema: { summary: 'Submit a shop for verification', body: shopInputSchema, response: { 200: shopSchema } },
    },
    ({ caller, body }) => createShop(services, caller, body),
  );

  api.get(
    '/shops',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Shops, oldest first',
        querystring: shopQuerySchema,
        response: { 200: pageSchema(shopSchema) },
      },
    },
    ({ query }) => listShops(services.db, query),
  );

  api.get(
    '/shops/:id',
    { config: { access: 'signedIn' }, schema: { summary: 'One shop', ...oneShop } },
    ({ caller, params }) => readShop(services.db, caller, params.id),
  );

  api.get(
    '/shops/:id/number-check',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "Whether another verified shop has this shop's registration number",
        params: idParamsSchema,
        response: { 200: z.object({ taken: z.boolean() }) },
      },
    },
    async ({ caller, params }) => ({
      taken: await isNumberTaken(services.db, await readShop(services.db, caller, params.id)),
    }),
  );

  api.patch(
    '/shops/:id',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "Change a shop's details; a rejected shop returns to pending",
        body: shopPatchSchema,
        ...oneShop,
      },
    },
    ({ caller, params, body }) => updateShop(services, caller, params.id, body),
  );

  api.post(
    '/shops/:id/review',
    {
      config: { access: 'operator' },
      schema: { summary: 'Verify or reject a shop', body: shopReviewSchema, ...oneShop },
    },
    ({ caller, params, body }) => reviewShop(services, caller, params.id, body),
  );
};
