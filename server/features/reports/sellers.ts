import type { Seller } from '@flower/domain/prices';
import type { BoughtLine } from '@flower/domain/purchases';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { wholesalers } from '../../db/schema/wholesalers';
import { isAnyOf } from '../items/shopItems';

/** The wholesaler that each line's id stands for today, by that id and by its own. */
export async function sellersOf(db: Db, lines: BoughtLine[]): Promise<Map<string, Seller>> {
  const entered = alias(wholesalers, 'entered');
  const { id, name, marketName } = wholesalers;
  const rows = await db
    .select({ id: entered.id, seller: { wholesalerId: id, name, marketName } })
    .from(entered)
    .innerJoin(wholesalers, eq(id, sql`coalesce(${entered.mergedInto}, ${entered.id})`))
    .where(isAnyOf(entered.id, new Set(lines.map((line) => line.wholesalerId))));
  return new Map(rows.flatMap((row) => [row.id, row.seller.wholesalerId].map((key) => [key, row.seller] as const)));
}
