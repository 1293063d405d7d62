import type { Size } from '@flower/domain/media';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

type Jpeg = Size & { uri: string };
type Fit = (size: Size) => Size;
type Hold = <Held extends { release(): void }>(object: Held) => Held;

/** Decoded photos take up to 200 MB that the garbage collector cannot see, so each is released when `work` ends. */
async function holding<Result>(work: (hold: Hold) => Promise<Result>): Promise<Result> {
  const held: { release(): void }[] = [];
  try {
    return await work((object) => {
      held.push(object);
      return object;
    });
  } finally {
    for (const object of held) object.release();
  }
}

async function redraw(hold: Hold, uri: string, fit: Fit, degrees: number): Promise<ImageRef> {
  const context = hold(ImageManipulator.manipulate(uri));
  const upright = hold(await context.renderAsync());
  const size = fit(upright);
  // Android blends only four pixels into one, so a longer step would keep the grain and drop fine strokes.
  for (let part = 2; upright.width / part > size.width; part *= 2)
    context.resize({ width: Math.ceil(upright.width / part), height: Math.ceil(upright.height / part) });
  context.resize(size);
  if (degrees) context.rotate(degrees);
  return hold(await context.renderAsync());
}

const save = (image: ImageRef, compress: number): Promise<Jpeg> =>
  image.saveAsync({ format: SaveFormat.JPEG, compress });

/** Redraws an image upright at the size that `fit` gives, then turns it clockwise. No metadata carries over. */
export function redrawAsJpeg(uri: string, fit: Fit, quality: number, degrees: 0 | 90): Promise<Jpeg> {
  return holding(async (hold) => save(await redraw(hold, uri, fit, degrees), quality));
}

/** The same picture as JPEGs of `rows` rows each, from the top. */
export function redrawAsBands(uri: string, fit: Fit, quality: number, rows: number): Promise<Jpeg[]> {
  return holding(async (hold) => {
    const image = await redraw(hold, uri, fit, 0);
    const bands: Jpeg[] = [];
    for (let originY = 0; originY < image.height; originY += rows) {
      const band = { originX: 0, originY, width: image.width, height: Math.min(rows, image.height - originY) };
      bands.push(await save(hold(await hold(ImageManipulator.manipulate(image)).crop(band).renderAsync()), quality));
    }
    return bands;
  });
}
