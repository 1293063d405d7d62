import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SOFT_SHADOW } from '@/utils/ui/palette';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Tappable } from './Tappable';

interface Props {
  /** With a title, the card leads with its icon tile, the title and subtitle, and `trailing`. */
  title?: string;
  subtitle?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Makes the whole card a button, which must then hold no other. */
  onPress?: () => void;
  /** What a screen reader says instead of the card's text. */
  label?: string;
  selected?: boolean;
  className?: string;
  testID?: string;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  icon,
  trailing,
  onPress,
  label,
  selected,
  className = '',
  testID,
  children,
}: Props): ReactElement {
  const box = `gap-3 rounded-2xl border-2 bg-card p-3.5 ${selected ? 'border-brand' : 'border-transparent'} ${className}`;
  const shared = { style: SOFT_SHADOW, testID };
  const content = (
    <>
      {title !== undefined && (
        <View className="flex-row items-center gap-3">
          {icon && <IconTile icon={icon} />}
          <View className="flex-1">
            <Text bold>{title}</Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
          {trailing ?? (onPress && <Icon name="chevron-forward" />)}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tappable role="button" aria-label={label} onPress={onPress} className={`${box} active:opacity-70`} {...shared}>
      {content}
    </Tappable>
  ) : (
    <View className={box} {...shared}>
      {content}
    </View>
  );
}
