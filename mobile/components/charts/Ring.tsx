import { sum } from '@flower/domain/money';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/hooks/ui/usePalette';

const SIZE = 168;
const THICKNESS = 22;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 2;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: THICKNESS, fill: 'none' };

interface Props {
  /** Clockwise from the top. Those that are not positive take no room. */
  slices: { value: number; color: string }[];
  /** A few words for the middle. */
  children: ReactNode;
}

export function Ring({ slices, children }: Props): ReactElement {
  const { ink } = usePalette();
  const shown = slices.filter(({ value }) => value > 0);
  const values = shown.map(({ value }) => value);
  const arc = (value: number): number => (value / sum(values)) * AROUND;
  return (
    <View className="items-center justify-center self-center p-7" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          {shown.length === 0 && <Circle {...CIRCLE} stroke={ink} strokeOpacity={0.12} />}
          {shown.map(({ value, color }, index) => (
            <Circle
              key={color}
              {...CIRCLE}
              stroke={color}
              strokeDasharray={[Math.max(arc(value) - (shown.length > 1 ? GAP : 0), 1), AROUND]}
              strokeDashoffset={-arc(sum(values.slice(0, index)))}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}
