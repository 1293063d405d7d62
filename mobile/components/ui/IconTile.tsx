import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, size = 44 }: { icon: IconName; size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center bg-brand"
      style={{ width: size, height: size, borderRadius: size / 3.6 }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} tone="onBrand" />
    </View>
  );
}
