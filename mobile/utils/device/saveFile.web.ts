import { safeFileName, type FileContent, type SaveOutcome } from './fileTypes';

const DOWNLOAD_START_MS = 60_000;

export function saveBlob(blob: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function writeFile({ name, mimeType, bytes }: FileContent): Promise<SaveOutcome> {
  saveBlob(new Blob([bytes], { type: mimeType }), name);
  return 'handedOver';
}

// A browser downloads to its own folder.
export const CAN_SHARE: boolean = false;
export const shareFile = writeFile;
export async function pickFolder(): Promise<void> {}
