import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A tab that was left stays in a browser's page, where the Tab key would still walk through its unseen controls. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const browserProps = { inert: !useIsFocused() };
  return (
    <View className="flex-1" {...browserProps}>
      {children}
    </View>
  );
}
