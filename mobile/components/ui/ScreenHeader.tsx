import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOperator } from '@/hooks/account/useMe';
import { useScheme } from '@/hooks/ui/usePalette';
import { usePreferences } from '@/store/preferences';
import { useBackStep } from '@/hooks/ui/useBackStep';
import { ChatButton } from './ChatButton';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Goes back, or to the account's first screen when the page was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenHeaderProps {
  title: string;
  /** A tab's screen: Chat and Settings take the place of the back button. */
  tab?: boolean;
  /** Closes a step inside the screen, by the back button or Android's Back. Null hides the button. */
  onBack?: (() => void) | null;
  /** Icon buttons for the right side. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, tab, onBack, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const dark = useScheme() === 'dark';
  const operator = useIsOperator();
  useBackStep(onBack);
  const themeToggle = (
    <IconButton
      icon={dark ? 'sunny-outline' : 'moon-outline'}
      label={t(dark ? 'toLight' : 'toDark')}
      onPress={() => usePreferences.setState({ theme: dark ? 'light' : 'dark' })}
    />
  );
  // Equal sides keep the title centred.
  const side = `flex-row ${tab || actions ? 'min-w-24' : 'min-w-12'}`;
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <View className={side}>
        {tab
          ? themeToggle
          : onBack !== null && <IconButton icon="chevron-back" label={t('back')} onPress={onBack ?? goBack} />}
      </View>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="min-w-0 flex-1 text-center"
      >
        {title}
      </Text>
      <View className={`${side} justify-end`}>
        {actions}
        {tab && !operator && <ChatButton />}
        {tab ? (
          <IconButton icon="settings-outline" label={t('settings')} onPress={() => router.push('/settings')} />
        ) : (
          themeToggle
        )}
      </View>
    </View>
  );
}
