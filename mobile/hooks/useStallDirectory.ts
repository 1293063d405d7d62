import { MAX_PAGE_SIZE, type Page } from '@flower/domain/api';
import type { Wholesaler } from '@flower/domain/wholesalers';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/utils/api/client';

/** What choosing a wholesaler takes. The rest is left out, so that a whole market fits on the device. */
export type Stall = Pick<Wholesaler, 'id' | 'name' | 'marketName' | 'isPartner' | 'active' | 'defaultTaxType'>;

async function fetchDirectory(): Promise<Stall[]> {
  const stalls: Stall[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { limit: MAX_PAGE_SIZE, includeInactive: true, cursor };
    const page = await api.get<Page<Wholesaler>>('/wholesalers', { params });
    for (const { id, name, marketName, isPartner, active, defaultTaxType } of page.items)
      stalls.push({ id, name, marketName, isPartner, active, defaultTaxType });
    cursor = page.nextCursor;
  } while (cursor);
  return stalls;
}

/** Every wholesaler by name, inactive ones included. An owner's device keeps it for use with no signal. */
export function useStallDirectory(): UseQueryResult<Stall[]> {
  // The socket announces changes, so the directory need not be fetched again for each screen.
  return useQuery({ queryKey: ['wholesalers', 'directory'], queryFn: fetchDirectory, staleTime: 3_600_000 });
}
