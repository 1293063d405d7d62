import { hasTooManyPixels, receiptSize, type Size } from '@flower/domain/media';
import { Refusal } from '@flower/domain/problems';
import sharp, { type Metadata, type Sharp } from 'sharp';
import type { Services } from '../../core/services';
import { createTurns } from '../../core/turns';

const THUMBNAIL_EDGE = 180;

/** Leaves two of Node's four threads for files. More would slow other requests and not shorten a rush. */
const PHOTOS_AT_ONCE = 2;

export const HEAVY_AT_ONCE = 2;
/** More than a phone's usual 12 MP. */
const HEAVY_PIXELS = 13_000_000;

const inPhotoTurn = createTurns({ atOnce: PHOTOS_AT_ONCE });
/** Huge photos and the pages of files wait apart, so that no everyday photo is ever behind one. */
export const inHeavyTurn = createTurns({ atOnce: HEAVY_AT_ONCE, perAccount: 1 });

const FORMATS = ['jpeg', 'png', 'webp'];

// No upload is read twice, so a cache would only hold memory.
sharp.cache(false);

const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

/** Whether the bytes can be stored as they are: an upright JPEG with nothing in it that could say where it was taken. */
function isClean(image: Metadata, bytes: Buffer): boolean {
  const hasMetadata = image.exif ?? image.xmp ?? image.iptc ?? image.comments;
  // Phones append second pictures and videos, which carry metadata of their own.
  const endsWithImage = bytes.indexOf(END_OF_IMAGE) === bytes.length - END_OF_IMAGE.length;
  return image.format === 'jpeg' && image.space !== 'cmyk' && !hasMetadata && endsWithImage;
}

const damaged = (): Promise<never> => Promise.reject(new Refusal('photo_damaged', { field: 'file' }));

/** Some phones write JPEGs that draw a harmless warning, so only errors count. */
export const openImage = (bytes: Buffer, page = 0): Sharp => sharp(bytes, { autoOrient: true, failOn: 'error', page });

export function readHeader(bytes: Buffer, page = 0): Promise<Metadata | undefined> {
  return sharp(bytes, { limitInputPixels: false, failOn: 'error', page })
    .metadata()
    .catch(() => undefined);
}

export function checkPixels(size: Size): void {
  if (hasTooManyPixels(size)) throw new Refusal('photo_too_many_pixels', { field: 'file' });
}

export function toReceiptJpeg(image: Sharp, upright: Size): Promise<Buffer> {
  return image
    .resize({ ...receiptSize(upright), fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

async function storedForm(image: Metadata, bytes: Buffer): Promise<Buffer> {
  const size = receiptSize(image.autoOrient);
  if (size.width === image.width && size.height === image.height && isClean(image, bytes)) return bytes;
  return toReceiptJpeg(openImage(bytes), image.autoOrient).catch(damaged);
}

function thumbnailOf(photo: Buffer): Promise<Buffer> {
  return openImage(photo)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'cover' })
    .jpeg({ quality: 70 })
    .toBuffer()
    .catch(damaged);
}

/**
 * Resolves while the thumbnail is still being made; decoding for it is also what proves the file whole. `record` runs
 * within the photo's turn, and the turn ends by giving way, so that a rush waits here and not ahead of everyone else.
 */
export async function preparePhoto(
  { giveWay, standAside }: Services,
  account: string,
  bytes: Buffer,
  record: () => Promise<unknown>,
): Promise<{ photo: Buffer; thumbnail: Promise<Buffer> }> {
  const image = await readHeader(bytes);
  if (!image || !FORMATS.includes(image.format)) throw new Refusal('not_a_photo', { field: 'file' });
  checkPixels(image);
  const inTurn = image.width * image.height > HEAVY_PIXELS ? inHeavyTurn : inPhotoTurn;
  return new Promise((resolve, reject) => {
    const stepUp = standAside();
    const convert = async (): Promise<void> => {
      stepUp();
      const photo = await storedForm(image, bytes);
      const thumbnail = thumbnailOf(photo);
      await Promise.allSettled([thumbnail, record().then(() => resolve({ photo, thumbnail }), reject)]);
      await giveWay();
    };
    inTurn(account, convert).catch(reject);
  });
}
