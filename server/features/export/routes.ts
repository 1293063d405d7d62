import { exportFileName, exportPeriod, exportQuerySchema } from '@flower/domain/reports';
import { Piscina } from 'piscina';
import { ownShopId } from '../../core/access';
import type { Routes } from '../../core/http/api';
import { languageOf } from '../../core/http/errors';
import { sendDownload, XLSX_TYPE } from '../../core/http/files';
import { packagePath } from '../../paths';
import { attachmentsOf } from './attachments';
import { readExportRecords } from './records';
import { EXPORT_WORDING } from './wording';
import type { WorkbookJob } from './workbook';
import { streamZip } from './zip';

/** A busy year takes about a second to write, which other requests must not wait for. */
const writing = new Piscina<WorkbookJob, Uint8Array>({
  filename: packagePath('dist/workbook.worker.js'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

export const exportRoutes: Routes = (api, services) => {
  api.get(
    '/reports/export',
    {
      config: { access: 'verifiedOwner' },
      schema: {
        summary: 'The accountant’s spreadsheet, alone or in a zip with the invoice PDFs and the photos',
        querystring: exportQuerySchema,
      },
    },
    async (request, reply) => {
      const { caller, query } = request;
      const language = languageOf(request);
      const words = EXPORT_WORDING[language];
      const period = exportPeriod(query);
      const records = await readExportRecords(services.db, { shopId: ownShopId(caller), ...period });
      const workbook = Buffer.from(await writing.run({ words, records, period: query.year ? period : undefined }));
      const name = exportFileName(query, language);
      if (query.format === 'xlsx') return sendDownload(reply, { name, type: XLSX_TYPE, body: workbook });

      const sheet = { path: exportFileName({ ...query, format: 'xlsx' }, language), read: async () => workbook };
      const body = streamZip([sheet, ...attachmentsOf(services, words, records)]);
      return sendDownload(reply, { name, type: 'application/zip', body });
    },
  );
};
