import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A label with its value at the far side, or under it when the two do not fit. A missing value shows a dash. */
export function ValueRow({ label, value, bold }: { label: string; value: ReactNode; bold?: boolean }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text bold={bold} className="max-w-full">
        {label}
      </Text>
      {value && typeof value === 'object' ? (
        value
      ) : (
        <Text bold={bold} tabular selectable className="max-w-full grow text-right">
          {value ?? '–'}
        </Text>
      )}
    </View>
  );
}
