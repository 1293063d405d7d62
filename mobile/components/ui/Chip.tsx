import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio';
}

export function Chip({ label, onPress, selected = false, icon, role = 'button' }: Props): ReactElement {
  const tone = selected ? 'onBrand' : 'ink';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'radio' ? selected : undefined}
      onPress={onPress}
      className={`min-h-12 max-w-full flex-row items-center gap-1 rounded-3xl border py-1 active:opacity-70 ${icon ? 'pl-3.5 pr-2.5' : 'px-4'} ${selected ? 'border-brand bg-brand' : 'border-ink/30 bg-card'}`}
    >
      <Text variant="caption" bold={selected} tone={tone} numberOfLines={2} className="shrink">
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} tone={tone} />}
    </Tappable>
  );
}
