import { groupBy } from '@flower/domain/lists';
import { matchKey } from '@flower/domain/text';
import { numbersDiffer, placeKey, type WholesalerIdentity } from '@flower/domain/wholesalers';
import type { WholesalerRow } from '../../../ledger/wholesalers/directory';
import type { Entry } from './entries';
import type { Fault } from './faults';

interface Clue {
  /** What a row and its wholesaler share. Empty where this clue says nothing. */
  key: (wholesaler: WholesalerIdentity) => string;
  fits?: (row: WholesalerIdentity, wholesaler: WholesalerIdentity) => boolean;
}

const numberInMarket = ({ bizRegNo, marketName = '' }: WholesalerIdentity): string =>
  bizRegNo ? `${bizRegNo} ${matchKey(marketName)}` : '';

/** The ways that a row is known to be a listed wholesaler, the surest first. */
const CLUES: Clue[] = [
  { key: (wholesaler) => (wholesaler.bizRegNo ? `${placeKey(wholesaler)} ${wholesaler.bizRegNo}` : '') },
  { key: placeKey },
  // Renamed.
  { key: numberInMarket },
  // One of the two has no market.
  { key: ({ name = '' }) => matchKey(name), fits: (row, wholesaler) => !row.marketName || !wholesaler.marketName },
  // Moved to another market.
  { key: ({ bizRegNo }) => bizRegNo ?? '' },
];

export interface Matches {
  wholesalers: Map<Entry, WholesalerRow>;
  /** The entries that are no listed wholesaler. */
  fresh: Entry[];
  faults: Fault[];
}

/** A new row with another row's number and market is a slip in one of them. */
function repeatedNumbers(entries: Entry[], fresh: Entry[]): Fault[] {
  const groups = groupBy(entries, ({ fields }) => numberInMarket(fields));
  groups.delete('');
  return fresh.flatMap((entry): Fault[] => {
    const other = groups.get(numberInMarket(entry.fields))?.find((each) => each !== entry)?.source;
    return other ? [{ source: entry.source, field: 'bizRegNo', cause: 'import_number_repeated', other }] : [];
  });
}

/** Pairs each entry with at most one wholesaler, and each wholesaler with at most one entry. Merged wholesalers still count. */
export function matchEntries(entries: Entry[], listed: WholesalerRow[]): Matches {
  const wholesalers = new Map<Entry, WholesalerRow>();
  const unclaimed = new Set(listed);
  const unmatched = new Set(entries);
  const faults: Fault[] = [];
  for (const { key, fits = () => true } of CLUES) {
    if (unmatched.size === 0) break;
    const index = groupBy(unclaimed, key);
    index.delete('');
    for (const entry of unmatched) {
      const { fields, source } = entry;
      const candidates = (index.get(key(fields)) ?? []).filter(
        (wholesaler) => unclaimed.has(wholesaler) && !numbersDiffer(fields, wholesaler) && fits(fields, wholesaler),
      );
      const [current, rival] = candidates.filter(({ mergedInto }) => !mergedInto);
      const wholesaler = current ?? candidates[0];
      if (!wholesaler) continue;
      unmatched.delete(entry);
      if (rival) {
        faults.push({ source, cause: 'import_ambiguous' });
      } else {
        wholesalers.set(entry, wholesaler);
        unclaimed.delete(wholesaler);
      }
    }
  }
  const fresh = [...unmatched];
  return { wholesalers, fresh, faults: [...faults, ...repeatedNumbers(entries, fresh)] };
}
