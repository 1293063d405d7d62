import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function Route(): ReactElement {
  return <Screen title="sign-in">{null}</Screen>;
}
