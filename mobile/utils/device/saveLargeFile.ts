import { distinctFileNames } from '@flower/domain/documents';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { signedRequest } from '@/utils/api/client';
import { DeviceError } from '@/utils/api/errors';
import { safeFileName, type FolderMemory, type LargeFile, type LargeOutcome } from './fileTypes';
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

function tailOf(file: File, { tailBytes }: LargeFile): Uint8Array {
  const length = Math.min(tailBytes, file.size);
  const handle = file.open();
  try {
    handle.offset = file.size - length;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Like `writeFile`, but the bytes go from the network to the disk without passing through memory. */
export async function writeLargeFile(remote: LargeFile, memory: FolderMemory): Promise<LargeOutcome> {
  if (Platform.OS !== 'android') {
    const file = await downloadToCache(remote);
    await shareAsync(file.uri, { mimeType: remote.mimeType });
    return { outcome: 'handedOver', tail: tailOf(file, remote) };
  }
  const folder = await saveFolder(memory);
  if (!folder) return { outcome: 'cancelled', tail: new Uint8Array() };
  const name = distinctFileNames([...folder.list().map((entry) => entry.name), safeFileName(remote.name)]).at(-1)!;
  const file = await downloadToCache({ ...remote, name });
  const tail = tailOf(file, remote);
  await file.move(folder);
  return { outcome: 'saved', tail };
}
