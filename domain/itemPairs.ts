import { groupBy } from './lists';
import { identifyItem } from './itemNames';
import type { ItemPair, KnownItem } from './items';

/** In letters, of which a syllable has two or three. Shorter names are too often one letter from another word. */
const SHORTEST_SLIP = 5;
const SHORTEST_ABBREVIATION = 2;
const LONGEST_COMPARED = 20;
const HANGUL_LETTER = /[\u1100-\u11ff]/g;

/** A name, and the name less each Korean letter in turn: two names that share one of these are a slip apart. */
function slipsOf(name: string): string[] {
  const letters = name.normalize('NFD');
  if (letters.length < SHORTEST_SLIP || name.length > LONGEST_COMPARED) return [letters];
  const places = [...letters.matchAll(HANGUL_LETTER)];
  return [letters, ...places.map(({ index }) => letters.slice(0, index) + letters.slice(index + 1))];
}

/** What a hurried hand might write for it: the variety with no flower, or the start of the name. */
function shortFormsOf({ itemKey }: KnownItem): string[] {
  const [, variety] = itemKey.split('·');
  if (variety) return [variety];
  const count = Math.min(itemKey.length, LONGEST_COMPARED) - SHORTEST_ABBREVIATION;
  return Array.from({ length: count }, (_, more) => itemKey.slice(0, SHORTEST_ABBREVIATION + more));
}

function namesOf({ itemKey, isListed }: KnownItem): string[] {
  return [itemKey.replace('·', ''), ...(isListed ? identifyItem(itemKey).listed!.aliases : [])];
}

/** For each item, the better-known one that it is probably another spelling of. The most used come first. */
export function likelyPairs(items: KnownItem[], isRuledOut: (pair: ItemPair) => boolean): ItemPair[] {
  const ranked = [...items]
    .sort((a, b) => Number(b.isListed) - Number(a.isListed) || b.shopCount - a.shopCount)
    .map((item, rank) => ({ item, rank, slips: namesOf(item).flatMap(slipsOf), shortForms: shortFormsOf(item) }));
  const indexBy = (kind: 'slips' | 'shortForms'): Map<string, { rank: number }[]> =>
    groupBy(
      ranked.flatMap((entry) => entry[kind].map((form) => ({ form, rank: entry.rank }))),
      ({ form }) => form,
    );
  const [bySlip, byShortForm] = [indexBy('slips'), indexBy('shortForms')];

  return ranked.flatMap(({ item, rank, slips }) => {
    if (item.isListed) return [];
    const near = slips.flatMap((slip) => bySlip.get(slip)!).filter((other) => other.rank < rank);
    const candidates = [...near.sort((a, b) => a.rank - b.rank), ...(byShortForm.get(item.itemKey) ?? [])];
    return (
      candidates.map((other) => ({ item, into: ranked[other.rank]!.item })).find((pair) => !isRuledOut(pair)) ?? []
    );
  });
}
