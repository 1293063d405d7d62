import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { common } from '@/locales/common';
import { SOFT_SHADOW } from '@/utils/ui/palette';
import { TabItem, type TabLook } from './TabItem';
import { TabScene } from './TabScene';

interface Props {
  /** In order. `name` is both the route's file and its key under `tabs` in the common wording. */
  tabs: (TabLook & { name: keyof typeof common.en.tabs })[];
  /** Stands the bar on its side, at the left. */
  rail?: boolean;
}

export function FloatingTabs({ tabs, rail = false }: Props): ReactElement {
  const { t } = useTranslation();

  const bar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => (
    <View
      className={`bg-page px-2.5 ${rail ? '' : 'items-center'}`}
      style={{
        paddingBottom: Math.max(insets.bottom, 10),
        paddingTop: rail ? insets.top + 10 : 16,
        marginLeft: rail ? insets.left : 0,
      }}
    >
      <View
        role="tablist"
        className={`rounded-[20px] bg-card ${rail ? 'w-24 flex-1 gap-3 py-4' : 'w-full max-w-xl flex-row px-1'}`}
        style={SOFT_SHADOW}
      >
        {tabs.map(({ name, ...look }) => (
          <TabItem
            key={name}
            name={name}
            {...look}
            label={t(`tabs.${name}`)}
            active={state.routes[state.index]?.name === name}
            inRail={rail}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );

  return (
    <Tabs
      tabBar={bar}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
