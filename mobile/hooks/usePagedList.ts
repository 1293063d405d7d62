import { MAX_PAGE_SIZE, type Page } from '@flower/domain/api';
import type { Topic } from '@flower/domain/live';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '@/utils/api/client';
import { queryClient } from '@/utils/api/queryClient';
import type { ReadOptions } from './useApiQuery';

export type PagedResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>> & {
  items: Item[];
  loadMore: () => void;
  /** Forgets the pages far down the list, so that a change need not read them again. */
  forgetTail: () => void;
};

const PAGES_NEAR_TOP = 2;

/**
 * Reads a `{ items, nextCursor }` list a page at a time, and again whenever `topic` changes.
 * A change reads every loaded page again, so after a small first page they are as large as the server allows.
 */
export function usePagedList<Item>(
  topic: Topic,
  path: string,
  { params = {}, enabled, persist, keepPrevious }: ReadOptions = {},
): PagedResult<Item> {
  const queryKey = [topic, path, params, 'pages'];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      api.get<Page<Item>>(path, { params: { ...params, ...(cursor && { cursor, limit: MAX_PAGE_SIZE }) } }),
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

  function forgetTail(): void {
    const { data, dataUpdatedAt, isInvalidated } = queryClient.getQueryState<InfiniteData<Page<Item>>>(queryKey) ?? {};
    // Writing to the cache would also clear a failed refresh, and with it the "Offline" tag.
    if (!data || data.pages.length <= PAGES_NEAR_TOP || isInvalidated || query.isError) return;
    const head = { pages: data.pages.slice(0, PAGES_NEAR_TOP), pageParams: data.pageParams.slice(0, PAGES_NEAR_TOP) };
    queryClient.setQueryData(queryKey, head, { updatedAt: dataUpdatedAt });
  }

  return { ...query, items, loadMore: () => void loadMore(), forgetTail };
}
