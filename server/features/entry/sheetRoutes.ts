import { idParamsSchema } from '@flower/domain/api';
import { receiptDetailSchema, receiptSchema } from '@flower/domain/receipts';
import { joinSchema, partingSchema, turnSchema } from '@flower/domain/sheets';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { found } from '../../db/results';
import { findReceipt } from '../../ledger/receipts/read';
import { joinReceipts, partReceipt } from '../../ledger/receipts/regroup';
import { turnSheet } from '../../ledger/receipts/turns';
import { oneReceipt } from '../receipts/routes';
import { findNeighbours } from './neighbours';

const config = { access: 'operator' } as const;

export const sheetRoutes: Routes = (api, services) => {
  api.get(
    '/receipts/:id/neighbours',
    {
      config,
      schema: {
        summary: "The shop's receipts of the same batch, week or day of sending: up to 200, the closest sent first",
        params: idParamsSchema,
        response: { 200: z.object({ neighbours: z.array(receiptSchema) }) },
      },
    },
    async ({ caller, params }) => {
      const receipt = found(await findReceipt(services.db, caller, params.id));
      return { neighbours: await findNeighbours(services.db, receipt) };
    },
  );

  api.post(
    '/receipts/:id/join',
    {
      config,
      schema: {
        summary: "Take another receipt's sheets onto this one, and remove it",
        body: joinSchema,
        ...oneReceipt,
      },
    },
    ({ caller, params, body }) => joinReceipts(services, caller, params.id, body),
  );

  api.post(
    '/receipts/:id/part',
    {
      config,
      schema: {
        summary: 'Make a receipt of their own of the sheets that are another paper',
        params: idParamsSchema,
        body: partingSchema,
        response: { 200: z.object({ kept: receiptDetailSchema, parted: receiptDetailSchema }) },
      },
    },
    ({ caller, params, body }) => partReceipt(services, caller, params.id, body),
  );

  api.put(
    '/receipts/:id/turn',
    { config, schema: { summary: 'Remember which way up a sheet is read', body: turnSchema, ...oneReceipt } },
    ({ caller, params, body }) => turnSheet(services, caller, params.id, body),
  );
};
