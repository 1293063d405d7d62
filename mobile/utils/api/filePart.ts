import type { LocalFile } from '@/utils/device/fileTypes';

/** React Native streams a part of this shape from disk. */
export async function appendFile(form: FormData, { uri, name, mimeType }: LocalFile): Promise<void> {
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
}
