import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryLike } from '@/hooks/useShowsOldData';
import { errorMessage, hasCode, isUnreachable } from '@/utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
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
  const { t } = useTranslation();
  const { data, error } = query;
  const gone = hasCode(error, 'not_found');
  if (data !== undefined && !gone) {
    return (
      <>
        {offlineTag && <OfflineTag query={query} />}
        {children(data)}
      </>
    );
  }
  if (!error) return <Spinner />;
  return (
    <EmptyState
      icon={isUnreachable(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={errorMessage(error)}
    >
      {!gone && <Button label={t('retry')} variant="secondary" icon="refresh" onPress={query.refetch} />}
    </EmptyState>
  );
}
