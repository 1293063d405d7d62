import { queryClient } from '@/utils/api/queryClient';
import { clearStoredQueries } from '@/utils/api/queryStorage';

/** Restarts without the replies that the device holds, since one that broke a screen would break it at every start. */
export function useFreshStart(restart: () => unknown): () => void {
  return () => {
    queryClient.clear();
    void Promise.allSettled([clearStoredQueries()]).then(restart);
  };
}
