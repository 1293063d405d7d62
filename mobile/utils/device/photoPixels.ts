import { File } from 'expo-file-system';
import { decode } from 'jpeg-js';
import { sampleSize, type Pixels } from '@/utils/capture/photoFlaw';
import { releasePhoto } from './captureShelf';
import { redrawAsBands } from './jpeg';

/** Decoding holds the thread that answers her taps, so it is done in short pieces. A multiple of JPEG's block. */
const BAND_ROWS = 96;

/** The pixels of a small copy of a photo. */
export async function samplePixels(photoUri: string): Promise<Pixels> {
  const bands = await redrawAsBands(photoUri, sampleSize, 0.9, BAND_ROWS);
  const { width } = bands[0]!;
  const height = bands.reduce((rows, band) => rows + band.height, 0);
  const data = new Uint8Array(width * height * 4);
  for (const [index, { uri }] of bands.entries()) {
    const bytes = await new File(uri).bytes();
    releasePhoto(uri);
    data.set(decode(bytes, { useTArray: true }).data, index * BAND_ROWS * width * 4);
  }
  return { width, height, data };
}
