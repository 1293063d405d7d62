import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BatchesButton } from '@/components/scans/BatchesButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useShop } from '@/hooks/queue/useShops';
import { ShopReceipts } from './ShopReceipts';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('shop')} scroll={false} actions={<BatchesButton shopId={id} />}>
      <QueryState query={useShop(id)}>{(shop) => <ShopReceipts shop={shop} />}</QueryState>
    </Screen>
  );
}
