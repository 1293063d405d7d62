import { errorSchema, idParamsSchema, pageSchema } from '@flower/domain/api';
import {
  importResultSchema,
  MAX_IMPORT_BYTES,
  mergeSchema,
  wholesalerInputSchema,
  wholesalerPatchSchema,
  wholesalerQuerySchema,
  wholesalerSchema,
} from '@flower/domain/wholesalers';
import type { Routes } from '../../core/http/api';
import { languageOf } from '../../core/http/errors';
import { MULTIPART, readUpload } from '../../core/http/files';
import { mergeWholesalers } from '../../ledger/merge';
import { BadRows, badRowsBody } from './import/faults';
import { importWholesalers } from './import/import';
import { createWholesaler, listWholesalers, readWholesaler, updateWholesaler } from './wholesalers';

export const wholesalerRoutes: Routes = (api, services) => {
  api.get(
    '/wholesalers',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Wholesalers by name',
        querystring: wholesalerQuerySchema,
        response: { 200: pageSchema(wholesalerSchema) },
      },
    },
    ({ query }) => listWholesalers(services.db, query),
  );

  api.post(
    '/wholesalers',
    {
      config: { access: 'operator' },
      schema: { summary: 'Add a wholesaler', body: wholesalerInputSchema, response: { 200: wholesalerSchema } },
    },
    ({ caller, body }) => createWholesaler(services, caller, body),
  );

  api.get(
    '/wholesalers/:id',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'A wholesaler, or the one that it was merged into',
        params: idParamsSchema,
        response: { 200: wholesalerSchema },
      },
    },
    ({ params }) => readWholesaler(services.db, params.id),
  );

  api.patch(
    '/wholesalers/:id',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Edit a wholesaler, or make it inactive',
        params: idParamsSchema,
        body: wholesalerPatchSchema,
        response: { 200: wholesalerSchema },
      },
    },
    ({ caller, params, body }) => updateWholesaler(services, caller, params.id, body),
  );

  api.post(
    '/wholesalers/:id/merge',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Merge a wholesaler into another, which is returned',
        params: idParamsSchema,
        body: mergeSchema,
        response: { 200: wholesalerSchema },
      },
    },
    ({ caller, params, body }) => mergeWholesalers(services, caller, params.id, body.intoId),
  );

  api.post(
    '/wholesalers/import',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Import wholesalers from xlsx or CSV, all or nothing. A refusal names each bad row in `fields`',
        ...MULTIPART,
        response: { 200: importResultSchema, 400: errorSchema },
      },
    },
    async (request, reply) => {
      try {
        return await importWholesalers(services, request.caller, await readUpload(request, MAX_IMPORT_BYTES));
      } catch (error) {
        if (!(error instanceof BadRows)) throw error;
        return reply.code(400).send(badRowsBody(error, languageOf(request)));
      }
    },
  );
};
