import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A label with its value at the far side. A missing value shows a dash. */
export function ValueRow({ label, value, bold }: { label: string; value: ReactNode; bold?: boolean }): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text bold={bold} className="max-w-[60%]">
        {label}
      </Text>
      {value && typeof value === 'object' ? (
        value
      ) : (
        <Text bold={bold} tabular selectable className="flex-1 text-right">
          {value ?? '–'}
        </Text>
      )}
    </View>
  );
}
