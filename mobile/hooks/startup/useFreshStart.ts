import { queryClient } from '@/store/live/queryClient';
import { clearStoredQueries } from '@/store/live/queryStorage';

/** Restarts without the replies that the device holds, since one that broke a screen would break it at every start. */
export function useFreshStart(restart: () => unknown): () => void {
  return () => {
    queryClient.clear();
    void Promise.allSettled([clearStoredQueries()]).then(restart);
  };
}
