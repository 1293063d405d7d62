import type { Topic } from '@flower/domain/live';
import { keepPreviousData, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { OptionsArgument, Params, Reply, Served } from '@/utils/api/calls';
import { read } from '@/utils/api/client';

export interface ReadOptions {
  enabled?: boolean;
  /** False keeps the reply off the device, as suits a search. */
  persist?: boolean;
  /** Shows the last reply while one for new `params` loads. */
  keepPrevious?: boolean;
}

/** A GET as a query, for prefetching or for writing to the cache by its `queryKey`. */
export function apiQuery<Path extends string>(
  topic: Topic,
  path: Served<'get', Path>,
  params?: Params<'get', Path>,
): UseQueryOptions<Reply<'get', Path>> {
  return { queryKey: [topic, path, params ?? {}], queryFn: () => read<Path>(path, params ?? {}) };
}

/** Reads `path`, and again whenever the server announces a change to `topic`. */
export function useApiQuery<Path extends string>(
  topic: Topic,
  path: Served<'get', Path>,
  ...[options]: OptionsArgument<'get', Path, ReadOptions>
): UseQueryResult<Reply<'get', Path>> {
  return useQuery({
    ...apiQuery<Path>(topic, path, options?.params),
    enabled: options?.enabled,
    meta: { persist: options?.persist },
    placeholderData: options?.keepPrevious ? keepPreviousData : undefined,
  });
}
