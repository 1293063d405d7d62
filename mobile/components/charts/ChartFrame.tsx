import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { usePalette } from '@/hooks/ui/usePalette';
import type { Axis } from '@/utils/reports/chartScale';
import { ChartLabel, labelWidth } from './ChartLabel';

const HEIGHT = 216;
const TOP = 28;
const BOTTOM = HEIGHT - 26;
const GUTTER_GAP = 6;

/** The area inside a chart's axes. */
export interface Plot {
  left: number;
  width: number;
  bottom: number;
  /** The height at which a value is drawn. */
  y: (value: number) => number;
}

interface Props {
  axis: Axis;
  formatTick: (value: number) => string;
  /** Draws the marks. A screen reader skips them. */
  children: (plot: Plot) => ReactNode;
  /** Controls that fill the plot side by side. */
  overlay?: ReactNode;
}

/** Takes the width it is given, and draws the value axis with its grid. */
export function ChartFrame({ axis, formatTick, children, overlay }: Props): ReactElement {
  const { ink } = usePalette();
  const [width, setWidth] = useState(0);
  const left = Math.max(...axis.ticks.map((tick) => labelWidth(formatTick(tick)))) + GUTTER_GAP;
  const y = (value: number): number => BOTTOM - axis.at(value) * (BOTTOM - TOP);
  return (
    <View style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > left && (
        <View aria-hidden className="absolute">
          <Svg width={width} height={HEIGHT}>
            {axis.ticks.map((tick) => (
              <G key={tick}>
                <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={ink} strokeOpacity={tick ? 0.14 : 0.5} />
                <ChartLabel x={left - GUTTER_GAP} y={y(tick)} anchor="end" text={formatTick(tick)} />
              </G>
            ))}
            {children({ left, width: width - left, bottom: BOTTOM, y })}
          </Svg>
        </View>
      )}
      <View className="flex-1 flex-row" style={{ marginLeft: left }}>
        {overlay}
      </View>
    </View>
  );
}
