import { exportFileName, lostFileCount, ZIP_TAIL_BYTES, type ExportQuery } from '@flower/domain/exports';
import { create } from 'zustand';
import { download, filePath } from '@/utils/api/client';
import { errorMessage } from '@/utils/api/errors';
import { currentLanguage, i18n } from '@/utils/format/i18n';
import { saveFile, saveLargeFile } from './files';
import { useSession } from './session';
import { showToast } from './toast';

interface Exporting {
  running: { name: string; stop: AbortController } | null;
  /** Why the last one failed or what it lacks, until the next starts. */
  failure: string | null;
}

const IDLE: Exporting = { running: null, failure: null };

/** The accountant's file on its way. It outlives the screen that asked for it. */
export const useExporting = create<Exporting>(() => IDLE);

/** Resolves to a warning if the zip lacks files. */
async function saveZip(path: string, name: string, signal: AbortSignal): Promise<string | null> {
  const tail = await saveLargeFile({ path, name, mimeType: 'application/zip', signal, tailBytes: ZIP_TAIL_BYTES });
  const number = lostFileCount(tail);
  return number > 0 ? i18n.t('reports:export.lacks', { name, number }) : null;
}

export async function startExport(params: ExportQuery): Promise<void> {
  if (useExporting.getState().running) return;
  const name = exportFileName(params, currentLanguage());
  const path = filePath('/reports/export', { params });
  const stop = new AbortController();
  const { signal } = stop;
  useExporting.setState({ running: { name, stop }, failure: null });
  let failure = null;
  try {
    if (params.format === 'zip') failure = await saveZip(path, name, signal);
    else await saveFile(await download(path, name, { signal }));
  } catch (error) {
    failure = `${name}: ${errorMessage(error)}`;
  }
  if (signal.aborted) return;
  useExporting.setState({ running: null, failure });
  if (failure) showToast(failure, 'bad');
}

export function cancelExport(): void {
  useExporting.getState().running?.stop.abort();
  useExporting.setState(IDLE);
}

useSession.subscribe((now, before) => {
  if (now.me?.user.id !== before.me?.user.id) cancelExport();
});
