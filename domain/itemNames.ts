import { CATALOGUE, type CatalogueItem } from './catalogue';
import { matchKey } from './text';

/** What a name on a receipt stands for. Its key and its name both lead back to it. */
export interface Item {
  itemKey: string;
  itemName: string;
  /** The catalogue's item that this is, or is a variety or grade of. */
  listed?: CatalogueItem;
}

const bare = (key: string): string => key.replace(/[()[\]·,/_-]/g, '') || key;
const capitals = (key: string): string => key.replace(/[a-z]+/g, (latin) => latin.toUpperCase());

const LISTED = new Map(CATALOGUE.flatMap((item) => [item.name, ...item.aliases].map((name) => [name, item] as const)));
const LONGEST_FIRST = [...LISTED.keys()].sort((a, b) => b.length - a.length);

/** One syllable after a flower's name is a grade or size, or else part of another word, as in 카라멜. */
const isVariety = (rest: string): boolean => rest.length > 1 || /[꽃특상중하대소a-z\d]/.test(rest);

/** 리시안샤스 is a slip for an operator to merge, and no variety of 리시안. */
function isSlipFor({ name }: CatalogueItem, key: string): boolean {
  return key.length === name.length && [...name].filter((letter, index) => letter !== key[index]).length === 1;
}

function split(written: string): [listedName: string, variety: string] | undefined {
  const key = bare(written);
  if (LISTED.has(key)) return [key, ''];
  const beforeDot = written.split('·')[0]!;
  if (LISTED.has(beforeDot)) return [beforeDot, key.slice(beforeDot.length)];
  // Korean puts the thing itself last: 장미 포장지 is wrapping paper.
  const last = LONGEST_FIRST.find((name) => key.endsWith(name));
  if (last && isVariety(key.slice(0, -last.length))) return [last, key.slice(0, -last.length)];
  const first = LONGEST_FIRST.find((name) => key.startsWith(name));
  if (!first || !isVariety(key.slice(first.length)) || isSlipFor(LISTED.get(first)!, key)) return undefined;
  return [first, key.slice(first.length)];
}

/** 리시안 is 리시안셔스; 하젤 장미 and 장미(하젤) are 장미 · 하젤; an unknown name is an item of its own. */
export function identifyItem(name: string): Item {
  const parts = split(matchKey(name));
  if (!parts) return { itemKey: bare(matchKey(name)), itemName: name };
  const [listed, variety] = [LISTED.get(parts[0])!, parts[1]];
  if (variety === '' || variety === '꽃') return { itemKey: listed.name, itemName: listed.name, listed };
  return { itemKey: `${listed.name}·${variety}`, itemName: `${listed.name} · ${capitals(variety)}`, listed };
}

/** What a flower and its varieties share. */
export function familyKey({ itemKey, listed }: Item): string {
  return listed?.name ?? itemKey;
}

/** One of the catalogue's own items, and no variety of one. */
export function isListed({ itemKey, listed }: Item): boolean {
  return itemKey === listed?.name;
}

export type ItemFinder = (name: string) => Item;

/** `identifyItem`, then the operators' merges, which lead from an item's key to the name of the one that took it in. */
export function itemFinder(merges: ReadonlyMap<string, string>): ItemFinder {
  return function find(name): Item {
    const item = identifyItem(name);
    const into = merges.get(item.itemKey);
    return into === undefined ? item : find(into);
  };
}
