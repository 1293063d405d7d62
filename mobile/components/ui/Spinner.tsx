import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/hooks/ui/usePalette';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { brand } = usePalette();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t('loading')} size="large" color={brand} />
    </View>
  );
}
