import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function EmptyState({
  icon,
  message,
  children,
}: {
  icon: IconName;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-10">
      <IconTile icon={icon} size={64} />
      <Text className="text-center">{message}</Text>
      {children}
    </View>
  );
}
