import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useReceiptRows } from '@/hooks/receipts/useReceiptRows';
import { QueueNotice } from './QueueNotice';
import { ReceiptRow } from './ReceiptRow';

const SHOWN = 5;

/** Home's latest receipts, queued captures first, with their heading and empty state. */
export function RecentReceipts(): ReactElement {
  const { t } = useTranslation('receipts');
  const { list, groups } = useReceiptRows();
  const rows = [...groups.added, ...groups.dated];
  return (
    <View className="gap-3">
      <View className="min-h-12 flex-row items-center justify-between">
        <Text role="heading" variant="heading" className="shrink">
          {t('recent')}
        </Text>
        {rows.length > 0 && <Button label={t('seeAll')} variant="quiet" onPress={() => router.navigate('/receipts')} />}
      </View>
      <QueueNotice />
      {rows.slice(0, SHOWN).map((receipt) => (
        <ReceiptRow key={receipt.id} receipt={receipt} />
      ))}
      {rows.length === 0 && (
        <QueryState query={list} offlineTag={false}>
          {() => <EmptyState icon="receipt-outline" message={t('none')} />}
        </QueryState>
      )}
    </View>
  );
}
