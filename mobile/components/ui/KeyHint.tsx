import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';

/** Names a screen's keys, where there is likely to be a keyboard. */
export function KeyHint({ keys }: { keys: string }): ReactElement | null {
  if (!useHasKeyboard()) return null;
  return (
    <Text variant="caption" className="py-2 text-center">
      {keys}
    </Text>
  );
}
