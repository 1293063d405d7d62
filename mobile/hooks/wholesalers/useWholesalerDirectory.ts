import type { Wholesaler } from '@flower/domain/wholesalers';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getAllPages } from '@/utils/api/allPages';

/** What choosing a wholesaler takes. The rest is left out, so that a whole market fits on the device. */
export type ListedWholesaler = Pick<
  Wholesaler,
  'id' | 'name' | 'marketName' | 'isPartner' | 'active' | 'defaultTaxType'
>;

async function fetchDirectory(): Promise<ListedWholesaler[]> {
  const wholesalers = await getAllPages('/wholesalers', { params: { includeInactive: true } });
  return wholesalers.map(({ id, name, marketName, isPartner, active, defaultTaxType }) => ({
    id,
    name,
    marketName,
    isPartner,
    active,
    defaultTaxType,
  }));
}

/** Every wholesaler by name, inactive ones included. An owner's device keeps it for use with no signal. */
export function useWholesalerDirectory(): UseQueryResult<ListedWholesaler[]> {
  // The socket announces changes, so the directory need not be fetched again for each screen.
  return useQuery({ queryKey: ['wholesalers', 'directory'], queryFn: fetchDirectory, staleTime: 3_600_000 });
}
