import { File } from 'expo-file-system';
import { decode } from 'jpeg-js';
import { releasePhoto } from './captureShelf';
import { redrawAsJpeg } from './jpeg';
import { sampleSize, type Pixels } from '@/utils/capture/photoFlaw';

/** The pixels of a small copy of a photo. */
export async function samplePixels(photoUri: string): Promise<Pixels> {
  const { uri } = await redrawAsJpeg(photoUri, sampleSize, 0.9);
  const bytes = await new File(uri).bytes();
  releasePhoto(uri);
  return decode(bytes, { useTArray: true });
}
