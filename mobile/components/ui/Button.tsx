import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, Pressable, type PressableProps, type View } from 'react-native';
import { usePalette } from '@/hooks/ui/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'bg-brand border-brand', tone: 'onBrand' },
  secondary: { box: 'border-brand', tone: 'ink' },
  quiet: { box: 'border-transparent', tone: 'link' },
  danger: { box: 'border-bad', tone: 'bad' },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  className = '',
  ...rest
}: ButtonProps): ReactElement {
  const { box, tone } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl border px-4 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text bold tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
