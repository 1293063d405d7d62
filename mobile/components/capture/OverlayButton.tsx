import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

interface Props extends Pick<TappableProps, 'onPress' | 'repeats'> {
  icon: IconName;
  label: string;
  /** Shows the label beside the icon. */
  worded?: boolean;
  lit?: boolean;
}

/** A quiet control that lies on a picture. */
export function OverlayButton({ icon, label, worded, lit, ...rest }: Props): ReactElement {
  const tone = lit ? 'onGlow' : 'white';
  return (
    <Tappable
      role="button"
      aria-label={label}
      className={`min-h-12 min-w-12 flex-row items-center justify-center gap-1 rounded-full px-3 active:opacity-60 ${lit ? 'bg-glow' : 'bg-black/70'}`}
      {...rest}
    >
      <Icon name={icon} tone={tone} />
      {worded && (
        <Text variant="caption" tone={tone} className="pr-1">
          {label}
        </Text>
      )}
    </Tappable>
  );
}
