import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/ui/usePalette';
import { useRunning } from '@/hooks/ui/useRunning';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tappable, type TappableProps } from './Tappable';

const VARIANTS = {
  primary: { box: 'bg-brand border-brand', tone: 'onBrand' },
  secondary: { box: 'border-brand', tone: 'ink' },
  quiet: { box: 'border-transparent', tone: 'link' },
  danger: { box: 'border-bad', tone: 'bad' },
} as const;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses, as it does by itself while a promise from `onPress` is pending. */
  busy?: boolean;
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
  const [start, running] = useRunning(onPress);
  const working = busy || running;
  const palette = usePalette();
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={working}
      disabled={disabled || working}
      onPress={start}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl border px-4 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...rest}
    >
      {working ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text bold tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
