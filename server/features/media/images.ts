import { MAX_PHOTO_PIXELS, receiptSize } from '@flower/domain/media';
import { Refusal } from '@flower/domain/problems';
import fastq from 'fastq';
import sharp, { type Metadata } from 'sharp';

const THUMBNAIL_EDGE = 180;
/** JPEG's own limit is 65,500 pixels a side. */
const MAX_EDGE = 65_000;

/** Leaves two of Node's four threads for files. More would slow other requests and not shorten a rush. */
const PHOTOS_AT_ONCE = 2;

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

async function storedForm(bytes: Buffer): Promise<Buffer> {
  const image = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!image || !FORMATS.includes(image.format)) throw new Refusal('not_a_photo', { field: 'file' });
  if (image.width * image.height > MAX_PHOTO_PIXELS || Math.max(image.width, image.height) > MAX_EDGE) {
    throw new Refusal('photo_too_many_pixels', { field: 'file' });
  }

  const size = receiptSize(image.autoOrient);
  if (size.width === image.width && size.height === image.height && isClean(image, bytes)) return bytes;
  return sharp(bytes, { autoOrient: true })
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(damaged);
}

function thumbnailOf(photo: Buffer): Promise<Buffer> {
  return sharp(photo)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'cover' })
    .jpeg({ quality: 70 })
    .toBuffer()
    .catch(damaged);
}

const conversions = fastq.promise((convert: () => Promise<void>) => convert(), PHOTOS_AT_ONCE);

/**
 * Resolves while the thumbnail is still being made; decoding for it is also what proves the file whole. `record` runs
 * within the photo's turn, so that a rush waits here and not in the database's queue, ahead of everyone else.
 */
export function preparePhoto(
  bytes: Buffer,
  record: () => Promise<unknown>,
): Promise<{ photo: Buffer; thumbnail: Promise<Buffer> }> {
  return new Promise((resolve, reject) => {
    const convert = async (): Promise<void> => {
      const photo = await storedForm(bytes);
      const thumbnail = thumbnailOf(photo);
      await Promise.allSettled([thumbnail, record().then(() => resolve({ photo, thumbnail }), reject)]);
    };
    conversions.push(convert).catch(reject);
  });
}
