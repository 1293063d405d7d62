import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { usePalette } from '@/hooks/ui/usePalette';
import type { ColorToken } from '@/utils/ui/palette';

const FONT_SIZE = 12;

/** About how wide a number is drawn; SVG text cannot be measured beforehand. */
export function labelWidth(number: string): number {
  const digits = number.replace(/[.,]/g, '').length;
  return digits * 7.6 + (number.length - digits) * 3.4;
}

interface Props {
  x: number;
  /** The middle of the line of text. */
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  bold?: boolean;
  tone?: ColorToken;
}

export function ChartLabel({ x, y, text, anchor = 'middle', bold, tone = 'ink' }: Props): ReactElement {
  return (
    <Text
      x={x}
      y={y + FONT_SIZE * 0.36}
      textAnchor={anchor}
      fontSize={FONT_SIZE}
      fontFamily={bold ? 'Pretendard-Bold' : 'Pretendard-Regular'}
      fill={usePalette()[tone]}
    >
      {text}
    </Text>
  );
}
