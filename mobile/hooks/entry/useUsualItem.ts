import type { DraftLine } from '@flower/domain/entryDraft';
import type { UsualItem } from '@flower/domain/items';
import type { UsualOf } from '@flower/domain/lineUnits';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/store/live/queryClient';
import { api } from '@/utils/api/client';

/** A save waits no longer than this for a usual price, and then goes unchecked. */
const PATIENCE_MS = 2000;

// It is under no topic, since every save by any operator would fetch it again.
const usualQuery = (shopId: string, item: string) =>
  queryOptions({
    queryKey: ['usual item', shopId, item],
    queryFn: () => api.get('/items/usual', { params: { shopId, item }, timeout: PATIENCE_MS }),
    staleTime: 60_000,
  });

/** An item's usual unit and prices. They are asked for once its name is `settled`, and not at each letter. */
export function useUsualItem(shopId: string, item: string, settled: boolean): UsualItem | undefined {
  return useQuery({ ...usualQuery(shopId, item), enabled: settled && item.trim() !== '' }).data;
}

/** What is known so far. */
export function knownUsuals(shopId: string): UsualOf {
  return (item) => queryClient.getQueryData(usualQuery(shopId, item).queryKey);
}

/** Waits for the answers that have neither come nor failed yet. Mostly there are none. */
export async function awaitUsuals(shopId: string, lines: DraftLine[]): Promise<void> {
  const unanswered = lines
    .filter(({ itemName }) => itemName.trim())
    .map(({ itemName }) => usualQuery(shopId, itemName))
    .filter(({ queryKey }) => (queryClient.getQueryState(queryKey)?.status ?? 'pending') === 'pending');
  await Promise.all(unanswered.map((query) => queryClient.prefetchQuery(query)));
}
