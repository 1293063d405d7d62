import { idParamsSchema } from '@flower/domain/api';
import { hometaxFileQuerySchema, hometaxPlanSchema, hometaxQuerySchema } from '@flower/domain/documents';
import { MAX_INVOICE_PDF_BYTES } from '@flower/domain/invoices';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { MULTIPART, readOptionalUpload, sendDownload } from '../../core/http/files';
import { oneInvoice } from '../invoices/routes';
import { attachPdf } from './attachments';
import { exportHometax, planHometax } from './hometax';
import { downloadPdf } from './pdfs';

const serial = z.coerce.number().pipe(z.int32().min(1)).optional();

export const documentRoutes: Routes = (api, services) => {
  api.get(
    '/invoices/:id/pdf',
    {
      config: { access: 'verified' },
      schema: {
        summary: "An invoice's PDF, that of an earlier revision, or the file that an event took off",
        params: idParamsSchema,
        querystring: z.object({ revision: serial, event: serial }),
      },
    },
    async ({ caller, params, query }, reply) =>
      sendDownload(reply, await downloadPdf(services, caller, params.id, query)),
  );

  api.post(
    '/invoices/:id/pdf',
    {
      config: { access: 'operator' },
      schema: { summary: 'Attach the issued PDF; with no file, use a generated one', ...MULTIPART, ...oneInvoice },
    },
    async (request) =>
      attachPdf(services, request.caller, request.params.id, await readOptionalUpload(request, MAX_INVOICE_PDF_BYTES)),
  );

  api.get(
    '/invoices/hometax',
    {
      config: { access: 'operator' },
      schema: {
        summary: "A partner's Hometax spreadsheets for a month, and the fields that they lack",
        querystring: hometaxQuerySchema,
        response: { 200: hometaxPlanSchema },
      },
    },
    ({ query }) => planHometax(services, query),
  );

  api.get(
    '/invoices/hometax/file',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'One Hometax bulk-issue spreadsheet, whose rows are fixed from then on',
        querystring: hometaxFileQuerySchema,
      },
    },
    async ({ caller, query }, reply) => sendDownload(reply, await exportHometax(services, caller, query)),
  );
};
