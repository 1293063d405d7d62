import type { Size } from '@flower/domain/media';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Redraws an image upright as a JPEG of the size that `fit` gives. No metadata carries over. */
export async function redrawAsJpeg(
  uri: string,
  fit: (size: Size) => Size,
  quality: number,
): Promise<Size & { uri: string }> {
  const context = ImageManipulator.manipulate(uri);
  // Decoded photos take up to 200 MB that the garbage collector cannot see.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const sized = await context.resize(fit(upright)).renderAsync();
    held.push(sized);
    return await sized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    for (const object of held) object.release();
  }
}

export async function byteSize(uri: string): Promise<number> {
  return new File(uri).size;
}
