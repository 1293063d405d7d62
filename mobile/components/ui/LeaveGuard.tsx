import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useAskBeforeUnload } from '@/hooks/ui/useAskBeforeUnload';
import { useBrowserBack } from '@/hooks/ui/useBrowserBack';
import { DiscardSheet } from './DiscardSheet';
import { goBack } from './ScreenHeader';

interface Props {
  active: boolean;
  /** What she typed is stored on the device, so a browser's own Back and Reload need not ask. */
  stored?: boolean;
  onDiscard?: () => void;
}

/** While `active`, going back from the screen, by button or gesture, asks first. */
export function LeaveGuard({ active, stored, onDiscard }: Props): ReactElement {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setHeld(data.action));
  const atRisk = active && !stored;
  // The router cannot hold back a browser's Back, so that is turned into its own.
  useBrowserBack(useIsFocused() && atRisk ? goBack : undefined);
  useAskBeforeUnload(atRisk);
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
