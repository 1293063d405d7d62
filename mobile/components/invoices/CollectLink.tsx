import type { HomeReport } from '@flower/domain/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { formatDay } from '@/utils/format/format';

/** The way to the checklist, while anything is on it. */
export function CollectLink({ report, className }: { report?: HomeReport; className?: string }): ReactElement | null {
  const { t } = useTranslation('collect');
  if (!report?.formCount) return null;
  const { formCount, formsOverdueCount, formsNextDueDate } = report;
  const deadlines = [
    formsOverdueCount > 0 && t('overdueCount', { count: formsOverdueCount }),
    formsNextDueDate && t('nextDue', { date: formatDay(formsNextDueDate) }),
  ];
  return (
    <Card
      selected
      icon="checkbox-outline"
      title={t('count', { count: formCount })}
      subtitle={deadlines.filter(Boolean).join('\n')}
      className={className}
      onPress={() => router.push('/collect')}
    />
  );
}
