import { MAX_PAGE_SIZE, type Page } from '@flower/domain/api';
import type { ListItem, ServedList } from './calls';
import { read } from './client';

export interface LoadedPage<Item> extends Page<Item> {
  /** Was too far from the screen to be read again with the rest. It still holds its rows' place in the list. */
  outdated?: true;
}

/** Where a page after the first begins. */
export interface PageStart {
  index: number;
  cursor: string;
}

/** More than any screen shows, so that a page is read before she reaches it. */
const NEAR_ROWS = 60;

/** One page, for the readers of lists, which have checked `params`. Every list takes a cursor and a limit. */
export function readPage<Path extends string>(
  path: ServedList<Path>,
  params: object,
  cursor?: string,
): Promise<Page<ListItem<Path>>> {
  const paging = cursor && { cursor, limit: MAX_PAGE_SIZE };
  return read<Path>(path, { ...params, ...paging }) as Promise<Page<ListItem<Path>>>;
}

/** Whether page `index` has rows near one of `places`, which count rows from the top of the list. */
export function isNear(pages: Page<unknown>[], index: number, places: number[]): boolean {
  const start = pages.slice(0, index).reduce((rows, { items }) => rows + items.length, 0);
  const end = start + pages[index]!.items.length;
  return places.some((place) => start <= place + NEAR_ROWS && end > place - NEAR_ROWS);
}

/** Pages read at different times can overlap. Each item then shows once, as a current page has it. */
export function itemsOf<Item>(pages: LoadedPage<Item>[], keyOf: (item: Item) => unknown): Item[] {
  const seen = new Set(pages.flatMap(({ items, outdated }) => (outdated ? [] : items.map(keyOf))));
  const unseen = (item: Item): boolean => !seen.has(keyOf(item)) && Boolean(seen.add(keyOf(item)));
  return pages.flatMap(({ items, outdated }) => (outdated ? items.filter(unseen) : items));
}
