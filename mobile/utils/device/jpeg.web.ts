import type { Size } from '@flower/domain/media';

export async function redrawAsJpeg(
  uri: string,
  fit: (size: Size) => Size,
  quality: number,
  degrees: 0 | 90,
): Promise<Size & { uri: string }> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const size = fit(bitmap);
  const [width, height] = degrees ? [size.height, size.width] : [size.width, size.height];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(bitmap, -size.width / 2, -size.height / 2, size.width, size.height);
  bitmap.close();
  return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality })), width, height };
}
