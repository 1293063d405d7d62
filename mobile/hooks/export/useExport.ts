import { exportFileName, type ExportQuery } from '@flower/domain/reports';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { download, filePath } from '@/utils/api/client';
import { currentLanguage } from '@/utils/format/i18n';
import { saveFile } from '@/store/files';
import { saveLargeFile } from '@/store/files';
import type { ApiMutation } from '@/hooks/api/useApiMutation';

const PATH = '/reports/export';

/** Fetches the accountant's file and saves it. */
export function useExport(): ApiMutation<ExportQuery> {
  return useMutation({
    mutationKey: [PATH],
    async mutationFn(params: ExportQuery) {
      const name = exportFileName(params, currentLanguage());
      const path = filePath(PATH, { params });
      if (params.format === 'zip') await saveLargeFile({ path, name, mimeType: 'application/zip' });
      else await saveFile(await download(path, name));
    },
  });
}

/** Whether an export is still on its way, wherever it was started. */
export function useIsExporting(): boolean {
  return useIsMutating({ mutationKey: [PATH] }) > 0;
}
