import type { Shop, ShopPatch, ShopReview } from '@flower/domain/shops';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/utils/api/client';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { apiQuery, useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

const TOPICS = ['shops', 'queue'] as const;

export function useShop(id: string): UseQueryResult<Shop> {
  return useApiQuery('shops', `/shops/${id}`);
}

/** Never from the cache: a review must open on what the owner last submitted. */
export function useShopToReview(id: string): UseQueryResult<Shop> {
  return useQuery({ ...apiQuery('shops', `/shops/${id}`), queryKey: ['shops', 'review', id], gcTime: 0 });
}

export function useShopSearch(q: string): PagedResult<Shop> {
  return usePagedList('shops', '/shops', { params: { q: q.trim() || undefined }, keepPrevious: true });
}

export function useShopCorrection(id: string): ApiMutation<ShopPatch, Shop> {
  return useApiMutation((patch) => api.patch(`/shops/${id}`, patch), TOPICS);
}

export function useShopReview(id: string): ApiMutation<ShopReview, Shop> {
  return useApiMutation((review) => api.post(`/shops/${id}/review`, review), TOPICS);
}
