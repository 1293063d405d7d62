import type { Language } from '@flower/domain/problems';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
