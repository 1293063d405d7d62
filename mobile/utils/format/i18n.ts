import { LANGUAGES, type Language } from '@flower/domain/problems';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { WORDING } from '@/locales';
import { usePreferences } from '@/store/preferences';

/** The chosen language, else the device's. */
export function currentLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'system') return language;
  return getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en';
}

const namespacesIn = (language: Language) =>
  Object.fromEntries(Object.entries(WORDING).map(([feature, both]) => [feature, both[language]]));

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: currentLanguage(),
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, namespacesIn(language)])),
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

usePreferences.subscribe((now, before) => {
  if (now.language !== before.language) void i18n.changeLanguage(currentLanguage());
});
