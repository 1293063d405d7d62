import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A folder of screens that each draw their own header. */
export function PlainStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
