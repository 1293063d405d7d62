import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/ui/usePalette';
import type { ColorToken } from '@/utils/ui/palette';

export type IconName = keyof typeof Ionicons.glyphMap;
export type IconTone = ColorToken | 'white';

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  size = 22,
  tone = 'ink',
}: {
  name: IconName;
  size?: number;
  tone?: IconTone;
}): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={tone === 'white' ? tone : palette[tone]} />;
}
