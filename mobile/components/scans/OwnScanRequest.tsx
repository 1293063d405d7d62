import { canCancelScan, type ScanRequest } from '@flower/domain/scans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCancelScan } from '@/hooks/scans/useScans';
import { CancelScanButton } from './CancelScanButton';
import { ScanSummary } from './ScanSummary';

export function OwnScanRequest({ request }: { request: ScanRequest }): ReactElement {
  const { t } = useTranslation('scans');
  const cancel = useCancelScan(request.id);
  return (
    <>
      {canCancelScan(request) && (
        <Card icon="paper-plane" title={t('mailingInstructions')}>
          <Text selectable>{request.mailingInstructions ?? t('instructionsComing')}</Text>
        </Card>
      )}
      <ScanSummary request={request}>
        {request.note && <Text selectable>{t('noteFromTeam', { note: request.note })}</Text>}
        <CancelScanButton request={request} onCancel={() => cancel.mutateAsync()} />
      </ScanSummary>
    </>
  );
}
