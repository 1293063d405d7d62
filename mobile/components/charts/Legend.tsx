import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { Swatch } from './Swatch';

interface Props {
  entries: { label: string; color: string }[];
  centered?: boolean;
}

export function Legend({ entries, centered }: Props): ReactElement {
  return (
    <View className={`max-w-full flex-row flex-wrap gap-x-3 gap-y-1 ${centered ? 'justify-center' : ''}`}>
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
