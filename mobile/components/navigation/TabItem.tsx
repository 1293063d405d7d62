import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SOFT_SHADOW } from '@/utils/ui/palette';

export interface TabLook {
  icon: Extract<
    IconName,
    | 'home'
    | 'receipt'
    | 'camera'
    | 'bar-chart'
    | 'document-text'
    | 'file-tray-full'
    | 'storefront'
    | 'chatbubbles'
    | 'alert-circle'
  >;
  /** Stands out of the bar as a round button. */
  raised?: boolean;
  unread?: number;
}

interface Props extends TabLook {
  name: string;
  label: string;
  active: boolean;
  inRail: boolean;
  onOpen: (name: string) => void;
}

const SPRING = { damping: 12, stiffness: 220, mass: 0.8, useNativeDriver: Platform.OS !== 'web' };

export const TabItem = memo(function TabItem({
  name,
  icon,
  raised,
  unread = 0,
  label,
  active,
  inRail,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const size = active ? 1.2 : 1;
  // React Native's own Animated, since loading Reanimated would delay the first screen.
  const [scale] = useState(() => new Animated.Value(size));
  useEffect(() => Animated.spring(scale, { toValue: size, ...SPRING }).start(), [scale, size]);

  return (
    <Pressable
      role="tab"
      aria-selected={active}
      aria-label={unread ? t('withUnread', { label, number: unread }) : label}
      onPress={() => onOpen(name)}
      className={`items-center justify-end gap-1 py-2 active:opacity-60 ${inRail ? 'min-h-16' : 'flex-1'}`}
    >
      <View
        className={raised ? '-mt-6 h-14 w-14 items-center justify-center rounded-full bg-brand' : ''}
        style={raised && SOFT_SHADOW}
      >
        <Animated.View style={{ transform: [{ scale }] }}>
          <Icon
            name={active || raised ? icon : `${icon}-outline`}
            size={raised ? 26 : 22}
            tone={raised ? 'onBrand' : 'ink'}
          />
        </Animated.View>
        <Badge count={unread} className="absolute -top-1.5 left-4" />
      </View>
      <View className={`max-w-full border-b-2 ${active ? 'border-ink' : 'border-transparent'}`}>
        <Text variant="tiny" bold={active} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
});
