import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export function BatchesButton(params: { shopId?: string }): ReactElement {
  const { t } = useTranslation('scans');
  return (
    <IconButton
      icon="archive-outline"
      label={t('batch.all')}
      onPress={() => router.push({ pathname: '/batches', params })}
    />
  );
}
