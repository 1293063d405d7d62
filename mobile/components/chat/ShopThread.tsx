import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/queue/useShops';
import { describeShop } from './describeShop';
import { ThreadView } from './ThreadView';

/** A thread as the team sees it, under its shop's name and the way to that shop. */
export function ShopThread({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation('chat');
  const shop = useShop(shopId).data;
  return (
    <>
      <View className="flex-row items-center gap-2 border-b border-ink/15 px-4 py-2">
        <View className="flex-1">
          {shop && (
            <>
              <Text role="heading" variant="heading">
                {shop.name}
              </Text>
              <Text variant="caption">{`${shop.representative} · ${describeShop(shop)}`}</Text>
            </>
          )}
        </View>
        <Button variant="secondary" label={t('openShop')} onPress={() => router.push(`/shop/${shopId}`)} />
      </View>
      <ThreadView key={shopId} shopId={shopId} />
    </>
  );
}
