import type { HomeReport } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedRetakeCount } from '@/hooks/capture/useCaptureQueue';
import { CollectLink } from '../invoices/CollectLink';
import { showReceipts } from '../reports/showReceipts';
import { Card } from '../ui/Card';

/** What only she can do. */
export function ToDo({ report }: { report: HomeReport }): ReactElement {
  const { t } = useTranslation('home');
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
      <CollectLink report={report} />
    </>
  );
}
