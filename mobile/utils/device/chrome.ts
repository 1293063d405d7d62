import { setBackgroundColorAsync } from 'expo-system-ui';
import { PALETTES, type Scheme } from '@/utils/ui/palette';

/** Matches what lies around the app's own views to its theme and language. */
export function dressChrome(scheme: Scheme, _language: string): void {
  void setBackgroundColorAsync(PALETTES[scheme].page);
}
