import { idParamsSchema } from '@flower/domain/api';
import { unsentCorrectionSchema } from '@flower/domain/desk';
import { DONE, doneSchema } from '../../core/http/api';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { dropUnsentCorrection, listUnsentCorrections } from './unsentCorrections';

export const unsentRoutes: Routes = (api, services) => {
  api.get(
    '/unsent-corrections',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Changes to deleted shops’ invoices that no wholesaler was told of',
        response: { 200: z.object({ items: z.array(unsentCorrectionSchema) }) },
      },
    },
    async () => ({ items: await listUnsentCorrections(services.db) }),
  );

  api.delete(
    '/unsent-corrections/:id',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Say that this invoice’s wholesaler has been told',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    ({ caller, params }) => dropUnsentCorrection(services, caller, params.id).then(() => DONE),
  );
};
