import {
  exportFileName,
  exportPeriod,
  exportQuerySchema,
  mailingSchema,
  mailingsSchema,
  newMailingSchema,
} from '@flower/domain/exports';
import { Readable } from 'node:stream';
import { ownShopId } from '../../core/access';
import type { Routes } from '../../core/http/api';
import { languageOf } from '../../core/http/errors';
import { sendDownload, whenAbandoned, XLSX_TYPE } from '../../core/http/files';
import { streamArchive } from './archive';
import { listMailings, mailWorkbook } from './mailings';
import { checkWorkbookFits } from './size';
import { streamWorkbook } from './workbook';

const config = { access: 'verifiedOwner' } as const;

export const exportRoutes: Routes = (api, services) => {
  api.get(
    '/reports/export',
    {
      config,
      schema: {
        summary: 'The accountant’s spreadsheet, alone or in a zip with the invoice PDFs and the photos',
        querystring: exportQuerySchema,
      },
    },
    async (request, reply) => {
      const { caller, query } = request;
      const [language, signal] = [languageOf(request), whenAbandoned(reply)];
      const job = { shopId: ownShopId(caller), period: exportPeriod(query), language, signal };
      await checkWorkbookFits(services, job);
      const workbookName = exportFileName({ ...query, format: 'xlsx' }, language);
      const file =
        query.format === 'zip'
          ? { type: 'application/zip', body: streamArchive(services, job, workbookName) }
          : { type: XLSX_TYPE, body: Readable.from(streamWorkbook(services, job), { objectMode: false }) };
      file.body.on('error', (err) => {
        if (reply.raw.headersSent && !signal.aborted)
          services.log.error({ err, shopId: job.shopId }, 'an export broke off');
      });
      return sendDownload(reply, { name: exportFileName(query, language), ...file });
    },
  );

  api.get(
    '/reports/mailings',
    {
      config,
      schema: {
        summary: 'What became of the latest spreadsheets e-mailed to the accountant',
        response: { 200: mailingsSchema },
      },
    },
    ({ caller }) => listMailings(services, ownShopId(caller)),
  );

  api.post(
    '/reports/mailings',
    {
      config,
      schema: {
        summary: 'E-mail a period’s spreadsheet to the shop’s accountant',
        body: newMailingSchema,
        response: { 202: mailingSchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(202).send(await mailWorkbook(services, caller, body)),
  );
};
