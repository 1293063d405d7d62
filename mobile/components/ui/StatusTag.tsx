import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { STATUS_LOOKS, type StatusTone } from './statusLooks';
import { Text } from './Text';

export function StatusTag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
}): ReactElement {
  const look = STATUS_LOOKS[tone];
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink flex-row items-center gap-1 rounded-full border px-2 py-0.5 ${look.box}`}>
        <Icon name={icon ?? look.icon} size={15} tone={look.tone} />
        <Text variant="caption" bold tone={look.tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
