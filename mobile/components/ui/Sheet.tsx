import type { ReactElement } from 'react';
import { OpenSheet, type SheetProps } from './OpenSheet';

/**
 * Slides up from the bottom, or sits in the middle of a wide window.
 * Until it opens, neither its children nor Reanimated load.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}
