import { groupBy } from '@flower/domain/lists';
import { isNotNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { wholesalers } from '../../db/schema/wholesalers';

/** Gives each wholesaler the names of those that were merged into it, so that an old spelling still finds it. */
export async function withFormerNames<Row extends { id: string }>(
  db: Db,
  rows: Row[],
): Promise<(Row & { formerNames?: string[] })[]> {
  const { name, mergedInto } = wholesalers;
  const merged = await db.select({ name, mergedInto }).from(wholesalers).where(isNotNull(mergedInto)).orderBy(name);
  const byKept = groupBy(merged, (former) => former.mergedInto!);
  return rows.map((row) => ({ ...row, formerNames: byKept.get(row.id)?.map((former) => former.name) }));
}
