import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_REACH, useTapShield } from '@/store/tapShield';

const SIZE = { width: 2 * DOUBLE_TAP_REACH, height: 2 * DOUBLE_TAP_REACH };
/** A browser would take the focus from the field that the first click opened. */
const KEEPS_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

/** Lies over the spot just tapped, so that a double tap's second half misses whatever has appeared there. */
export function TapShield(): ReactElement | null {
  const spot = useTapShield((shield) => shield.spot);
  if (!spot) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{ position: 'absolute', left: spot.x - DOUBLE_TAP_REACH, top: spot.y - DOUBLE_TAP_REACH, ...SIZE }}
      {...KEEPS_FOCUS}
    />
  );
}
