import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useShopSearch } from '@/hooks/queue/useShops';
import { describeShop } from './describeShop';

interface Props {
  phrase: string;
  selectedId: string | undefined;
  onOpen: (shopId: string) => void;
}

/** Every shop that matches, whether or not it has a thread yet. */
export function FoundShops({ phrase, selectedId, onOpen }: Props): ReactElement {
  const { t } = useTranslation('queue');
  const shops = useShopSearch(phrase);
  return (
    <PagedList
      list={shops}
      rows={shops.items}
      keyExtractor={({ id }) => id}
      renderRow={(shop) => (
        <Card
          icon="chatbubble-ellipses"
          title={shop.name}
          subtitle={describeShop(shop)}
          selected={shop.id === selectedId}
          onPress={() => onOpen(shop.id)}
        />
      )}
      empty={<EmptyState icon="search" message={t('find.noShops')} />}
    />
  );
}
