import { matchKey } from '@flower/domain/text';
import { numbersDiffer, placeKey, type StallIdentity } from '@flower/domain/wholesalers';
import type { StallRow } from '../../../ledger/wholesalers/directory';
import type { Entry } from './entries';
import type { Fault } from './faults';
import { groupBy } from './groupBy';

interface Clue {
  /** What a row and its stall share. Empty where this clue says nothing. */
  key: (stall: StallIdentity) => string;
  fits?: (row: StallIdentity, stall: StallIdentity) => boolean;
}

const numberInMarket = ({ bizRegNo, marketName = '' }: StallIdentity): string =>
  bizRegNo ? `${bizRegNo} ${matchKey(marketName)}` : '';

/** The ways that a row is known to be a listed stall, the surest first. */
const CLUES: Clue[] = [
  { key: (stall) => (stall.bizRegNo ? `${placeKey(stall)} ${stall.bizRegNo}` : '') },
  { key: placeKey },
  // Renamed.
  { key: numberInMarket },
  // One of the two has no market.
  { key: ({ name = '' }) => matchKey(name), fits: (row, stall) => !row.marketName || !stall.marketName },
  // Moved to another market.
  { key: ({ bizRegNo }) => bizRegNo ?? '' },
];

export interface Matches {
  stalls: Map<Entry, StallRow>;
  /** The entries that are no listed stall. */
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

/** Pairs each entry with at most one stall, and each stall with at most one entry. Merged stalls still count. */
export function matchEntries(entries: Entry[], listed: StallRow[]): Matches {
  const stalls = new Map<Entry, StallRow>();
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
        (stall) => unclaimed.has(stall) && !numbersDiffer(fields, stall) && fits(fields, stall),
      );
      const [current, rival] = candidates.filter(({ mergedInto }) => !mergedInto);
      const stall = current ?? candidates[0];
      if (!stall) continue;
      unmatched.delete(entry);
      if (rival) {
        faults.push({ source, cause: 'import_ambiguous' });
      } else {
        stalls.set(entry, stall);
        unclaimed.delete(stall);
      }
    }
  }
  const fresh = [...unmatched];
  return { stalls, fresh, faults: [...faults, ...repeatedNumbers(entries, fresh)] };
}
