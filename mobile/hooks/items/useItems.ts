import type { ItemDecision, ItemPair, KnownItem, NewItemDecision } from '@flower/domain/items';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';
import { api } from '@/utils/api/client';

export function useKnownItems(q: string): UseQueryResult<{ items: KnownItem[] }> {
  return useApiQuery('items', '/items', { params: { q }, keepPrevious: true });
}

export function useItemPairs(): UseQueryResult<{ items: ItemPair[] }> {
  return useApiQuery('items', '/items/pairs');
}

export function useItemDecisions(): PagedResult<ItemDecision> {
  return usePagedList('items', '/items/decisions');
}

export function useDecideItems(): ApiMutation<NewItemDecision, ItemDecision> {
  return useApiMutation((decision: NewItemDecision) => api.post('/items/decisions', decision), ['items']);
}

export function useUndoDecision(): ApiMutation<string> {
  return useApiMutation((id: string) => api.delete(`/items/decisions/${id}`), ['items']);
}
