import type { ReactElement, Ref } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps, type View } from 'react-native';
import { useRunning } from '@/hooks/ui/useRunning';
import { admitTap, type Point } from '@/store/tapShield';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  /** If it returns a promise, the control is disabled until that settles. */
  onPress: () => unknown;
  /** For a control that is meant to be tapped again at once, such as a stepper. */
  repeats?: boolean;
  ref?: Ref<View>;
}

/** Undefined for a press by a key, which has no place, or in a browser a click count of 0. */
function spotOf(event: GestureResponderEvent | undefined): Point | undefined {
  const { pageX: x, pageY: y, detail }: { pageX?: number; pageY?: number; detail?: number } = event?.nativeEvent ?? {};
  return x === undefined || y === undefined || detail === 0 ? undefined : { x, y };
}

/** A Pressable on which a double tap counts once, even if the first tap puts something else under the finger. */
export function Tappable({ onPress, repeats, disabled, ...rest }: TappableProps): ReactElement {
  const [start, running] = useRunning(onPress);

  function press(event?: GestureResponderEvent): void {
    const spot = spotOf(event);
    if (repeats || !spot || admitTap(spot)) start();
  }

  return <Pressable {...rest} disabled={disabled || running} onPress={press} />;
}
