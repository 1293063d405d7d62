import type { ReactElement, ReactNode } from 'react';
import type { QueryLike } from '@/hooks/api/useShowsOldData';
import { hasCode } from '@/utils/api/errors';
import { ErrorState } from './ErrorState';
import { OfflineTag } from './OfflineTag';
import { Spinner } from './Spinner';

interface Props<Data> {
  query: QueryLike<Data>;
  /** False where another query on the screen already shows the "Offline" tag. */
  offlineTag?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's loading, error and offline states around its data. */
export function QueryState<Data>({ query, offlineTag = true, children }: Props<Data>): ReactElement {
  const { data, error } = query;
  if (data !== undefined && !hasCode(error, 'not_found')) {
    return (
      <>
        {offlineTag && <OfflineTag query={query} />}
        {children(data)}
      </>
    );
  }
  return error ? <ErrorState error={error} onRetry={query.refetch} /> : <Spinner />;
}
