import type { ReactElement } from 'react';
import { Text } from '../ui/Text';

export function Rank({ index }: { index: number }): ReactElement {
  return (
    <Text bold tabular className="min-w-5 self-start text-center">
      {index + 1}
    </Text>
  );
}
