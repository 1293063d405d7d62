// The one rule by which every search finds a wholesaler, a shop or an item.
import { disassemble } from 'es-hangul';
import { normalizeBizRegNo } from './bizRegNo';
import { matchKey } from './text';

const FEWEST_DIGITS = 3;

/** A decomposed syllable begins with its initial. Keeps the length, so that each initial lines up with its syllable. */
const initials = (key: string): string =>
  key.replace(/[가-힣]+/g, (syllables) => syllables.normalize('NFD').replace(/[^\u1100-\u1112]/g, ''));

const unspaced = (text: string): string => text.normalize('NFC').toLowerCase().replace(/\s+/g, '');

function locator(query: string): (name: string) => number {
  const typed = unspaced(query);
  const keystrokes = disassemble(typed);
  // A keyboard joins some pairs of initials into one letter: ㄹㅂ arrives as ㄼ.
  const parted = typed.replace(/[ㄱ-ㅎ]/g, (letter) => disassemble(letter));
  // Normalised a letter at a time, because a whole ㅈㅏ would compose into a syllable.
  const wanted = [...parted].map(matchKey).join('');
  const letters = wanted.split('');
  const firstInitial = initials(wanted)[0];
  return (name) => {
    const key = matchKey(name);
    const keyInitials = initials(key);
    if (keyInitials[0] === firstInitial && disassemble(unspaced(name)).startsWith(keystrokes)) return 0;
    for (let start = 0; start + letters.length <= key.length; start++) {
      if (letters.every((letter, at) => letter === key[start + at] || letter === keyInitials[start + at])) return start;
    }
    return -1;
  };
}

/**
 * Where a query occurs in a name, or -1. Spacing, case and Unicode form are ignored, an initial consonant stands for
 * its syllable, and the last syllable may be half typed: ㅈㅁ, 장ㅁ and 장밋 all find 장미상회.
 */
export function searchIndex(name: string, query: string): number {
  return locator(query)(name);
}

export interface Findable {
  name: string;
  /** The names of wholesalers that were merged into this one. */
  formerNames?: readonly string[];
  marketName?: string;
  bizRegNo?: string | null;
}

const namesOf = ({ name, formerNames = [] }: Findable): string[] => [name, ...formerNames];

/** Whether this is the entry's whole name, or one that it had. */
export function isNamed(entry: Findable, typed: string): boolean {
  return namesOf(entry).some((name) => matchKey(name) === matchKey(typed));
}

/** 0 for the whole name, 1 for its start, 2 for a part, 3 for the market or the number, and undefined for no match. */
function ranker(query: string): (entry: Findable) => number | undefined {
  const locate = locator(query);
  const digits = normalizeBizRegNo(query);
  return (entry) => {
    const places = namesOf(entry).map(locate);
    if (places.includes(0)) return isNamed(entry, query) ? 0 : 1;
    if (places.some((place) => place > 0)) return 2;
    const { name, marketName, bizRegNo } = entry;
    const inMarket = marketName && (locate(marketName + name) >= 0 || locate(name + marketName) >= 0);
    return inMarket || (digits.length >= FEWEST_DIGITS && bizRegNo?.includes(digits)) ? 3 : undefined;
  };
}

/** A filter for what a query finds: by name, former name, market, or three or more digits of the number. */
export function matchesSearch(query: string): (entry: Findable) => boolean {
  const rank = ranker(query);
  return (entry) => rank(entry) !== undefined;
}

/** What a query finds, closest first and otherwise in the order given. A blank query finds everything. */
export function rankedSearch<Entry extends Findable>(entries: readonly Entry[], query: string): Entry[] {
  if (!query.trim()) return [...entries];
  const rank = ranker(query);
  const tiers: Entry[][] = [[], [], [], []];
  for (const entry of entries) {
    const tier = rank(entry);
    if (tier !== undefined) tiers[tier]!.push(entry);
  }
  return tiers.flat();
}

/** The entries that a new name may be another spelling of: those it finds by name, then those whose name it contains. */
export function similarlyNamed<Entry extends Findable>(entries: readonly Entry[], typed: string): Entry[] {
  const key = matchKey(typed);
  if (key.length < 2) return [];
  const locate = locator(typed);
  const found = entries.filter((entry) => namesOf(entry).some((name) => locate(name) >= 0));
  const contained = entries.filter((entry) =>
    namesOf(entry).some((name) => name.length > 1 && key.includes(matchKey(name))),
  );
  return [...new Set([...rankedSearch(found, typed), ...contained])];
}
