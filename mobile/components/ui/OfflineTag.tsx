import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShowsOldData, type QueryLike } from '@/hooks/api/useShowsOldData';
import { errorMessage } from '@/utils/api/errors';
import { formatDateTime } from '@/utils/format/format';
import { StatusTag } from './StatusTag';
import { Text } from './Text';

/** Says that a query's data could not be refreshed, and how old it is. Shows nothing while it is current. */
export function OfflineTag({ query }: { query: QueryLike }): ReactElement | null {
  const { t } = useTranslation();
  const offline = useShowsOldData(query);
  if (!offline && !(query.error && query.data !== undefined)) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-2 py-1">
      {offline ? (
        <StatusTag tone="warning" icon="cloud-offline-outline" label={t('offline')} />
      ) : (
        <Text variant="caption" tone="bad">
          {errorMessage(query.error)}
        </Text>
      )}
      <Text variant="caption">{t('asOf', { time: formatDateTime(query.dataUpdatedAt) })}</Text>
    </View>
  );
}
