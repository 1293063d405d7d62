import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Hides a covered screen from the eye and the Tab key, while it keeps its size and its scroll position. */
export function StackScene({ children }: { children: ReactNode }): ReactElement {
  return <View className={`flex-1 bg-page ${useIsFocused() ? '' : 'invisible'}`}>{children}</View>;
}
