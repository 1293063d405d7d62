import { thisMonth } from '@flower/domain/dates';
import { needsRescan } from '@flower/domain/receipts';
import type { Shop } from '@flower/domain/shops';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReceiptRow } from '@/components/receipts/ReceiptRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useReceipts } from '@/hooks/receipts/useReceipts';

export function ShopReceipts({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('queue');
  const [month, setMonth] = useState(thisMonth);
  const receipts = useReceipts({ shopId: shop.id, month });
  return (
    <View className="w-full max-w-3xl flex-1 self-center">
      <View className="gap-2 px-4 py-2">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" className="flex-1">
            {shop.name}
          </Text>
          <Button variant="secondary" label={t('find.shopDetails')} onPress={() => router.push(`/review/${shop.id}`)} />
        </View>
        <MonthStepper value={month} onChange={setMonth} />
      </View>
      <PagedList
        list={receipts}
        rows={receipts.items}
        keyExtractor={({ id }) => id}
        renderRow={(receipt) => (
          <ReceiptRow
            receipt={receipt}
            onPress={needsRescan(receipt) ? undefined : () => router.push(`/entry/${receipt.id}`)}
          />
        )}
        empty={<EmptyState icon="receipt-outline" message={t('find.noReceipts')} />}
      />
    </View>
  );
}
