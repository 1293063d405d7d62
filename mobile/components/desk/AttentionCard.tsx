import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { useAttention } from '@/hooks/desk/useDesk';
import { describeAttention } from '@/utils/desk/describeAttention';

/** For another screen: what waits at the invoice desk, in all months together. */
export function AttentionCard(): ReactElement | null {
  const { t } = useTranslation('desk');
  const months = useAttention().data?.months ?? [];
  if (months.length === 0) return null;
  return (
    <Card
      icon="documents-outline"
      title={t('attention.title')}
      subtitle={describeAttention(months)}
      onPress={() => router.navigate('/desk')}
    />
  );
}
