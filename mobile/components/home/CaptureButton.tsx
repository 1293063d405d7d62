import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SOFT_SHADOW } from '@/utils/ui/palette';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Tappable } from '../ui/Tappable';

export function CaptureButton(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Tappable
      role="button"
      onPress={() => router.navigate('/capture')}
      className="min-h-20 flex-row items-center gap-3 rounded-2xl bg-brand p-4 active:opacity-80"
      style={SOFT_SHADOW}
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-onBrand">
        <Icon name="camera" size={30} tone="brand" />
      </View>
      <View className="flex-1">
        <Text variant="title" tone="onBrand">
          {t('capture')}
        </Text>
        <Text variant="caption" tone="onBrand">
          {t('captureHint')}
        </Text>
      </View>
    </Tappable>
  );
}
