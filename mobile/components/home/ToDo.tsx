import { isPastDue } from '@flower/domain/dueDate';
import type { HomeReport } from '@flower/domain/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedRetakeCount } from '@/hooks/capture/useCaptureQueue';
import { formatDay } from '@/utils/format/format';
import { showReceipts } from '../reports/showReceipts';
import { Card } from '../ui/Card';

/** What only she can do. */
export function ToDo({ report }: { report: HomeReport }): ReactElement {
  const { t } = useTranslation('home');
  const { formCount, formsDueDate } = report;
  const retakeCount = report.retakeCount - useQueuedRetakeCount();
  return (
    <>
      {retakeCount > 0 && (
        <Card
          selected
          icon="camera-reverse-outline"
          title={t('retake', { count: retakeCount })}
          subtitle={t('retakeHint')}
          onPress={() => showReceipts(t('retakeTitle'), { status: 'rejected', duplicate: 'false', source: 'camera' })}
        />
      )}
      {formCount > 0 && (
        <Card
          selected
          icon="document-text-outline"
          title={t('forms', { count: formCount })}
          subtitle={
            formsDueDate
              ? t(isPastDue(formsDueDate) ? 'formsOverdue' : 'formsDue', { date: formatDay(formsDueDate) })
              : undefined
          }
          onPress={() => router.navigate('/invoices')}
        />
      )}
    </>
  );
}
