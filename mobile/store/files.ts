import {
  safeFileName,
  type FileContent,
  type FolderMemory,
  type LargeFile,
  type SaveOutcome,
} from '@/utils/device/fileTypes';
import { addToGallery } from '@/utils/device/gallery';
import { pickFolder, writeFile } from '@/utils/device/saveFile';
import { writeLargeFile } from '@/utils/device/saveLargeFile';
import { i18n } from '@/utils/format/i18n';
import { usePreferences } from './preferences';
import { showToast } from './toast';

const memory: FolderMemory = {
  recall: () => usePreferences.getState().saveFolder,
  remember: (saveFolder) => void usePreferences.setState({ saveFolder }),
};

function announce(outcome: SaveOutcome, name: string): void {
  if (outcome === 'saved') showToast(i18n.t('fileSaved', { name: safeFileName(name) }));
  if (outcome === 'cancelled') showToast(i18n.t('reports:folder.notChosen'), 'bad');
}

export async function chooseSaveFolder(): Promise<void> {
  await pickFolder(memory);
}

export async function saveFile(content: FileContent): Promise<void> {
  announce(await writeFile(content, memory), content.name);
}

/** Fetches and saves a file without holding it in memory. Resolves to its last bytes. */
export async function saveLargeFile(remote: LargeFile): Promise<Uint8Array> {
  const { outcome, tail } = await writeLargeFile(remote, memory);
  announce(outcome, remote.name);
  return tail;
}

export async function saveToGallery(photo: FileContent): Promise<void> {
  if ((await addToGallery(photo)) === 'saved') showToast(i18n.t('receipts:photo.saved'));
}
