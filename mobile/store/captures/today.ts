import { seoulDate, shiftDate } from '@flower/domain/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { http } from '@/utils/api/client';

const KEY = 'server-date';

/** The date of the server's last reply. Today cannot be earlier, whatever the device's clock says. */
const useServerDate = create<{ date: string }>(() => ({ date: '' }));

const notBefore = (date: string): string => (date > seoulDate() ? date : seoulDate());

/** The date that a new capture gets. */
export const today = (): string => notBefore(useServerDate.getState().date);
export const useToday = (): string => useServerDate(({ date }) => notBefore(date));
/** By more than the minutes around midnight could explain. */
export const useClockIsBehind = (): boolean => useServerDate(({ date }) => date > shiftDate(seoulDate(), 1));

/** Notes the date of every reply, also for later starts with no signal. Returns what stops it. */
export function followServerDate(): () => void {
  void AsyncStorage.getItem(KEY).then(
    (stored) => stored && useServerDate.setState(({ date }) => ({ date: date || stored })),
  );
  const listener = http.interceptors.response.use((response) => {
    const sentAt = Date.parse(response.headers.date);
    // A photo may come from a cache, and a page from a Wi-Fi portal.
    const date = sentAt && String(response.headers['content-type']).includes('json') && seoulDate(sentAt);
    if (date && date !== useServerDate.getState().date) {
      useServerDate.setState({ date });
      AsyncStorage.setItem(KEY, date).catch(() => undefined);
    }
    return response;
  });
  return () => http.interceptors.response.eject(listener);
}
