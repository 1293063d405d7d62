import type { RequestScope } from '@flower/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Spinner } from '@/components/ui/Spinner';
import { useRequests } from '@/hooks/desk/useRequests';
import { needsPassingOn } from '@/utils/desk/monthSteps';
import { RequestCard } from './RequestCard';

/** All of one partner's requests, newest first; or, of a whole month's, those with a message that waits to be passed on. */
export function RequestList({ scope }: { scope: RequestScope }): ReactElement {
  const { t } = useTranslation('requests');
  const query = useRequests(scope);
  return (
    <QueryState query={query}>
      {({ items }) => {
        const shown = scope.wholesalerId
          ? [...items].reverse()
          : items.filter((item) => item.needsReminder || needsPassingOn(item));
        if (shown.length > 0) return shown.map((request) => <RequestCard key={request.id} request={request} />);
        if (query.isFetching && !query.isFetchedAfterMount) return <Spinner />;
        return <EmptyState icon="paper-plane-outline" message={t(scope.wholesalerId ? 'none' : 'passOn.none')} />;
      }}
    </QueryState>
  );
}
