import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fillingScale, panned, WHOLE, zoomed, type Stage, type Zoom } from '@/utils/ui/zoom';

const DOUBLE_TAP_SCALE = 2.5;

interface Zooming {
  zoom: SharedValue<Zoom>;
  enlarged: boolean;
  gesture: ComposedGesture;
  move: (to: Zoom) => void;
}

/** A photo's zoom and the gestures that change it. It returns to the whole photo when `stage` changes. */
export function useZoom(stage: Stage): Zooming {
  const zoom = useSharedValue(WHOLE);
  const [enlarged, setEnlarged] = useState(false);

  function move(to: Zoom): void {
    zoom.set(to);
    setEnlarged(to.scale > 1);
  }

  useEffect(() => {
    zoom.set(WHOLE);
    setEnlarged(false);
  }, [stage, zoom]);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => zoom.set(zoomed(zoom.get(), stage, scaleChange, focalX, focalY)))
      .onEnd(() => scheduleOnRN(setEnlarged, zoom.get().scale > 1));
    // While the whole photo shows, a drag belongs to the page around it.
    const drag = Gesture.Pan()
      .enabled(enlarged)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => zoom.set(panned(zoom.get(), stage, changeX, changeY)));
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(16)
      .onEnd(({ x, y }) => {
        const factor = Math.max(DOUBLE_TAP_SCALE, fillingScale(stage));
        zoom.set(enlarged ? WHOLE : zoomed(WHOLE, stage, factor, x, y));
        scheduleOnRN(setEnlarged, !enlarged);
      });
    return Gesture.Simultaneous(pinch, drag, doubleTap);
  }, [enlarged, stage, zoom]);

  return { zoom, enlarged, gesture, move };
}
