import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickReceiptFiles, type Picked, type PickSource } from './pickReceiptFiles';

/** A phone's library holds no PDFs, so its files need a control of their own. */
export const FILES_ARE_APART: boolean = true;

/** Up to `limit` photos or files, not yet sized. Empty if she cancels. */
export async function pickPhotos(source: PickSource, limit = 1): Promise<Picked[]> {
  if (source === 'files') return pickReceiptFiles(limit > 1);
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    exif: true,
    allowsMultipleSelection: limit > 1,
    orderedSelection: true,
    selectionLimit: limit,
  });
  return (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    name: fileName ?? uri.replace(/.*\//, ''),
    exifTime: exif?.DateTimeOriginal,
  }));
}
