import { Appearance } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '@/store/preferences';
import { PALETTES, type Palette, type Scheme } from '@/utils/ui/palette';

// Not `useColorScheme`: in a browser it reads the media query on every render, and Chromium then skips the change
// event, which leaves what is already on screen in the old theme.
const useSystemScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState(colorScheme));

export function useScheme(): Scheme {
  const system = useSystemScheme() === 'dark' ? 'dark' : 'light';
  const chosen = usePreferences(({ theme }) => theme);
  return chosen === 'system' ? system : chosen;
}

/** The current colours, for what takes no class name. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
