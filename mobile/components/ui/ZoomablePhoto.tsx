import type { Size } from '@flower/domain/media';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useWheel } from '@/hooks/ui/useWheel';
import { useZoom } from '@/hooks/ui/useZoom';
import { centredOn, fitInto, panned, WHOLE, zoomed, type Spot } from '@/utils/ui/zoom';
import { IconButton } from './IconButton';
import { Photo } from './Photo';
import { PhotoSpot } from './PhotoSpot';

/** For a parent that drives the photo from the keyboard. */
export interface PhotoControls {
  zoomIn: () => void;
  zoomOut: () => void;
  /** Looks further right and down, in steps of a quarter of the frame. */
  pan: (right: number, down: number) => void;
  /** A quarter turn clockwise. */
  rotate: () => void;
  reset: () => void;
}

interface Props extends Pick<ViewProps, 'className' | 'style'> {
  url: string;
  label: string;
  /** On a page that scrolls, the wheel scrolls it until the photo is enlarged. */
  inPage?: boolean;
  /** False takes the buttons out of the tab order, where the parent has keys for them. */
  tabbable?: boolean;
  /** More icon buttons for the bar. */
  actions?: ReactNode;
  /** Clockwise quarter turns, for a parent that keeps them. */
  turns?: number;
  onTurn?: (turns: number) => void;
  /** A part to light, which an enlarged photo moves to. */
  spot?: Spot;
  ref?: Ref<PhotoControls>;
}

const STEP = 1.5;
const DOT: Size = { width: 1, height: 1 };
const flipped = ({ width, height }: Size): Size => ({ width: height, height: width });

/** A photo to pinch, drag, double-tap, wheel and turn, in the box that `className` or `style` gives it. */
export function ZoomablePhoto(props: Props): ReactElement {
  const { url, label, inPage, tabbable = true, actions, onTurn, spot, className = '', style, ref } = props;
  const { t } = useTranslation('receipts');
  const view = useRef<View>(null);
  const [frame, setFrame] = useState(DOT);
  const [loaded, setLoaded] = useState<Size & { url: string }>();
  const [turned, setTurned] = useState({ url, turns: 0 });
  const turns = props.turns ?? (turned.url === url ? turned.turns : 0);
  const sideways = turns % 2 === 1;
  const natural = loaded?.url === url ? loaded : undefined;
  const stage = useMemo(
    () => ({ frame, url, fitted: natural ? fitInto(frame, sideways ? flipped(natural) : natural) : frame }),
    [frame, url, natural, sideways],
  );
  const { zoom, enlarged, gesture, move } = useZoom(stage);

  const zoomBy = (factor: number, x = frame.width / 2, y = frame.height / 2): void =>
    move(zoomed(zoom.get(), stage, factor, x, y));
  const controls: PhotoControls = {
    zoomIn: () => zoomBy(STEP),
    zoomOut: () => zoomBy(1 / STEP),
    pan: (right, down) => move(panned(zoom.get(), stage, (-right * frame.width) / 4, (-down * frame.height) / 4)),
    rotate() {
      const next = (turns + 1) % 4;
      setTurned({ url, turns: next });
      onTurn?.(next);
    },
    reset: () => move(WHOLE),
  };
  useImperativeHandle(ref, () => controls);
  useEffect(() => {
    if (spot) zoom.set(centredOn(spot, turns, zoom.get().scale, stage));
  }, [spot, turns, stage, zoom]);
  useWheel(view, ({ delta, x, y, pinching }) => {
    if (inPage && !enlarged && !pinching) return false;
    zoomBy(Math.exp(-delta / (pinching ? 100 : 400)), x, y);
    return true;
  });

  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const tabIndex = tabbable ? 0 : -1;

  return (
    <View className={`overflow-hidden rounded-2xl bg-card ${className}`} style={style}>
      <View ref={view} className="flex-1">
        <GestureDetector gesture={gesture} touchAction={inPage && !enlarged ? 'pan-y' : 'none'}>
          <View
            collapsable={false}
            className="flex-1 items-center justify-center overflow-hidden bg-ink/10"
            onLayout={({ nativeEvent: { layout } }) => {
              // A screen that is covered by another measures nothing.
              if (layout.width > 0 && layout.height > 0) setFrame({ width: layout.width, height: layout.height });
            }}
          >
            <Animated.View testID="zoom" style={[{ position: 'absolute', pointerEvents: 'none' }, placed]}>
              <Photo
                url={url}
                label={label}
                fullSize
                style={[sideways ? flipped(frame) : frame, { transform: [{ rotate: `${turns * 90}deg` }] }]}
                onLoad={({ width, height }) => {
                  if (!natural) setLoaded({ url, width, height });
                }}
              />
              {spot && natural && (
                <PhotoSpot spot={spot} size={sideways ? flipped(stage.fitted) : stage.fitted} turns={turns} />
              )}
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <IconButton repeats icon="remove" label={t('photo.zoomOut')} tabIndex={tabIndex} onPress={controls.zoomOut} />
        <IconButton repeats icon="add" label={t('photo.zoomIn')} tabIndex={tabIndex} onPress={controls.zoomIn} />
        <IconButton repeats icon="refresh" label={t('photo.rotate')} tabIndex={tabIndex} onPress={controls.rotate} />
        {actions}
      </View>
    </View>
  );
}
