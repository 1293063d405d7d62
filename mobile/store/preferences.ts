import type { Language } from '@flower/domain/problems';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@/utils/ui/palette';
import { deviceLanguage, i18n } from '@/utils/format/i18n';

export interface Preferences {
  theme: Scheme | 'system';
  language: Language | 'system';
  /** The address of the folder that Android saves documents in. */
  saveFolder: string | null;
}

/** Choices that belong to the device, and outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: 'system', saveFolder: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

usePreferences.subscribe(({ language }, before) => {
  if (language !== before.language) void i18n.changeLanguage(language === 'system' ? deviceLanguage() : language);
});
