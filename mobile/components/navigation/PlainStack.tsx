import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { STACK_PROPS } from './stackProps';

/** A folder of screens that each draw their own header. */
export function PlainStack(): ReactElement {
  return <Stack {...STACK_PROPS} />;
}
