import { MAX_PAGE_SIZE } from '@flower/domain/api';
import type { ListItem, OptionsArgument, ServedList } from './calls';
import { readPage } from './pages';

/** Reads a `{ items, nextCursor }` list to its end. */
export async function getAllPages<Path extends string>(
  path: ServedList<Path>,
  ...[options]: OptionsArgument<'get', Path, object>
): Promise<ListItem<Path>[]> {
  const items: ListItem<Path>[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage<Path>(path, { ...options?.params, limit: MAX_PAGE_SIZE }, cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
