import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedRetakeCount } from '@/hooks/capture/useCaptureQueue';
import { useHomeReport } from '@/hooks/reports/useReports';
import { CollectLink } from '../invoices/CollectLink';
import { showReceipts } from '../reports/showReceipts';
import { Card } from '../ui/Card';

/** What only she can do. */
export function ToDo(): ReactElement {
  const { t } = useTranslation('home');
  const report = useHomeReport().data;
  const retakeCount = (report?.retakeCount ?? 0) - useQueuedRetakeCount();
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
