import { idParamsSchema, pageQuerySchema, pageSchema } from '@flower/domain/api';
import { lookalikeQuerySchema, lookalikeSchema, toldApartSchema } from '@flower/domain/duplicates';
import { entrySchema, rejectionSchema, settlementSchema, splitSchema } from '@flower/domain/entry';
import { receiptChangeSchema } from '@flower/domain/history';
import { receiptDetailSchema } from '@flower/domain/receipts';
import { z } from 'zod';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { found } from '../../db/results';
import { withReceipt } from '../../ledger/receipts/change';
import { enterReceipt, settleReview } from '../../ledger/receipts/entry';
import { listChanges } from '../../ledger/receipts/history';
import { findLookalikes, tellApart } from '../../ledger/receipts/lookalikes';
import { findReceipt } from '../../ledger/receipts/read';
import { rejectReceipt } from '../../ledger/receipts/reject';
import { splitReceipt } from '../../ledger/receipts/split';
import { oneReceipt } from '../receipts/routes';
import { listSoldItems } from './soldItems';

export const entryRoutes: Routes = (api, services) => {
  api.put(
    '/receipts/:id/entry',
    {
      config: { access: 'operator' },
      schema: { summary: 'Enter or correct a receipt', body: entrySchema, ...oneReceipt },
    },
    ({ caller, params, body }) => enterReceipt(services, caller, params.id, body),
  );

  api.post(
    '/receipts/:id/reject',
    {
      config: { access: 'operator' },
      schema: { summary: 'Reject a receipt with a reason', body: rejectionSchema, ...oneReceipt },
    },
    ({ caller, params, body }) => rejectReceipt(services, caller, params.id, body),
  );

  api.post(
    '/receipts/:id/split',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Enter the goods of one tax type, and make a second receipt with the same photo for the rest',
        params: idParamsSchema,
        body: splitSchema,
        response: { 200: z.object({ entered: receiptDetailSchema, rest: receiptDetailSchema }) },
      },
    },
    ({ caller, params, body }) => splitReceipt(services, caller, params.id, body),
  );

  api.post(
    '/receipts/:id/settle',
    {
      config: { access: 'operator' },
      schema: { summary: 'End a review and leave the entry as it is', body: settlementSchema, ...oneReceipt },
    },
    ({ caller, params, body }) => settleReview(services, caller, params.id, body),
  );

  api.post(
    '/receipts/:id/distinct',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Remember that these lookalikes are other papers',
        params: idParamsSchema,
        body: toldApartSchema,
        response: { 200: doneSchema },
      },
    },
    ({ caller, params, body }) =>
      withReceipt(services, caller, params.id, (tx, receipt) => tellApart(tx, receipt, body.distinctFrom)).then(
        () => DONE,
      ),
  );

  api.get(
    '/receipts/:id/lookalikes',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Receipts with the same photo bytes, and saved ones of the same shop, wholesaler and date',
        params: idParamsSchema,
        querystring: lookalikeQuerySchema,
        response: { 200: z.object({ lookalikes: z.array(lookalikeSchema) }) },
      },
    },
    async ({ caller, params, query }) => {
      const receipt = found(await findReceipt(services.db, caller, params.id));
      return { lookalikes: await findLookalikes(services.db, receipt, query) };
    },
  );

  api.get(
    '/receipts/:id/history',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Who changed what, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageSchema(receiptChangeSchema) },
      },
    },
    async ({ caller, params, query }) => {
      const { id } = found(await findReceipt(services.db, caller, params.id));
      return listChanges(services.db, id, query);
    },
  );

  api.get(
    '/wholesalers/:id/sold-items',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'The names of what a wholesaler sold lately, the most frequent first',
        params: idParamsSchema,
        response: { 200: z.object({ names: z.array(z.string()) }) },
      },
    },
    async ({ params }) => ({ names: await listSoldItems(services.db, params.id) }),
  );
};
