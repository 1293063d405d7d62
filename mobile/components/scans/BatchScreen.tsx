import { takesScannedPhotos } from '@flower/domain/scans';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useScanRequest } from '@/hooks/scans/useScans';
import { useScanUploads } from '@/hooks/scans/useScanUploads';
import { BatchForm } from './BatchForm';
import { BatchPhotos } from './BatchPhotos';
import { BatchRescans } from './BatchRescans';
import { ScanSummary } from './ScanSummary';

export function BatchScreen(): ReactElement {
  const { t } = useTranslation(['scans', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const batch = useScanRequest(id);
  const uploads = useScanUploads(id);
  const wide = useIsWide();
  const shop = batch.data;
  const unfinished = uploads.busy || uploads.failed.length > 0;
  const column = wide ? 'flex-1 gap-4' : 'gap-4';

  return (
    <Screen
      title={shop ? t('batch.title', { shop: shop.shopName }) : t('title')}
      actions={
        shop && (
          <IconButton
            icon="chatbubble-ellipses-outline"
            label={t('common:chat')}
            onPress={() => router.push(`/thread/${shop.shopId}`)}
          />
        )
      }
    >
      <QueryState query={batch}>
        {(request) => (
          <View className={`gap-4 ${wide ? 'flex-row' : ''}`}>
            <View className={column}>
              <ScanSummary request={request} />
            </View>
            <View className={column}>
              <BatchRescans scanRequestId={id} />
              {(takesScannedPhotos(request) || unfinished) && <BatchPhotos uploads={uploads} />}
              <BatchForm request={request} uploading={unfinished} />
            </View>
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
