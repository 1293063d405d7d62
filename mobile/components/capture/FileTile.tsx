import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** Stands in for the picture of a file that only the server can draw. */
export function FileTile({ name, hint, className }: { name?: string; hint?: string; className: string }): ReactElement {
  return (
    <View className={`items-center justify-center gap-1 bg-raised ${className}`}>
      <Icon name="document-text-outline" size={name ? 48 : 28} />
      {name ? (
        <Text bold numberOfLines={2} className="px-4 text-center">
          {name}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="caption" className="px-4 text-center">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
