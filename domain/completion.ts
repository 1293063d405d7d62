import { CATALOGUE } from './catalogue';
import { isNamed, rankedSearch, type Findable } from './search';
import { matchKey } from './text';

// Enter completes only what cannot be a whole name: initials, or one syllable. Anything longer stays as she typed it.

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

export interface ItemNames {
  /** What this wholesaler sold lately, the likeliest first. */
  sold: string[];
  /** The names that have joined the catalogue from receipts. */
  bought?: string[];
  /** What a reading takes this line for. They are offered before she types. */
  likely?: string[];
}

/** Completes an item name from what this wholesaler sold, and then from the catalogue. */
export function completeItem(typed: string, names: ItemNames): Completion<string> {
  const { bought = [], likely = [] } = names;
  if (!typed.trim()) return { offers: likely.slice(0, MAX_OFFERS), confident: false };
  const sold = [...new Set([...likely, ...names.sold])];
  const soldKeys = new Set(sold.map(matchKey));
  // An alias's initials would bring up names that do not have them: ㄹ would offer 장미, for 로즈.
  const listed = CATALOGUE.map(({ name, aliases }) => ({ name, formerNames: hasInitials(typed) ? [] : aliases }));
  const unsold = [...listed, ...bought.map((name) => ({ name }))].filter(({ name }) => !soldKeys.has(matchKey(name)));
  const items = [...sold.map((name) => ({ name })), ...unsold];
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
