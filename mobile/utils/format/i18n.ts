import { LANGUAGES, type Language } from '@flower/domain/problems';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { WORDING } from '@/locales';

export function deviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en';
}

const namespacesIn = (language: Language) =>
  Object.fromEntries(Object.entries(WORDING).map(([feature, both]) => [feature, both[language]]));

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, namespacesIn(language)])),
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return i18n.language as Language;
}
