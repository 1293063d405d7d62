import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
}

/** A tappable line of a sheet or a card. */
export function OptionRow({ label, hint, icon, danger, onPress, ...rest }: Props): ReactElement {
  const tone = danger ? 'bad' : 'ink';
  return (
    <Tappable
      role="button"
      onPress={onPress}
      {...rest}
      className={`min-h-12 flex-row items-center gap-3 py-1 active:opacity-60 ${rest.disabled ? 'opacity-50' : ''}`}
    >
      {icon && <Icon name={icon} size={24} tone={tone} />}
      <View className="shrink">
        <Text tone={tone}>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
    </Tappable>
  );
}
