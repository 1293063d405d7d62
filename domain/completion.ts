import { isNamed, rankedSearch, type Findable } from './search';
import { matchKey } from './text';

// Enter completes only what cannot be a whole name: initials, or one syllable. Anything longer stays as she typed it.

/** Offered after a wholesaler's own items, so that a new wholesaler's first receipt completes too. */
const COMMON_ITEMS = (
  '장미 국화 소국 거베라 프리지아 리시안셔스 스토크 백합 작약 라넌큘러스 튤립 카라 해바라기 수국 스타티스 안개 델피니움 ' +
  '카네이션 다알리아 유칼립투스 루스커스 편백 조팝 포장지 리본 플로랄폼 꽃바구니 화병'
).split(' ');

const MAX_OFFERS = 6;

export const hasInitials = (text: string): boolean => /[ㄱ-ㅣ]/.test(text);

function isFirstSyllableOf({ name }: Findable, typed: string): boolean {
  return matchKey(typed).length === 1 && matchKey(name).startsWith(matchKey(typed));
}

export interface Completion<Option> {
  offers: Option[];
  /** Whether Enter takes the first offer unasked. */
  confident: boolean;
}

function offersFor<Option extends Findable>(typed: string, options: Option[]): Option[] {
  return typed.trim() ? rankedSearch(options, typed).slice(0, MAX_OFFERS) : [];
}

/** Completes an item name, from what this wholesaler sold first. */
export function completeItem(typed: string, sold: string[]): Completion<string> {
  const soldKeys = new Set(sold.map(matchKey));
  const items = [...sold, ...COMMON_ITEMS.filter((name) => !soldKeys.has(name))].map((name) => ({ name }));
  const found = offersFor(typed, items);
  const offers = found.map(({ name }) => name);
  const [first] = found;
  if (!first) return { offers, confident: false };
  const key = matchKey(first.name);
  return {
    offers,
    confident: key === matchKey(typed) || hasInitials(typed) || (soldKeys.has(key) && isFirstSyllableOf(first, typed)),
  };
}

/** An old receipt may be from a wholesaler that has closed since, so those are offered too, but never taken unasked. */
export function completeWholesaler<Listed extends Findable & { active: boolean }>(
  typed: string,
  directory: Listed[],
): Completion<Listed> {
  const activeFirst = [...directory].sort((a, b) => Number(b.active) - Number(a.active));
  const offers = offersFor(typed, activeFirst);
  const [first, second] = offers;
  if (!first?.active) return { offers, confident: false };
  const hasNamesake = second?.active && (isNamed(second, first.name) || isNamed(second, typed));
  const meant = isNamed(first, typed) || hasInitials(typed) || isFirstSyllableOf(first, typed);
  return { offers, confident: meant && !hasNamesake };
}
