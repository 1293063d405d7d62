import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { StackScene } from './StackScene';

/**
 * In a browser, the stack takes a covered screen out of the layout, where its list measures every row as empty and
 * loses her place. Under a transparent screen it stays laid out, and StackScene hides it instead.
 */
export const STACK_PROPS: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: 'containedTransparentModal' },
  screenLayout: ({ children }) => <StackScene>{children}</StackScene>,
};
