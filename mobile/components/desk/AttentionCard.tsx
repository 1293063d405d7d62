import { ATTENTION_COUNTS } from '@flower/domain/desk';
import { groupDigits, sum } from '@flower/domain/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { useAttention } from '@/hooks/desk/useDesk';

/** For another screen: what waits at the invoice desk, in all months together. */
export function AttentionCard(): ReactElement | null {
  const { t } = useTranslation('desk');
  const months = useAttention().data?.months ?? [];
  if (months.length === 0) return null;
  const totals = ATTENTION_COUNTS.flatMap((kind) => {
    const total = sum(months.map(({ counts }) => counts[kind]));
    return total > 0 ? `${t(`count.${kind}`)} ${groupDigits(total)}` : [];
  });
  return (
    <Card
      icon="documents-outline"
      title={t('attention.title')}
      subtitle={totals.join(' · ')}
      onPress={() => router.navigate('/desk')}
    />
  );
}
