import type { Size } from '@flower/domain/media';

export async function redrawAsJpeg(
  uri: string,
  fit: (size: Size) => Size,
  quality: number,
): Promise<Size & { uri: string }> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fit(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality })), width, height };
}

export async function byteSize(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}
