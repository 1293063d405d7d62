import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusTag } from '@/components/ui/StatusTag';
import { useQueueSummary } from '@/hooks/queue/useQueue';
import { useShowsOldData } from '@/hooks/api/useShowsOldData';

/** How many receipts are left, or that the server cannot be reached to say. */
export function WaitingCount(): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const summary = useQueueSummary();
  const offline = useShowsOldData(summary);
  return (
    <View className="justify-center">
      {offline ? (
        <StatusTag tone="warning" icon="cloud-offline-outline" label={t('common:offline')} />
      ) : (
        summary.data && <StatusTag icon="layers-outline" label={t('left', { number: summary.data.receipts.count })} />
      )}
    </View>
  );
}
