import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Swatch({ color }: { color: string }): ReactElement {
  return <View className="h-3 w-3 rounded" style={{ backgroundColor: color }} />;
}
