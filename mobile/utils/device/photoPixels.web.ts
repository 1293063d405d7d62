import { sampleSize, type Pixels } from '@/utils/capture/photoFlaw';

export async function samplePixels(photoUri: string): Promise<Pixels> {
  const photo = await createImageBitmap(await (await fetch(photoUri)).blob());
  const { width, height } = sampleSize(photo);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(photo, 0, 0, width, height);
  photo.close();
  return context.getImageData(0, 0, width, height);
}
