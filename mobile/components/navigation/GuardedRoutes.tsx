import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStanding, type Standing } from '@/hooks/account/useMe';
import { STACK_PROPS } from './stackProps';

/** Who may open each entry of `app/`. A new route inside one of these folders is guarded with it. */
const ADMITS: Record<string, Standing[]> = {
  '(auth)': ['stranger', 'signingUp'],
  pending: ['waiting'],
  '(tabs)': ['owner'],
  '(owner)': ['owner'],
  '(operator)': ['operator'],
  '(stack)': ['owner', 'operator'],
  chat: ['waiting', 'owner'],
  settings: ['waiting', 'owner', 'operator'],
};

/** Anyone who is turned away lands on `index`, which sends her to her own first screen. */
export function GuardedRoutes(): ReactElement {
  const standing = useStanding();
  return (
    <Stack {...STACK_PROPS}>
      <Stack.Screen name="index" />
      {Object.entries(ADMITS).map(([name, admitted]) => (
        <Stack.Protected key={name} guard={admitted.includes(standing)}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
