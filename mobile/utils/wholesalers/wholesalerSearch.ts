import { searchIndex } from '@flower/domain/search';

interface Named {
  id: string;
  name: string;
  marketName: string;
}

/**
 * The wholesalers that a query finds by name or market: those in `recentIds` first, in that order, then names that begin
 * with the query, then the rest.
 */
export function findWholesalers<Wholesaler extends Named>(
  wholesalers: readonly Wholesaler[],
  query: string,
  recentIds: string[],
): Wholesaler[] {
  const recency = new Map(recentIds.map((id, index) => [id, index - recentIds.length]));
  const typed = query.trim();
  const closeness = ({ name, marketName }: Wholesaler): number | undefined => {
    const at = typed ? searchIndex(name, typed) : 0;
    if (at >= 0) return Math.min(at, 1);
    return searchIndex(marketName + name, typed) >= 0 ? 2 : undefined;
  };
  return wholesalers
    .flatMap((wholesaler) => {
      const rank = closeness(wholesaler);
      return rank === undefined ? [] : [{ wholesaler, rank: recency.get(wholesaler.id) ?? rank }];
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ wholesaler }) => wholesaler);
}
