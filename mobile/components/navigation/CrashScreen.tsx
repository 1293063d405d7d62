import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useFreshStart } from '@/hooks/startup/useFreshStart';
import { reportCrash } from '@/store/crashes';

/** Stands in for the whole app when a screen throws while it draws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const startAfresh = useFreshStart(retry);
  useEffect(() => void reportCrash('screen', error), [error]);
  return (
    <ThemeScope>
      <View className="flex-1 bg-page">
        <EmptyState icon="alert-circle-outline" message={t('crashed')}>
          <Button label={t('restart')} onPress={startAfresh} />
        </EmptyState>
      </View>
    </ThemeScope>
  );
}
