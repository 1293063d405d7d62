import { TOPICS, type Topic } from '@flower/domain/live';
import { QueryClient } from '@tanstack/react-query';
import { useSession } from '@/store/session';
import { isUnreachable } from '@/utils/api/errors';
import { forgetDownloads } from '@/utils/device/leftovers';
import { clearStoredQueries, persistForOwner } from './queryStorage';

const RETRY_EVERY_MS = 15_000;

// The network flag is wrong both ways on real phones, so `networkMode` never lets it hold a request back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      persister: persistForOwner,
      staleTime: 30_000,
      retry: false,
      refetchInterval: ({ state }) => (isUnreachable(state.error) ? RETRY_EVERY_MS : false),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches what is on screen for these topics, and marks the rest stale. */
export async function refreshTopics(topics: readonly Topic[] = TOPICS): Promise<void> {
  const queries = topics.flatMap((topic) => queryClient.getQueryCache().findAll({ queryKey: [topic] }));
  await Promise.all(
    queries.map(async (query) => {
      // A reply on its way may predate the change. Cancelling it would starve a slow connection, so it lands first.
      if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    }),
  );
}

useSession.subscribe(({ me }, before) => {
  if (!before.me || before.me.user.id === me?.user.id) return;
  queryClient.clear();
  void Promise.allSettled([clearStoredQueries(), forgetDownloads()]);
});
