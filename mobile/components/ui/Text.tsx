import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const SIZES = {
  tiny: 'text-xs',
  caption: 'text-sm',
  body: 'text-base',
  heading: 'text-lg',
  title: 'text-xl',
  display: 'text-3xl',
};
const REGULAR = new Set(['tiny', 'caption', 'body']);
const TONES = {
  ink: 'text-ink',
  onBrand: 'text-onBrand',
  onGlow: 'text-onGlow',
  link: 'text-link',
  good: 'text-good',
  bad: 'text-bad',
  page: 'text-page',
  white: 'text-white',
};
const TABULAR = { fontVariant: ['tabular-nums' as const] };

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof SIZES;
  tone?: Tone;
  bold?: boolean;
  /** Digits of equal width, for money. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  bold = !REGULAR.has(variant),
  tabular,
  className = '',
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      className={`${bold ? 'font-strong' : 'font-regular'} ${SIZES[variant]} ${TONES[tone]} ${className}`}
      style={[tabular && TABULAR, style]}
      {...rest}
    />
  );
}
