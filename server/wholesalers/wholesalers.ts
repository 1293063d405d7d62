import type { Page } from '@flower/domain/api';
import { Refusal } from '@flower/domain/problems';
import { searchIndex } from '@flower/domain/search';
import type { Wholesaler, WholesalerInput, WholesalerQuery } from '@flower/domain/wholesalers';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../db/database';
import { wholesalers } from '../db/schema/wholesalers';
import { keyset } from '../http/paging';
import type { Services } from '../services';

const byName = keyset('asc', { name: wholesalers.name, id: wholesalers.id });

/** The stall that an id stands for today: a merged stall's id leads to the one that took its place. */
export async function resolveWholesaler(db: Db, id: string): Promise<Wholesaler> {
  const [row] = await db.select().from(wholesalers).where(eq(wholesalers.id, id));
  if (!row) throw new Refusal('unknown_wholesaler', { field: 'wholesalerId' });
  return row.mergedInto ? resolveWholesaler(db, row.mergedInto) : row;
}

export async function listWholesalers(db: Db, query: WholesalerQuery): Promise<Page<Wholesaler>> {
  const { q, includeInactive, cursor, limit } = query;
  const select = db
    .select()
    .from(wholesalers)
    .where(
      and(
        isNull(wholesalers.mergedInto),
        includeInactive ? undefined : eq(wholesalers.active, true),
        byName.after(cursor),
      ),
    )
    .orderBy(...byName.orderBy);
  const rows = q ? (await select).filter(({ name }) => searchIndex(name, q) >= 0) : await select.limit(limit + 1);
  return byName.page(rows, query);
}

export async function createWholesaler({ db, live }: Services, input: WholesalerInput): Promise<Wholesaler> {
  const [created] = await db.insert(wholesalers).values(input).returning();
  live.changed('everyone', ['wholesalers']);
  return created!;
}
