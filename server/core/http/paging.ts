import type { Page, PageQuery } from '@flower/domain/api';
import { Refusal } from '@flower/domain/problems';
import { freeText } from '@flower/domain/text';
import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';

const KEY_SCHEMAS: Record<string, z.ZodType> = {
  uuid: z.guid(),
  date: z.iso.date().startsWith('2'),
  'timestamp(3) with time zone': z.iso.datetime().startsWith('2'),
  integer: z.int32(),
  bigint: z.int(),
  text: freeText(300),
};

/** A page's rows and one more, which shows whether another page follows. */
export function pageRows({ limit }: Pick<PageQuery, 'limit'>): number {
  return limit + 1;
}

export interface Keyset<Row> {
  orderBy: SQL[];
  /** The condition for the rows past a cursor. */
  after: (cursor: string | undefined) => SQL | undefined;
  /** Makes a page of rows that were fetched with `pageRows`. */
  page: <Item extends Row>(rows: Item[], query: Pick<PageQuery, 'limit'>) => Page<Item>;
}

/** Paging by sort key, which neither skips nor repeats rows while others are added. The last key must be unique. */
export function keyset<Key extends string>(
  direction: 'asc' | 'desc',
  keys: Record<Key, Column>,
): Keyset<Record<Key, unknown>> {
  const names = Object.keys(keys) as Key[];
  const columns = names.map((name) => keys[name]);
  const cursorSchema = z.tuple(columns.map((column) => KEY_SCHEMAS[column.getSQLType()]) as [z.ZodType]);
  const decode = (cursor: string): unknown[] => {
    try {
      return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      throw new Refusal('bad_cursor', { field: 'cursor' });
    }
  };
  const comparison = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    after: (cursor) => (cursor ? sql`${columns} ${comparison} ${decode(cursor)}` : undefined),
    page: (rows, { limit }) => {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const nextCursor = last
        ? Buffer.from(JSON.stringify(names.map((name) => last[name]))).toString('base64url')
        : null;
      return { items: rows.slice(0, limit), nextCursor };
    },
  };
}
