import { idParamsSchema, pageQuerySchema, pageSchema } from '@flower/domain/api';
import {
  itemDecisionSchema,
  itemPairsSchema,
  itemQuerySchema,
  knownItemsSchema,
  newItemDecisionSchema,
  usualItemSchema,
  usualQuerySchema,
} from '@flower/domain/items';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { listPairs, searchItems } from './catalogue';
import { decideItems, listDecisions, undoDecision } from './decisions';
import { usualItem } from './usual';

const config = { access: 'operator' } as const;

export const itemRoutes: Routes = (api, services) => {
  const { db } = services;

  api.get(
    '/items',
    {
      config,
      schema: {
        summary: 'Search the catalogue: the 200 most widely bought items that match',
        querystring: itemQuerySchema,
        response: { 200: knownItemsSchema },
      },
    },
    async ({ query }) => ({ items: await searchItems(db, query.q) }),
  );

  api.get(
    '/items/usual',
    {
      config,
      schema: {
        summary: "An item's usual unit and prices, for checking a shop's entry",
        querystring: usualQuerySchema,
        response: { 200: usualItemSchema },
      },
    },
    ({ query }) => usualItem(db, query.shopId, query.item),
  );

  api.get(
    '/items/pairs',
    { config, schema: { summary: 'Items that are probably the same', response: { 200: itemPairsSchema } } },
    async () => ({ items: await listPairs(db) }),
  );

  api.get(
    '/items/decisions',
    {
      config,
      schema: {
        summary: 'Merges, and pairs kept apart, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(itemDecisionSchema) },
      },
    },
    ({ query }) => listDecisions(db, query),
  );

  api.post(
    '/items/decisions',
    {
      config,
      schema: {
        summary: 'Merge an item into another, or keep the two apart; no receipt changes',
        body: newItemDecisionSchema,
        response: { 200: itemDecisionSchema },
      },
    },
    ({ caller, body }) => decideItems(services, caller, body),
  );

  api.delete(
    '/items/decisions/:id',
    { config, schema: { summary: 'Undo a decision', params: idParamsSchema, response: { 200: doneSchema } } },
    ({ caller, params }) => undoDecision(services, caller, params.id).then(() => DONE),
  );
};
