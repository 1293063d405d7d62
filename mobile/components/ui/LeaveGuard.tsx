import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { DiscardSheet } from './DiscardSheet';

/** While `active`, going back from the screen, by button or gesture, asks first. */
export function LeaveGuard({ active, onDiscard }: { active: boolean; onDiscard?: () => void }): ReactElement {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setHeld(data.action));
  return (
    <DiscardSheet
      visible={held !== undefined}
      onClose={() => setHeld(undefined)}
      onDiscard={() => {
        onDiscard?.();
        if (held) navigation.dispatch(held);
      }}
    />
  );
}
