import { safeFileName, type FileContent } from './fileTypes';

const DOWNLOAD_START_MS = 60_000;

export function saveBlob(blob: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function saveFile({ name, mimeType, bytes }: FileContent): Promise<void> {
  saveBlob(new Blob([bytes], { type: mimeType }), name);
}

// A browser downloads to its own folder.
export const CAN_SHARE: boolean = false;
export const shareFile = saveFile;
export async function chooseSaveFolder(): Promise<void> {}
