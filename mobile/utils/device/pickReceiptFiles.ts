import { getDocumentAsync } from 'expo-document-picker';

export type PickSource = 'library' | 'files';

export interface Picked {
  uri: string;
  name: string;
  /** When it was taken, if the picker says. */
  exifTime?: string;
}

/** This picker takes no limit: the caller decides what to do with any extra. */
export async function pickReceiptFiles(multiple: boolean): Promise<Picked[]> {
  const type = ['image/*', 'image/heic', 'application/pdf'];
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name: name.normalize('NFC') }));
}
