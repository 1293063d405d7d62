import { identifyItem } from '@flower/domain/itemNames';
import { searchIndex } from '@flower/domain/search';
import { UNITS } from '@flower/domain/units';
import { i18n } from '../format/i18n';

/** `단` or `bunch`. A unit that is not one of the market's stays as written. */
export function formatUnit(unit: string | null): string {
  const known = UNITS.find((each) => each === unit);
  return known ? i18n.t(`prices:units.${known}`) : (unit ?? i18n.t('prices:noUnit'));
}

/** `한 단` or `per bunch`. */
export function formatPerUnit(unit: string | null): string {
  return unit === null ? i18n.t('prices:perOne') : i18n.t('prices:perUnit', { unit: formatUnit(unit) });
}

/** By a part of the name, by initial consonants, or by one of the catalogue's other names. */
export function searchItems<Item extends { itemName: string }>(items: Item[], typed: string): Item[] {
  if (!typed.trim()) return items;
  const queries = [typed, identifyItem(typed).itemName];
  return items.filter(({ itemName }) => queries.some((query) => searchIndex(itemName, query) >= 0));
}
