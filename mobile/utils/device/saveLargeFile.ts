import { distinctFileNames } from '@flower/domain/documents';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { signedRequest } from '@/utils/api/client';
import { DeviceError } from '@/utils/api/errors';
import { safeFileName, type FolderMemory, type LargeFile, type SaveOutcome } from './fileTypes';
import { i18n } from '@/utils/format/i18n';
import { SHARED_FOLDER } from './leftovers';
import { saveFolder } from './saveFile';

async function downloadToCache({ path, name, signal }: LargeFile): Promise<File> {
  const { url, headers } = signedRequest(path);
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, safeFileName(name));
  try {
    if (file.exists) file.delete();
    // On Android a task waits out 60 s of silence, where `downloadFileAsync` gives up after 10.
    await File.createDownloadTask(url, file, { headers, signal }).downloadAsync();
    return file;
  } catch {
    if (file.exists) file.delete();
    throw new DeviceError(i18n.t('reports:export.failed'));
  }
}

/** Like `writeFile`, but the bytes go from the network to the disk without passing through memory. */
export async function writeLargeFile(remote: LargeFile, memory: FolderMemory): Promise<SaveOutcome> {
  if (Platform.OS !== 'android') {
    await shareAsync((await downloadToCache(remote)).uri, { mimeType: remote.mimeType });
    return 'handedOver';
  }
  const folder = await saveFolder(memory);
  if (!folder) return 'cancelled';
  const name = distinctFileNames([...folder.list().map((entry) => entry.name), safeFileName(remote.name)]).at(-1)!;
  await (await downloadToCache({ ...remote, name })).move(folder);
  return 'saved';
}
