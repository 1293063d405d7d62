import { idParamsSchema, pageQuerySchema, pageSchema } from '@flower/domain/api';
import {
  entryTaskSchema,
  nextTaskReplySchema,
  nextTaskSchema,
  queuedBatchSchema,
  queuedReceiptSchema,
  queuedShopSchema,
  queueSummarySchema,
  tabQuerySchema,
} from '@flower/domain/queue';
import type { z } from 'zod';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { nextTask, openTask, releaseTask } from './claims';
import { listQueuedBatches, listQueuedReceipts, listQueuedShops, summarizeQueue } from './queue';

const config = { access: 'operator' } as const;
const lane = <Item>(summary: string, item: z.ZodType<Item>) => ({
  config,
  schema: { summary, querystring: pageQuerySchema.extend(tabQuerySchema.shape), response: { 200: pageSchema(item) } },
});

export const queueRoutes: Routes = (api, services) => {
  const { db } = services;

  api.get(
    '/queue',
    { config, schema: { summary: 'How much is waiting, and since when', response: { 200: queueSummarySchema } } },
    () => summarizeQueue(db),
  );
  api.get('/queue/shops', lane('Pending shops, oldest first', queuedShopSchema), ({ query }) =>
    listQueuedShops(db, query),
  );
  api.get('/queue/batches', lane('Open scan batches, oldest first', queuedBatchSchema), ({ query }) =>
    listQueuedBatches(db, query),
  );
  api.get(
    '/queue/receipts',
    lane('Receipts to enter or to look at again, oldest first', queuedReceiptSchema),
    ({ caller, query }) => listQueuedReceipts(db, { ...caller, tab: query.tab }, query),
  );

  api.post(
    '/queue/next',
    {
      config,
      schema: {
        summary: 'Claim the oldest receipt that no other operator has',
        querystring: tabQuerySchema,
        body: nextTaskSchema,
        response: { 200: nextTaskReplySchema },
      },
    },
    ({ caller, query, body }) => nextTask(services, { ...caller, ...query }, body.except),
  );

  api.post(
    '/receipts/:id/claim',
    {
      config,
      schema: {
        summary: 'Open a receipt, taking or renewing the claim on it if it is queued and free',
        params: idParamsSchema,
        querystring: tabQuerySchema,
        response: { 200: entryTaskSchema },
      },
    },
    ({ caller, params, query }) => openTask(services, { ...caller, ...query }, params.id),
  );

  api.delete(
    '/receipts/:id/claim',
    {
      config,
      schema: {
        summary: 'Give a claimed receipt back',
        params: idParamsSchema,
        querystring: tabQuerySchema,
        response: { 200: doneSchema },
      },
    },
    ({ caller, params, query }) => releaseTask(services, { ...caller, ...query }, params.id).then(() => DONE),
  );
};
