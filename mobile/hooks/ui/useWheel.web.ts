import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import type { WheelHandler } from './useWheel';

export function useWheel(view: RefObject<View | null>, handle: WheelHandler): void {
  const onTurn = useEffectEvent(handle);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    function listener(event: WheelEvent): void {
      const { left, top } = element.getBoundingClientRect();
      // A pinch on a trackpad arrives as a wheel with Ctrl held.
      const turn = { delta: event.deltaY, x: event.clientX - left, y: event.clientY - top, pinching: event.ctrlKey };
      if (onTurn(turn)) event.preventDefault();
    }
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [view]);
}
