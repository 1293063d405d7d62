import { exportFileName, exportPeriod, exportQuerySchema } from '@flower/domain/reports';
import { ownShopId } from '../http/access';
import type { Routes } from '../http/api';
import { languageOf } from '../http/errors';
import { sendDownload } from '../http/files';
import { attachmentsOf } from './attachments';
import { readExportRecords } from './records';
import { EXPORT_WORDING } from './wording';
import { writeWorkbook } from './workbook';
import { streamZip } from './zip';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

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
      const workbook = await writeWorkbook(words, records, query.year ? period : undefined);
      const name = exportFileName(query, language);
      if (query.format === 'xlsx') return sendDownload(reply, { name, type: XLSX, body: workbook });

      const sheet = { path: exportFileName({ ...query, format: 'xlsx' }, language), read: async () => workbook };
      const body = streamZip([sheet, ...attachmentsOf(services, words, records)]);
      return sendDownload(reply, { name, type: 'application/zip', body });
    },
  );
};
