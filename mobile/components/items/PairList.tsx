import type { ItemDecision } from '@flower/domain/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useItemPairs } from '@/hooks/items/useItems';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { DecisionCard } from './DecisionCard';
import { PairCard } from './PairCard';

/** A decision takes one press and asks nothing, since the last one stays in view to be undone. */
export function PairList(): ReactElement {
  const { t } = useTranslation('items');
  const query = useItemPairs();
  const [last, setLast] = useState<ItemDecision>();
  return (
    <>
      <PagedList
        list={query}
        rows={query.data?.items ?? []}
        keyExtractor={({ item }) => item.itemKey}
        renderRow={(pair) => <PairCard key={pair.item.itemKey} {...pair} onDecided={setLast} />}
        empty={<EmptyState icon="checkmark-done" message={t('noPairs')} />}
      />
      {last && (
        <View aria-live="polite" className="px-4 py-3">
          <DecisionCard key={last.id} decision={last} onUndone={() => setLast(undefined)} />
        </View>
      )}
    </>
  );
}
