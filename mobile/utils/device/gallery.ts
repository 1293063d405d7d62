import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { DeviceError } from '@/utils/api/errors';
import type { FileContent, SaveOutcome } from './fileTypes';
import { i18n } from '@/utils/format/i18n';

export function readPhoto(uri: string): Promise<FileContent['bytes']> {
  return new File(uri).bytes();
}

/** Adds a photo to the gallery, asking only for the right to write there. */
export async function addToGallery({ name, bytes }: FileContent): Promise<SaveOutcome> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) throw new DeviceError(i18n.t('photo.denied', { ns: 'receipts' }));
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  try {
    file.write(bytes);
    await Asset.create(file.uri);
  } finally {
    file.delete();
  }
  return 'saved';
}
