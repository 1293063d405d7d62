import { rankedSearch, type Findable } from '@flower/domain/search';

/** The wholesalers that a query finds: those in `recentIds` first, in that order, then the closest. */
export function findWholesalers<Wholesaler extends Findable & { id: string }>(
  wholesalers: readonly Wholesaler[],
  query: string,
  recentIds: string[],
): Wholesaler[] {
  const recency = new Map(recentIds.map((id, index) => [id, index - recentIds.length]));
  return rankedSearch(wholesalers, query).sort((a, b) => (recency.get(a.id) ?? 0) - (recency.get(b.id) ?? 0));
}
