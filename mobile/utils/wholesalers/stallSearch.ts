import { searchIndex } from '@flower/domain/search';

interface Named {
  id: string;
  name: string;
  marketName: string;
}

/**
 * The stalls that a query finds by name or market: those in `recentIds` first, in that order, then names that begin
 * with the query, then the rest.
 */
export function findStalls<Stall extends Named>(stalls: readonly Stall[], query: string, recentIds: string[]): Stall[] {
  const recency = new Map(recentIds.map((id, index) => [id, index - recentIds.length]));
  const typed = query.trim();
  const closeness = ({ name, marketName }: Stall): number | undefined => {
    const at = typed ? searchIndex(name, typed) : 0;
    if (at >= 0) return Math.min(at, 1);
    return searchIndex(marketName + name, typed) >= 0 ? 2 : undefined;
  };
  return stalls
    .flatMap((stall) => {
      const rank = closeness(stall);
      return rank === undefined ? [] : [{ stall, rank: recency.get(stall.id) ?? rank }];
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ stall }) => stall);
}
