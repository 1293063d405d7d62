import type { Shop, ShopPatch, ShopReview } from '@flower/domain/shops';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/utils/api/client';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

const TOPICS = ['shops', 'queue'] as const;

export function useShop(id: string): UseQueryResult<Shop> {
  return useApiQuery('shops', `/shops/${id}`);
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
