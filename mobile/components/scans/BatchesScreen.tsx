import { seoulDate } from '@flower/domain/dates';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useScanRequests } from '@/hooks/scans/useScans';
import { formatDate } from '@/utils/format/format';

/** Every batch, or one shop's, finished and cancelled ones too. */
export function BatchesScreen(): ReactElement {
  const { t } = useTranslation('scans');
  const batches = useScanRequests(useLocalSearchParams<{ shopId?: string }>().shopId);
  return (
    <Screen title={t('batch.all')} scroll={false}>
      <PagedList
        list={batches}
        rows={batches.items}
        keyExtractor={({ id }) => id}
        renderRow={({ id, shopName, status, returnOption, createdAt }) => (
          <Card
            icon="mail"
            title={shopName}
            subtitle={[
              t(`status.${status}`),
              t(`returnOptions.${returnOption}`),
              formatDate(seoulDate(createdAt)),
            ].join(' · ')}
            onPress={() => router.push(`/batch/${id}`)}
          />
        )}
        empty={<EmptyState icon="mail-outline" message={t('batch.none')} />}
      />
    </Screen>
  );
}
