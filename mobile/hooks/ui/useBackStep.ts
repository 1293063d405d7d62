import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `closeStep` is given and this screen is in front, Android's Back calls it instead of leaving the screen. */
export function useBackStep(closeStep: (() => void) | null | undefined): void {
  const navigation = useNavigation();
  const open = Boolean(closeStep);
  const onBack = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    closeStep?.();
    return true;
  });
  // Android asks the newest listener first, so steps close in the reverse of the order in which they opened.
  useEffect(() => {
    if (!open) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => listener.remove();
  }, [open]);
}
