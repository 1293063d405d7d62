import { idParamsSchema, pageSchema, shopPageQuerySchema } from '@flower/domain/api';
import { receiptSchema } from '@flower/domain/receipts';
import {
  paperReturnSchema,
  scanApplicationSchema,
  scannedPhotoSchema,
  scanPatchSchema,
  scanRequestSchema,
} from '@flower/domain/scans';
import { DONE, doneSchema } from '../../core/http/api';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { erasePaperReturn, listPaperReturns } from './paperReturns';
import { addScannedPhoto, applyForScan, changeScanRequest, listScanRequests, readScanRequest } from './scans';

const response = { 200: scanRequestSchema };

export const scanRoutes: Routes = (api, services) => {
  api.get(
    '/scan-requests',
    {
      config: { access: 'verified' },
      schema: {
        summary: 'Scan requests, newest first',
        querystring: shopPageQuerySchema,
        response: { 200: pageSchema(scanRequestSchema) },
      },
    },
    ({ caller, query }) => listScanRequests(services.db, caller, query),
  );

  api.get(
    '/scan-requests/:id',
    { config: { access: 'verified' }, schema: { summary: 'A scan request', params: idParamsSchema, response } },
    ({ caller, params }) => readScanRequest(services.db, caller, params.id),
  );

  api.post(
    '/scan-requests',
    {
      config: { access: 'verifiedOwner' },
      schema: { summary: 'Apply to mail in receipts', body: scanApplicationSchema, response },
    },
    ({ caller, body }) => applyForScan(services, caller, body),
  );

  api.post(
    '/scan-requests/:id/cancel',
    {
      config: { access: 'verifiedOwner' },
      schema: { summary: 'Cancel, until the receipts are received', params: idParamsSchema, response },
    },
    ({ caller, params }) => changeScanRequest(services, caller, params.id, { status: 'cancelled' }),
  );

  api.patch(
    '/scan-requests/:id',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Move a batch on, or write to its owner',
        params: idParamsSchema,
        body: scanPatchSchema,
        response,
      },
    },
    ({ caller, params, body }) => changeScanRequest(services, caller, params.id, body),
  );

  api.post(
    '/scan-requests/:id/receipts',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Add a scanned photo as a receipt; the same `id` again returns the same one',
        params: idParamsSchema,
        body: scannedPhotoSchema,
        response: { 200: receiptSchema },
      },
    },
    ({ caller, params, body }) => addScannedPhoto(services, caller, params.id, body),
  );

  api.get(
    '/paper-returns',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Paper to post back to deleted accounts',
        response: { 200: z.object({ items: z.array(paperReturnSchema) }) },
      },
    },
    async () => ({ items: await listPaperReturns(services.db) }),
  );

  api.delete(
    '/paper-returns/:id',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Say that it is posted, which erases the address',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    ({ caller, params }) => erasePaperReturn(services, caller, params.id).then(() => DONE),
  );
};
