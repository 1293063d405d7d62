import type { Topic } from '@flower/domain/live';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useId, useMemo } from 'react';
import { isNear, itemsOf, readPage, type LoadedPage, type PageStart } from '@/utils/api/pages';
import { queryClient } from '@/store/live/queryClient';
import type { ListItem, OptionsArgument, Params, ServedList } from '@/utils/api/calls';
import type { ReadOptions } from './useApiQuery';

type Pages<Item> = InfiniteData<LoadedPage<Item>>;

export type PagedResult<Item> = UseInfiniteQueryResult<Pages<Item>> & {
  items: Item[];
  loadMore: () => void;
  /** A list's `onViewableItemsChanged`. Without it, a change reads every loaded page again. */
  noteVisible: (change: { viewableItems: { item: unknown }[] }) => void;
};

interface Options<Item> extends ReadOptions {
  /** What tells items apart, if not their `id`. */
  keyOf?: (item: Item) => unknown;
}

const byId = (item: unknown): unknown => (item as { id: unknown }).id;
const queryOf = (hash: string) => queryClient.getQueryCache().get<Pages<unknown>>(hash);

/** For each query that a scrolling list has shown: the row at the top of each list that shows it now. */
const places = new WeakMap<object, Map<string, number>>();

const numbered = new WeakMap<object, Map<unknown, number>>();

/** Each item's row, counted once for each version of a list rather than on every scroll. */
function rowNumbers(data: Pages<unknown>): Map<unknown, number> {
  if (!numbered.has(data))
    numbered.set(data, new Map(data.pages.flatMap((page) => page.items).map((item, row) => [item, row])));
  return numbered.get(data)!;
}

/** The rows to keep current: the first, which other screens show too, and those on screen. Undefined means all. */
function watchedRows(hash: string): number[] | undefined {
  const query = queryOf(hash);
  const lists = query && places.get(query);
  return lists && [0, ...lists.values()];
}

/** Reads the list again if she has come near a page that the last refresh passed over. */
function catchUp(hash: string): void {
  const query = queryOf(hash);
  // A refresh that failed is tried again in its own time.
  if (query?.state.status !== 'success' || query.state.fetchStatus !== 'idle') return;
  const pages = query.state.data?.pages ?? [];
  if (pages.some(({ outdated }, index) => outdated && isNear(pages, index, watchedRows(hash) ?? [])))
    void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
}

type PagedQuery<Item> = UseInfiniteQueryOptions<LoadedPage<Item>, Error, Pages<Item>, QueryKey, PageStart | null>;

export function pagedQuery<Path extends string>(
  topic: Topic,
  path: ServedList<Path>,
  params?: Params<'get', Path>,
): PagedQuery<ListItem<Path>> {
  type Item = ListItem<Path>;
  const queryKey = [topic, path, params ?? {}, 'pages'];
  return {
    queryKey,
    async queryFn({ pageParam }): Promise<LoadedPage<Item>> {
      const { index = 0, cursor } = pageParam ?? {};
      const pages = queryClient.getQueryData<Pages<Item>>(queryKey)?.pages ?? [];
      const [loaded, rows] = [pages[index], watchedRows(hashKey(queryKey))];
      if (loaded && rows && !isNear(pages, index, rows)) return { ...loaded, outdated: true };
      return readPage<Path>(path, params ?? {}, cursor);
    },
    initialPageParam: null as PageStart | null,
    getNextPageParam: ({ nextCursor: cursor }, pages) => (cursor ? { index: pages.length, cursor } : null),
  };
}

/**
 * Reads a `{ items, nextCursor }` list a page at a time. A change to `topic` reads again only its top and the pages
 * around the screen, however far she has scrolled. The others follow when she comes near them.
 */
export function usePagedList<Path extends string>(
  topic: Topic,
  path: ServedList<Path>,
  ...[given]: OptionsArgument<'get', Path, Options<ListItem<Path>>>
): PagedResult<ListItem<Path>> {
  const { enabled, persist, keepPrevious, keyOf = byId }: Options<ListItem<Path>> = given ?? {};
  const options = pagedQuery<Path>(topic, path, given?.params);
  const hash = hashKey(options.queryKey);
  const listId = useId();
  const query = useInfiniteQuery({
    ...options,
    enabled,
    meta: { persist },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const { data, isFetching } = query;
  const items = useMemo(() => itemsOf(data?.pages ?? [], keyOf), [data, keyOf]);

  // She may have scrolled on while it was being read.
  useEffect(() => catchUp(hash), [hash, isFetching]);
  useEffect(() => () => void places.get(queryOf(hash) ?? {})?.delete(listId), [hash, listId]);

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  // A FlatList refuses a new function here.
  const noteVisible = useCallback<PagedResult<unknown>['noteVisible']>(
    ({ viewableItems }) => {
      const shown = queryOf(hash);
      const rows = shown?.state.data && rowNumbers(shown.state.data);
      const row = viewableItems.map(({ item }) => rows?.get(item)).find((number) => number !== undefined);
      if (!shown || row === undefined) return;
      places.set(shown, (places.get(shown) ?? new Map()).set(listId, row));
      catchUp(hash);
    },
    [hash, listId],
  );

  return { ...query, items, loadMore: () => void loadMore(), noteVisible };
}
