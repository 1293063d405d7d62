import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStanding } from '@/hooks/account/useMe';

const FIRST_SCREENS = {
  stranger: '/sign-in',
  signingUp: '/sign-up',
  waiting: '/pending',
  owner: '/home',
  operator: '/queue',
} as const;

export function FirstScreen(): ReactElement {
  return <Redirect href={FIRST_SCREENS[useStanding()]} />;
}
