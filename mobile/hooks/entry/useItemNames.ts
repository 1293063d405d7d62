import type { ItemNames } from '@flower/domain/completion';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '@/utils/api/client';
import { useSoldItems } from './useReceiptEntry';

/** The names to offer on this wholesaler's receipt, beside the catalogue's own. */
export function useItemNames(wholesalerId: string): ItemNames {
  const sold = useSoldItems(wholesalerId);
  const { data } = useQuery({ queryKey: ['bought items'], queryFn: () => api.get('/items'), staleTime: 600_000 });
  return useMemo(
    () => ({ sold, bought: data?.items.flatMap(({ spellings, isListed }) => (isListed ? [] : spellings.slice(0, 1))) }),
    [sold, data],
  );
}
