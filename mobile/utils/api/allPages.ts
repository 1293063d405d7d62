import { MAX_PAGE_SIZE, type Page } from '@flower/domain/api';
import { api } from './client';

/** Reads a `{ items, nextCursor }` list to its end. */
export async function getAllPages<Item>(path: string, params: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.get(path, { params: { ...params, limit: MAX_PAGE_SIZE, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
