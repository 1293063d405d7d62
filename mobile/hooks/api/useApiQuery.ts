import type { Topic } from '@flower/domain/live';
import { keepPreviousData, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/utils/api/client';

export interface ReadOptions {
  params?: object;
  enabled?: boolean;
  /** False keeps the reply off the device, as suits a search. */
  persist?: boolean;
  /** Shows the last reply while one for new `params` loads. */
  keepPrevious?: boolean;
}

/** A GET as a query, for prefetching or for writing to the cache by its `queryKey`. */
export function apiQuery<Reply>(topic: Topic, path: string, params: object = {}): UseQueryOptions<Reply> {
  return { queryKey: [topic, path, params], queryFn: () => api.get<Reply>(path, { params }) };
}

/** Reads `path`, and again whenever the server announces a change to `topic`. */
export function useApiQuery<Reply>(
  topic: Topic,
  path: string,
  { params, enabled, persist, keepPrevious }: ReadOptions = {},
): UseQueryResult<Reply> {
  return useQuery({
    ...apiQuery<Reply>(topic, path, params),
    enabled,
    meta: { persist },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
