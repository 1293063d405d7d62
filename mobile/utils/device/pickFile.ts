import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { LocalFile } from './fileTypes';

function localFile({ uri, name, mimeType }: DocumentPickerAsset): LocalFile {
  return { uri, name, mimeType: mimeType || 'application/octet-stream' };
}

/** Lets the user choose one file of these MIME types. Undefined if she cancels. */
export async function pickFile(types: string[] = ['*/*']): Promise<LocalFile | undefined> {
  const file = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  return file && localFile(file);
}

/** Lets the user choose any number of files, of any type. */
export async function pickFiles(): Promise<LocalFile[]> {
  return (await getDocumentAsync({ multiple: true, base64: false })).assets?.map(localFile) ?? [];
}
