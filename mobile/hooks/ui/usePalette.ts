import { useColorScheme } from 'react-native';
import { usePreferences } from '@/store/preferences';
import { PALETTES, type Palette, type Scheme } from '@/utils/ui/palette';

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = usePreferences(({ theme }) => theme);
  return chosen === 'system' ? system : chosen;
}

/** The current colours, for what takes no class name. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
