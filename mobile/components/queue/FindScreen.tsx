import { formatBizRegNo } from '@flower/domain/bizRegNo';
import type { Shop } from '@flower/domain/shops';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useShopSearch } from '@/hooks/queue/useShops';
import { ShopReceipts } from './ShopReceipts';

/** Finds a shop, then a month of its receipts, to correct either. */
export function FindScreen(): ReactElement {
  const { t } = useTranslation('queue');
  const wide = useIsWide();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Shop>();
  const shops = useShopSearch(useDeferredValue(typed));

  const search = (
    <>
      <TextField
        label={t('find.search')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => shops.isFetching || setChosen(shops.items[0])}
        maxLength={100}
        autoFocus={wide}
        autoCorrect={false}
        className="px-4 py-2"
      />
      <PagedList
        list={shops}
        rows={shops.items}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        renderRow={(shop) => (
          <Card
            icon="storefront-outline"
            title={shop.name}
            subtitle={`${formatBizRegNo(shop.bizRegNo)} · ${t(`review.status.${shop.status}`)}`}
            selected={shop.id === chosen?.id}
            onPress={() => setChosen(shop)}
          />
        )}
        empty={<EmptyState icon="search" message={t('find.noShops')} />}
      />
    </>
  );
  return (
    <Screen
      title={t('find.title')}
      scroll={false}
      width="full"
      onBack={chosen && !wide ? () => setChosen(undefined) : undefined}
    >
      <TwoPanes
        firstWidth={420}
        narrow={chosen ? 'second' : 'first'}
        first={search}
        second={
          chosen ? <ShopReceipts shop={chosen} /> : <EmptyState icon="receipt-outline" message={t('find.chooseShop')} />
        }
      />
    </Screen>
  );
}
