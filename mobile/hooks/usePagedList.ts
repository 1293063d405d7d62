import type { Page } from '@flower/domain/api';
import type { Topic } from '@flower/domain/live';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '@/utils/api/client';
import type { ReadOptions } from './useApiQuery';

export type PagedResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>> & {
  items: Item[];
  loadMore: () => void;
};

/** Reads a `{ items, nextCursor }` list a page at a time, and again whenever `topic` changes. */
export function usePagedList<Item>(
  topic: Topic,
  path: string,
  { params = {}, enabled, persist, keepPrevious }: ReadOptions = {},
): PagedResult<Item> {
  const query = useInfiniteQuery({
    queryKey: [topic, path, params, 'pages'],
    queryFn: ({ pageParam }) => api.get<Page<Item>>(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    meta: { persist },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, items, loadMore: () => void loadMore() };
}
