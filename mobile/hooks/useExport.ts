import { exportFileName, type ExportQuery } from '@flower/domain/reports';
import { download } from '@/utils/api/client';
import { currentLanguage } from '@/utils/i18n';
import { saveFile } from '@/utils/saveFile';
import { saveLargeFile } from '@/utils/saveLargeFile';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const PATH = '/reports/export';

/** Fetches the accountant's file and saves it. */
export function useExport(): ApiMutation<ExportQuery> {
  return useApiMutation(async (params: ExportQuery) => {
    const name = exportFileName(params, currentLanguage());
    if (params.format === 'zip') await saveLargeFile({ path: PATH, params, name, mimeType: 'application/zip' });
    else await saveFile(await download(PATH, name, { params }));
  });
}
