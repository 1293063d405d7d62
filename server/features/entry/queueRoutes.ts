import { idParamsSchema, pageQuerySchema, pageSchema } from '@flower/domain/api';
import {
  entryTaskSchema,
  nextTaskSchema,
  queuedBatchSchema,
  queuedReceiptSchema,
  queuedShopSchema,
  queueSummarySchema,
} from '@flower/domain/queue';
import { z } from 'zod';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { nextTask, openTask, releaseTask } from './claims';
import { listQueuedBatches, listQueuedReceipts, listQueuedShops, summarizeQueue } from './queue';

const config = { access: 'operator' } as const;
const lane = <Item>(summary: string, item: z.ZodType<Item>) => ({
  config,
  schema: { summary, querystring: pageQuerySchema, response: { 200: pageSchema(item) } },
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
  api.get('/queue/receipts', lane('Uploaded receipts, oldest first', queuedReceiptSchema), ({ caller, query }) =>
    listQueuedReceipts(db, caller, query),
  );

  api.post(
    '/queue/next',
    {
      config,
      schema: {
        summary: 'Claim the oldest receipt that no other operator has',
        body: nextTaskSchema,
        response: { 200: z.object({ task: entryTaskSchema.nullable() }) },
      },
    },
    async ({ caller, body }) => ({ task: await nextTask(services, caller, body.except) }),
  );

  api.post(
    '/receipts/:id/claim',
    {
      config,
      schema: {
        summary: 'Open a receipt, taking or renewing the claim on it if it is waiting and free',
        params: idParamsSchema,
        response: { 200: entryTaskSchema },
      },
    },
    ({ caller, params }) => openTask(services, caller, params.id),
  );

  api.delete(
    '/receipts/:id/claim',
    {
      config,
      schema: { summary: 'Give a claimed receipt back', params: idParamsSchema, response: { 200: doneSchema } },
    },
    ({ caller, params }) => releaseTask(services, caller, params.id).then(() => DONE),
  );
};
