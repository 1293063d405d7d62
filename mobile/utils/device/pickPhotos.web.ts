import { pickReceiptFiles, type Picked, type PickSource } from './pickReceiptFiles';

export const FILES_ARE_APART = false;

/** A browser has one chooser for both. expo-image-picker's would drop a whole pick for one file that is no image. */
export function pickPhotos(_source: PickSource, limit = 1): Promise<Picked[]> {
  return pickReceiptFiles(limit > 1);
}
