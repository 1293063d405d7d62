import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRescan } from '@/hooks/scans/useScans';
import { errorMessage } from '@/utils/api/errors';

export function RescanButton({ receiptId }: { receiptId: string }): ReactElement {
  const { t } = useTranslation('scans');
  const rescan = useRescan(receiptId);
  return (
    <>
      <Notice tone="bad" message={rescan.error && errorMessage(rescan.error)} />
      <Button label={t('rescan.choose')} icon="scan-outline" busy={rescan.isPending} onPress={rescan.mutate} />
    </>
  );
}
