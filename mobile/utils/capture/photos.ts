import {
  certificateSize,
  documentKind,
  MAX_CERTIFICATE_MEGABYTES,
  MAX_PHOTO_BYTES,
  receiptSize,
} from '@flower/domain/media';
import { Refusal } from '@flower/domain/problems';
import { DeviceError, errorMessage } from '@/utils/api/errors';
import { releasePhoto } from '@/utils/device/captureShelf';
import type { LocalFile } from '@/utils/device/fileTypes';
import { byteSize, firstBytes } from '@/utils/device/fileBytes';
import { redrawAsJpeg } from '@/utils/device/jpeg';
import type { Picked } from '@/utils/device/pickReceiptFiles';
import { i18n } from '@/utils/format/i18n';
import { takenOn } from './takenOn';

const SIZES = { receipt: receiptSize, certificate: certificateSize };
const FILE_MEGABYTES = { receipt: MAX_PHOTO_BYTES / 2 ** 20, certificate: MAX_CERTIFICATE_MEGABYTES };
type Kind = keyof typeof SIZES;
/** Enough to hold a file's signature and its Exif times. */
const HEADER_BYTES = 16_384;
export const JPEG_QUALITY = 0.85;

const unreadable = (cause: unknown): never => {
  throw new DeviceError(i18n.t('photoUnreadable'), { cause });
};

/** Makes an upright JPEG of the size that is uploaded, turned clockwise by `degrees`. */
export async function sizePhoto(uri: string, kind: Kind, degrees: 0 | 90 = 0): Promise<LocalFile> {
  const jpeg = await redrawAsJpeg(uri, SIZES[kind], JPEG_QUALITY, degrees).catch(unreadable);
  if (kind === 'certificate' && (await byteSize(jpeg.uri)) > MAX_CERTIFICATE_MEGABYTES * 1_000_000) {
    throw new DeviceError(i18n.t('certificateTooLarge', { megabytes: MAX_CERTIFICATE_MEGABYTES }));
  }
  return { uri: jpeg.uri, name: `${kind}.jpg`, mimeType: 'image/jpeg' };
}

export interface Prepared extends LocalFile {
  /** Set for a file that is uploaded as it is, for the server to draw. */
  fileName?: string;
  takenOn?: string;
}

async function asItIs({ uri, name }: Picked, kind: Kind): Promise<Prepared> {
  const megabytes = FILE_MEGABYTES[kind];
  if ((await byteSize(uri)) > megabytes * 2 ** 20) throw new Refusal('file_too_large', { params: { megabytes } });
  return { uri, name: kind, mimeType: 'application/octet-stream', fileName: name };
}

/** Readies a picked photo or file for upload, and frees the picker's copy. A failure names the file. */
export async function preparePicked(picked: Picked, kind: Kind): Promise<Prepared> {
  let file: Prepared | undefined;
  try {
    const header = await firstBytes(picked.uri, HEADER_BYTES).catch(unreadable);
    const document = documentKind(header);
    if (!document) file = await sizePhoto(picked.uri, kind);
    // Phones and Safari read HEIC, and other browsers do not.
    else if (document === 'heic') file = await sizePhoto(picked.uri, kind).catch(() => asItIs(picked, kind));
    else file = await asItIs(picked, kind);
    return { ...file, takenOn: takenOn(picked.exifTime ?? String.fromCharCode(...header)) };
  } catch (cause) {
    throw new DeviceError(`${picked.name}: ${errorMessage(cause)}`, { cause });
  } finally {
    if (file?.uri !== picked.uri) releasePhoto(picked.uri);
  }
}
