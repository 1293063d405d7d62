import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function MissingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <EmptyState icon="help-outline" message={t('pageMissing')}>
        <Button label={t('toStart')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
