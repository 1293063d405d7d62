import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, ToastAndroid } from 'react-native';
import { i18n } from '@/utils/format/i18n';
import { safeFileName, type FileContent, type FolderMemory, type SaveOutcome } from './fileTypes';
import { SHARED_FOLDER } from './leftovers';

export const CAN_SHARE: boolean = true;

/** Opens the share sheet. */
export async function shareFile({ name, mimeType, bytes }: FileContent): Promise<void> {
  const file = new File(Paths.cache, SHARED_FOLDER, safeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** Asks Android for a folder and remembers it. Undefined if she cancels. */
export async function pickFolder(memory: FolderMemory): Promise<Directory | undefined> {
  // The picker refuses Download itself and the root without saying why. Only a system toast shows over it.
  ToastAndroid.show(i18n.t('reports:folder.hint'), ToastAndroid.LONG);
  try {
    const folder = await Directory.pickDirectoryAsync();
    memory.remember(folder.uri);
    return folder;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return undefined;
    throw error;
  }
}

/** Android's remembered folder, asked for if there is none. Undefined if she cancels. */
export async function saveFolder(memory: FolderMemory): Promise<Directory | undefined> {
  const uri = memory.recall();
  const remembered = uri ? new Directory(uri) : undefined;
  return remembered?.exists ? remembered : pickFolder(memory);
}

/** Saves to the remembered folder on Android. On iOS it opens the share sheet, which has "Save to Files". */
export async function writeFile(content: FileContent, memory: FolderMemory): Promise<SaveOutcome> {
  if (Platform.OS !== 'android') return shareFile(content).then(() => 'handedOver');
  const folder = await saveFolder(memory);
  if (!folder) return 'cancelled';
  folder.createFile(safeFileName(content.name), content.mimeType).write(content.bytes);
  return 'saved';
}
