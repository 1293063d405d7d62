import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isUnreachable } from '@/utils/api/errors';

const SLOW_AFTER_MS = 3000;

export type QueryLike<Data = unknown> = Pick<UseQueryResult<Data>, 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
};

/** Whether a query shows old data because the server is slow or cannot be reached. */
export function useShowsOldData({ data, error, isFetching, dataUpdatedAt }: QueryLike): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isFetching, dataUpdatedAt]);
  return data !== undefined && dataUpdatedAt > 0 && (slow || isUnreachable(error));
}
