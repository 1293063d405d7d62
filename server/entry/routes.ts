import { entrySchema, rejectionSchema } from '@flower/domain/entry';
import type { Routes } from '../http/api';
import { oneReceipt } from '../receipts/routes';
import { enterReceipt, rejectReceipt } from './entry';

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
};
