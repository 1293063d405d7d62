import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRescan } from '@/hooks/scans/useScans';
import { errorMessage } from '@/utils/api/errors';
import { FILES_ARE_APART } from '@/utils/device/pickPhotos';

export function RescanButton({ receiptId }: { receiptId: string }): ReactElement {
  const { t } = useTranslation(['scans', 'capture']);
  const rescan = useRescan(receiptId);
  return (
    <>
      <Notice tone="bad" message={rescan.error && errorMessage(rescan.error)} />
      <Button
        label={t('rescan.choose')}
        icon="scan-outline"
        busy={rescan.isPending}
        onPress={() => rescan.mutate('library')}
      />
      {FILES_ARE_APART && (
        <Button
          label={t('capture:files')}
          variant="quiet"
          disabled={rescan.isPending}
          onPress={() => rescan.mutate('files')}
        />
      )}
    </>
  );
}
