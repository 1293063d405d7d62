import type { Period } from '@flower/domain/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { Card } from '../ui/Card';

export function ExportLink({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <Card
      icon="download-outline"
      title={t('export.title')}
      subtitle={t('export.link', { period: formatPeriod(period) })}
      onPress={() => router.push({ pathname: '/report/export', params: { ...period } })}
    />
  );
}
