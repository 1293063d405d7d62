import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A thin bar beside a figure that says the same in words. Nothing is filled for a value of zero or less. */
export function Meter({ value, of, color }: { value: number; of: number; color: string }): ReactElement {
  return (
    <View className="h-2 overflow-hidden rounded-full bg-ink/10">
      {value > 0 && (
        <View
          className="h-2 min-w-1 rounded-full"
          style={{ width: `${(value / of) * 100}%`, backgroundColor: color }}
        />
      )}
    </View>
  );
}
