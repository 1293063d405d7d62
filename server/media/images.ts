import { MAX_PHOTO_PIXELS, receiptSize } from '@flower/domain/media';
import { Refusal } from '@flower/domain/problems';
import fastq from 'fastq';
import sharp, { type Metadata } from 'sharp';

const THUMBNAIL_EDGE = 180;
/** JPEG's own limit is 65,500 pixels a side. */
const MAX_EDGE = 65_000;

/** Leaves one of Node's four threads for files, and paces a rush of uploads so that other requests get their turn. */
const PHOTOS_AT_ONCE = 3;

interface PreparedPhoto {
  photo: Buffer;
  thumbnail: Buffer;
}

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

/** Makes the stored photo and its thumbnail. Decoding for the thumbnail is also what proves the file whole. */
async function convert(bytes: Buffer): Promise<PreparedPhoto> {
  const image = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!image || !FORMATS.includes(image.format)) throw new Refusal('not_a_photo', { field: 'file' });
  if (image.width * image.height > MAX_PHOTO_PIXELS || Math.max(image.width, image.height) > MAX_EDGE) {
    throw new Refusal('photo_too_many_pixels', { field: 'file' });
  }

  const size = receiptSize(image.autoOrient);
  const keepAsIs = size.width === image.width && size.height === image.height && isClean(image, bytes);
  try {
    const photo = keepAsIs
      ? bytes
      : await sharp(bytes, { autoOrient: true })
          .resize({ ...size, fit: 'fill' })
          .flatten({ background: 'white' })
          .jpeg({ quality: 85 })
          .toBuffer();
    return {
      photo,
      thumbnail: await sharp(photo)
        .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'cover' })
        .jpeg({ quality: 70 })
        .toBuffer(),
    };
  } catch {
    throw new Refusal('photo_damaged', { field: 'file' });
  }
}

const conversions = fastq.promise(convert, PHOTOS_AT_ONCE);

export function preparePhoto(bytes: Buffer): Promise<PreparedPhoto> {
  return conversions.push(bytes);
}
