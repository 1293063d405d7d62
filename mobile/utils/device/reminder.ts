// Local notifications only: the system shows them on time with no network, and no push service is involved.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/utils/format/i18n';

const CHANNEL = 'reminders';
const ASKED_KEY = 'asked-to-remind';

/** Android asks for the permission only once there is a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const name = i18n.t('reminder.channel', { ns: 'capture' });
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Asks for the permission, once on this device. */
export async function askToRemind(): Promise<void> {
  if (await AsyncStorage.getItem(ASKED_KEY)) return;
  await openChannel();
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
}

/** Replaces any reminder of the same name. Does nothing without the permission. */
export async function remindAt(
  identifier: string,
  date: number,
  content: { title: string; body: string },
): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier,
    content,
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  });
}

export async function dropReminder(identifier: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(identifier);
  await Notifications.dismissNotificationAsync(identifier);
}
