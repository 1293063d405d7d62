import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportForm } from '@/components/export/ExportForm';
import { HeldPaperNotice } from '@/components/scans/HeldPaperNotice';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useAccountExit } from '@/hooks/account/useAccountExit';
import { useIsExporting } from '@/hooks/export/useExport';
import { useStanding } from '@/hooks/account/useMe';
import { showToast } from '@/store/toast';

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { deleteAccount } = useAccountExit();
  const hasRecords = useStanding() === 'owner';
  const exporting = useIsExporting();
  const [understood, setUnderstood] = useState(false);
  return (
    <ConfirmSheet
      visible
      danger
      title={t('deletion.action')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      disabled={!understood || exporting}
      onConfirm={() => deleteAccount().then(() => showToast(t('deletion.done')))}
      onClose={onClose}
    >
      {hasRecords && <HeldPaperNotice />}
      {hasRecords && <Notice tone="warning" message={t('deletion.exportFirst')} />}
      {hasRecords && <ExportForm everything />}
      <Checkbox label={t('deletion.understood')} value={understood} onChange={setUnderstood} />
    </ConfirmSheet>
  );
}
