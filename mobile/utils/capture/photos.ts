import { certificateSize, MAX_CERTIFICATE_MEGABYTES, receiptSize } from '@flower/domain/media';
import * as ImagePicker from 'expo-image-picker';
import { DeviceError } from '@/utils/api/errors';
import type { LocalPhoto } from '@/utils/device/fileTypes';
import { i18n } from '@/utils/format/i18n';
import { byteSize, redrawAsJpeg } from '@/utils/device/jpeg';

const SIZES = { receipt: receiptSize, certificate: certificateSize };
export const JPEG_QUALITY = 0.85;

const unreadable = (cause: unknown): never => {
  throw new DeviceError(i18n.t('photoUnreadable'), { cause });
};

/** Makes an upright JPEG of the size that is uploaded. */
export async function sizePhoto(uri: string, kind: keyof typeof SIZES): Promise<LocalPhoto> {
  const jpeg = await redrawAsJpeg(uri, SIZES[kind], JPEG_QUALITY).catch(unreadable);
  if (kind === 'certificate' && (await byteSize(jpeg.uri)) > MAX_CERTIFICATE_MEGABYTES * 1_000_000) {
    throw new DeviceError(i18n.t('certificateTooLarge', { megabytes: MAX_CERTIFICATE_MEGABYTES }));
  }
  return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height, name: `${kind}.jpg`, mimeType: 'image/jpeg' };
}

/** The addresses of up to `limit` photos from the library, not yet sized. Empty if she cancels. */
export async function pickPhotos(limit = 1): Promise<string[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  }).catch(unreadable);
  // A browser's picker has no limit: the caller decides what to do with any extra.
  return (assets ?? []).map(({ uri }) => uri);
}

/** The address of a photo from the system's camera, not yet sized. Undefined if she cancels. */
export async function takePhoto(): Promise<string | undefined> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new DeviceError(i18n.t('cameraDenied'));
  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: 1 });
  return assets?.[0]?.uri;
}
