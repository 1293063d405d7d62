import type { KnownItem } from '@flower/domain/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKnownItems } from '@/hooks/items/useItems';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { PagedList } from '../ui/PagedList';
import { StatusTag } from '../ui/StatusTag';
import { SearchField } from '../ui/SearchField';
import { ItemSummary } from './ItemSummary';

interface Props {
  offers?: (item: KnownItem) => boolean;
  onChoose: (item: KnownItem) => void;
}

export function CatalogueSearch({ offers = () => true, onChoose }: Props): ReactElement {
  const { t } = useTranslation(['items', 'prices']);
  const [typed, setTyped] = useState('');
  const query = useKnownItems(typed.trim());
  return (
    <>
      <SearchField
        autoFocus
        label={t('prices:search')}
        placeholder={t('prices:search')}
        value={typed}
        onChangeText={setTyped}
        className="px-4 pb-1"
      />
      <PagedList
        key={typed}
        list={query}
        rows={query.data?.items.filter(offers) ?? []}
        keyExtractor={({ itemKey }) => itemKey}
        renderRow={(item) => (
          <Card onPress={() => onChoose(item)}>
            <View className="flex-row items-center gap-2">
              <ItemSummary item={item} />
              {item.isListed && <StatusTag icon="bookmark-outline" label={t('listed')} />}
              <Icon name="chevron-forward" />
            </View>
          </Card>
        )}
        empty={<EmptyState icon="search" message={t('prices:noMatch')} />}
      />
    </>
  );
}
