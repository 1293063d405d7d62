import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A count. Zero shows nothing. */
export function Badge({ count, className = '' }: { count: number; className?: string }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-glow px-1.5 ${className}`}>
      <Text variant="tiny" tone="onGlow" bold tabular>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
