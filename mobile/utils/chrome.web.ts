import { PALETTES, type Scheme } from './palette';

export function dressChrome(scheme: Scheme, language: string): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = PALETTES[scheme].page;
}
