import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemDecisions } from '@/hooks/items/useItems';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { DecisionCard } from './DecisionCard';

export function DecisionList(): ReactElement {
  const { t } = useTranslation('items');
  const list = useItemDecisions();
  return (
    <PagedList
      list={list}
      rows={list.items}
      keyExtractor={({ id }) => id}
      renderRow={(decision) => <DecisionCard key={decision.id} decision={decision} />}
      empty={<EmptyState icon="git-merge-outline" message={t('noDecisions')} />}
    />
  );
}
