import { idParamsSchema } from '@flower/domain/api';
import { remarkSchema } from '@flower/domain/receiptMessages';
import {
  deletionSchema,
  newReceiptSchema,
  receiptDetailSchema,
  receiptPageSchema,
  receiptPatchSchema,
  receiptQuerySchema,
  receiptSchema,
} from '@flower/domain/receipts';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { amendReceipt, rescanReceipt } from '../../ledger/receipts/amend';
import { readReceipt } from '../../ledger/receipts/read';
import { registerReceipt } from '../../ledger/receipts/register';
import { deleteReceipt } from '../../ledger/receipts/remove';
import { listReceipts } from './list';
import { remarkOnReceipt } from './remarks';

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
        response: { 200: receiptPageSchema },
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
        summary: 'Change the date, wholesaler, note or sheets, or retake a rejected photo',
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
        body: newReceiptSchema.pick({ photoUrl: true, pageUrls: true }),
        ...oneReceipt,
      },
    },
    ({ caller, params, body }) => rescanReceipt(services, caller, params.id, body),
  );

  api.delete(
    '/receipts/:id',
    {
      config: { access: 'verifiedOwner' },
      schema: {
        summary: 'Delete a receipt that is on no invoice, with its sheets and its other half',
        params: idParamsSchema,
        querystring: deletionSchema,
        response: { 200: doneSchema },
      },
    },
    ({ caller, params, query }) => deleteReceipt(services, caller, params.id, query.scope).then(() => DONE),
  );

  api.post(
    '/receipts/:id/complaint',
    {
      config: { access: 'verifiedOwner' },
      schema: {
        summary: "Say that an entered receipt is wrong, which puts it in the operators' queue",
        body: remarkSchema,
        ...oneReceipt,
      },
    },
    ({ caller, params, body }) => remarkOnReceipt(services, caller, params.id, 'complaint', body),
  );

  api.post(
    '/receipts/:id/question',
    {
      config: { access: 'operator' },
      schema: { summary: 'Ask the owner about a receipt, in her chat', body: remarkSchema, ...oneReceipt },
    },
    ({ caller, params, body }) => remarkOnReceipt(services, caller, params.id, 'question', body),
  );
};
