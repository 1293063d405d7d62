// Android may end the app while the system's camera is in front, so the form behind it is put by first.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { DeviceError } from '@/utils/api/errors';
import { i18n } from '@/utils/format/i18n';
import type { Picked } from './pickReceiptFiles';

type Typed = Record<string, unknown>;

const keyOf = (userId = 'stranger'): string => `form-behind-camera:${userId}`;

const photoOf = (result: ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null): Picked[] =>
  ((result && 'assets' in result && result.assets) || []).map(({ uri }) => ({ uri, name: 'photo.jpg' }));

/** A photo from the system's camera, not yet sized. Empty if she cancels. */
export async function takePhoto(userId: string | undefined, { password: _, ...typed }: Typed): Promise<Picked[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new DeviceError(i18n.t('cameraDenied'));
  if (Platform.OS === 'android') await AsyncStorage.setItem(keyOf(userId), JSON.stringify(typed));
  try {
    return photoOf(await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: 1 }));
  } finally {
    await AsyncStorage.removeItem(keyOf(userId));
  }
}

export async function wasInterrupted(userId?: string): Promise<boolean> {
  return (await AsyncStorage.getItem(keyOf(userId))) !== null;
}

/** Gives, once, the form and the photo of a `takePhoto` that the app did not outlive. */
export async function resumeInterrupted(userId?: string): Promise<{ typed: Typed; photo: Picked[] } | undefined> {
  const typed = await AsyncStorage.getItem(keyOf(userId));
  if (!typed) return undefined;
  await AsyncStorage.removeItem(keyOf(userId));
  return { typed: JSON.parse(typed), photo: photoOf(await ImagePicker.getPendingResultAsync()) };
}
