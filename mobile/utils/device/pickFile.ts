import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './fileTypes';

/** Lets the user choose one file of these MIME types. Undefined if she cancels. */
export async function pickFile(types: string[] = ['*/*']): Promise<LocalFile | undefined> {
  const file = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  return file && { uri: file.uri, name: file.name, mimeType: file.mimeType || 'application/octet-stream' };
}
