import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * Unmodified keys for a list, in a browser, except while a field is being typed in. They are named by `event.code`,
 * so they work under a Korean layout too.
 */
export function useLetterKeys(actions: Record<string, () => void>, enabled: boolean): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.code];
    const field = event.target instanceof HTMLInputElement ? event.target : undefined;
    if (!action || event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return;
    if (field && event.code !== 'ArrowDown') return;
    field?.blur();
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (!enabled || Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    // react-native-web stops a field's key events from bubbling.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [enabled]);
}
