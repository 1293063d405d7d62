import type { ReactElement } from 'react';
import { Badge } from './Badge';
import { Icon, type IconName, type IconTone } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: IconTone;
  badge?: number;
}

export function IconButton({ icon, label, onPress, tone, badge = 0, className = '', ...rest }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Icon name={icon} size={24} tone={tone} />
      <Badge count={badge} className="absolute right-0 top-1" />
    </Tappable>
  );
}
