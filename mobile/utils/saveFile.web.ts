import { safeFileName, type FileContent } from './fileTypes';

const DOWNLOAD_START_MS = 60_000;

export async function saveFile({ name, mimeType, bytes }: FileContent): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

// A browser downloads to its own folder.
export const CAN_SHARE: boolean = false;
export const shareFile = saveFile;
export async function chooseSaveFolder(): Promise<void> {}
