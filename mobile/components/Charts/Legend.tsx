import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { Swatch } from './Swatch';

export function Legend({ entries }: { entries: { label: string; color: string }[] }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-x-3 gap-y-1">
      {entries.map(({ label, color }) => (
        <View key={color} className="max-w-full flex-row items-center gap-1.5">
          <Swatch color={color} />
          <Text variant="caption" numberOfLines={1} className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
