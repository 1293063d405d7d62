import { canCancelScan, type ScanRequest } from '@flower/domain/scans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface Props {
  request: ScanRequest;
  onCancel: () => Promise<unknown>;
}

/** The question stays open if the receipts arrive meanwhile, so that she reads why it is refused. */
export function CancelScanButton({ request, onCancel }: Props): ReactElement {
  const { t } = useTranslation('scans');
  const [asking, setAsking] = useState(false);
  return (
    <>
      {canCancelScan(request) && <Button label={t('cancel.open')} variant="danger" onPress={() => setAsking(true)} />}
      <ConfirmSheet
        danger
        visible={asking}
        title={t('cancel.title')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        onConfirm={onCancel}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
