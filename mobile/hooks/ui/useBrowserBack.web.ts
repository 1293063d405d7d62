import { useEffect, useEffectEvent } from 'react';

/** Oldest first. Only the newest is asked, as on Android. */
const listeners: (() => void)[] = [];

// An old browser has no `navigation`. Any browser lets a second Back in a row through, so that no page can trap her.
globalThis.navigation?.addEventListener('navigate', (event) => {
  const newest = listeners.at(-1);
  if (!newest || event.navigationType !== 'traverse' || !event.userInitiated) return;
  event.preventDefault();
  newest();
});

export function useBrowserBack(onBack: (() => void) | undefined): void {
  const listening = Boolean(onBack);
  const latest = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!listening) return;
    const listener = (): void => latest();
    listeners.push(listener);
    return () => void listeners.splice(listeners.indexOf(listener), 1);
  }, [listening]);
}
