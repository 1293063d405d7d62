import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function Route(): ReactElement {
  return (
    <Screen tab title="reports">
      {null}
    </Screen>
  );
}
