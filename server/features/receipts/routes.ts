import { idParamsSchema, pageSchema } from '@flower/domain/api';
import {
  newReceiptSchema,
  receiptDetailSchema,
  receiptPatchSchema,
  receiptQuerySchema,
  receiptSchema,
} from '@flower/domain/receipts';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { amendReceipt, deleteReceipt, rescanReceipt } from '../../ledger/receipts/amend';
import { readReceipt } from '../../ledger/receipts/read';
import { registerReceipt } from '../../ledger/receipts/register';
import { listReceipts } from './list';

export const oneReceipt = { params: idParamsSchema, response: { 200: receiptDetailSchema } };

export const receiptRoutes: Routes = (api, services) => {
  api.post(
    '/receipts',
    {
      config: { access: 'verifiedOwner' },
      schema: {
        summary: 'Register a photographed receipt; the same id again returns the same receipt',
        body: newReceiptSchema,
        response: { 200: receiptSchema },
      },
    },
    ({ caller, body }) => registerReceipt(services, caller, body),
  );

  api.get(
    '/receipts',
    {
      config: { access: 'verified' },
      schema: {
        summary: 'Receipts, newest purchase first',
        querystring: receiptQuerySchema,
        response: { 200: pageSchema(receiptSchema) },
      },
    },
    ({ caller, query }) => listReceipts(services.db, caller, query),
  );

  api.get(
    '/receipts/:id',
    { config: { access: 'verified' }, schema: { summary: 'A receipt with its lines', ...oneReceipt } },
    ({ caller, params }) => readReceipt(services.db, caller, params.id),
  );

  api.patch(
    '/receipts/:id',
    {
      config: { access: 'verifiedOwner' },
      schema: {
        summary: 'Change the date or wholesaler, or retake a rejected photo',
        body: receiptPatchSchema,
        ...oneReceipt,
      },
    },
    ({ caller, params, body }) => amendReceipt(services, caller, params.id, body),
  );

  api.put(
    '/receipts/:id/scan',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Replace the rejected scan of a mailed-in receipt',
        body: newReceiptSchema.pick({ photoUrl: true }),
        ...oneReceipt,
      },
    },
    ({ caller, params, body }) => rescanReceipt(services, caller, params.id, body.photoUrl),
  );

  api.delete(
    '/receipts/:id',
    {
      config: { access: 'verifiedOwner' },
      schema: {
        summary: 'Delete a receipt that is on no invoice, with its photo',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    ({ caller, params }) => deleteReceipt(services, caller, params.id).then(() => DONE),
  );
};
