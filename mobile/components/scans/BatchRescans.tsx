import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showReceipts } from '@/components/reports/showReceipts';
import { Card } from '@/components/ui/Card';
import { RESCANS, useHasRescans } from '@/hooks/scans/useScans';

/** Leads to a batch's unreadable scans, while it has any. */
export function BatchRescans({ scanRequestId }: { scanRequestId: string }): ReactElement | null {
  const { t } = useTranslation('scans');
  if (!useHasRescans(scanRequestId)) return null;
  return (
    <Card
      selected
      icon="scan-outline"
      title={t('rescan.title')}
      subtitle={t('rescan.hint')}
      onPress={() =>
        showReceipts(t('rescan.title'), { scanRequestId, ...RESCANS, duplicate: String(RESCANS.duplicate) })
      }
    />
  );
}
