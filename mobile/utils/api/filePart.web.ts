import type { LocalFile } from '@/utils/device/fileTypes';

export async function appendFile(form: FormData, { uri, name, mimeType }: LocalFile): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  form.append('file', new Blob([blob], { type: mimeType }), name);
}
