import JSZip from 'jszip';
import type { FileContent } from '@/utils/device/fileTypes';

export async function zipFiles(name: string, files: FileContent[]): Promise<FileContent> {
  const zip = new JSZip();
  for (const file of files) zip.file(file.name, file.bytes);
  const bytes = (await zip.generateAsync({ type: 'uint8array' })) as Uint8Array<ArrayBuffer>;
  return { name, mimeType: 'application/zip', bytes };
}
