import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScheme } from '@/hooks/ui/usePalette';
import { PALETTES, type Palette } from '@/utils/ui/palette';

const channels = (hex: string): string => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variablesOf = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, channels(hex)])));
const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

/** Gives the colour classes their values. A Modal needs its own, because a browser draws it outside the app's root. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
