import compress from '@fastify/compress';
import { errorSchema, idParamsSchema, pageSchema } from '@flower/domain/api';
import { directoryQuerySchema, directoryUpdateSchema } from '@flower/domain/wholesalerDirectory';
import { importQuerySchema, importResultSchema, MAX_IMPORT_BYTES } from '@flower/domain/wholesalerImport';
import {
  mergeSchema,
  runningMergeSchema,
  wholesalerInputSchema,
  wholesalerPatchSchema,
  wholesalerQuerySchema,
  wholesalerSchema,
} from '@flower/domain/wholesalers';
import { z } from 'zod';
import type { Api, Routes } from '../../core/http/api';
import { languageOf } from '../../core/http/errors';
import { MULTIPART, readUpload } from '../../core/http/files';
import { listRunningMerges, mergeWholesalers } from '../../ledger/merge';
import { BadRows, badRowsBody } from './import/faults';
import { importWholesalers } from './import/import';
import { readDirectory } from './listing';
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

  void api.register(async (compressed: Api) => {
    await compressed.register(compress, { globalDecompression: false });
    compressed.get(
      '/wholesalers/directory',
      {
        config: { access: 'signedIn' },
        schema: {
          summary: 'Every wholesaler in brief, or with `since` only what changed after that version',
          querystring: directoryQuerySchema,
          response: { 200: directoryUpdateSchema },
        },
      },
      ({ query }) => readDirectory(services.db, query.since),
    );
  });

  api.get(
    '/wholesalers/merges',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'The merges that are still moving records',
        response: { 200: z.object({ items: z.array(runningMergeSchema) }) },
      },
    },
    async () => ({ items: await listRunningMerges(services.db) }),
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
        summary: 'Merge a wholesaler into another, which is returned. A large merge goes on afterwards',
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
        summary: 'Import wholesalers from a spreadsheet, all or nothing. A refusal names each bad row in `fields`',
        ...MULTIPART,
        querystring: importQuerySchema,
        response: { 200: importResultSchema, 400: errorSchema },
      },
    },
    async (request, reply) => {
      try {
        const bytes = await readUpload(request, MAX_IMPORT_BYTES);
        return await importWholesalers(services, request.caller, bytes, request.query);
      } catch (error) {
        if (!(error instanceof BadRows)) throw error;
        return reply.code(400).send(badRowsBody(error, languageOf(request)));
      }
    },
  );
};
