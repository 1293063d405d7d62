import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { usePreferences } from '@/store/preferences';
import { showToast } from '@/store/toast';
import { safeFileName, type FileContent } from './fileTypes';
import { i18n } from '@/utils/format/i18n';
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
export async function chooseSaveFolder(): Promise<Directory | undefined> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    usePreferences.setState({ saveFolder: folder.uri });
    return folder;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return undefined;
    throw error;
  }
}

/** Android's remembered folder, asked for if there is none. Undefined if she cancels. */
export async function saveFolder(): Promise<Directory | undefined> {
  const uri = usePreferences.getState().saveFolder;
  const remembered = uri ? new Directory(uri) : undefined;
  return remembered?.exists ? remembered : chooseSaveFolder();
}

/** Saves to the remembered folder on Android, and says so. On iOS it opens the share sheet, which has "Save to Files". */
export async function saveFile(content: FileContent): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(content);
  const folder = await saveFolder();
  if (!folder) return;
  const name = safeFileName(content.name);
  folder.createFile(name, content.mimeType).write(content.bytes);
  showToast(i18n.t('fileSaved', { name }));
}
