import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { showToast } from '@/store/toast';
import { signedRequest } from '@/utils/api/client';
import { DeviceError } from '@/utils/api/errors';
import { safeFileName, type LargeFile } from './fileTypes';
import { i18n } from '@/utils/format/i18n';
import { SHARED_FOLDER } from './leftovers';
import { saveFolder } from './saveFile';

async function downloadToCache({ path, params, name }: LargeFile): Promise<File> {
  const { url, headers } = signedRequest(path, params);
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, safeFileName(name));
  try {
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    return file;
  } catch {
    if (file.exists) file.delete();
    throw new DeviceError(i18n.t('reports:export.failed'));
  }
}

/** Like `saveFile`, but the bytes go from the network to the disk without passing through memory. */
export async function saveLargeFile(remote: LargeFile): Promise<void> {
  if (Platform.OS !== 'android') return shareAsync((await downloadToCache(remote)).uri, { mimeType: remote.mimeType });
  const folder = await saveFolder();
  if (!folder) return;
  await (await downloadToCache(remote)).move(folder, { overwrite: true });
  showToast(i18n.t('fileSaved', { name: remote.name }));
}
