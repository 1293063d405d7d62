import { i18n } from '@/utils/format/i18n';
import { PALETTES, type Scheme } from '@/utils/ui/palette';

export function dressChrome(scheme: Scheme, language: string): void {
  document.title = i18n.t('appName');
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = PALETTES[scheme].page;
}
