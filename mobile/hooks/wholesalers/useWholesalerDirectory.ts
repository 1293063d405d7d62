import {
  DIRECTORY_SPREAD_MS,
  updatedDirectory,
  type Directory,
  type ListedWholesaler,
} from '@flower/domain/wholesalerDirectory';
import { useQuery, type QueryFunctionContext, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/store/session';
import { api } from '@/utils/api/client';

export type { ListedWholesaler };

async function fetchDirectory({ client, queryKey }: QueryFunctionContext): Promise<Directory> {
  const held = client.getQueryData<Directory>(queryKey);
  // Every owner's phone hears of a change, or reconnects, at the same moment. Her copy serves her meanwhile.
  if (held && useSession.getState().me?.user.role === 'owner') {
    await new Promise((resume) => setTimeout(resume, Math.random() * DIRECTORY_SPREAD_MS));
  }
  return updatedDirectory(held, await api.get('/wholesalers/directory', { params: { since: held?.version } }));
}

const itemsOf = ({ items }: Directory): ListedWholesaler[] => items;

/** Every wholesaler by name, inactive ones included. An owner's device keeps it for use with no signal. */
export function useWholesalerDirectory(): UseQueryResult<ListedWholesaler[]> {
  return useQuery({
    queryKey: ['wholesalers', '/wholesalers/directory'],
    queryFn: fetchDirectory,
    select: itemsOf,
    // The socket announces changes, so the directory need not be fetched again for each screen.
    staleTime: 3_600_000,
  });
}
