import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

/** Each screen draws its own header. */
export const STACK_PROPS: ComponentProps<typeof Stack> = { screenOptions: { headerShown: false } };
