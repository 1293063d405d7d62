import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The cache folder for copies made for the share sheet. */
export const SHARED_FOLDER = 'shared';

async function empty(name: string): Promise<void> {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) for (const entry of folder.list()) entry.delete();
}

/** Removes the photos and documents that were fetched from the server. */
export async function forgetDownloads(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache(), empty(SHARED_FOLDER)]);
}

/** Removes the copies that the camera, the picker and the resizer leave behind. */
export async function forgetPhotoDrafts(): Promise<void> {
  await Promise.allSettled(['Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator'].map(empty));
}
